import { dequal } from 'dequal/lite'
import type { World } from '../engine'
import type { Direction, FeedSource, GroupState, MadeTrip, Occurrence } from '../model'
import { isOpen } from '../rides/ride-state'
import { retimed } from '../schedule/edit-occurrence'
import { newOccurrence } from '../schedule/new-occurrence'
import { hasStarted } from '../schedule/occurrences'
import { instantOf } from '../time'

type Said = NonNullable<MadeTrip['said']>

/** The occurrence that a feed made, for as long as a feed may still change it. */
export function changeable(
  world: World,
  group: GroupState,
  made: MadeTrip | null,
): Occurrence | undefined {
  const occurrence = made && group.occurrences[made.occurrenceId]
  if (!occurrence || hasStarted(occurrence)) return undefined
  return isOpen(occurrence, world.now) ? occurrence : undefined
}

function add(
  world: World,
  group: GroupState,
  { settings }: FeedSource,
  direction: Direction,
  said: Said,
): MadeTrip {
  const { rotation, meetingPoint, childIds } = settings
  const timeIs = direction === 'to' ? 'arrive' : 'depart'
  const trip = { ...said, direction, rotation, meetingPoint, zone: group.info.zone }
  const occurrence = newOccurrence(world, group.id, { ...trip, timeIs }, said.date)
  world.add('occurrences', { ...occurrence, addedChildIds: childIds })
  return { occurrenceId: occurrence.id, said }
}

/** Takes on only what the feed has changed, so an organiser's own edits to the rest stand. */
function revised(occurrence: Occurrence, before: Said | null, said: Said): Occurrence {
  let next = occurrence
  if (before?.title !== said.title) next = { ...next, title: said.title }
  if (before?.date !== said.date || before.time !== said.time) {
    const timeIs = next.direction === 'to' ? 'arrive' : 'depart'
    next = retimed({ ...next, timeIs, date: said.date, originalDate: said.date, time: said.time })
  }
  if (!dequal(before?.place, said.place) && !dequal(next.place, said.place)) {
    const rides = next.rides.map((ride) => ({
      ...ride,
      plan: null,
      crew: ride.crew.map((member) => ({ ...member, confirmedAt: null })),
    }))
    next = { ...next, place: said.place, rides, raised: [] }
  }
  return next
}

/** Makes, moves, cancels or restores one trip, to agree with what its feed now says. */
export function followTrip(
  world: World,
  group: GroupState,
  source: FeedSource,
  direction: Direction,
  made: MadeTrip | null,
  said: Said | null,
): MadeTrip | null {
  if (dequal(made?.said ?? null, said)) return made
  const occurrence = changeable(world, group, made)
  if (!made || !occurrence) {
    // A ride that has run is history. Its event needs a new one only if it moves to another day.
    const isNew = said && (!made || group.occurrences[made.occurrenceId]?.date !== said.date)
    const isAhead = said && instantOf(said.date, said.time, group.info.zone) > world.now
    return isNew && isAhead ? add(world, group, source, direction, said) : made
  }
  if (said) {
    const cancelledBy = occurrence.cancelledBy === source.id ? null : occurrence.cancelledBy
    world.edit('occurrences', occurrence, { ...revised(occurrence, made.said, said), cancelledBy })
  } else {
    world.edit('occurrences', occurrence, { cancelledBy: occurrence.cancelledBy ?? source.id })
  }
  return { ...made, said }
}
