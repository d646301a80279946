import type { Account } from '@carpool/contract'
import type { Db } from '../../db/schema'

export async function findAccount(
  db: Db,
  by: { email: string } | { id: string },
): Promise<{ user: Account; passwordHash: string } | undefined> {
  const row = await db
    .selectFrom('users')
    .innerJoin('passwords', 'passwords.userId', 'users.id')
    .select(['id', 'email', 'displayName', 'hash'])
    .where((is) => is.and(by))
    .executeTakeFirst()
  if (!row) return undefined
  const { hash, ...user } = row
  return { user, passwordHash: hash }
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

/** Answers with the token's user, to one caller only. */
export async function spendResetToken(
  db: Db,
  tokenHash: string,
  now: number,
): Promise<string | undefined> {
  const spent = await db
    .deleteFrom('resetTokens')
    .where('tokenHash', '=', tokenHash)
    .where('expiresAt', '>', now)
    .returning('userId')
    .executeTakeFirst()
  return spent?.userId
}
