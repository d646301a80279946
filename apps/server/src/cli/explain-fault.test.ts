import { once } from 'node:events'
import { createServer } from 'node:net'
import { expect, onTestFinished, test, vi } from 'vitest'
import { readConfig } from '../config'
import { openDatabase } from '../db/database'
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
  const fault = await openDatabase(readConfig({ DATA_DIR: import.meta.filename })).catch((it) => it)
  expect(explainFault(fault)).toBe('Setting DATA_DIR: that is not a folder.')
  expect(explainFault(new TypeError('A bug'))).toBeUndefined()
})
