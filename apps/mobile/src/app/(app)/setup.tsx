export { SetupScreen as default } from '@/features/family/setup-screen'
