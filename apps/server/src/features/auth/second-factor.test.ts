import { createHmac } from 'node:crypto'
import { AUTH } from '@carpool/contract'
import { SECOND_FACTOR } from '@carpool/contract/second-factor'
import { Secret } from 'otpauth'
import { expect, test } from 'vitest'
import { dumpDatabase, PASSWORD, succeeded } from '../../testing'
import { eventually, serverForTest } from '../../testing/stories'
import { stepOf } from './one-time-codes'
import { createResetLink } from './reset-link'

const NEW_PASSWORD = 'quiet otter parade'

/** An authenticator app that shares no arithmetic with the server's library. */
function codeAt(key, instant) {
  const step = Buffer.alloc(8)
  step.writeBigUInt64BE(BigInt(Math.floor(instant / 30_000)))
  const mac = createHmac('sha1', Secret.fromBase32(key).bytes).update(step).digest()
  return String((mac.readUInt32BE(mac[19] & 15) & 0x7fffffff) % 1e6).padStart(6, '0')
}

async function withSecondFactor() {
  const server = await serverForTest()
  const sam = await server.signUp('Sam Lee')
  const tablet = await server.phoneOf(sam.name).signIn()
  const { key, link } = succeeded(await sam.client.call(SECOND_FACTOR.begin, {}))
  const first = codeAt(key, server.clock.now())
  const { recoveryCodes } = succeeded(
    await sam.client.callAndRenew(SECOND_FACTOR.turnOn, { password: PASSWORD, code: first }),
  )
  const { call } = server.phoneOf('A new phone').client
  const signIn = (code, password = PASSWORD) =>
    call(AUTH.signIn, { email: sam.email, password, code })
  function nextCode() {
    server.clock.set(server.clock.now() + 30_000)
    return codeAt(key, server.clock.now())
  }
  return { server, sam, tablet, key, link, first, recoveryCodes, call, signIn, nextCode }
}

test('a code is right for its own half minute and one either side, however it is spaced', () => {
  const [key, now] = ['JBSWY3DPEHPK3PXPJBSWY3DPEHPK3PXP', 1_800_000_010_000]
  const steps = [-2, -1, 0, 1, 2].map((drift) =>
    stepOf(codeAt(key, now + drift * 30_000).replace(/.../, '$& '), key, now),
  )
  expect(steps).toEqual([undefined, 59_999_999, 60_000_000, 60_000_001, undefined])
})

test('a key asks nothing of anyone until the password and a first code turn it on', async () => {
  const server = await serverForTest()
  const sam = await server.signUp('Sam Lee')
  const turnOn = async (input) =>
    (await sam.client.callAndRenew(SECOND_FACTOR.turnOn, { password: PASSWORD, ...input })).failure
  expect((await turnOn({ code: '123456' })).code).toBe('not_begun')
  const { key } = succeeded(await sam.client.call(SECOND_FACTOR.begin, {}))
  const code = codeAt(key, server.clock.now())
  expect((await turnOn({ code, password: 'wrong' })).field).toBe('password')
  expect((await turnOn({ code: '12345' })).field).toBe('code')
  expect(succeeded(await sam.client.call(SECOND_FACTOR.show)).isOn).toBe(false)
  await server.phoneOf(sam.name).signIn()
})

test('turning it on signs other devices out, and the key is never shown or replaced again', async () => {
  const { sam, tablet, key, link, signIn, nextCode } = await withSecondFactor()
  expect(link).toMatch(
    new RegExp(`^otpauth://totp/Carpool%20Organizer:sam.lee%40example.com\\?.*secret=${key}`),
  )
  await eventually(() => expect(tablet.client.store.getState().phase).toBe('signed_out'))
  expect(succeeded(await sam.client.call(SECOND_FACTOR.show))).toEqual({
    isOn: true,
    recoveryCodesLeft: 8,
  })
  expect((await sam.client.call(SECOND_FACTOR.begin, {})).failure.code).toBe('second_factor_on')
  succeeded(await signIn(nextCode()))
})

