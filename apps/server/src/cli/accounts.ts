import { localUrl, OperatorError, readConfig } from '../config'
import { mustExist, openDatabase } from '../db/database'
import { pendingMigrations } from '../db/migrate'
import type { Db } from '../db/schema'
import { findAccount, type StoredAccount } from '../features/auth/account-store'
import { deleteDevicesOf, deleteEveryDevice } from '../features/auth/device-store'
import { createResetLink } from '../features/auth/reset-link'
import { deleteSecondFactor } from '../features/auth/second-factor-store'

/** Only `serve` migrates, since only it backs up first. */
async function withDatabase(work: (db: Db) => Promise<void>): Promise<void> {
  const config = readConfig()
  mustExist(config)
  const { db } = await openDatabase(config)
  try {
    if ((await pendingMigrations(db)).length > 0)
      throw new OperatorError('This data is not ready for this release. Run `carpool serve` first.')
    await work(db)
  } finally {
    await db.destroy()
  }
}

async function accountOf(db: Db, email: string): Promise<StoredAccount> {
  const account = await findAccount(db, { email: email.trim().toLowerCase() })
  if (!account) throw new OperatorError(`No account has the address ${email}.`)
  return account
}

export function resetLink(email: string): Promise<void> {
  const config = readConfig()
  return withDatabase(async (db) => {
    const { user } = await accountOf(db, email)
    const publicUrl = config.PUBLIC_URL ?? localUrl(config)
    console.log(await createResetLink(db, user.email, publicUrl, Date.now()))
  })
}

export async function signOut(email: string | undefined, { everyone = false }): Promise<void> {
  if (everyone === (email !== undefined))
    throw new OperatorError('Give either an e-mail address or --everyone.')
  await withDatabase(async (db) => {
    const count =
      email === undefined
        ? await deleteEveryDevice(db)
        : (await deleteDevicesOf(db, (await accountOf(db, email)).user.id)).length
    console.log(`Sign-ins ended: ${count}.`)
  })
}

export function removeSecondFactor(email: string): Promise<void> {
  return withDatabase(async (db) => {
    const { user, key } = await accountOf(db, email)
    if (key === null) throw new OperatorError(`${user.email} does not use two-step sign-in.`)
    await deleteSecondFactor(db, user.id)
    await deleteDevicesOf(db, user.id)
    console.log(`${user.email} is signed out, and can sign in with the password alone.`)
  })
}
