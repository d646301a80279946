import type { World } from '../engine'
import { type GroupState, type Occurrence, type Ride, rowsOf } from '../model'
import { needsAdult } from '../rides/cover'
import { departureOf, isAhead, nextToCover } from '../rides/ride-state'
import { ridersIn } from '../schedule/occurrences'
import type { Reach } from '../schedule/reach'
import { DAY_MS } from '../time'
import {
  type Duty,
  doorDuties,
  driverDuties,
  OPEN_KEY_PREFIX,
  OVERDUE_AFTER_MS,
  openRideDuties,
  rideHomeDuties,
} from './duties'
import { runningDuties } from './running-duties'

/** The earliest duty is 48 hours ahead, and a group is tended at least daily. */
const WATCHED_MS = 4 * DAY_MS

export function isOverdue(occurrence: Occurrence, ride: Ride, now: number): boolean {
  return (
    occurrence.cancelledBy === null &&
    isAhead(occurrence, ride, now) &&
    ridersIn(occurrence, ride).length > 0 &&
    now >= departureOf(occurrence, ride) + OVERDUE_AFTER_MS
  )
}

/** What is still to be said about an occurrence, now or later. */
export function dutiesOf(group: GroupState, occurrence: Occurrence, now: number): Duty[] {
  if (occurrence.cancelledBy !== null) return []
  const near = occurrence.at < now + WATCHED_MS && occurrence.at > now - DAY_MS
  const duties = occurrence.rides.flatMap((ride) => {
    if (ride.status === 'in_progress') return runningDuties(group, occurrence, ride)
    if (
      !(near || nextToCover(ride)) ||
      !isAhead(occurrence, ride, now) ||
      ridersIn(occurrence, ride).length === 0
    )
      return []
    return [openRideDuties, driverDuties, doorDuties].flatMap((of) => of(group, occurrence, ride))
  })
  return [...duties, ...(near ? rideHomeDuties(group, occurrence) : [])].filter(
    ({ key, until }) => now < until && !occurrence.raised.includes(key),
  )
}

export function keepWatch(world: World, group: GroupState): void {
  for (const occurrence of rowsOf(group.occurrences)) {
    const due = dutiesOf(group, occurrence, world.now).filter(({ at }) => at <= world.now)
    if (due.length === 0) continue
    for (const duty of due) duty.carryOut(world)
    world.edit('occurrences', occurrence, {
      raised: [...occurrence.raised, ...due.map(({ key }) => key)],
    })
  }
}

/** A ride that found a driver and then loses them is raised afresh. */
export function rearmWatch(world: World, group: GroupState, reach: Reach): void {
  for (const occurrence of reach.occurrences()) {
    if (occurrence.raised.length === 0) continue
    const stillOpen = occurrence.rides.filter((ride) => needsAdult(group, occurrence, ride))
    const raised = occurrence.raised.filter(
      (key) =>
        !key.startsWith(OPEN_KEY_PREFIX) ||
        stillOpen.some(({ id }) => key.startsWith(OPEN_KEY_PREFIX + id)),
    )
    world.edit('occurrences', occurrence, { raised })
  }
}
