export { TrackScreen as default } from '@/features/track/track-screen'
