import type { World } from '../engine'
import type { Occurrence, Ride, TripDetails } from '../model'
import { type Day, instantOf } from '../time'

export function detailsOf(trip: TripDetails): TripDetails {
  const { title, direction, time, timeIs, zone, place, meetingPoint, rotation } = trip
  return { title, direction, time, timeIs, zone, place, meetingPoint, rotation }
}

export function newRide(world: Pick<World, 'newId'>): Ride {
  return {
    id: world.newId(),
    status: 'scheduled',
    seats: null,
    crew: [],
    declinedIds: [],
    trade: null,
    handOrder: null,
    plan: null,
    toldDepartAt: null,
    startedAt: null,
    endedAt: null,
    events: [],
  }
}

export function newOccurrence(
  world: Pick<World, 'newId'>,
  groupId: string,
  trip: TripDetails,
  date: Day,
): Occurrence {
  return {
    id: world.newId(),
    groupId,
    seriesId: null,
    originalDate: date,
    date,
    at: instantOf(date, trip.time, trip.zone),
    isException: false,
    cancelledBy: null,
    addedChildIds: [],
    removedChildIds: [],
    dayHomes: {},
    riders: [],
    rides: [newRide(world)],
    weights: null,
    raised: [],
    notice: null,
    // Last, because fields added after a spread give each object a class of its own, which is slow.
    ...detailsOf(trip),
  }
}
