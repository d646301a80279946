import { mustOrganise, onGroup } from '../access'
import { conflict, invalid, overLimit, type World } from '../engine'
import { field, type GroupState, LIMITS, type Occurrence } from '../model'
import { isOpen } from '../rides/ride-state'
import { hasStarted } from './occurrences'
import { skipRangeOn } from './recurrence'

export const LAST_BEFORE_FIRST = invalid('lastDate', 'The last day must be on or after the first.')

export function cancellable(group: GroupState, now: number): Occurrence[] {
  return Object.values(group.occurrences).filter(
    (it) => it.cancelledBy === null && !hasStarted(it) && isOpen(it, now),
  )
}

function cancel(world: World, occurrences: Occurrence[], cancelledBy: string): void {
  for (const occurrence of occurrences) world.edit('occurrences', occurrence, { cancelledBy })
}

export const addDaysOff = onGroup.command({
  summary: 'Skip the repeating trips on a run of days. One-off trips go ahead',
  input: {
    label: field.line(60, 'Name these days, like "Winter break".'),
    firstDate: field.day,
    lastDate: field.day,
  },
  offline: 'queue',
  guard: (subject) =>
    mustOrganise(subject) ??
    overLimit(
      Object.keys(subject.group.skipRanges).length + 1,
      LIMITS.skipRangesPerGroup,
      'runs of days off',
    ),
  run({ world, group }, range) {
    if (range.lastDate < range.firstDate) return LAST_BEFORE_FIRST
    const id = world.newId()
    world.add('skipRanges', { ...range, id, groupId: group.id })
    const inRange = ({ seriesId, date }: Occurrence): boolean =>
      seriesId !== null && range.firstDate <= date && date <= range.lastDate
    cancel(world, cancellable(group, world.now).filter(inRange), id)
    return { id }
  },
})

export const removeDaysOff = onGroup.command({
  summary: 'Put back the rides that a run of days off had cancelled',
  input: { skipRangeId: field.id },
  offline: 'queue',
  guard: mustOrganise,
  run({ world, group }, { skipRangeId }) {
    const range = group.skipRanges[skipRangeId]
    if (!range) return
    world.remove('skipRanges', range)
    for (const occurrence of Object.values(group.occurrences)) {
      if (occurrence.cancelledBy !== skipRangeId || !isOpen(occurrence, world.now)) continue
      world.edit('occurrences', occurrence, {
        cancelledBy: skipRangeOn(group, occurrence.date)?.id ?? null,
      })
    }
  },
})

export const cancelDay = onGroup.command({
  summary: 'Cancel every ride of one day that has not started',
  input: { date: field.day },
  offline: 'queue',
  guard: mustOrganise,
  run({ world, group }, { date }) {
    const rides = cancellable(group, world.now).filter((occurrence) => occurrence.date === date)
    return rides.length > 0
      ? cancel(world, rides, 'hand')
      : conflict('nothing_to_cancel', 'No rides are left to cancel that day.')
  },
})
