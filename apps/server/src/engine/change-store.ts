import { type Change, type Purge, type ScopeKey, specOf, type Table } from '@carpool/domain'
import { chunksOf } from '../db/chunks'
import { encodeRow } from '../db/row-codec'
import { type Db, type StoredRow, untyped } from '../db/schema'

/** Deletes, then updates, then inserts, so that a row can take a place that another gives up. */
export async function writeChanges(trx: Db, changes: Change[], purges: Purge[]): Promise<void> {
  const db = untyped(trx)
  for (const { table, id, after, archived } of changes) {
    if (!after && !archived) await db.deleteFrom(table).where('id', '=', id).execute()
  }
  for (const { table, where } of purges) {
    await db
      .deleteFrom(table)
      .where((is) => is.and({ ...where, archived: 1 }))
      .execute()
  }

  const inserts = new Map<Table, StoredRow[]>()
  for (const { table, id, before, after, archived } of changes) {
    const row = after ?? archived
    if (!row) continue
    const stored = encodeRow(table, row)
    if (specOf(table).archives) stored.archived = archived ? 1 : 0
    if (before) {
      const old: Record<string, unknown> = before
      const now: Record<string, unknown> = row
      const changed = Object.entries(stored).filter(
        ([name]) => name === 'archived' || old[name] !== now[name],
      )
      await db.updateTable(table).set(Object.fromEntries(changed)).where('id', '=', id).execute()
    } else {
      const rows = inserts.get(table) ?? []
      rows.push(stored)
      inserts.set(table, rows)
    }
  }
  for (const [table, rows] of inserts) {
    for (const chunk of chunksOf(rows)) await db.insertInto(table).values(chunk).execute()
  }
}

export async function writeVersions(
  trx: Db,
  scopes: { scope: ScopeKey; version: number }[],
): Promise<void> {
  const rows = scopes.map(({ scope, version }) => ({ key: scope, version }))
  // A new scope had no row to lock: if another process made it meanwhile, this insert fails.
  for (const chunk of chunksOf(rows.filter(({ version }) => version === 1))) {
    await trx.insertInto('scopes').values(chunk).execute()
  }
  for (const chunk of chunksOf(rows.filter(({ version }) => version > 1))) {
    await trx
      .insertInto('scopes')
      .values(chunk)
      .onConflict((it) =>
        it.column('key').doUpdateSet((to) => ({ version: to.ref('excluded.version') })),
      )
      .execute()
  }
}
