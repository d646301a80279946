import { dayAt, HOUR_MS, instantOf, MINUTE_MS } from '@carpool/domain'
import { readClock, timeOf } from './clock-text'

const SUMMARY_LENGTH = 200
const LOCATION_LENGTH = 300
const SEARCHED_LENGTH = 4000
const MOST_TIMES = 5
const LONGEST_LEAD_MS = 6 * HOUR_MS

const ARRIVE = String.raw`\b(?:arriv(?:e|al)|be there|(?<!(?:swim|track|dual|country) )meet|report|check.?in|warm.?ups?|call time|treff(?:punkt|en|zeit)?)\b`
const LEAD = String.raw`(?:(\d{1,2}(?:\.\d+)?|an|one) ?(?:hours?|hrs?|h)\b)?(?: and)? ?(?:(\d{1,3}) ?(?:minutes?|mins?|m)\b\.?)?`
const EARLY = new RegExp(
  `${ARRIVE}(?: time)?:? (?:at least )?${LEAD} (?:early|before|prior|ahead)`,
  'i',
)
const AT = new RegExp(
  String.raw`${ARRIVE}(?: time)?(?: is)?[: -]*(?:(?:at|by|um|@) ?)?(\d{1,2}(?:[:.]\d\d(?: ?[ap]\.?m\b)?| ?[ap]\.?m\b))(?:\W{1,3}(eastern|central|mountain|pacific) time)?`,
  'gi',
)
const US_ZONES: Record<string, string> = {
  eastern: 'America/New_York',
  central: 'America/Chicago',
  mountain: 'America/Denver',
  pacific: 'America/Los_Angeles',
}

const OFF = '(?:cancell?ed|postponed|rained out|abgesagt)'
const MARKED_OFF = new RegExp(
  String.raw`^[[(*]+${OFF}[\])*]+:? ?|^${OFF} ?[:!–-] ?|^cancell?ed(?: |$)| ?[[(]${OFF}[\])]$| [–-] ${OFF}$|:?(?<!\b(?:not|if|unless)) cancell?ed[.!]*$`,
  'i',
)

/** The earliest that an event's words say to be there. A time after the start, or far before it, is not that. */
export function arrivalIn(words: string, start: number, zone: string): number | undefined {
  const text = words.slice(0, SEARCHED_LENGTH).replace(/\s+/g, ' ')
  const [, hours, minutes] = text.match(EARLY) ?? []
  const candidates: number[] = []
  for (const [, written = '', region = ''] of [...text.matchAll(AT)].slice(0, MOST_TIMES)) {
    const clock = readClock(written)
    if (!clock) continue
    const where = US_ZONES[region.toLowerCase()] ?? zone
    const readings = clock.isCertain ? [clock.minutes] : [clock.minutes, clock.minutes + 720]
    candidates.push(...readings.map((it) => instantOf(dayAt(start, where), timeOf(it), where)))
  }
  if (hours || minutes) {
    const lead = (hours ? Number(hours) || 1 : 0) * HOUR_MS + Number(minutes ?? 0) * MINUTE_MS
    candidates.push(start - lead)
  }
  return candidates.sort((a, b) => a - b).find((at) => at <= start && start - at <= LONGEST_LEAD_MS)
}

/** An event's name without a mark such as "[CANCELED]", which some apps use in place of a status. */
export function readTitle(text: string): { summary: string; isMarkedOff: boolean } {
  const title = text
    .replace(/[\p{Cc}\s]+/gu, ' ')
    .trim()
    .slice(0, SUMMARY_LENGTH)
    .replace(/\p{Cs}/gu, '')
  const summary = title.replace(MARKED_OFF, '').trim()
  return { summary: summary || 'Event', isMarkedOff: MARKED_OFF.test(title) }
}

export function readLocation(text: string): string | null {
  const lines = text.slice(0, LOCATION_LENGTH).replace(/[^\P{Cc}\n]|\p{Cs}/gu, '')
  return lines.replace(/[^\S\n]+/g, ' ').trim() || null
}

export function saysOff(status: string): boolean {
  return new RegExp(String.raw`^(?:${OFF}|rainout|ppd)\b(?!.*\b(?:from|make.?up))`, 'i').test(
    status.trim(),
  )
}
