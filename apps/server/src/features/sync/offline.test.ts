import { setTimeout as sleep } from 'node:timers/promises'
import { HISTORY } from '@carpool/contract'
import { DAY_MS, messagesOf, seededRandom } from '@carpool/domain'
import { at, occurrenceOn, rideIds, schoolRun } from '@carpool/domain/testing'
import { expect, test } from 'vitest'
import { succeeded } from '../../testing'
import { eventually, mondayRide, rideUnderWay } from '../../testing/stories'

const state = (person) => person.client.store.getState()
const chat = (person) => messagesOf(person.group).map(({ text }) => text)
const drained = (person) =>
  eventually(() => expect(state(person).outbox.filter((it) => !it.failure)).toEqual([]))
const DEAD_SOCKET = { send() {}, close() {}, addEventListener() {} }

/** Airplane mode. The answer turns it off again. */
function goOffline({ host, client }) {
  const { fetch, openSocket } = host
  Object.assign(host, {
    fetch: () => Promise.reject(new Error('offline')),
    openSocket: () => DEAD_SOCKET,
  })
  client.wentOffline()
  return () => Object.assign(host, { fetch, openSocket })
}

/** Lets `fault` answer the next command in the server's place. */
function interceptCommand({ host }, fault) {
  const { fetch } = host
  host.fetch = (url, init) => {
    if (!url.includes('/commands/')) return fetch(url, init)
    host.fetch = fetch
    return fault(() => fetch(url, init))
  }
}
const loseReply = (send) => send().then(() => Promise.reject(new Error('lost')))

test('a command whose reply is lost is sent again, and happens once', async () => {
  const {
    server,
    groupId,
    parents: [sam, priya],
    ride,
    childIds,
  } = await rideUnderWay()
  const commands = [
    ['sendMessage', { groupId, text: 'Once' }],
    [
      'addTrip',
      { ...schoolRun(groupId, childIds), title: 'Swimming', repeat: null, date: '2027-01-16' },
    ],
    ['markRiders', { ...ride, childIds, mark: 'picked_up' }],
  ]
  for (const [name, input] of commands) {
    interceptCommand(sam, loseReply)
    expect((await sam.client.send(name, input)).ok).toBe(true)
    await drained(sam)
  }
  await server.catchUp()
  expect(state(sam).outbox).toEqual([])
  expect(chat(priya)).toEqual(['Once'])
  expect(
    Object.values(priya.group.occurrences).filter(({ title }) => title === 'Swimming'),
  ).toHaveLength(1)
  expect(priya.inbox.filter(({ title }) => title === 'Ben is on board')).toHaveLength(1)
})

test('tapping again after a lost reply does not make a second group', async () => {
  const {
    parents: [sam],
  } = await mondayRide(1)
  const input = { ...sam.group.info, familyId: sam.family.id, name: 'Second' }
  interceptCommand(sam, loseReply)
  expect((await sam.client.send('createGroup', input)).failure.kind).toBe('unreachable')
  await sam.do('createGroup', input)
  expect(sam.groups).toHaveLength(2)
})

test('queued messages show at once, and go in order ahead of one typed on reconnecting', async () => {
  const {
    server,
    groupId,
    parents: [sam, priya],
  } = await mondayRide()
  const goOnline = goOffline(sam)
  for (const text of ['A', 'B'])
    expect(succeeded(await sam.client.send('sendMessage', { groupId, text })).queued).toBe(true)
  expect(chat(sam)).toEqual(['A', 'B'])
  goOnline()
  await Promise.all([sam.do('sendMessage', { groupId, text: 'C' }), sam.client.resume()])
  await drained(sam)
  await server.catchUp()
  expect(chat(priya)).toEqual(['A', 'B', 'C'])
})

