import { dequal } from 'dequal/lite'
import type { Change, World } from '../engine'
import { type Absence, type GroupState, type Occurrence, rowsOf, type Table } from '../model'
import { statusOf } from './occurrences'

/** How much of a group needs settling. Ask afresh each time: one stage's changes widen it for the next. */
export interface Reach {
  occurrences(): readonly Occurrence[]
  rotation(): boolean
}

/** A change to any other table may bear on every occurrence. */
const NARROW_TABLES: Table[] = ['occurrences', 'absences', 'notifications']

const STATUS_BEFORE = { scheduled: null, in_progress: 'scheduled', completed: 'in_progress' }

export function absenceCovers(absence: Absence, occurrence: Occurrence): boolean {
  if (absence.occurrenceId !== null) return absence.occurrenceId === occurrence.id
  return (
    occurrence.date >= absence.firstDate &&
    occurrence.date <= absence.lastDate &&
    (absence.direction ?? occurrence.direction) === occurrence.direction
  )
}

/** Leaves out what only confirms a turn or marks its progress, since the best plan stays the best. */
function asRotationSees({ riders, rides, raised, notice, ...trip }: Occurrence): object {
  return {
    ...trip,
    riders: riders.map(({ childId, familyId, withdrawn }) => [childId, familyId, withdrawn]),
    rides: rides.map(({ crew }) => crew.map((it) => [it.userId, it.familyId, it.assignedBy])),
  }
}

function movesTurns({ before, after }: Change<'occurrences'>): boolean {
  if (!before || !after) return true
  // Rotation has counted on a ride starting and ending, but not on any other step.
  const isUnforeseen = after.rides.some(({ status }, car) => {
    const was = before.rides[car]?.status
    return status !== was && was !== STATUS_BEFORE[status]
  })
  return isUnforeseen || !dequal(asRotationSees(before), asRotationSees(after))
}

export function wholeOf(group: GroupState): Reach {
  return { occurrences: () => rowsOf(group.occurrences), rotation: () => true }
}

/** What this command's changes can bear on, in a group that was settled before it. */
export function reachOfChanges(world: World, group: GroupState): Reach {
  const isWide = (): boolean => world.tablesWritten.some((it) => !NARROW_TABLES.includes(it))
  const absences = (): Absence[] =>
    world.changed('absences').flatMap(({ before, after }) => [before ?? [], after ?? []].flat())
  return {
    occurrences(): readonly Occurrence[] {
      const all = rowsOf(group.occurrences)
      if (isWide()) return all
      const changed = new Set(world.changed('occurrences').map(({ after }) => after))
      const away = absences()
      return all.filter(
        (it) =>
          changed.has(it) ||
          // Its marks are made without settling.
          statusOf(it) === 'in_progress' ||
          away.some((absence) => absenceCovers(absence, it)),
      )
    },
    rotation: () =>
      isWide() || absences().length > 0 || world.changed('occurrences').some(movesTurns),
  }
}
