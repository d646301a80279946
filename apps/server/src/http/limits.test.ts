import { once } from 'node:events'
import { CLOSE, DEVICES, SOCKET_PATH } from '@carpool/contract'
import { familyInput, HOUSEHOLDS } from '@carpool/domain/testing'
import { expect, onTestFinished, test } from 'vitest'
import WebSocket from 'ws'
import { PASSWORD, succeeded } from '../testing'
import { eventually, mondayRide, serverForTest } from '../testing/stories'
import { Attempts } from './attempts'
import { networkOf } from './network-of'

const post = (url, path, body, headers = {}) =>
  fetch(url + path, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body: JSON.stringify(body),
  })

async function accountOn({ url }, name = 'sam') {
  const details = { email: `${name}@example.com`, password: PASSWORD, displayName: name }
  return (await post(url, '/auth/signup', details)).json()
}

async function socketOf({ url }, token) {
  const socket = new WebSocket(url.replace('http', 'ws') + SOCKET_PATH).on('error', () => {})
  onTestFinished(() => socket.terminate())
  const closed = new Promise((resolve) => socket.once('close', resolve))
  await once(socket, 'open')
  socket.send(JSON.stringify({ type: 'hello', token }))
  await once(socket, 'message')
  return { socket, closed }
}

test.each([
  ['2001:db8:1:2::1', '2001:db8:1:2:ffff::9', true],
  ['2001:db8:1:2::1', '2001:db8:1:3::1', false],
  ['::ffff:192.0.2.1', '192.0.2.1', true],
  ['::ffff:192.0.2.1', '::ffff:192.0.2.2', false],
])('%s and %s count as one address: %s', (one, other, isSame) => {
  expect(networkOf(one) === networkOf(other)).toBe(isSame)
})

test("the server's own failures use up none of a parent's tries", async () => {
  const attempts = new Attempts(undefined, (text) => text)
  const keys = { resetByAccount: 'sam' }
  for (let count = 0; count < 5; count++)
    await expect(attempts.limit(keys, () => Promise.reject(new Error('Full')))).rejects.toThrow()
  expect(await attempts.limit(keys, async () => 'done')).toBe('done')
})

test.runIf(process.env.TEST_DATABASE_URL)('two servers share one count of guesses', async () => {
  const server = await serverForTest()
  const peer = await server.startPeer()
  onTestFinished(() => peer.stop())
  const guess = { email: 'sam@example.com', password: 'a guess' }
  const statuses = []
  for (let count = 0; count < 14; count++)
    statuses.push((await post((count % 2 ? server : peer).url, '/auth/login', guess)).status)
  expect(statuses.filter((status) => status === 401)).toHaveLength(10)
})

test('a hall of 100 parents behind one address signs up and joins at once, each after a typo', async () => {
  const server = await serverForTest()
  const {
    parents: [organiser],
  } = await server.carpool(1)
  const code = await organiser.inviteCode()
  const statuses = await Promise.all(
    Array.from({ length: 100 }, async (_, index) => {
      const { token } = await accountOn(server, `parent${index}`)
      const send = (name, input) =>
        post(
          server.url,
          `/api/commands/${name}`,
          { ...input, commandId: crypto.randomUUID() },
          { authorization: `Bearer ${token}` },
        )
      const { id: familyId } = await (
        await send('create-family', familyInput(HOUSEHOLDS[1]))
      ).json()
      await send('join-group', { familyId, code: 'AAAAAA' })
      return (await send('join-group', { familyId, code })).status
    }),
  )
  expect(new Set(statuses)).toEqual(new Set([200]))
})

test("a person's twenty-first socket closes their first", async () => {
  const server = await serverForTest()
  const { token } = await accountOn(server)
  const first = await socketOf(server, token)
  for (let count = 0; count < 20; count++) await socketOf(server, token)
  expect(await first.closed).toBe(CLOSE.tooMany)
  expect(server.services.hub.all()).toHaveLength(20)
})

test('a socket that stops reading is let go', async () => {
  const server = await serverForTest()
  const { hub } = server.services
  const { token, user } = await accountOn(server)
  const { socket, closed } = await socketOf(server, token)
  socket.pause()
  const megabyte = JSON.stringify('x'.repeat(1024 * 1024))
  for (let sent = 0; sent < 64; sent++) hub.broadcast([user.id], Buffer.from(megabyte))
  expect(hub.has(user.id)).toBe(false)
  socket.resume()
  expect(await closed).toBe(CLOSE.tooSlow)
})

test.each([
  ['a frame that is too large', (socket) => socket.send('x'.repeat(2049))],
  ['a flood of pings', (socket) => Array.from({ length: 2001 }, () => socket.ping())],
])('%s ends a socket', async (_, misbehave) => {
  const server = await serverForTest()
  const { socket } = await socketOf(server, (await accountOn(server)).token)
  misbehave(socket)
  await eventually(() => expect(server.services.hub.all()).toEqual([]))
})

test.each([
  [{}, 'http://localhost:8081', 'http://localhost:8081'],
  [{}, 'http://localhost:8081.example.org', null],
  [{ PUBLIC_URL: 'https://carpool.example' }, 'http://localhost:8081', null],
  [{ PUBLIC_URL: 'https://carpool.example' }, 'https://elsewhere.example', null],
])('with %j, a page on %s is allowed as %s', async (settings, origin, allowed) => {
  const server = await serverForTest({ settings })
  const { headers } = await fetch(`${server.url}/api/server`, { headers: { origin } })
  expect(headers.get('access-control-allow-origin')).toBe(allowed)
})

test('every kind of answer insists on HTTPS', async () => {
  const server = await serverForTest()
  for (const path of ['/', '/healthz', '/auth/me', '/api/nothing', '/api/%zz']) {
    const { headers } = await fetch(server.url + path)
    expect(headers.get('strict-transport-security'), path).toBe(
      'max-age=31536000; includeSubDomains',
    )
  }
})

test("what people type stays text in a calendar's feed", async () => {
  const {
    parents: [sam],
  } = await mondayRide(1)
  const firstName = 'A;b,\\\r\nBEGIN:VALARM'
  await sam.do('editChild', { familyId: sam.family.id, childId: sam.childIds[0], firstName })
  const { url } = succeeded(await sam.client.call(DEVICES.calendarFeed, { action: 'create' }))
  const text = (await (await fetch(url)).text()).replaceAll('\r\n ', '')
  expect(text).toContain('A\\;b\\,\\\\ BEGIN:VALARM')
  expect(text).not.toMatch(/^BEGIN:VALARM/m)
})
