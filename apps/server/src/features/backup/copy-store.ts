import { sql } from 'kysely'
import { chunksOf } from '../../db/chunks'
import { type Db, type StoredRow, untyped } from '../../db/schema'

const PAGE_SIZE = 2000
/** These matter only to the processes that are running. */
const PASSING_TABLES = ['attempts', 'leases']

async function* pagesOf(db: Db, table: string, isPostgres: boolean): AsyncGenerator<StoredRow[]> {
  if (isPostgres)
    await sql`declare copying cursor for select * from ${sql.table(table)}`.execute(db)
  for (let last = 0; ; ) {
    const query = isPostgres
      ? sql<StoredRow>`fetch ${sql.lit(PAGE_SIZE)} from copying`
      : sql<StoredRow>`select rowid as seq, * from ${sql.table(table)} where rowid > ${last} order by rowid limit ${PAGE_SIZE}`
    const { rows } = await query.execute(db)
    if (rows.length === 0) break
    last = Number(rows.at(-1)?.seq)
    yield rows.map(({ seq: _seq, ...row }) => row)
  }
  if (isPostgres) await sql`close copying`.execute(db)
}

/** Replaces the contents of every table of `to` with that of `from`. Both are transactions. */
export async function copyTables(from: Db, to: Db, fromPostgres: boolean): Promise<void> {
  // The SQLite side lists them, since a PostgreSQL may hold other programs' tables and views too.
  const tables = (await (fromPostgres ? to : from).introspection.getTables())
    .map(({ name }) => name)
    .filter((name) => !PASSING_TABLES.includes(name))
  for (const table of tables) await untyped(to).deleteFrom(table).execute()
  for (const table of tables) {
    for await (const page of pagesOf(from, table, fromPostgres)) {
      for (const rows of chunksOf(page)) await untyped(to).insertInto(table).values(rows).execute()
    }
  }
}

export async function holdsData(db: Db): Promise<boolean> {
  return (await db.selectFrom('scopes').select('key').limit(1).execute()).length > 0
}
