import {
  copyFileSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  utimesSync,
  writeFileSync,
} from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { DEVICES } from '@carpool/contract'
import { DAY_MS, messagesOf } from '@carpool/domain'
import { expect, onTestFinished, test } from 'vitest'
import { readConfig } from '../../config'
import { openDatabase } from '../../db/database'
import { appliedMigrations, MIGRATIONS, migrate } from '../../db/migrate'
import { untyped } from '../../db/schema'
import { startServer } from '../../server'
import { dumpDatabase, succeeded } from '../../testing'
import { eventually, mondayRide, serverForTest } from '../../testing/stories'
import { backUp, restore } from './backup'
import { keepBackup } from './backup-job'

const ON_SQLITE = { settings: { DATABASE_URL: '' } }

function scratch(name = '') {
  const folder = mkdtempSync(join(tmpdir(), 'carpool-backup-'))
  onTestFinished(() => rmSync(folder, { recursive: true }))
  return join(folder, name)
}

function newRelease(migration) {
  MIGRATIONS[migration] = { up: async () => {} }
  onTestFinished(() => void delete MIGRATIONS[migration])
}

async function backedUp(options) {
  const story = await mondayRide(2, options)
  await story.parents[0].do('sendMessage', { groupId: story.groupId, text: 'Before' })
  await story.server.runJobs()
  const file = scratch('backup.db')
  await backUp(story.server.services.config, file)
  return { ...story, file }
}

async function restoredServer(file, options) {
  const server = await serverForTest()
  await restore(server.services.config, file, options)
  await server.services.jobs.run('notice-restore')
  return server
}

test.each([
  ['the same kind of database', undefined],
  ['SQLite', ON_SQLITE],
])('a planned move from %s brings every row, while both servers run', async (_, options) => {
  const { server, file } = await backedUp(options)
  expect(statSync(file).mode & 0o077).toBe(0)
  const lasting = async ({ services }) => {
    const {
      meta: _meta,
      scopes: _scopes,
      attempts: _attempts,
      leases: _leases,
      ...rest
    } = await dumpDatabase(services.db)
    return rest
  }
  expect(await lasting(await restoredServer(file, { plannedMove: true }))).toEqual(
    await lasting(server),
  )
})

test('a phone that is ahead of a restored server goes back to what the server has', async () => {
  const {
    groupId,
    parents: [sam, priya],
    file,
  } = await backedUp()
  await sam.do('sendMessage', { groupId, text: 'Lost' })
  const restored = await restoredServer(file, { plannedMove: true })
  const other = await restored.phoneOf(priya.name).signIn()
  await other.do('sendMessage', { groupId, text: 'After' })
  sam.host.serverUrl = restored.url
  await sam.reopen()
  await eventually(() =>
    expect(messagesOf(sam.group).map(({ text }) => text)).toEqual(['Before', 'After']),
  )
})

test('any other restore ends sign-ins, codes and links, and asks organisers to check their members', async () => {
  const {
    server,
    parents: [sam],
  } = await mondayRide()
  const code = await sam.inviteCode()
  const feed = new URL(
    succeeded(await sam.client.call(DEVICES.calendarFeed, { action: 'create' })).url,
  )
  const file = scratch('backup.db')
  await backUp(server.services.config, file)
  const restored = await restoredServer(file)
  expect(await restored.services.sessions.identify(sam.token)).toBeUndefined()
  expect((await fetch(restored.url + feed.pathname)).status).toBe(404)
  const again = await restored.phoneOf(sam.name).signIn()
  expect((await again.client.view('previewCode', { code })).failure.code).toBe('unknown_code')
  expect(again.inbox.map(({ title }) => title)).toContain('Check who is in Hillside run')
})

test('restore refuses a database with data and a damaged file, and backup overwrites nothing', async () => {
  const { server, file } = await backedUp()
  const { config } = server.services
  await expect(restore(config, file)).rejects.toThrow('holds data already')
  await expect(backUp(config, file)).rejects.toThrow('exists already')
  const whole = readFileSync(file)
  const altered = Buffer.from(whole.toString('latin1').replace('2 Birch', '3 Birch'), 'latin1')
  for (const content of ['', 'Not a database at all', whole.subarray(0, -4096), altered]) {
    writeFileSync(file, content)
    await expect(restore(config, file)).rejects.toThrow('not a Carpool Organizer backup')
  }
})

