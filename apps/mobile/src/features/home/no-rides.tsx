import type { GroupState } from '@carpool/domain'
import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { can } from '@/data/commands'
import { Button } from '@/ui/button'
import { Empty } from '@/ui/states'
import { GroupEntrances } from '../groups/group-entrances'

export function NoRides({ groups }: { groups: GroupState[] }): ReactElement {
  const organised = groups.find(({ id }) => can('addTrip', { groupId: id }))
  const body =
    groups.length === 0
      ? 'Start a group with families you trust, or join one with the code they sent you.'
      : organised
        ? 'Add a trip, and it shows here.'
        : 'They show here once an organiser adds a trip.'
  return (
    <Empty icon="car" title="No rides yet" body={body}>
      {groups.length === 0 && <GroupEntrances />}
      {organised && (
        <Button
          icon="add"
          label="Add trip"
          onPress={() => router.push(`/groups/${organised.id}/add-trip`)}
        />
      )}
    </Empty>
  )
}
