import type { ReactNativeOptions } from '@sentry/react-native'
import Constants from 'expo-constants'
import { scrubEvent } from './scrub-event'

type Sentry = typeof import('@sentry/react-native')

let sentry: Promise<Sentry> | undefined

/** A phone's DSN is set when the app is built. The web app gets its own from the server. */
export const builtInDsn: string | undefined = Constants.expoConfig?.extra?.sentryDsn

/** Until this is called with a DSN, Sentry is not even loaded. */
export function startMonitoring(
  dsn: string | null | undefined,
  options?: ReactNativeOptions,
): void {
  if (!dsn) return
  sentry ??= import('@sentry/react-native').then((loaded) => {
    loaded.init({
      dsn,
      beforeSend: scrubEvent,
      maxBreadcrumbs: 0,
      sendDefaultPii: false,
      sendClientReports: false,
      enableAutoSessionTracking: false,
      // The native SDK would send its crashes without passing them through `beforeSend`.
      enableNative: false,
      ...options,
    })
    return loaded
  })
}

export function reportError(error: unknown): void {
  void sentry?.then(({ captureException }) => captureException(error))
}
