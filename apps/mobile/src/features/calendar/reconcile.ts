import { type CalendarEvent, DAY_MS, occurrenceIdIn, RECENT_DAYS } from '@carpool/domain'
import type { StoredEvent, WritableCalendar } from '@/platform/calendar'

/** An archived ride is no longer on the device, and its event must not go with it. */
const PAST_DAYS = RECENT_DAYS - 1
const FUTURE_DAYS = 440

const isSame = (stored: StoredEvent, wanted: CalendarEvent): boolean =>
  (['title', 'location', 'notes', 'startsAt', 'endsAt'] as const).every(
    (name) => stored[name] === wanted[name],
  )

/**
 * Makes a calendar hold exactly these rides for one adult. No event ids are stored: ours are known by their notes,
 * so a reinstall, or an account that renumbers its events, doubles nothing.
 */
export async function reconcile(
  calendar: WritableCalendar,
  userId: string,
  events: CalendarEvent[],
  now: number,
): Promise<void> {
  const [from, to] = [now - PAST_DAYS * DAY_MS, now + FUTURE_DAYS * DAY_MS]
  const missing = new Map(
    events
      .filter(({ startsAt, endsAt }) => startsAt >= from && endsAt < to)
      .map((event) => [event.occurrenceId, event]),
  )
  for (const stored of await calendar.events(from, to)) {
    const occurrenceId = occurrenceIdIn(stored.notes, userId)
    if (occurrenceId === undefined || stored.startsAt < from) continue
    const wanted = missing.get(occurrenceId)
    missing.delete(occurrenceId)
    if (!wanted) await stored.remove()
    else if (!isSame(stored, wanted)) await stored.update(wanted)
  }
  for (const event of missing.values()) await calendar.create(event)
}
