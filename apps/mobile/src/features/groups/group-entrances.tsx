import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { Button } from '@/ui/button'
import { Row } from '@/ui/layout'

export function GroupEntrances(): ReactElement {
  return (
    <Row wrap>
      <Button grow icon="add" label="Create group" onPress={() => router.push('/groups/new')} />
      <Button
        grow
        kind="secondary"
        icon="key"
        label="Join with code"
        onPress={() => router.push('/join')}
      />
    </Row>
  )
}
