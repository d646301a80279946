export { DaysOffScreen as default } from '@/features/schedule/days-off-screen'
