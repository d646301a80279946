import { AUTH } from '@carpool/contract'
import { at } from '@carpool/domain/testing'
import { expect, test } from 'vitest'
import { dumpDatabase, PASSWORD, succeeded } from '../../testing'
import { startSmtpServer } from '../../testing/smtp-server'
import { eventually, mondayRide, serverForTest } from '../../testing/stories'

const post = (server, path, body) =>
  fetch(server.url + path, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: typeof body === 'string' ? body : JSON.stringify(body),
  })
const phase = (person) => person.client.store.getState().phase
const NEW_PASSWORD = 'quiet otter parade'

test('signing up, in and out, with an address typed any way', async () => {
  const server = await serverForTest()
  const { token, user } = await (
    await post(server, '/auth/signup', {
      email: ' Sam@Example.com ',
      password: PASSWORD,
      displayName: 'Sam',
    })
  ).json()
  expect(user).toMatchObject({ email: 'sam@example.com', displayName: 'Sam' })
  const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' }
  expect(await (await fetch(`${server.url}/auth/me`, { headers })).json()).toEqual(user)
  expect(
    (
      await (
        await post(server, '/auth/login', { email: 'SAM@example.com', password: PASSWORD })
      ).json()
    ).user,
  ).toEqual(user)
  const stored = JSON.stringify(await dumpDatabase(server.services.db))
  expect(stored).toContain('$argon2id$')
  expect(stored).not.toContain(token)

  expect((await fetch(`${server.url}/auth/logout`, { method: 'POST', headers })).status).toBe(200)
  expect((await fetch(`${server.url}/auth/me`, { headers })).status).toBe(401)
})

test.each([
  [{ email: 'sam' }, 'email'],
  [{ password: 'short' }, 'password'],
  [{ password: 'Password1' }, 'password'],
  [{ displayName: ' \u0000 ' }, 'displayName'],
  [{ displayName: 7 }, 'displayName'],
])('a sign-up with %j is refused, naming the field', async (wrong, field) => {
  const server = await serverForTest()
  const response = await post(server, '/auth/signup', {
    email: 'sam@example.com',
    password: PASSWORD,
    displayName: 'Sam',
    ...wrong,
  })
  expect([response.status, await response.json()]).toEqual([
    400,
    { code: 'invalid', field, message: expect.stringMatching(/^[A-Z].*\.$/) },
  ])
  expect((await dumpDatabase(server.services.db)).users).toEqual([])
})

test('a body that is not JSON, or is too large, gets a 4xx in our own words', async () => {
  const server = await serverForTest()
  for (const [body, status] of [
    ['{', 400],
    ['null', 400],
    ['[]', 400],
    [JSON.stringify({ email: 'x'.repeat(200_000) }), 413],
  ]) {
    const response = await post(server, '/auth/login', body)
    expect([response.status, Object.keys(await response.json())]).toEqual([
      status,
      expect.arrayContaining(['code', 'message']),
    ])
  }
})

test('two sign-ups at once with one address make one account', async () => {
  const server = await serverForTest()
  const details = { email: 'sam@example.com', password: PASSWORD, displayName: 'Sam' }
  const responses = await Promise.all([
    post(server, '/auth/signup', details),
    post(server, '/auth/signup', details),
  ])
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409])
})

test('guessing a password is cut off, even with all the guesses made at once', async () => {
  const server = await serverForTest()
  const { email } = await server.signUp('Sam Lee')
  const guesses = await Promise.all(
    Array.from({ length: 16 }, (_, index) =>
      post(server, '/auth/login', { email, password: `guess ${index}` }),
    ),
  )
  expect(guesses.filter(({ status }) => status === 401)).toHaveLength(10)
  expect((await post(server, '/auth/login', { email, password: PASSWORD })).status).toBe(429)
})

