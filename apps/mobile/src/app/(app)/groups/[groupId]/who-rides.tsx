export { WhoRidesScreen as default } from '@/features/groups/who-rides-screen'
