import { eachDayOfInterval } from 'date-fns/eachDayOfInterval'
import { formatISO } from 'date-fns/formatISO'
import { remembering } from '../remembering'

/** A calendar day, `YYYY-MM-DD`. Days compare as strings, and belong to no time zone. */
export type Day = string

export const SECOND_MS = 1000
export const MINUTE_MS = 60 * SECOND_MS
export const HOUR_MS = 60 * MINUTE_MS
export const DAY_MS = 24 * HOUR_MS

const REMEMBERED_DAYS = 5000

// Dates are slow to read and write, and every group asks about the same few.
const weekdays = remembering<number>(REMEMBERED_DAYS)
const laterDays = remembering<Day>(REMEMBERED_DAYS)

// A day parses as midnight in UTC, where every day is as long as the next.
export function addDays(day: Day, count: number): Day {
  return laterDays(`${day} ${count}`, () =>
    new Date(Date.parse(day) + count * DAY_MS).toISOString().slice(0, 10),
  )
}

export function daysBetween(from: Day, to: Day): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS
}

/** 0 is Sunday. */
export function weekdayOf(day: Day): number {
  return weekdays(day, () => new Date(day).getUTCDay())
}

// date-fns works in the host's zone, so the days go in and come out as the host's own.
export function daysFrom(first: Day, count: number): Day[] {
  return eachDayOfInterval({ start: `${first}T12:00`, end: `${addDays(first, count)}T12:00` })
    .slice(0, count)
    .map((date) => formatISO(date, { representation: 'date' }))
}
