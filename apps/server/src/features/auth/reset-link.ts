import { HOUR_MS } from '@carpool/domain'
import type { Db } from '../../db/schema'
import { findAccount, saveResetToken } from './account-store'
import { hashToken, newToken } from './tokens'

/** A link that works once, for an hour. The token is in the fragment, which no server or log sees. */
export async function createResetLink(
  db: Db,
  email: string,
  publicUrl: string,
  now: number,
): Promise<string | undefined> {
  const account = await findAccount(db, { email })
  if (!account) return undefined
  const token = newToken()
  await saveResetToken(db, account.user.id, hashToken(token), now + HOUR_MS)
  return `${publicUrl}/reset-password#${token}`
}
