import type { SheetReading } from '@carpool/contract'
import {
  type FeedContents,
  type FeedEvent,
  LIMITS,
  type SheetChoices,
  type SheetColumn,
} from '@carpool/domain'
import { tooManyEvents } from './calendar-error'
import { readClock } from './clock-text'
import { type DateWindow, overlaps } from './date-window'
import { readLocation, readTitle, saysOff } from './event-text'
import { dateOrderIn, daysOf, splitDateCell } from './sheet-dates'
import { plainName, readTable } from './sheet-table'
import { timesOf } from './sheet-times'

type Cell = (column: SheetColumn) => string

const YES = /^(true|yes|y|1|x|wahr|ja)$/i

/** Games often have no title of their own, only their teams. */
function titleOf(cell: Cell): string {
  const [home, rival] = [cell('home'), cell('away') || cell('opponent')]
  const teams = rival && `${home || cell('type') || 'Game'} vs ${rival}`
  return cell('title') || teams || cell('type') || home
}

const quoted = (text: string): string => `"${text.slice(0, 40)}"`

export function readSheet(
  text: string,
  window: DateWindow,
  choices: SheetChoices,
): FeedContents & { sheet: SheetReading } {
  const table = readTable(text)
  const columns = { ...table.columns, ...choices.columns }
  const rows = table.rows.map(({ number, cells }) => {
    const cell: Cell = (column) => (cells[columns[column] ?? -1] ?? '').replace(/[^\S\n]+/g, ' ')
    const { date, time } = splitDateCell(cell('date'))
    const ending = splitDateCell(cell('endDate') || cell('endTime'))
    const end = ending.time && !/^\d+$/.test(ending.date) ? ending.time : cell('endTime')
    const endDate = cell('endDate') || ending.time ? ending.date : ''
    const start = YES.test(cell('allDay')) ? '' : cell('time') || time
    const isNote = cells.filter(Boolean).length === 1 && !/\d\W\w|\w\W+\d+\W/.test(date)
    return { number, cell, date, endDate, start, end, isNote }
  })

  const found = dateOrderIn(rows.flatMap(({ date, endDate }) => [date, endDate]))
  // SportsEngine's layout has one date format, whatever the account.
  const isSportsEngine = table.headers.some((header) =>
    /^team[12](name|id)$/.test(plainName(header)),
  )
  const isDotted = 'ambiguous' in found && /^\D*\d+\.\d+\./.test(found.ambiguous)
  const implied = isDotted ? 'day-first' : isSportsEngine ? 'month-first' : undefined
  const order = choices.dateOrder ?? ('order' in found ? found.order : implied)
  const ambiguousDate = 'ambiguous' in found ? found.ambiguous : null
  const headers = table.headers.map((header) => header.slice(0, 60))
  const sheet = { headers, columns, dateOrder: order ?? null, ambiguousDate }
  if (!order || typeof columns.date !== 'number') return { sheet, events: [], problems: [] }

  const datesIn = (column: 'date' | 'endDate'): ReturnType<typeof daysOf> =>
    daysOf(
      rows.map((row) => row[column]),
      order,
      window.from,
    )
  const [days, endDays] = [datesIn('date'), datesIn('endDate')]
  const is24Hour = rows.some(({ start, end }) => [start, end].some((it) => readClock(it)?.is24Hour))
  const isInWindow = overlaps(window)
  const events: FeedEvent[] = []
  const problems: string[] = []
  rows.forEach(({ number, cell, date, start, end, isNote }, index) => {
    const day = days[index]
    if (!day) {
      const fault = date ? `${quoted(date)} is not a date` : 'it has no date'
      if (!isNote) problems.push(`Row ${number} was left out: ${fault}.`)
      return
    }
    const { summary, isMarkedOff } = readTitle(titleOf(cell))
    const words = `${summary} ${cell('description')}`
    const isOff = saysOff(start)
    const written = { start: isOff ? '' : start, end, arrival: cell('arrival'), words }
    const times = timesOf({ ...written, day, endDay: endDays[index] }, is24Hour, window.zone)
    if (!times) problems.push(`Row ${number} was left out: ${quoted(start)} is not a time.`)
    if (!times || !isInWindow(times)) return
    const location = readLocation([cell('location'), cell('address')].filter(Boolean).join(', '))
    const cancelled = isOff || isMarkedOff || saysOff(cell('status'))
    if (events.push({ uid: null, summary, ...times, location, cancelled }) > LIMITS.tripsPerFeed)
      throw tooManyEvents('That sheet')
  })
  return { sheet, events, problems }
}
