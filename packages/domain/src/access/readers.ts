import type { World } from '../engine'
import {
  type FamilyState,
  type GroupState,
  parseScopeKey,
  rowsOf,
  type ScopeKey,
  type ScopeState,
  scopeKey,
  type UserState,
} from '../model'
import { shownState } from './shown'

export function familyIdsOf(user: UserState): string[] {
  return Object.values(user.familyMembers)
    .sort((a, b) => a.joinedAt - b.joinedAt)
    .map((member) => member.familyId)
}

export function groupIdsOf(family: FamilyState): string[] {
  return Object.values(family.groupFamilies)
    .filter((membership) => membership.leftAt === null)
    .map((membership) => membership.groupId)
}

/** The scopes that an adult's devices hold. */
export function scopesReadBy(world: World, userId: string): ScopeKey[] {
  const user = world.findUser(userId)
  if (!user) return []
  const familyIds = familyIdsOf(user)
  world.need('family', familyIds)
  const groupIds = new Set(familyIds.flatMap((familyId) => groupIdsOf(world.family(familyId))))
  return [
    scopeKey('user', userId),
    scopeKey('inbox', userId),
    ...familyIds.map((familyId) => scopeKey('family', familyId)),
    ...[...groupIds].map((groupId) => scopeKey('group', groupId)),
  ]
}

/** The adults who hold a scope: `scopesReadBy` from the other side. */
export function readersOf(key: ScopeKey, state: ScopeState): string[] {
  const { kind, id } = parseScopeKey(key)
  if (kind === 'inbox') return [id]
  if (!state.info) return []
  if (kind === 'user') return [id]
  const adults =
    kind === 'group' ? (state as GroupState).groupAdults : (state as FamilyState).familyMembers
  return [...new Set(rowsOf<{ userId: string }>(adults).map((adult) => adult.userId))]
}

/** An adult's groups, as their devices may see them. */
export function groupsOfUser(world: World, userId: string): GroupState[] {
  const scopes = scopesReadBy(world, userId).map(parseScopeKey)
  const groupIds = scopes.filter(({ kind }) => kind === 'group').map(({ id }) => id)
  world.need('group', groupIds)
  return groupIds
    .map((groupId) => scopeKey('group', groupId))
    .map((key) => shownState(key, world.state(key), userId) as GroupState)
}
