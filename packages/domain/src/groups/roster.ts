import type { World } from '../engine'
import { mergeHomes } from '../homes/merge-homes'
import { type GroupAdult, type GroupChild, type GroupState, linkId } from '../model'
import { childIn, currentFamilies, possibleOrganisers } from './members'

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

  const members = families.flatMap((family) => Object.values(family.familyMembers))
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
    .flatMap((family) => Object.values(family.children))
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
  world.replace('groupChildren', group.groupChildren, mergeHomes(world, group, families, children))

  const coOrganiserIds = group.info.coOrganiserIds.filter(
    (id) =>
      id !== group.info.organiserId && possibleOrganisers(group).some((it) => it.userId === id),
  )
  world.edit('groups', group.info, { coOrganiserIds })
}
