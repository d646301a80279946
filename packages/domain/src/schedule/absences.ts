import { anyMember, groupIdsOf, onFamily } from '../access'
import { conflict, overLimit, type World } from '../engine'
import { ownChild } from '../homes/custody'
import { type FamilyState, field, type GroupState, LIMITS } from '../model'
import { NO_SUCH_CHILD } from '../people/family-commands'
import { addDays, dayAt } from '../time'
import { LAST_BEFORE_FIRST } from './days-off'
import { syncRiders } from './riders'

/** An absence for one occurrence follows it if it moves, so it is kept well past its date. */
const KEPT_DAYS = 30

function groupsOf(world: World, family: FamilyState): GroupState[] {
  return groupIdsOf(family).map((groupId) => world.group(groupId))
}

export const markNotRiding = onFamily.command({
  summary: 'Withdraw a child from one occurrence, or from every ride on a run of days',
  input: {
    childId: field.id,
    firstDate: field.day,
    lastDate: field.day,
    direction: field.direction.nullable().default(null),
    occurrenceId: field.id.nullable().default(null),
  },
  offline: 'queue',
  guard: anyMember,
  run({ world, family }, absence) {
    const child = ownChild(family, absence.childId)
    if (!child) return NO_SUCH_CHILD
    if (absence.lastDate < absence.firstDate) return LAST_BEFORE_FIRST
    const groups = groupsOf(world, family)
    const riders = groups.flatMap(
      (group) => group.occurrences[absence.occurrenceId ?? '']?.riders ?? [],
    )
    if (
      riders.some(
        ({ childId, state }) =>
          ownChild(family, childId) === child && state !== 'expected' && state !== 'absent',
      )
    ) {
      return conflict('picked_up', `${child.firstName} has been picked up already.`)
    }

    const cutoff = addDays(dayAt(world.now, 'UTC'), -KEPT_DAYS)
    for (const old of Object.values(family.absences))
      if (old.lastDate < cutoff) world.remove('absences', old)
    const id = world.newId()
    world.add('absences', { ...absence, id, childId: child.id, familyId: family.id })
    for (const group of groups) syncRiders(world, group)
    return (
      overLimit(
        Object.keys(family.absences).length,
        LIMITS.absencesPerFamily,
        'absences in a family',
      ) ?? { id }
    )
  },
})

export const undoNotRiding = onFamily.command({
  summary: 'Put a child back on the rides that an absence took them off',
  input: { absenceId: field.id },
  offline: 'queue',
  guard: anyMember,
  run({ world, family }, { absenceId }) {
    const absence = family.absences[absenceId]
    if (absence) world.remove('absences', absence)
    for (const group of groupsOf(world, family)) syncRiders(world, group)
  },
})
