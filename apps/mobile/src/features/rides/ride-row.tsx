import { type AgendaItem, tripName } from '@carpool/domain'
import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { IconButton } from '@/ui/button'
import { Chip } from '@/ui/chip'
import { useIsCramped } from '@/ui/cramped'
import { offer } from '@/ui/dialogs'
import { clockAt, shortDay } from '@/ui/format'
import { Row, Stack } from '@/ui/layout'
import { ListRow } from '@/ui/list'
import { Text } from '@/ui/text'
import { doorLine } from '../homes/door-line'
import { seatingStatus } from '../seating/seating-status'
import { quickActions } from './ride-actions'
import { carPath, plannedClock, rideStatus, roleLine, SCHEDULED } from './ride-words'

/** A time as in a timetable: the figures large, and any "AM" under them. */
function Time({ at, zone }: { at: number; zone: string }): ReactElement {
  const [, figures, rest] = clockAt(at, zone).match(/^(\d\S*)\s*(.*)$/) ?? [
    '',
    clockAt(at, zone),
    '',
  ]
  return (
    <Stack gap={0} style={{ minWidth: 56 }}>
      <Text variant="title">{figures}</Text>
      {rest ? (
        <Text variant="caption" ink="secondary">
          {rest}
        </Text>
      ) : null}
    </Stack>
  )
}

export function RideMenu({ item, now }: { item: AgendaItem; now: number }): ReactElement | null {
  const { occurrence } = item
  const actions = quickActions(item, now)
  const title = `${tripName(occurrence)}, ${shortDay(occurrence.date)}`
  return actions.length > 0 ? (
    <IconButton
      label={`Change plans for ${title}`}
      icon="more"
      onPress={() => offer(title, actions)}
    />
  ) : null
}

export function RideRow({
  item,
  now,
  dated,
}: {
  item: AgendaItem
  now: number
  dated?: boolean
}): ReactElement {
  const { occurrence, ride, role, at } = item
  const ownTime =
    role !== 'none' &&
    at !== occurrence.at &&
    ride.status === 'scheduled' &&
    `${role === 'driving' ? 'leave' : 'pickup'} at ${plannedClock(item, at)}`
  const cramped = useIsCramped()
  const statuses = [rideStatus(item, now), seatingStatus(item, now)]
    .filter((status) => status !== undefined)
    .filter((status) => status !== SCHEDULED)
  return (
    <ListRow
      leading={cramped ? undefined : <Time at={occurrence.at} zone={occurrence.zone} />}
      title={[
        dated && shortDay(occurrence.date),
        cramped && clockAt(occurrence.at, occurrence.zone),
        tripName(occurrence),
      ]
        .filter(Boolean)
        .join(cramped ? '\n' : ' · ')}
      detail={[
        roleLine(item),
        occurrence.cancelledBy === null && ownTime,
        doorLine(item).replace(/^./, (it) => it.toLowerCase()),
      ]
        .filter(Boolean)
        .join(', ')}
      trailing={<RideMenu item={item} now={now} />}
      onPress={() => router.push(carPath(item))}
    >
      {statuses.length > 0 && (
        <Row wrap style={{ paddingTop: 2 }}>
          {statuses.map((status) => (
            <Chip key={status.label} {...status} />
          ))}
        </Row>
      )}
    </ListRow>
  )
}
