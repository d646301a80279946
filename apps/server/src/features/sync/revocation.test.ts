import { AUTH, DEVICES, POSITIONS } from '@carpool/contract'
import { at, HOUSEHOLDS } from '@carpool/domain/testing'
import { expect, test } from 'vitest'
import { dumpDatabase, nodeHost, succeeded } from '../../testing'
import { eventually, mondayRide, rideUnderWay, serverForTest } from '../../testing/stories'
import { createResetLink } from '../auth/reset-link'

const WAYS = {
  'their family is removed': ({ sam, priya, groupId }) =>
    sam.do('removeFamily', { groupId, familyId: priya.family.id }),
  'their family leaves': ({ priya, groupId }) =>
    priya.do('leaveGroup', { groupId, familyId: priya.family.id }),
  'they are unlinked': ({ priya, nanny }) =>
    priya.do('unlinkAdult', { familyId: priya.family.id, userId: nanny.id }),
  'they sign out': ({ nanny }) => nanny.client.call(AUTH.signOut, {}),
  'their password is reset': async ({ server, nanny, sam }) => {
    const [, token] = (
      await createResetLink(server.services.db, nanny.email, '', server.clock.now())
    ).split('#')
    await sam.client.call(AUTH.resetPassword, { token, password: 'quiet otter parade' })
  },
}

test.each(Object.keys(WAYS))('mid-ride, nothing more reaches a nanny once %s', async (way) => {
  const {
    server,
    groupId,
    parents: [sam, priya, tom],
    ride,
  } = await rideUnderWay(3)
  const host = nodeHost(server.url)
  const { openSocket } = host
  const frames = []
  host.openSocket = (url) => openSocket(url).on('message', (data) => frames.push(String(data)))
  const nanny = await server.signUp('Nan Ny', host)
  await nanny.do('joinFamily', {
    code: await priya.do('inviteAdult', { familyId: priya.family.id, role: 'carer' }),
  })
  await nanny.client.rideSheet(ride)
  await eventually(() => expect(frames.join()).toContain('heartbeat'))
  await sam.reportAt(ride, { lat: 40.7001, lng: -73.7 })
  await eventually(() => expect(frames.join()).toContain('40.7001'))

  await WAYS[way]({ server, groupId, sam, priya, nanny })
  await sam.reportAt(ride, { lat: 40.70015, lng: -73.7 })
  await sam.do('sendMessage', { groupId, text: 'Afterwards' })
  await sam.client.send('markRiders', { ...ride, childIds: priya.childIds, mark: 'picked_up' })
  await eventually(() =>
    expect(tom.client.store.getState().positions[ride.rideId].car.lat).toBe(40.70015),
  )
  await server.catchUp()

  expect(frames.join()).not.toMatch(/40\.70015|Afterwards|on board/)
  expect((await nanny.client.call(POSITIONS.read, ride)).ok).toBe(false)
  expect(nanny.client.store.getState().positions).toEqual({})
  await eventually(async () =>
    expect((await host.storage.keys()).filter((key) => key.includes(groupId))).toEqual([]),
  )
})

test('a calendar link loses a group with its owner, and dies when revoked', async () => {
  const {
    groupId,
    parents: [sam, priya],
  } = await rideUnderWay()
  const feed = async (action) =>
    succeeded(await priya.client.call(DEVICES.calendarFeed, { action })).url
  const url = await feed('create')
  expect(await feed('show')).toBe(url)
  expect(await (await fetch(url)).text()).toContain('SUMMARY:Ben: School run')
  await sam.do('removeFamily', { groupId, familyId: priya.family.id })
  expect(await (await fetch(url)).text()).not.toContain('VEVENT')
  await feed('revoke')
  expect((await fetch(url)).status).toBe(404)
})

test('a calendar link dies with a password reset, and its owner is told', async () => {
  const { server, parents } = await mondayRide()
  const [sam, priya] = parents
  const { url } = succeeded(await priya.client.call(DEVICES.calendarFeed, { action: 'create' }))
  await WAYS['their password is reset']({ server, sam, nanny: priya })
  expect((await fetch(url)).status).toBe(404)
  expect((await dumpDatabase(server.services.db)).notifications).toContainEqual(
    expect.stringContaining('Your calendar link was turned off'),
  )
})

test('previews and joins share one limit on wrong codes, and a replaced code is dead at once', async () => {
  const server = await serverForTest()
  const {
    groupId,
    parents: [sam],
  } = await server.carpool(1)
  const tom = await (await server.signUp('Tom Diaz')).setUp(HOUSEHOLDS[2])
  const old = await sam.inviteCode()
  await sam.do('renewInvite', { groupId })
  const [preview, join] = [
    (code) => tom.client.view('previewCode', { code }),
    (code) => tom.client.send('joinGroup', { familyId: tom.family.id, code }),
  ]
  for (let guess = 0; guess < 10; guess++)
    expect((await (guess % 2 ? preview : join)(old)).failure.code).toBe('unknown_code')
  for (const attempt of [preview, join])
    expect((await attempt(await sam.inviteCode())).failure.code).toBe('too_many_attempts')
})

test('wrong codes are limited by address too, however many accounts make them', async () => {
  const server = await serverForTest()
  const codes = []
  for (let account = 0; account < 26; account++) {
    const { client } = await server.signUp(`Guesser ${account}`)
    const answers = await Promise.all(
      Array.from({ length: 10 }, () => client.view('previewCode', { code: 'AAAAAA' })),
    )
    codes.push(...answers.map(({ failure }) => failure.code))
  }
  expect(codes.filter((code) => code === 'unknown_code')).toHaveLength(250)
})

test('when a driver is unlinked on the way, the families are told at once', async () => {
  const { server, parents, ride } = await mondayRide()
  const [sam, priya] = parents
  const familyId = priya.family.id
  const nanny = await server.signUp('Nia Cole')
  await nanny.do('joinFamily', { code: await priya.do('inviteAdult', { familyId, role: 'carer' }) })
  await sam.do('setDriver', { ...ride, driver: { userId: nanny.id, familyId } })
  await server.advanceTo(at('2027-01-11 07:25'))
  await nanny.do('startRide', ride)
  await nanny.do('markRiders', {
    ...ride,
    childIds: [...sam.childIds, ...priya.childIds],
    mark: 'picked_up',
  })
  await server.advanceTo(at('2027-01-11 07:45'))
  await priya.do('unlinkAdult', { familyId, userId: nanny.id })
  await server.advanceTo(at('2027-01-11 07:46'))
  expect(sam.inbox.map(({ title }) => title)).toContain('This ride can no longer be followed')
})
