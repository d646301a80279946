import {
  accessSync,
  chmodSync,
  constants,
  existsSync,
  mkdirSync,
  mkdtempSync,
  renameSync,
  rmSync,
  statSync,
} from 'node:fs'
import { dirname, join } from 'node:path'
import { type Config, OperatorError } from '../../config'
import { hasChanged, markAsBackup } from '../../db/backup-mark'
import { type Database, mustExist, openDatabase, openSqlite, sqliteFileIn } from '../../db/database'
import { appliedMigrations, applyMigrations, migrate, pendingMigrations } from '../../db/migrate'
import type { Db } from '../../db/schema'
import { vacuumInto } from '../../db/vacuum-into'
import { copyTables, holdsData } from './copy-store'
import { endAllAccess, startNewEpoch } from './restore-store'

// A backup is a SQLite file, whichever database it came from and whichever it goes into.

export const SCRATCH_PREFIX = '.partial-'
const DAMAGED_FILE = /^SQLITE_(NOTADB|CORRUPT)/

async function using<Result>(
  database: Database,
  work: (database: Database) => Promise<Result>,
): Promise<Result> {
  return work(database).finally(() => database.db.destroy())
}

async function withScratchFile(
  folder: string,
  work: (file: string) => Promise<void>,
): Promise<void> {
  mkdirSync(folder, { recursive: true, mode: 0o700 })
  const scratch = mkdtempSync(join(folder, SCRATCH_PREFIX))
  await work(join(scratch, 'backup.db')).finally(() => rmSync(scratch, { recursive: true }))
}

async function copyFromPostgres(config: Config, file: string): Promise<void> {
  await using(await openDatabase(config), async (source) => {
    if ((await appliedMigrations(source.db)).length === 0)
      throw new OperatorError('That database is empty. Set DATABASE_URL as the server has it.')
    await using(openSqlite(file), async (target) => {
      // The copy takes the source's schema, so a backup made before an upgrade changes nothing.
      await applyMigrations(target, await pendingMigrations(source.db))
      const atOneMoment = source.db.transaction().setIsolationLevel('repeatable read')
      await target.db
        .transaction()
        .execute((to) => atOneMoment.execute((from) => copyTables(from, to, true)))
    })
  })
}

/** The file appears only once it is whole. */
export async function backUp(config: Config, file: string): Promise<void> {
  if (existsSync(file)) throw new OperatorError(`${file} exists already. Choose another name.`)
  mustExist(config)
  await withScratchFile(dirname(file), async (draft) => {
    await (config.DATABASE_URL
      ? copyFromPostgres(config, draft)
      : vacuumInto(sqliteFileIn(config), draft))
    await markAsBackup(draft)
    chmodSync(draft, 0o600)
    renameSync(draft, file)
  })
}

const unreadable = (file: string): Error =>
  new OperatorError(`${file} is not a Carpool Organizer backup, or is damaged.`)

/** Any other fault, such as a full disk, must not be blamed on what may be the only good backup. */
async function copySound(file: string, copy: string): Promise<void> {
  if (!statSync(file, { throwIfNoEntry: false })?.isFile())
    throw new OperatorError(`There is no file called ${file}.`)
  accessSync(file, constants.R_OK)
  try {
    if (await hasChanged(file)) throw unreadable(file)
    await vacuumInto(file, copy)
  } catch (error) {
    const { code = '' } = error as { code?: string }
    throw DAMAGED_FILE.test(code) ? unreadable(file) : error
  }
}

async function mustBeEmpty(db: Db): Promise<void> {
  if (await holdsData(db))
    throw new OperatorError('The database holds data already. Restore into an empty one.')
}

export async function restore(
  config: Config,
  file: string,
  { plannedMove = false } = {},
): Promise<void> {
  // An older backup is migrated as a copy, and so is never itself changed.
  await withScratchFile(config.DATA_DIR, async (copy) => {
    await copySound(file, copy)
    await using(openSqlite(copy), async (source) => {
      if ((await appliedMigrations(source.db)).length === 0) throw unreadable(file)
      await migrate(source)
      await using(await openDatabase(config), async (target) => {
        await migrate(target, () => mustBeEmpty(target.db))
        await target.db.transaction().execute(async (to) => {
          await mustBeEmpty(to)
          await copyTables(source.db, to, false)
          await startNewEpoch(to)
          if (!plannedMove) await endAllAccess(to, Date.now())
        })
      })
    })
  })
}
