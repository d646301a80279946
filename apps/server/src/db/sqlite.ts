import { closeSync, openSync } from 'node:fs'
import Sqlite from 'better-sqlite3'
import {
  CompiledQuery,
  type DatabaseConnection,
  type DialectAdapter,
  type Driver,
  SqliteAdapter,
  type SqliteDatabase,
  SqliteDialect,
  SqliteDriver,
} from 'kysely'
import { LRUCache } from 'lru-cache'

const MAX_PREPARED_STATEMENTS = 1000

function keepingStatements(database: Sqlite.Database): SqliteDatabase {
  const statements = new LRUCache<string, Sqlite.Statement>({
    max: MAX_PREPARED_STATEMENTS,
    memoMethod: (text) => database.prepare(text),
  })
  return {
    prepare: (text) => statements.memo(text),
    close: () => database.close(),
    get inTransaction(): boolean {
      return database.inTransaction
    },
  }
}

class FileDriver extends SqliteDriver {
  private lastInLine: Promise<void> = Promise.resolve()
  private letNextIn = (): void => {}

  // Kysely's own lock wakes everyone who waits, each time that it is freed.
  override async acquireConnection(): Promise<DatabaseConnection> {
    const ahead = this.lastInLine
    let leave = (): void => {}
    this.lastInLine = new Promise((resolve) => {
      leave = resolve
    })
    await ahead
    this.letNextIn = leave
    return super.acquireConnection()
  }

  override async releaseConnection(): Promise<void> {
    await super.releaseConnection()
    this.letNextIn()
  }

  // A plain BEGIN fails, without waiting, when another process writes before its first write.
  override async beginTransaction(connection: DatabaseConnection): Promise<void> {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'))
  }
}

// SQLite can roll back a failed migration, though Kysely does not say so.
class TransactionalAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true
  }
}

export class SqliteFileDialect extends SqliteDialect {
  constructor(private readonly database: Sqlite.Database) {
    super({ database })
  }
  override createDriver(): Driver {
    return new FileDriver({ database: keepingStatements(this.database) })
  }
  override createAdapter(): DialectAdapter {
    return new TransactionalAdapter()
  }
}

export function openSqliteFile(file: string): Sqlite.Database {
  // SQLite gives its journal files the mode of this one.
  closeSync(openSync(file, 'a', 0o600))
  const database = new Sqlite(file)
  database.pragma('journal_mode = WAL')
  database.pragma('synchronous = FULL')
  database.pragma('foreign_keys = ON')
  database.pragma('secure_delete = FAST')
  return database
}
