import {
  addDays,
  type DateOrder,
  type Day,
  dateOrder,
  daysBetween,
  field,
  weekdayOf,
} from '@carpool/domain'

const MONTHS = 'jan feb mar|mär apr may|mai jun jul aug sep oct|okt nov dec|dez'
  .split(' ')
  .map((start) => new RegExp(`(?<!\\p{L})(${start})`, 'iu'))
const WEEKDAYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat']
const CLOCK_AFTER_DATE = /(?:T|,? (?:at |@ )?)(\d{1,2}(?::\d\d| ?[ap]m).*)$/i
/** Spreadsheets count days from here, and show that count when a cell loses its format. */
const SERIAL_EPOCH = '1899-12-30'
const LEAP_YEAR = 2000
const RUN_MARKS = [/ (?:-|to|through|until|and|bis) | ?[–—&] ?/i, '-', '/']

interface Parts {
  year: number | undefined
  month: number
  day: number
}

/** A cell such as "4/10/2027 2:30 PM" as its date and its time. */
export function splitDateCell(cell: string): { date: string; time: string } {
  const text = cell.slice(0, 80).replace(/\s+/g, ' ')
  const [, serial, fraction] = text.match(/^(\d{5})([.,]\d+)$/) ?? []
  if (serial) return { date: serial, time: `0${fraction}` }
  const found = text.match(CLOCK_AFTER_DATE)
  return { date: text.slice(0, found?.index), time: found?.[1] ?? '' }
}

function dayFrom({ year = LEAP_YEAR, month, day }: Parts): Day | undefined {
  const date = new Date(Date.UTC(year < 100 ? year + 2000 : year, month - 1, day))
  const exists = date.getUTCMonth() === month - 1 && date.getUTCDate() === day
  return exists ? field.day.safeParse(date.toISOString().slice(0, 10)).data : undefined
}

function partsOf(text: string, order: DateOrder): Parts | undefined {
  const plain = /^[3-7]\d{4}$/.test(text) ? addDays(SERIAL_EPOCH, Number(text)) : text
  const digits = plain.replace(/^(20\d\d)(\d\d)(\d\d)$/, '$1-$2-$3').match(/\d+/g) ?? []
  const [a, b, c] = digits.map(Number)
  const named = MONTHS.findIndex((month) => month.test(plain)) + 1
  if (a === undefined || digits.length > (named ? 2 : 3)) return undefined
  if (named)
    return a > 31 ? { year: a, month: named, day: b ?? 0 } : { year: b, month: named, day: a }
  if (b === undefined) return undefined
  if (a > 31) return { year: a, month: b, day: c ?? 0 }
  const isDayFirst = order === 'day-first'
  return { year: c, month: isDayFirst ? b : a, day: isDayFirst ? a : b }
}

/** The first and last dates of a run such as "Apr 10-11" or "23 Dec to 3 Jan 2028", each written out. */
export function runIn(text: string): [string, string] | undefined {
  const isWhole = (side: string): boolean => dateOrder.options.some((it) => fitting(side, it))
  for (const between of RUN_MARKS) {
    const [first = '', last = '', more] = text.split(between)
    if (more !== undefined || !/\d/.test(first) || !/\d/.test(last)) continue
    if (isWhole(first)) return [first, isWhole(last) ? last : first.replace(/\d+\D*$/, () => last)]
    if (isWhole(last) && /^\d/.test(last))
      return [last.replace(/\d+/, first.replace(/\D/g, '')), last]
  }
  return undefined
}

function isOnItsWeekday(text: string, day: Day): boolean {
  const weekday = WEEKDAYS.findIndex((name) => text.toLowerCase().includes(name))
  return weekday < 0 || weekdayOf(day) === weekday
}

/** The date under one order, unless it does not exist or falls on another weekday than it names. */
function fitting(text: string, order: DateOrder): Day | undefined {
  const parts = partsOf(text, order)
  const day = parts && dayFrom(parts)
  return day && (!parts.year || isOnItsWeekday(text, day)) ? day : undefined
}

/** The order that a sheet's dates prove, or else a date that could be read either way. */
export function dateOrderIn(dates: string[]): { order: DateOrder } | { ambiguous: string } {
  const differing = dates
    .map((text) => ({ text, day: fitting(text, 'day-first'), month: fitting(text, 'month-first') }))
    .filter(({ day, month }) => day !== month)
  const [first] = differing
  const provesDay = differing.some(({ month }) => !month)
  const provesMonth = differing.some(({ day }) => !day)
  if (provesDay !== provesMonth) return { order: provesDay ? 'day-first' : 'month-first' }
  return first ? { ambiguous: first.text } : { order: 'month-first' }
}

/** A cell's day. With no year, it is the nearest to `near`. */
export function dayNear(text: string, order: DateOrder, near: Day): Day | undefined {
  const parts = partsOf(text, order)
  if (!parts) return undefined
  const year = Number(near.slice(0, 4))
  const gap = (day: Day): number => Math.abs(daysBetween(near, day))
  return (parts.year ? [parts.year] : [year, year + 1, year - 1])
    .flatMap((it) => dayFrom({ ...parts, year: it }) ?? [])
    .sort((x, y) => gap(x) - gap(y))[0]
}

/**
 * Each cell's day. Dates with no year run on from the row above, so a season may cross New Year.
 * That season is the one whose weekdays agree, or else the first that has not ended by `today`.
 */
export function daysOf(dates: string[], order: DateOrder, today: Day): (Day | undefined)[] {
  const thisYear = Number(today.slice(0, 4))
  const seasons = [thisYear - 1, thisYear, thisYear + 1].map((year) => {
    // No day of a year is far from its middle.
    let previous = `${year}-07-02`
    const days = dates.map((text) => {
      const day = dayNear(text, order, previous)
      previous = day ?? previous
      return day
    })
    const misfits = days.filter((day, row) => day && !isOnItsWeekday(dates[row] ?? '', day)).length
    return { days, misfits, hasEnded: Number(days.every((day) => !day || day < today)) }
  })
  return seasons.sort((a, b) => a.misfits - b.misfits || a.hasEnded - b.hasEnded)[0]?.days ?? []
}
