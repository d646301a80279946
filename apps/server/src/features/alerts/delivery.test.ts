import { createDecipheriv, createECDH, hkdfSync, randomBytes } from 'node:crypto'
import { gunzipSync } from 'node:zlib'
import { DEVICES } from '@carpool/contract'
import { MINUTE_MS } from '@carpool/domain'
import { at, occurrenceOn, rideIds } from '@carpool/domain/testing'
import { expect, test } from 'vitest'
import { ExpoSender } from '../../adapters/push/expo-sender'
import { nodeHost, succeeded } from '../../testing'
import { startLoopback } from '../../testing/loopback'
import { startSmtpServer } from '../../testing/smtp-server'
import { mondayRide } from '../../testing/stories'

const GONE = { status: 'error', message: 'gone', details: { error: 'DeviceNotRegistered' } }
const token = (name) => `ExponentPushToken[${name}]`

/** Answers as Expo's push service documents. A ticket's id is its message's token. */
async function expoService({
  ticketFor = () => undefined,
  receiptFor = () => ({ status: 'ok' }),
  down = () => false,
} = {}) {
  const requests = []
  const { outbound } = await startLoopback((request, bytes) => {
    const body = JSON.parse(
      request.headers['content-encoding'] === 'gzip' ? gunzipSync(bytes) : bytes,
    )
    if (request.url.endsWith('getReceipts'))
      return { json: { data: Object.fromEntries(body.ids.map((id) => [id, receiptFor(id)])) } }
    requests.push(body)
    if (down()) return { status: 500, json: { errors: [{ code: 'INTERNAL', message: 'down' }] } }
    const [theirs, ours] = [true, false].map((isTheirs) =>
      body.map(({ to }) => to).filter((to) => to.includes('other-app') === isTheirs),
    )
    const mixed = { code: 'PUSH_TOO_MANY_EXPERIENCE_IDS', message: '', details: { theirs, ours } }
    if (theirs.length > 0 && ours.length > 0) return { status: 400, json: { errors: [mixed] } }
    return { json: { data: body.map(({ to }) => ticketFor(to) ?? { status: 'ok', id: to }) } }
  })
  return { outbound, requests, sent: () => requests.flat() }
}

const register = async (person, name) =>
  succeeded(
    await person.client.call(DEVICES.setPush, { address: { channel: 'expo', token: token(name) } }),
  )
const reach = async (person) => succeeded(await person.client.call(DEVICES.reach)).devices

test('a drop-off reaches a locked phone urgently, opens its ride, and names no address', async () => {
  const expo = await expoService()
  const {
    server,
    parents: [sam, priya],
    ride,
    childIds,
  } = await mondayRide(2, { outbound: expo.outbound })
  await Promise.all([register(priya, 'priya'), register(sam, 'sam')])
  await priya.do('setAlertTopic', { topic: 'pickup', on: false })
  await server.advanceTo(at('2027-01-11 07:30'))
  await sam.do('startRide', ride)
  for (const mark of ['picked_up', 'dropped_off'])
    await sam.do('markRiders', { ...ride, childIds, mark })
  await server.advanceTo(at('2027-01-11 07:31'))

  const aboutRide = expo.sent().filter(({ data }) => data.occurrenceId === ride.occurrenceId)
  expect(aboutRide.map(({ to, title }) => [to, title]).sort()).toEqual([
    [token('priya'), 'Ben arrived'],
    [token('priya'), 'Sam Lee has set off'],
  ])
  expect(expo.sent().find(({ title }) => title === 'Ben arrived')).toMatchObject({
    priority: 'high',
    channelId: 'urgent',
    data: {
      occurrenceId: ride.occurrenceId,
      url: `/groups/${ride.groupId}/rides/${ride.occurrenceId}/track`,
    },
  })
  expect(JSON.stringify(expo.sent())).not.toMatch(/Birch|Alder/)
  expect(priya.inbox.map(({ title }) => title)).toContain('Ben is on board')
})

