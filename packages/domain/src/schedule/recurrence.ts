import type { World } from '../engine'
import { type GroupState, rowsOf, type Series, type SkipRange } from '../model'
import { remembering } from '../remembering'
import { addDays, type Day, dayAt, daysFrom, instantOf, weekdayOf } from '../time'
import { newOccurrence } from './new-occurrence'

export const WINDOW_DAYS = 56
const REMEMBERED_WINDOWS = 500

const windows = remembering<Day[]>(REMEMBERED_WINDOWS)

type Repeats = Pick<Series, 'weekdays' | 'startDate' | 'endDate' | 'time' | 'zone'>

export function runsOn(series: Repeats, date: Day): boolean {
  return (
    date >= series.startDate &&
    (series.endDate === null || date <= series.endDate) &&
    series.weekdays.includes(weekdayOf(date))
  )
}

export function skipRangeOn(group: GroupState, date: Day): SkipRange | undefined {
  return Object.values(group.skipRanges).find((it) => it.firstDate <= date && date <= it.lastDate)
}

/** The dates on which a series should have an occurrence now. */
export function upcomingDates(
  series: Repeats,
  now: number,
  windowDays = WINDOW_DAYS,
): readonly Day[] {
  const today = dayAt(now, series.zone)
  const next = instantOf(today, series.time, series.zone) > now ? today : addDays(today, 1)
  const first = series.startDate > next ? series.startDate : next
  const { weekdays, endDate } = series
  return windows(`${first} ${windowDays} ${weekdays} ${endDate}`, () =>
    daysFrom(first, windowDays).filter((date) => runsOn(series, date)),
  )
}

/** Finds a series' dates that have no occurrence. One that is cancelled or moved keeps its date. */
export function missingDatesIn(
  group: GroupState,
  now: number,
  windowDays = WINDOW_DAYS,
): (series: Series) => Day[] {
  const taken = new Map<string | null, Set<Day>>()
  for (const { seriesId, originalDate } of rowsOf(group.occurrences))
    taken.set(seriesId, (taken.get(seriesId) ?? new Set<Day>()).add(originalDate))
  return (series) =>
    upcomingDates(series, now, windowDays).filter((date) => !taken.get(series.id)?.has(date))
}

/** Adds the occurrences that are missing. */
export function topUp(world: World, group: GroupState): void {
  const missingDates = missingDatesIn(group, world.now)
  for (const series of Object.values(group.series)) {
    for (const date of missingDates(series)) {
      const occurrence = newOccurrence(world, group.id, series, date)
      const cancelledBy = skipRangeOn(group, date)?.id ?? null
      world.add('occurrences', { ...occurrence, seriesId: series.id, cancelledBy })
    }
  }
}
