export { SecondFactorScreen as default } from '@/features/auth/lazy-screens'
