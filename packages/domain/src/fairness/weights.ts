import { familyIn } from '../groups/members'
import { dayHomeOf } from '../homes/homes-of'
import type { GroupState, Occurrence } from '../model'
import { ridingOn } from '../schedule/occurrences'

function countByFamily(
  group: GroupState,
  children: { familyId: string }[],
): Record<string, number> | undefined {
  const weights: Record<string, number> = {}
  for (const { familyId } of children) {
    const family = familyIn(group, familyId)
    const owes = family?.leftAt === null && family.welcomedAt !== null && !family.excused
    if (owes) weights[familyId] = (weights[familyId] ?? 0) + 1
  }
  return Object.keys(weights).length > 0 ? weights : undefined
}

/** How a trip's driving is owed: by each family's regular riders, or by its children on this trip. */
export function weightsFor(group: GroupState, occurrence: Occurrence): Record<string, number> {
  if (occurrence.weights) return occurrence.weights
  const regulars =
    group.info.shareBy === 'children'
      ? Object.values(group.groupChildren)
          .filter((it) => it.regular)
          .map((child) => ({ familyId: dayHomeOf(occurrence, child) }))
      : []
  return (
    countByFamily(group, regulars) ??
    countByFamily(group, ridingOn(occurrence)) ??
    // If nobody else owes it, a drive is its own driver's share, which keeps the books balanced.
    Object.fromEntries(
      occurrence.rides.flatMap(({ crew }) => crew).map(({ familyId }) => [familyId, 1]),
    )
  )
}
