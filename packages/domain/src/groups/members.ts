import {
  finderBy,
  type Group,
  type GroupAdult,
  type GroupChild,
  type GroupFamily,
  type GroupState,
  linkId,
  rowsOf,
} from '../model'
import type { TravelMode } from '../places'

const byFamilyId = finderBy('familyId')
const byChildId = finderBy('childId')

/** The families in the group today, in the order they joined. */
export function currentFamilies(group: GroupState): GroupFamily[] {
  return rowsOf(group.groupFamilies)
    .filter((family) => family.leftAt === null)
    .sort((a, b) => a.joinedAt - b.joinedAt || a.id.localeCompare(b.id))
}

export function familyIn(group: GroupState, familyId: string): GroupFamily | undefined {
  return byFamilyId(group.groupFamilies, familyId)
}

export function childIn(group: GroupState, childId: string): GroupChild | undefined {
  return byChildId(group.groupChildren, childId)
}

export function adultIn(
  group: GroupState,
  { familyId, userId }: { familyId: string; userId: string },
): GroupAdult | undefined {
  return group.groupAdults[linkId(group.id, familyId, userId)]
}

export function adultsOf(group: GroupState, familyIds: string[]): GroupAdult[] {
  const wanted = new Set(familyIds)
  return rowsOf(group.groupAdults).filter((adult) => wanted.has(adult.familyId))
}

export function userIdsOf(group: GroupState, familyIds: string[]): string[] {
  return [...new Set(adultsOf(group, familyIds).map((adult) => adult.userId))]
}

export function welcomedFamilyIds(group: GroupState): string[] {
  return currentFamilies(group)
    .filter((family) => family.welcomedAt !== null)
    .map((family) => family.familyId)
}

export function adultName(group: GroupState, userId: string): string {
  const adult = rowsOf(group.groupAdults).find((it) => it.userId === userId)
  return adult?.name ?? guestNamed(group, userId) ?? 'A former member'
}

function guestNamed(group: GroupState, guestId: string): string | undefined {
  return rowsOf(group.occurrences)
    .flatMap(({ rides }) => rides.flatMap(({ crew }) => crew))
    .find(({ userId }) => userId === guestId)?.guest?.name
}

export function childName(group: GroupState, childId: string): string {
  return childIn(group, childId)?.firstName ?? riderNamed(group, childId) ?? 'A former rider'
}

function riderNamed(group: GroupState, childId: string): string | undefined {
  return rowsOf(group.occurrences)
    .flatMap(({ riders }) => riders)
    .find((it) => it.childId === childId && it.firstName)?.firstName
}

export function travelModeOf(group: GroupState): TravelMode {
  return group.info.type === 'walk' ? 'foot' : 'car'
}

export function organiserIdsIn({ organiserId, coOrganiserIds }: Group): string[] {
  return [organiserId, ...coOrganiserIds]
}

export const organiserIdsOf = (group: GroupState): string[] => organiserIdsIn(group.info)

/** Those who could organise the group: the guardians of its welcomed families. */
export function possibleOrganisers(group: GroupState): GroupAdult[] {
  return adultsOf(group, welcomedFamilyIds(group)).filter((adult) => adult.role !== 'carer')
}

/** Whether the organiser could not organise without this family, though they may work for another. */
export function isOrganisedThrough(group: GroupState, familyId: string): boolean {
  return possibleOrganisers(group).every(
    (adult) => adult.userId !== group.info.organiserId || adult.familyId === familyId,
  )
}
