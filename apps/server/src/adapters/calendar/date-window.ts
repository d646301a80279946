import { type Day, type FeedEvent, instantOf } from '@carpool/domain'

/** The days from `from` up to, but not including, `to`. Times that name no zone are in `zone`. */
export interface DateWindow {
  from: Day
  to: Day
  zone: string
}

export function isoOf(instant: number): string {
  return new Date(instant).toISOString().replace(/\.\d+/, '')
}

/** A test for the events that overlap a window. */
export function overlaps({
  from,
  to,
  zone,
}: DateWindow): (event: Pick<FeedEvent, 'allDay' | 'start' | 'end'>) => boolean {
  const instants = [from, to].map((day) => isoOf(instantOf(day, '00:00', zone)))
  return ({ allDay, start, end }) => {
    const [first = '', last = ''] = allDay ? [from, to] : instants
    return start < last && (end > first || start >= first)
  }
}
