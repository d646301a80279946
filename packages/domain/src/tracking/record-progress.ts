import { notify } from '../alerts/notify'
import { wordsFor } from '../alerts/words'
import type { World } from '../engine'
import { adultName, userIdsOf } from '../groups/members'
import { homesOf } from '../homes/homes-of'
import { familiesFollowing } from '../rides/ride-sheet'
import { addEvent, editRide, isCrew, isSharing, type RideIds } from '../rides/ride-state'
import { ridersIn } from '../schedule/occurrences'
import { MINUTE_MS } from '../time'
import { lateKey, type Progress } from './live-ride'

/** Notes what a fix showed. What is noted already is passed over, so each thing is told once. */
export function recordProgress(
  world: World,
  ids: RideIds,
  { approachingChildIds, lateMs }: Progress,
): void {
  const group = world.findGroup(ids.groupId)
  const occurrence = group?.occurrences[ids.occurrenceId]
  const ride = occurrence?.rides.find(({ id }) => id === ids.rideId)
  if (!group || !occurrence || !ride || !isSharing(occurrence, ride, world.now)) return

  const isNewlyLate = lateMs !== null && !occurrence.raised.includes(lateKey(ride.id))
  editRide(world, occurrence, ride, (draft, whole) => {
    if (isNewlyLate) whole.raised.push(lateKey(ride.id))
    for (const rider of whole.riders) {
      if (rider.approachedAt !== null || !approachingChildIds.includes(rider.childId)) continue
      rider.approachedAt = world.now
      addEvent(draft, 'approaching', world.now, rider.childId)
    }
  })
  if (!isNewlyLate) return

  const isWaiting = (state: string): boolean =>
    state === 'expected' || (occurrence.direction === 'from' && state === 'picked_up')
  const waiting = ridersIn(occurrence, ride)
    .filter(({ state }) => isWaiting(state))
    .flatMap((rider) => homesOf(group, rider))
  const familyIds = familiesFollowing(group, occurrence, ride).filter((id) => waiting.includes(id))
  notify(
    world,
    userIdsOf(group, familyIds).filter((userId) => !isCrew(ride, userId)),
    {
      topic: 'approaching',
      title: `${adultName(group, ride.crew[0]?.userId ?? '')} is running late`,
      body: `The ${wordsFor(group).car} is about ${Math.round(lateMs / MINUTE_MS)} minutes behind.`,
      groupId: group.id,
      occurrenceId: occurrence.id,
      urgent: true,
    },
  )
}
