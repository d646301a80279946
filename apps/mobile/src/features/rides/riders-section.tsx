import type { RideSheet } from '@carpool/client'
import {
  type AgendaItem,
  childName,
  familyIn,
  idsOf,
  mayArrange,
  needsDecision,
  type Rider,
} from '@carpool/domain'
import type { ReactElement } from 'react'
import { act, can } from '@/data/commands'
import { Avatar } from '@/ui/avatar'
import { IconButton } from '@/ui/button'
import { Chip } from '@/ui/chip'
import { offer } from '@/ui/dialogs'
import { List, ListRow, Section } from '@/ui/list'
import { doorLine } from '../homes/door-line'
import { moveActions } from '../seating/move-actions'
import { type Action, absenceActions } from './ride-actions'
import { notesFor, riderStatus } from './ride-words'

export function RidersSection({
  item,
  sheet,
  now,
}: {
  item: AgendaItem
  sheet: RideSheet | undefined
  now: number
}): ReactElement {
  const { group, viewer, occurrence, ride, ownRiders } = item
  const ids = idsOf(occurrence, ride)
  const editable = can('setRider', ids)
  const others = Object.values(group.groupChildren).filter(
    (child) =>
      mayArrange(viewer, child) &&
      !occurrence.riders.some(({ childId }) => childId === child.childId),
  )

  const shown = occurrence.riders.filter(({ rideId }) => rideId === ride.id || rideId === null)

  function actionsFor(rider: Rider): Action[] {
    const own = ownRiders.includes(rider) ? absenceActions(item, rider, now) : []
    if (!editable || rider.state !== 'expected' || !mayArrange(viewer, rider)) return own
    return [
      ...own,
      ...moveActions(item, rider),
      {
        label: 'Remove from this ride only',
        icon: 'close',
        value: () => act('setRider', { ...ids, childId: rider.childId, riding: false }),
      },
    ]
  }

  const add = (): Promise<void> =>
    offer(
      'Add to this ride only',
      others.map(({ childId, firstName, familyId }) => ({
        label: firstName,
        detail: `${familyIn(group, familyId)?.name} family`,
        value: () => act('setRider', { ...ids, childId, riding: true }),
      })),
    )

  return (
    <Section title={occurrence.rides.length > 1 ? 'Riders in this car' : 'Riders'}>
      <List>
        {shown.map((rider) => {
          const name = childName(group, rider.childId)
          const actions = actionsFor(rider)
          return (
            <ListRow
              key={rider.childId}
              leading={<Avatar name={name} />}
              title={name}
              detail={[doorLine(item, [rider]), notesFor(sheet, rider.childId)]
                .filter(Boolean)
                .join('. ')}
              trailing={
                actions.length > 0 && (
                  <IconButton
                    label={`Change ${name}'s plans`}
                    icon="more"
                    onPress={() => offer(name, actions)}
                  />
                )
              }
            >
              {needsDecision(occurrence, rider) && (
                <Chip tone="attention" icon="home" label="Needs a decision" />
              )}
              {(rider.withdrawn || ride.status !== 'scheduled') && (
                <Chip {...riderStatus(item, rider)} />
              )}
            </ListRow>
          )
        })}
        {editable && others.length > 0 && (
          <ListRow icon="add" tone="action" title="Add a rider" onPress={add} />
        )}
      </List>
    </Section>
  )
}
