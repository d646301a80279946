import type { World } from '../engine'
import { upcomingOf } from '../fairness/outlook'
import { type GroupState, linkId, type Occurrence, type Series } from '../model'
import { newOccurrence } from '../schedule/new-occurrence'
import { byTime, ridingOn } from '../schedule/occurrences'
import { missingDatesIn, skipRangeOn, WINDOW_DAYS } from '../schedule/recurrence'
import { ridersFor } from '../schedule/riders'
import { DAY_MS, type Day } from '../time'

/** Planning two weeks past what is published keeps the last published turns from being short-sighted. */
const PLANNED_DAYS = WINDOW_DAYS + 14

export function isPublished(group: GroupState, occurrence: Occurrence, now: number): boolean {
  return occurrence.id in group.occurrences && occurrence.at <= now + (WINDOW_DAYS + 1) * DAY_MS
}

/** An occurrence as its series will make it. It is never stored, and so needs no real id. */
function project(world: World, group: GroupState, series: Series, date: Day): Occurrence {
  const occurrence = newOccurrence({ newId: () => linkId(series.id, date) }, group.id, series, date)
  occurrence.seriesId = series.id
  occurrence.riders = ridersFor(world, group, occurrence)
  return occurrence
}

/** The trips that rotation plans over, in time order. The last ones are projected from their series. */
export function horizonOf(world: World, group: GroupState): Occurrence[] {
  const missingDates = missingDatesIn(group, world.now, PLANNED_DAYS)
  const projected = Object.values(group.series)
    .filter((series) => series.rotation)
    .flatMap((series) =>
      missingDates(series)
        .filter((date) => !skipRangeOn(group, date))
        .map((date) => project(world, group, series, date)),
    )
  return [...upcomingOf(group, world.now), ...projected]
    .filter((it) => it.at <= world.now + PLANNED_DAYS * DAY_MS && ridingOn(it).length > 0)
    .sort(byTime)
}
