export { InboxScreen as default } from '@/features/alerts/inbox-screen'
