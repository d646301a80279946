import { randomBytes } from 'node:crypto'
import { GuestClient } from '@carpool/client'
import { LINKS } from '@carpool/contract'
import { adultName, hashLinkToken, standingsOf } from '@carpool/domain'
import { at, HOUSEHOLDS, occurrenceOn, rideIds } from '@carpool/domain/testing'
import { describe, expect, onTestFinished, test } from 'vitest'
import { dumpDatabase } from '../../testing'
import { nodeHost } from '../../testing/node-host'
import { mondayRide } from '../../testing/stories'

/** Priya sends June a link for Monday's ride, which Sam was to drive. */
async function linkSent(command: 'sendDriverLink' | 'sendFollowLink', options = {}) {
  const story = await mondayRide(3, options)
  const { server, ride, parents } = story
  const [sam, priya] = parents
  const token = randomBytes(16).toString('hex')
  const link = { familyId: priya.family.id, tokenHash: hashLinkToken(token) }
  await priya.do(command, { ...ride, ...link, guestName: 'Grandma June' })
  await server.catchUp()

  const network = { up: true }
  const host = nodeHost(server.url)
  const june = new GuestClient(
    {
      ...host,
      fetch: (url, init) =>
        network.up ? host.fetch(url, init) : Promise.reject(new Error('down')),
    },
    token,
  )
  onTestFinished(() => june.stop())
  await june.start()
  await june.resume()

  const post = (path: string, body = {}) =>
    fetch(server.url + path, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ token, ...body }),
    })
  const open = async () => (await post(LINKS.open.path)).json() as Promise<Record<string, unknown>>
  const car = async () => {
    await server.catchUp()
    return sam.group.occurrences[ride.occurrenceId]!.rides[0]!
  }
  function report(point = HOUSEHOLDS[2].home) {
    const now = server.clock.now()
    return june.reportFix({
      ...ride,
      sentAt: now,
      fix: { lat: point.lat, lng: point.lng, accuracyMetres: 8, heading: null, takenAt: now },
    })
  }
  const leave = () => server.advanceTo(at('2027-01-11 07:30'))
  return { ...story, sam, priya, june, token, link, network, post, open, car, report, leave }
}

describe('a driver link', () => {
  test("June confirms, drives and ends the ride, and it counts for Priya's family", async () => {
    const { june, sam, priya, ride, childIds, car, report, leave, open } =
      await linkSent('sendDriverLink')
    expect(sam.inbox.map(({ title }) => title)).toContain('Grandma June will drive')
    await june.send('confirmRide', ride)
    expect((await car()).crew[0]!.confirmedAt).not.toBeNull()

    await leave()
    await june.resume()
    expect(await june.send('startRide', ride)).toMatchObject({ ok: true })
    expect(await report()).toMatchObject({ ok: true })
    await expect
      .poll(() => sam.client.store.getState().positions[ride.rideId]?.car?.lat)
      .toBe(HOUSEHOLDS[2].home.lat)
    for (const client of [sam.client, june])
      expect(client.whyNot('closeRide', ride)).toMatchObject({ code: 'running' })
    for (const mark of ['picked_up', 'dropped_off'] as const)
      await june.send('markRiders', { ...ride, childIds, mark })
    expect(await june.send('endRide', ride)).toMatchObject({ ok: true })

    expect((await car()).status).toBe('completed')
    expect(standingsOf(sam.group).filter(({ tally }) => tally.drives === 1)).toMatchObject([
      { familyId: priya.family.id },
    ])
    expect(await open()).toMatchObject({ code: 'ride_over' })
    expect(june.store.getState().scopes).toEqual({})
  })

  test('marks made with no signal arrive when it returns', async () => {
    const { june, ride, childIds, network, car, leave } = await linkSent('sendDriverLink')
    await leave()
    await june.resume()
    await june.send('startRide', ride)
    network.up = false
    expect(await june.send('markRiders', { ...ride, childIds, mark: 'picked_up' })).toEqual({
      ok: true,
      value: { queued: true },
    })
    network.up = true
    await june.resume()
    expect((await car()).events.filter(({ type }) => type === 'picked_up')).toHaveLength(3)
  })

  test('it opens no other ride and no other command', async () => {
    const { sam, post, ride } = await linkSent('sendDriverLink')
    const send = (name: string, input: object) =>
      post(LINKS.command.path, { commandId: randomBytes(8).toString('hex'), name, input })
    expect((await send('confirmRide', rideIds(occurrenceOn(sam.group, '2027-01-12')))).status).toBe(
      403,
    )
    expect((await send('cancelOccurrence', ride)).status).toBe(400)
    expect((await send('markRiders', ride)).status).toBe(400)
  })

  test('revoking it opens the ride again', async () => {
    const { priya, link, open, car } = await linkSent('sendDriverLink')
    await priya.do('revokeLink', link)
    expect(await open()).toMatchObject({ code: 'dead_link' })
    expect((await car()).crew).toEqual([])
  })

  test('revoked on the road, it stops the sharing, and its sender can close the ride', async () => {
    const { server, june, priya, ride, link, report, leave, car } = await linkSent('sendDriverLink')
    await leave()
    await june.resume()
    await june.send('startRide', ride)
    await report()
    await priya.do('revokeLink', link)
    expect(await report()).toMatchObject({ failure: { code: 'dead_link' } })
    expect(await server.services.live.positionFor(priya.id, ride)).toBeNull()
    await priya.do('closeRide', ride)
    expect((await car()).status).toBe('completed')
  })

  test('the evening before, its sender hears that the guest has not confirmed', async () => {
    const { server, parents } = await mondayRide()
    const priya = parents[1]
    const tuesday = rideIds(occurrenceOn(priya.group, '2027-01-12'))
    await priya.do('sendDriverLink', {
      ...tuesday,
      familyId: priya.family.id,
      tokenHash: hashLinkToken('any'),
      guestName: 'June',
    })
    await server.advanceTo(at('2027-01-11 18:00'))
    expect(priya.inbox).toContainEqual(
      expect.objectContaining({
        title: 'June drives tomorrow',
        body: expect.stringContaining('not confirmed'),
      }),
    )
  })

  test('it dies when someone else is made the driver', async () => {
    const { sam, ride, open } = await linkSent('sendDriverLink')
    await sam.do('setDriver', { ...ride, driver: { userId: sam.id, familyId: sam.family.id } })
    expect(await open()).toMatchObject({ code: 'dead_link' })
  })

  test('her sender hears of changes in her place, and history forgets her name', async () => {
    const { server, sam, priya, ride, childIds, car } = await linkSent('sendDriverLink')
    await sam.do('setRider', { ...ride, childId: childIds[0]!, riding: false })
    const { userId } = (await car()).crew[0]!
    expect(priya.inbox.map(({ title }) => title)).toContain('Ann is not riding')
    await server.advanceTo(at('2027-01-17 07:30'))
    expect(adultName(sam.group, userId)).toBe('A guest')
  })
})

