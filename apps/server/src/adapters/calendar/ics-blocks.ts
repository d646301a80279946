import { dayAt, instantOf, isZone } from '@carpool/domain'
import ical, { type VEvent } from 'node-ical'
import { z } from 'zod'
import { CalendarError } from './calendar-error'
import type { DateWindow } from './date-window'

// node-ical reads floating times and unknown zones in the host's zone, merges events that share a
// UID, and gives up on a whole file for one bad event. So it is handed one event at a time, with a
// zone that it knows written on every time.

const TIMED_LINE = /^(DTSTART|DTEND|EXDATE|RDATE|RECURRENCE-ID)([;:].*)$/
const USED_LINE =
  /^(DTSTART|DTEND|DURATION|RRULE|EXDATE|RDATE|RECURRENCE-ID|UID|SEQUENCE|STATUS|SUMMARY|DESCRIPTION|LOCATION|GEO)[;:]/
const NEEDS_ITS_ZONE = /^(RRULE|RDATE|EXDATE|RECURRENCE-ID|DURATION)/
const ZONED_TIME = /^(DTSTART|DTEND);TZID=([^"]+):(\d{4})(\d\d)(\d\d)T(\d\d)(\d\d)(\d\d)$/
const MOMENT = /^([1-9]\d{3})(\d\d)(\d\d)(?:T(?:(?:[01]\d|2[0-3])[0-5]\d|2400)[0-6]\dZ?)?$/
const isoDate = z.iso.date()
const OUTLOOK_CUSTOM_ZONE = 'Customized Time Zone'
const MAX_ZONES = 100

export interface IcsFile {
  name: string | undefined
  /** The lines of each event. */
  events: string[][]
  /** The lines of each zone's definition, by its id. */
  zones: Map<string, string[]>
}

export function splitIcs(text: string): IcsFile {
  const lines = text
    .replace(/\r\n?/g, '\n')
    .replace(/\n+[ \t]/g, '')
    .split('\n')
    .map((line) => line.trim().replace(/^[a-z-]+/i, (name) => name.toUpperCase()))
  const file: IcsFile = { name: undefined, events: [], zones: new Map() }
  const open: string[] = []
  let block: string[] = []
  for (const line of lines) {
    const [, edge, component = ''] = line.match(/^(BEGIN|END):(.*)/) ?? []
    if (edge === 'BEGIN') open.push(component.toUpperCase())
    if (edge === 'BEGIN' && open.length === 2) block = []
    if (edge === 'BEGIN' && open.at(-1) === 'VEVENT') file.events.push(block)
    if (open.at(-1) === 'VEVENT' && USED_LINE.test(line)) block.push(line)
    if (open[1] === 'VTIMEZONE') {
      if (line.startsWith('TZID')) file.zones.set(line.replace(/^[^:]*:|\\/g, ''), block)
      else block.push(line)
    }
    if (open.length === 1) file.name ??= line.match(/^(?:X-WR-CALNAME|NAME):(.+)/)?.[1]
    if (edge === 'END') open.pop()
  }
  if (open.length > 0) throw new CalendarError('That calendar stops part of the way through.')
  return { ...file, name: file.name?.replace(/\\(.)/g, '$1') }
}

export function parseEvent(lines: string[], before: string[] = []): VEvent {
  const text = ['BEGIN:VCALENDAR', ...before, 'BEGIN:VEVENT', ...lines, 'END:VEVENT']
  const parsed = Object.values(ical.sync.parseICS([...text, 'END:VCALENDAR'].join('\n')))
  return parsed.find((it) => it?.type === 'VEVENT') as VEvent
}

/** Whether pinned lines hold only dates and times that exist. node-ical would make 31 April into 1 May. */
export function hasRealDates(lines: string[]): boolean {
  return lines
    .filter((line) => TIMED_LINE.test(line))
    .flatMap((line) => line.slice(line.lastIndexOf(':') + 1).split(','))
    .every((value) => value === '' || isoDate.safeParse(value.replace(MOMENT, '$1-$2-$3')).success)
}

/** Parses pinned lines. node-ical is slow with zones, so an event that happens once goes to it in UTC. */
export function parsePinned(lines: string[]): VEvent {
  if (lines.some((line) => NEEDS_ITS_ZONE.test(line))) return parseEvent(lines)
  const zones: Record<string, string> = {}
  const inUtc = (_: string, ...[name, zone, y, m, d, hour, min, sec]: string[]): string => {
    zones[name as string] = zone as string
    const at = instantOf(`${y}-${m}-${d}`, `${hour}:${min}`, zone as string)
    return `${name}:${new Date(at).toISOString().replace(/[-:]|\d\d\.000Z/g, '')}${sec}Z`
  }
  const event = parseEvent(lines.map((line) => line.replace(ZONED_TIME, inUtc)))
  if (zones.DTSTART) event.start = Object.assign(new Date(event.start), { tz: zones.DTSTART })
  return event
}

/** Asks node-ical what an id stands for: a Windows name, a display name, or rules of its own. */
function resolveZone(id: string, rules: string[] | undefined, year: string): string | undefined {
  // Some writers put a path before the name: "/mozilla.org/20050126_1/America/Chicago".
  const named = [id, id.split('/').slice(-2).join('/')].find(isZone)
  if (named) return named
  const probe = (name: string, before?: string[]): string | undefined => {
    const { tz } = parseEvent([`DTSTART;TZID="${name}":${year}0601T120000`], before).start ?? {}
    if (tz && isZone(tz) && !/^[+-]/.test(tz)) return tz
    const offset = tz?.match(/[+-]\d\d:\d\d/)?.[0]
    return offset && `"(UTC${offset})"`
  }
  const isCustom = /^(Customized|tzone:|\(no TZ)/.test(id)
  const [begin = '', ...rest] = rules ?? []
  return (
    (isCustom ? undefined : probe(id)) ??
    (rules && probe(OUTLOOK_CUSTOM_ZONE, [begin, `TZID:${OUTLOOK_CUSTOM_ZONE}`, ...rest]))
  )
}

/** Makes a function that rewrites an event's lines so that no time depends on the host. */
export function zonePinner(file: IcsFile, window: DateWindow): (lines: string[]) => string[] {
  const resolved = new Map<string, string>()
  function zoneFor(id: string): string {
    const zone =
      resolved.get(id) ??
      resolveZone(id, file.zones.get(id), window.from.slice(0, 4)) ??
      window.zone
    if (resolved.set(id, zone).size > MAX_ZONES)
      throw new CalendarError(`That calendar names more than ${MAX_ZONES} time zones.`)
    return zone
  }

  function pinned(line: string): string {
    const [, name, rest = ''] = line.match(TIMED_LINE) ?? []
    if (!name) return line
    const colon = rest.lastIndexOf(':')
    const value = rest.slice(colon + 1).replace(/\/[^,]*|\s/g, '')
    if (!value.includes('T') || value.endsWith('Z')) return `${name}:${value}`
    const [, quoted, bare] = rest.slice(0, colon).match(/TZID=(?:"([^"]*)"|([^;]*))/i) ?? []
    const id = quoted ?? bare
    return `${name};TZID=${id ? zoneFor(id) : window.zone}:${value}`
  }

  /** Writers give a rule's end as a date or as a time, whichever kind its start is. */
  function withFittingEnd(rule: string, isAllDay: boolean): string {
    if (!isAllDay) return rule.replace(/UNTIL=\d{8}(?!T)/, '$&T235959')
    return rule.replace(/UNTIL=(\d{4})(\d\d)(\d\d)T(\d\d)(\d\d)\d\dZ/, (_, y, m, d, hour, min) => {
      const day = dayAt(Date.UTC(y, m - 1, d, hour, min), window.zone)
      return `UNTIL=${hour === '00' ? y + m + d : day.replaceAll('-', '')}`
    })
  }

  return (original) => {
    const lines = original.filter((line) => !/^[A-Z-]+:$/.test(line)).map(pinned)
    const isAllDay = lines.some((line) => /^DTSTART:\d{8}$/.test(line))
    return lines.map((line) => (line.startsWith('RRULE') ? withFittingEnd(line, isAllDay) : line))
  }
}
