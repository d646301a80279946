import { UNREACHABLE } from '@carpool/client'
import { useQuery } from '@tanstack/react-query'
import type { ComponentType, ReactElement } from 'react'
import { Screen } from '@/ui/screen'
import { Awaited } from '@/ui/states'

type Load = () => Promise<ComponentType>

/** React's `lazy` would throw if the fetch failed, and never try again. */
function OnceLoaded({ title, load }: { title: string; load: Load }): ReactElement {
  const code = useQuery({
    queryKey: ['screen', title],
    queryFn: load,
    staleTime: Number.POSITIVE_INFINITY,
  })
  if (code.data) return <code.data />
  return (
    <Screen title={title} back="/">
      <Awaited query={{ error: code.error && UNREACHABLE, refetch: code.refetch }} />
    </Screen>
  )
}

/** Few parents open these, so the web app fetches them only when one does. */
function onDemand(title: string, load: Load): () => ReactElement {
  return () => <OnceLoaded title={title} load={load} />
}

export const SecondFactorScreen = onDemand(
  'Two-step sign-in',
  async () => (await import('../auth/second-factor-screen')).SecondFactorScreen,
)

export const SignInsScreen = onDemand(
  'Signed-in devices',
  async () => (await import('../auth/sign-ins-screen')).SignInsScreen,
)

export const PrivacyScreen = onDemand(
  'Privacy',
  async () => (await import('./privacy-screen')).PrivacyScreen,
)

export const ImportScreen = onDemand(
  'Import a calendar',
  async () => (await import('../imports/import-screen')).ImportScreen,
)
