import { type Row, specOf, TABLE_NAMES, type Table } from '@carpool/domain'
import { type AliasedRawBuilder, SqliteAdapter, sql } from 'kysely'
import { z } from 'zod'
import type { Db, StoredRow } from './schema'

type Storage = 'plain' | 'boolean' | 'json'

function storageOf(schema: z.core.$ZodType): Storage {
  if (schema instanceof z.ZodNullable) return storageOf(schema.unwrap())
  const { type } = schema._zod.def
  if (type === 'boolean') return 'boolean'
  return type === 'object' || type === 'array' || type === 'record' ? 'json' : 'plain'
}

const COLUMNS = new Map(
  TABLE_NAMES.map((table) => [
    table,
    Object.entries(specOf(table).row.shape).map(([name, schema]) => ({
      name,
      storage: storageOf(schema),
    })),
  ]),
)

/** With `before`, only the columns that may have changed. */
export function encodeRow(
  table: Table,
  row: Row,
  before?: Record<string, unknown> | null,
): StoredRow {
  const values: Record<string, unknown> = row
  const stored: StoredRow = {}
  for (const { name, storage } of COLUMNS.get(table) ?? []) {
    const value = values[name]
    if (before && before[name] === value) continue
    if (value === null || storage === 'plain') stored[name] = value as StoredRow[string]
    else stored[name] = storage === 'json' ? JSON.stringify(value) : Number(value)
  }
  return stored
}

/**
 * Selects a table's row as one JSON text. Parsing that is several times quicker than taking its
 * columns from the driver one by one, and makes a smaller object.
 */
export function rowText(db: Db, table: Table): AliasedRawBuilder<string, 'rowText'> {
  const isSqlite = db.getExecutor().adapter instanceof SqliteAdapter
  const fields = (COLUMNS.get(table) ?? []).flatMap(({ name, storage }, index) => {
    const column = sql.ref(name)
    const value = {
      json: column,
      boolean: sql`case ${column} when 1 then 'true' when 0 then 'false' end`,
      plain: isSqlite ? sql`json_quote(${column})` : sql`to_json(${column})::text`,
    }[storage]
    return [sql.lit(`${index === 0 ? '{' : ','}"${name}":`), sql`coalesce(${value}, 'null')`]
  })
  return sql<string>`concat(${sql.join(fields)}, '}')`.as('rowText')
}

export function decodeRow<T extends Table>(stored: { rowText: string }): Row<T> {
  return JSON.parse(stored.rowText)
}
