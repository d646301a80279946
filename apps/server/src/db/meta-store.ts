import type { Db } from './schema'

/** A value that is made once, by whichever process comes first, and kept for good. */
export async function keptValue(
  db: Db,
  key: string,
  make: () => string | Promise<string>,
): Promise<string> {
  const find = db.selectFrom('meta').select('value').where('key', '=', key)
  const found = await find.executeTakeFirst()
  if (found) return found.value
  const value = await make()
  await db
    .insertInto('meta')
    .values({ key, value })
    .onConflict((it) => it.doNothing())
    .execute()
  return (await find.executeTakeFirstOrThrow()).value
}
