export { FeedScreen as default } from '@/features/imports/feed-screen'
