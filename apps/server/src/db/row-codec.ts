import { type Row, specOf, TABLE_NAMES, type Table } from '@carpool/domain'
import { z } from 'zod'
import type { StoredRow } from './schema'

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

// A wide object that is built a field at a time becomes a hash table: larger, and slower to read.
const BLANK_ROWS = new Map(
  [...COLUMNS].map(([table, columns]) => [
    table,
    Object.fromEntries(columns.map(({ name }) => [name, null])),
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

export function decodeRow<T extends Table>(table: T, stored: StoredRow): Row<T> {
  const row: Record<string, unknown> = { ...BLANK_ROWS.get(table) }
  for (const { name, storage } of COLUMNS.get(table) ?? []) {
    const value = stored[name]
    if (value === null || storage === 'plain') row[name] = value
    else row[name] = storage === 'json' ? JSON.parse(String(value)) : value === 1
  }
  return row as Row<T>
}
