import type { World } from '../engine'
import { addToTallies, deficitOf, EMPTY_TALLY } from '../fairness/ledger'
import { ledgerEntryOf, type Standing, standingsOf } from '../fairness/standings'
import { unrecordedDeficits } from '../fairness/unrecorded'
import { gather } from '../gather'
import { adultsOf, familyIn, welcomedFamilyIds } from '../groups/members'
import {
  type Booking,
  type GroupFamily,
  type GroupState,
  type Occurrence,
  rowsOf,
  type Unavailability,
} from '../model'
import { bookingsFor, bookingsOutside, overlap, spanOf } from '../rides/bookings'
import { isOpen } from '../rides/ride-state'
import { rulesOut } from './availability'
import type { RotationFamily } from './board'

export interface Household extends Standing {
  /** Who rotation may pick, in order: the usual driver, then the guardians. */
  drivers: { userId: string; rules: Unavailability[]; elsewhere: Booking[] }[]
}

export function householdsOf(world: World, group: GroupState): Household[] {
  const present = welcomedFamilyIds(group)
  const adults = adultsOf(group, present)
  const elsewhere = bookingsOutside(world, group.id)
  // A trip with no riders is left out of the plan, but keeps its driver in case they return.
  const onStandby = rowsOf(group.occurrences)
    .filter(({ riders }) => riders.every(({ withdrawn }) => withdrawn))
    .flatMap(bookingsFor)
  return standingsOf(group)
    .filter(({ familyId }) => present.includes(familyId))
    .map((standing) => {
      const { usualDriverId } = world.family(standing.familyId).info
      const rank = ({ userId, role }: { userId: string; role: string }): number =>
        userId === usualDriverId ? 0 : ['admin', 'guardian'].indexOf(role) + 1 || -1
      const drivers = adults
        .filter((adult) => adult.familyId === standing.familyId && rank(adult) >= 0)
        .sort((a, b) => rank(a) - rank(b) || a.userId.localeCompare(b.userId))
        .map(({ userId }) => world.user(userId))
        .map((user) => ({
          userId: user.id,
          rules: Object.values(user.unavailability),
          elsewhere: [...elsewhere(user), ...onStandby.filter(({ userId }) => userId === user.id)],
        }))
      return { drivers, ...standing }
    })
}

/** Finds a household's first adult who is free for this trip, and has not said no to it. */
export function freeDriversFor(
  occurrence: Occurrence,
  busyIds: Set<string>,
): (household: Household) => string | undefined {
  const span = spanOf(occurrence)
  const declined = gather(occurrence.rides, ({ declinedIds }) => declinedIds)
  return ({ drivers }) =>
    drivers.find(
      ({ userId, rules, elsewhere }) =>
        !busyIds.has(userId) &&
        !declined.includes(userId) &&
        !rules.some((rule) => rulesOut(rule, occurrence)) &&
        !elsewhere.some((it) => overlap(it, span)),
    )?.userId
}

/** The places in the list of the households that have a driver in common with another. */
export function sharingDrivers(households: Household[]): number[] {
  const userIds = households.flatMap(({ drivers }) => drivers.map(({ userId }) => userId))
  const isShared = (userId: string): boolean =>
    userIds.indexOf(userId) < userIds.lastIndexOf(userId)
  return households.flatMap(({ drivers }, index) =>
    drivers.some(({ userId }) => isShared(userId)) ? index : [],
  )
}

/** Where each household stands before the first of the trips that are being planned. */
export function openingOf(
  group: GroupState,
  households: Household[],
  planned: Occurrence[],
  now: number,
): RotationFamily[] {
  const past = rowsOf(group.occurrences).filter((it) => !isOpen(it, now))
  const unrecorded = unrecordedDeficits(group, past)
  // A trip is planned until its last car is in, and the stats have its first ones by then.
  const begun = addToTallies({}, planned.filter(({ weights }) => weights).map(ledgerEntryOf))
  return households.map(({ familyId, deficit, tally }) => ({
    deficit:
      deficit +
      unrecorded(familyIn(group, familyId) as GroupFamily) -
      deficitOf(begun[familyId] ?? EMPTY_TALLY).valueOf(),
    lastDroveAt: tally.lastDroveAt,
  }))
}
