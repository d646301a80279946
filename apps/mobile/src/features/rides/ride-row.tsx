import { selectRide } from '@carpool/client'
import { type AgendaItem, idsOf, type RideIds, tripName } from '@carpool/domain'
import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { client } from '@/data/client'
import { IconButton } from '@/ui/button'
import { Chip, type Status } from '@/ui/chip'
import { useIsCramped } from '@/ui/cramped'
import { offer } from '@/ui/dialogs'
import { clockAt, shortDay } from '@/ui/format'
import { Row, Stack } from '@/ui/layout'
import { ListRow } from '@/ui/list'
import { memoByValue } from '@/ui/memo-by-value'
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

interface Menu {
  ids: RideIds
  title: string
}

function menuOf(item: AgendaItem, now: number): Menu | undefined {
  const { occurrence, ride } = item
  const title = `${tripName(occurrence)}, ${shortDay(occurrence.date)}`
  return quickActions(item, now).length > 0 ? { ids: idsOf(occurrence, ride), title } : undefined
}

function MenuButton({ menu }: { menu: Menu | undefined }): ReactElement | null {
  if (!menu) return null
  const { ids, title } = menu
  async function open(): Promise<void> {
    const item = selectRide(client.store.getState(), ids)
    if (item) await offer(title, quickActions(item, client.now()))
  }
  return <IconButton label={`Change plans for ${title}`} icon="more" onPress={open} />
}

export function RideMenu({ item, now }: { item: AgendaItem; now: number }): ReactElement {
  return <MenuButton menu={menuOf(item, now)} />
}

interface Drawn {
  at: number
  zone: string
  title: string
  /** "You drive", if so. */
  myTurn: string | undefined
  lines: string
  statuses: Status[]
  menu: Menu | undefined
  path: string
}

/** A change to one ride leaves what the others say as it was, so they are not drawn again. */
const DrawnRow = memoByValue(function DrawnRow({
  at,
  zone,
  title,
  myTurn,
  lines,
  statuses,
  menu,
  path,
}: Drawn): ReactElement {
  return (
    <ListRow
      leading={<Time at={at} zone={zone} isMyTurn={myTurn !== undefined} />}
      title={title}
      trailing={<MenuButton menu={menu} />}
      onPress={() => router.push(path)}
    >
      {myTurn ? (
        <Text variant="label" ink="action">
          {myTurn}
        </Text>
      ) : null}
      {lines ? <Detail>{lines}</Detail> : null}
      {statuses.length > 0 && (
        <Row wrap gap={4} style={{ paddingTop: 2 }}>
          {statuses.map((status) => (
            <Chip key={status.label} {...status} />
          ))}
        </Row>
      )}
    </ListRow>
  )
})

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
    <DrawnRow
      at={occurrence.at}
      zone={occurrence.zone}
      title={[
        dated && shortDay(occurrence.date),
        cramped && clockAt(occurrence.at, occurrence.zone),
        tripName(occurrence),
      ]
        .filter(Boolean)
        .join(cramped ? '\n' : ' · ')}
      myTurn={isMyTurn ? roleLine(item) : undefined}
      lines={lines.join('\n')}
      statuses={statuses}
      menu={menuOf(item, now)}
      path={carPath(item)}
    />
  )
}
