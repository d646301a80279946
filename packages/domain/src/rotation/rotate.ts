import { dequal } from 'dequal/lite'
import type { World } from '../engine'
import { sharesOf } from '../fairness/shares'
import { type Weights, weigherFor } from '../fairness/weights'
import type { GroupState, Occurrence } from '../model'
import { remembering } from '../remembering'
import { overlap, spanOf } from '../rides/bookings'
import { assignCrew } from '../rides/crew'
import { HOUR_MS } from '../time'
import type { RotationTrip } from './board'
import { horizonOf, isPublished } from './horizon'
import { freeDriversFor, type Household, householdsOf } from './households'
import { MOVE_COST, planRotation } from './plan-rotation'
import { crewsFor, type Staffing, staffingOf, turnOn } from './staffing'

/** There and back on each weekday that is planned. */
const SCHOOL_RUN_TRIPS = 100

/** Puts occurrences in the planner's terms, where a family is its place among the households. */
function tripMakerFor(
  group: GroupState,
  households: Household[],
): (occurrence: Occurrence, staffing: Staffing[], clashes: number[]) => RotationTrip {
  const indexes = new Map<unknown, number>(households.map((it, index) => [it.familyId, index]))
  const indexesOf = (members: { familyId: string | undefined }[]): number[] =>
    [...new Set(members.flatMap(({ familyId }) => indexes.get(familyId) ?? []))].sort(
      (a, b) => a - b,
    )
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

  return (occurrence, staffing, clashes) => {
    const settled = indexesOf(staffing.flatMap((it) => it.settled))
    const places = staffing.reduce((sum, it) => sum + it.places, 0)
    const freeDriverOf = freeDriversFor(occurrence)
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
      locked: false,
      direction: occurrence.direction,
      drivers: indexesOf(occurrence.rides.flatMap(({ crew }) => crew)),
      shares: sharesFor(weights, cars),
      canDrive: households.map(
        (it) =>
          (it.canBeAsked || it.familyId in weights) &&
          !it.excused &&
          freeDriverOf(it) !== undefined,
      ),
    }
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

const hasTurns = (group: GroupState, occurrence: Occurrence): boolean =>
  occurrence.rotation ||
  turnOn(group, occurrence) !== undefined ||
  occurrence.rides.some(({ crew }) => crew.some(({ assignedBy }) => assignedBy === 'turn'))

/** Fills the open places on rides with rotation or a standing turn, counting drives already assigned. */
export function rotate(world: World, group: GroupState): void {
  if (!Object.values(group.occurrences).some((it) => hasTurns(group, it))) return
  const households = householdsOf(world, group)
  const occurrences = horizonOf(world, group)
  const clashes = clashesAmong(occurrences)
  const staffings = occurrences.map((it) => staffingOf(group, it, world.now))
  const tripOf = tripMakerFor(group, households)
  const plan = planRotation(
    households.map(({ deficit, tally }) => ({ deficit, lastDroveAt: tally.lastDroveAt })),
    occurrences.map((it, index) => tripOf(it, staffings[index] ?? [], clashes[index] ?? [])),
    // A gap is counted at every trip, so a busy group would otherwise move rides for much less.
    MOVE_COST * Math.max(1, occurrences.length / SCHOOL_RUN_TRIPS),
  )

  // The plan keeps a family off two trips at once, but one adult may drive for two families.
  const booked = staffings.map((staffing) => staffing.flatMap(({ settled }) => settled))
  occurrences.forEach((occurrence, index) => {
    if (!isPublished(group, occurrence, world.now)) return
    const chosen = (plan[index] ?? []).map((family) => households[family] as Household)
    const busyIds: string[] = []
    for (const other of clashes[index] ?? [])
      for (const { userId } of booked[other] ?? []) busyIds.push(userId)
    const crews = crewsFor(group, occurrence, staffings[index] ?? [], chosen, busyIds)
    booked[index] = crews.flat()
    if (occurrence.rides.every((ride, car) => dequal(ride.crew, crews[car]))) return
    world.edit('occurrences', occurrence, (draft) => {
      for (const [car, ride] of draft.rides.entries()) assignCrew(ride, crews[car] ?? [])
    })
  })
}
