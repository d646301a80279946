import {
  emptyState,
  parseScopeKey,
  type ScopeKey,
  type ScopeKind,
  type ScopeState,
  scopeKey,
  specOf,
  tablesIn,
} from '@carpool/domain'
import { chunksOf } from '../db/chunks'
import { keptQuery } from '../db/kept-query'
import { decodeRow, rowText } from '../db/row-codec'
import { type Db, untyped } from '../db/schema'

/** Each number of keys is a statement of its own, so this bounds how many there are to keep. */
const KEYS_A_STATEMENT = 100

/** A scope that was never written has version 0. */
export interface Scope {
  version: number
  state: ScopeState
}

export async function readVersions(
  db: Db,
  keys: ScopeKey[],
  lock = false,
): Promise<Map<string, number>> {
  const versions = new Map<string, number>()
  // Locks are taken in one order everywhere.
  for (const chunk of chunksOf(lock ? [...keys].sort() : keys, KEYS_A_STATEMENT)) {
    const rows = await keptQuery(db, `versions ${lock}`, chunk, (slots) =>
      db
        .selectFrom('scopes')
        .select(['key', 'version'])
        .where('key', 'in', slots)
        .$if(lock, (query) => query.orderBy('key').forUpdate()),
    )
    for (const { key, version } of rows) versions.set(key, version)
  }
  return versions
}

async function fill(
  db: Db,
  kind: ScopeKind,
  ids: string[],
  scopes: Map<ScopeKey, Scope>,
): Promise<void> {
  const states = new Map<unknown, ScopeState | undefined>(
    ids.map((id) => [id, scopes.get(scopeKey(kind, id))?.state]),
  )
  for (const table of tablesIn(kind)) {
    const spec = specOf(table)
    for (const column of spec.in[kind] ?? []) {
      const stored = await keptQuery(db, `fill ${table} ${column}`, ids, (slots) =>
        untyped(db)
          .selectFrom(table)
          .select(rowText(db, table))
          .where(column, 'in', slots)
          .$if(spec.archives === true, (query) => query.where('archived', '=', 0)),
      )
      for (const row of stored.map(decodeRow)) {
        const state = states.get((row as Record<string, unknown>)[column])
        const rows = state?.[table]
        if (rows) rows[row.id] = row
        else if (state) state.info = row
      }
    }
  }
}

/** Versions are read first, so a scope that changes meanwhile fails its next version check. */
export async function loadScopes(db: Db, keys: ScopeKey[]): Promise<Map<ScopeKey, Scope>> {
  const versions = await readVersions(db, keys)
  const scopes = new Map(
    keys.map((key) => [key, { version: versions.get(key) ?? 0, state: emptyState(key) }]),
  )
  const stored = [...scopes.keys()].filter((key) => versions.has(key)).map(parseScopeKey)
  for (const kind of new Set(stored.map((scope) => scope.kind))) {
    const ids = stored.filter((scope) => scope.kind === kind).map((scope) => scope.id)
    for (const chunk of chunksOf(ids, KEYS_A_STATEMENT)) await fill(db, kind, chunk, scopes)
  }
  return scopes
}
