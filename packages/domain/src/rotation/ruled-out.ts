import type { World } from '../engine'
import type { GroupState, Occurrence } from '../model'
import { requestCover } from '../rides/cover'
import { isAhead } from '../rides/ride-state'
import { isUnavailable } from './availability'
import { isSettled } from './rotate'

/** An adult turns out not to be free. Rotation moves the ride if it may. If not, it asks for cover. */
export function ruleOut(
  world: World,
  group: GroupState,
  occurrenceId: string,
  userId: string,
): void {
  const occurrence = group.occurrences[occurrenceId] as Occurrence
  for (const ride of occurrence.rides.filter((it) => isAhead(occurrence, it, world.now))) {
    const member = ride.crew.find((it) => it.userId === userId)
    if (member && isSettled(occurrence, member, world.now))
      requestCover(world, group, occurrence, ride, userId)
  }
}

/** Finds the rides that have just been moved or restored to a day when their driver is not free. */
export function coverMovedRides(world: World, group: GroupState): void {
  for (const { before, after } of world.changed('occurrences')) {
    if (!before || after?.groupId !== group.id || after.cancelledBy !== null) continue
    if (before.cancelledBy === null && before.date === after.date) continue
    for (const { userId, guest } of after.rides.flatMap(({ crew }) => crew)) {
      if (!guest && isUnavailable(world.user(userId), after))
        ruleOut(world, group, after.id, userId)
    }
  }
}
