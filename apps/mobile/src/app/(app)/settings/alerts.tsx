export { AlertSettingsScreen as default } from '@/features/alerts/alert-settings-screen'
