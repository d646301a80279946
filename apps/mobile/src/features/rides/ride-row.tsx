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
import { Detail, Text } from '@/ui/text'
import { doorLine } from '../homes/door-line'
import { seatingStatus } from '../seating/seating-status'
import { quickActions } from './ride-actions'
import { carPath, ownTimeLine, rideStatus, roleLine, SCHEDULED } from './ride-words'

/** A time as in a timetable: the figures large, and any "AM" under them. */
function Time({
  at,
  zone,
  isMyTurn,
}: {
  at: number
  zone: string
  isMyTurn: boolean
}): ReactElement {
  const [, figures, rest] = clockAt(at, zone).match(/^(\d\S*)\s*(.*)$/) ?? [
    '',
    clockAt(at, zone),
    '',
  ]
  return (
    <Stack gap={0} style={{ minWidth: 56 }}>
      <Text variant="title" ink={isMyTurn ? 'action' : 'text'}>
        {figures}
      </Text>
      {rest ? (
        <Text variant="caption" ink={isMyTurn ? 'action' : 'secondary'}>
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

interface Props {
  item: AgendaItem
  now: number
  dated?: boolean
  /** Says "Scheduled" too, which a long list leaves out. */
  everyStatus?: boolean
}

export function RideRow({ item, now, dated, everyStatus }: Props): ReactElement {
  const { occurrence, role } = item
  const cramped = useIsCramped()
  const isMyTurn = role === 'driving' && occurrence.cancelledBy === null
  const lines = [role !== 'driving' && roleLine(item), ownTimeLine(item), doorLine(item)].filter(
    Boolean,
  )
  const statuses = [rideStatus(item, now), seatingStatus(item, now)]
    .filter((status) => status !== undefined)
    .filter((status) => everyStatus || status !== SCHEDULED)
  return (
    <ListRow
      leading={<Time at={occurrence.at} zone={occurrence.zone} isMyTurn={isMyTurn} />}
      title={[
        dated && shortDay(occurrence.date),
        cramped && clockAt(occurrence.at, occurrence.zone),
        tripName(occurrence),
      ]
        .filter(Boolean)
        .join(cramped ? '\n' : ' · ')}
      trailing={<RideMenu item={item} now={now} />}
      onPress={() => router.push(carPath(item))}
    >
      {isMyTurn && (
        <Text variant="label" ink="action">
          {roleLine(item)}
        </Text>
      )}
      {lines.length > 0 && <Detail>{lines.join('\n')}</Detail>}
      {statuses.length > 0 && (
        <Row wrap gap={4} style={{ paddingTop: 2 }}>
          {statuses.map((status) => (
            <Chip key={status.label} {...status} />
          ))}
        </Row>
      )}
    </ListRow>
  )
}
