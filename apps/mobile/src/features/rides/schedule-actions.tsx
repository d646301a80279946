import { type AgendaItem, idsOf } from '@carpool/domain'
import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { act, can } from '@/data/commands'
import { choose, confirm, offer } from '@/ui/dialogs'
import { List, ListRow } from '@/ui/list'
import { goBack } from '@/ui/screen'
import { pathOf } from './ride-words'

export function ScheduleActions({ item }: { item: AgendaItem }): ReactElement | null {
  const ids = idsOf(item.occurrence, item.ride)
  const repeats = can('editSeries', ids)

  async function edit(): Promise<void> {
    const scope = repeats
      ? await choose('Edit which rides?', [
          { value: 'one', label: 'This trip only' },
          { value: 'following', label: 'This and following' },
        ])
      : 'one'
    if (scope) router.push(`${pathOf(item)}/edit?scope=${scope}`)
  }

  async function endSeries(): Promise<void> {
    const body = 'This ride and all after it come off the schedule. This cannot be undone.'
    if (
      (await confirm({ title: 'End this trip?', body, yes: 'End the trip', danger: true })) &&
      (await act('endSeries', ids))
    )
      goBack(`/groups/${ids.groupId}`)
  }

  const cancel = (): Promise<void> =>
    offer(
      'Cancel which rides?',
      [
        {
          label: 'This trip only',
          detail: 'You can restore it',
          value: () => act('cancelOccurrence', ids),
        },
        repeats && {
          label: 'This and following',
          detail: 'Ends the repeating trip',
          value: endSeries,
        },
      ],
      'The families and the driver are told.',
    )

  return (
    <List>
      {can('editOccurrence', ids) && <ListRow icon="edit" title="Edit trip" onPress={edit} />}
      {can('cancelOccurrence', ids) && (
        <ListRow icon="cancelled" tone="danger" title="Cancel trip" onPress={cancel} />
      )}
      {can('restoreOccurrence', ids) && (
        <ListRow
          icon="undo"
          tone="action"
          title="Restore trip"
          onPress={() => act('restoreOccurrence', ids)}
        />
      )}
      {can('recordDriven', ids) && (
        <ListRow
          icon="check"
          tone="action"
          title="Record as driven"
          detail="Counts it, though nobody started it here"
          onPress={() => act('recordDriven', ids)}
        />
      )}
      {can('closeRide', ids) && (
        <ListRow
          icon="flag"
          tone="action"
          title="Close this ride"
          detail="Counts it. Nobody is marked as dropped off"
          onPress={() => act('closeRide', ids)}
        />
      )}
    </List>
  )
}