test('on SQLite there is a backup for each day and before each migration, and old ones expire', async () => {
  const config = readConfig({
    DATA_DIR: scratch(),
    PORT: '0',
    LOG_LEVEL: 'error',
    BACKUP_DAYS: '2',
  })
  const database = await openDatabase(config)
  await migrate(database)
  await database.db.destroy()
  const backups = () => readdirSync(join(config.DATA_DIR, 'backups'))
  for (const day of [0, 0, 1, 2])
    await keepBackup(config, 'daily', Date.UTC(2020, 0, 1) + day * DAY_MS)
  expect(backups()).toEqual(['2020-01-02-daily.db', '2020-01-03-daily.db'])

  const abandoned = join(config.DATA_DIR, 'backups', '.partial-killed')
  mkdirSync(abandoned)
  utimesSync(abandoned, 0, 0)
  for (const name of ['0002-next', '0003-same-day']) {
    newRelease(name)
    await (await startServer(config)).stop()
  }
  expect(backups().filter((name) => !name.endsWith('daily.db'))).toEqual([
    expect.stringMatching(/before-0002-next\.db$/),
    expect.stringMatching(/before-0003-same-day\.db$/),
  ])
})

test('a newer release backs up older data without changing it, and can restore that backup', async () => {
  const { server } = await mondayRide(1)
  const { config, db } = server.services
  newRelease('0002-next')
  const file = scratch('backup.db')
  await backUp(config, file)
  await expect(restore(config, file)).rejects.toThrow('holds data already')
  expect(await appliedMigrations(db)).toEqual(['0001-initial'])
  const restored = await restoredServer(file)
  expect((await restored.phoneOf('Sam Lee').signIn()).groups).toHaveLength(1)
})

test('an older release neither serves nor restores what a newer one wrote', async () => {
  const config = readConfig({ DATA_DIR: scratch(), PORT: '0', LOG_LEVEL: 'error' })
  newRelease('0002-next')
  await (await startServer(config)).stop()
  const file = scratch('backup.db')
  await backUp(config, file)
  delete MIGRATIONS['0002-next']
  await expect(startServer(config)).rejects.toThrow('written by a newer release')
  await expect(restore({ ...config, DATA_DIR: scratch() }, file)).rejects.toThrow('newer release')
})

test('a backup that is copied into place is not served, and says what to do', async () => {
  const { file } = await backedUp()
  const config = readConfig({ DATA_DIR: scratch(), PORT: '0' })
  copyFileSync(file, join(config.DATA_DIR, 'carpool.db'))
  await expect(startServer(config)).rejects.toThrow('give it to `carpool restore`')
})

test('after a restore, a ride that a guest was to drive is open again', async () => {
  const { server, parents, ride } = await mondayRide()
  const [sam, priya] = parents
  const link = { familyId: priya.family.id, tokenHash: 'a'.repeat(64), guestName: 'Grandma June' }
  await priya.do('sendDriverLink', { ...ride, ...link })
  const file = scratch('backup.db')
  await backUp(server.services.config, file)
  const restored = await restoredServer(file)
  await restored.runJobs()
  const { group } = await restored.phoneOf(sam.name).signIn()
  expect(group.occurrences[ride.occurrenceId].rides[0].crew).toEqual([])
})

test("a restore leaves alone another program's tables and views", async () => {
  const { file } = await backedUp()
  const { db, config } = (await serverForTest()).services
  const notes = untyped(db).selectFrom('notes').selectAll()
  await db.schema.createTable('notes').addColumn('kept', 'integer').execute()
  await db.schema.createView('all_notes').as(notes).execute()
  await untyped(db).insertInto('notes').values({ kept: 1 }).execute()
  await restore(config, file)
  expect(await notes.execute()).toEqual([{ kept: 1 }])
})

test('expired backups go even when a new one cannot be made, all but the newest', async () => {
  const config = readConfig({ DATA_DIR: scratch(), BACKUP_DAYS: '2' })
  const folder = join(config.DATA_DIR, 'backups')
  mkdirSync(folder)
  for (const day of ['01', '02']) writeFileSync(join(folder, `2020-01-${day}-daily.db`), '')
  await expect(keepBackup(config, 'daily', Date.UTC(2020, 1, 1))).rejects.toThrow()
  expect(readdirSync(folder)).toEqual(['2020-01-02-daily.db'])
})
