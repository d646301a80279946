export { SignInsScreen as default } from '@/features/shell/lazy-screens'
