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
  async () => (await import('./second-factor-screen')).SecondFactorScreen,
)

export const SignInsScreen = onDemand(async () => (await import('./sign-ins-screen')).SignInsScreen)
