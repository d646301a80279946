import {
  type GroupState,
  parseScopeKey,
  type Row,
  type RowChange,
  rowsOf,
  type ScopeKey,
  type ScopeState,
  specOf,
  type Table,
  tablesIn,
} from '../model'
import { isWelcomed } from './viewer'

/** The adults who hold a group's scope, but have no welcomed family in it. */
export function newcomersIn(key: ScopeKey, state: ScopeState): string[] {
  if (parseScopeKey(key).kind !== 'group' || !state.info) return []
  const group = state as GroupState
  const adults = rowsOf(group.groupAdults)
  const waiting = new Set(adults.map(({ userId }) => userId))
  for (const { userId, familyId } of adults) if (isWelcomed(group, familyId)) waiting.delete(userId)
  return [...waiting]
}

function shownRow(table: Table, row: Row, toNewcomer: boolean): Row {
  const { untilWelcomed } = specOf(table)
  return toNewcomer && untilWelcomed ? { ...row, ...untilWelcomed(row) } : row
}

/** Changes as a device may see them. */
export function shownChanges(changes: RowChange[], toNewcomer: boolean): RowChange[] {
  return changes
    .filter(({ table }) => !specOf(table).secret)
    .map(({ table, id, row }) => ({ table, id, row: row && shownRow(table, row, toNewcomer) }))
}

/** A scope as one adult's devices may see it. */
export function shownState(key: ScopeKey, state: ScopeState, userId: string): ScopeState {
  const toNewcomer = newcomersIn(key, state).includes(userId)
  const shown = { ...state }
  for (const table of tablesIn(parseScopeKey(key).kind)) {
    const { root, secret } = specOf(table)
    if (root) shown.info = state.info && shownRow(table, state.info, toNewcomer)
    else if (secret) shown[table] = {}
    else if (toNewcomer) {
      const rows = Object.values(state[table] ?? {})
      shown[table] = Object.fromEntries(rows.map((row) => [row.id, shownRow(table, row, true)]))
    }
  }
  return shown
}
