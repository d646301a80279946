import { addDays, type Day, type FeedEvent, instantOf, MINUTE_MS } from '@carpool/domain'
import { type Clock, readClock, timeOf } from './clock-text'
import { isoOf } from './date-window'
import { arrivalIn } from './event-text'

const NOON = 12 * 60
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

/** Without am or pm, no game starts from 1:00 to 5:59 at night, nor at 6 or 7 on a 12-hour sheet. */
function startMinutes({ minutes, isCertain }: Clock, is24Hour: boolean): number {
  return !isCertain && minutes < (is24Hour ? 6 : 8) * 60 ? minutes + NOON : minutes
}

function arrivalOf({ arrival, words }: RowTimes, start: number, zone: string): number | undefined {
  const lead = arrival.match(/^(\d{1,3})(?:[.,]0)?(?: ?min\w*)?$/i)?.[1]
  if (lead) return start - Number(lead) * MINUTE_MS
  return arrivalIn(`Arrive ${arrival} ${words}`, start, zone)
}

function instantsOf(row: RowTimes, is24Hour: boolean, zone: string): [number, number] | undefined {
  const { day, endDay = day } = row
  if (OFFSET.test(row.start)) {
    const start = Date.parse(`${day}T${row.start}`)
    const end = OFFSET.test(row.end) ? Date.parse(`${endDay}T${row.end}`) : start
    return Number.isNaN(start + end) ? undefined : [start, end]
  }
  const [from = '', until = row.end] = row.start.split(/ ?(?:[–—-]|\bto\b) ?/)
  const [first, last] = [readClock(from), readClock(until)]
  if (!first) return undefined
  // In "8:00-9:30 PM" the end speaks for both.
  const isEvening = !first.isCertain && !is24Hour && last && first.minutes + NOON < last.minutes
  const minutes = isEvening ? first.minutes + NOON : startMinutes(first, is24Hour)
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
  is24Hour: boolean,
  zone: string,
): Pick<FeedEvent, 'allDay' | 'start' | 'end' | 'arriveAt'> | undefined {
  const { day, endDay = day } = row
  if (UNDECIDED.test(row.start))
    return { allDay: true, start: day, end: addDays(endDay > day ? endDay : day, 1) }
  const [start, end] = instantsOf(row, is24Hour, zone) ?? []
  if (start === undefined || end === undefined) return undefined
  const arrival = arrivalOf(row, start, zone)
  const times = { allDay: false, start: isoOf(start), end: isoOf(end) }
  return arrival ? { ...times, arriveAt: isoOf(arrival) } : times
}