test('a receipt that says the device is gone, read after a restart, drops that phone alone', async () => {
  const expo = await expoService({
    receiptFor: (id) => (id === token('old') ? GONE : { status: 'ok' }),
  })
  const {
    server,
    parents: [sam, priya],
    ride,
  } = await mondayRide(2, { outbound: expo.outbound })
  await register(priya, 'new')
  await register(await server.phoneOf(priya.name).signIn(), 'old')
  await sam.do('cancelOccurrence', ride)
  await server.runJobs()
  await server.restart()
  await server.advanceTo(server.clock.now() + 14 * MINUTE_MS)
  expect(await reach(priya)).toBe(2)
  await server.advanceTo(server.clock.now() + 2 * MINUTE_MS)
  await sam.do('restoreOccurrence', ride)
  await server.runJobs()
  expect(expo.requests.at(-1).map(({ to }) => to)).toEqual([token('new')])
})

test('230 messages go as 100, 100 and 30, and one bad ticket affects only its own', async () => {
  const expo = await expoService({ ticketFor: (to) => (to === token(136) ? GONE : undefined) })
  const messages = Array.from({ length: 230 }, (_, index) => ({
    to: token(index),
    title: 'Hi',
    body: '',
    data: {},
    urgent: false,
  }))
  const results = await new ExpoSender(undefined, expo.outbound).send(messages)
  expect(expo.requests.map(({ length }) => length)).toEqual([100, 100, 30])
  expect(
    results.flatMap(({ status }, index) => (status === 'sent' ? [] : [[index, status]])),
  ).toEqual([[136, 'stale']])
  expect(new Set(expo.sent().map(({ to }) => to)).size).toBe(230)
})

test("one token of another project's app stops nobody's alert", async () => {
  const expo = await expoService()
  const tokens = ['sam', 'other-app', 'priya'].map(token)
  const messages = tokens.map((to) => ({ to, title: 'Hi', body: '', data: {} }))
  expect(await new ExpoSender(undefined, expo.outbound).send(messages)).toEqual(
    tokens.map((ticketId) => ({ status: 'sent', ticketId })),
  )
})

test('a send that fails is tried once more, and the inbox has the alert regardless', async () => {
  const expo = await expoService({ down: () => true })
  const {
    server,
    parents: [sam, priya],
    ride,
  } = await mondayRide(2, { outbound: expo.outbound })
  await register(priya, 'priya')
  await sam.do('cancelOccurrence', ride)
  for (let round = 0; round < 4; round++) await server.advanceTo(server.clock.now() + 6 * MINUTE_MS)
  expect(expo.sent().filter(({ title }) => title === 'School run cancelled')).toHaveLength(2)
  expect(priya.inbox.map(({ title }) => title)).toContain('School run cancelled')
})

test('at night only the urgent goes out, and what waits is dropped for a family that is removed meanwhile', async () => {
  const expo = await expoService()
  const {
    server,
    groupId,
    parents: [sam, priya, tom],
  } = await mondayRide(3, { outbound: expo.outbound })
  await server.advanceTo(at('2027-01-11 22:00'))
  await Promise.all([register(priya, 'priya'), register(tom, 'tom')])
  for (const day of ['12', '20'])
    await sam.do('cancelOccurrence', rideIds(occurrenceOn(sam.group, `2027-01-${day}`)))
  await server.runJobs()
  const about = (day) =>
    expo
      .sent()
      .filter(({ body }) => body.includes(`Jan ${day}`))
      .map(({ to }) => to)
      .sort()
  expect([about(12), about(20)]).toEqual([[token('priya'), token('tom')], []])

  await sam.do('removeFamily', { groupId, familyId: tom.family.id })
  await server.advanceTo(at('2027-01-12 07:00'))
  expect(about(20)).toEqual([token('priya')])
})

