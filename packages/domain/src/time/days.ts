import { addDays as addDaysToDate } from 'date-fns/addDays'
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import { formatISO } from 'date-fns/formatISO'
import { parseISO } from 'date-fns/parseISO'

/** A calendar day, `YYYY-MM-DD`. Days compare as strings, and belong to no time zone. */
export type Day = string

export const SECOND_MS = 1000
export const MINUTE_MS = 60 * SECOND_MS
export const HOUR_MS = 60 * MINUTE_MS
export const DAY_MS = 24 * HOUR_MS

const dayOf = (date: Date): Day => formatISO(date, { representation: 'date' })

export function addDays(day: Day, count: number): Day {
  return dayOf(addDaysToDate(parseISO(day), count))
}

export function daysBetween(from: Day, to: Day): number {
  return differenceInCalendarDays(parseISO(to), parseISO(from))
}

/** 0 is Sunday. */
export function weekdayOf(day: Day): number {
  return new Date(day).getUTCDay()
}

export function daysFrom(first: Day, count: number): Day[] {
  const start = parseISO(first)
  return Array.from({ length: count }, (_, index) => dayOf(addDaysToDate(start, index)))
}