test('a message sent offline survives the app being killed, and arrives once two days later', async () => {
  const {
    server,
    groupId,
    parents: [sam, priya],
  } = await mondayRide()
  const goOnline = goOffline(sam)
  await sam.do('sendMessage', { groupId, text: 'Still here' })
  await sam.reopen()
  expect(chat(sam)).toEqual(['Still here'])
  await server.advanceTo(server.clock.now() + 2 * DAY_MS)
  goOnline()
  await sam.reopen()
  await drained(sam)
  await server.catchUp()
  expect(chat(priya)).toEqual(['Still here'])
})

test('an edit made offline to a ride cancelled meanwhile fails with its reason, and the rest go', async () => {
  const {
    server,
    groupId,
    parents: [sam, priya],
    ride,
  } = await mondayRide()
  const goOnline = goOffline(priya)
  await priya.do('setDriver', { ...ride, driver: { userId: priya.id, familyId: priya.family.id } })
  await priya.do('sendMessage', { groupId, text: "I'll take it" })
  await sam.do('cancelOccurrence', ride)
  goOnline()
  await priya.reopen()
  await drained(priya)
  await server.catchUp()
  expect(state(priya).outbox).toMatchObject([
    { name: 'setDriver', failure: { message: 'This ride has been cancelled.' } },
  ])
  expect(priya.group.occurrences[ride.occurrenceId]).toMatchObject({
    cancelledBy: 'hand',
    rides: [{ crew: [{ userId: sam.id }] }],
  })
  expect(chat(sam)).toEqual(["I'll take it"])
})

test.each([408, 429, 500, 503])(
  'a %i holds a command back and then lets it through',
  async (status) => {
    const {
      server,
      groupId,
      parents: [sam, priya],
    } = await mondayRide()
    interceptCommand(sam, async () =>
      Response.json({ code: 'busy', message: 'Later.' }, { status }),
    )
    expect(succeeded(await sam.client.send('sendMessage', { groupId, text: 'Hi' })).queued).toBe(
      true,
    )
    await drained(sam)
    await server.catchUp()
    expect(chat(priya)).toEqual(['Hi'])
  },
)

test("a page that is not the server's own is put in true words, also behind a queued change", async () => {
  const {
    groupId,
    parents: [sam],
  } = await mondayRide(1)
  const answers = [
    [413, 'refused', 'too large'],
    [500, 'busy', 'on our side'],
    ...[429, 502, 503, 504].map((status) => [status, 'busy', 'down or busy']),
    ...[200, 403, 511].map((status) => [status, 'unreachable', 'This network may be blocking']),
    [408, 'unreachable', 'Check your connection'],
  ]
  for (const [status, kind, words] of answers) {
    sam.host.fetch = async () => new Response('<h1>Sorry</h1>', { status })
    const failure = { kind, message: expect.stringContaining(words) }
    expect(await sam.client.view('groupInvite', { groupId })).toMatchObject({ failure })
    await sam.client.send('sendMessage', { groupId, text: 'Hi' })
    expect(await sam.client.send('renewInvite', { groupId })).toMatchObject({ failure })
  }
})

test('on a connection that hangs, a change is queued, can be undone, and keeps a late refusal', async () => {
  const {
    parents: [sam, priya],
    ride,
  } = await mondayRide()
  priya.host.patienceMs = 1
  await priya.reopen()
  let letThrough
  const hang = new Promise((resolve) => {
    letThrough = resolve
  })
  interceptCommand(priya, (send) => hang.then(send))
  const familyId = priya.family.id
  const absenceId = await priya.do('markNotRiding', {
    familyId,
    childId: priya.childIds[0],
    firstDate: '2027-01-12',
    lastDate: '2027-01-12',
  })
  await priya.do('undoNotRiding', { familyId, absenceId })
  await priya.do('setDriver', { ...ride, driver: { userId: priya.id, familyId } })
  await sam.do('cancelOccurrence', ride)
  letThrough()
  await drained(priya)
  expect(priya.family.absences).toEqual({})
  expect(state(priya).outbox).toMatchObject([
    { name: 'setDriver', failure: { message: 'This ride has been cancelled.' } },
  ])
})

