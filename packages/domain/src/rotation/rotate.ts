import { dequal } from 'dequal/lite'
import type { World } from '../engine'
import { gather } from '../gather'
import { type CrewMember, type GroupState, type Occurrence, type Ride, rowsOf } from '../model'
import { assignCrew } from '../rides/crew'
import { isPublished } from './horizon'
import { freeDriversFor, type Household, householdsOf, openingOf } from './households'
import { MOVE_COST, planRotation } from './plan-rotation'
import { busyIdsAt, slotsOf, tripsOf } from './slots'
import { crewsFor, turnOn } from './staffing'

/** There and back on each weekday that is planned. */
const SCHOOL_RUN_TRIPS = 100

const hasTurns = (group: GroupState, occurrence: Occurrence): boolean =>
  occurrence.rotation ||
  turnOn(group, occurrence) !== undefined ||
  occurrence.rides.some(({ crew }) => crew.some(({ assignedBy }) => assignedBy === 'turn'))

function withCrew(ride: Ride, crew: CrewMember[]): Ride {
  if (dequal(ride.crew, crew)) return ride
  const changed = { ...ride }
  assignCrew(changed, crew)
  return changed
}

/** Fills the open places on rides with rotation or a standing turn, counting drives already assigned. */
export function rotate(world: World, group: GroupState): void {
  if (!rowsOf(group.occurrences).some((it) => hasTurns(group, it))) return
  const households = householdsOf(world, group)
  const slots = slotsOf(world, group)
  const trips = tripsOf(group, households, slots)
  const plan = planRotation(
    openingOf(
      group,
      households,
      slots.map(({ occurrence }) => occurrence),
      world.now,
    ),
    trips,
    // A gap is counted at every trip, so a busy group would otherwise move rides for much less.
    MOVE_COST * Math.max(1, trips.length / SCHOOL_RUN_TRIPS),
  )

  // An adult whom one family cannot do without is kept from a family that has a choice.
  const newcomers = slots.map(({ settled, bookedIds }, index) =>
    gather(plan[index] ?? [], (family) => {
      const household = households[family] as Household
      if (settled.some(({ familyId }) => familyId === household.familyId)) return []
      const soleDriver = trips[index]?.sharedDrivers?.get(family)
      if (soleDriver) bookedIds.push(soleDriver)
      return [{ household, soleDriver }]
    }),
  )

  slots.forEach((slot, index) => {
    const { occurrence, staffing, bookedIds } = slot
    if (!isPublished(group, occurrence, world.now)) return
    const busyIds = busyIdsAt(slot, slots)
    const freeDriverOf = freeDriversFor(occurrence, busyIds)
    const chosen = gather(newcomers[index] ?? [], ({ household, soleDriver }) => {
      const userId = soleDriver ?? freeDriverOf(household)
      if (!userId) return []
      bookedIds.push(userId)
      busyIds.add(userId)
      return [{ userId, familyId: household.familyId }]
    })
    const crews = crewsFor(group, occurrence, staffing, chosen)
    const rides = occurrence.rides.map((ride, car) => withCrew(ride, crews[car] ?? []))
    if (!dequal(rides, occurrence.rides)) world.edit('occurrences', occurrence, { rides })
  })
}
