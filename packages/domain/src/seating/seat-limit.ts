import { overLimit, type Refusal, type World } from '../engine'
import { type GroupState, LIMITS, rowsOf, scopeKey } from '../model'
import { upcomingDates } from '../schedule/recurrence'

function seatsToCome(group: GroupState, now: number): number {
  const counts = [
    ...rowsOf(group.series).map((it) => it.riders.length * upcomingDates(it, now).length),
    ...rowsOf(group.occurrences).map(({ at, addedChildIds }) =>
      at > now ? addedChildIds.length : 0,
    ),
  ]
  return counts.reduce((sum, count) => sum + count, 0)
}

/**
 * Settling a group takes time in step with its trips times their riders, which the limits on each
 * would let grow to millions. This is asked before settling, and never refuses a change to fewer.
 */
export function refuseTooManySeats(world: World): Refusal | undefined {
  const grown = [
    ...world.changed('series'),
    ...world
      .changed('occurrences')
      .filter(({ before, after }) => before?.addedChildIds.length !== after?.addedChildIds.length),
  ]
  for (const groupId of new Set(grown.flatMap(({ after }) => after?.groupId ?? []))) {
    const count = seatsToCome(world.group(groupId), world.now)
    const refusal = overLimit(
      count,
      LIMITS.seatsPerGroup,
      'riders on one schedule, counting each date',
    )
    const before = world.stateBefore(scopeKey('group', groupId)) as GroupState
    if (refusal && count > seatsToCome(before, world.now)) return refusal
  }
  return undefined
}
