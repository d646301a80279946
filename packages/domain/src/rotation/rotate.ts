import { dequal } from 'dequal/lite'
import type { World } from '../engine'
import { type GroupState, type Occurrence, rowsOf } from '../model'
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
  const newcomers = slots.map(({ staffing, bookedIds }, index) => {
    const settled = new Set(staffing.flatMap((it) => it.settled.map(({ familyId }) => familyId)))
    return (plan[index] ?? []).flatMap((family) => {
      const household = households[family] as Household
      if (settled.has(household.familyId)) return []
      const soleDriver = trips[index]?.sharedDrivers?.get(family)
      if (soleDriver) bookedIds.push(soleDriver)
      return { household, soleDriver }
    })
  })

  slots.forEach((slot, index) => {
    const { occurrence, staffing, bookedIds } = slot
    if (!isPublished(group, occurrence, world.now)) return
    const busyIds = busyIdsAt(slot, slots)
    const freeDriverOf = freeDriversFor(occurrence, busyIds)
    const chosen = (newcomers[index] ?? []).flatMap(({ household, soleDriver }) => {
      const userId = soleDriver ?? freeDriverOf(household)
      if (!userId) return []
      bookedIds.push(userId)
      busyIds.add(userId)
      return { userId, familyId: household.familyId }
    })
    const crews = crewsFor(group, occurrence, staffing, chosen)
    if (occurrence.rides.every((ride, car) => dequal(ride.crew, crews[car]))) return
    world.edit('occurrences', occurrence, (draft) => {
      for (const [car, ride] of draft.rides.entries()) assignCrew(ride, crews[car] ?? [])
    })
  })
}
