import type { Db } from '../../db/schema'

// A key is pending, and asks nothing of anyone, until a first code has set its `lastStep`.

/** False if a key is in use already. */
export async function savePendingKey(db: Db, userId: string, key: string): Promise<boolean> {
  const saved = await db
    .insertInto('secondFactors')
    .values({ userId, key, lastStep: null })
    .onConflict((conflict) =>
      conflict.column('userId').doUpdateSet({ key }).where('secondFactors.lastStep', 'is', null),
    )
    .returning('userId')
    .executeTakeFirst()
  return saved !== undefined
}

export async function findPendingKey(db: Db, userId: string): Promise<string | undefined> {
  const row = await db
    .selectFrom('secondFactors')
    .select('key')
    .where('userId', '=', userId)
    .where('lastStep', 'is', null)
    .executeTakeFirst()
  return row?.key
}

/** False if that key is no longer the pending one. */
export function putKeyInUse(
  db: Db,
  { userId, key, lastStep }: { userId: string; key: string; lastStep: number },
  recoveryHashes: string[],
): Promise<boolean> {
  return db.transaction().execute(async (trx) => {
    const { numUpdatedRows } = await trx
      .updateTable('secondFactors')
      .set({ lastStep })
      .where((is) => is.and({ userId, key }))
      .where('lastStep', 'is', null)
      .executeTakeFirst()
    if (numUpdatedRows === 0n) return false
    await trx
      .insertInto('recoveryCodes')
      .values(recoveryHashes.map((codeHash) => ({ userId, codeHash })))
      .execute()
    return true
  })
}

/** True for one caller only, and never for a step before one that has been spent. */
export async function spendStep(db: Db, userId: string, step: number): Promise<boolean> {
  const { numUpdatedRows } = await db
    .updateTable('secondFactors')
    .set({ lastStep: step })
    .where('userId', '=', userId)
    .where('lastStep', '<', step)
    .executeTakeFirst()
  return numUpdatedRows > 0n
}

export async function spendRecoveryCode(
  db: Db,
  userId: string,
  codeHash: string,
): Promise<boolean> {
  const { numDeletedRows } = await db
    .deleteFrom('recoveryCodes')
    .where((is) => is.and({ userId, codeHash }))
    .executeTakeFirst()
  return numDeletedRows > 0n
}

export async function countRecoveryCodes(db: Db, userId: string): Promise<number> {
  const codes = db.selectFrom('recoveryCodes').select('codeHash').where('userId', '=', userId)
  return (await codes.execute()).length
}

/** Its recovery codes go with it. */
export async function deleteSecondFactor(db: Db, userId: string): Promise<void> {
  await db.deleteFrom('secondFactors').where('userId', '=', userId).execute()
}
