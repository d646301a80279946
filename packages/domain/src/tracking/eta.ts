import {
  distanceMetres,
  type Point,
  secondsPerMetre,
  straightLineSeconds,
  type TravelMode,
} from '../places'
import { SECOND_MS } from '../time'
import type { TimedFix } from './filters'

export const SECONDS_AT_STOP: Record<TravelMode, number> = { car: 60, foot: 30 }
export const AT_STOP_METRES = 60
const LEFT_STOP_METRES = 200
/** The plan counts for this much driving, so the first minutes of a ride do not swing the ETA. */
const PLAN_WEIGHT_SECONDS = 300
const PACE_RANGE = { fastest: 0.6, slowest: 3 }
/** A red light will come again. Whatever holds a ride up for longer than one is a one-off. */
const LONGEST_HALT_SECONDS = 120
/** How much longer than the straight line a way along streets usually is. */
const USUAL_WINDING = 1.3

export interface StopAhead {
  id: string
  point: Point
  /** Planned seconds over straight-line seconds on the way here: how much the roads wind. */
  detour: number
  /** The car does not leave here before this, however early it comes. */
  notBefore: number
}

/** How the ride has gone between its stops, up to the last point where it was measured. */
export interface Baseline {
  point: Point
  at: number
  seconds: number
  /** What the plan allows for getting as much nearer to the stops as it has. */
  secondsGained: number
  /** What the plan allows for the ground that it has covered, in whatever direction. */
  secondsCovered: number
  /** The stops that it has come to in their turn. */
  reachedIds: string[]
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

/** Adds the way since the last measure, once that is longer than a position's own wobble. */
function measured(known: Baseline, fix: TimedFix, next: StopAhead, mode: TravelMode): Baseline {
  const metres = distanceMetres(known.point, fix)
  const metresLeft = distanceMetres(fix, next.point)
  // Waiting at home, at a door or at the school gate says nothing about the traffic.
  if (metres <= AT_STOP_METRES)
    return known.seconds === 0 || metresLeft <= AT_STOP_METRES ? { ...known, at: fix.at } : known

  const perMetre = secondsPerMetre(mode) * next.detour
  const covered = (metres * perMetre) / USUAL_WINDING
  const gained = (distanceMetres(known.point, next.point) - metresLeft) * perMetre
  const seconds = Math.min((fix.at - known.at) / SECOND_MS, covered + LONGEST_HALT_SECONDS)
  return {
    point: { lat: fix.lat, lng: fix.lng },
    at: fix.at,
    seconds: known.seconds + seconds,
    secondsGained: known.secondsGained + gained,
    secondsCovered: known.secondsCovered + covered,
    reachedIds: known.reachedIds,
  }
}

/**
 * Time taken over time planned. A ride that goes round a block gains nothing, yet is not slow, and
 * one on a bypass covers much ground, yet is not early. So the plan stands unless both measures agree.
 */
function paceOf({ seconds, secondsGained, secondsCovered }: Baseline): number {
  const paces = [secondsGained, secondsCovered].map(
    (planned) => (seconds + PLAN_WEIGHT_SECONDS) / (Math.max(0, planned) + PLAN_WEIGHT_SECONDS),
  )
  const agreed = Math.min(Math.max(...paces), Math.max(1, Math.min(...paces)))
  return Math.min(PACE_RANGE.slowest, Math.max(PACE_RANGE.fastest, agreed))
}

/** A driver who forgets to mark a child is not on the way back to their door. */
function isBehind({ id, point, notBefore }: StopAhead, fix: TimedFix, known: Baseline): boolean {
  return (
    known.reachedIds.includes(id) &&
    fix.at > notBefore &&
    distanceMetres(fix, point) > LEFT_STOP_METRES
  )
}

function baselineAt({ lat, lng, at }: TimedFix): Baseline {
  return {
    point: { lat, lng },
    at,
    seconds: 0,
    secondsGained: 0,
    secondsCovered: 0,
    reachedIds: [],
  }
}

/** The arrival at each remaining stop: the planned legs, scaled by how this ride has gone so far. */
export function estimateArrivals(
  fix: TimedFix,
  unmarked: StopAhead[],
  mode: TravelMode,
  known: Baseline | null,
): { arrivals: Record<string, number>; baseline: Baseline } {
  const before = known ?? baselineAt(fix)
  const stops = unmarked.filter((stop) => stop === unmarked.at(-1) || !isBehind(stop, fix, before))
  const [next] = stops
  if (!next) return { arrivals: {}, baseline: before }
  const legs = secondsToEach(fix, stops, mode)
  let baseline = measured(before, fix, next, mode)
  if (legs[0] === 0 && !baseline.reachedIds.includes(next.id))
    baseline = { ...baseline, reachedIds: [...baseline.reachedIds, next.id] }

  const pace = paceOf(baseline)
  // A slow first mile speaks for the next mile, and not for the next ten.
  let secondsAtPace = baseline.secondsCovered + PLAN_WEIGHT_SECONDS
  const arrivals: Record<string, number> = {}
  let time = fix.at
  stops.forEach(({ id, notBefore }, index) => {
    const leg = legs[index] ?? 0
    const paced = Math.min(leg, secondsAtPace)
    secondsAtPace -= paced
    time += (paced * pace + leg - paced) * SECOND_MS
    arrivals[id] = Math.round(time)
    time = Math.max(time, notBefore) + SECONDS_AT_STOP[mode] * SECOND_MS
  })
  return { arrivals, baseline }
}
