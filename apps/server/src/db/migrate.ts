import { type Migration, Migrator, sql } from 'kysely'
import { OperatorError } from '../config'
import type { Database } from './database'
import * as initial from './migrations/0001-initial'
import { type Db, untyped } from './schema'

export const MIGRATIONS: Record<string, Migration> = { '0001-initial': initial }

export async function appliedMigrations(db: Db): Promise<string[]> {
  const tables = await db.introspection.getTables({ withInternalKyselyTables: true })
  if (!tables.some(({ name }) => name === 'kysely_migration')) return []
  const rows = await untyped(db).selectFrom('kyselyMigration').select('name').execute()
  return rows.map(({ name }) => String(name))
}

/** What this release has still to apply. It refuses data that a newer one has written. */
export async function pendingMigrations(db: Db): Promise<string[]> {
  const applied = await appliedMigrations(db)
  if (applied.some((name) => !(name in MIGRATIONS))) {
    throw new OperatorError(
      'This data was written by a newer release. Upgrade, or restore an older backup.',
    )
  }
  return Object.keys(MIGRATIONS).filter((name) => !applied.includes(name))
}

/** Brings the schema up to date. `beforeChange` runs first, if there is older data to migrate. */
export async function migrate(
  database: Database,
  beforeChange?: (next: string) => Promise<void>,
): Promise<void> {
  const [next] = await pendingMigrations(database.db)
  if (next === undefined) return
  if (next !== Object.keys(MIGRATIONS)[0]) await beforeChange?.(next)
  await applyMigrations(database, [])
}

export async function applyMigrations({ db, pool }: Database, except: string[]): Promise<void> {
  const wanted = Object.fromEntries(
    Object.entries(MIGRATIONS).filter(([name]) => !except.includes(name)),
  )
  // Rebuilding a SQLite table with foreign keys on would delete the rows that refer to it.
  if (!pool) await sql`pragma foreign_keys = off`.execute(db)
  const provider = { getMigrations: async (): Promise<typeof MIGRATIONS> => wanted }
  const { error } = await new Migrator({ db, provider }).migrateToLatest()
  if (!pool) await sql`pragma foreign_keys = on`.execute(db)
  if (error) throw error
}