test('a tap whose reply was lost does not swallow the same tap made after a change of mind', async () => {
  const {
    parents: [sam, priya],
    ride,
  } = await mondayRide()
  await sam.do('askForCover', ride)
  interceptCommand(priya, loseReply)
  await priya.client.send('takeRide', ride)
  await priya.client.resume()
  await priya.do('setDriver', { ...ride, driver: null })
  await priya.do('takeRide', ride)
  expect(priya.group.occurrences[ride.occurrenceId].rides[0].crew).toMatchObject([
    { userId: priya.id },
  ])
})

test('a sign-in that ends pauses the queue, which goes on when the same person is back', async () => {
  const {
    server,
    groupId,
    parents: [sam, priya],
  } = await mondayRide()
  const goOnline = goOffline(sam)
  await sam.do('sendMessage', { groupId, text: 'Kept' })
  await server.services.sessions.endAll(sam.id)
  goOnline()
  await sam.client.resume()
  await eventually(() => expect(state(sam)).toMatchObject({ phase: 'signed_out', scopes: {} }))
  await sam.signIn()
  await drained(sam)
  await server.catchUp()
  expect(chat(priya)).toEqual(['Kept'])
})

test('offline, a ride cannot start, but its stops keep their times and its sheet stays readable', async () => {
  const {
    server,
    parents: [sam, priya],
    ride,
    childIds,
  } = await mondayRide()
  await server.advanceTo(at('2027-01-11 07:30'))
  await priya.do('editProfile', { phone: '555 0101' })
  await sam.client.rideSheet(ride)
  let goOnline = goOffline(sam)
  expect((await sam.client.send('startRide', ride)).failure.kind).toBe('unreachable')
  goOnline()
  await sam.do('startRide', ride)

  goOnline = goOffline(sam)
  expect(JSON.stringify(succeeded(await sam.client.rideSheet(ride)))).toContain('2 Birch Road')
  expect(succeeded(await sam.client.rideSheet(ride)).phones).toEqual({ [priya.id]: '555 0101' })
  const times = ['07:35', '07:50', '07:51'].map((time) => at(`2027-01-11 ${time}`))
  await sam.do('markRiders', { ...ride, childIds, mark: 'picked_up', at: times[0] })
  await sam.do('markRiders', { ...ride, childIds, mark: 'dropped_off', at: times[1] })
  await sam.do('endRide', { ...ride, at: times[2] })
  goOnline()
  await server.advanceTo(at('2027-01-11 08:20'))
  await drained(sam)
  expect([
    ...new Set(
      sam.group.occurrences[ride.occurrenceId].rides[0].events.slice(1).map((it) => it.at),
    ),
  ]).toEqual(times)
})

test('a sheet that arrives after a sign-out is not kept', async () => {
  const {
    parents: [{ client, host }],
    ride,
  } = await mondayRide()
  const { fetch } = host
  host.fetch = async (url, init) => {
    host.fetch = fetch
    const answer = await fetch(url, init)
    await client.signOut()
    return answer
  }
  succeeded(await client.rideSheet(ride))
  expect((await host.storage.keys()).filter((key) => key !== 'clock-offset')).toEqual([])
})

test('two edits to one ride at once both stand', async () => {
  const {
    server,
    parents: [sam, priya, tom],
    ride,
  } = await mondayRide(3)
  await sam.do('setRider', { ...ride, childId: tom.childIds[0], riding: false })
  await server.catchUp()
  await Promise.all([
    tom.do('setRider', { ...ride, childId: tom.childIds[0], riding: true }),
    priya.do('setDriver', { ...ride, driver: { userId: priya.id, familyId: priya.family.id } }),
  ])
  await server.catchUp()
  expect(sam.group.occurrences[ride.occurrenceId]).toMatchObject({
    riders: { length: 3 },
    rides: [{ crew: [{ userId: priya.id }] }],
  })
})

