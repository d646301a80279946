import { remembering } from '../remembering'
import { DAY_MS, type Day, MINUTE_MS } from './days'

export interface WallTime {
  date: Day
  /** `HH:mm` */
  time: string
}

const REMEMBERED_MINUTES = 10_000

// Intl is slow, and every group asks about the same few days and times.
const wallTimes = remembering<WallTime>(REMEMBERED_MINUTES)
const formatters = new Map<string, Intl.DateTimeFormat>()

// Only plain numeric fields are asked for: Hermes has those, but no offset names.
function formatterFor(zone: string): Intl.DateTimeFormat {
  const key = zone.toLowerCase()
  const formatter =
    formatters.get(key) ??
    new Intl.DateTimeFormat('en-US', {
      timeZone: zone,
      hourCycle: 'h23',
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
      hour: '2-digit',
      minute: '2-digit',
    })
  formatters.set(key, formatter)
  return formatter
}

export function isZone(zone: string): boolean {
  try {
    formatterFor(zone)
    return true
  } catch {
    return false
  }
}

/** What the clocks and calendars in `zone` show at an instant. */
export function wallTimeAt(instant: number, zone: string): Readonly<WallTime> {
  return wallTimes(`${zone} ${Math.floor(instant / MINUTE_MS)}`, () => {
    const [month, day, year, hour, minute] = formatterFor(zone).format(instant).match(/\d+/g) ?? []
    return { date: `${year}-${month}-${day}`, time: `${hour}:${minute}` }
  })
}

export function dayAt(instant: number, zone: string): Day {
  return wallTimeAt(instant, zone).date
}

const asIfUtc = ({ date, time }: WallTime): number => Date.parse(`${date}T${time}Z`)
const offsetAt = (instant: number, zone: string): number =>
  asIfUtc(wallTimeAt(instant, zone)) - instant

/** When clocks in `zone` show this time. A skipped time moves forward; a repeated one is the first. */
export function instantOf(date: Day, time: string, zone: string): number {
  const wall = asIfUtc({ date, time })
  const before = offsetAt(wall - DAY_MS, zone)
  const after = offsetAt(wall + DAY_MS, zone)
  if (before === after || offsetAt(wall - before, zone) === before) return wall - before
  return offsetAt(wall - after, zone) === after ? wall - after : wall - before
}
