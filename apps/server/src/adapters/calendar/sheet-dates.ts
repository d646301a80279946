import { addDays, type DateOrder, type Day, daysBetween } from '@carpool/domain'

const MONTHS = 'jan feb mar|mär apr may|mai jun jul aug sep oct|okt nov dec|dez'
  .split(' ')
  .map((start) => new RegExp(`(?<!\\p{L})(${start})`, 'iu'))
const WEEKDAYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat']
const CLOCK_AFTER_DATE = /(?:T|,? (?:at |@ )?)(\d{1,2}(?::\d\d| ?[ap]m).*)$/i
/** Spreadsheets count days from here, and show that count when a cell loses its format. */
const SERIAL_EPOCH = '1899-12-30'
const LEAP_YEAR = 2000

interface Parts {
  year: number | undefined
  month: number
  day: number
}

/** A cell such as "4/10/2027 2:30 PM" as its date and its time. */
export function splitDateCell(cell: string): { date: string; time: string } {
  const text = cell.slice(0, 80).replace(/\s+/g, ' ')
  const found = text.match(CLOCK_AFTER_DATE)
  return { date: text.slice(0, found?.index), time: found?.[1] ?? '' }
}

function dayFrom({ year = LEAP_YEAR, month, day }: Parts): Day | undefined {
  const date = new Date(Date.UTC(year < 100 ? year + 2000 : year, month - 1, day))
  const exists = date.getUTCMonth() === month - 1 && date.getUTCDate() === day
  return exists && date.getUTCFullYear() < 2200 ? date.toISOString().slice(0, 10) : undefined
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

/** The date under one order, unless it does not exist or falls on another weekday than it names. */
function fitting(text: string, order: DateOrder): Day | undefined {
  const parts = partsOf(text, order)
  const day = parts && dayFrom(parts)
  const weekday = WEEKDAYS.findIndex((name) => text.toLowerCase().includes(name))
  const agrees = weekday < 0 || !parts?.year || (day && new Date(day).getUTCDay() === weekday)
  return agrees ? day : undefined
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

/**
 * Each cell's day. Dates with no year run on from the row above, so a season may cross New Year,
 * and that season is the first that has not ended by `today`.
 */
export function daysOf(dates: string[], order: DateOrder, today: Day): (Day | undefined)[] {
  const all = dates.map((text) => partsOf(text, order))
  const thisYear = Number(today.slice(0, 4))
  const startingIn = (firstYear: number): (Day | undefined)[] => {
    let previous: Day | undefined
    return all.map((parts) => {
      if (!parts) return undefined
      const near = previous
      const year = near ? Number(near.slice(0, 4)) : firstYear
      const years = parts.year ? [parts.year] : near ? [year, year + 1, year - 1] : [year]
      const gap = (day: Day): number => (near ? Math.abs(daysBetween(near, day)) : 0)
      const [day] = years
        .flatMap((it) => dayFrom({ ...parts, year: it }) ?? [])
        .sort((x, y) => gap(x) - gap(y))
      previous = day ?? previous
      return day
    })
  }
  for (const year of [thisYear - 1, thisYear]) {
    const days = startingIn(year)
    if (days.some((day) => day && day >= today)) return days
  }
  return startingIn(thisYear + 1)
}
