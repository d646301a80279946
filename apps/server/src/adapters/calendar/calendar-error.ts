import { LIMITS } from '@carpool/domain'

export const MAX_CALENDAR_BYTES = LIMITS.calendarMegabytes * 1024 * 1024

/** Why a link or a file cannot be used, in words for the organiser. It never holds the link. */
export class CalendarError extends Error {}

export function tooLarge(): CalendarError {
  return new CalendarError(`That calendar is larger than ${LIMITS.calendarMegabytes} MB.`)
}

export function tooManyEvents(cause: string): CalendarError {
  const limit = LIMITS.tripsPerFeed.toLocaleString('en')
  return new CalendarError(`${cause} would make more than ${limit} trips.`)
}
