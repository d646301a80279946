import { type ComponentType, lazy, type ReactElement, Suspense } from 'react'
import { Loading } from '@/ui/states'

/** Few parents open these, so the web app fetches them only when one does. */
function onDemand(load: () => Promise<ComponentType>): () => ReactElement {
  const Loaded = lazy(async () => ({ default: await load() }))
  return () => (
    <Suspense fallback={<Loading />}>
      <Loaded />
    </Suspense>
  )
}

export const SecondFactorScreen = onDemand(
  async () => (await import('../auth/second-factor-screen')).SecondFactorScreen,
)

export const SignInsScreen = onDemand(
  async () => (await import('../auth/sign-ins-screen')).SignInsScreen,
)

export const PrivacyScreen = onDemand(async () => (await import('./privacy-screen')).PrivacyScreen)
