import type { World } from '../engine'
import { type Booking, linkId, type Occurrence, type Ride, type UserState } from '../model'
import { MINUTE_MS } from '../time'

export type Span = Pick<Booking, 'startsAt' | 'endsAt'>

/** Roughly when a trip keeps its driver busy. It is the same whoever drives, so plans stay put. */
export function spanOf({ at, direction, timeIs }: Occurrence): Span {
  const [before, after] = direction === 'from' ? [10, 25] : timeIs === 'arrive' ? [35, 0] : [0, 30]
  return { startsAt: at - before * MINUTE_MS, endsAt: at + after * MINUTE_MS }
}

export function overlap(a: Span, b: Span): boolean {
  return a.startsAt < b.endsAt && b.startsAt < a.endsAt
}

/** Whether an adult drives some other ride, in any group, at the time of this one. */
export function drivesElsewhere(user: UserState, occurrence: Occurrence, ride: Ride): boolean {
  const span = spanOf(occurrence)
  return Object.values(user.bookings).some((it) => it.rideId !== ride.id && overlap(it, span))
}

export function bookingsFor(occurrence: Occurrence | null): Booking[] {
  if (occurrence?.cancelledBy !== null) return []
  return occurrence.rides
    .filter((ride) => ride.status !== 'completed')
    .flatMap((ride) =>
      ride.crew.map(({ userId }) => ({
        id: linkId(ride.id, userId),
        userId,
        groupId: occurrence.groupId,
        occurrenceId: occurrence.id,
        rideId: ride.id,
        ...spanOf(occurrence),
      })),
    )
}

/** Each adult's bookings in other groups, with those that this command has just made or ended. */
export function bookingsOutside(world: World, groupId: string): (user: UserState) => Booking[] {
  const changes = world.changed('occurrences')
  const outdated = new Set(changes.map(({ id }) => id))
  const fresh = changes.flatMap(({ after }) =>
    after?.groupId === groupId ? [] : bookingsFor(after),
  )
  return (user) => [
    ...Object.values(user.bookings).filter(
      (it) => it.groupId !== groupId && !outdated.has(it.occurrenceId),
    ),
    ...fresh.filter(({ userId }) => userId === user.id),
  ]
}

/** Keeps each adult's bookings in step with the occurrences that changed. */
export function syncBookings(world: World): void {
  for (const { before, after } of world.changed('occurrences')) {
    const wanted = bookingsFor(after)
    for (const booking of bookingsFor(before)) {
      if (!wanted.some(({ id }) => id === booking.id)) world.remove('bookings', booking)
    }
    for (const booking of wanted) if (world.findUser(booking.userId)) world.put('bookings', booking)
  }
}
