import type { World } from '../engine'
import { type Booking, linkId, type Occurrence, type Ride, type UserState } from '../model'
import { MINUTE_MS } from '../time'
import { arrivalOf, departureOf } from './ride-state'

const SHORTEST_BOOKING_MS = 15 * MINUTE_MS

export type Span = Pick<Booking, 'startsAt' | 'endsAt'>

export function spanOf(occurrence: Occurrence, ride: Ride): Span {
  const startsAt = departureOf(occurrence, ride)
  return { startsAt, endsAt: Math.max(arrivalOf(occurrence, ride), startsAt + SHORTEST_BOOKING_MS) }
}

export function overlap(a: Span, b: Span): boolean {
  return a.startsAt < b.endsAt && b.startsAt < a.endsAt
}

/** Whether an adult drives some other ride, in any group, at the time of this one. */
export function drivesElsewhere(user: UserState, occurrence: Occurrence, ride: Ride): boolean {
  const span = spanOf(occurrence, ride)
  return Object.values(user.bookings).some((it) => it.rideId !== ride.id && overlap(it, span))
}

function bookingsFor(occurrence: Occurrence | null): Booking[] {
  if (occurrence?.cancelledBy !== null) return []
  return occurrence.rides
    .filter((ride) => ride.status !== 'completed')
    .flatMap((ride) =>
      ride.crew.map(({ userId }) => ({
        ...spanOf(occurrence, ride),
        id: linkId(ride.id, userId),
        userId,
        groupId: occurrence.groupId,
        occurrenceId: occurrence.id,
        rideId: ride.id,
      })),
    )
}

/** Keeps each adult's bookings in step with the occurrences that changed. */
export function syncBookings(world: World): void {
  for (const { before, after } of world.changed('occurrences')) {
    const wanted = bookingsFor(after)
    for (const booking of bookingsFor(before)) {
      if (!wanted.some(({ id }) => id === booking.id)) world.remove('bookings', booking)
    }
    for (const booking of wanted) world.put('bookings', booking)
  }
}
