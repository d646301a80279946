import { type AgendaItem, listed, signalOf } from '@carpool/domain'
import type { ReactElement } from 'react'
import { useClient } from '@/data/state'
import type { Tone } from '@/ui/theme'
import { StreetMap } from '../places/street-map'
import { crewNames } from '../rides/ride-words'
import { useSharedRides } from '../rides/use-position'

/** Every car on the road that the viewer may follow, numbered as in the list of cars. */
export function CarsMap({ cars, now }: { cars: AgendaItem[]; now: number }): ReactElement | null {
  const shared = useSharedRides(cars, now)
  const positions = useClient((state) => state.positions)
  const markers = cars.flatMap((car, index) => {
    const { id } = car.ride
    const position = shared.includes(id) ? positions[id] : undefined
    if (!position?.car) return []
    const tone: Tone = signalOf(position, now) === 'live' ? 'action' : 'secondary'
    return [{ id, point: position.car, mark: index + 1, tone, driver: crewNames(car) }]
  })
  const place = cars[0]?.occurrence.place
  if (markers.length === 0 || !place) return null
  return (
    <StreetMap
      height={260}
      description={`A map of the cars of ${listed(markers.map(({ driver }) => driver))}.`}
      stops={[...markers, { id: 'destination', point: place, mark: 'flag' }]}
    />
  )
}
