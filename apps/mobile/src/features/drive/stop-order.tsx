import type { RideSheet } from '@carpool/client'
import { type AgendaItem, idsOf, type PlannedStop, waitingAt } from '@carpool/domain'
import { type ReactElement, useState } from 'react'
import { act } from '@/data/commands'
import { Button, IconButton } from '@/ui/button'
import { Row } from '@/ui/layout'
import { Section } from '@/ui/list'
import { StopList, shownStops, stopTitle } from '../rides/stop-list'

export function StopOrder({
  item,
  sheet,
  large,
}: {
  item: AgendaItem
  sheet: RideSheet | undefined
  large?: boolean
}): ReactElement {
  const { occurrence, ride } = item
  const ids = idsOf(occurrence, ride)
  const [editing, setEditing] = useState(false)
  const doors = shownStops(item).filter(({ place }) => place === 'door')
  const movable = doors.filter((stop) => waitingAt(occurrence, stop).length > 0)

  function moveButton(stop: PlannedStop, by: -1 | 1): ReactElement {
    const other = movable[movable.indexOf(stop) + by]
    const stopIds = doors.map(
      (door) => (door === stop ? (other ?? door) : door === other ? stop : door).id,
    )
    return (
      <IconButton
        label={`Move ${stopTitle(item, stop)} ${by < 0 ? 'earlier' : 'later'}`}
        icon={by < 0 ? 'up' : 'down'}
        disabled={!other}
        onPress={() => void act('reorderStops', { ...ids, stopIds })}
      />
    )
  }

  return (
    <Section title="Stops">
      <StopList
        item={item}
        sheet={sheet}
        large={large}
        controls={(stop) =>
          editing &&
          movable.includes(stop) && (
            <Row gap={0}>
              {moveButton(stop, -1)}
              {moveButton(stop, 1)}
            </Row>
          )
        }
      />
      <Row wrap>
        {movable.length > 1 && (
          <Button
            kind="quiet"
            icon={editing ? 'check' : 'edit'}
            label={editing ? 'Keep this order' : 'Change the order'}
            onPress={() => setEditing(!editing)}
          />
        )}
        {ride.handOrder && (
          <Button
            kind="quiet"
            icon="undo"
            label="Use the best order"
            onPress={() => act('reorderStops', { ...ids, stopIds: null })}
          />
        )}
      </Row>
    </Section>
  )
}
