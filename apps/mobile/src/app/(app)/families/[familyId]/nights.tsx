export { PatternScreen as default } from '@/features/homes/pattern-screen'
