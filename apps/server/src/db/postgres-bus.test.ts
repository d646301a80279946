import { once } from 'node:events'
import { connect, createServer } from 'node:net'
import pg from 'pg'
import { expect, onTestFinished, test } from 'vitest'
import { eventually } from '../testing/stories'
import { PostgresBus } from './postgres-bus'

const { TEST_DATABASE_URL } = process.env

test.runIf(TEST_DATABASE_URL)('a listener that is cut off without a word reconnects', async () => {
  const url = new URL(TEST_DATABASE_URL)
  const database = { host: url.hostname, port: Number(url.port) }
  const sockets = []
  const relay = createServer((near) => {
    const far = connect(database)
    near.pipe(far).pipe(near)
    sockets.push(near, far)
  }).listen(0, '127.0.0.1')
  await once(relay, 'listening')
  url.port = relay.address().port
  const pool = new pg.Pool({ connectionString: url.href })
  const heard = []
  const bus = new PostgresBus(pool, (error) => heard.push(error))
  onTestFinished(async () => {
    await bus.close()
    await pool.end()
    for (const socket of sockets) socket.destroy()
    relay.close()
  })
  bus.on('gap', () => heard.push('gap'))
  await bus.listen()

  for (const socket of sockets) socket.unpipe()
  await eventually(() => expect(heard).toEqual(['gap']))
})
