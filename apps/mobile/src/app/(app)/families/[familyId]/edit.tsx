export { EditFamilyScreen as default } from '@/features/family/family-forms'
