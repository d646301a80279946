export { ResetPasswordScreen as default } from '@/features/auth/password-reset-screens'
