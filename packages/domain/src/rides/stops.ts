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
