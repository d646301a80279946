import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { Button } from '@/ui/button'
import { Screen } from '@/ui/screen'
import { Empty } from '@/ui/states'

export function Gone({
  message = 'There is nothing at this address.',
}: {
  message?: string
}): ReactElement {
  return (
    <Screen title="Carpool" back="/">
      <Empty icon="route" title={message} body="Today has your coming rides.">
        <Button label="Go to Today" onPress={() => router.dismissTo('/')} />
      </Empty>
    </Screen>
  )
}
