import { z } from 'zod'
import { mustBeCrew, onRide, type RideSubject } from '../access'
import { listed } from '../alerts/words'
import { conflict, invalid, type Refusal } from '../engine'
import { weigherFor } from '../fairness/weights'
import { childName } from '../groups/members'
import { isPresent } from '../links/guests'
import { field, LIMITS, type RiderState } from '../model'
import { OVER } from '../schedule/edit-occurrence'
import { ridersIn } from '../schedule/occurrences'
import { MINUTE_MS } from '../time'
import { crewOrOrganiser, mustBeScheduled } from './crew'
import { RESET } from './plan-rides'
import {
  addEvent,
  arrivalOf,
  departureOf,
  editRide,
  isAhead,
  needsClosing,
  START_WINDOW_MS,
} from './ride-state'

const mark = z.enum(['picked_up', 'dropped_off', 'absent'])
export type Mark = z.infer<typeof mark>

/** The state that each mark follows, and that undoing it returns to. */
const STATE_BEFORE: Record<Mark, RiderState> = {
  picked_up: 'expected',
  absent: 'expected',
  dropped_off: 'picked_up',
}

const markInput = { childIds: z.array(field.id).min(1).max(LIMITS.ridersPerTrip), mark }

function mustBeRunning({ ride }: RideSubject): Refusal | undefined {
  if (ride.status === 'in_progress') return undefined
  return ride.status === 'completed' ? OVER : conflict('not_started', 'Start the ride first.')
}

const whileDriving = (subject: RideSubject): Refusal | undefined =>
  mustBeCrew(subject) ?? mustBeRunning(subject)

/** A queued tap keeps its own time, within what is possible. */
function tapTime({ world, ride }: RideSubject, at = world.now): number {
  const earlier = ride.events.filter(({ type }) => type !== 'approaching').map((event) => event.at)
  return Math.max(...earlier, Math.min(at, world.now))
}

function complete(subject: RideSubject, endedAt: number | null): void {
  const { world, group, occurrence, ride } = subject
  editRide(world, occurrence, ride, (draft, whole) => {
    draft.status = 'completed'
    draft.endedAt = endedAt
    draft.trade = null
    // On a walk, someone who could not come is not credited, although nobody took their place.
    draft.crew = ride.crew.filter(({ coverAskedAt }, place) => place === 0 || coverAskedAt === null)
    if (endedAt !== null) addEvent(draft, 'ended', endedAt)
    for (const rider of whole.riders) if (rider.rideId === ride.id) delete rider.firstName
    whole.weights ??= weigherFor(group)(occurrence)
  })
}

export const startRide = onRide.command({
  summary: 'Start a ride, and with it the sharing of its position',
  input: {},
  offline: 'refuse',
  guard(subject) {
    const { world, occurrence, ride } = subject
    const refusal = mustBeCrew(subject) ?? mustBeScheduled(subject)
    if (refusal) return refusal
    if (!isAhead(occurrence, ride, world.now)) return OVER
    if (ridersIn(occurrence, ride).length === 0)
      return conflict('no_riders', 'Nobody is riding today.')
    if (world.now >= departureOf(occurrence, ride) - START_WINDOW_MS) return undefined
    return conflict(
      'too_early',
      `You can start from ${START_WINDOW_MS / MINUTE_MS} minutes before it leaves.`,
    )
  },
  run(subject) {
    const { world, viewer, occurrence, ride } = subject
    editRide(world, occurrence, ride, (draft) => {
      draft.status = 'in_progress'
      draft.startedAt = world.now
      draft.trade = null
      // Whoever starts a walk leads it, and it is their phone that is followed.
      draft.crew.sort(
        (a, b) => Number(b.userId === viewer.userId) - Number(a.userId === viewer.userId),
      )
      addEvent(draft, 'started', world.now)
    })
  },
})

export const undoStart = onRide.command({
  summary: 'Take back a start that was a mistake. Sharing stops, and guardians get the correction',
  input: {},
  offline: 'refuse',
  guard(subject) {
    const { world, occurrence, ride } = subject
    const isMarked = ridersIn(occurrence, ride).some((it) => it.state !== 'expected')
    return (
      whileDriving(subject) ??
      (needsClosing(occurrence, ride, world.now) ? OVER : undefined) ??
      (isMarked ? conflict('already_marked', 'A child has been marked already.') : undefined)
    )
  },
  run({ world, occurrence, ride }) {
    editRide(world, occurrence, ride, (draft, whole) => {
      Object.assign(draft, { status: 'scheduled', startedAt: null, events: [] })
      for (const rider of whole.riders) if (rider.rideId === ride.id) rider.approachedAt = null
      whole.raised = whole.raised.filter((key) => !key.endsWith(`:${ride.id}`))
    })
  },
})

