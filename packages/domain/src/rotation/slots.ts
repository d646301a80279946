import type { World } from '../engine'
import { sharesOf } from '../fairness/shares'
import { type Weights, weigherFor } from '../fairness/weights'
import { gather } from '../gather'
import type { CrewMember, GroupState, Occurrence } from '../model'
import { remembering } from '../remembering'
import { overlap, spanOf } from '../rides/bookings'
import { HOUR_MS } from '../time'
import type { RotationTrip } from './board'
import { horizonOf } from './horizon'
import { freeDriversFor, type Household, sharingDrivers } from './households'
import { type Staffing, staffingOf, turnOn } from './staffing'

/** A trip being planned. */
export interface Slot {
  occurrence: Occurrence
  staffing: Staffing[]
  /** Those who stay, in all of its rides. */
  settled: CrewMember[]
  /** The places in the list of the other trips at its time. */
  clashes: number[]
  /** The adults who are known to be on it so far. */
  bookedIds: string[]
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

export function slotsOf(world: World, group: GroupState): Slot[] {
  const occurrences = horizonOf(world, group)
  const clashes = clashesAmong(occurrences)
  return occurrences.map((occurrence, index) => {
    const staffing = staffingOf(group, occurrence, world.now)
    const settled = gather(staffing, (it) => it.settled)
    const bookedIds = settled.map(({ userId }) => userId)
    return { occurrence, staffing, settled, bookedIds, clashes: clashes[index] ?? [] }
  })
}

export function busyIdsAt(slot: Slot, slots: Slot[]): Set<string> {
  const busyIds = new Set(slot.bookedIds)
  for (const other of slot.clashes)
    for (const userId of (slots[other] as Slot).bookedIds) busyIds.add(userId)
  return busyIds
}

/** Puts trips in the planner's terms, where a family is its place among the households. */
export function tripsOf(group: GroupState, households: Household[], slots: Slot[]): RotationTrip[] {
  const indexes = new Map<unknown, number>(households.map((it, index) => [it.familyId, index]))
  const sharing = sharingDrivers(households)
  const weigh = weigherFor(group)
  const known = remembering<number[][], Weights>()

  function indexesOf(members: CrewMember[]): number[] {
    const found: number[] = []
    for (const { familyId } of members) {
      const index = indexes.get(familyId)
      if (index !== undefined && !found.includes(index)) found.push(index)
    }
    return found.sort((a, b) => a - b)
  }

  function sharesFor(weights: Weights, cars: number): number[] {
    const byCars = known(weights, () => [])
    if (!byCars[cars]) {
      const shares = sharesOf(weights, cars)
      byCars[cars] = households.map(({ familyId }) => shares.get(familyId)?.valueOf() ?? 0)
    }
    return byCars[cars]
  }

  return slots.map((slot) => {
    const { occurrence, staffing, clashes } = slot
    const settled = indexesOf(slot.settled)
    const places = staffing.reduce((sum, it) => sum + it.places, 0)
    const busyIds = busyIdsAt(slot, slots)
    const freeDriverOf = freeDriversFor(occurrence, busyIds)
    const sharedDrivers = new Map<number, string>()
    for (const index of sharing) {
      const household = households[index] as Household
      const userId = freeDriverOf(household)
      const isSole = userId && !freeDriversFor(occurrence, new Set([...busyIds, userId]))(household)
      if (isSole) sharedDrivers.set(index, userId)
    }
    const turn = indexes.get(turnOn(group, occurrence))
    const takesTurn =
      turn !== undefined &&
      places > 0 &&
      !settled.includes(turn) &&
      freeDriverOf(households[turn] as Household)
    const pinned = takesTurn ? [...settled, turn] : settled
    const cars = occurrence.rotation ? settled.length + places : pinned.length
    const weights = weigh(occurrence)
    return {
      cars,
      pinned,
      clashes,
      sharedDrivers,
      locked: false,
      direction: occurrence.direction,
      drivers: indexesOf(gather(occurrence.rides, ({ crew }) => crew)),
      shares: sharesFor(weights, cars),
      canDrive: households.map(
        (it) =>
          occurrence.rotation &&
          (it.canBeAsked || it.familyId in weights) &&
          !it.excused &&
          freeDriverOf(it) !== undefined,
      ),
    }
  })
}
