import { selectUser } from '@carpool/client'
import { Redirect, Stack, usePathname } from 'expo-router'
import { memo, type ReactElement, useEffect, useState } from 'react'
import { queries } from '@/data/queries'
import { useClient } from '@/data/state'
import { Screen, ScreenBanner } from '@/ui/screen'
import { useDeviceAlerts } from '../alerts/use-device-alerts'
import { useCalendarSync } from '../calendar/calendar-sync'
import { useSheetsForOffline } from '../rides/use-ride-sheet'
import { CatchingUp } from './catching-up'
import { announceRefusals, OfflineBanner } from './outbox-notes'
import { RestsWhenCovered } from './rests-when-covered'

/** What runs for as long as someone is signed in, whichever screen they are on. */
function Upkeep(): null {
  const live = useClient(({ connection }) => connection === 'live')
  useDeviceAlerts()
  useCalendarSync()
  useSheetsForOffline()
  useEffect(announceRefusals, [])
  useEffect(() => {
    if (live)
      void queries.refetchQueries({
        type: 'active',
        predicate: ({ state }) => state.error !== null,
      })
  }, [live])
  useEffect(() => () => queries.clear(), [])
  return null
}

/** The layout renders at each change of address, which none of this depends on. */
const Screens = memo(function Screens(): ReactElement {
  return (
    <ScreenBanner value={<OfflineBanner />}>
      <Upkeep />
      <Stack
        screenOptions={{ headerShown: false }}
        screenLayout={({ navigation, children }) => (
          <RestsWhenCovered navigation={navigation}>{children}</RestsWhenCovered>
        )}
      />
    </ScreenBanner>
  )
})

export function SignedInLayout(): ReactElement {
  const signedIn = useClient(({ phase }) => phase === 'signed_in')
  const loaded = useClient((state) => selectUser(state) !== undefined)
  const path = usePathname()
  // A link that was opened while signed out, such as an invite, carries on after signing in.
  const [next] = useState(signedIn || path === '/' ? undefined : path)

  if (!signedIn)
    return (
      <Redirect
        href={{
          pathname: next?.startsWith('/join') ? '/sign-up' : '/sign-in',
          params: next ? { next } : {},
        }}
      />
    )
  if (!loaded) {
    return (
      <Screen title="Carpool">
        <CatchingUp />
      </Screen>
    )
  }
  return <Screens />
}
