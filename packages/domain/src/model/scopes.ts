import { remembering } from '../remembering'
import { type Row, type ScopeKind, specOf, TABLE_NAMES, type TABLES, type Table } from './tables'

/** A scope is the unit of locking, versioning and sync: one user, inbox, family or group. */
export type ScopeKey = `${ScopeKind}:${string}`

export type Rows<T extends Table> = Readonly<Record<string, Row<T>>>

type TablesIn<Kind extends ScopeKind> = {
  [T in Table]: (typeof TABLES)[T] extends { root: true }
    ? never
    : Kind extends keyof (typeof TABLES)[T]['in']
      ? T
      : never
}[Table]

type StateOf<Kind extends ScopeKind> = { readonly id: string } & {
  readonly [T in TablesIn<Kind>]: Rows<T>
}

export type UserState = StateOf<'user'> & { readonly info: Row<'users'> }
export type FamilyState = StateOf<'family'> & { readonly info: Row<'families'> }
export type GroupState = StateOf<'group'> & { readonly info: Row<'groups'> }
export type InboxState = StateOf<'inbox'>
export type KeyState = StateOf<'key'>

/** Any scope's state. `info` is null before the scope is made and after it is deleted. */
export type ScopeState = { id: string; info: Row | null } & { [T in Table]?: Record<string, Row> }

/** A row as it now stands in a scope, or null if it has left. */
export interface RowChange {
  table: Table
  id: string
  row: Row | null
}

export function scopeKey(kind: ScopeKind, id: string): ScopeKey {
  return `${kind}:${id}`
}

export function parseScopeKey(key: ScopeKey): { kind: ScopeKind; id: string } {
  const colon = key.indexOf(':')
  return { kind: key.slice(0, colon) as ScopeKind, id: key.slice(colon + 1) }
}

const tablesByKind = remembering<Table[]>()

export function tablesIn(kind: ScopeKind): readonly Table[] {
  return tablesByKind(kind, () => TABLE_NAMES.filter((table) => kind in specOf(table).in))
}

const HOLDING_COLUMNS = new Map(
  TABLE_NAMES.map((table) => [
    table,
    Object.entries(specOf(table).in).flatMap(([kind, names]) =>
      names.map((name) => ({ kind: kind as ScopeKind, name })),
    ),
  ]),
)

export function holdersOf(table: Table, row: Row): { kind: ScopeKind; id: string }[] {
  const columns: Record<string, unknown> = row
  const holders = []
  for (const { kind, name } of HOLDING_COLUMNS.get(table) ?? []) {
    const id = columns[name]
    if (typeof id === 'string') holders.push({ kind, id })
  }
  return holders
}

export function scopesHolding(table: Table, row: Row): ScopeKey[] {
  return holdersOf(table, row).map(({ kind, id }) => scopeKey(kind, id))
}

const MAX_MENDED_ROWS = 500

const lists = new WeakMap<object, readonly unknown[]>()

/** `Object.values`, kept until the table changes. Listing a large one afresh at each step is slow. */
export function rowsOf<Value>(rows: Readonly<Record<string, Value>>): readonly Value[] {
  let list = lists.get(rows)
  if (!list) {
    list = Object.values(rows)
    lists.set(rows, list)
  }
  return list as readonly Value[]
}

/** Finds a table's row by a column that tells them apart, which is quicker than making its id. */
export function finderBy<Column extends string>(
  column: Column,
): <Value extends Record<Column, string>>(
  rows: Readonly<Record<string, Value>>,
  key: string,
) => Value | undefined {
  const indexes = new WeakMap<object, Map<string, unknown>>()
  return (rows, key) => {
    const list = rowsOf(rows)
    let index = indexes.get(list)
    if (!index) {
      index = new Map(list.map((row) => [row[column], row]))
      indexes.set(list, index)
    }
    return index.get(key) as (typeof list)[number] | undefined
  }
}

// With no prototype it is a hash table from the start. A spread would make a class for each set of ids.
function copyOf(rows: Record<string, Row> = {}): Record<string, Row> {
  const copy: Record<string, Row> = Object.create(null)
  for (const row of rowsOf(rows)) copy[row.id] = row
  lists.set(copy, rowsOf(rows))
  return copy
}

/** Mending a list is quicker than making it afresh, unless it is long and many rows change. */
function relist(rows: object, before: Row | undefined, after: Row | null): void {
  const old = lists.get(rows)
  if (!old || old.length > MAX_MENDED_ROWS) return void lists.delete(rows)
  const list = old.slice()
  list.splice(before ? old.indexOf(before) : old.length, 1, ...(after ? [after] : []))
  lists.set(rows, list)
}

export function emptyState(key: ScopeKey): ScopeState {
  const { kind, id } = parseScopeKey(key)
  const state: ScopeState = { id, info: null }
  for (const table of tablesIn(kind)) if (!specOf(table).root) state[table] = Object.create(null)
  return state
}

/** The state after the changes. Tables and rows that they do not touch keep their identity. */
export function applyChanges(state: ScopeState, changes: RowChange[]): ScopeState {
  const next = { ...state }
  for (const change of changes) writeRow(next, state, change)
  return next
}

/** Changes `copy` in place, cloning a table first if it is still shared with `original`. */
export function writeRow(copy: ScopeState, original: ScopeState, change: RowChange): void {
  const { table, id, row } = change
  if (specOf(table).root) {
    copy.info = row
    return
  }
  const rows =
    (copy[table] === original[table] ? undefined : copy[table]) ?? copyOf(original[table])
  relist(rows, rows[id], row)
  if (row) rows[id] = row
  else delete rows[id]
  copy[table] = rows
}
