import { overlap, spanOf } from '../rides/bookings'
import { isAhead } from '../rides/ride-state'
import type { AgendaItem } from '../schedule/agenda'
import { ridersIn } from '../schedule/occurrences'

/** The first two of an adult's coming drives, in any groups, that they cannot both make. */
export function firstClash(
  agenda: AgendaItem[],
  now: number,
): [AgendaItem, AgendaItem] | undefined {
  const drives = agenda.filter(
    ({ role, occurrence, ride }) =>
      role === 'driving' &&
      occurrence.cancelledBy === null &&
      isAhead(occurrence, ride, now) &&
      ridersIn(occurrence, ride).length > 0,
  )
  const spans = drives
    .map((item) => ({ ...spanOf(item.occurrence), item }))
    .sort((a, b) => a.startsAt - b.startsAt)
  for (const [index, span] of spans.entries()) {
    const next = spans[index + 1]
    if (next && overlap(span, next)) return [span.item, next.item]
  }
  return undefined
}
