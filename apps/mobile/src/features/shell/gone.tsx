import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useClient } from '@/data/state'
import { Button } from '@/ui/button'
import { Screen } from '@/ui/screen'
import { Empty } from '@/ui/states'
import { CatchingUp } from './catching-up'

/** With a `message`, it is for something that this device lacks, and may only not have heard of. */
export function Gone({ message }: { message?: string }): ReactElement {
  const caughtUp = useClient((state) => state.caughtUp)
  return (
    <Screen title="Carpool" back="/">
      {message && !caughtUp ? (
        <CatchingUp />
      ) : (
        <Empty
          icon="route"
          title={message ?? 'There is nothing at this address.'}
          body="Today has your coming rides."
        >
          <Button label="Go to Today" onPress={() => router.dismissTo('/')} />
        </Empty>
      )}
    </Screen>
  )
}
