import { dayHomeOf } from '../homes/homes-of'
import type { GroupState, Occurrence } from '../model'
import { remembering } from '../remembering'
import { ridingOn } from '../schedule/occurrences'

/** By family id. */
export type Weights = Record<string, number>

/** How each trip's driving is owed: by each family's regular riders, or by its children on that trip. */
export function weigherFor(group: GroupState): (occurrence: Occurrence) => Weights {
  const owing = new Set(
    Object.values(group.groupFamilies)
      .filter(
        ({ leftAt, welcomedAt, excused }) => leftAt === null && welcomedAt !== null && !excused,
      )
      .map(({ familyId }) => familyId),
  )
  const regulars = Object.values(group.groupChildren).filter(
    ({ regular }) => regular && group.info.shareBy === 'children',
  )
  const byDayHomes = remembering<Weights | null>()
  const byRiders = remembering<Weights | null>()

  function countByFamily(familyIds: string[]): Weights | null {
    const counted = familyIds.filter((familyId) => owing.has(familyId))
    const weights: Weights = {}
    for (const familyId of counted) weights[familyId] = (weights[familyId] ?? 0) + 1
    return counted.length > 0 ? weights : null
  }

  function countRiders(occurrence: Occurrence): Weights | null {
    const familyIds = ridingOn(occurrence).map(({ familyId }) => familyId)
    return byRiders(familyIds.join(), () => countByFamily(familyIds))
  }

  return (occurrence) =>
    occurrence.weights ??
    byDayHomes(JSON.stringify(occurrence.dayHomes), () =>
      countByFamily(regulars.map((child) => dayHomeOf(occurrence, child))),
    ) ??
    countRiders(occurrence) ??
    // If nobody else owes it, a drive is its own driver's share, which keeps the books balanced.
    Object.fromEntries(
      occurrence.rides.flatMap(({ crew }) => crew).map(({ familyId }) => [familyId, 1]),
    )
}
