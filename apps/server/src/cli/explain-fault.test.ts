import { once } from 'node:events'
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs'
import { createServer } from 'node:net'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { expect, onTestFinished, test, vi } from 'vitest'
import { readConfig } from '../config'
import { openDatabase } from '../db/database'
import { backUp } from '../features/backup/backup'
import { explainFault } from './explain-fault'

test('a port in use is blamed on the setting that named it', async () => {
  const taken = createServer().listen(0, '127.0.0.1')
  onTestFinished(() => void taken.close())
  await once(taken, 'listening')
  const { port } = taken.address()
  const [fault] = await once(createServer().listen(port, '127.0.0.1'), 'error')
  expect(explainFault(fault)).toBe(`Port ${port} is in use. Stop what is using it, or set PORT.`)
  vi.stubEnv('METRICS_PORT', `${port}`)
  onTestFinished(() => void vi.unstubAllEnvs())
  expect(explainFault(fault)).toMatch(/set METRICS_PORT\.$/)
})

test('a data folder that is a file is explained, and a bug is not', async () => {
  vi.stubEnv('DATA_DIR', import.meta.filename)
  onTestFinished(() => void vi.unstubAllEnvs())
  const fault = await openDatabase(readConfig()).catch((it) => it)
  expect(explainFault(fault)).toBe('Setting DATA_DIR: that is not a folder.')
  expect(explainFault(new TypeError('A bug'))).toBeUndefined()
})

test('a damaged database says how to get back, whether it is served or backed up', async () => {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'carpool-'))
  onTestFinished(() => rmSync(DATA_DIR, { recursive: true }))
  writeFileSync(join(DATA_DIR, 'carpool.db'), 'Not a database at all')
  const config = readConfig({ DATA_DIR })
  for (const use of [openDatabase, () => backUp(config, join(DATA_DIR, 'copy.db'))])
    expect(explainFault(await use(config).catch((it) => it))).toMatch(/damaged.*carpool restore/)
})

test('any failure to connect is blamed on DATABASE_URL, without its password', async () => {
  const notPostgres = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1')
  onTestFinished(() => void notPostgres.close())
  await once(notPostgres, 'listening')
  const DATABASE_URL = `postgres://sam:hunter2@127.0.0.1:${notPostgres.address().port}/carpool`
  const fault = await openDatabase({ DATABASE_URL, DATA_DIR: tmpdir() }).catch((it) => it)
  expect(explainFault(fault)).toMatch(/^Setting DATABASE_URL: could not connect: (?!.*hunter2)./)
})
