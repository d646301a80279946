export const AndroidImportance = { DEFAULT: 5, HIGH: 6 }
export const SchedulableTriggerInputTypes = { DATE: 'date' }

export const centre = {
  granted: false,
  channels: new Set<string>(),
  posted: [] as {
    content: { title: string }
    trigger: { type?: string; date?: number; channelId: string }
  }[],
  tap: (_response: object): void => {},
}

const nothing = async (): Promise<void> => {}

export const getPermissionsAsync = async (): Promise<object> => ({
  granted: centre.granted,
  canAskAgain: true,
})
export const requestPermissionsAsync = async (): Promise<unknown> =>
  Object.assign(centre, { granted: true })
export const setNotificationChannelAsync = async (id: string): Promise<unknown> =>
  centre.channels.add(id)
export const getExpoPushTokenAsync = async (): Promise<object> => ({
  data: 'ExponentPushToken[test-phone]',
})
export const scheduleNotificationAsync = async (
  request: (typeof centre.posted)[0],
): Promise<unknown> => centre.posted.push(request)
export const cancelAllScheduledNotificationsAsync = async (): Promise<unknown> =>
  centre.posted.splice(0)
export const getLastNotificationResponse = (): null => null

export function addNotificationResponseReceivedListener(tap: typeof centre.tap): object {
  centre.tap = tap
  return { remove: nothing }
}

export {
  nothing as setNotificationHandler,
  nothing as registerTaskAsync,
  nothing as dismissAllNotificationsAsync,
  nothing as unregisterForNotificationsAsync,
  nothing as clearLastNotificationResponse,
}