test('after a sign-out with no network, the next person on that phone gets none of the first one’s alerts or data', async () => {
  const expo = await expoService()
  const {
    server,
    parents: [sam, priya],
    ride,
  } = await mondayRide(2, { outbound: expo.outbound })
  const host = nodeHost(server.url)
  const nanny = await server.signUp('Nan Ny', host)
  await nanny.do('joinFamily', {
    code: await priya.do('inviteAdult', { familyId: priya.family.id, role: 'carer' }),
  })
  await register(nanny, 'shared')
  await nanny.client.rideSheet(ride)

  const { fetch } = host
  host.fetch = () => Promise.reject(new Error('offline'))
  await nanny.client.signOut()
  await nanny.client.resume()
  expect((await host.storage.keys()).filter((key) => key !== 'clock-offset')).toEqual([])

  host.fetch = fetch
  await register(await server.signUp('Some One', host), 'shared')
  await sam.do('cancelOccurrence', ride)
  await server.runJobs()
  expect(expo.sent()).toEqual([])
  expect(await server.services.sessions.identify(nanny.token)).toBeUndefined()
})

/** RFC 8291, as a browser does it. */
function decryptWebPush(body, curve, auth) {
  const [salt, senderKey, sealed] = [body.subarray(0, 16), body.subarray(21, 86), body.subarray(86)]
  const info = Buffer.concat([Buffer.from('WebPush: info\0'), curve.getPublicKey(), senderKey])
  const secret = Buffer.from(hkdfSync('sha256', curve.computeSecret(senderKey), auth, info, 32))
  const derive = (label, length) =>
    Buffer.from(hkdfSync('sha256', secret, salt, `Content-Encoding: ${label}\0`, length))
  const cipher = createDecipheriv(
    'aes-128-gcm',
    derive('aes128gcm', 16),
    derive('nonce', 12),
  ).setAuthTag(sealed.subarray(-16))
  const padded = Buffer.concat([cipher.update(sealed.subarray(0, -16)), cipher.final()])
  return JSON.parse(padded.subarray(0, padded.lastIndexOf(2)))
}

test('a browser gets an encrypted, signed push, and is dropped once its service says 410', async () => {
  const [curve, auth, pushes] = [createECDH('prime256v1'), randomBytes(16), []]
  const keys = { p256dh: curve.generateKeys('base64url'), auth: auth.toString('base64url') }
  const { outbound } = await startLoopback(({ headers }, body) => ({
    status: pushes.push({ headers, body }) === 1 ? 201 : 410,
  }))
  const {
    server,
    parents: [sam, priya],
    ride,
  } = await mondayRide(2, { outbound })
  succeeded(
    await priya.client.call(DEVICES.setPush, {
      address: { channel: 'web', subscription: { endpoint: 'https://push.example/abc', keys } },
    }),
  )
  await sam.do('cancelOccurrence', ride)
  await server.runJobs()
  expect(decryptWebPush(pushes[0].body, curve, auth)).toMatchObject({
    title: 'School run cancelled',
    data: { occurrenceId: ride.occurrenceId },
  })
  expect(pushes[0].headers).toMatchObject({
    urgency: 'high',
    authorization: expect.stringMatching(/^vapid t=/),
  })

  await sam.do('restoreOccurrence', ride)
  await server.runJobs()
  expect(await reach(priya)).toBe(0)
})

test('alerts come by e-mail to those who ask, with what people typed as plain text', async () => {
  const smtp = await startSmtpServer()
  const {
    server,
    parents: [sam, priya],
    ride,
  } = await mondayRide(3, { settings: smtp.settings })
  await priya.do('setEmailAlerts', { emailAlerts: true })
  await sam.do('editOccurrence', {
    ...ride,
    title: '<b>Run</b>\r\nBcc: x@example.com',
    time: '07:45',
  })
  await server.runJobs()
  expect(smtp.mails).toMatchObject([
    { to: { text: priya.email }, subject: '<b>Run</b> Bcc: x@example.com moved', html: false },
  ])
})
