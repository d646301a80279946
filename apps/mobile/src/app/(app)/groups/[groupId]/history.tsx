export { HistoryScreen as default } from '@/features/fairness/history-screen'
