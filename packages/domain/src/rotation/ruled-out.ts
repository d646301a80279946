import type { World } from '../engine'
import type { GroupState, Occurrence } from '../model'
import { drivesElsewhere } from '../rides/bookings'
import { canDoWithout, requestCover } from '../rides/cover'
import { assignCrew } from '../rides/crew'
import { editRide, isAhead } from '../rides/ride-state'
import { ridingOn } from '../schedule/occurrences'
import { isUnavailable } from './availability'
import { isSettled } from './staffing'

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
    if (!member) continue
    if (isSettled(occurrence, member, world.now) || canDoWithout(group, occurrence, ride, userId))
      requestCover(world, group, occurrence, ride, userId)
    // Rotation does not look at a trip with no riders, and by their return it may be too near.
    else if (ridingOn(occurrence).length === 0)
      editRide(world, occurrence, ride, (draft) =>
        assignCrew(
          draft,
          ride.crew.filter((it) => it !== member),
        ),
      )
  }
}

/** Finds the rides that have just been moved or restored to a time when their driver is not free. */
export function coverMovedRides(world: World, group: GroupState): void {
  for (const { before, after } of world.changed('occurrences')) {
    if (!before || after?.groupId !== group.id || after.cancelledBy !== null) continue
    if (before.cancelledBy === null && before.at === after.at) continue
    for (const ride of after.rides) {
      for (const { userId } of ride.crew.filter(({ guest }) => !guest)) {
        const user = world.user(userId)
        const isNewDay = before.cancelledBy !== null || before.date !== after.date
        if ((isNewDay && isUnavailable(user, after)) || drivesElsewhere(user, after, ride))
          ruleOut(world, group, after.id, userId)
      }
    }
  }
}
