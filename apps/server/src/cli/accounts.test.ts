import { existsSync } from 'node:fs'
import { join } from 'node:path'
import { SECOND_FACTOR } from '@carpool/contract/second-factor'
import { TOTP } from 'otpauth'
import { expect, onTestFinished, test, vi } from 'vitest'
import { appliedMigrations, MIGRATIONS } from '../db/migrate'
import { PASSWORD, succeeded } from '../testing'
import { eventually, serverForTest } from '../testing/stories'
import { removeSecondFactor, resetLink, signOut } from './accounts'

async function atTheTerminal() {
  const server = await serverForTest()
  const { DATA_DIR, DATABASE_URL = '' } = server.services.config
  vi.stubEnv('DATA_DIR', DATA_DIR)
  vi.stubEnv('DATABASE_URL', DATABASE_URL)
  const printed = vi.spyOn(console, 'log').mockImplementation(() => {})
  onTestFinished(() => {
    vi.unstubAllEnvs()
    printed.mockRestore()
  })
  const [sam, priya] = [await server.signUp('Sam Lee'), await server.signUp('Priya Rao')]
  const signIns = async ({ id }) => (await server.services.sessions.of(id)).length
  return { server, sam, priya, printed, signIns }
}

test('an operator signs one person out, or everyone, and the next heartbeat closes their sockets', async () => {
  const { server, sam, priya, printed, signIns } = await atTheTerminal()
  await eventually(() => expect(server.services.hub.all()).toHaveLength(2))
  await expect(signOut(undefined, {})).rejects.toThrow('either')
  await expect(signOut(sam.email, { everyone: true })).rejects.toThrow('either')
  await expect(signOut('nobody@example.com', {})).rejects.toThrow('No account')

  await signOut(sam.email.toUpperCase(), {})
  expect([await signIns(sam), await signIns(priya)]).toEqual([0, 1])
  await signOut(undefined, { everyone: true })
  expect(printed).toHaveBeenLastCalledWith('Sign-ins ended: 1.')
  await Promise.all(server.services.hub.all().map((connection) => connection.beat()))
  expect(server.services.hub.all()).toEqual([])
})

test('an operator lets back in someone who has lost their phone and their recovery codes', async () => {
  const { server, sam, signIns } = await atTheTerminal()
  await expect(removeSecondFactor(sam.email)).rejects.toThrow('does not use')
  const { key } = succeeded(await sam.client.call(SECOND_FACTOR.begin, {}))
  const code = new TOTP({ secret: key }).generate({ timestamp: server.clock.now() })
  succeeded(await sam.client.callAndRenew(SECOND_FACTOR.turnOn, { password: PASSWORD, code }))
  await removeSecondFactor(sam.email)
  expect(await signIns(sam)).toBe(0)
  await server.phoneOf(sam.name).signIn()
})

test('a command neither migrates older data nor makes a database in the wrong folder', async () => {
  const { server, sam, printed } = await atTheTerminal()
  await resetLink(sam.email)
  expect(printed).toHaveBeenLastCalledWith(expect.stringContaining('/reset-password#'))

  const before = await appliedMigrations(server.services.db)
  MIGRATIONS['9999-next'] = { up: async () => {} }
  onTestFinished(() => void delete MIGRATIONS['9999-next'])
  await expect(resetLink(sam.email)).rejects.toThrow('Run `carpool serve` first')
  expect(await appliedMigrations(server.services.db)).toEqual(before)

  const elsewhere = join(server.services.config.DATA_DIR, 'elsewhere')
  vi.stubEnv('DATA_DIR', elsewhere)
  vi.stubEnv('DATABASE_URL', '')
  await expect(resetLink(sam.email)).rejects.toThrow('There is no database')
  expect(existsSync(elsewhere)).toBe(false)
})
