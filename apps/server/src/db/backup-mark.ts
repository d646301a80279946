import { createReadStream, existsSync } from 'node:fs'
import { crc32 } from 'node:zlib'
import Sqlite from 'better-sqlite3'

/** "CpBk", in the header field that SQLite keeps for saying what a file is. */
const BACKUP_ID = 0x4370426b
const HEADER_BYTES = 100

/** SQLite has no checksums, and would read a changed byte in an address as if it were right. */
async function checksumOf(file: string): Promise<number> {
  let sum = 0
  for await (const chunk of createReadStream(file, { start: HEADER_BYTES })) sum = crc32(chunk, sum)
  return sum | 0
}

function headerField(file: string, name: 'application_id' | 'user_version'): unknown {
  const database = new Sqlite(file)
  try {
    return database.pragma(name, { simple: true })
  } finally {
    database.close()
  }
}

/** It also folds in any journal, so that the file can be read where nothing can be written. */
export async function markAsBackup(file: string): Promise<void> {
  const database = new Sqlite(file)
  database.pragma('journal_mode = DELETE')
  database.pragma(`application_id = ${BACKUP_ID}`)
  database.pragma(`user_version = ${await checksumOf(file)}`)
  database.close()
}

export function isBackup(file: string): boolean {
  return existsSync(file) && headerField(file, 'application_id') === BACKUP_ID
}

/** Whether a backup differs from what was written. A server's own database has no checksum. */
export async function hasChanged(file: string): Promise<boolean> {
  return isBackup(file) && headerField(file, 'user_version') !== (await checksumOf(file))
}
