import { type Change, type Purge, type ScopeKey, specOf, type Table } from '@carpool/domain'
import { chunksOf } from '../db/chunks'
import { insertRows, named, ROWS_A_STATEMENT } from '../db/insert-rows'
import { keptWrite } from '../db/kept-query'
import { encodeRow } from '../db/row-codec'
import { type Db, type StoredRow, untyped } from '../db/schema'

async function updateRow(trx: Db, table: Table, id: string, stored: StoredRow): Promise<void> {
  const names = Object.keys(stored)
  await keptWrite(
    trx,
    `update ${table} ${names}`,
    [id, ...Object.values(stored)],
    ([key, ...values]) =>
      untyped(trx).updateTable(table).set(named(names, values)).where('id', '=', key),
  )
}

/** Deletes, then updates, then inserts, so that a row can take a place that another gives up. */
export async function writeChanges(trx: Db, changes: Change[], purges: Purge[]): Promise<void> {
  const removed = changes.filter(({ after, archived }) => !after && !archived)
  for (const table of new Set(removed.map((it) => it.table))) {
    const ids = removed.filter((it) => it.table === table).map(({ id }) => id)
    for (const chunk of chunksOf(ids, ROWS_A_STATEMENT))
      await keptWrite(trx, `delete ${table}`, chunk, (keys) =>
        untyped(trx).deleteFrom(table).where('id', 'in', keys),
      )
  }
  for (const { table, where } of purges) {
    await untyped(trx)
      .deleteFrom(table)
      .where((is) => is.and({ ...where, archived: 1 }))
      .execute()
  }

  const inserts = new Map<Table, StoredRow[]>()
  for (const { table, id, before, after, archived } of changes) {
    const row = after ?? archived
    if (!row) continue
    const stored = encodeRow(table, row, before)
    if (specOf(table).archives && (archived || !before)) stored.archived = archived ? 1 : 0
    if (before) await updateRow(trx, table, id, stored)
    else {
      const rows = inserts.get(table) ?? []
      rows.push(stored)
      inserts.set(table, rows)
    }
  }
  for (const [table, rows] of inserts) await insertRows(trx, table, rows)
}

/** Stores the last version of each scope. The updates are in the order that they were made. */
export async function writeVersions(
  trx: Db,
  updates: { scope: ScopeKey; version: number }[],
): Promise<void> {
  const rows = updates.map(({ scope, version }) => ({ key: scope, version }))
  // A new scope had no row to lock: if another process made it meanwhile, this insert fails.
  await insertRows(
    trx,
    'scopes',
    rows.filter(({ version }) => version === 1),
  )
  const last = new Map(rows.filter(({ version }) => version > 1).map((row) => [row.key, row]))
  await insertRows(trx, 'scopes', [...last.values()], 'key')
}
