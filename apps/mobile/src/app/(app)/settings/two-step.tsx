export { SecondFactorScreen as default } from '@/features/shell/lazy-screens'
