import { type ComponentType, lazy, type ReactElement, useDeferredValue } from 'react'
import { Loading } from '@/ui/states'

/** React would keep a Suspense fallback for 300 ms, however soon the screen came. */
function OnceLoaded({ Screen, isHere }: { Screen: ComponentType; isHere: boolean }): ReactElement {
  return useDeferredValue(true, isHere) ? <Screen /> : <Loading />
}

/** Few parents open these, so the web app fetches them only when one does. */
function onDemand(load: () => Promise<ComponentType>): () => ReactElement {
  let isHere = false
  const Loaded = lazy(async () => {
    const screen = await load()
    isHere = true
    return { default: screen }
  })
  return () => <OnceLoaded Screen={Loaded} isHere={isHere} />
}

export const SecondFactorScreen = onDemand(
  async () => (await import('../auth/second-factor-screen')).SecondFactorScreen,
)

export const SignInsScreen = onDemand(
  async () => (await import('../auth/sign-ins-screen')).SignInsScreen,
)

export const PrivacyScreen = onDemand(async () => (await import('./privacy-screen')).PrivacyScreen)

export const ImportScreen = onDemand(
  async () => (await import('../imports/import-screen')).ImportScreen,
)
