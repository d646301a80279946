import { dequal } from 'dequal/lite'
import type { World } from '../engine'
import { sharesOf } from '../fairness/shares'
import { type Standing, standingsOf } from '../fairness/standings'
import { weightsFor } from '../fairness/weights'
import { adultsOf, welcomedFamilyIds } from '../groups/members'
import { adultsNeeded } from '../groups/walking-route'
import type { Booking, CrewMember, GroupState, Occurrence, Ride, UserState } from '../model'
import { bookingsOutside, overlap, spanOf } from '../rides/bookings'
import { assignCrew } from '../rides/crew'
import { seriesOf } from '../schedule/occurrences'
import { DAY_MS, HOUR_MS, weekdayOf } from '../time'
import { isUnavailable } from './availability'
import type { RotationTrip } from './board'
import { horizonOf, isPublished } from './horizon'
import { planRotation } from './plan-rotation'

const CALM_MS = 7 * DAY_MS

interface Household extends Standing {
  /** Who rotation may pick, in order: the usual driver, then the guardians. */
  drivers: { user: UserState; elsewhere: Booking[] }[]
}

/** Whether rotation must leave this person on this ride. */
export function isSettled(occurrence: Occurrence, member: CrewMember, now: number): boolean {
  return (
    occurrence.at < now + CALM_MS ||
    (!occurrence.rotation && member.assignedBy !== 'turn') ||
    member.assignedBy === 'hand' ||
    member.confirmedAt !== null ||
    member.coverAskedAt !== null
  )
}

function householdsOf(world: World, group: GroupState): Household[] {
  const present = welcomedFamilyIds(group)
  const elsewhere = bookingsOutside(world, group.id)
  return standingsOf(group)
    .filter(({ familyId }) => present.includes(familyId))
    .map((standing) => {
      const { usualDriverId } = world.family(standing.familyId).info
      const rank = ({ userId, role }: { userId: string; role: string }): number =>
        userId === usualDriverId ? 0 : ['admin', 'guardian'].indexOf(role) + 1 || -1
      const drivers = adultsOf(group, [standing.familyId])
        .filter((adult) => rank(adult) >= 0)
        .sort((a, b) => rank(a) - rank(b) || a.userId.localeCompare(b.userId))
        .map(({ userId }) => world.user(userId))
        .map((user) => ({ user, elsewhere: elsewhere(user) }))
      return { ...standing, drivers }
    })
}

function freeDriverOf(
  { drivers }: Household,
  occurrence: Occurrence,
  busyIds: string[] = [],
): string | undefined {
  const span = spanOf(occurrence)
  return drivers.find(
    ({ user, elsewhere }) =>
      !busyIds.includes(user.id) &&
      !occurrence.rides.some(({ declinedIds }) => declinedIds.includes(user.id)) &&
      !isUnavailable(user, occurrence) &&
      !elsewhere.some((it) => overlap(it, span)),
  )?.user.id
}

function turnOn(group: GroupState, occurrence: Occurrence): string | undefined {
  const weekday = weekdayOf(occurrence.originalDate)
  return seriesOf(group, occurrence)?.turns.find((turn) => turn.weekday === weekday)?.familyId
}

function settledOn(
  group: GroupState,
  occurrence: Occurrence,
  ride: Ride,
  now: number,
): CrewMember[] {
  // Someone who goes along on a walk comes on top of the others, and frees none of them.
  const hasExtra =
    ride.crew.length > adultsNeeded(group, occurrence) &&
    ride.crew.some(({ assignedBy }) => assignedBy === 'hand')
  if (ride.status !== 'scheduled' || hasExtra) return [...ride.crew]
  return ride.crew.filter((member) => isSettled(occurrence, member, now))
}

function placesOn(group: GroupState, occurrence: Occurrence, ride: Ride, taken: number): number {
  return ride.status === 'scheduled' ? Math.max(0, adultsNeeded(group, occurrence) - taken) : 0
}

function tripOf(
  group: GroupState,
  occurrence: Occurrence,
  households: Household[],
  now: number,
): RotationTrip {
  const { rides } = occurrence
  const indexes = households.map((_, index) => index)
  const indexesOf = (members: { familyId: string | undefined }[]): number[] =>
    indexes.filter((index) => members.some((it) => it.familyId === households[index]?.familyId))
  const settled = rides.flatMap((ride) => settledOn(group, occurrence, ride, now))
  const places = rides
    .map((ride) =>
      placesOn(group, occurrence, ride, settledOn(group, occurrence, ride, now).length),
    )
    .reduce((sum, count) => sum + count, 0)

  const isFree = households.map((household) => freeDriverOf(household, occurrence) !== undefined)
  const turn =
    places > 0
      ? indexesOf([{ familyId: turnOn(group, occurrence) }]).filter((index) => isFree[index])
      : []
  const pinned = [...new Set([...indexesOf(settled), ...turn])]
  const cars = occurrence.rotation ? indexesOf(settled).length + places : pinned.length
  const weights = weightsFor(group, occurrence)
  const shares = sharesOf(weights, cars)
  return {
    cars,
    pinned,
    locked: false,
    direction: occurrence.direction,
    drivers: indexesOf(rides.flatMap(({ crew }) => crew)),
    shares: households.map(({ familyId }) => shares.get(familyId)?.valueOf() ?? 0),
    canDrive: households.map(
      (it, index) =>
        isFree[index] === true && (it.canBeAsked || it.familyId in weights) && !it.excused,
    ),
  }
}

