import { distanceMetres, type TravelMode } from '../places'
import { SECOND_MS } from '../time'
import type { Fix } from './fix'
import { SIGNAL_LOST_MS } from './signal'

export const MAX_ACCURACY_METRES = 100
const STANDING_METRES = 20
const TOP_SPEED_METRES_PER_SECOND: Record<TravelMode, number> = { car: 55, foot: 8 }
/** This many fixes that agree with each other outvote the one that they seemed to jump from. */
const FIXES_TO_OVERRULE = 4

/** A fix with its time on the server's clock. */
export interface TimedFix extends Fix {
  at: number
  /** It has hardly moved since the fix before. */
  standing?: boolean
}

export interface Trace {
  last: TimedFix | null
  weakAt: number | null
  doubted: { fix: TimedFix; count: number } | null
}

export const EMPTY_TRACE: Trace = { last: null, weakAt: null, doubted: null }

/** A phone's clock may be wrong, and some stamp fixes with satellite time instead: trust either. */
function ageOf(fix: Fix, sentAt: number, now: number): number {
  const byPhone = sentAt - fix.takenAt
  const byServer = now - fix.takenAt
  return Math.abs(byServer) < Math.abs(byPhone) && Math.abs(byPhone) > SIGNAL_LOST_MS
    ? byServer
    : byPhone
}

const isStale = (ageMs: number): boolean => Math.abs(ageMs) > SIGNAL_LOST_MS

export const isInaccurate = (fix: Fix): boolean => fix.accuracyMetres > MAX_ACCURACY_METRES

/** After a silence any order goes, in case the phone's clock was put back meanwhile. */
const isOutOfOrder = (fix: TimedFix, last: TimedFix): boolean =>
  fix.takenAt <= last.takenAt && fix.at - last.at < SIGNAL_LOST_MS

function isImpossible(fix: TimedFix, last: TimedFix, mode: TravelMode): boolean {
  const seconds = Math.max(fix.takenAt - last.takenAt, fix.at - last.at, 0) / SECOND_MS
  const metres = distanceMetres(last, fix) - fix.accuracyMetres - last.accuracyMetres
  return metres > seconds * TOP_SPEED_METRES_PER_SECOND[mode]
}

/** The trace after a report. It is the same object if the fix was dropped without a mark. */
export function filterFix(
  trace: Trace,
  report: { fix: Fix; sentAt: number },
  now: number,
  mode: TravelMode,
): Trace {
  const age = ageOf(report.fix, report.sentAt, now)
  if (isStale(age)) return trace
  const fix = { at: now - Math.max(0, age), standing: false, ...report.fix }
  const { last, doubted } = trace
  if (last && isOutOfOrder(fix, last)) return trace
  if (isInaccurate(fix)) return { ...trace, weakAt: now }
  if (last && isImpossible(fix, last, mode)) {
    const count = doubted && !isImpossible(fix, doubted.fix, mode) ? doubted.count + 1 : 1
    if (count < FIXES_TO_OVERRULE) return { last, weakAt: now, doubted: { fix, count } }
  }
  const standing = last !== null && distanceMetres(last, fix) <= STANDING_METRES
  return { last: { ...fix, standing }, weakAt: null, doubted: null }
}
