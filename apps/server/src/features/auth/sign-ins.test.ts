import { AUTH, DEVICES } from '@carpool/contract'
import { SIGN_INS } from '@carpool/contract/sign-ins'
import { DAY_MS } from '@carpool/domain'
import { expect, test } from 'vitest'
import { nodeHost, PASSWORD, succeeded } from '../../testing'
import { eventually, serverForTest } from '../../testing/stories'
import { findAccount } from './account-store'
import { deviceName } from './device-name'
import { devicesOf } from './device-store'
import { Proofs } from './proofs'

const FIREFOX = 'Mozilla/5.0 (Windows NT 10.0; Win64; x64; rv:140.0) Gecko/20100101 Firefox/140.0'
const state = (person) => person.client.store.getState()

test.each([
  [FIREFOX, 'Firefox on Windows'],
  [
    'Mozilla/5.0 (iPhone; CPU iPhone OS 18_5 like Mac OS X) AppleWebKit/605.1.15 (KHTML, like Gecko) Version/18.5 Mobile/15E148 Safari/604.1',
    'Safari on iOS',
  ],
  ['CarpoolOrganizer/1 CFNetwork/3826.500.131 Darwin/24.5.0', 'The app on iOS'],
  ['okhttp/4.12.0', 'The app on Android'],
  ['', 'Unknown device'],
  ['x'.repeat(16_000), 'Unknown device'],
])('a device is named from what it says it is (%#)', async (userAgent, name) => {
  expect(await deviceName(userAgent)).toBe(name)
})

test('a parent sees their own sign-ins, and ends one or all the others with their password', async () => {
  const server = await serverForTest()
  const [sam, priya] = [await server.signUp('Sam Lee'), await server.signUp('Priya Rao')]
  const browser = nodeHost(server.url)
  browser.fetch = (url, init) =>
    fetch(url, { ...init, headers: { ...init.headers, 'user-agent': FIREFOX } })
  const laptop = await server.phoneOf(sam.name, browser).signIn()
  const tablet = await server.phoneOf(sam.name).signIn()
  const list = async () => succeeded(await sam.client.call(SIGN_INS.list))
  const end = (person, which, password = PASSWORD) =>
    person.client.callAndRenew(SIGN_INS.end, { which, password })

  const { id } = (await list()).find(({ device }) => device === 'Firefox on Windows')
  expect((await end(sam, id, 'wrong')).failure.field).toBe('password')
  expect((await end(priya, id)).failure.code).toBe('sign_in_gone')
  expect(await list()).toHaveLength(3)

  succeeded(await end(sam, id))
  await eventually(() => expect(state(laptop).phase).toBe('signed_out'))
  succeeded(await tablet.client.call(AUTH.me))
  succeeded(await end(sam, 'others'))
  await eventually(() => expect(state(tablet).phase).toBe('signed_out'))
  expect(await list()).toMatchObject([{ isThisOne: true }])
})

test("a new password shuts out a copy of this device's token, and the device carries on with its alerts", async () => {
  const server = await serverForTest()
  const sam = await server.signUp('Sam Lee')
  const address = { channel: 'expo', token: 'ExponentPushToken[sam]' }
  succeeded(await sam.client.call(DEVICES.setPush, { address }))
  const copy = server.phoneOf('A copy')
  await copy.client.enter({ token: sam.token, user: state(sam).account })
  await eventually(() => expect(state(copy).connection).toBe('live'))
  const phases = new Set()
  sam.client.store.subscribe(({ phase }) => phases.add(phase))

  const passwords = { password: PASSWORD, newPassword: 'quiet otter parade' }
  const [changed] = await Promise.all([
    sam.client.callAndRenew(AUTH.changePassword, passwords),
    sam.client.resume(),
  ])
  succeeded(changed)
  await eventually(() => expect(state(copy).phase).toBe('signed_out'))
  await sam.do('editProfile', { phone: '555 0100' })
  expect([...phases]).toEqual(['signed_in'])
  await sam.reopen()
  expect(succeeded(await sam.client.call(DEVICES.reach)).devices).toBe(1)
})

test('a sign-in that was being checked while the password changed is refused', async () => {
  const server = await serverForTest()
  const sam = await server.signUp('Sam Lee')
  const checked = await findAccount(server.services.db, { id: sam.id })
  const passwords = { password: PASSWORD, newPassword: 'quiet otter parade' }
  succeeded(await sam.client.callAndRenew(AUTH.changePassword, passwords))
  expect(
    await new Proofs(server.services).admit(checked, { address: '', userAgent: '' }),
  ).toMatchObject({ code: 'wrong_sign_in' })
  expect(await server.services.sessions.of(sam.id)).toHaveLength(1)
})

test('a sign-in that has reached its age limit gets no more alerts', async () => {
  const server = await serverForTest()
  const { sessions, jobs, db } = server.services
  const { id, token } = await server.signUp('Sam Lee')
  const start = server.clock.now()
  const left = []
  for (const day of [100, 200, 300, 399, 401]) {
    server.clock.set(start + day * DAY_MS)
    await sessions.identify(token)
    await jobs.run('end-lapsed-sign-ins')
    left.push((await devicesOf(db, [id])).length)
  }
  expect(left).toEqual([1, 1, 1, 1, 0])
})

test('a tab with an old token takes up the new one, and signs no other tab out', async () => {
  const server = await serverForTest()
  const sam = await server.signUp('Sam Lee')
  const [awake, asleep] = [0, 1].map(() => server.phoneOf(sam.name, sam.host))
  for (const tab of [awake, asleep]) await tab.client.start()
  await eventually(() => expect(state(awake).connection).toBe('live'))
  await asleep.client.stop()
  const passwords = { password: PASSWORD, newPassword: 'quiet otter parade' }
  succeeded(await sam.client.callAndRenew(AUTH.changePassword, passwords))

  await asleep.client.start()
  await eventually(async () => succeeded(await asleep.client.call(AUTH.me)))
  for (const tab of [sam, awake]) {
    await tab.reopen()
    succeeded(await tab.client.call(AUTH.me))
  }
})
