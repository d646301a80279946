import { QueryClientProvider } from '@tanstack/react-query'
import {
  DarkTheme,
  DefaultTheme,
  type ErrorBoundaryProps,
  SplashScreen,
  Stack,
  ThemeProvider,
} from 'expo-router'
import { StatusBar } from 'expo-status-bar'
import { type ReactElement, useEffect } from 'react'
import { View } from 'react-native'
import { client, startClient } from '@/data/client'
import { queries, useServerInfo } from '@/data/queries'
import { useClient } from '@/data/state'
import { keepAppCurrent } from '@/platform/app-updates'
import { onForeground, onNetworkChange } from '@/platform/connectivity'
import { reportError, startMonitoring } from '@/platform/monitoring'
import { openedLinkToken } from '@/platform/opened-link'
import { Button } from '@/ui/button'
import { Dialogs } from '@/ui/dialogs'
import { Screen } from '@/ui/screen'
import { Empty, Loading } from '@/ui/states'
import { useIsDark, useTheme } from '@/ui/theme'
import { Toasts } from '@/ui/toast'

void SplashScreen.preventAutoHideAsync()

function Routes(): ReactElement | null {
  const phase = useClient((state) => state.phase)
  const dsn = useServerInfo()?.sentryDsn
  useEffect(() => startMonitoring(dsn), [dsn])

  useEffect(() => {
    void startClient().finally(() => SplashScreen.hideAsync())
    keepAppCurrent()
    const stops = [
      onForeground(() => void client.resume()),
      onNetworkChange((online) => (online ? void client.resume() : client.wentOffline())),
    ]
    return () => {
      for (const stop of stops) stop()
    }
  }, [])

  if (phase !== 'starting') return <Stack screenOptions={{ headerShown: false }} />
  // Only a ride link's page waits for the network to start.
  return openedLinkToken === undefined ? null : (
    <Screen title="Carpool">
      <Loading />
    </Screen>
  )
}

export function RootLayout(): ReactElement {
  const base = useIsDark() ? DarkTheme : DefaultTheme
  const { ground } = useTheme()
  return (
    <QueryClientProvider client={queries}>
      <ThemeProvider value={{ ...base, colors: { ...base.colors, background: ground } }}>
        <StatusBar style="auto" />
        <Routes />
        <Toasts />
        <Dialogs />
      </ThemeProvider>
    </QueryClientProvider>
  )
}

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  useEffect(() => reportError(error), [error])
  return (
    <View
      role="main"
      style={{ flex: 1, justifyContent: 'center', padding: 16, backgroundColor: useTheme().ground }}
    >
      <Empty
        icon="warning"
        title="Something went wrong"
        body="Nothing you did has been lost. If it keeps happening, close the app and open it again."
      >
        <Button label="Try again" onPress={retry} />
      </Empty>
    </View>
  )
}
