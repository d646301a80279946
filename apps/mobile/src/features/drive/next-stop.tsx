import type { RideSheet } from '@carpool/client'
import {
  type AgendaItem,
  childName,
  idsOf,
  type PlannedStop,
  ridersAt,
  ridersIn,
  taskAt,
  travelModeOf,
  wordsFor,
} from '@carpool/domain'
import type { ReactElement } from 'react'
import { openDirections } from '@/platform/other-apps'
import { Button } from '@/ui/button'
import { choose } from '@/ui/dialogs'
import { Row } from '@/ui/layout'
import { Card } from '@/ui/list'
import { Notice } from '@/ui/notice'
import { Detail, Text } from '@/ui/text'
import { TARGET } from '@/ui/theme'
import { CallFamilies } from '../groups/call-button'
import { namesOf, notesFor, plannedClock } from '../rides/ride-words'
import { shownStops } from '../rides/stop-list'
import { mark, unlessDoubleTap } from './marks'

interface Props {
  item: AgendaItem
  stop: PlannedStop
}

export function NextStop({
  item,
  stop,
  sheet,
}: Props & { sheet: RideSheet | undefined }): ReactElement {
  const { group, occurrence, ride } = item
  const { childIds } = taskAt(occurrence, stop)
  const place = stop.place === 'destination' ? occurrence.place : sheet?.places[stop.id]
  const stops = shownStops(item)
  const riders = ridersIn(occurrence, ride).filter(({ state }) => state !== 'absent')
  const present = riders.filter(({ state }) => state === 'picked_up').length

  async function markAbsent(): Promise<void> {
    const childId =
      childIds.length === 1
        ? childIds[0]
        : await choose(
            'Who is absent?',
            childIds.map((value) => ({ value, label: childName(group, value) })),
          )
    if (childId) mark(idsOf(occurrence, ride), [childId], 'absent')
  }

  return (
    <Card>
      <Detail>{`Stop ${stops.indexOf(stop) + 1} of ${stops.length} · ${stop.kind === 'pickup' ? 'Collect' : 'Arrive'} at ${plannedClock(item, stop.at)}`}</Detail>
      <Row style={{ minHeight: TARGET, marginVertical: -6 }}>
        <Text variant="display" heading={2} style={{ flex: 1 }}>
          {namesOf(item, childIds)}
        </Text>
        <CallFamilies
          group={group}
          viewer={item.viewer}
          phones={sheet?.phones}
          familyIds={ridersAt(occurrence, stop).map(({ familyId }) => familyId)}
        />
      </Row>
      {place ? (
        <Text variant="address">{place.label}</Text>
      ) : (
        <Detail>The address has not loaded yet.</Detail>
      )}
      {childIds.map((childId) =>
        notesFor(sheet, childId) && stop.kind === 'pickup' ? (
          <Notice
            key={childId}
            tone="action"
            icon="note"
            title={`${childName(group, childId)}: ${notesFor(sheet, childId)}`}
          />
        ) : null,
      )}
      {group.info.type === 'walk' && (
        <Text variant="title" ink="action">{`Head count: ${present} of ${riders.length}`}</Text>
      )}
      <Row wrap>
        {place && (
          <Button
            grow
            kind="secondary"
            icon="navigate"
            label="Directions"
            onPress={() => openDirections(place, travelModeOf(group))}
          />
        )}
        {stop.kind === 'pickup' && ride.status === 'in_progress' && (
          <Button
            grow
            kind="quiet"
            icon="absent"
            label="Absent"
            onPress={() => unlessDoubleTap(markAbsent)}
          />
        )}
      </Row>
    </Card>
  )
}

/** The one big button, always in the same place. It marks everyone at the stop. */
export function StopButton({ item, stop }: Props): ReactElement {
  const { group, occurrence, ride } = item
  const task = taskAt(occurrence, stop)
  const words = wordsFor(group)
  const allArrive = group.info.type === 'walk' && stop.place === 'destination'
  const label =
    task.mark === 'picked_up' ? words.pickedUp : allArrive ? 'All arrived' : words.droppedOff
  return (
    <Button
      huge
      icon="check"
      label={label}
      onPress={() => unlessDoubleTap(() => mark(idsOf(occurrence, ride), task.childIds, task.mark))}
    />
  )
}
