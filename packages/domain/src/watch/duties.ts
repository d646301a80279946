import { isWelcomed } from '../access'
import { aboutRide } from '../alerts/about-ride'
import { familyDoorsOf } from '../alerts/family-doors'
import { notify } from '../alerts/notify'
import { clock, listed, wordsFor } from '../alerts/words'
import type { World } from '../engine'
import { adultName, childName, userIdsOf, welcomedFamilyIds } from '../groups/members'
import { homesOf } from '../homes/homes-of'
import { remindSender } from '../links/guest-reminder'
import { contactFor } from '../links/guests'
import { type GroupState, type Occurrence, type Ride, type Rider, rowsOf } from '../model'
import { needsAdult } from '../rides/cover'
import { departureOf, isCrew, nextToCover } from '../rides/ride-state'
import { ridersIn, ridingOn } from '../schedule/occurrences'
import { runsOn } from '../schedule/recurrence'
import { seriesRidersOn } from '../schedule/riders'
import { addDays, dayAt, HOUR_MS, instantOf, MINUTE_MS } from '../time'

const EVENING = '18:00'
const NUDGE_AFTER_MS = 5 * MINUTE_MS
export const OVERDUE_AFTER_MS = 10 * MINUTE_MS
const LONGEST_HEAD_START_MS = 2 * HOUR_MS

/** Something to say once, at any moment from `at` until it is too late to be of use. */
export interface Duty {
  key: string
  at: number
  until: number
  carryOut(world: World): void
}

export const OPEN_KEY_PREFIX = 'open:'

const eveningBefore = ({ date, zone }: Occurrence): number =>
  instantOf(addDays(date, -1), EVENING, zone)

/** A ride without a driver is raised 48 hours ahead, the evening before, and an hour before. */
export function openRideDuties(group: GroupState, occurrence: Occurrence, ride: Ride): Duty[] {
  if (!needsAdult(group, occurrence, ride)) return []
  const leavesAt = departureOf(occurrence, ride)
  const cover = nextToCover(ride)
  const askedAt = cover?.coverAskedAt ?? 0
  // Those who were asked first get a head start, which shrinks as the ride gets near.
  const everyoneAt = cover
    ? askedAt + Math.round(Math.min(LONGEST_HEAD_START_MS, Math.max(0, leavesAt - askedAt) / 12))
    : 0
  const stages: [string, number][] = [
    ['2d', leavesAt - 48 * HOUR_MS],
    ['eve', eveningBefore(occurrence)],
    ['1h', leavesAt - HOUR_MS],
  ]
  const later = stages.filter(([, at]) => at > everyoneAt).sort((a, b) => a[1] - b[1])
  const times = cover ? [[`cover:${cover.userId}`, everyoneAt] as const, ...later] : later

  const words = wordsFor(group)
  const title = cover
    ? `${adultName(group, cover.userId)} still needs cover`
    : ride.crew.length > 0
      ? 'Another adult is needed'
      : `No ${words.driver} yet`
  return times.map(([stage, at], index) => ({
    key: `${OPEN_KEY_PREFIX}${ride.id}:${stage}`,
    at,
    until: times[index + 1]?.[1] ?? leavesAt + HOUR_MS,
    carryOut: (world) =>
      notify(
        world,
        userIdsOf(group, [
          ...welcomedFamilyIds(group),
          ...ridingOn(occurrence).map(({ familyId }) => familyId),
        ]),
        aboutRide(
          world,
          occurrence,
          'driver',
          title,
          (name) => `${name} needs someone to ${words.drive}. Can you?`,
        ),
      ),
  }))
}

