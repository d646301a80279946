export { ForgotPasswordScreen as default } from '@/features/auth/password-reset-screens'
