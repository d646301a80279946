import { createContext, Script } from 'node:vm'
import { DAY_MS, type Day, dayAt, HOUR_MS, isZone, LIMITS } from '@carpool/domain'
import type { DateWithTimeZone, VEvent } from 'node-ical'
import { CalendarError, tooManyEvents } from './calendar-error'
import type { DateWindow } from './date-window'
import { parseEvent } from './ics-blocks'

const RULE_TIME_LIMIT_MS = 2000
const STEP_SECONDS: Record<string, number> = { SECONDLY: 1, MINUTELY: 60, HOURLY: 3600 }
const CALL = new Script('work()')
const sandbox = createContext()

export type Moment = DateWithTimeZone & { dateOnly?: boolean }

/** Only a script can be stopped part-way, and a rule that never matches would search for long. */
function withinTimeLimit<Result>(work: () => Result): Result {
  sandbox.work = work
  return CALL.runInContext(sandbox, { timeout: RULE_TIME_LIMIT_MS })
}

export function zoneOf({ tz }: Moment, fallback: string): string {
  return tz && !/^(Etc\/)?UTC$/.test(tz) && isZone(tz) ? tz : fallback
}

/** The day that a date stands for. Outlook writes one as a midnight in some zone. */
export function dayOf(moment: Moment, zone: string): Day {
  if (!moment.dateOnly) return dayAt(moment.getTime() + 12 * HOUR_MS, zoneOf(moment, zone))
  // node-ical holds a date as the host's own midnight.
  const utc = Date.UTC(moment.getFullYear(), moment.getMonth(), moment.getDate())
  return new Date(utc).toISOString().slice(0, 10)
}

/** Whether a rule repeats so often that counting its dates would itself be slow. */
function floods(rule: string): boolean {
  const part = (name: string): string | undefined => rule.match(`[:;]${name}=([^;]*)`)?.[1]
  if (Number(part('COUNT')) <= LIMITS.tripsPerFeed) return false
  const step = (STEP_SECONDS[part('FREQ') ?? ''] ?? 86_400) * Number(part('INTERVAL') ?? 1)
  const lists = ['BYHOUR', 'BYMINUTE', 'BYSECOND'].map((it) => part(it)?.split(',').length ?? 1)
  return lists.reduce((perDay, count) => perDay * count, 86_400 / step) >= 24
}

/** Each start of an event that may fall in the window, before exceptions are taken out. */
export function startsOf(
  event: VEvent,
  lines: string[],
  title: string,
  { from, to }: DateWindow,
): Moment[] {
  const listed = lines.filter((line) => line.startsWith('RDATE'))
  const dates = listed.map((line) => line.replace('RDATE', 'EXDATE'))
  const start = lines.filter((line) => line.startsWith('DTSTART'))
  const extra = listed.length > 0 ? parseEvent([...start, ...dates]).exdate : undefined
  const { rrule } = event
  if (!rrule) return [event.start, ...Object.values(extra ?? {})]

  if (floods(lines.find((line) => line.startsWith('RRULE')) ?? ''))
    throw tooManyEvents(`"${title}" repeats so often that it`)
  const length = Math.max(0, Number(event.end) - Number(event.start))
  const after = new Date(Date.parse(from) - length - DAY_MS)
  const before = new Date(Date.parse(to) + DAY_MS)
  try {
    const repeats = withinTimeLimit(() => rrule.between(after, before, true))
    return [...repeats, ...Object.values(extra ?? {})]
  } catch {
    throw new CalendarError(`"${title}" has a repeat rule that takes too long to work out.`)
  }
}
