import { chunksOf } from './chunks'
import { keptWrite } from './kept-query'
import { type Db, type StoredRow, untyped } from './schema'

/** Each number of rows is a statement of its own, so this bounds how many there are to keep. */
export const ROWS_A_STATEMENT = 16

/** Inserts rows that all have the same columns. On a clash of `replacingBy`, the new values win. */
export async function insertRows(
  db: Db,
  table: string,
  rows: StoredRow[],
  replacingBy?: string,
): Promise<void> {
  const names = Object.keys(rows[0] ?? {})
  for (const chunk of chunksOf(rows, ROWS_A_STATEMENT)) {
    const values: unknown[] = []
    for (const row of chunk) for (const name of names) values.push(row[name])
    await keptWrite(db, `insert ${table} ${names} ${replacingBy}`, values, (slots) => {
      const insert = untyped(db)
        .insertInto(table)
        .values(chunksOf(slots, names.length).map((row) => named(names, row)))
      if (!replacingBy) return insert
      const others = names.filter((name) => name !== replacingBy)
      return insert.onConflict((it) =>
        it.column(replacingBy).doUpdateSet(({ ref }) =>
          named(
            others,
            others.map((name) => ref(`excluded.${name}`)),
          ),
        ),
      )
    })
  }
}

export function named(names: string[], values: unknown[]): StoredRow {
  return Object.fromEntries(names.map((name, index) => [name, values[index]])) as StoredRow
}
