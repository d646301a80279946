import { setImmediate } from 'node:timers/promises'
import {
  addDays,
  DAY_MS,
  dayAt,
  type FeedContents,
  type FeedEvent,
  LIMITS,
  point,
} from '@carpool/domain'
import type { ParameterValue, VEvent } from 'node-ical'
import { CalendarError, tooManyEvents } from './calendar-error'
import { type DateWindow, isoOf, overlaps } from './date-window'
import { arrivalIn, readLocation, readTitle, saysOff } from './event-text'
import { hasRealDates, parsePinned, splitIcs, zonePinner } from './ics-blocks'
import { dayOf, type Moment, startsOf, zoneOf } from './ics-repeats'

const TIME_LIMIT_MS = 12_000
const TURN_MS = 10

function textOf(value: ParameterValue | ParameterValue[] | undefined): string {
  if (Array.isArray(value)) return textOf(value[0])
  return typeof value === 'object' ? value.val : (value ?? '')
}

const isAllDay = (event: VEvent): boolean => event.datetype === 'date'

/** The ways in which an exception may name one repeat: by its instant, or by its day alone. */
function namesOf(event: VEvent, start: Moment, zone: string): string[] {
  if (isAllDay(event)) return [dayOf(start, zone)]
  return [isoOf(start.getTime()), dayAt(start.getTime(), zoneOf(event.start, zone))]
}

function nameOf(exception: Moment, series: VEvent, zone: string): string {
  return exception.dateOnly || isAllDay(series) ? dayOf(exception, zone) : isoOf(Number(exception))
}

function eventAt(event: VEvent, start: Moment, uid: string | null, zone: string): FeedEvent {
  const { summary, isMarkedOff } = readTitle(textOf(event.summary))
  const length = Math.max(0, Number(event.end) - Number(event.start) || 0)
  const pin = point.safeParse({ lat: event.geo?.lat, lng: event.geo?.lon }).data
  const facts = {
    uid,
    summary,
    location: readLocation(textOf(event.location)),
    ...(pin && (pin.lat || pin.lng) ? { geo: [pin.lat, pin.lng] as [number, number] } : {}),
    cancelled: isMarkedOff || saysOff(textOf(event.status)),
  }
  if (isAllDay(event)) {
    const day = dayOf(start, zone)
    const days = Math.max(1, Math.round(length / DAY_MS))
    return { ...facts, allDay: true, start: day, end: addDays(day, days) }
  }
  const at = start.getTime()
  const words = `${summary} ${textOf(event.description)}`
  const arrival = arrivalIn(words, at, zoneOf(event.start, zone))
  const times = { allDay: false, start: isoOf(at), end: isoOf(at + length) }
  return { ...facts, ...times, ...(arrival && { arriveAt: isoOf(arrival) }) }
}

interface Parsed {
  event: VEvent
  lines: string[]
}

/** The events of one UID: a series with its changed repeats, or several versions of one event. */
function* eventsOf(family: Parsed[], window: DateWindow): Generator<FeedEvent> {
  const { zone } = window
  const uid = textOf(family[0]?.event.uid).slice(0, 200) || null
  const sequence = ({ event }: Parsed): number => Number(event.sequence) || 0
  const newestFirst = family.toSorted((a, b) => sequence(b) - sequence(a))
  const whole = newestFirst.filter(({ event }) => !event.recurrenceid)
  const newest = whole.filter((it) => sequence(it) === sequence(whole[0] ?? it))

  const changed = new Set<string>()
  for (const { event } of newestFirst) {
    const name = event.recurrenceid && nameOf(event.recurrenceid, newest[0]?.event ?? event, zone)
    if (!name || changed.has(name)) continue
    changed.add(name)
    yield eventAt(event, event.start, `${uid} ${name}`, zone)
  }
  for (const { event, lines } of newest) {
    const skipped = new Set(Object.values(event.exdate ?? {}).map((it) => nameOf(it, event, zone)))
    const starts = startsOf(event, lines, readTitle(textOf(event.summary)).summary, window)
    const repeats = event.rrule || starts.length > 1
    for (const start of starts) {
      const names = repeats || changed.size > 0 ? namesOf(event, start, zone) : []
      if (names.some((name) => skipped.has(name) || changed.has(name))) continue
      yield eventAt(event, start, uid && repeats ? `${uid} ${names[0]}` : uid, zone)
    }
  }
}

/** Lets other requests in during a long read, and ends one that takes too long. */
function pacer(): () => Promise<void> {
  const began = performance.now()
  let turnBegan = began
  return async () => {
    if (performance.now() - turnBegan < TURN_MS) return
    await setImmediate()
    turnBegan = performance.now()
    if (turnBegan - began > TIME_LIMIT_MS)
      throw new CalendarError('That calendar takes too long to read. Try one with fewer events.')
  }
}

function tryToParse(lines: string[]): VEvent | undefined {
  if (!hasRealDates(lines)) return undefined
  try {
    const event = parsePinned(lines)
    const moments = [event.start, event.recurrenceid ?? event.start]
    return moments.every((it) => it instanceof Date && Number.isFinite(+it)) ? event : undefined
  } catch {
    return undefined
  }
}

export async function readIcs(
  text: string,
  window: DateWindow,
): Promise<FeedContents & { name?: string }> {
  const file = splitIcs(text)
  const pin = zonePinner(file, window)
  const pause = pacer()
  const problems: string[] = []
  const families = new Map<unknown, Parsed[]>()
  for (const original of file.events) {
    await pause()
    const lines = pin(original)
    const event = tryToParse(lines)
    if (event) {
      const key = textOf(event.uid) || event
      const family = families.get(key) ?? []
      family.push({ event, lines })
      families.set(key, family)
    } else {
      const title = lines.find((line) => line.startsWith('SUMMARY'))?.replace(/^[^:]*:/, '')
      problems.push(`The dates of "${readTitle(title ?? '').summary}" could not be read.`)
    }
  }

  const isInWindow = overlaps(window)
  const events: FeedEvent[] = []
  for (const family of families.values()) {
    await pause()
    for (const event of eventsOf(family, window)) {
      if (isInWindow(event) && events.push(event) > LIMITS.tripsPerFeed)
        throw tooManyEvents('That calendar')
      await pause()
    }
  }
  return { name: file.name, events, problems }
}
