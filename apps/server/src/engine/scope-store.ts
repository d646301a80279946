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
import { keptQuery, keptWrite } from '../db/kept-query'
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

export async function groupsToTend(db: Db, now: number, limit: number): Promise<string[]> {
  const rows = await db
    .selectFrom('scopes')
    .select('key')
    .where('tendAt', '<=', now)
    .orderBy('tendAt')
    .limit(limit)
    .execute()
  return rows.map(({ key }) => parseScopeKey(key as ScopeKey).id)
}

export async function setTendAt(db: Db, groupId: string, tendAt: number | null): Promise<void> {
  await keptWrite(db, 'set tendAt', [scopeKey('group', groupId), tendAt], ([key, at]) =>
    db.updateTable('scopes').set({ tendAt: at }).where('key', '=', key),
  )
}

/** Brings a group's next tending forward. Only tending itself puts it later. */
export async function tendBy(db: Db, groupId: string, tendAt: number): Promise<void> {
  await keptWrite(db, 'tend by', [scopeKey('group', groupId), tendAt], ([key, at]) =>
    db
      .updateTable('scopes')
      .set({ tendAt: at })
      .where('key', '=', key)
      .where((is) => is.or([is('tendAt', 'is', null), is('tendAt', '>', at)])),
  )
}
