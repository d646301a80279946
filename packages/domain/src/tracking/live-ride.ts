import type { World } from '../engine'
import { travelModeOf } from '../groups/members'
import { distanceMetres, type Point, straightLineSeconds, type TravelMode } from '../places'
import { followersOf } from '../rides/ride-sheet'
import { isSharing, type RideIds, sharingEndsAt } from '../rides/ride-state'
import { placesByStop, startOf } from '../rides/sites'
import { waitingAt } from '../rides/stops'
import { MINUTE_MS } from '../time'
import { AT_STOP_METRES, type Baseline, estimateArrivals, type StopAhead } from './eta'
import { EMPTY_TRACE, filterFix, type Trace } from './filters'
import type { Fix, LivePosition } from './fix'

const APPROACH_RADIUS_METRES: Record<TravelMode, number> = { car: 1000, foot: 300 }
const APPROACH_MS = 5 * MINUTE_MS
const LATE_MS = 5 * MINUTE_MS

interface LiveStop extends StopAhead {
  plannedAt: number
  /** The children whose families are still to be told that the car is near. */
  toAlert: string[]
}

/** All that handling a running ride's fixes needs, so that a fix touches no database. */
export interface LiveRide {
  mode: TravelMode
  driverId: string
  followerIds: string[]
  endsAt: number
  stops: LiveStop[]
  toldLate: boolean
}

export interface Track {
  trace: Trace
  baseline: Baseline | null
}

export const EMPTY_TRACK: Track = { trace: EMPTY_TRACE, baseline: null }

export const lateKey = (rideId: string): string => `late:${rideId}`

/** Undefined unless the ride is sharing its position. */
export function liveRideOf(world: World, ids: RideIds): LiveRide | undefined {
  const group = world.findGroup(ids.groupId)
  const occurrence = group?.occurrences[ids.occurrenceId]
  const ride = occurrence?.rides.find(({ id }) => id === ids.rideId)
  if (!group || !occurrence || !ride || !isSharing(occurrence, ride, world.now)) return undefined
  const followerIds = followersOf(group, occurrence, ride)
  const driverId = ride.crew[0]?.userId ?? ''
  if (!followerIds.includes(driverId)) return undefined

  const mode = travelModeOf(group)
  const places = placesByStop(world, group, occurrence, ride)
  let from: Point | undefined = startOf(world, ride)
  const stops = (ride.plan?.stops ?? []).flatMap((stop): LiveStop[] => {
    const point = places[stop.id]
    const waiting = waitingAt(occurrence, stop)
    const straight = from && point ? straightLineSeconds(from, point, mode) : 0
    from = point
    if (!point || waiting.length === 0) return []
    // On the way home, "near" means nearly home, and only for a child who is on board.
    const near = waiting.filter(
      (it) => it.approachedAt === null && (stop.kind === 'pickup' || it.state === 'picked_up'),
    )
    return [
      {
        id: stop.id,
        point,
        detour: straight > 0 ? Math.min(3, stop.travelSeconds / straight) : 1,
        notBefore: stop.kind === 'pickup' && stop.place !== 'door' ? stop.at : 0,
        plannedAt: stop.at,
        toAlert: stop.place === 'destination' ? [] : near.map(({ childId }) => childId),
      },
    ]
  })
  const toldLate = occurrence.raised.includes(lateKey(ride.id))
  return { mode, driverId, followerIds, endsAt: sharingEndsAt(occurrence, ride), stops, toldLate }
}

export function positionOf(
  ride: LiveRide,
  { trace, baseline }: Track,
): { position: LivePosition; baseline: Baseline | null } {
  const { last, weakAt } = trace
  if (!last) return { position: { car: null, weakAt, arrivals: {}, atStopId: null }, baseline }
  const estimate = estimateArrivals(last, ride.stops, ride.mode, baseline)
  const car = { lat: last.lat, lng: last.lng, heading: last.heading, at: last.at }
  const here = last.standing
    ? ride.stops.find(({ point }) => distanceMetres(last, point) <= AT_STOP_METRES)
    : undefined
  return {
    position: { car, weakAt, arrivals: estimate.arrivals, atStopId: here?.id ?? null },
    baseline: estimate.baseline,
  }
}

/** What a good fix has to tell families. */
export interface Progress {
  approachingChildIds: string[]
  /** How far behind its plan the car is, the first time that this is worth telling. */
  lateMs: number | null
}

/** Takes in one report from the driver's phone. Undefined if it changes nothing. */
export function advanceTrack(
  ride: LiveRide,
  before: Track,
  report: { fix: Fix; sentAt: number },
  now: number,
): { track: Track; position: LivePosition; progress: Progress | null } | undefined {
  const trace = filterFix(before.trace, report, now, ride.mode)
  if (trace === before.trace) return undefined
  const { position, baseline } = positionOf(ride, { ...before, trace })
  const track = { trace, baseline }
  const { car, arrivals } = position
  if (!car || trace.last === before.trace.last) return { track, position, progress: null }

  const isNear = ({ id, point }: LiveStop): boolean =>
    (arrivals[id] ?? Number.POSITIVE_INFINITY) - now <= APPROACH_MS ||
    distanceMetres(car, point) <= APPROACH_RADIUS_METRES[ride.mode]
  const approachingChildIds = ride.stops.flatMap((stop) =>
    stop.toAlert.length > 0 && isNear(stop) ? stop.toAlert : [],
  )
  // Standing at a stop that is not marked yet is not being late for it, but may be for the next.
  const next = ride.stops.find(({ id }) => (arrivals[id] ?? 0) > car.at)
  const behind = next ? (arrivals[next.id] ?? 0) - next.plannedAt : 0
  const isLate = !ride.toldLate && behind >= LATE_MS
  const worthTelling = approachingChildIds.length > 0 || isLate
  return {
    track,
    position,
    progress: worthTelling ? { approachingChildIds, lateMs: isLate ? behind : null } : null,
  }
}
