import type { Notification } from '@carpool/domain'
import { sql } from 'kysely'
import { chunksOf } from '../../db/chunks'
import { insertRows, ROWS_A_STATEMENT } from '../../db/insert-rows'
import { keptQuery, keptWrite } from '../../db/kept-query'
import { decodeRow, rowText } from '../../db/row-codec'
import { type Db, type Schema, untyped } from '../../db/schema'

export type Delivery = Schema['deliveries']

/** One for each device that has a push address. The alerts must be stored already. */
export async function addPushDeliveries(db: Db, alerts: Notification[]): Promise<void> {
  const ids = alerts.map(({ id }) => id)
  for (const chunk of chunksOf(ids, ROWS_A_STATEMENT)) {
    await keptWrite(db, 'add push deliveries', chunk, (slots) => ({
      compile: () =>
        sql`
          insert into deliveries (id, user_id, notification_id, device_id, step, due_at)
          select alert.id || device.id, alert.user_id, alert.id, device.id, 'send', alert.deliver_at
          from notifications alert join devices device on device.user_id = alert.user_id
          where alert.id in (${sql.join(slots)}) and device.push_address is not null`.compile(db),
    }))
  }
}

export async function addMailDeliveries(db: Db, alerts: Notification[]): Promise<void> {
  const deliveries = alerts.map(
    ({ id, userId, deliverAt }): Delivery => ({
      id,
      userId,
      notificationId: id,
      deviceId: null,
      step: 'send',
      ticketId: null,
      dueAt: deliverAt,
    }),
  )
  await insertRows(db, 'deliveries', deliveries)
}

export async function dueDeliveries(db: Db, now: number, limit: number): Promise<string[]> {
  const due = await keptQuery(db, 'deliveries due', [now, limit], ([by, most]) =>
    db.selectFrom('deliveries').select('id').where('dueAt', '<=', by).orderBy('dueAt').limit(most),
  )
  return due.map(({ id }) => id)
}

/** Takes those that are due by putting them off: if this process dies, they come due again. */
export async function claimDeliveries(
  db: Db,
  ids: string[],
  now: number,
  until: number,
): Promise<Delivery[]> {
  if (ids.length === 0) return []
  return (
    db
      .updateTable('deliveries')
      .set({ dueAt: until })
      .where('id', 'in', ids)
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
    await insertRows(trx, 'deliveries', next)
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
