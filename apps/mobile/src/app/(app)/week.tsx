export { WeekScreen as default } from '@/features/home/week-screen'
