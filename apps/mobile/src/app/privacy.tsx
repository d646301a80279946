export { PrivacyScreen as default } from '@/features/shell/privacy-screen'
