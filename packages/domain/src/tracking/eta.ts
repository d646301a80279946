import { distanceMetres, type Point, straightLineSeconds, type TravelMode } from '../places'
import { SECOND_MS } from '../time'
import type { TimedFix } from './filters'

export const SECONDS_AT_STOP: Record<TravelMode, number> = { car: 60, foot: 30 }
export const AT_STOP_METRES = 60
/** The plan counts for this much driving, so the first minutes of a ride do not swing the ETA. */
const PLAN_WEIGHT_SECONDS = 300
const PACE_RANGE = { fastest: 0.6, slowest: 3 }

export interface StopAhead {
  id: string
  point: Point
  /** Planned seconds over straight-line seconds on the way here: how much the roads wind. */
  detour: number
  /** The car does not leave here before this, however early it comes. */
  notBefore: number
}

/** Where the ride began to move, and how much of it was left then. */
export interface Baseline {
  point: Point
  at: number
  secondsLeft: number
}

function secondsToEach(from: Point, stops: StopAhead[], mode: TravelMode): number[] {
  let here = from
  return stops.map(({ point, detour }, index) => {
    const arrived = index === 0 && distanceMetres(here, point) <= AT_STOP_METRES
    const seconds = arrived ? 0 : straightLineSeconds(here, point, mode) * detour
    here = point
    return seconds
  })
}

/** The arrival at each remaining stop: the planned legs, scaled by how this ride has gone so far. */
export function estimateArrivals(
  fix: TimedFix,
  stops: StopAhead[],
  mode: TravelMode,
  known: Baseline | null,
): { arrivals: Record<string, number>; baseline: Baseline } {
  const legs = secondsToEach(fix, stops, mode)
  const secondsLeft = legs.reduce((sum, leg) => sum + leg + SECONDS_AT_STOP[mode], 0)
  // Waiting at home after an early start, or at the school gate, says nothing about the traffic.
  const waiting = legs[0] === 0 && (stops[0]?.notBefore ?? 0) > fix.at
  const unmoved =
    !known ||
    (distanceMetres(known.point, fix) <= AT_STOP_METRES &&
      known.secondsLeft - secondsLeft < PLAN_WEIGHT_SECONDS)
  const baseline =
    waiting || unmoved
      ? {
          point: unmoved && known ? known.point : { lat: fix.lat, lng: fix.lng },
          at: fix.at,
          secondsLeft,
        }
      : known

  const elapsed = (fix.at - baseline.at) / SECOND_MS
  const progress = Math.max(0, baseline.secondsLeft - secondsLeft)
  const measured = (elapsed + PLAN_WEIGHT_SECONDS) / (progress + PLAN_WEIGHT_SECONDS)
  const pace = Math.min(PACE_RANGE.slowest, Math.max(PACE_RANGE.fastest, measured))

  const arrivals: Record<string, number> = {}
  let time = fix.at
  stops.forEach(({ id, notBefore }, index) => {
    time += (legs[index] ?? 0) * pace * SECOND_MS
    arrivals[id] = Math.round(time)
    time = Math.max(time, notBefore) + SECONDS_AT_STOP[mode] * SECOND_MS
  })
  return { arrivals, baseline }
}
