import { isWelcomed } from '../access'
import { userIdsOf } from '../groups/members'
import { homesOf } from '../homes/homes-of'
import { contactFor } from '../links/guests'
import type { GroupState, Occurrence, Ride, Rider } from '../model'
import { isCrew } from '../rides/ride-state'
import { doorTimeOf } from '../rides/stops'
import { ridersIn } from '../schedule/occurrences'
import { rideOf } from '../seating/seats'
import { MINUTE_MS } from '../time'
import { familyDoorsOf } from './family-doors'
import type { News } from './news'
import { clock } from './words'

const SHIFT_MS = 5 * MINUTE_MS

/** While the router has yet to answer, a plan's times are not worth telling. */
const isFirm = (ride: Ride | undefined): ride is Ride =>
  ride?.status === 'scheduled' && ride.plan !== null && ride.plan.times !== 'awaited'

const firmDepartAt = (ride: Ride): number | null =>
  (isFirm(ride) ? ride.plan?.departAt : null) ?? null

function firmDoorAt(occurrence: Occurrence, rider: Rider): number | null {
  const ride = rideOf(occurrence, rider)
  return (isFirm(ride) ? doorTimeOf(ride, rider.childId) : null) ?? null
}

function hasShifted(told: number | null, at: number | null): at is number {
  return told !== null && at !== null && Math.abs(at - told) >= SHIFT_MS
}

/** What an occurrence's people know of its times, once its news is out. */
export function withTimesTold(
  occurrence: Occurrence,
  retimed: boolean,
): Pick<Occurrence, 'riders' | 'rides'> {
  const known = (told: number | null, at: number | null): number | null =>
    told === null || retimed || hasShifted(told, at) ? at : told
  return {
    riders: occurrence.riders.map((rider) => ({
      ...rider,
      toldDoorAt: known(rider.toldDoorAt, firmDoorAt(occurrence, rider)),
    })),
    rides: occurrence.rides.map((ride) => ({
      ...ride,
      toldDepartAt: known(ride.toldDepartAt, firmDepartAt(ride)),
    })),
  }
}

function departureNews(occurrence: Occurrence, ride: Ride): News[] {
  const at = firmDepartAt(ride)
  if (!hasShifted(ride.toldDepartAt, at) || ridersIn(occurrence, ride).length === 0) return []
  return [
    {
      occurrence,
      userIds: ride.crew.map(contactFor),
      topic: 'schedule',
      title: 'New time to leave',
      summary: 'with a new time to leave',
      body: (name, locale) => `Leave at ${clock(at, occurrence.zone, locale)} for ${name}.`,
      major: true,
      givesTime: true,
    },
  ]
}

function doorNews(group: GroupState, occurrence: Occurrence, ride: Ride): News[] {
  const what = occurrence.direction === 'to' ? 'pickup' : 'drop-off'
  const welcomedHomesOf = (rider: Rider): string[] =>
    homesOf(group, rider).filter((familyId) => isWelcomed(group, familyId))
  return familyDoorsOf(group, occurrence, ride)
    .filter(({ rider }) => hasShifted(rider.toldDoorAt, firmDoorAt(occurrence, rider)))
    .map(({ stop, rider, forWhom }) => ({
      occurrence,
      userIds: userIdsOf(group, welcomedHomesOf(rider)).filter((userId) => !isCrew(ride, userId)),
      topic: 'schedule',
      title: `New ${what} time`,
      summary: `with a new ${what} time`,
      body: (name, locale) =>
        `Your ${what}${forWhom} is now at ${clock(stop.at, occurrence.zone, locale)}, for ${name}.`,
      major: true,
      givesTime: true,
    }))
}

/** Tells a crew when to leave, and a family when to be at its door, if that is not what they last knew. */
export function timeNews(group: GroupState, occurrence: Occurrence): News[] {
  return occurrence.rides.flatMap((ride) => [
    ...departureNews(occurrence, ride),
    ...doorNews(group, occurrence, ride),
  ])
}
