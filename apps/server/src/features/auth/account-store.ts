import type { Account } from '@carpool/contract'
import type { Db } from '../../db/schema'

export interface StoredAccount {
  user: Account
  passwordHash: string
  /** The second factor's key, if one is in use. */
  key: string | null
}

export async function findAccount(
  db: Db,
  by: { email: string } | { id: string },
): Promise<StoredAccount | undefined> {
  const row = await db
    .selectFrom('users')
    .innerJoin('passwords', 'passwords.userId', 'users.id')
    .leftJoin('secondFactors', (join) =>
      join.onRef('secondFactors.userId', '=', 'users.id').on('lastStep', 'is not', null),
    )
    .select(['id', 'email', 'displayName', 'hash', 'key'])
    .where((is) => is.and(by))
    .executeTakeFirst()
  if (!row) return undefined
  const { hash, key, ...user } = row
  return { user, passwordHash: hash, key }
}

/** A new password also voids any reset link that is still out. */
export async function savePassword(db: Db, userId: string, hash: string): Promise<void> {
  await db
    .insertInto('passwords')
    .values({ userId, hash })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet({ hash }))
    .execute()
  await db.deleteFrom('resetTokens').where('userId', '=', userId).execute()
}

export async function saveResetToken(
  db: Db,
  userId: string,
  tokenHash: string,
  expiresAt: number,
): Promise<void> {
  await db
    .insertInto('resetTokens')
    .values({ userId, tokenHash, expiresAt })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet({ tokenHash, expiresAt }))
    .execute()
}

export async function findResetAccount(
  db: Db,
  tokenHash: string,
  now: number,
): Promise<StoredAccount | undefined> {
  const token = await db
    .selectFrom('resetTokens')
    .select('userId')
    .where('tokenHash', '=', tokenHash)
    .where('expiresAt', '>', now)
    .executeTakeFirst()
  return token && findAccount(db, { id: token.userId })
}

/** True for one caller only. */
export async function spendResetToken(db: Db, tokenHash: string): Promise<boolean> {
  const { numDeletedRows } = await db
    .deleteFrom('resetTokens')
    .where('tokenHash', '=', tokenHash)
    .executeTakeFirst()
  return numDeletedRows > 0n
}
