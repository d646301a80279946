import type { Draft } from 'immer'
import type { World } from '../engine'
import type { CrewMember, Occurrence, Ride, RideEvent } from '../model'
import { HOUR_MS, MINUTE_MS } from '../time'

export const START_WINDOW_MS = 60 * MINUTE_MS
const SHARING_LIMIT_MS = 3 * HOUR_MS

export interface RideIds {
  groupId: string
  occurrenceId: string
  rideId: string
}

export function idsOf(occurrence: Occurrence, ride: Ride): RideIds {
  return { groupId: occurrence.groupId, occurrenceId: occurrence.id, rideId: ride.id }
}

export function departureOf(occurrence: Occurrence, ride: Ride): number {
  return ride.plan?.departAt ?? occurrence.at
}

export function arrivalOf(occurrence: Occurrence, ride: Ride): number {
  return ride.plan?.stops.at(-1)?.at ?? occurrence.at
}

export function sharingEndsAt(occurrence: Occurrence, ride: Ride): number {
  return departureOf(occurrence, ride) + SHARING_LIMIT_MS
}

export function isSharing(occurrence: Occurrence, ride: Ride, now: number): boolean {
  return ride.status === 'in_progress' && now < sharingEndsAt(occurrence, ride)
}

/** Left running past the time when sharing stops. */
export function needsClosing(occurrence: Occurrence, ride: Ride, now: number): boolean {
  return ride.status === 'in_progress' && !isSharing(occurrence, ride, now)
}

export function isCrew(ride: Ride, userId: string): boolean {
  return ride.crew.some((member) => member.userId === userId)
}

/** Those who ask for cover, the first to ask first. A start silences them, until it is taken back. */
export function askingForCover(ride: Ride): CrewMember[] {
  return ride.crew
    .filter(({ coverAskedAt }) => coverAskedAt !== null && ride.status === 'scheduled')
    .sort((a, b) => Number(a.coverAskedAt) - Number(b.coverAskedAt))
}

export const nextToCover = (ride: Ride): CrewMember | undefined => askingForCover(ride)[0]

export function asksForCover(ride: Ride, userId: string): boolean {
  return askingForCover(ride).some((member) => member.userId === userId)
}

/** Not started, and not too late to be. */
export function isAhead(occurrence: Occurrence, ride: Ride, now: number): boolean {
  // A pin placed far away by mistake puts the departure in the past, and must not end the ride.
  const lastChance = Math.max(occurrence.at, sharingEndsAt(occurrence, ride))
  return ride.status === 'scheduled' && now < lastChance
}

/** Whether some ride of it is still to come or under way. Anything else is history. */
export function isOpen(occurrence: Occurrence, now: number): boolean {
  return occurrence.rides.some(
    (ride) => ride.status === 'in_progress' || isAhead(occurrence, ride, now),
  )
}

/** An event's id is its number in its ride. */
export function addEvent(
  { events }: Draft<Ride>,
  type: RideEvent['type'],
  at: number,
  childId: string | null = null,
): void {
  events.push({ id: `${Number(events.at(-1)?.id ?? 0) + 1}`, type, childId, at })
}

export function editRide(
  world: World,
  occurrence: Occurrence,
  ride: Ride,
  change: (ride: Draft<Ride>, occurrence: Draft<Occurrence>) => void,
): Occurrence {
  return world.edit('occurrences', occurrence, (draft) => {
    const target = draft.rides.find(({ id }) => id === ride.id)
    if (target) change(target, draft)
  })
}
