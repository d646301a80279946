import type { PushAddress } from '@carpool/contract'
import { webPushSubscription } from '@carpool/contract'
import type { AlertAccess, DeviceNotifications } from './notification-types'

// Safari on an iPhone has these only once the app is on the Home Screen.
const isSupported = 'serviceWorker' in navigator && 'PushManager' in window

/** The service worker shows pushes and opens them, so the page has no part in either. */
export const notifications: DeviceNotifications = {
  async access(): Promise<AlertAccess> {
    if (!isSupported) return 'unsupported'
    return Notification.permission === 'default' ? 'unasked' : Notification.permission
  },

  ask: async () => void (await Notification.requestPermission()),

  async pushAddress(applicationServerKey): Promise<PushAddress> {
    const { pushManager } = await navigator.serviceWorker.ready
    const subscription = await pushManager.subscribe({
      userVisibleOnly: true,
      applicationServerKey,
    })
    return { channel: 'web', subscription: webPushSubscription.parse(subscription.toJSON()) }
  },

  async show({ id, title, body, url }): Promise<void> {
    await (await navigator.serviceWorker.ready).showNotification(title, {
      body,
      tag: id,
      data: { url },
    })
  },

  schedule: async () => {},

  async clear(): Promise<void> {
    const registration = isSupported ? await navigator.serviceWorker.getRegistration() : undefined
    for (const shown of (await registration?.getNotifications()) ?? []) shown.close()
    await (await registration?.pushManager.getSubscription())?.unsubscribe()
  },

  onTap: () => () => {},
  handlePushes: () => {},
}
