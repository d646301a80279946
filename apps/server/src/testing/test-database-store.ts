import { randomBytes } from 'node:crypto'
import { sql } from 'kysely'
import pg from 'pg'
import { type Db, untyped } from '../db/schema'

async function asAdmin(url: string, statement: string): Promise<void> {
  const client = new pg.Client(url)
  await client.connect()
  await client.query(statement).finally(() => client.end())
}

/** A PostgreSQL database of its own for one test, if the tests were given a server. */
export async function createTestDatabase(): Promise<{ url?: string; drop(): Promise<void> }> {
  const adminUrl = process.env.TEST_DATABASE_URL
  if (!adminUrl) return { drop: async () => {} }
  const name = `test_${randomBytes(8).toString('hex')}`
  await asAdmin(adminUrl, `create database ${name}`)
  return {
    url: new URL(`/${name}`, adminUrl).href,
    drop: () => asAdmin(adminUrl, `drop database ${name} with (force)`),
  }
}

/** Every row of every table, to search for what should not be there or to see that nothing changed. */
export async function dumpDatabase(db: Db): Promise<Record<string, string[]>> {
  const dump: Record<string, string[]> = {}
  for (const { name } of await db.introspection.getTables()) {
    const { rows } = await sql`select * from ${sql.table(name)}`.execute(untyped(db))
    dump[name] = rows.map((row) => JSON.stringify(row)).sort()
  }
  return dump
}
