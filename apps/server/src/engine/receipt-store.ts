import { chunksOf } from '../db/chunks'
import { insertRows } from '../db/insert-rows'
import { keptQuery } from '../db/kept-query'
import type { Db, Schema } from '../db/schema'

export type Receipt = Schema['receipts']

export async function findReceipts(
  db: Db,
  wanted: Pick<Receipt, 'actor' | 'commandId'>[],
): Promise<Receipt[]> {
  if (wanted.length === 0) return []
  const values = wanted.flatMap(({ actor, commandId }) => [actor, commandId])
  return keptQuery(db, 'find receipts', values, (slots) =>
    db
      .selectFrom('receipts')
      .selectAll()
      .where((is) =>
        is.or(chunksOf(slots, 2).map(([actor, commandId]) => is.and({ actor, commandId }))),
      ),
  )
}

export async function saveReceipts(db: Db, receipts: Receipt[]): Promise<void> {
  await insertRows(db, 'receipts', receipts)
}

export async function deleteReceiptsBefore(db: Db, instant: number): Promise<void> {
  await db.deleteFrom('receipts').where('createdAt', '<', instant).execute()
}
