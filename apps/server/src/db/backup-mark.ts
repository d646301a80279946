import { existsSync } from 'node:fs'
import Sqlite from 'better-sqlite3'

/** "CpBk", in the header field that SQLite keeps for saying what a file is. */
const BACKUP_ID = 0x4370426b

/** It also folds in any journal, so that the file can be read where nothing can be written. */
export function markAsBackup(file: string): void {
  const database = new Sqlite(file)
  database.pragma('journal_mode = DELETE')
  database.pragma(`application_id = ${BACKUP_ID}`)
  database.close()
}

export function isBackup(file: string): boolean {
  if (!existsSync(file)) return false
  const database = new Sqlite(file)
  const id = database.pragma('application_id', { simple: true })
  database.close()
  return id === BACKUP_ID
}