describe('a follow link', () => {
  test('it shows Ben, his stop and the car, and nothing of the other children', async () => {
    const { sam, priya, ride, childIds, open, leave } = await linkSent('sendFollowLink')
    await leave()
    await sam.do('startRide', ride)
    await sam.do('markRiders', { ...ride, childIds: [childIds[0]!], mark: 'picked_up' })
    await sam.reportAt(ride, { lat: 40.705, lng: -73.7 })
    const shown = await open()
    const text = JSON.stringify(shown)
    for (const own of ['"Ben"', '2 Birch Road']) expect(text).toContain(own)
    expect(text).not.toMatch(
      new RegExp(`"Ann"|Cleo|Diaz|Alder|Cedar|${childIds[0]}|${childIds[2]}`),
    )
    expect(shown.position).toMatchObject({ car: { lat: 40.705 } })
    expect(Object.keys((shown.position as { arrivals: object }).arrivals)).toEqual([
      priya.family.id,
      'destination',
    ])
  })

  test('it can neither drive nor report', async () => {
    const { sam, ride, post, report, leave } = await linkSent('sendFollowLink')
    await leave()
    expect(
      (await post(LINKS.command.path, { commandId: 'command-1', name: 'startRide', input: ride }))
        .status,
    ).toBe(403)
    await sam.do('startRide', ride)
    expect(await report()).toMatchObject({ failure: { code: 'not_sharing' } })
  })
})

describe.each(['sendDriverLink', 'sendFollowLink'] as const)('a link from %s', (command) => {
  test('stays dead once its sender has left, even if she comes back', async () => {
    const { groupId, sam, priya, open } = await linkSent(command)
    const familyId = priya.family.id
    await priya.do('leaveGroup', { familyId, groupId })
    expect(await open()).toMatchObject({ code: 'dead_link' })
    await priya.do('joinGroup', { familyId, code: await sam.inviteCode() })
    await sam.do('welcomeFamily', { groupId, familyId })
    expect(await open()).toMatchObject({ code: 'dead_link' })
  })

  test('dies three hours after a departure that never happened', async () => {
    const { server, open } = await linkSent(command)
    await server.advanceTo(at('2027-01-11 10:31'))
    expect(await open()).toMatchObject({ code: 'ride_over' })
  })

  test('leaves its token in no table and no log, and its hash opens nothing', async () => {
    const lines: string[] = []
    const options = {
      settings: { LOG_LEVEL: 'debug' },
      logStream: { write: (line: string) => lines.push(line) },
    }
    const { server, june, ride, token, link, post } = await linkSent(command, options)
    await june.send('confirmRide', ride)
    expect((await post(LINKS.open.path, { token: link.tokenHash })).status).toBe(400)
    expect(lines.join()).toContain(LINKS.open.path)
    expect(lines.join() + JSON.stringify(await dumpDatabase(server.services.db))).not.toContain(
      token,
    )
  })
})
