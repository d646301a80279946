import { distanceMetres } from '../places'
import { SECOND_MS } from '../time'
import type { Fix, LivePosition } from './fix'

export const SIGNAL_LOST_MS = 60 * SECOND_MS
export const REPORT_INTERVAL_MS = 15 * SECOND_MS
const REPORT_DISTANCE_METRES = 50

export type Signal = 'waiting' | 'live' | 'weak' | 'lost'

/** Only a `live` position has an ETA, or may look as if it were current. */
export function signalOf(position: LivePosition | null | undefined, now: number): Signal {
  if (position?.car && now - position.car.at <= SIGNAL_LOST_MS) return 'live'
  if (position?.weakAt && now - position.weakAt <= SIGNAL_LOST_MS) return 'weak'
  return position ? 'lost' : 'waiting'
}

/** Every 15 s or 50 m, whichever is first, so that a parked car does not look lost. */
export function isWorthReporting(fix: Fix, reported: Fix | null): boolean {
  return (
    reported === null ||
    Math.abs(fix.takenAt - reported.takenAt) >= REPORT_INTERVAL_MS ||
    distanceMetres(reported, fix) >= REPORT_DISTANCE_METRES
  )
}
