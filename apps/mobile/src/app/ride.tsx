export { GuestScreen as default } from '@/features/links/guest-screen'
