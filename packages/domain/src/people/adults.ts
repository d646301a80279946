import { z } from 'zod'
import { anyMember, groupIdsOf, mustBeAdmin, mustBeGuardian, onAccount, onFamily } from '../access'
import { notify } from '../alerts/notify'
import { conflict, forbidden, invalid, isRefusal, missing, overLimit, type World } from '../engine'
import { inviteCode, issueInvite, liveInvite, UNKNOWN_CODE } from '../groups/invites'
import { isOrganisedThrough } from '../groups/members'
import { type FamilyMember, type FamilyState, field, LIMITS, linkId } from '../model'
import { addFamilyMember } from './family-members'

const NO_SUCH_ADULT = missing('no_such_adult', 'That person is no longer in this family.')
export const HAND_OVER_FAMILY = conflict(
  'hand_over_family',
  'Make another guardian the admin of your family first.',
)

export function unlink(world: World, family: FamilyState, member: FamilyMember): void {
  world.remove('familyMembers', member)
  if (family.info.usualDriverId === member.userId)
    world.edit('families', family.info, { usualDriverId: null })
  // They may have seen the codes that are out.
  for (const invite of Object.values(family.invites)) world.remove('invites', invite)

  const admin = Object.values(family.familyMembers).find(({ role }) => role === 'admin')
  for (const group of groupIdsOf(family).map((id) => world.group(id))) {
    if (admin && group.info.organiserId === member.userId && isOrganisedThrough(group, family.id)) {
      world.edit('groups', group.info, { organiserId: admin.userId })
    }
  }
}

export const inviteAdult = onFamily.command({
  summary: 'Make a code that lets one guardian or carer into the family. The answer is the code',
  input: { role: z.enum(['guardian', 'carer']) },
  offline: 'refuse',
  settles: false,
  guard: mustBeGuardian,
  run({ world, family }, { role }) {
    const newestFirst = Object.values(family.invites).sort((a, b) => b.expiresAt - a.expiresAt)
    for (const old of newestFirst.slice(LIMITS.codesPerFamily - 1)) world.remove('invites', old)
    return { id: issueInvite(world, { kind: role, familyId: family.id }).id }
  },
})

export const joinFamily = onAccount.command({
  summary: 'Join a family with a code, which then stops working',
  input: { code: inviteCode },
  offline: 'refuse',
  guessable: true,
  guard: anyMember,
  run({ world, user }, { code }) {
    const invite = liveInvite(world, code)
    if (isRefusal(invite)) return invite
    if (invite.familyId === null || invite.kind === 'group' || invite.kind === 'home')
      return UNKNOWN_CODE
    const family = world.family(invite.familyId)
    const members = Object.values(family.familyMembers)
    if (members.some(({ userId }) => userId === user.id)) return { id: family.id }
    const refusal =
      overLimit(members.length + 1, LIMITS.adultsPerFamily, 'adults in a family') ??
      overLimit(
        Object.keys(user.familyMembers).length + 1,
        LIMITS.familiesPerAdult,
        'families for one adult',
      )
    if (refusal) return refusal

    world.remove('invites', invite)
    addFamilyMember(world, family.id, user.info, invite.kind)
    notify(
      world,
      members.map(({ userId }) => userId),
      {
        topic: 'people',
        title: `${user.info.displayName} joined your family`,
        body: "They can see your children's rides. You can unlink them in Settings.",
        urgent: true,
      },
    )
    return { id: family.id }
  },
})

export const unlinkAdult = onFamily.command({
  summary: 'Leave a family, or unlink someone: the admin may unlink anyone, and a guardian a carer',
  input: { userId: field.id },
  offline: 'refuse',
  guard: anyMember,
  run({ world, family, member: me }, { userId }) {
    const member = family.familyMembers[linkId(family.id, userId)]
    if (!member) return NO_SUCH_ADULT
    if (!mayUnlink(me, member)) {
      return member.id === me.id
        ? HAND_OVER_FAMILY
        : forbidden('admin_only', "Only the family's admin can do that.")
    }
    return unlink(world, family, member)
  },
})

export function mayUnlink(me: FamilyMember, other: FamilyMember): boolean {
  if (other.role === 'admin') return false
  return (
    other.id === me.id || me.role === 'admin' || (me.role === 'guardian' && other.role === 'carer')
  )
}

export const handOverFamily = onFamily.command({
  summary: "Make another guardian the family's admin",
  input: { userId: field.id },
  offline: 'refuse',
  guard: mustBeAdmin,
  run({ world, family, member: me }, { userId }) {
    const heir = family.familyMembers[linkId(family.id, userId)]
    if (heir?.role !== 'guardian')
      return invalid('userId', 'Only another guardian can be the admin.')
    world.edit('familyMembers', me, { role: 'guardian' })
    return void world.edit('familyMembers', heir, { role: 'admin' })
  },
})
