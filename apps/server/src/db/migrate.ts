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

/** Brings the schema up to date. `beforeChange` runs first, if there is older data to migrate. */
export async function migrate(
  { db, pool }: Database,
  beforeChange?: () => Promise<void>,
): Promise<void> {
  const applied = await appliedMigrations(db)
  if (applied.some((name) => !(name in MIGRATIONS))) {
    throw new OperatorError(
      'This data was written by a newer release. Upgrade, or restore an older backup.',
    )
  }
  if (applied.length === Object.keys(MIGRATIONS).length) return
  if (applied.length > 0) await beforeChange?.()

  // Rebuilding a SQLite table with foreign keys on would delete the rows that refer to it.
  if (!pool) await sql`pragma foreign_keys = off`.execute(db)
  const provider = { getMigrations: async (): Promise<typeof MIGRATIONS> => MIGRATIONS }
  const { error } = await new Migrator({ db, provider }).migrateToLatest()
  if (!pool) await sql`pragma foreign_keys = on`.execute(db)
  if (error) throw error
}