function clashesAmong(occurrences: Occurrence[]): number[][] {
  const spans = occurrences.map(spanOf)
  const clashes = spans.map((): number[] => [])
  spans.forEach((span, first) => {
    // They are in time order, so the search stops an hour or so on.
    for (
      let second = first + 1;
      (spans[second]?.startsAt ?? Number.POSITIVE_INFINITY) < span.endsAt + HOUR_MS;
      second++
    ) {
      if (!overlap(span, spans[second] as typeof span)) continue
      clashes[first]?.push(second)
      clashes[second]?.push(first)
    }
  })
  return clashes
}

/** Shares the chosen households among a trip's rides. Whoever is on one already keeps it, and its lead. */
function crewsFor(
  group: GroupState,
  occurrence: Occurrence,
  chosen: Household[],
  busyIds: string[],
  now: number,
): { ride: Ride; crew: CrewMember[] }[] {
  const cars = occurrence.rides.map((ride) => ({
    ride,
    crew: settledOn(group, occurrence, ride, now),
  }))
  const isOn = (ride: Ride, familyId: string): boolean =>
    ride.crew.some((it) => it.familyId === familyId)
  const isNew = ({ familyId }: Household): number =>
    Number(!occurrence.rides.some((ride) => isOn(ride, familyId)))

  for (const household of [...chosen].sort((a, b) => isNew(a) - isNew(b))) {
    const { familyId } = household
    const userId = freeDriverOf(household, occurrence, busyIds)
    const aboard = cars.flatMap(({ crew }) => crew)
    if (!userId || aboard.some((it) => it.familyId === familyId || it.userId === userId)) continue
    const open = cars.filter(({ ride, crew }) => placesOn(group, occurrence, ride, crew.length) > 0)
    const car = open.find(({ ride }) => isOn(ride, familyId)) ?? open[0]
    const assignedBy = turnOn(group, occurrence) === familyId ? 'turn' : 'rotation'
    car?.crew.push({ userId, familyId, assignedBy, confirmedAt: null, coverAskedAt: null })
  }
  for (const { ride, crew } of cars) {
    const leads = (member: CrewMember): number => Number(member.familyId === ride.crew[0]?.familyId)
    crew.sort((a, b) => leads(b) - leads(a))
  }
  return cars
}

/** Fills the open places on rides with rotation or a standing turn, counting drives already assigned. */
export function rotate(world: World, group: GroupState): void {
  if (
    !Object.values(group.occurrences).some(
      (it) =>
        it.rotation ||
        turnOn(group, it) ||
        it.rides.some(({ crew }) => crew[0]?.assignedBy === 'turn'),
    )
  )
    return
  const households = householdsOf(world, group)
  const occurrences = horizonOf(world, group)
  const clashes = clashesAmong(occurrences)
  const plan = planRotation(
    households.map(({ deficit, tally }) => ({ deficit, lastDroveAt: tally.lastDroveAt })),
    occurrences.map((occurrence, index) => ({
      clashes: clashes[index],
      ...tripOf(group, occurrence, households, world.now),
    })),
  )

  occurrences.forEach((occurrence, index) => {
    if (!isPublished(group, occurrence, world.now)) return
    const chosen = (plan[index] ?? []).map((family) => households[family] as Household)
    // The plan keeps a family off two trips at once, but one adult may drive for two families.
    const busyIds = (clashes[index] ?? []).flatMap((other) => {
      const trip = group.occurrences[occurrences[other]?.id ?? '']
      const crews = trip?.rides.flatMap((ride) =>
        other < index ? ride.crew : settledOn(group, trip, ride, world.now),
      )
      return crews?.map(({ userId }) => userId) ?? []
    })
    const crews = crewsFor(group, occurrence, chosen, busyIds, world.now)
    if (crews.every(({ ride, crew }) => dequal(crew, ride.crew))) return
    world.edit('occurrences', occurrence, (draft) => {
      for (const [car, ride] of draft.rides.entries()) assignCrew(ride, crews[car]?.crew ?? [])
    })
  })
}
