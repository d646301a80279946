export { PrivacyScreen as default } from '@/features/shell/lazy-screens'
