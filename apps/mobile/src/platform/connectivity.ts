import NetInfo from '@react-native-community/netinfo'
import Constants from 'expo-constants'
import { AppState } from 'react-native'

export const serverUrl: string = Constants.expoConfig?.extra?.serverUrl

// Left alone, NetInfo would ask Google whether the phone is online.
NetInfo.configure({
  reachabilityUrl: `${serverUrl}/healthz`,
  reachabilityTest: async ({ status }) => status === 200,
})

export function onNetworkChange(listener: (online: boolean) => void): () => void {
  return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false))
}

export const isForeground = (): boolean => AppState.currentState === 'active'

export function onForeground(listener: () => void): () => void {
  const subscription = AppState.addEventListener(
    'change',
    (state) => state === 'active' && listener(),
  )
  return () => subscription.remove()
}
