import type { Occurrence, PlannedStop, Ride, Rider } from '../model'

/** When the ride is due where this child is met: their door on the way there, and on the way home. */
export function doorTimeOf(ride: Ride, childId: string): number | undefined {
  return doorOf(ride, childId)?.at
}

export function doorOf(ride: Ride, childId: string): PlannedStop | undefined {
  return ride.plan?.stops.find(
    (stop) => stop.place !== 'destination' && stop.childIds.includes(childId),
  )
}

export function ridersAt(occurrence: Occurrence, stop: PlannedStop): Rider[] {
  return occurrence.riders.filter(
    (rider) => !rider.withdrawn && stop.childIds.includes(rider.childId),
  )
}

/** The children with whom there is still something to do at a stop. */
export function waitingAt(occurrence: Occurrence, stop: PlannedStop): Rider[] {
  return ridersAt(occurrence, stop).filter(
    ({ state }) => state === 'expected' || (stop.kind === 'dropoff' && state === 'picked_up'),
  )
}

export function stopsLeft(occurrence: Occurrence, ride: Ride): PlannedStop[] {
  return ride.plan?.stops.filter((stop) => waitingAt(occurrence, stop).length > 0) ?? []
}

/** The mark that a stop asks for, and the children who can be given it now. */
export function taskAt(
  occurrence: Occurrence,
  stop: PlannedStop,
): { mark: 'picked_up' | 'dropped_off'; childIds: string[] } {
  const [mark, from] =
    stop.kind === 'pickup'
      ? (['picked_up', 'expected'] as const)
      : (['dropped_off', 'picked_up'] as const)
  const riders = ridersAt(occurrence, stop).filter(({ state }) => state === from)
  return { mark, childIds: riders.map(({ childId }) => childId) }
}

/** The stop to show the driver: the door that the car is standing at, or else the next in order. */
export function stopAtHand(
  occurrence: Occurrence,
  ride: Ride,
  atStopId: string | null | undefined,
): PlannedStop | undefined {
  const open = stopsLeft(occurrence, ride).filter(
    (stop) => taskAt(occurrence, stop).childIds.length > 0,
  )
  return open.find(({ id, place }) => id === atStopId && place !== 'destination') ?? open[0]
}
