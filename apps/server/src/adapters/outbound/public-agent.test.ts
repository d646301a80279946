import { createECDH } from 'node:crypto'
import { once } from 'node:events'
import { createServer } from 'node:net'
import { DEVICES } from '@carpool/contract'
import { request } from 'undici'
import { expect, onTestFinished, test } from 'vitest'
import { startLoopback } from '../../testing/loopback'
import { mondayRide } from '../../testing/stories'
import { createPublicAgent } from './public-agent'

test('a loopback address is never dialled, whether it is typed or comes from DNS', async () => {
  let requests = 0
  const { url } = await startLoopback(() => ({ json: ++requests }))
  const dispatcher = createPublicAgent(async () => [{ address: '127.0.0.1', family: 4 }])
  for (const host of ['127.0.0.1', '2130706433', '[::ffff:127.0.0.1]', 'push.example']) {
    await expect(request(url.replace('127.0.0.1', host), { dispatcher })).rejects.toMatchObject({
      code: 'PRIVATE_ADDRESS',
    })
  }
  expect(requests).toBe(0)
})

test('a Web Push address passes the same guard', async () => {
  let dialled = 0
  const listener = createServer((socket) => {
    dialled++
    socket.destroy()
  }).listen(0, '127.0.0.1')
  onTestFinished(() => void listener.close())
  await once(listener, 'listening')
  const { server, parents, ride } = await mondayRide(2, { outbound: undefined })
  const subscription = {
    endpoint: `https://127.0.0.1:${listener.address().port}/push`,
    keys: { p256dh: createECDH('prime256v1').generateKeys('base64url'), auth: 'A'.repeat(22) },
  }
  await parents[1].client.call(DEVICES.setPush, { address: { channel: 'web', subscription } })
  await parents[0].do('editOccurrence', { ...ride, time: '07:45' })
  await server.runJobs()
  const waiting = await server.services.db.selectFrom('deliveries').select('step').execute()
  expect(waiting).toContainEqual({ step: 'retry' })
  expect(dialled).toBe(0)
})
