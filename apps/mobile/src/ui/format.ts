// Dates, clocks and distances in the device's locale. A day is `YYYY-MM-DD`, and belongs to no zone.

const DAY_MS = 86_400_000
const formatters = new Map<string, Intl.DateTimeFormat>()

function format(instant: number, options: Intl.DateTimeFormatOptions): string {
  const key = JSON.stringify(options)
  const formatter =
    formatters.get(key) ?? new Intl.DateTimeFormat(undefined, { timeZone: 'UTC', ...options })
  formatters.set(key, formatter)
  return formatter.format(instant)
}

export function deviceLocale(): { locale: string; zone: string } {
  const { locale, timeZone } = new Intl.DateTimeFormat().resolvedOptions()
  return { locale: locale.replace(/-u-.*/, ''), zone: timeZone }
}

export const clockAt = (instant: number, timeZone: string): string =>
  format(instant, { timeZone, hour: 'numeric', minute: '2-digit' }).replace(/\s/g, '\u00a0')

export const wallClock = (time: string): string => clockAt(Date.parse(`2001-01-15T${time}Z`), 'UTC')

export const shortDay = (day: string): string =>
  format(Date.parse(day), { weekday: 'short', day: 'numeric', month: 'short' })

export const longDay = (day: string): string =>
  format(Date.parse(day), { weekday: 'long', day: 'numeric', month: 'long' })

export const dayWithYear = (day: string): string =>
  format(Date.parse(day), { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' })

export function relativeDay(day: string, today: string): string {
  const ahead = (Date.parse(day) - Date.parse(today)) / DAY_MS
  return ['Yesterday', 'Today', 'Tomorrow'][ahead + 1] ?? shortDay(day)
}

export function dayRange(first: string, last: string): string {
  return first === last ? shortDay(first) : `${shortDay(first)} to ${shortDay(last)}`
}

/** Monday first. 0 is Sunday. */
export const WEEKDAYS = [1, 2, 3, 4, 5, 6, 0]

export const weekdayName = (weekday: number, length: 'short' | 'long'): string =>
  format(Date.UTC(2001, 0, 7 + weekday), { weekday: length })

export function weekdayList(weekdays: number[]): string {
  const days = WEEKDAYS.filter((day) => weekdays.includes(day))
  if (days.join('') === '12345') return 'Weekdays'
  return days.length === 7 ? 'Every day' : days.map((day) => weekdayName(day, 'short')).join(', ')
}

export function duration(ms: number): string {
  const minutes = Math.max(1, Math.round(ms / 60_000))
  if (minutes < 60) return `${minutes} min`
  const hours = Math.floor(minutes / 60)
  if (hours >= 48) return `${Math.round(hours / 24)} days`
  return hours < 6 && minutes % 60 > 0
    ? `${hours} h ${minutes % 60} min`
    : `${Math.round(minutes / 60)} h`
}

export function age(ms: number): string {
  if (ms < 10_000) return 'just now'
  return `${ms < 60_000 ? `${Math.floor(ms / 1000)}\u00a0s` : duration(ms)} ago`
}

const TWO_FIGURES = new Intl.NumberFormat(undefined, { maximumSignificantDigits: 2 })

export function distance(metres: number): string {
  const usesMiles = /-(US|GB)(-|$)/.test(TWO_FIGURES.resolvedOptions().locale)
  const rounded = (value: number): string => TWO_FIGURES.format(value)
  if (usesMiles)
    return metres < 300 ? `${rounded(metres * 3.281)} ft` : `${rounded(metres / 1609.3)} mi`
  return metres < 1000 ? `${rounded(metres)} m` : `${rounded(metres / 1000)} km`
}
