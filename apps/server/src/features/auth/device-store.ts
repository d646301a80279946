import type { Db, Schema } from '../../db/schema'

export type Device = Schema['devices']

export async function addDevice(db: Db, device: Device): Promise<void> {
  await db.insertInto('devices').values(device).execute()
}

export function findDevice(
  db: Db,
  tokenHash: string,
): Promise<Pick<Device, 'id' | 'userId' | 'seenAt' | 'createdAt'> | undefined> {
  return db
    .selectFrom('devices')
    .select(['id', 'userId', 'seenAt', 'createdAt'])
    .where('tokenHash', '=', tokenHash)
    .executeTakeFirst()
}

/** The most recently used come first. */
export async function devicesOf(db: Db, userIds: string[]): Promise<Device[]> {
  if (userIds.length === 0) return []
  return db
    .selectFrom('devices')
    .selectAll()
    .where('userId', 'in', userIds)
    .orderBy('seenAt', 'desc')
    .execute()
}

export async function markSeen(db: Db, id: string, seenAt: number): Promise<void> {
  await db.updateTable('devices').set({ seenAt }).where('id', '=', id).execute()
}

export async function deleteDevices(db: Db, ids: string[]): Promise<void> {
  if (ids.length > 0) await db.deleteFrom('devices').where('id', 'in', ids).execute()
}

export async function deleteDevicesUnseenSince(db: Db, instant: number): Promise<void> {
  await db.deleteFrom('devices').where('seenAt', '<', instant).execute()
}

export async function clearPushAddress(db: Db, address: string): Promise<void> {
  await db
    .updateTable('devices')
    .set({ pushChannel: null, pushAddress: null })
    .where('pushAddress', '=', address)
    .execute()
}

/** An address belongs to whoever signed in on that device last. */
export async function setPushAddress(
  db: Db,
  id: string,
  push: Pick<Device, 'pushChannel' | 'pushAddress'>,
): Promise<void> {
  await db.transaction().execute(async (trx) => {
    if (push.pushAddress !== null) await clearPushAddress(trx, push.pushAddress)
    await trx.updateTable('devices').set(push).where('id', '=', id).execute()
  })
}
