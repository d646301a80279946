import { AppState, Platform } from 'react-native'
import { tasks } from './expo-task-manager'

export const Accuracy = { High: 4 }
export const ActivityType = { OtherNavigation: 4 }

type Grant = 'undetermined' | 'precise' | 'approximate' | 'denied'

/** What has been granted, and what the person will answer when they are asked. */
export const permission: { current: Grant; answer: Grant } = {
  current: 'undetermined',
  answer: 'precise',
}

export async function getForegroundPermissionsAsync(): Promise<object> {
  const granted = permission.current === 'precise' || permission.current === 'approximate'
  const precise = permission.current === 'precise'
  const details =
    Platform.OS === 'ios'
      ? { ios: { accuracy: precise ? 'full' : 'reduced' } }
      : { android: { accuracy: precise ? 'fine' : 'coarse' } }
  return { granted, status: granted ? 'granted' : permission.current, ...details }
}

export function requestForegroundPermissionsAsync(): Promise<object> {
  if (permission.current === 'undetermined') permission.current = permission.answer
  return getForegroundPermissionsAsync()
}

/** Nobody here ever allows "Always". */
export const requestBackgroundPermissionsAsync = async (): Promise<object> => ({
  granted: false,
  status: 'denied',
})

export async function startLocationUpdatesAsync(name: string, options: object): Promise<void> {
  if (Platform.OS === 'android' && AppState.currentState === 'background')
    throw new Error(
      'Foreground service cannot be started when the application is in the background',
    )
  tasks.registered.set(name, options)
}

export const stopLocationUpdatesAsync = async (name: string): Promise<unknown> =>
  tasks.registered.delete(name)
