import { gather } from '../gather'
import { adultsNeeded } from '../groups/walking-route'
import type { CrewMember, GroupState, Occurrence, Ride } from '../model'
import { spanOf } from '../rides/bookings'
import { seriesOf } from '../schedule/occurrences'
import { DAY_MS, weekdayOf } from '../time'

const CALM_MS = 7 * DAY_MS

/** A ride as rotation sees it: who stays on it, and how many places it may fill. */
export interface Staffing {
  ride: Ride
  settled: CrewMember[]
  places: number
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

/** The family with a standing turn on this trip. */
export function turnOn(group: GroupState, occurrence: Occurrence): string | undefined {
  return seriesOf(group, occurrence)?.turns.find(
    ({ weekday }) => weekday === weekdayOf(occurrence.originalDate),
  )?.familyId
}

export function staffingOf(group: GroupState, occurrence: Occurrence, now: number): Staffing[] {
  const needed = adultsNeeded(group, occurrence)
  const isOver = now >= spanOf(occurrence).endsAt
  return occurrence.rides.map((ride) => {
    // Someone who goes along on a walk comes on top of the others, and frees none of them.
    const hasExtra =
      ride.crew.length > needed && ride.crew.some(({ assignedBy }) => assignedBy === 'hand')
    if (ride.status !== 'scheduled' || isOver || hasExtra)
      return { ride, settled: ride.crew, places: 0 }
    const settled = ride.crew.filter((member) => isSettled(occurrence, member, now))
    return { ride, settled, places: Math.max(0, needed - settled.length) }
  })
}

/** Shares the chosen adults among a trip's rides. Whoever is on one already keeps their place in it. */
export function crewsFor(
  group: GroupState,
  occurrence: Occurrence,
  staffing: Staffing[],
  chosen: Pick<CrewMember, 'userId' | 'familyId'>[],
): CrewMember[][] {
  const cars = staffing.map(({ ride, settled, places }) => ({ ride, crew: [...settled], places }))
  const present = gather(cars, ({ ride }) => ride.crew).map(({ familyId }) => familyId)
  const staying = chosen.filter(({ familyId }) => present.includes(familyId))
  const joining = chosen.filter((it) => !staying.includes(it))
  const turn = turnOn(group, occurrence)

  for (const { userId, familyId } of staying.concat(joining)) {
    const car =
      cars.find((it) => it.places > 0 && it.ride.crew.some((was) => was.familyId === familyId)) ??
      cars.find(({ places }) => places > 0)
    if (!car) continue
    const assignedBy = turn === familyId ? 'turn' : 'rotation'
    car.crew.push({ userId, familyId, assignedBy, confirmedAt: null, coverAskedAt: null })
    car.places--
  }
  return cars.map(({ ride, crew }) => {
    if (crew.length < 2) return crew
    const order = [...ride.crew, ...crew].map(({ familyId }) => familyId)
    return crew.sort((a, b) => order.indexOf(a.familyId) - order.indexOf(b.familyId))
  })
}
