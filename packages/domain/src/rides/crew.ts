import type { Draft } from 'immer'
import { z } from 'zod'
import { isWelcomed, mustBeCrew, mustBeWelcomed, onRide, type RideSubject } from '../access'
import { conflict, forbidden, invalid, type Refusal, type World } from '../engine'
import { adultIn, adultName } from '../groups/members'
import { welcome } from '../groups/membership'
import { isPresent } from '../links/guests'
import { type CrewMember, field, type GroupState, type Ride } from '../model'
import { CANCELLED, STARTED } from '../schedule/edit-occurrence'
import type { Reach } from '../schedule/reach'
import { drivesElsewhere } from './bookings'
import { editRide, isAhead, isCrew, nextToCover } from './ride-state'

export function mustBeScheduled({ occurrence, ride }: RideSubject): Refusal | undefined {
  if (occurrence.cancelledBy !== null) return CANCELLED
  return ride.status === 'scheduled' ? undefined : STARTED
}

/** Whoever sent a guest speaks for them. */
export function crewOrOrganiser(subject: RideSubject): Refusal | undefined {
  const { viewer, ride } = subject
  const sentGuest = ride.crew.some(({ guest }) => guest?.senderId === viewer.userId)
  return viewer.organises || sentGuest ? undefined : mustBeCrew(subject)
}

/** The crew with a newcomer in someone's place: by default, of whoever asks for cover, or else the lead's. */
export function withStandIn(
  ride: Ride,
  standIn: CrewMember,
  replaced = nextToCover(ride) ?? ride.crew[0],
): CrewMember[] {
  if (!replaced) return [standIn]
  return ride.crew.flatMap((member) =>
    member === replaced ? standIn : member.userId === standIn.userId ? [] : member,
  )
}

/** Gives a ride a new crew. What belonged to the old one goes with them. */
export function assignCrew(ride: Draft<Ride>, crew: CrewMember[]): void {
  if (ride.crew[0]?.userId !== crew[0]?.userId)
    ride.seats = ride.handOrder = ride.trade = ride.toldDepartAt = null
  ride.crew = crew
}

export function refuseClash(subject: RideSubject, userId: string): Refusal | undefined {
  const { world, group, occurrence, ride } = subject
  if (!world.holds('user', userId) || !drivesElsewhere(world.user(userId), occurrence, ride))
    return undefined
  const who = userId === world.userId ? 'You are' : `${adultName(group, userId)} is`
  return conflict('driver_busy', `${who} driving another ride at that time.`)
}

/** Unlike a clash with another trip, this cannot be overruled: a car would go uncollected. */
export function refuseSecondCar(
  { occurrence, ride }: RideSubject,
  userId: string,
): Refusal | undefined {
  return occurrence.rides.some((other) => other.id !== ride.id && isCrew(other, userId))
    ? conflict('second_car', 'One adult cannot drive two cars of the same trip.')
    : undefined
}

export const setDriver = onRide.command({
  summary: "Choose a ride's driver, or leave it open",
  input: {
    driver: z.object({ userId: field.id, familyId: field.id }).nullable(),
    /** Go ahead although they drive another ride at that time. */
    despiteClash: z.boolean().default(false),
  },
  offline: 'queue',
  guard: (subject) => mustBeWelcomed(subject) ?? mustBeScheduled(subject),
  run(subject, { driver, despiteClash }) {
    const { world, group, viewer, occurrence, ride } = subject
    if (driver) {
      const adult = adultIn(group, driver)
      if (!adult) return invalid('driver', 'That person is no longer in this group.')
      if (viewer.organises) welcome(world, group, driver.familyId)
      if (!isWelcomed(group, driver.familyId)) {
        return forbidden('driver_not_welcomed', `An organiser has to welcome ${adult.name} first.`)
      }
      const clash =
        refuseSecondCar(subject, driver.userId) ??
        (despiteClash ? undefined : refuseClash(subject, driver.userId))
      if (clash) return clash
    }
    const confirmedAt = driver?.userId === viewer.userId ? world.now : null
    const crew = driver
      ? withStandIn(ride, { ...driver, assignedBy: 'hand', confirmedAt, coverAskedAt: null })
      : ride.crew.slice(1)
    return void editRide(world, occurrence, ride, (draft) => assignCrew(draft, crew))
  },
})

/** Frees, from the rides to come, whoever has left the group, and all but one adult of a car. */
export function releaseCrew(world: World, group: GroupState, reach: Reach): void {
  const most = group.info.type === 'walk' ? undefined : 1
  for (const occurrence of reach.occurrences()) {
    for (const ride of occurrence.rides) {
      const crew = ride.crew.filter((member) => isPresent(group, member)).slice(0, most)
      if (crew.length === ride.crew.length || !isAhead(occurrence, ride, world.now)) continue
      editRide(world, occurrence, ride, (draft) => assignCrew(draft, crew))
    }
  }
}
