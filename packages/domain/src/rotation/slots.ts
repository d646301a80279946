import type { World } from '../engine'
import { sharesOf } from '../fairness/shares'
import { type Weights, weigherFor } from '../fairness/weights'
import type { GroupState, Occurrence } from '../model'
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
    const bookedIds = staffing.flatMap(({ settled }) => settled.map(({ userId }) => userId))
    return { occurrence, staffing, bookedIds, clashes: clashes[index] ?? [] }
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
  const indexesOf = (members: { familyId: string | undefined }[]): number[] =>
    [...new Set(members.flatMap(({ familyId }) => indexes.get(familyId) ?? []))].sort(
      (a, b) => a - b,
    )
  const sharing = sharingDrivers(households)
  const weigh = weigherFor(group)
  const known = new Map<Weights, ReturnType<typeof remembering<number[]>>>()

  function sharesFor(weights: Weights, cars: number): number[] {
    const byCars = known.get(weights) ?? remembering<number[]>()
    known.set(weights, byCars)
    return byCars(`${cars}`, () => {
      const shares = sharesOf(weights, cars)
      return households.map(({ familyId }) => shares.get(familyId)?.valueOf() ?? 0)
    })
  }

  return slots.map((slot) => {
    const { occurrence, staffing, clashes } = slot
    const settled = indexesOf(staffing.flatMap((it) => it.settled))
    const places = staffing.reduce((sum, it) => sum + it.places, 0)
    const busyIds = busyIdsAt(slot, slots)
    const freeDriverOf = freeDriversFor(occurrence, busyIds)
    const sharedDrivers = sharing.flatMap((index) => {
      const household = households[index] as Household
      const userId = freeDriverOf(household)
      const isSole = userId && !freeDriversFor(occurrence, new Set([...busyIds, userId]))(household)
      return isSole ? [[index, userId] as const] : []
    })
    const turn = indexesOf([{ familyId: turnOn(group, occurrence) }]).filter(
      (index) => places > 0 && freeDriverOf(households[index] as Household),
    )
    const pinned = [...new Set([...settled, ...turn])]
    const cars = occurrence.rotation ? settled.length + places : pinned.length
    const weights = weigh(occurrence)
    return {
      cars,
      pinned,
      clashes,
      sharedDrivers: new Map(sharedDrivers),
      locked: false,
      direction: occurrence.direction,
      drivers: indexesOf(occurrence.rides.flatMap(({ crew }) => crew)),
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
