export { EditGroupScreen as default } from '@/features/groups/group-forms'