test('a reset link comes by e-mail, works once, and signs every device out', async () => {
  const smtp = await startSmtpServer()
  const server = await serverForTest({
    settings: { ...smtp.settings, PUBLIC_URL: 'https://carpool.example' },
  })
  const sam = await server.signUp('Sam Lee')
  const answers = await Promise.all(
    [sam.email, 'nobody@example.com'].map(async (email) =>
      (await post(server, '/auth/reset', { email })).json(),
    ),
  )
  expect(answers).toEqual([{ canMail: true }, { canMail: true }])
  await server.runJobs()
  expect(smtp.mails.map(({ to }) => to.text)).toEqual([sam.email])

  const [, token] = smtp.mails[0].text.match(/https:\/\/carpool\.example\/reset-password#(\S+)/)
  expect(
    (await post(server, '/auth/reset/confirm', { token, password: NEW_PASSWORD })).status,
  ).toBe(200)
  expect(
    (await post(server, '/auth/reset/confirm', { token, password: NEW_PASSWORD })).status,
  ).toBe(404)
  await eventually(() => expect(phase(sam)).toBe('signed_out'))
  expect((await post(server, '/auth/login', { email: sam.email, password: PASSWORD })).status).toBe(
    401,
  )
  expect(
    (await post(server, '/auth/login', { email: sam.email, password: NEW_PASSWORD })).status,
  ).toBe(200)
})

test('a reset link dies after an hour', async () => {
  const smtp = await startSmtpServer()
  const server = await serverForTest({ settings: smtp.settings })
  await post(server, '/auth/reset', await server.signUp('Sam Lee').then(({ email }) => ({ email })))
  await server.runJobs()
  await server.advanceTo(at('2027-01-11 07:01'))
  const [, token] = smtp.mails[0].text.match(/#(\S+)/)
  expect(
    (await post(server, '/auth/reset/confirm', { token, password: NEW_PASSWORD })).status,
  ).toBe(404)
})

test('changing a password needs the old one, and keeps only this device', async () => {
  const server = await serverForTest()
  const phone = await server.signUp('Sam Lee')
  const tablet = await server.phoneOf('Sam Lee').signIn()
  expect(
    (await phone.client.call(AUTH.changePassword, { password: 'wrong', newPassword: NEW_PASSWORD }))
      .failure.field,
  ).toBe('password')
  succeeded(
    await phone.client.callAndRenew(AUTH.changePassword, {
      password: PASSWORD,
      newPassword: NEW_PASSWORD,
    }),
  )
  await eventually(() => expect(phase(tablet)).toBe('signed_out'))
  expect((await phone.client.call(AUTH.me)).ok).toBe(true)
})

test('deleting an account waits for a hand-over, then leaves no trace of the person or their family', async () => {
  const {
    server,
    groupId,
    parents: [sam, priya],
    ride,
    childIds,
  } = await mondayRide()
  for (let count = 0; count < 55; count++)
    await sam.do('sendMessage', { groupId, text: `From Sam ${count}` })
  await server.advanceTo(at('2027-01-11 07:30'))
  await sam.do('startRide', ride)
  for (const mark of ['picked_up', 'dropped_off'])
    await sam.do('markRiders', { ...ride, childIds, mark })
  await sam.do('endRide', ride)

  const leave = () => sam.client.call(AUTH.deleteAccount, { password: PASSWORD })
  expect((await leave()).failure.code).toBe('hand_over_group')
  await sam.do('handOverGroup', { groupId, userId: priya.id })
  succeeded(await leave())
  await server.catchUp()

  const { notifications: _othersInboxes, ...rest } = await dumpDatabase(server.services.db)
  for (const trace of ['Sam', 'Lee', 'Ann', 'Alder', sam.email])
    expect(JSON.stringify(rest)).not.toContain(trace)
  expect(
    Object.values(priya.group.groupFamilies)
      .map(({ name }) => name)
      .sort(),
  ).toEqual(['Former family', 'Rao'])
  expect(phase(sam)).toBe('signed_out')
})

test('someone with nobody to hand over to takes their family and group with them', async () => {
  const {
    server,
    parents: [sam],
  } = await mondayRide(1)
  succeeded(await sam.client.call(AUTH.deleteAccount, { password: PASSWORD }))
  const left = Object.entries(await dumpDatabase(server.services.db)).filter(
    ([, rows]) => rows.length > 0,
  )
  expect(
    left
      .map(([table]) => table)
      .filter((it) => !['attempts', 'leases'].includes(it))
      .sort(),
  ).toEqual(['meta', 'receipts', 'scopes'])
})

test.each([
  ['unused for 120 days', [119], 240],
  ['400 days old, however much it is used', [100, 200, 300, 399], 401],
])('a sign-in ends once it is %s', async (_, usedOn, endedBy) => {
  const server = await serverForTest()
  const { token } = await server.signUp('Sam Lee')
  const start = server.clock.now()
  async function worksOn(day) {
    server.clock.set(start + day * 86_400_000)
    return Boolean(await server.services.sessions.identify(token))
  }
  for (const day of usedOn) expect(await worksOn(day)).toBe(true)
  expect(await worksOn(endedBy)).toBe(false)
})
