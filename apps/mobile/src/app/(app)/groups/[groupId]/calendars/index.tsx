export { ImportScreen as default } from '@/features/shell/lazy-screens'
