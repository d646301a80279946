import { isImminent } from '../alerts/about-ride'
import { missing, type World } from '../engine'
import { EMPTY_TALLY } from '../fairness/ledger'
import { type GroupState, linkId, rowsOf } from '../model'
import { childIn, familyIn } from './members'
import { syncRoster } from './roster'

export const NO_SUCH_FAMILY = missing('no_such_family', 'That family is no longer in this group.')

/** Puts a family in a group. One that comes back takes up its old tally. */
export function admitFamily(
  world: World,
  group: GroupState,
  familyId: string,
  regularChildIds?: string[],
): void {
  const family = world.family(familyId)
  world.put('groupFamilies', {
    id: linkId(group.id, familyId),
    groupId: group.id,
    familyId,
    name: family.info.name,
    joinedAt: world.now,
    welcomedAt: null,
    leftAt: null,
    excused: false,
    tally: familyIn(group, familyId)?.tally ?? EMPTY_TALLY,
    unrecordedDeficit: 0,
  })
  syncRoster(world, group)
  for (const childId of Object.keys(family.children)) {
    const child = childIn(group, childId)
    const regular = regularChildIds?.includes(childId) ?? true
    if (child) world.edit('groupChildren', child, { regular })
  }
}

/** Its children were seated heedless of their doors, so their seats become drafts again. */
export function welcome(world: World, group: GroupState, familyId: string): void {
  const family = familyIn(group, familyId)
  if (family?.welcomedAt !== null) return
  world.edit('groupFamilies', family, { welcomedAt: world.now })
  for (const occurrence of rowsOf(group.occurrences)) {
    if (occurrence.rides.length === 1 || isImminent(occurrence, world.now)) continue
    world.edit('occurrences', occurrence, ({ riders }) => {
      for (const it of riders)
        if (it.familyId === familyId && it.seatedBy === 'plan') it.seatedBy = null
    })
  }
}

/** A child who is put on a repeating trip rides regularly. */
export function makeRegular(world: World, group: GroupState, childIds: string[]): void {
  for (const child of childIds.flatMap((childId) => childIn(group, childId) ?? [])) {
    world.edit('groupChildren', child, { regular: true })
  }
}
