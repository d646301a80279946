import { childIn } from '../groups/members'
import { type GroupState, type Occurrence, type Rider, rowsOf } from '../model'

type ChildRef = Pick<Rider, 'childId' | 'familyId'>

/** The families in the group that a rider or a listed child belongs to: one, or with two homes both. */
export function homesOf(group: GroupState, { childId, familyId }: ChildRef): string[] {
  const child = childIn(group, childId)
  if (!child?.otherHome) return [familyId]
  return [...new Set([familyId, child.familyId, child.otherHome.familyId])]
}

export function belongsTo(group: GroupState, child: ChildRef, familyIds: string[]): boolean {
  return homesOf(group, child).some((familyId) => familyIds.includes(familyId))
}

/** A trip's riders who belong to these families. Looking a child up is slow, and few have two homes. */
export function ridersOfFamilies(
  group: GroupState,
  { riders }: Occurrence,
  familyIds: string[],
): Rider[] {
  const withTwoHomes = rowsOf(group.groupChildren).filter(({ otherHome }) => otherHome)
  return riders.filter((rider) =>
    withTwoHomes.some(({ childId }) => childId === rider.childId)
      ? belongsTo(group, rider, familyIds)
      : familyIds.includes(rider.familyId),
  )
}

/** The family whose door a trip uses for a listed child, and that the child counts for. */
export function dayHomeOf(occurrence: Occurrence, { childId, familyId }: ChildRef): string {
  return occurrence.dayHomes[childId]?.familyId ?? familyId
}

/** The child has a seat, but at that time is with a home that has not joined the group. */
export function needsDecision(occurrence: Occurrence, rider: Rider): boolean {
  return (
    occurrence.dayHomes[rider.childId]?.seat === 'undecided' &&
    occurrence.cancelledBy === null &&
    rider.state === 'expected' &&
    !rider.withdrawn
  )
}
