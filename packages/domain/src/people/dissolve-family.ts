import { groupIdsOf } from '../access'
import { notify } from '../alerts/notify'
import type { Refusal, World } from '../engine'
import { takeFamilyOut } from '../groups/leaving'
import type { FamilyState } from '../model'

export function dissolveFamily(world: World, family: FamilyState): Refusal | undefined {
  for (const groupId of groupIdsOf(family)) {
    const refusal = takeFamilyOut(world, world.group(groupId), family.id)
    if (refusal) return refusal
  }
  notify(
    world,
    Object.values(family.familyMembers).map(({ userId }) => userId),
    {
      topic: 'people',
      title: `The ${family.info.name} family was deleted`,
      body: 'Its children are off every ride.',
      urgent: true,
    },
  )
  // Its place in each group stays, nameless, to keep the other families' numbers as they are.
  return void world.removeScope('family', family.id, ['groupFamilies'])
}