export const markRiders = onRide.command({
  summary: 'Mark children as picked up, dropped off or absent',
  input: { ...markInput, at: field.instant.optional() },
  offline: 'queue',
  settles: false,
  guard: whileDriving,
  run(subject, { childIds, mark, at }) {
    const { world, group, occurrence, ride } = subject
    // A child withdrawn a moment ago may be in the car all the same, and the driver is right.
    const riders = occurrence.riders.filter(
      (it) => childIds.includes(it.childId) && (it.rideId ?? ride.id) === ride.id,
    )
    // One who was taken off the ride meanwhile does not void the mark for the others.
    if (riders.length === 0) return invalid('childIds', 'That child is no longer on this ride.')
    const blocked = riders.find(({ state }) => state !== mark && state !== STATE_BEFORE[mark])
    if (blocked) {
      const name = childName(group, blocked.childId)
      return conflict(
        'wrong_state',
        blocked.state === 'expected'
          ? `Mark ${name} as picked up first.`
          : `${name} has been marked already.`,
      )
    }
    return void editRide(world, occurrence, ride, (draft, whole) => {
      for (const rider of whole.riders) {
        if (!riders.some(({ childId }) => childId === rider.childId) || rider.state === mark)
          continue
        Object.assign(rider, { state: mark, withdrawn: false, rideId: ride.id })
        addEvent(draft, mark, tapTime(subject, at), rider.childId)
      }
    })
  },
})

export const undoMark = onRide.command({
  summary: 'Take back a mark. Guardians get the correction',
  input: markInput,
  offline: 'queue',
  guard: whileDriving,
  run({ world, occurrence, ride }, { childIds, mark }) {
    editRide(world, occurrence, ride, (draft, whole) => {
      for (const rider of whole.riders) {
        if (!childIds.includes(rider.childId) || rider.rideId !== ride.id || rider.state !== mark)
          continue
        rider.state = STATE_BEFORE[mark]
        draft.events = draft.events.filter(
          ({ type, childId }) => type !== mark || childId !== rider.childId,
        )
      }
    })
  },
})

export const endRide = onRide.command({
  summary: 'End a ride, once every child is dropped off or absent',
  input: { at: field.instant.optional() },
  offline: 'queue',
  guard(subject) {
    const { group, occurrence, ride } = subject
    const left = ridersIn(occurrence, ride).filter(
      ({ state }) => state === 'expected' || state === 'picked_up',
    )
    const names = listed(left.map(({ childId }) => childName(group, childId)))
    return (
      whileDriving(subject) ??
      (names ? conflict('riders_left', `Mark ${names} as dropped off or absent first.`) : undefined)
    )
  },
  run: (subject, { at }) => complete(subject, tapTime(subject, at)),
})

export const closeRide = onRide.command({
  summary: 'Close a ride that was left running. Children who were not marked stay unmarked',
  input: {},
  offline: 'queue',
  guard(subject) {
    const { world, group, occurrence, ride } = subject
    const abandoned =
      needsClosing(occurrence, ride, world.now) || !ride.crew.some((it) => isPresent(group, it))
    return (
      crewOrOrganiser(subject) ??
      mustBeRunning(subject) ??
      (abandoned ? undefined : conflict('running', 'This ride is still under way.'))
    )
  },
  run: (subject) => complete(subject, null),
})

export const recordDriven = onRide.command({
  summary: 'Count a past ride that nobody started in the app',
  input: {},
  offline: 'queue',
  guard(subject) {
    const { world, occurrence, ride } = subject
    const refusal = crewOrOrganiser(subject) ?? mustBeScheduled(subject)
    if (refusal) return refusal
    if (ride.crew.length === 0) return conflict('no_driver', 'Choose who drove it first.')
    return world.now > arrivalOf(occurrence, ride)
      ? undefined
      : conflict('too_early', 'This ride has not happened yet.')
  },
  run: (subject) => complete(subject, null),
})

export const reorderStops = onRide.command({
  summary: 'Put the stops in your own order, or with none go back to the best one',
  input: { stopIds: z.array(z.string().max(20)).max(LIMITS.ridersPerTrip).nullable() },
  offline: 'queue',
  guard: (subject) =>
    mustBeCrew(subject) ?? (subject.ride.status === 'completed' ? OVER : undefined),
  run({ world, occurrence, ride }, { stopIds }) {
    editRide(world, occurrence, ride, (draft) => {
      draft.handOrder = stopIds
      const { plan } = draft
      if (!plan) return
      // This shows at once on the driver's phone. The server then works the times out again.
      const doors = plan.stops.filter(({ id, place }) => place === 'door' && stopIds?.includes(id))
      const queue = [...doors].sort(
        (a, b) => (stopIds?.indexOf(a.id) ?? 0) - (stopIds?.indexOf(b.id) ?? 0),
      )
      plan.stops = plan.stops.map((stop) => (doors.includes(stop) ? (queue.shift() ?? stop) : stop))
      plan.digest = RESET
      plan.order = stopIds ? 'by_hand' : 'shortest'
    })
  },
})
