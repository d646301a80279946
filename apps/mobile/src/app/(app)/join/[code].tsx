export { InvitationScreen as default } from '@/features/groups/join-screens'
