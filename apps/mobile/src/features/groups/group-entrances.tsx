import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { can } from '@/data/commands'
import { useFamilies } from '@/data/state'
import { Button } from '@/ui/button'
import { Row } from '@/ui/layout'

export function GroupEntrances(): ReactElement {
  const mayCreate = useFamilies().some(({ id }) => can('createGroup', { familyId: id }))
  return (
    <Row wrap>
      {mayCreate && (
        <Button grow icon="add" label="Create group" onPress={() => router.push('/groups/new')} />
      )}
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
