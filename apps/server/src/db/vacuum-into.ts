import { once } from 'node:events'
import { createRequire } from 'node:module'
import { Worker } from 'node:worker_threads'

const SCRIPT = `
  const { driver, from, to } = require('node:worker_threads').workerData
  const database = new (require(driver))(from, { fileMustExist: true })
  database.prepare('vacuum into ?').run(to)
  database.close()`

/** Copies a SQLite file that may be in use. It runs on its own thread, so a server goes on serving. */
export async function vacuumInto(from: string, to: string): Promise<void> {
  const driver = createRequire(import.meta.url).resolve('better-sqlite3')
  await once(
    new Worker(SCRIPT, { eval: true, execArgv: [], workerData: { driver, from, to } }),
    'exit',
  )
}
