export { AwayScreen as default } from '@/features/schedule/away-screen'
