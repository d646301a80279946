import Constants from 'expo-constants'

/** The server serves the web app, except under Expo's development server. */
export const serverUrl: string = __DEV__
  ? Constants.expoConfig?.extra?.serverUrl
  : window.location.origin

function listen(target: EventTarget, types: string[], listener: () => void): () => void {
  for (const type of types) target.addEventListener(type, listener)
  return () => {
    for (const type of types) target.removeEventListener(type, listener)
  }
}

export function onNetworkChange(listener: (online: boolean) => void): () => void {
  return listen(window, ['online', 'offline'], () => listener(navigator.onLine))
}

export const isForeground = (): boolean => document.visibilityState === 'visible'

export function onForeground(listener: () => void): () => void {
  return listen(document, ['visibilitychange'], () => isForeground() && listener())
}
