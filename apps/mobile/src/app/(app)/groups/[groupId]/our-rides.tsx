export { OurRidesScreen as default } from '@/features/groups/our-rides-screen'
