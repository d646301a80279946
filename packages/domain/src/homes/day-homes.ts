import type { World } from '../engine'
import { familyIn } from '../groups/members'
import type { Custody, DayHome, GroupChild, GroupState, Occurrence } from '../model'
import { isOpen } from '../rides/ride-state'
import { hasStarted } from '../schedule/occurrences'
import { reachOfChanges } from '../schedule/reach'
import { listedChildIds } from '../schedule/riders'
import { custodyOf, homeAt } from './custody'

function dayHomeFor(
  group: GroupState,
  occurrence: Occurrence,
  child: GroupChild,
  custody: Custody,
): DayHome | undefined {
  const { familyId } = homeAt(custody, occurrence)
  if (familyId === child.familyId) return undefined
  const isListed = listedChildIds(group, occurrence).includes(child.childId)
  // Every member can read this, so it says no more than the stops and the shares need.
  if (child.otherHome) return isListed || child.regular ? { familyId, seat: 'usual' } : undefined
  if (!isListed) return undefined
  const wasKept = occurrence.dayHomes[child.childId]?.seat === 'kept'
  return { familyId: child.familyId, seat: wasKept ? 'kept' : 'undecided' }
}

/** Works out, for each trip to come, which home has each child who has two. */
export function syncDayHomes(
  world: World,
  group: GroupState,
  reach = reachOfChanges(world, group),
): void {
  const shared = Object.values(group.groupChildren).flatMap((child) => {
    const custody = custodyOf(world.family(child.familyId), child.childId)
    return custody ? [{ child, custody }] : []
  })
  for (const occurrence of reach.occurrences()) {
    if (!isOpen(occurrence, world.now)) continue
    // A car on its way keeps its doors, unless one of them has left the group.
    const entries = hasStarted(occurrence)
      ? Object.entries(occurrence.dayHomes).filter(
          ([, { familyId }]) => familyIn(group, familyId)?.leftAt === null,
        )
      : shared.flatMap(({ child, custody }) => {
          const home = dayHomeFor(group, occurrence, child, custody)
          return home ? [[child.childId, home] as const] : []
        })
    world.edit('occurrences', occurrence, { dayHomes: Object.fromEntries(entries) })
  }
}
