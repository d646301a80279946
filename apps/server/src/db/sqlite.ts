import { closeSync, openSync } from 'node:fs'
import Sqlite from 'better-sqlite3'
import {
  CompiledQuery,
  type DatabaseConnection,
  type DialectAdapter,
  type Driver,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
} from 'kysely'

// A plain BEGIN fails, without waiting, when another process writes before its first write.
class ImmediateDriver extends SqliteDriver {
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
    return new ImmediateDriver({ database: this.database })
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
