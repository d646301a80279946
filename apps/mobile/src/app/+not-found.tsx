export { Gone as default } from '@/features/shell/gone'
