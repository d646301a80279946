import { existsSync, writeFileSync } from 'node:fs'
import {
  type CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  type Driver,
  markAsAbortedTransactionErrorOrThrow,
  type QueryResult,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
} from 'kysely'
import { isUnanswered } from './kept-query'
import { SqliteThread, type Statement, statement } from './sqlite-thread'

const PRAGMAS = [
  'journal_mode = WAL',
  'synchronous = FULL',
  'foreign_keys = ON',
  'secure_delete = FAST',
]

/** The one connection that writes, lent to each in turn. */
class Writer implements Driver, DatabaseConnection {
  private readonly thread: SqliteThread
  private lastInLine: Promise<void> = Promise.resolve()
  private letNextIn = (): void => {}
  /** A transaction's unanswered writes cross to the thread together, with whatever comes next. */
  private readonly held: Statement[] = []

  constructor(file: string) {
    // SQLite gives its journals this file's mode. Opening one that is in use would drop its locks.
    if (!existsSync(file)) writeFileSync(file, '', { flag: 'a', mode: 0o600 })
    this.thread = new SqliteThread(file)
  }

  async init(): Promise<void> {
    await this.thread.run(PRAGMAS.map((it) => statement(`pragma ${it}`)))
  }

  // Kysely's own lock wakes everyone who waits, each time that it is freed.
  async acquireConnection(): Promise<DatabaseConnection> {
    const ahead = this.lastInLine
    let leave = (): void => {}
    this.lastInLine = new Promise((resolve) => {
      leave = resolve
    })
    await ahead
    this.letNextIn = leave
    return this
  }

  async releaseConnection(): Promise<void> {
    this.letNextIn()
  }

  async executeQuery<Row>(query: CompiledQuery): Promise<QueryResult<Row>> {
    const { sql, parameters } = query
    if (!isUnanswered(query) || !this.inTransaction) return this.send({ sql, parameters })
    this.held.push({ sql, parameters })
    return { rows: [] }
  }

  streamQuery(): never {
    throw new Error('A stream would hold up every write. Read a page at a time.')
  }

  // A plain BEGIN fails, without waiting, when another process writes before its first write.
  async beginTransaction(): Promise<void> {
    this.held.push(statement('begin immediate'))
  }

  async commitTransaction(): Promise<void> {
    await this.send(statement('commit'))
  }

  async rollbackTransaction(): Promise<void> {
    this.held.length = 0
    if (this.inTransaction) await this.send(statement('rollback'))
  }

  // It waits its turn. Kysely lets nobody join the line behind it.
  async destroy(): Promise<void> {
    await this.acquireConnection()
    await this.thread.close()
  }

  private get inTransaction(): boolean {
    return this.held.length > 0 || this.thread.inTransaction
  }

  private async send<Row>(last: Statement): Promise<QueryResult<Row>> {
    const { inTransaction } = this
    try {
      return await this.thread.run([...this.held.splice(0), last])
    } catch (error) {
      // SQLite rolls back by itself after some faults, such as a full disk.
      if (inTransaction && !this.inTransaction) markAsAbortedTransactionErrorOrThrow(error)
      throw error
    }
  }
}

// SQLite can roll back a failed migration, though Kysely does not say so.
class TransactionalAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true
  }
}

export const sqliteWriter = (file: string): Dialect => ({
  createDriver: () => new Writer(file),
  createAdapter: () => new TransactionalAdapter(),
  createQueryCompiler: () => new SqliteQueryCompiler(),
  createIntrospector: (db) => new SqliteIntrospector(db),
})
