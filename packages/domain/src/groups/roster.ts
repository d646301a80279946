import type { World } from '../engine'
import { mergeHomes } from '../homes/merge-homes'
import { type GroupAdult, type GroupChild, type GroupState, linkId, rowsOf } from '../model'
import { childIn, currentFamilies, possibleOrganisers } from './members'

/** The driver still has to call a child in the car by name. */
function keepNameOnRide(world: World, group: GroupState, { childId, firstName }: GroupChild): void {
  for (const occurrence of rowsOf(group.occurrences)) {
    for (const { id } of occurrence.rides.filter(({ status }) => status === 'in_progress')) {
      world.edit('occurrences', occurrence, ({ riders }) => {
        const rider = riders.find((it) => it.childId === childId && it.rideId === id)
        if (rider) rider.firstName = firstName
      })
    }
  }
}

/** Copies into a group what every member may know of its families: names, roles and seats. */
export function syncRoster(world: World, group: GroupState): void {
  const memberships = currentFamilies(group)
  world.need(
    'family',
    memberships.map(({ familyId }) => familyId),
  )
  const families = memberships.map((membership) => {
    const family = world.family(membership.familyId)
    world.edit('groupFamilies', membership, { name: family.info.name })
    return family
  })

  const members = families.flatMap((family) => rowsOf(family.familyMembers))
  world.need(
    'user',
    members.map(({ userId }) => userId),
  )
  const adults = members.map(
    ({ familyId, userId, name, role }): GroupAdult => ({
      id: linkId(group.id, familyId, userId),
      groupId: group.id,
      familyId,
      userId,
      name,
      role,
      seats: world.user(userId).info.seats,
    }),
  )
  world.replace('groupAdults', group.groupAdults, adults)

  const children = families
    .flatMap((family) => rowsOf(family.children))
    .map(
      ({ id, familyId, firstName }): GroupChild => ({
        id: linkId(group.id, id),
        groupId: group.id,
        familyId,
        childId: id,
        firstName,
        regular: childIn(group, id)?.regular ?? false,
        routeStopId: childIn(group, id)?.routeStopId ?? null,
        otherHome: null,
      }),
    )
  const listed = rowsOf(group.groupChildren)
  world.replace('groupChildren', group.groupChildren, mergeHomes(world, group, families, children))
  for (const child of listed)
    if (!childIn(group, child.childId)) keepNameOnRide(world, group, child)

  const coOrganiserIds = group.info.coOrganiserIds.filter(
    (id) =>
      id !== group.info.organiserId && possibleOrganisers(group).some((it) => it.userId === id),
  )
  world.edit('groups', group.info, { coOrganiserIds })
}
