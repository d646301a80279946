export { TwoHomesScreen as default } from '@/features/homes/two-homes-screen'
