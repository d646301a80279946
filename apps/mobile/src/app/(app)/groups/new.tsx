export { CreateGroupScreen as default } from '@/features/groups/group-forms'
