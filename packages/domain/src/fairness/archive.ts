import type { World } from '../engine'
import type { GroupState, Occurrence } from '../model'
import { addToTallies, type Tally } from './ledger'
import { ledgerEntryOf, talliesOf } from './standings'
import { unrecordedDeficits } from './unrecorded'

export function saveTallies(world: World, group: GroupState, tallies: Record<string, Tally>): void {
  for (const family of Object.values(group.groupFamilies)) {
    const tally = tallies[family.familyId]
    if (tally) world.edit('groupFamilies', family, { tally })
  }
}

export function addToHistory(world: World, group: GroupState, occurrences: Occurrence[]): void {
  const unrecorded = unrecordedDeficits(group, occurrences)
  for (const family of Object.values(group.groupFamilies))
    world.edit('groupFamilies', family, { unrecordedDeficit: unrecorded(family) })
  saveTallies(world, group, addToTallies(talliesOf(group), occurrences.map(ledgerEntryOf)))
}
