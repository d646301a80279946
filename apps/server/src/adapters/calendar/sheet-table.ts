import { type SheetColumn, type SheetColumns, sheetColumn } from '@carpool/domain'
import { parse } from 'csv-parse/sync'
import { CalendarError } from './calendar-error'

const DELIMITERS = [',', ';', '\t', '|']
const HEADER_WITHIN_ROWS = 30
const MAX_COLUMNS = 200
const MAX_ROWS = 20_000
const CELL_LENGTH = 4000

/** The names that each column goes by, best first, in lower case and without spaces. */
const NAMES: Record<SheetColumn, string> = {
  date: 'startdate date gamedate eventdate matchdate datum datetime start starts when day',
  time: 'starttime time gametime eventtime kickoff kickofftime ko uhrzeit zeit beginn start begins',
  endDate: 'enddate',
  endTime: 'endtime end ends finish finishtime ende',
  arrival: 'arrivaltime arrival arrive arriveby meettime reporttime treffzeit',
  title: 'title subject summary eventname event shortlabel name activity titel',
  type: 'eventtype type',
  home: 'hometeam home team1name team1 heim heimmannschaft',
  away: 'awayteam away visitor visitors visitingteam gast gastmannschaft',
  opponent: 'opponent opponentname team2name team2 opposition vs gegner',
  location: 'location locationname venue field place where ground facility site pitch ort spielort',
  address: 'address locationaddress venueaddress adresse',
  description: 'description notes note details comments',
  allDay: 'alldayevent allday',
  status: 'status',
}

export interface SheetTable {
  headers: string[]
  columns: SheetColumns
  /** The rows under the header, each with the number that a spreadsheet shows beside it. */
  rows: { number: number; cells: string[] }[]
}

export function plainName(header: string): string {
  return header.toLowerCase().replace(/\([^(]*\)|[^\p{L}\d]/gu, '')
}

function columnsIn(cells: string[]): SheetColumns {
  const names = cells.slice(0, MAX_COLUMNS).map(plainName)
  const columns: SheetColumns = {}
  for (const column of sheetColumn.options) {
    const index = NAMES[column]
      .split(' ')
      .map((name) => names.indexOf(name))
      .find((it) => it >= 0 && !Object.values(columns).includes(it))
    if (index !== undefined) columns[column] = index
  }
  return columns
}

function rowsOf(text: string, delimiter: string, count: number): string[][] | undefined {
  try {
    const options = { bom: true, relax_column_count: true, relax_quotes: true, ltrim: true }
    const rows = parse(text, {
      ...options,
      delimiter,
      record_delimiter: ['\r\n', '\n', '\r'],
      to: count,
    })
    return rows.map((cells) =>
      cells.map((cell) => cell.slice(0, CELL_LENGTH).normalize('NFKC').trim()),
    )
  } catch {
    return undefined
  }
}

/** The header is the row, under whichever delimiter, that names the most columns that we know. */
export function readTable(text: string): SheetTable {
  const candidates = DELIMITERS.flatMap((delimiter) =>
    (rowsOf(text, delimiter, HEADER_WITHIN_ROWS) ?? []).map((cells, index) => ({
      delimiter,
      index,
      known: Object.keys(columnsIn(cells)).length,
      filled: cells.filter(Boolean).length,
    })),
  )
  const [best] = candidates
    .filter(({ filled }) => filled > 1)
    .sort((a, b) => b.known - a.known || b.filled - a.filled)
  const all = best && rowsOf(text, best.delimiter, MAX_ROWS + 1)
  if (!best || !all) {
    throw new CalendarError(
      'That is not a calendar (ICS) or a spreadsheet saved as CSV, or a quote in it is never closed.',
    )
  }
  if (all.length > MAX_ROWS)
    throw new CalendarError(`That sheet has more than ${MAX_ROWS.toLocaleString('en')} rows.`)

  const headers = (all[best.index] ?? []).slice(0, MAX_COLUMNS)
  const heading = headers.join()
  const rows = all
    .map((cells, index) => ({ number: index + 1, cells }))
    .slice(best.index + 1)
    .filter(({ cells }) => cells.some(Boolean) && cells.join() !== heading)
  return { headers, columns: columnsIn(headers), rows }
}
