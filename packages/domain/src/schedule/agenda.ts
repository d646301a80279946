import { type Viewer, viewerOf } from '../access'
import { ridersOfFamilies } from '../homes/homes-of'
import type { GroupState, Occurrence, Ride, Rider } from '../model'
import { needsAdult } from '../rides/cover'
import { departureOf, isCrew } from '../rides/ride-state'
import { doorTimeOf } from '../rides/stops'
import { byTime } from './occurrences'

/** An occurrence as one adult meets it. */
export interface AgendaItem {
  group: GroupState
  viewer: Viewer
  occurrence: Occurrence
  /** The car asked for, or else the one that they drive, their children are in, or could take. */
  ride: Ride
  role: 'driving' | 'riding' | 'none'
  /** Their own children in that car, and those who are not riding this time. */
  ownRiders: Rider[]
  /** When they must act: set off, or have the first child at the door. */
  at: number
}

export function agendaItem(
  group: GroupState,
  viewer: Viewer,
  occurrence: Occurrence,
  rideId?: string,
): AgendaItem {
  const own = ridersOfFamilies(group, occurrence, viewer.familyIds)
  const { rides } = occurrence
  const ride =
    rides.find(({ id }) => id === rideId) ??
    rides.find((it) => isCrew(it, viewer.userId)) ??
    rides.find(({ id }) => own.some((rider) => rider.rideId === id)) ??
    rides.find((ride) => needsAdult(group, occurrence, ride)) ??
    (rides[0] as Ride)
  const ownRiders = own.filter((rider) => rider.rideId === ride.id || rider.rideId === null)
  const riding = ownRiders.filter(({ withdrawn }) => !withdrawn)
  const driven = isCrew(ride, viewer.userId)
  const doorTimes = riding.flatMap(({ childId }) => doorTimeOf(ride, childId) ?? [])
  const doorAt =
    occurrence.direction === 'to' && doorTimes.length > 0 ? Math.min(...doorTimes) : undefined
  return {
    group,
    viewer,
    occurrence,
    ride,
    ownRiders,
    role: driven ? 'driving' : ownRiders.length > 0 ? 'riding' : 'none',
    at: driven ? departureOf(occurrence, ride) : (doorAt ?? occurrence.at),
  }
}

/** An item, and then each other car of its trip that carries one of their children or needs a driver. */
export function withOtherCars(item: AgendaItem): AgendaItem[] {
  const { group, viewer, occurrence, ride } = item
  if (occurrence.rides.length === 1) return [item]
  const own = ridersOfFamilies(group, occurrence, viewer.familyIds)
  const others = occurrence.rides.filter(
    (car) =>
      car.id !== ride.id &&
      (needsAdult(group, occurrence, car) || own.some(({ rideId }) => rideId === car.id)),
  )
  return [item, ...others.map(({ id }) => agendaItem(group, viewer, occurrence, id))]
}

/** Every occurrence across an adult's groups, in time order. */
export function agendaOf(
  groups: GroupState[],
  userId: string,
  keep: (occurrence: Occurrence) => boolean = () => true,
): AgendaItem[] {
  return groups
    .flatMap((group) => {
      const viewer = viewerOf(group, userId)
      if (!viewer) return []
      return Object.values(group.occurrences)
        .filter(keep)
        .map((occurrence) => agendaItem(group, viewer, occurrence))
    })
    .sort((a, b) => byTime(a.occurrence, b.occurrence))
}
