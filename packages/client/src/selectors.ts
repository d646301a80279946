import {
  type AgendaItem,
  agendaItem,
  type FamilyState,
  familyIdsOf,
  type GroupState,
  groupIdsOf,
  type InboxState,
  type Notification,
  type RideIds,
  scopeKey,
  type UserState,
  viewerOf,
} from '@carpool/domain'
import type { ClientState } from './state'

/** Undefined until the first snapshot has arrived. */
export function selectUser({ scopes, account }: ClientState): UserState | undefined {
  const user = account ? scopes[scopeKey('user', account.id)] : undefined
  return user?.info ? (user as UserState) : undefined
}

/** The newest come first. */
export function selectAlerts({ scopes, account }: ClientState): Notification[] {
  const inbox = account && (scopes[scopeKey('inbox', account.id)] as InboxState | undefined)
  return Object.values(inbox?.notifications ?? {})
    .reverse()
    .sort((a, b) => b.createdAt - a.createdAt)
}

export function selectFamilies(state: ClientState): FamilyState[] {
  const user = selectUser(state)
  const families = (user ? familyIdsOf(user) : []).map((id) => state.scopes[scopeKey('family', id)])
  return families.filter((family) => family?.info) as FamilyState[]
}

export function selectGroups(state: ClientState): GroupState[] {
  const groupIds = [...new Set(selectFamilies(state).flatMap(groupIdsOf))]
  const groups = groupIds
    .map((id) => state.scopes[scopeKey('group', id)])
    .filter((group) => group?.info) as GroupState[]
  return groups.sort((a, b) => a.info.createdAt - b.info.createdAt)
}

export function selectRide(state: ClientState, ids: RideIds): AgendaItem | undefined {
  const group = state.scopes[scopeKey('group', ids.groupId)] as GroupState | undefined
  const viewer = group?.info && viewerOf(group, state.account?.id ?? '')
  const occurrence = group?.occurrences[ids.occurrenceId]
  return group && viewer && occurrence && agendaItem(group, viewer, occurrence, ids.rideId)
}

export function selectRunningRide(state: ClientState, ids: RideIds): AgendaItem | undefined {
  const item = selectRide(state, ids)
  return item?.ride.id === ids.rideId && item.ride.status === 'in_progress' ? item : undefined
}
