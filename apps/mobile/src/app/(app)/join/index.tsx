export { EnterCodeScreen as default } from '@/features/groups/join-screens'