export function driverDuties(group: GroupState, occurrence: Occurrence, ride: Ride): Duty[] {
  const leavesAt = departureOf(occurrence, ride)
  const evening = eveningBefore(occurrence)
  const words = wordsFor(group)
  const crewIds = ride.crew.map(({ userId }) => userId)
  const driver = listed(crewIds.map((userId) => adultName(group, userId)))
  const familyIds = ridersIn(occurrence, ride).flatMap((rider) => homesOf(group, rider))
  return [
    ...ride.crew
      .filter(({ coverAskedAt }) => coverAskedAt === null)
      .map(
        (member): Duty => ({
          key: `remind:${ride.id}:${member.userId}`,
          at: evening,
          // A late turn from rotation may have been announced only as one of many changes.
          until: member.assignedBy === 'rotation' ? leavesAt : evening + 3 * HOUR_MS,
          carryOut: (world) =>
            member.guest
              ? remindSender(world, group, occurrence, member)
              : notify(
                  world,
                  [member.userId],
                  aboutRide(
                    world,
                    occurrence,
                    'reminder',
                    `You ${words.drive} ${dayAt(world.now, occurrence.zone) === occurrence.date ? 'today' : 'tomorrow'}`,
                    (name, locale) =>
                      `Leave at ${clock(leavesAt, occurrence.zone, locale)} for ${name}.${member.confirmedAt ? '' : ' Please confirm.'}`,
                  ),
                ),
        }),
      ),
    {
      key: `nudge:${ride.id}`,
      at: leavesAt + NUDGE_AFTER_MS,
      until: leavesAt + HOUR_MS,
      carryOut: (world) =>
        notify(
          world,
          ride.crew.map(contactFor),
          aboutRide(
            world,
            occurrence,
            'reminder',
            'Are you on your way?',
            (name) => `${name} has not been started.`,
          ),
        ),
    },
    {
      key: `overdue:${ride.id}`,
      at: leavesAt + OVERDUE_AFTER_MS,
      until: leavesAt + HOUR_MS,
      carryOut: (world) =>
        notify(
          world,
          userIdsOf(group, familyIds).filter((userId) => !isCrew(ride, userId)),
          aboutRide(world, occurrence, 'driver', `The ${words.ride} has not started`, (name) =>
            driver
              ? `${driver} may just have forgotten to tap Start for ${name}. Open it to call them.`
              : `Nobody is ${words.driving} ${name}.`,
          ),
        ),
    },
  ]
}

/** With an arrive-by time, the schedule alone does not tell a family when to be at the door. */
export function doorDuties(group: GroupState, occurrence: Occurrence, ride: Ride): Duty[] {
  const [lead] = ride.crew
  if (!lead || occurrence.direction !== 'to' || occurrence.timeIs !== 'arrive') return []
  const evening = eveningBefore(occurrence)
  const doors = familyDoorsOf(group, occurrence, ride).filter(
    ({ rider }) => rider.familyId !== lead.familyId,
  )
  return doors.map(({ stop, rider: { familyId, childId }, forWhom }) => {
    const mayKnow = isWelcomed(group, familyId)
    const beReady = (locale: string): string =>
      mayKnow
        ? `Be ready at ${clock(stop.at, occurrence.zone, locale)}`
        : 'Ask an organiser to welcome you, to see when and where to be ready'
    return {
      key: `${mayKnow ? 'door' : 'welcome'}:${childId}`,
      at: evening,
      until: evening + 3 * HOUR_MS,
      carryOut: (world) =>
        notify(
          world,
          userIdsOf(group, [familyId]),
          aboutRide(
            world,
            occurrence,
            'reminder',
            `Pickup tomorrow${forWhom}`,
            (name, locale) =>
              `${beReady(locale)} for ${name}, with ${adultName(group, lead.userId)}.`,
          ),
        ),
    }
  })
}

/** The children who ride there on this date, usually ride home too, and have no ride home. */
export function withoutRideHome(group: GroupState, there: Occurrence): Rider[] {
  if (there.direction !== 'to' || there.cancelledBy !== null) return []
  const usual = Object.values(group.series)
    .filter((series) => series.direction === 'from' && runsOn(series, there.date))
    .flatMap((series) => seriesRidersOn(series, there.date))
  const home = rowsOf(group.occurrences)
    .filter(
      ({ direction, date, cancelledBy }) =>
        direction === 'from' && date === there.date && cancelledBy === null,
    )
    .flatMap(ridingOn)
  return ridingOn(there).filter(
    ({ childId, state }) =>
      state !== 'absent' && usual.includes(childId) && !home.some((it) => it.childId === childId),
  )
}

export function rideHomeDuties(group: GroupState, occurrence: Occurrence): Duty[] {
  return withoutRideHome(group, occurrence).map(({ childId, familyId }) => ({
    key: `home:${childId}`,
    at: eveningBefore(occurrence),
    until: occurrence.at + 8 * HOUR_MS,
    carryOut: (world) =>
      notify(
        world,
        userIdsOf(group, homesOf(group, { childId, familyId })),
        aboutRide(
          world,
          occurrence,
          'reminder',
          `${childName(group, childId)} has no ride home`,
          (name) => `They are on ${name}, but not on a ride back that day.`,
        ),
      ),
  }))
}
