import type { GroupState, Occurrence, Ride, Rider, Series } from '../model'
import { dayAt } from '../time'

export type OccurrenceStatus = 'scheduled' | 'cancelled' | 'in_progress' | 'completed'

export function hasStarted(occurrence: Occurrence): boolean {
  return occurrence.rides.some((ride) => ride.status !== 'scheduled')
}

export function statusOf(occurrence: Occurrence): OccurrenceStatus {
  if (occurrence.cancelledBy !== null) return 'cancelled'
  if (occurrence.rides.every((ride) => ride.status === 'completed')) return 'completed'
  return hasStarted(occurrence) ? 'in_progress' : 'scheduled'
}

export function seriesOf(group: GroupState, occurrence: Occurrence): Series | undefined {
  return occurrence.seriesId === null ? undefined : group.series[occurrence.seriesId]
}

export function byTime(a: Occurrence, b: Occurrence): number {
  return a.at - b.at || a.id.localeCompare(b.id)
}

export function occurrencesOf(group: GroupState): Occurrence[] {
  return Object.values(group.occurrences).sort(byTime)
}

/** The children who are on the trip, leaving out those whose family withdrew them. */
export function ridingOn(occurrence: Occurrence): Rider[] {
  return occurrence.riders.filter((rider) => !rider.withdrawn)
}

export function ridersIn(occurrence: Occurrence, ride: Ride): Rider[] {
  return occurrence.riders.filter((rider) => rider.rideId === ride.id)
}

export function hasDatesLeft({ startDate, endDate, zone }: Series, now: number): boolean {
  return endDate === null || (endDate >= dayAt(now, zone) && endDate >= startDate)
}
