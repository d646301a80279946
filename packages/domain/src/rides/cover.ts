import { z } from 'zod'
import { mustBeCrew, mustBeWelcomed, onRide, type RideSubject } from '../access'
import { aboutRide } from '../alerts/about-ride'
import { notify } from '../alerts/notify'
import { listed, wordsFor } from '../alerts/words'
import { conflict, invalid, type Refusal, type World } from '../engine'
import { byTurn } from '../fairness/ledger'
import { standingsOf } from '../fairness/standings'
import { adultName, adultsOf } from '../groups/members'
import { adultsNeeded } from '../groups/walking-route'
import { type CrewMember, field, type GroupState, type Occurrence, type Ride } from '../model'
import { isUnavailable } from '../rotation/availability'
import { OVER } from '../schedule/edit-occurrence'
import { drivesElsewhere } from './bookings'
import { assignCrew, mustBeScheduled, refuseClash, refuseSecondCar, withStandIn } from './crew'
import { asksForCover, editRide, isAhead, isCrew, nextToCover } from './ride-state'

const FAMILIES_ASKED_FIRST = 2

export function mustBeAhead(subject: RideSubject): Refusal | undefined {
  return (
    mustBeScheduled(subject) ??
    (isAhead(subject.occurrence, subject.ride, subject.world.now) ? undefined : OVER)
  )
}

export const ownRideAhead = (subject: RideSubject): Refusal | undefined =>
  mustBeCrew(subject) ?? mustBeAhead(subject)

/** Whether someone could step in: it has too few adults, or one of them has asked for cover. */
export function needsAdult(group: GroupState, occurrence: Occurrence, ride: Ride): boolean {
  return nextToCover(ride) !== undefined || ride.crew.length < adultsNeeded(group, occurrence)
}

/** Whether a walk has enough adults without this one. */
export function canDoWithout(
  group: GroupState,
  occurrence: Occurrence,
  ride: Ride,
  userId: string,
): boolean {
  const others = ride.crew.filter((it) => it.userId !== userId && it.coverAskedAt === null)
  return others.length >= adultsNeeded(group, occurrence)
}

/** Asks the free adults of the families that owe most, and the driver's own. The watch asks the rest. */
export function requestCover(
  world: World,
  group: GroupState,
  occurrence: Occurrence,
  ride: Ride,
  userId: string,
): void {
  if (asksForCover(ride, userId)) return
  const isSpare = canDoWithout(group, occurrence, ride, userId)
  editRide(world, occurrence, ride, (draft) => {
    draft.declinedIds = [...new Set([...ride.declinedIds, userId])]
    if (isSpare)
      assignCrew(
        draft,
        ride.crew.filter((member) => member.userId !== userId),
      )
    for (const member of draft.crew.filter((it) => it.userId === userId)) {
      member.coverAskedAt = world.now
      member.confirmedAt = null
    }
  })
  if (isSpare || !world.isServer) return

  const freeIn = (familyId: string): string[] =>
    adultsOf(group, [familyId])
      .map((adult) => world.user(adult.userId))
      .filter(
        (user) =>
          !isCrew(ride, user.id) &&
          !ride.declinedIds.includes(user.id) &&
          !isUnavailable(user, occurrence) &&
          !drivesElsewhere(user, occurrence, ride),
      )
      .map((user) => user.id)
  const own = ride.crew.find((member) => member.userId === userId)?.familyId ?? ''
  const others = byTurn(standingsOf(group).filter((it) => it.canBeAsked && it.familyId !== own))
    .map(({ familyId }) => freeIn(familyId))
    .filter((userIds) => userIds.length > 0)
  const { drive } = wordsFor(group)
  notify(
    world,
    [...freeIn(own), ...others.slice(0, FAMILIES_ASKED_FIRST).flat()],
    aboutRide(
      world,
      occurrence,
      'driver',
      `Can you ${drive}?`,
      (ride) =>
        `${adultName(group, userId)} can't ${drive} ${ride}. The first to say yes takes it.`,
    ),
  )
}

export const askForCover = onRide.command({
  summary:
    'Say that you cannot drive. It stays yours until someone takes it, unless a walk has adults enough',
  input: {},
  offline: 'queue',
  guard: (subject) =>
    ownRideAhead(subject) ??
    (asksForCover(subject.ride, subject.viewer.userId)
      ? conflict('asking', 'You have asked for cover already.')
      : undefined),
  run: ({ world, group, viewer, occurrence, ride }) =>
    requestCover(world, group, occurrence, ride, viewer.userId),
})

export const confirmRide = onRide.command({
  summary: 'Confirm that you will drive, which also takes back your request for cover',
  input: {},
  offline: 'queue',
  guard: ownRideAhead,
  run({ world, viewer, occurrence, ride }) {
    editRide(world, occurrence, ride, (draft) => {
      draft.declinedIds = ride.declinedIds.filter((userId) => userId !== viewer.userId)
      for (const member of draft.crew.filter(({ userId }) => userId === viewer.userId)) {
        member.coverAskedAt = null
        member.confirmedAt ??= world.now
      }
    })
  },
})

const volunteering = { familyId: field.id.optional(), despiteClash: z.boolean().default(false) }

function mayVolunteer(subject: RideSubject): Refusal | undefined {
  const { viewer, ride } = subject
  return (
    mustBeWelcomed(subject) ??
    mustBeAhead(subject) ??
    refuseSecondCar(subject, viewer.userId) ??
    (isCrew(ride, viewer.userId) ? conflict('yours', 'This ride is yours already.') : undefined)
  )
}

/** Puts the caller in the place of whoever asked for cover first, or else beside the others. */
function volunteer(
  subject: RideSubject,
  input: { familyId?: string; despiteClash: boolean },
): Refusal | undefined {
  const { world, viewer, occurrence, ride } = subject
  const familyId = input.familyId ?? viewer.welcomedFamilyIds[0] ?? ''
  if (!viewer.welcomedFamilyIds.includes(familyId))
    return invalid('familyId', 'Choose one of your families in this group.')
  const clash = input.despiteClash ? undefined : refuseClash(subject, viewer.userId)
  if (clash) return clash
  const me: CrewMember = {
    userId: viewer.userId,
    familyId,
    assignedBy: 'hand',
    confirmedAt: world.now,
    coverAskedAt: null,
  }
  const crew = nextToCover(ride) ? withStandIn(ride, me) : [...ride.crew, me]
  return void editRide(world, occurrence, ride, (draft) => assignCrew(draft, crew))
}

export const takeRide = onRide.command({
  summary: 'Take a ride that has no driver or asks for cover. The first to ask gets it',
  input: volunteering,
  // An answer that came hours late would leave two people thinking that it is theirs.
  offline: 'refuse',
  guard(subject) {
    const { group, occurrence, ride } = subject
    const refusal = mayVolunteer(subject)
    if (refusal || needsAdult(group, occurrence, ride)) return refusal
    const names = listed(ride.crew.map(({ userId }) => adultName(group, userId)))
    return conflict('taken', `${names} got there first, and will ${wordsFor(group).drive}.`)
  },
  run: volunteer,
})

export const joinWalk = onRide.command({
  summary: 'Go along on a walk as one more adult',
  input: volunteering,
  offline: 'refuse',
  guard: (subject) =>
    mayVolunteer(subject) ??
    (subject.group.info.type === 'walk'
      ? undefined
      : conflict('one_driver', 'A car has one driver.')),
  run: volunteer,
})
