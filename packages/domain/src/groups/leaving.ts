import { mustBeGuardian, mustOwn, onFamily, onGroup, viewerOf } from '../access'
import { notify } from '../alerts/notify'
import { conflict, type Refusal, type World } from '../engine'
import { field, type GroupState } from '../model'
import { renewGroupInvite } from './invites'
import {
  familyIn,
  isOrganisedThrough,
  organiserIdsOf,
  possibleOrganisers,
  userIdsOf,
} from './members'
import { NO_SUCH_FAMILY } from './membership'
import { syncRoster } from './roster'

const FORMER_FAMILY = 'Former family'

export function mustHandOver(group: GroupState): Refusal {
  return conflict(
    'hand_over_group',
    `Hand ${group.info.name} over to another parent first, from its Members tab.`,
  )
}

export function dissolveGroup(world: World, group: GroupState): void {
  const { name } = group.info
  const userIds = Object.values(group.groupAdults).map((adult) => adult.userId)
  notify(world, userIds, {
    topic: 'people',
    title: `${name} was deleted`,
    body: 'Its rides are off the schedule.',
    urgent: true,
  })
  world.removeScope('group', group.id)
}

/** Takes a family out. If the organiser would go with it, they hand over first, or the group goes too. */
export function takeFamilyOut(
  world: World,
  group: GroupState,
  familyId: string,
): Refusal | undefined {
  const membership = familyIn(group, familyId)
  if (membership?.leftAt !== null) return NO_SUCH_FAMILY
  if (isOrganisedThrough(group, familyId)) {
    if (possibleOrganisers(group).some((adult) => adult.familyId !== familyId))
      return mustHandOver(group)
    return void dissolveGroup(world, group)
  }
  world.edit('groupFamilies', membership, { name: FORMER_FAMILY, leftAt: world.now })
  for (const series of Object.values(group.series)) {
    world.edit('series', series, {
      turns: series.turns.filter((turn) => turn.familyId !== familyId),
    })
  }
  return void syncRoster(world, group)
}

export const leaveGroup = onFamily.command({
  summary: 'Take your family out of a group',
  input: { groupId: field.id },
  offline: 'refuse',
  guard: mustBeGuardian,
  run({ world, family }, { groupId }) {
    const group = world.findGroup(groupId)
    const refusal = group ? takeFamilyOut(world, group, family.id) : NO_SUCH_FAMILY
    if (refusal || !group || !world.findGroup(groupId)) return refusal
    return notify(world, organiserIdsOf(group), {
      topic: 'people',
      title: `${family.info.name} left ${group.info.name}`,
      body: 'Any rides that they were to drive are open again.',
      groupId,
    })
  },
})

export const removeFamily = onGroup.command({
  summary: 'Remove a family from the group, and replace the invite code',
  input: { familyId: field.id },
  offline: 'refuse',
  guard: mustOwn,
  run({ world, group }, { familyId }) {
    if (isOrganisedThrough(group, familyId)) return mustHandOver(group)
    const userIds = userIdsOf(group, [familyId])
    const refusal = takeFamilyOut(world, group, familyId)
    if (refusal) return refusal
    renewGroupInvite(world, group)
    return notify(world, userIds, {
      topic: 'people',
      title: `You're no longer in ${group.info.name}`,
      body: 'The organiser removed your family. Your children are off its rides.',
      urgent: true,
    })
  },
})

/** Whoever loses a group also loses its alerts, sent or not. */
export function forgetLostGroups(world: World): void {
  for (const { before, after } of world.changed('groupAdults')) {
    if (!before || after) continue
    const group = world.findGroup(before.groupId)
    if (group && viewerOf(group, before.userId)) continue
    world.whenAtHand('inbox', before.userId, () => {
      for (const alert of Object.values(world.inbox(before.userId).notifications)) {
        if (alert.groupId === before.groupId) world.remove('notifications', alert)
      }
    })
  }
}
