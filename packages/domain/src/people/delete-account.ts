import { groupIdsOf } from '../access'
import type { Refusal, World } from '../engine'
import { dissolveGroup, mustHandOver } from '../groups/leaving'
import { possibleOrganisers } from '../groups/members'
import { settle } from '../settle/settle'
import { HAND_OVER_FAMILY, unlink } from './adults'
import { dissolveFamily } from './dissolve-family'

/** Removes an adult and all that is theirs. What others depend on is handed over first, if it can be. */
export function deleteAccount(world: World, userId: string): Refusal | undefined {
  const user = world.findUser(userId)
  if (!user) return undefined

  for (const member of Object.values(user.familyMembers)) {
    const family = world.family(member.familyId)
    for (const group of groupIdsOf(family).map((id) => world.group(id))) {
      if (group.info.organiserId !== userId) continue
      if (possibleOrganisers(group).some((adult) => adult.userId !== userId))
        return mustHandOver(group)
      dissolveGroup(world, group)
    }
    if (member.role !== 'admin') {
      unlink(world, family, member)
      continue
    }
    const hasHeir = Object.values(family.familyMembers).some(({ role }) => role === 'guardian')
    const refusal = hasHeir ? HAND_OVER_FAMILY : dissolveFamily(world, family)
    if (refusal) return refusal
  }

  // Sending a message leaves a read mark, so these are all the groups that they ever wrote in.
  for (const { groupId } of Object.values(user.readMarks)) {
    for (const message of Object.values(world.findGroup(groupId)?.messages ?? {})) {
      if (message.senderId === userId) world.remove('messages', message)
    }
  }
  world.purges.push({ table: 'messages', where: { senderId: userId } })
  world.removeScope('user', userId)
  world.removeScope('inbox', userId)
  return void settle(world)
}
