import { mkdirSync, statSync } from 'node:fs'
import { join } from 'node:path'
import { type Dialect, Kysely, PostgresDialect } from 'kysely'
import type { Pool } from 'pg'
import { type Config, OperatorError } from '../config'
import { isBackup } from './backup-mark'
import { CamelColumns } from './camel-columns'
import type { Db, Schema } from './schema'
import { SqliteReader } from './sqlite-reader'
import { sqliteWriter } from './sqlite-writer'

export interface Database {
  db: Db
  /** Present on PostgreSQL, where other processes may share the data. */
  pool?: Pool
}

const kysely = (dialect: Dialect): Db =>
  new Kysely<Schema>({ dialect, plugins: [new CamelColumns()] })

export const sqliteFileIn = ({ DATA_DIR }: Pick<Config, 'DATA_DIR'>): string =>
  join(DATA_DIR, 'carpool.db')

export function openSqlite(file: string): Database {
  return { db: kysely(sqliteWriter(file)) }
}

async function openPostgres(connectionString: string): Promise<Database> {
  const { default: pg } = await import('pg')
  pg.types.setTypeParser(pg.types.builtins.INT8, Number)
  const pool = new pg.Pool({
    connectionString,
    connectionTimeoutMillis: 5000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000,
    // A process that froze or lost its network mid-write would otherwise hold its locks for hours.
    onConnect: (client) => client.query("set idle_in_transaction_session_timeout = '15s'"),
  })
  // A connection that breaks is replaced, and a query that was on it fails by itself.
  pool.on('error', () => {})
  pool.on('connect', (client) => client.on('error', () => {}))
  const { rows } = await pool.query('show server_encoding').catch(({ message, code }) => {
    throw new OperatorError(`Setting DATABASE_URL: could not connect: ${message || code}`)
  })
  if (!['UTF8', 'SQL_ASCII'].includes(rows[0].server_encoding))
    throw new OperatorError('Setting DATABASE_URL: the database must use UTF8, to hold any name.')
  return { db: kysely(new PostgresDialect({ pool })), pool }
}

export async function openDatabase(
  config: Pick<Config, 'DATABASE_URL' | 'DATA_DIR'>,
): Promise<Database> {
  mkdirSync(config.DATA_DIR, { recursive: true, mode: 0o700 })
  if (config.DATABASE_URL) return openPostgres(config.DATABASE_URL)
  const file = sqliteFileIn(config)
  // Served as it is, a backup would revive old sign-ins, and phones could miss that it went back.
  if (isBackup(file))
    throw new OperatorError(
      `${file} is a backup. Move it away, and give it to \`carpool restore\`.`,
    )
  return openSqlite(file)
}

/** For reads that must not wait. On SQLite they would queue behind each transaction of `database`. */
export function openReader(database: Database, config: Pick<Config, 'DATA_DIR'>): Db {
  return database.pool ? database.db : kysely(new SqliteReader(sqliteFileIn(config)))
}

/** For commands, which would otherwise make an empty database out of a wrong setting. */
export function mustExist(config: Pick<Config, 'DATABASE_URL' | 'DATA_DIR'>): void {
  if (config.DATABASE_URL || statSync(sqliteFileIn(config), { throwIfNoEntry: false })) return
  throw new OperatorError(
    `There is no database in ${config.DATA_DIR}. Set DATA_DIR as the server has it.`,
  )
}
