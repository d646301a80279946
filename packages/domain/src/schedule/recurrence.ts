import type { World } from '../engine'
import type { GroupState, Series, SkipRange } from '../model'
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

/** A date that has an occurrence, even cancelled or moved, keeps it. */
export function missingDates(
  group: GroupState,
  series: Series,
  now: number,
  windowDays = WINDOW_DAYS,
): Day[] {
  const own = Object.values(group.occurrences).filter(({ seriesId }) => seriesId === series.id)
  const taken = new Set(own.map(({ originalDate }) => originalDate))
  return upcomingDates(series, now, windowDays).filter((date) => !taken.has(date))
}

/** Adds the occurrences that are missing. */
export function topUp(world: World, group: GroupState): void {
  for (const series of Object.values(group.series)) {
    for (const date of missingDates(group, series, world.now)) {
      const occurrence = newOccurrence(world, group.id, series, date)
      const cancelledBy = skipRangeOn(group, date)?.id ?? null
      world.add('occurrences', { ...occurrence, seriesId: series.id, cancelledBy })
    }
  }
}
