import { z } from 'zod'
import { anyMember, isWelcomed, onRide, type Viewer, viewerOf } from '../access'
import { isRefusal, type World } from '../engine'
import { childIn, organiserIdsOf, userIdsOf } from '../groups/members'
import { groupPhones } from '../groups/roles'
import { ownChild } from '../homes/custody'
import { homesOf } from '../homes/homes-of'
import { isPresent } from '../links/guests'
import { field, type GroupState, type Occurrence, type Ride } from '../model'
import { place } from '../places'
import { ridersIn } from '../schedule/occurrences'
import { isCrew, isOpen } from './ride-state'
import { DESTINATION_STOP, placesByStop, startOf } from './sites'

/** The families that may see a ride's position and addresses, besides the organisers. */
export function familiesFollowing(group: GroupState, occurrence: Occurrence, ride: Ride): string[] {
  const familyIds = [
    ...ridersIn(occurrence, ride).flatMap((rider) => homesOf(group, rider)),
    ...ride.crew.map(({ familyId }) => familyId),
  ]
  return [...new Set(familyIds)].filter((familyId) => isWelcomed(group, familyId))
}

export function followersOf(group: GroupState, occurrence: Occurrence, ride: Ride): string[] {
  const organisers = organiserIdsOf(group).filter((userId) => viewerOf(group, userId))
  const guests = ride.crew.filter((it) => it.guest && isPresent(group, it)).map((it) => it.userId)
  const families = userIdsOf(group, familiesFollowing(group, occurrence, ride))
  return [...new Set([...families, ...organisers, ...guests])]
}

export function mayFollow(
  group: GroupState,
  viewer: Viewer,
  occurrence: Occurrence,
  ride: Ride,
): boolean {
  return followersOf(group, occurrence, ride).includes(viewer.userId)
}

function phonesFor(
  world: World,
  group: GroupState,
  occurrence: Occurrence,
  ride: Ride,
): Record<string, string> {
  const phones = groupPhones.read(world, { groupId: group.id })
  const userIds = userIdsOf(
    group,
    ridersIn(occurrence, ride).map(({ familyId }) => familyId),
  )
  if (isRefusal(phones)) return {}
  return Object.fromEntries(Object.entries(phones).filter(([userId]) => userIds.includes(userId)))
}

export const rideSheet = onRide.view({
  summary: "A ride's addresses and its children's notes, as far as the caller may see them",
  input: {},
  output: z.object({
    start: place.nullable(),
    /** By stop id. */
    places: z.record(z.string(), place),
    children: z.array(
      z.object({ childId: field.id, notes: z.string(), needsBooster: z.boolean() }),
    ),
    /** For a driver, the numbers of the riders' adults, by user id. A call may work where data does not. */
    phones: z.record(z.string(), z.string()),
  }),
  guard: anyMember,
  read({ world, group, viewer, occurrence, ride }) {
    const current = isOpen(occurrence, world.now) && occurrence.cancelledBy === null
    const follows = current && mayFollow(group, viewer, occurrence, ride)
    const children = ridersIn(occurrence, ride)
      .filter(
        ({ familyId }) =>
          viewer.familyIds.includes(familyId) || (current && isCrew(ride, viewer.userId)),
      )
      .filter(({ childId }) => childIn(group, childId))
      .flatMap(({ familyId, childId }) => {
        const family = world.findFamily(familyId)
        const child = family && ownChild(family, childId)
        return child ? [{ childId, notes: child.notes, needsBooster: child.needsBooster }] : []
      })
    const driverIsIn = ride.crew[0] && isWelcomed(group, ride.crew[0].familyId)
    return {
      start: (follows && driverIsIn && startOf(world, ride)) || null,
      places: follows
        ? placesByStop(world, group, occurrence, ride)
        : { [DESTINATION_STOP]: occurrence.place },
      children,
      phones:
        current && isCrew(ride, world.userId ?? '')
          ? phonesFor(world, group, occurrence, ride)
          : {},
    }
  },
})
