import { chunksOf } from '../../db/chunks'
import { keptQuery } from '../../db/kept-query'
import type { Db, Schema } from '../../db/schema'

export type Device = Schema['devices']

export async function addDevice(db: Db, device: Device): Promise<void> {
  await db.insertInto('devices').values(device).execute()
}

export type SignIn = Pick<Device, 'id' | 'userId' | 'tokenHash' | 'seenAt' | 'createdAt'>

export async function findDevices(db: Db, tokenHashes: string[]): Promise<SignIn[]> {
  const found: SignIn[] = []
  for (const chunk of chunksOf(tokenHashes)) {
    const rows = await keptQuery(db, 'find devices', chunk, (slots) =>
      db
        .selectFrom('devices')
        .select(['id', 'userId', 'tokenHash', 'seenAt', 'createdAt'])
        .where('tokenHash', 'in', slots),
    )
    found.push(...rows)
  }
  return found
}

/** The most recently used come first. */
export async function devicesOf(db: Db, userIds: string[]): Promise<Device[]> {
  if (userIds.length === 0) return []
  return keptQuery(db, 'devices of', userIds, (slots) =>
    db.selectFrom('devices').selectAll().where('userId', 'in', slots).orderBy('seenAt', 'desc'),
  )
}

export async function markSeen(db: Db, id: string, seenAt: number): Promise<void> {
  await db.updateTable('devices').set({ seenAt }).where('id', '=', id).execute()
}

/** Gives a device a new id and token. Its push address and its waiting alerts stay with it. */
export async function rekeyDevice(
  db: Db,
  oldId: string,
  next: Pick<Device, 'id' | 'tokenHash'>,
): Promise<void> {
  await db.transaction().execute(async (trx) => {
    await trx.updateTable('devices').set(next).where('id', '=', oldId).execute()
    await trx
      .updateTable('deliveries')
      .set({ deviceId: next.id })
      .where('deviceId', '=', oldId)
      .execute()
  })
}

export async function deleteDevices(db: Db, userId: string, ids: string[]): Promise<void> {
  await db.deleteFrom('devices').where('userId', '=', userId).where('id', 'in', ids).execute()
}

/** In one statement, so that a device cannot slip away by being rekeyed. Answers with their ids. */
export async function deleteDevicesOf(db: Db, userId: string, exceptId = ''): Promise<string[]> {
  const deleted = await db
    .deleteFrom('devices')
    .where('userId', '=', userId)
    .where('id', '!=', exceptId)
    .returning('id')
    .execute()
  return deleted.map(({ id }) => id)
}

/** Answers with how many there were. */
export async function deleteEveryDevice(db: Db): Promise<number> {
  return Number((await db.deleteFrom('devices').executeTakeFirst()).numDeletedRows)
}

export async function deleteDevicesBefore(
  db: Db,
  { seenAt, createdAt }: Pick<Device, 'seenAt' | 'createdAt'>,
): Promise<void> {
  await db
    .deleteFrom('devices')
    .where((is) => is('seenAt', '<', seenAt).or('createdAt', '<', createdAt))
    .execute()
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
