import type { PushAddress } from '@carpool/contract'
import * as Notifications from 'expo-notifications'
import * as TaskManager from 'expo-task-manager'
import { Linking, Platform } from 'react-native'
import type { AlertAccess, DeviceNotifications, LocalAlert } from './notification-types'

export const PUSH_TASK = 'carpool-push'

const ANDROID_14 = 34

// An open app shows alerts itself, so only reminders from the phone get a banner over it. What is
// urgent still sounds, since nobody may be looking at the screen.
Notifications.setNotificationHandler({
  handleNotification: async ({ request }) => {
    const { local, urgent } = request.content.data ?? {}
    return {
      shouldShowBanner: local === true,
      shouldShowList: true,
      shouldPlaySound: local === true || urgent === true,
      shouldSetBadge: false,
    }
  },
})

/** Android shows nothing on a channel that it does not know. */
async function createChannels(): Promise<void> {
  if (Platform.OS !== 'android') return
  const { HIGH, DEFAULT } = Notifications.AndroidImportance
  await Notifications.setNotificationChannelAsync('urgent', { name: 'Rides now', importance: HIGH })
  await Notifications.setNotificationChannelAsync('updates', {
    name: 'Schedule and groups',
    importance: DEFAULT,
  })
}

async function post(
  { id, title, body, url }: LocalAlert,
  trigger: Notifications.NotificationTriggerInput,
): Promise<void> {
  await createChannels()
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { url, local: true } },
    trigger,
  })
}

export const notifications: DeviceNotifications = {
  async access(): Promise<AlertAccess> {
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync()
    return granted ? 'granted' : canAskAgain ? 'unasked' : 'denied'
  },

  async ask(): Promise<void> {
    await createChannels()
    await Notifications.requestPermissionsAsync()
  },

  async pushAddress(): Promise<PushAddress> {
    await createChannels()
    await Notifications.registerTaskAsync(PUSH_TASK)
    return { channel: 'expo', token: (await Notifications.getExpoPushTokenAsync()).data }
  },

  show: (alert) => post(alert, { channelId: 'urgent' }),

  async schedule(alerts): Promise<void> {
    await Notifications.cancelAllScheduledNotificationsAsync()
    for (const alert of alerts) {
      await post(alert, {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: alert.at,
        channelId: 'urgent',
      })
    }
  },

  allowExactTimes:
    Platform.OS === 'android' && Platform.Version >= ANDROID_14
      ? () => Linking.sendIntent('android.settings.REQUEST_SCHEDULE_EXACT_ALARM')
      : undefined,

  async clear(): Promise<void> {
    await Notifications.cancelAllScheduledNotificationsAsync()
    await Notifications.dismissAllNotificationsAsync()
    // This works with no network, so pushes stop even before the server hears of the sign-out.
    await Notifications.unregisterForNotificationsAsync()
  },

  onTap(listener): () => void {
    function open(response: Notifications.NotificationResponse | null): void {
      const url = response?.notification.request.content.data?.url
      Notifications.clearLastNotificationResponse()
      if (typeof url === 'string') listener(url)
    }
    open(Notifications.getLastNotificationResponse())
    const subscription = Notifications.addNotificationResponseReceivedListener(open)
    return () => subscription.remove()
  },

  handlePushes(listener): void {
    TaskManager.defineTask(PUSH_TASK, listener)
  },
}
