export { EditTripScreen as default } from '@/features/schedule/edit-trip-screen'
