export { SignInsScreen as default } from '@/features/auth/lazy-screens'
