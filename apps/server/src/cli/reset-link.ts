import { localUrl, OperatorError, readConfig } from '../config'
import { openDatabase } from '../db/database'
import { migrate } from '../db/migrate'
import { createResetLink } from '../features/auth/reset-link'

export async function resetLink(email: string): Promise<void> {
  const config = readConfig()
  const database = await openDatabase(config)
  await migrate(database)
  const link = await createResetLink(
    database.db,
    email.trim().toLowerCase(),
    config.PUBLIC_URL ?? localUrl(config),
    Date.now(),
  )
  await database.db.destroy()
  if (!link) throw new OperatorError(`No account has the address ${email}.`)
  console.log(link)
}
