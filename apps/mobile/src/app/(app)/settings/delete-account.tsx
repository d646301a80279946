export { DeleteAccountScreen as default } from '@/features/settings/account-screens'
