export { RouteScreen as default } from '@/features/groups/route-screen'
