import { z } from 'zod'
import { missing, type Refusal, type World } from '../engine'
import type { GroupState, Invite } from '../model'
import { DAY_MS } from '../time'

/** No 0, O, 1, I or L, which people mistake for each other. */
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ'
const CODE_LENGTH = 6
const CODE_LIFETIME_MS = 14 * DAY_MS

export const inviteCode = z
  .string('Enter the 6-character code.')
  .overwrite((typed) => typed.toUpperCase().replace(/[\s\p{Pd}]/gu, ''))
  .regex(/^[A-Z0-9]{6}$/, 'Enter the 6-character code.')

export const UNKNOWN_CODE = missing(
  'unknown_code',
  "That code doesn't work. Check it, or ask for a new one.",
)

function unusedCode(world: World): string {
  const digest = world.server.digest(world.newId())
  const code = Array.from({ length: CODE_LENGTH }, (_, index) => {
    const number = Number.parseInt(digest.slice(index * 8, index * 8 + 8), 16)
    return CODE_ALPHABET[number % CODE_ALPHABET.length]
  }).join('')
  return world.key(code).invites[code] ? unusedCode(world) : code
}

export function issueInvite(
  world: World,
  to: Pick<Invite, 'kind'> & Partial<Pick<Invite, 'groupId' | 'familyId' | 'childId'>>,
): Invite {
  const invite = {
    groupId: null,
    familyId: null,
    childId: null,
    ...to,
    id: unusedCode(world),
    expiresAt: world.now + CODE_LIFETIME_MS,
  }
  world.add('invites', invite)
  return invite
}

export function liveInvite(world: World, code: string): Invite | Refusal {
  const invite = world.key(code).invites[code]
  return invite && invite.expiresAt > world.now ? invite : UNKNOWN_CODE
}

export function renewGroupInvite(world: World, group: GroupState): void {
  for (const old of Object.values(group.invites)) world.remove('invites', old)
  issueInvite(world, { kind: 'group', groupId: group.id })
}
