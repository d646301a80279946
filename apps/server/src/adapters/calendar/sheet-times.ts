import { addDays, type Day, type FeedEvent, instantOf, MINUTE_MS } from '@carpool/domain'
import { type Clock, readClock, timeOf } from './clock-text'
import { isoOf } from './date-window'
import { arrivalIn } from './event-text'

const NOON = 12 * 60
/** A larger number in the arrival column is a time, such as 930. */
const LONGEST_BARE_LEAD_MINUTES = 180
const UNDECIDED = /^([-–—?. ]*|(time )?tb[acd]\W*|to be .*|all.?day|n\/a)$/i
const OFFSET = /^\d\d:\d\d(:\d\d(\.\d+)?)?Z$|^\d\d:\d\d:\d\d(\.\d+)?[+-]\d\d:\d\d$/

export interface RowTimes {
  day: Day
  endDay: Day | undefined
  start: string
  end: string
  /** A time of day, or a number of minutes before the start. */
  arrival: string
  words: string
}

/** On a sheet with these times, a start before this hour with no am or pm is in the afternoon. */
export function firstMorningHour(times: string[]): number {
  const clocks = times.flatMap((it) => readClock(it) ?? []).filter(({ is24Hour }) => is24Hour)
  // A leading zero proves less than an hour past 12, since spreadsheets add it themselves.
  return clocks.some(({ minutes }) => minutes > NOON) ? 5 : clocks.length > 0 ? 6 : 8
}

function isAfternoon(start: Clock, end: Clock | undefined, morningHour: number): boolean {
  if (start.isCertain) return false
  const isTooEarly = start.minutes < morningHour * 60
  if (!end?.isCertain) return isTooEarly
  // In "8:00-9:30 PM" and "7:00-9:00 AM" the end speaks for both.
  return start.minutes + NOON < end.minutes && (isTooEarly || !end.is24Hour)
}

function arrivalOf({ arrival, words }: RowTimes, start: number, zone: string): number | undefined {
  const lead = Number(arrival.match(/^(\d+)(?:[.,]0+)?$/)?.[1])
  if (lead <= LONGEST_BARE_LEAD_MINUTES) return start - lead * MINUTE_MS
  const written = arrival.replace(/^(\d\d?)h?(\d\d)$/, '$1:$2')
  return arrivalIn(`Arrive ${written} early`, start, zone) ?? arrivalIn(words, start, zone)
}

function instantsOf(
  row: RowTimes,
  morningHour: number,
  zone: string,
): [number, number] | undefined {
  const { day, endDay = day } = row
  if (OFFSET.test(row.start)) {
    const start = Date.parse(`${day}T${row.start}`)
    const end = OFFSET.test(row.end) ? Date.parse(`${endDay}T${row.end}`) : start
    return Number.isNaN(start + end) ? undefined : [start, end]
  }
  const [from = '', until = row.end] = row.start.split(/ ?(?:[–—-]|\bto\b) ?/)
  const [first, last] = [readClock(from), readClock(until)]
  if (!first) return undefined
  const sameDayEnd = endDay === day ? last : undefined
  const minutes = first.minutes + (isAfternoon(first, sameDayEnd, morningHour) ? NOON : 0)
  const start = instantOf(day, timeOf(minutes), zone)
  if (!last) return [start, start]
  const ends = [
    instantOf(endDay, timeOf(last.minutes), zone),
    ...(last.isCertain ? [] : [instantOf(endDay, timeOf(last.minutes + NOON), zone)]),
  ]
  const end = ends.find((it) => it >= start)
  return [start, end ?? instantOf(addDays(day, 1), timeOf(last.minutes), zone)]
}

/** A row's start, end and arrival. One with no time yet is all day. */
export function timesOf(
  row: RowTimes,
  morningHour: number,
  zone: string,
): Pick<FeedEvent, 'allDay' | 'start' | 'end' | 'arriveAt'> | undefined {
  const { day, endDay = day } = row
  if (UNDECIDED.test(row.start))
    return { allDay: true, start: day, end: addDays(endDay > day ? endDay : day, 1) }
  const [start, end] = instantsOf(row, morningHour, zone) ?? []
  if (start === undefined || end === undefined) return undefined
  const arrival = arrivalOf(row, start, zone)
  const times = { allDay: false, start: isoOf(start), end: isoOf(end) }
  return arrival ? { ...times, arriveAt: isoOf(arrival) } : times
}
