export { AvailabilityScreen as default } from '@/features/settings/availability-screen'
