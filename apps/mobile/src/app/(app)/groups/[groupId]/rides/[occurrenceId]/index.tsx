export { RideScreen as default } from '@/features/rides/ride-screen'
