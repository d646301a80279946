import {
  type GroupAdult,
  type GroupChild,
  type GroupFamily,
  type GroupState,
  linkId,
} from '../model'

/** The families in the group today, in the order they joined. */
export function currentFamilies(group: GroupState): GroupFamily[] {
  return Object.values(group.groupFamilies)
    .filter((family) => family.leftAt === null)
    .sort((a, b) => a.joinedAt - b.joinedAt || a.id.localeCompare(b.id))
}

export function familyIn(group: GroupState, familyId: string): GroupFamily | undefined {
  return group.groupFamilies[linkId(group.id, familyId)]
}

export function childIn(group: GroupState, childId: string): GroupChild | undefined {
  return group.groupChildren[linkId(group.id, childId)]
}

export function adultIn(
  group: GroupState,
  { familyId, userId }: { familyId: string; userId: string },
): GroupAdult | undefined {
  return group.groupAdults[linkId(group.id, familyId, userId)]
}

export function adultsOf(group: GroupState, familyIds: string[]): GroupAdult[] {
  return Object.values(group.groupAdults).filter((adult) => familyIds.includes(adult.familyId))
}

export function organiserIdsOf(group: GroupState): string[] {
  return [group.info.organiserId, ...group.info.coOrganiserIds]
}
