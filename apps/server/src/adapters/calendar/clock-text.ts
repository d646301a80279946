const DAY_MINUTES = 24 * 60
const CLOCK = /^(\d{1,2})(?:[:.h]?(\d\d))?(?::\d\d(?:\.\d+)?)? ?(?:([ap])\.? ?m?\.?|uhr|h|hrs)?$/

export interface Clock {
  /** After midnight, as written. */
  minutes: number
  /** Whether it says which half of the day it means. */
  isCertain: boolean
  /** Written as a 24-hour clock would be: past 12, or with a leading zero. */
  is24Hour: boolean
}

/** Reads "14:30", "2:30 PM", "2.30pm", "14h30", "1430", "noon", or a spreadsheet's bare fraction of a day. */
export function readClock(written: string): Clock | undefined {
  const text = written.trim().toLowerCase()
  if (/^0[.,]\d+$/.test(text)) {
    const minutes = Math.round(Number(text.replace(',', '.')) * DAY_MINUTES)
    return { minutes, isCertain: true, is24Hour: false }
  }
  const [, digits, past = '0', half] =
    (/^(12 )?noon$/.test(text) ? '12pm' : text).match(CLOCK) ?? []
  const hour = Number(digits)
  if (!digits || hour > 23 || Number(past) > 59) return undefined
  const hours = half && hour <= 12 ? (hour % 12) + (half === 'p' ? 12 : 0) : hour
  return {
    minutes: hours * 60 + Number(past),
    isCertain: half !== undefined || hour === 0 || hour >= 12,
    is24Hour: !half && (hour > 12 || digits.startsWith('0')),
  }
}

/** `HH:mm` */
export function timeOf(minutes: number): string {
  return new Date((minutes % DAY_MINUTES) * 60_000).toISOString().slice(11, 16)
}
