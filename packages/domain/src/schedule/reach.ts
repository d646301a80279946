import { dequal } from 'dequal/lite'
import type { Change, World } from '../engine'
import { weigherFor } from '../fairness/weights'
import { adultsNeeded } from '../groups/walking-route'
import { type Absence, type GroupState, type Occurrence, rowsOf, type Table } from '../model'
import { dayAt, daysBetween } from '../time'
import { ridingOn, statusOf } from './occurrences'
import { WINDOW_DAYS } from './recurrence'

/** How much of a group needs settling. Ask afresh each time: one stage's changes widen it for the next. */
export interface Reach {
  occurrences(): readonly Occurrence[]
  rotation(): boolean
}

/**
 * A change to any other table may bear on every occurrence. What a group needs to know of its
 * adults is copied to its roster, which is such a table.
 */
const NARROW_TABLES: Table[] = [
  'occurrences',
  'absences',
  'unavailability',
  'notifications',
  'bookings',
  'users',
  'familyMembers',
]

export function isWide(world: World): boolean {
  return world.tablesWritten.some((it) => !NARROW_TABLES.includes(it))
}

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
function asRotationSees(group: GroupState): (occurrence: Occurrence) => unknown[] {
  const weigh = weigherFor(group)
  return (occurrence) => {
    const { riders, rides, weights, raised, notice, ...trip } = occurrence
    return [
      trip,
      weigh(occurrence),
      ridingOn(occurrence).length > 0 && adultsNeeded(group, occurrence),
      rides.map(({ crew }) => crew.map((it) => [it.userId, it.familyId, it.assignedBy])),
    ]
  }
}

/** Rotation has counted on a ride starting and ending, but not on any other step. */
function isUnforeseen(before: Occurrence, after: Occurrence): boolean {
  return after.rides.some(({ status }, car) => {
    const was = before.rides[car]?.status
    return status !== was && was !== STATUS_BEFORE[status]
  })
}

function movesTurns(group: GroupState, changes: Change<'occurrences'>[]): boolean {
  const seen = asRotationSees(group)
  return changes.some(
    ({ before, after }) =>
      !before || !after || isUnforeseen(before, after) || !dequal(seen(before), seen(after)),
  )
}

export function wholeOf(group: GroupState): Reach {
  return { occurrences: () => rowsOf(group.occurrences), rotation: () => true }
}

/** What this command's changes can bear on, in a group that was settled before it. */
export function reachOfChanges(world: World, group: GroupState): Reach {
  // No stage changes an absence.
  const away = world
    .changed('absences')
    .flatMap(({ before, after }) => [before ?? [], after ?? []].flat())
  // Rotation also plans for dates that have no occurrence yet.
  const reachesProjected = ({ lastDate }: Absence): boolean =>
    daysBetween(dayAt(world.now, group.info.zone), lastDate) >= WINDOW_DAYS - 1
  // A running ride is here because its marks are made without settling.
  const ids = new Set<string>()
  for (const it of rowsOf(group.occurrences))
    if (statusOf(it) === 'in_progress' || away.some((absence) => absenceCovers(absence, it)))
      ids.add(it.id)
  return {
    occurrences(): readonly Occurrence[] {
      if (isWide(world)) return rowsOf(group.occurrences)
      for (const { id } of world.changed('occurrences')) ids.add(id)
      return [...ids].map((id) => group.occurrences[id]).filter((it) => it !== undefined)
    },
    rotation: () =>
      isWide(world) ||
      world.tablesWritten.includes('unavailability') ||
      away.some(reachesProjected) ||
      movesTurns(group, world.changed('occurrences')),
  }
}
