import type { Compilable, CompiledQuery } from 'kysely'
import { LRUCache } from 'lru-cache'
import type { Db } from './schema'

const MAX_KEPT_QUERIES = 1000
const SLOT = '\0'

interface Kept {
  compiled: CompiledQuery
  /** For each parameter, which of the values it takes. */
  sources: (number | undefined)[]
}

const byDialect = new WeakMap<object, LRUCache<string, Kept>>()

function keptFor(db: Db): LRUCache<string, Kept> {
  const { adapter } = db.getExecutor()
  const kept = byDialect.get(adapter) ?? new LRUCache<string, Kept>({ max: MAX_KEPT_QUERIES })
  byDialect.set(adapter, kept)
  return kept
}

function filledIn<Values extends unknown[], Row>(
  db: Db,
  shape: string,
  values: Values,
  build: (values: Values) => Compilable<Row>,
): CompiledQuery<Row> {
  const queries = keptFor(db)
  const key = `${shape} ${values.length}`
  let kept = queries.get(key)
  if (!kept) {
    const compiled = build(values.map((_, index) => SLOT + index) as Values).compile()
    const sources = compiled.parameters.map((it) =>
      String(it).startsWith(SLOT) ? Number(String(it).slice(SLOT.length)) : undefined,
    )
    kept = { compiled, sources }
    queries.set(key, kept)
  }
  const { compiled, sources } = kept
  const parameters = sources.map((source, index) =>
    source === undefined ? compiled.parameters[index] : values[source],
  )
  return { ...compiled, parameters }
}

/**
 * Runs a query that is built only once, because building one takes longer than SQLite takes to
 * answer it. `build` gets stand-ins for the values, and `shape` must name all else that it depends on.
 */
export async function keptQuery<const Values extends unknown[], Row>(
  db: Db,
  shape: string,
  values: Values,
  build: (values: Values) => Compilable<Row>,
): Promise<Row[]> {
  return (await db.executeQuery(filledIn(db, shape, values, build))).rows
}

/** A kept query that needs no answer. In a transaction, its fault may come with a later statement. */
export async function keptWrite<const Values extends unknown[]>(
  db: Db,
  shape: string,
  values: Values,
  build: (values: Values) => Compilable,
): Promise<void> {
  await db.executeQuery(Object.assign(filledIn(db, shape, values, build), { unanswered: true }))
}

export const isUnanswered = (query: CompiledQuery): boolean => 'unanswered' in query
