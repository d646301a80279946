import { request } from 'undici'
import { expect, test } from 'vitest'
import { startLoopback } from '../../testing/loopback'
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
