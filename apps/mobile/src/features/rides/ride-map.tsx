import type { RideSheet } from '@carpool/client'
import { POSITIONS } from '@carpool/contract'
import {
  type AgendaItem,
  counted,
  idsOf,
  type LivePosition,
  type PlannedStop,
  signalOf,
  waitingAt,
  wordsFor,
} from '@carpool/domain'
import { useQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { client } from '@/data/client'
import { unwrap } from '@/data/queries'
import type { MapStop } from '@/platform/map/map-types'
import { memoByValue } from '@/ui/memo-by-value'
import { StreetMap } from '../places/street-map'
import { ownRiding } from './ride-words'
import { shownStops, stopTitle } from './stop-list'

interface Props {
  item: AgendaItem
  sheet: RideSheet | undefined
  position: LivePosition | undefined
  now: number
}

const DrawnMap = memoByValue(StreetMap)

function markerOf(
  item: AgendaItem,
  stop: PlannedStop,
  number: number,
): Pick<MapStop, 'mark' | 'tone'> {
  if (waitingAt(item.occurrence, stop).length === 0) return { mark: 'check', tone: 'done' }
  if (stop.place === 'destination') return { mark: 'flag' }
  const isOurs = item.role === 'riding' && ownRiding(item).some((id) => stop.childIds.includes(id))
  return { mark: isOurs ? 'home' : number }
}

export function RideMap({ item, sheet, position, now }: Props): ReactElement | null {
  const { group, occurrence, ride } = item
  const ids = idsOf(occurrence, ride)
  const roads = useQuery({
    queryKey: ['path', ids, ride.plan?.digest],
    queryFn: () => unwrap(client.call(POSITIONS.path, ids)),
    enabled: ride.plan?.times === 'roads',
  })
  const planned = shownStops(item)
  const stops = planned.flatMap((stop, index) => {
    const point = sheet?.places[stop.id]
    return point ? [{ id: stop.id, point, ...markerOf(item, stop, index + 1) }] : []
  })
  if (stops.length === 0) return null

  const car = position?.car
    ? { ...position.car, stale: signalOf(position, now) !== 'live' }
    : undefined
  const next = planned.find((stop) => waitingAt(occurrence, stop).length > 0)
  const where =
    car && next
      ? ` The ${wordsFor(group).car} ${car.stale ? 'was last seen' : 'is'} on its way to ${stopTitle(item, next)}.`
      : ''
  const straight = [...(sheet?.start ? [sheet.start] : []), ...stops.map(({ point }) => point)]
  return (
    <DrawnMap
      height={260}
      description={`A map of ${counted(stops.length, 'stop')}.${where}`}
      stops={stops}
      route={roads.data ?? straight}
      car={car}
    />
  )
}
