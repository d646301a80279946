import type { World } from '../engine'
import type { GroupState, Occurrence } from '../model'
import { addDays, DAY_MS, dayAt } from '../time'
import { settleGroups } from './settle'

export const RECENT_DAYS = 14

function isOld(occurrence: Occurrence, cutoff: string): boolean {
  return (
    occurrence.date < cutoff &&
    occurrence.originalDate < cutoff &&
    occurrence.rides.every((ride) => ride.status !== 'in_progress')
  )
}

/** Moves what is old out of the group's scope, so that nothing daily grows with history. */
function archiveOld(world: World, group: GroupState): void {
  const cutoff = addDays(dayAt(world.now, group.info.zone), -RECENT_DAYS)
  for (const occurrence of Object.values(group.occurrences)) {
    if (isOld(occurrence, cutoff)) world.archive('occurrences', occurrence)
  }
  for (const invite of Object.values(group.invites)) {
    if (invite.expiresAt <= world.now) world.remove('invites', invite)
  }
}

/** All that the passing of time does to a group. Running it twice changes nothing. */
export function tendGroup(world: World, groupId: string): void {
  const group = world.findGroup(groupId)
  if (!group) return
  archiveOld(world, group)
  settleGroups(world, [groupId])
}

/** When a group next needs tending: a series' window moves as each ride's time passes. */
export function nextTendAt(group: GroupState, now: number): number {
  return Object.values(group.occurrences).reduce(
    (soonest, { at }) => (at > now ? Math.min(soonest, at) : soonest),
    now + DAY_MS,
  )
}
