import Sqlite from 'better-sqlite3'
import {
  type DatabaseConnection,
  type Driver,
  type SqliteDatabase,
  SqliteDialect,
  SqliteDriver,
} from 'kysely'
import { LRUCache } from 'lru-cache'
import { MAX_PREPARED_STATEMENTS } from './sqlite-thread'

function keepingStatements(database: Sqlite.Database): SqliteDatabase {
  const statements = new LRUCache<string, Sqlite.Statement>({
    max: MAX_PREPARED_STATEMENTS,
    memoMethod: (text) => database.prepare(text),
  })
  return { prepare: (text) => statements.memo(text), close: () => database.close() }
}

/** Each read is over before the next can begin, so all may share the connection without a lock. */
class SharedDriver extends SqliteDriver {
  private connection: Promise<DatabaseConnection> | undefined

  override acquireConnection(): Promise<DatabaseConnection> {
    this.connection ??= super.acquireConnection()
    return this.connection
  }

  override async releaseConnection(): Promise<void> {}
}

/** Reads what is committed, on this thread and at once. It is for short reads, and no transactions. */
export class SqliteReader extends SqliteDialect {
  private readonly database: SqliteDatabase

  constructor(file: string) {
    const database = keepingStatements(new Sqlite(file, { readonly: true }))
    super({ database })
    this.database = database
  }

  override createDriver(): Driver {
    return new SharedDriver({ database: this.database })
  }
}
