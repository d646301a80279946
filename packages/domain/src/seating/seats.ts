import { adultIn } from '../groups/members'
import { contactFor } from '../links/guests'
import type { GroupState, Occurrence, Ride, Rider } from '../model'
import { ridingOn } from '../schedule/occurrences'

export const MAX_SEATS = 16
export const ORDINARY_SEATS = 4
/** A minivan's load. Until a driver says otherwise, up to this many children share one car. */
const MOST_IN_ONE_CAR = 7

export const isDriven = (ride: Ride): boolean => ride.crew.length > 0

/** How many children the driver has said that they can take, if they have. A guest goes by their sender. */
export function statedSeats(group: GroupState, ride: Ride): number | null {
  const [lead] = ride.crew
  return (
    ride.seats ?? (lead && adultIn(group, { ...lead, userId: contactFor(lead) })?.seats) ?? null
  )
}

/** How many children each ride of a trip is planned for. */
export function seatsOn(group: GroupState, occurrence: Occurrence): (ride: Ride) => number {
  if (group.info.type === 'walk') return () => Number.POSITIVE_INFINITY
  const isLarge = ridingOn(occurrence).length > MOST_IN_ONE_CAR
  return (ride) => statedSeats(group, ride) ?? (isLarge ? ORDINARY_SEATS : MOST_IN_ONE_CAR)
}

export function seatsIn(group: GroupState, occurrence: Occurrence, ride: Ride): number {
  return seatsOn(group, occurrence)(ride)
}

export function rideOf(occurrence: Occurrence, rider: Rider): Ride | undefined {
  return occurrence.rides.find(({ id }) => id === rider.rideId)
}

/** A child with no seat waits in a ride that has no driver, so the watch raises it as one. */
export function unseatedOn(occurrence: Occurrence): Rider[] {
  return ridingOn(occurrence).filter((rider) => !rideOf(occurrence, rider)?.crew.length)
}
