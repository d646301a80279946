import type { SheetReading } from '@carpool/contract'
import type { FeedContents, FeedEvent, SheetChoices } from '@carpool/domain'
import { CalendarError, MAX_CALENDAR_BYTES, tooLarge } from './calendar-error'
import type { DateWindow } from './date-window'

const MAX_PROBLEMS = 20

export interface Calendar extends FeedContents {
  name?: string
  sheet?: SheetReading
}

/** What a person must answer before a spreadsheet can be read. */
export function openQuestion({ sheet }: Calendar): string | undefined {
  if (!sheet) return undefined
  if (typeof sheet.columns.date !== 'number')
    return 'No column is named "Date". Say which one holds the dates.'
  if (sheet.dateOrder) return undefined
  return `"${sheet.ambiguousDate}" could be day-first or month-first. Say which it is.`
}

function inOrder(events: FeedEvent[]): FeedEvent[] {
  const keyed = events.map((event) => [JSON.stringify({ ...event, uid: null }), event] as const)
  return [...new Map(keyed).values()].sort((a, b) => a.start.localeCompare(b.start, 'en'))
}

/** The events of an ICS or CSV file that overlap a window. Each parser loads when first needed. */
export async function readCalendar(
  text: string,
  window: DateWindow,
  choices: SheetChoices = {},
): Promise<Calendar> {
  if (text.length > MAX_CALENDAR_BYTES) throw tooLarge()
  const opening = text.trimStart().slice(0, 1000)
  if (opening === '') throw new CalendarError('That calendar is empty.')
  if (opening.startsWith('<'))
    throw new CalendarError('That is a web page. Look for the link to subscribe, or "iCal".')
  if (opening.includes('\0'))
    throw new CalendarError('That file is not plain text. Save it as "CSV UTF-8" and try again.')

  const calendar: Calendar = /^BEGIN:VCALENDAR/im.test(opening)
    ? await (await import('./read-ics')).readIcs(text.trimStart(), window)
    : (await import('./read-sheet')).readSheet(text, window, choices)
  const more = calendar.problems.length - MAX_PROBLEMS
  const problems = calendar.problems.slice(0, MAX_PROBLEMS)
  if (more > 0) problems.push(`${more} more could not be read.`)
  return { ...calendar, problems, events: inOrder(calendar.events) }
}
