import { spawnSync } from 'node:child_process'
import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { setImmediate } from 'node:timers/promises'
import Sqlite from 'better-sqlite3'
import { sql } from 'kysely'
import { expect, onTestFinished, test } from 'vitest'
import { openDatabase, openReader, sqliteFileIn } from './database'
import { insertRows } from './insert-rows'
import { migrate } from './migrate'

async function opened() {
  const config = { DATA_DIR: mkdtempSync(join(tmpdir(), 'carpool-')) }
  const database = await openDatabase(config)
  await migrate(database)
  const reader = openReader(database, config)
  onTestFinished(async () => {
    await reader.destroy()
    await database.db.destroy()
    rmSync(config.DATA_DIR, { recursive: true })
  })
  const keys = async () =>
    (await reader.selectFrom('meta').select('key').execute()).map(({ key }) => key)
  return { db: database.db, config, file: sqliteFileIn(config), keys }
}

const put = (db, key, value = '') => insertRows(db, 'meta', [{ key, value }])

test('a transaction reads its own unanswered writes, and others read only what is committed', async () => {
  const { db, keys } = await opened()
  await db.transaction().execute(async (trx) => {
    await put(trx, 'a')
    expect(await trx.selectFrom('meta').select('key').execute()).toEqual([{ key: 'a' }])
    expect(await keys()).toEqual([])
  })
  await put(db, 'b')
  expect(await keys()).toEqual(['a', 'b'])
})

test.each([
  ['SQLITE_CONSTRAINT_PRIMARYKEY', (trx) => put(trx, 'a')],
  ['SQLITE_FULL', (trx) => put(trx, 'long', 'x'.repeat(100_000))],
  ['OURS', () => Promise.reject(Object.assign(new Error('given up'), { code: 'OURS' }))],
])('a transaction that meets %s says so, and leaves nothing for the next', async (code, fail) => {
  const { db, keys } = await opened()
  await sql`pragma max_page_count = 1`.execute(db)
  const failed = db.transaction().execute(async (trx) => {
    await put(trx, 'a')
    await fail(trx)
    await put(trx, 'b')
  })
  await expect(failed).rejects.toMatchObject({ code })
  await db.transaction().execute((trx) => put(trx, 'c'))
  expect(await keys()).toEqual(['c'])
})

test('reads go on while a write waits for another connection to finish', async () => {
  const { db, file, keys } = await opened()
  const other = new Sqlite(file).exec('begin immediate')
  const waiting = db.transaction().execute((trx) => put(trx, 'a'))
  await new Promise((resolve) => setTimeout(resolve, 20))
  expect(await keys()).toEqual([])
  other.exec('commit').close()
  await waiting
  expect(await keys()).toEqual(['a'])
})

// If it could, it would delete the journal under the server, and a crash would lose what is in it.
test('another program cannot take the file for its own, however often it was opened here', async () => {
  const { config, file, keys } = await opened()
  await keys()
  const again = await openDatabase(config)
  await put(again.db, 'a')
  await again.db.destroy()
  const script = `new (require('better-sqlite3'))(process.argv[1], { timeout: 0 })
    .exec('pragma locking_mode = exclusive; select * from meta')`
  const { stderr } = spawnSync(process.execPath, ['-e', script, file], { encoding: 'utf8' })
  expect(stderr).toContain('SQLITE_BUSY')
})

test('closing waits for the writes that are under way or in line', async () => {
  const { config, keys } = await opened()
  const { db } = await openDatabase(config)
  const later = []
  await db.transaction().execute(async (trx) => {
    await put(trx, 'a')
    later.push(put(db, 'b'), db.destroy())
    await setImmediate()
  })
  expect(await keys()).toContain('a')
  await Promise.all(later)
  expect(await keys()).toEqual(['a', 'b'])
})