test('signing in takes the password and then a code, which works once', async () => {
  const { first, signIn, nextCode } = await withSecondFactor()
  expect((await signIn(undefined, 'wrong')).failure.code).toBe('wrong_sign_in')
  expect((await signIn()).failure.code).toBe('code_needed')
  expect((await signIn(first)).failure.message).toMatch(/has been used/)
  const code = nextCode()
  expect((await signIn(code, 'wrong')).failure.code).toBe('wrong_sign_in')
  const together = await Promise.all([signIn(code), signIn(code), signIn(code)])
  expect(together.filter(({ ok }) => ok)).toHaveLength(1)
})

test('a recovery code works once, typed any way, for its owner alone, and is not stored', async () => {
  const { server, sam, recoveryCodes, signIn } = await withSecondFactor()
  const [code] = recoveryCodes
  const stored = JSON.stringify(await dumpDatabase(server.services.db))
  for (const form of [code, code.replaceAll('-', '')]) expect(stored).not.toContain(form)

  const priya = await server.signUp('Priya Rao')
  const { key } = succeeded(await priya.client.call(SECOND_FACTOR.begin, {}))
  const proof = { password: PASSWORD, code: codeAt(key, server.clock.now()) }
  succeeded(await priya.client.callAndRenew(SECOND_FACTOR.turnOn, proof))
  expect((await priya.client.call(SECOND_FACTOR.turnOff, { ...proof, code })).ok).toBe(false)

  succeeded(await signIn(` ${code.toUpperCase().replaceAll('-', ' ')} `))
  expect((await signIn(code)).failure.field).toBe('code')
  expect(succeeded(await sam.client.call(SECOND_FACTOR.show)).recoveryCodesLeft).toBe(7)
})

test('guessing codes is cut off, and the owner still gets in with a recovery code', async () => {
  const { recoveryCodes, signIn, nextCode } = await withSecondFactor()
  for (let guess = 0; guess < 20; guess++)
    expect((await signIn(`guess ${guess}`)).failure.field).toBe('code')
  expect((await signIn(nextCode())).failure.message).toMatch(/Use a recovery code/)
  succeeded(await signIn(recoveryCodes[0]))
})

test('a reset link changes nothing without a code, and leaves the second factor on', async () => {
  const { server, sam, call, signIn, nextCode } = await withSecondFactor()
  const link = await createResetLink(server.services.db, sam.email, '', server.clock.now())
  const reset = (code) =>
    call(AUTH.resetPassword, { token: link.split('#')[1], password: NEW_PASSWORD, code })
  expect((await reset()).failure.code).toBe('code_needed')
  expect((await reset('12345')).failure.field).toBe('code')
  succeeded(await sam.client.call(AUTH.me))
  expect((await signIn(undefined, NEW_PASSWORD)).failure.code).toBe('wrong_sign_in')

  succeeded(await reset(nextCode()))
  expect((await signIn(undefined, NEW_PASSWORD)).failure.code).toBe('code_needed')
})

test('changing the password, deleting the account and turning it off each take both factors', async () => {
  const { server, sam, signIn, nextCode } = await withSecondFactor()
  for (const endpoint of [AUTH.changePassword, AUTH.deleteAccount, SECOND_FACTOR.turnOff]) {
    const tryWith = async (proof) =>
      (await sam.client.call(endpoint, { newPassword: NEW_PASSWORD, ...proof })).failure.field
    expect(await tryWith({ password: PASSWORD })).toBe('code')
    expect(await tryWith({ password: 'wrong', code: nextCode() })).toBe('password')
  }
  succeeded(
    await sam.client.callAndRenew(SECOND_FACTOR.turnOff, { password: PASSWORD, code: nextCode() }),
  )
  succeeded(await signIn())
  expect(await dumpDatabase(server.services.db)).toMatchObject({
    second_factors: [],
    recovery_codes: [],
  })
})
