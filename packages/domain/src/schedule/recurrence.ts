import type { World } from '../engine'
import { type GroupState, linkId, type Series, type SkipRange } from '../model'
import { addDays, type Day, dayAt, daysFrom, instantOf, weekdayOf } from '../time'
import { newOccurrence } from './new-occurrence'

export const WINDOW_DAYS = 56

export function runsOn(series: Series, date: Day): boolean {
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
export function upcomingDates(series: Series, now: number, windowDays = WINDOW_DAYS): Day[] {
  const today = dayAt(now, series.zone)
  const next = instantOf(today, series.time, series.zone) > now ? today : addDays(today, 1)
  const first = series.startDate > next ? series.startDate : next
  return daysFrom(first, windowDays).filter((date) => runsOn(series, date))
}

/** Adds the occurrences that are missing. A date that has one, even cancelled or moved, keeps it. */
export function topUp(world: World, group: GroupState): void {
  const taken = new Set(
    Object.values(group.occurrences).map((it) => linkId(it.seriesId ?? '', it.originalDate)),
  )
  for (const series of Object.values(group.series)) {
    for (const date of upcomingDates(series, world.now)) {
      if (taken.has(linkId(series.id, date))) continue
      const occurrence = newOccurrence(world, group.id, series, date)
      const cancelledBy = skipRangeOn(group, date)?.id ?? null
      world.add('occurrences', { ...occurrence, seriesId: series.id, cancelledBy })
    }
  }
}
