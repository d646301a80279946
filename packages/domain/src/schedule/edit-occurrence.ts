import { z } from 'zod'
import { anyMember, mustOrganise, type OccurrenceSubject, onOccurrence } from '../access'
import { conflict, invalid, isRefusal, type Refusal } from '../engine'
import { welcome } from '../groups/membership'
import { childToArrange } from '../groups/roles'
import { belongsTo } from '../homes/homes-of'
import { field, LIMITS, type Occurrence, type TripDetails } from '../model'
import { isOpen } from '../rides/ride-state'
import { instantOf } from '../time'
import { checkTripDate, tripInput } from './add-trip'
import { hasStarted, seriesOf } from './occurrences'
import { listedChildIds, seriesRidersOn, syncRiders } from './riders'

export const CANCELLED = conflict('cancelled', 'This ride has been cancelled.')
export const STARTED = conflict('started', 'This ride has already started.')
export const OVER = conflict('over', 'This ride is over.')

function mustBeUpcoming({ world, occurrence }: OccurrenceSubject): Refusal | undefined {
  if (occurrence.cancelledBy !== null) return CANCELLED
  if (hasStarted(occurrence)) return STARTED
  return isOpen(occurrence, world.now) ? undefined : OVER
}

/** Only what changed is sent, so two people's edits to different things both stand. */
export const detailChanges = z.object({
  title: tripInput.shape.title.optional(),
  time: field.time.optional(),
  timeIs: z.enum(['depart', 'arrive']).optional(),
  place: field.chosenPlace.optional(),
  meetingPoint: field.chosenPlace.nullable().optional(),
})

export const riderChanges = z.object({
  addChildIds: z.array(field.id).max(LIMITS.ridersPerTrip).default([]),
  removeChildIds: z.array(field.id).max(LIMITS.ridersPerTrip).default([]),
})

export const NO_RIDERS = invalid('childIds', 'Choose at least one rider.')

export function withDetails<Trip extends TripDetails>(
  trip: Trip,
  changes: Partial<TripDetails>,
): Trip {
  const next = { ...trip, ...changes }
  return next.direction === 'from' ? { ...next, timeIs: 'depart' } : next
}

/** An occurrence at its new time, which its drivers have yet to confirm. */
export function retimed(occurrence: Occurrence): Occurrence {
  const at = instantOf(occurrence.date, occurrence.time, occurrence.zone)
  if (at === occurrence.at) return occurrence
  const rides = occurrence.rides.map((ride) => ({
    ...ride,
    plan: null,
    crew: ride.crew.map((it) => ({ ...it, confirmedAt: null })),
  }))
  return { ...occurrence, at, rides, raised: [] }
}

/** The changes that give one date exactly these riders, whatever its series says. */
export function ridersOverride(
  regulars: string[],
  wanted: string[],
): Pick<Occurrence, 'addedChildIds' | 'removedChildIds'> {
  return {
    addedChildIds: wanted.filter((id) => !regulars.includes(id)),
    removedChildIds: regulars.filter((id) => !wanted.includes(id)),
  }
}

function changeRiders(
  subject: OccurrenceSubject,
  add: string[],
  remove: string[],
): Refusal | undefined {
  const { world, group, viewer, occurrence } = subject
  let isException = occurrence.isException
  for (const childId of [...add, ...remove]) {
    const child = childToArrange(subject, childId)
    if (isRefusal(child)) return child
    if (viewer.organises && add.includes(childId)) welcome(world, group, child.familyId)
    isException ||= occurrence.seriesId !== null && !belongsTo(group, child, viewer.familyIds)
  }
  if (occurrence.riders.some((it) => remove.includes(it.childId) && it.state !== 'expected')) {
    return conflict('already_marked', 'The driver has already marked that child.')
  }
  const series = seriesOf(group, occurrence)
  const wanted = [...new Set([...listedChildIds(group, occurrence), ...add])].filter(
    (id) => !remove.includes(id),
  )
  const override = ridersOverride(
    series ? seriesRidersOn(series, occurrence.originalDate) : [],
    wanted,
  )
  world.edit('occurrences', occurrence, { ...override, isException })
  return void syncRiders(world, group)
}

export const setRider = onOccurrence.command({
  summary: 'Put a child on this occurrence only, or take them off it',
  input: { childId: field.id, riding: z.boolean() },
  offline: 'queue',
  guard: ({ world, occurrence }) =>
    occurrence.cancelledBy !== null ? CANCELLED : isOpen(occurrence, world.now) ? undefined : OVER,
  run: (subject, { childId, riding }) =>
    changeRiders(subject, riding ? [childId] : [], riding ? [] : [childId]),
})

export const editOccurrence = onOccurrence.command({
  summary: 'Change this occurrence only. Later changes to its series leave it alone',
  input: { ...detailChanges.shape, ...riderChanges.shape, date: field.day.optional() },
  offline: 'queue',
  guard: (subject) => mustOrganise(subject) ?? mustBeUpcoming(subject),
  run(subject, { date, addChildIds, removeChildIds, ...changes }) {
    const { world, group, occurrence } = subject
    const next = retimed({ ...withDetails(occurrence, changes), date: date ?? occurrence.date })
    if (next.at !== occurrence.at) {
      const refusal = checkTripDate(next.date, next.zone, world.now)
      if (refusal) return refusal
      if (next.at < world.now) return invalid('time', 'That time has passed today.')
    }
    const isSeries = next.seriesId !== null
    const edited = world.edit('occurrences', occurrence, {
      ...next,
      isException: isSeries,
      originalDate: isSeries ? next.originalDate : next.date,
    })
    const refusal = changeRiders({ ...subject, occurrence: edited }, addChildIds, removeChildIds)
    const emptied =
      removeChildIds.length > 0 && group.occurrences[occurrence.id]?.riders.length === 0
    return refusal ?? (emptied ? NO_RIDERS : undefined)
  },
})

export const cancelOccurrence = onOccurrence.command({
  summary: 'Cancel this occurrence',
  input: {},
  offline: 'queue',
  guard: (subject) => mustOrganise(subject) ?? mustBeUpcoming(subject),
  run: ({ world, occurrence }) =>
    void world.edit('occurrences', occurrence, { cancelledBy: 'hand' }),
})

export const restoreOccurrence = onOccurrence.command({
  summary: 'Put a cancelled occurrence back on',
  input: {},
  offline: 'queue',
  guard(subject) {
    const { world, occurrence } = subject
    const notCancelled =
      occurrence.cancelledBy === null
        ? conflict('not_cancelled', 'This ride is on already.')
        : undefined
    return (
      mustOrganise(subject) ?? notCancelled ?? (isOpen(occurrence, world.now) ? undefined : OVER)
    )
  },
  run: ({ world, occurrence }) => void world.edit('occurrences', occurrence, { cancelledBy: null }),
})

export const seeChange = onOccurrence.command({
  summary: "Note that your family has seen this occurrence's same-day change",
  input: { changedAt: field.instant },
  offline: 'queue',
  settles: false,
  guard: anyMember,
  run({ world, viewer, occurrence }, { changedAt }) {
    const { notice } = occurrence
    if (notice?.at !== changedAt) return
    const seenByFamilyIds = [...new Set([...notice.seenByFamilyIds, ...viewer.familyIds])]
    world.edit('occurrences', occurrence, { notice: { ...notice, seenByFamilyIds } })
  },
})
