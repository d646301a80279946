export { ChildScreen as default } from '@/features/family/family-forms'
