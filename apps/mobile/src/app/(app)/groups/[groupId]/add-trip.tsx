export { AddTripScreen as default } from '@/features/schedule/add-trip-screen'
