import type { Notification } from '@carpool/domain'
import { insertRows } from '../../db/insert-rows'
import { keptQuery } from '../../db/kept-query'
import { decodeRow, rowText } from '../../db/row-codec'
import { type Db, type Schema, untyped } from '../../db/schema'

export type Delivery = Schema['deliveries']

export async function addDeliveries(db: Db, deliveries: Delivery[]): Promise<void> {
  await insertRows(db, 'deliveries', deliveries)
}

/** Takes what is due by putting it off: if this process dies, it comes due again. */
export async function claimDeliveries(
  db: Db,
  now: number,
  until: number,
  limit: number,
): Promise<Delivery[]> {
  const due = await keptQuery(db, 'deliveries due', [now, limit], ([by, most]) =>
    db.selectFrom('deliveries').select('id').where('dueAt', '<=', by).orderBy('dueAt').limit(most),
  )
  if (due.length === 0) return []
  return (
    db
      .updateTable('deliveries')
      .set({ dueAt: until })
      .where(
        'id',
        'in',
        due.map(({ id }) => id),
      )
      // Tested again here, or two processes could both take a row.
      .where('dueAt', '<=', now)
      .returningAll()
      .execute()
  )
}

/** Finishes claimed deliveries, except those given a next step. */
export async function settleDeliveries(
  db: Db,
  claimed: Delivery[],
  next: Delivery[],
): Promise<void> {
  if (claimed.length === 0) return
  await db.transaction().execute(async (trx) => {
    await trx
      .deleteFrom('deliveries')
      .where(
        'id',
        'in',
        claimed.map(({ id }) => id),
      )
      .execute()
    await addDeliveries(trx, next)
  })
}

export async function notificationsById(db: Db, ids: string[]): Promise<Map<string, Notification>> {
  const rows = await untyped(db)
    .selectFrom('notifications')
    .select(rowText(db, 'notifications'))
    .where('id', 'in', ids)
    .execute()
  return new Map(rows.map(decodeRow<'notifications'>).map((alert) => [alert.id, alert]))
}

export async function emailsById(db: Db, userIds: string[]): Promise<Map<string, string>> {
  const rows = await db
    .selectFrom('users')
    .select(['id', 'email'])
    .where('id', 'in', userIds)
    .execute()
  return new Map(rows.map(({ id, email }) => [id, email]))
}