test('of two parents who accept an open ride at once, one gets it and the other is told who', async () => {
  const {
    parents: [sam, priya, tom],
    ride,
  } = await mondayRide(3)
  await sam.do('askForCover', ride)
  const results = await Promise.all(
    [priya, tom].map((parent) => parent.client.send('takeRide', ride)),
  )
  const winner = results[0].ok ? priya : tom
  expect(results.filter(({ ok }) => !ok).map(({ failure }) => failure.message)).toEqual([
    `${winner.name} got there first, and will drive.`,
  ])
})

test('a long chat is paged with nothing missed, and an old message can still be deleted', async () => {
  const {
    groupId,
    parents: [sam, priya],
  } = await mondayRide()
  const ids = []
  for (let count = 0; count < 120; count++)
    ids.push(await sam.do('sendMessage', { groupId, text: `${count}` }))
  await priya.do('deleteMessage', { groupId, messageId: ids[3] })
  await sam.do('deleteMessage', { groupId, messageId: ids[4] })
  const all = messagesOf(sam.group)
  for (let page = [{}]; page.length > 0; all.unshift(...page.reverse())) {
    page = succeeded(await sam.client.call(HISTORY.messages, { groupId, before: all[0].sentAt }))
  }
  expect(all.map(({ id }) => id)).toEqual(ids.filter((_, index) => index !== 4))
})

test.each([1, 2, 3])(
  'phones whose traffic is dropped, repeated and delayed end up equal to the server (seed %i)',
  async (seed) => {
    const { server, groupId, parents } = await mondayRide(3)
    const random = seededRandom(seed)
    const pick = (items) => items[Math.floor(random() * items.length)]
    const hosts = parents.map(({ host }) => ({ ...host }))
    for (const { host, client } of parents) {
      const { fetch, openSocket } = host
      host.fetch = async (url, init) => {
        await sleep(random() * 15)
        if (random() < 0.15) throw new Error('request dropped')
        if (random() < 0.2) void fetch(url, init).catch(() => {})
        const response = await fetch(url, init)
        await sleep(random() * 15)
        if (random() < 0.15) throw new Error('reply dropped')
        return response
      }
      host.openSocket = (url) => {
        const socket = openSocket(url)
        const listen = socket.addEventListener.bind(socket)
        const unreliably = (listener) => (event) =>
          Array.from({ length: pick([0, 1, 1, 2]) }, () =>
            setTimeout(listener, random() * 30, event),
          )
        return Object.assign(socket, {
          addEventListener: (type, listener) =>
            listen(type, type === 'message' ? unreliably(listener) : listener),
        })
      }
      client.wentOffline()
    }

    const sent = await Promise.all(
      parents.map(async (parent) => {
        const texts = []
        for (let step = 0; step < 15; step++) {
          const ride = rideIds(occurrenceOn(parent.group, `2027-01-${pick([12, 13, 14])}`))
          const text = `${parent.name} ${step}`
          const [name, input] = pick([
            ['sendMessage', { groupId, text }],
            ['setRider', { ...ride, childId: parent.childIds[0], riding: random() < 0.5 }],
            ['setDriver', { ...ride, driver: { userId: parent.id, familyId: parent.family.id } }],
            [pick(['cancelOccurrence', 'restoreOccurrence']), ride],
            ['editSeries', { ...ride, time: pick(['07:15', '07:45']) }],
          ])
          await Promise.all([
            parent.client.send(name, input),
            random() < 0.5 && parent.client.resume(),
          ])
          if (name === 'sendMessage') texts.push(text)
        }
        return texts
      }),
    )

    parents.forEach(({ host }, index) => void Object.assign(host, hosts[index]))
    await server.catchUp()
    await Promise.all(parents.map(drained))
    await server.catchUp()
    const before = parents.map((parent) => state(parent).scopes)
    await server.restart()
    for (const [index, parent] of parents.entries()) {
      const fresh = await server.phoneOf(parent.name).signIn()
      expect(before[index]).toEqual(state(fresh).scopes)
      expect(chat(fresh).filter((text) => text.startsWith(parent.name))).toEqual(sent[index])
    }
  },
)
