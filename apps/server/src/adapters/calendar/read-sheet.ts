import type { SheetReading } from '@carpool/contract'
import {
  type FeedContents,
  type FeedEvent,
  LIMITS,
  type SheetChoices,
  type SheetColumn,
} from '@carpool/domain'
import { tooManyEvents } from './calendar-error'
import { type DateWindow, overlaps } from './date-window'
import { readLocation, readTitle, saysOff } from './event-text'
import { dateOrderIn, dayNear, daysOf, runIn, splitDateCell } from './sheet-dates'
import { plainName, readTable } from './sheet-table'
import { firstMorningHour, timesOf } from './sheet-times'
import { withoutZoneLabels, zoneOf } from './zone-labels'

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
    const { date: dates, time } = splitDateCell(cell('date'))
    // The year of a run is written after its last date, so that is the one to go by.
    const [runsFrom, date = dates] = runIn(dates) ?? []
    const ending = splitDateCell(cell('endDate') || cell('endTime'))
    const end = ending.time && !/^\d+$/.test(ending.date) ? ending.time : cell('endTime')
    const endDate = cell('endDate') || ending.time ? ending.date : ''
    const start = YES.test(cell('allDay')) ? '' : cell('time') || time
    const isNote = cells.filter(Boolean).length === 1 && !/\d\W\w|\w\W+\d+\W/.test(date)
    return { number, cell, runsFrom, date, endDate, start, end, isNote }
  })

  const found = dateOrderIn(rows.flatMap((it) => [it.runsFrom ?? '', it.date, it.endDate]))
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

  const dates = rows.map(({ date }) => date)
  const days = daysOf(dates, order, window.from)
  const morningHour = firstMorningHour(
    rows.flatMap(({ start, end }) => [start, end].map(withoutZoneLabels)),
  )
  const isInWindow = overlaps(window)
  const events: FeedEvent[] = []
  const problems: string[] = []
  rows.forEach(({ number, cell, runsFrom, date, endDate, start, end, isNote }, index) => {
    const dated = days[index]
    const day = dated && runsFrom ? dayNear(runsFrom, order, dated) : dated
    if (!day) {
      const fault = date ? `${quoted(cell('date'))} is not a date` : 'it has no date'
      if (!isNote) problems.push(`Row ${number} was left out: ${fault}.`)
      return
    }
    const { summary, isMarkedOff } = readTitle(titleOf(cell))
    const words = `${summary} ${cell('description')}`
    const isOff = saysOff(start)
    const written = {
      start: isOff ? '' : withoutZoneLabels(start),
      end: withoutZoneLabels(end),
      arrival: withoutZoneLabels(cell('arrival')),
      words,
    }
    const zone = zoneOf([start, end], window.zone, day)
    if (!zone) {
      const fault = `its time zone is unclear. Write its times as they are in ${window.zone}`
      problems.push(`Row ${number} was left out: ${fault}.`)
      return
    }
    const endDay = runsFrom ? dated : dayNear(endDate, order, day)
    const times = timesOf({ ...written, day, endDay }, morningHour, zone)
    if (!times) problems.push(`Row ${number} was left out: ${quoted(start)} is not a time.`)
    if (!times || !isInWindow(times)) return
    if (runsFrom && !times.allDay) {
      problems.push(`Row ${number} was left out: give each day of ${quoted(cell('date'))} a row.`)
      return
    }
    const location = readLocation([cell('location'), cell('address')].filter(Boolean).join(', '))
    const cancelled = isOff || isMarkedOff || saysOff(cell('status'))
    if (events.push({ uid: null, summary, ...times, location, cancelled }) > LIMITS.tripsPerFeed)
      throw tooManyEvents('That sheet')
  })
  return { sheet, events, problems }
}
