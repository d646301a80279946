import type { GroupState, TripDetails } from '../model'
import { remembering } from '../remembering'
import { MINUTE_MS } from '../time'

const REMEMBERED_FORMATTERS = 250
const REMEMBERED_TEXTS = 5000

/** Intl is slow, and each alert is worded for many people alike. */
function formatAs(
  options: Intl.DateTimeFormatOptions,
): (instant: number, timeZone: string, locale: string) => string {
  const formatters = remembering<Intl.DateTimeFormat>(REMEMBERED_FORMATTERS)
  const texts = remembering<string>(REMEMBERED_TEXTS)
  return (instant, timeZone, locale) =>
    texts(`${locale} ${timeZone} ${Math.floor(instant / MINUTE_MS)}`, () =>
      formatters(
        `${locale} ${timeZone}`,
        () => new Intl.DateTimeFormat(locale, { ...options, timeZone }),
      ).format(instant),
    )
}

export const clock = formatAs({ hour: 'numeric', minute: '2-digit' })

export const shortDay = formatAs({ weekday: 'short', day: 'numeric', month: 'short' })

export function dayAndClock(instant: number, zone: string, locale: string): string {
  return `${shortDay(instant, zone, locale)} at ${clock(instant, zone, locale)}`
}

/** "Ann", "Ann and Ben", "Ann, Ben and Cleo". */
export function listed(names: string[]): string {
  return names.length < 2 ? names.join('') : `${names.slice(0, -1).join(', ')} and ${names.at(-1)}`
}

export function counted(count: number, one: string, many = `${one}s`): string {
  return `${count} ${count === 1 ? one : many}`
}

export function isOrAre(names: unknown[]): string {
  return names.length === 1 ? 'is' : 'are'
}

export function tripName({ title, direction }: Pick<TripDetails, 'title' | 'direction'>): string {
  return direction === 'from' ? `${title} (home)` : title
}

const VOCABULARY = {
  drive: {
    ride: 'ride',
    driver: 'driver',
    Driver: 'Driver',
    drive: 'drive',
    drives: 'drives',
    driving: 'driving',
    car: 'car',
    onBoard: 'on board',
    pickedUp: 'Picked up',
    droppedOff: 'Dropped off',
  },
  walk: {
    ride: 'walk',
    driver: 'walk leader',
    Driver: 'Walk leader',
    drive: 'lead',
    drives: 'leads',
    driving: 'leading',
    car: 'walking bus',
    onBoard: 'walking',
    pickedUp: 'Joined',
    droppedOff: 'Arrived',
  },
}
export type Vocabulary = (typeof VOCABULARY)['drive']

/** A walking bus has no driver and no car. */
export function wordsFor(group: GroupState): Vocabulary {
  return VOCABULARY[group.info.type]
}
