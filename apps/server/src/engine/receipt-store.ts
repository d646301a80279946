import type { Db, Schema } from '../db/schema'

export type Receipt = Schema['receipts']

export async function findReceipts(
  db: Db,
  wanted: Pick<Receipt, 'actor' | 'commandId'>[],
): Promise<Receipt[]> {
  if (wanted.length === 0) return []
  return db
    .selectFrom('receipts')
    .selectAll()
    .where((is) => is.or(wanted.map(({ actor, commandId }) => is.and({ actor, commandId }))))
    .execute()
}

export async function saveReceipts(db: Db, receipts: Receipt[]): Promise<void> {
  if (receipts.length > 0) await db.insertInto('receipts').values(receipts).execute()
}

export async function deleteReceiptsBefore(db: Db, instant: number): Promise<void> {
  await db.deleteFrom('receipts').where('createdAt', '<', instant).execute()
}
