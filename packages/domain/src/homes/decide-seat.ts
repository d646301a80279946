import { z } from 'zod'
import { anyMember, onOccurrence } from '../access'
import { isRefusal } from '../engine'
import { childToArrange } from '../groups/roles'
import { field, type GroupState, type Occurrence } from '../model'
import { isOpen } from '../rides/ride-state'
import { occurrencesOf } from '../schedule/occurrences'
import { syncRiders } from '../schedule/riders'
import { needsDecision } from './homes-of'

export function undecidedTrips(group: GroupState, childId: string, now: number): Occurrence[] {
  return occurrencesOf(group).filter(
    (occurrence) =>
      isOpen(occurrence, now) &&
      occurrence.riders.some((it) => it.childId === childId && needsDecision(occurrence, it)),
  )
}

export const decideSeat = onOccurrence.command({
  summary: 'Keep or give up a seat that falls in the time of a home outside the group',
  input: {
    childId: field.id,
    riding: z.boolean(),
    /** Decides all of the child's scheduled rides in the group that wait for a decision. */
    every: z.boolean().default(false),
  },
  offline: 'queue',
  guard: anyMember,
  run(subject, { childId, riding, every }) {
    const { world, group, occurrence } = subject
    const child = childToArrange(subject, childId)
    if (isRefusal(child)) return child
    for (const trip of undecidedTrips(group, childId, world.now)) {
      if (!every && trip.id !== occurrence.id) continue
      world.edit('occurrences', trip, (draft) => {
        if (riding) draft.dayHomes[childId] = { familyId: child.familyId, seat: 'kept' }
        else draft.removedChildIds.push(childId)
      })
    }
    return syncRiders(world, group)
  },
})
