import type { EventNeed, FeedEntry, FeedEvent, FeedSettings } from '../model'
import type { Place } from '../places'
import { HORIZON_DAYS } from '../schedule/add-trip'
import { DAY_MS, type Day, instantOf, MINUTE_MS, type WallTime, wallTimeAt } from '../time'

const TIME_UNDECIDED = /\btime\W{0,3}(is )?(tb[acd]|to be)\b|\btb[acd] time\b/i

export interface EventTrips {
  date: Day
  /** When to arrive, and when to collect. Both are missing until the event has a time. */
  to?: WallTime
  from?: WallTime
  needs: EventNeed[]
}

export function eventDay({ allDay, start }: FeedEvent, zone: string): Day {
  return allDay ? start : wallTimeAt(Date.parse(start), zone).date
}

/** Team apps write a game that has no time yet as all day, at midnight, or with "time TBD". */
export function hasTime({ allDay, start, summary }: FeedEvent, zone: string): boolean {
  return (
    !allDay && !TIME_UNDECIDED.test(summary) && wallTimeAt(Date.parse(start), zone).time !== '00:00'
  )
}

/** The rides there and back that an event calls for, and what a person must supply first. */
export function eventTrips(
  event: FeedEvent,
  place: Place | null,
  settings: Pick<FeedSettings, 'leadMinutes' | 'lengthMinutes' | 'rideHome'>,
  zone: string,
  byHand: FeedEntry['byHand'] = {},
): EventTrips {
  const date = eventDay(event, zone)
  const needs: EventNeed[] = place ? [] : ['place']
  const timed = hasTime(event, zone)
  const start = timed ? Date.parse(event.start) : byHand.time && instantOf(date, byHand.time, zone)
  if (!start) return { date, needs: ['time', ...needs] }

  const arrival =
    timed && event.arriveAt ? Date.parse(event.arriveAt) : start - settings.leadMinutes * MINUTE_MS
  const length = timed ? Date.parse(event.end) - start : 0
  const hasEnd = length > 0 && length < HORIZON_DAYS * DAY_MS
  const end = start + (hasEnd ? length : settings.lengthMinutes * MINUTE_MS)
  const from = settings.rideHome ? wallTimeAt(end, zone) : undefined
  return { date, needs, to: wallTimeAt(arrival, zone), from }
}
