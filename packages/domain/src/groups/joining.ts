import { z } from 'zod'
import { anyMember, groupIdsOf, mustOrganise, onAccount, onFamily, onGroup } from '../access'
import { notify } from '../alerts/notify'
import { isRefusal, overLimit } from '../engine'
import { field, groupType, inviteRow, LIMITS } from '../model'
import { mayTakeOnAGroup, regularChildIds } from './group-commands'
import { inviteCode, liveInvite, renewGroupInvite, UNKNOWN_CODE } from './invites'
import { currentFamilies, familyIn, organiserIdsOf, possibleOrganisers } from './members'
import { admitFamily, NO_SUCH_FAMILY, welcome } from './membership'

export const groupInvite = onGroup.view({
  summary: "The group's invite code, if it has a live one",
  input: {},
  output: z.object({ code: z.string(), expiresAt: field.instant }).nullable(),
  guard: mustOrganise,
  read({ world, group }) {
    const invite = Object.values(group.invites).find(({ expiresAt }) => expiresAt > world.now)
    return invite ? { code: invite.id, expiresAt: invite.expiresAt } : null
  },
})

export const joinGroup = onFamily.command({
  summary: 'Join a group with its code',
  input: {
    code: inviteCode,
    regularChildIds,
  },
  offline: 'refuse',
  guessable: true,
  guard: mayTakeOnAGroup,
  run({ world, family }, { code, regularChildIds }) {
    const invite = liveInvite(world, code)
    if (isRefusal(invite)) return invite
    if (invite.groupId === null) return UNKNOWN_CODE
    const group = world.group(invite.groupId)
    if (groupIdsOf(family).includes(group.id)) return { id: group.id }
    const families = currentFamilies(group).length + 1
    const refusal = overLimit(families, LIMITS.familiesPerGroup, 'families in a group')
    if (refusal) return refusal

    admitFamily(world, group, family.id, regularChildIds)
    notify(world, organiserIdsOf(group), {
      topic: 'people',
      title: `${family.info.name} joined ${group.info.name}`,
      body: 'Welcome them if you know them. Until then they see no addresses or pickup times, and do not drive.',
      groupId: group.id,
    })
    return { id: group.id }
  },
})

export const welcomeFamily = onGroup.command({
  summary: 'Welcome a family that joined, so that it can drive and see stops',
  input: { familyId: field.id },
  offline: 'refuse',
  guard: mustOrganise,
  run({ world, group }, { familyId }) {
    if (familyIn(group, familyId)?.leftAt !== null) return NO_SUCH_FAMILY
    return welcome(world, group, familyId)
  },
})

export const renewInvite = onGroup.command({
  summary: "Replace the group's invite code. The old one stops working",
  input: {},
  offline: 'refuse',
  settles: false,
  guard: mustOrganise,
  run: ({ world, group }) => renewGroupInvite(world, group),
})

export const previewCode = onAccount.view({
  summary: 'What a code would let the caller join',
  input: { code: inviteCode },
  output: z.object({
    kind: inviteRow.shape.kind,
    /** The family that is inviting: for a group, its organiser's. */
    familyName: z.string(),
    /** The child whom a second home is asked to share. */
    childName: z.string().optional(),
    group: z
      .object({ id: field.id, name: z.string(), type: groupType, families: z.number() })
      .nullable(),
  }),
  guessable: true,
  guard: anyMember,
  read({ world }, { code }) {
    const invite = liveInvite(world, code)
    if (isRefusal(invite)) return invite
    const { kind, groupId, familyId, childId } = invite
    if (groupId === null) {
      const { info, children } = world.family(familyId ?? '')
      const childName = children[childId ?? '']?.firstName
      return { kind, familyName: info.name, childName, group: null }
    }
    const group = world.group(groupId)
    const { name, type, organiserId } = group.info
    const organiser = possibleOrganisers(group).find(({ userId }) => userId === organiserId)
    const familyName = familyIn(group, organiser?.familyId ?? '')?.name ?? ''
    return {
      kind,
      familyName,
      group: { id: groupId, name, type, families: currentFamilies(group).length },
    }
  },
})
