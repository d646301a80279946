import { messagesOf, notify, specOf, TABLE_NAMES } from '@carpool/domain'
import { expect, onTestFinished, test } from 'vitest'
import { dumpDatabase, nodeHost } from '../testing'
import { eventually, mondayRide, rideUnderWay, serverForTest } from '../testing/stories'
import { JOB } from './engine'

test("the migration has a column for each field of the domain's rows, and no other", async () => {
  const { db } = (await serverForTest()).services
  const tables = await db.introspection.getTables()
  const snake = (name) => name.replace(/[A-Z]/g, (it) => `_${it.toLowerCase()}`)
  for (const table of TABLE_NAMES) {
    const { row, archives } = specOf(table)
    const columns = tables.find(({ name }) => name === snake(table)).columns.map(({ name }) => name)
    expect(columns.sort(), table).toEqual(
      [...Object.keys(row.shape).map(snake), ...(archives ? ['archived'] : [])].sort(),
    )
  }
})

test('a command on scopes that are not in memory changes what it should, and alerts once', async () => {
  const {
    server,
    ride,
    parents: [sam, priya],
  } = await mondayRide(2)
  const [trips, alerts] = [Object.keys(sam.group.occurrences).length, priya.inbox.length]
  await server.restart()
  await sam.do('cancelOccurrence', ride)
  await server.catchUp()
  expect(Object.keys(sam.group.occurrences)).toHaveLength(trips)
  expect(priya.inbox.slice(alerts)).toMatchObject([{ occurrenceId: ride.occurrenceId }])
})

test('a write that fails takes none of its batch with it, and leaves nothing behind', async () => {
  const {
    server,
    groupId,
    parents: [sam],
  } = await mondayRide(1)
  const { engine } = server.services
  const say = (text) => (world) =>
    world.add('messages', {
      id: world.newId(),
      groupId,
      senderId: sam.id,
      text,
      sentAt: text.length,
    })
  const outcomes = await Promise.allSettled([
    engine.perform(JOB, say('a')),
    engine.perform(JOB, say('lost'), () => Promise.reject(new Error('no room'))),
    engine.perform(JOB, (world) => say('lost too')(world) ?? world.group('nowhere')),
    engine.perform(JOB, say('bb')),
  ])
  expect(outcomes.map(({ status }) => status)).toEqual([
    'fulfilled',
    'rejected',
    'rejected',
    'fulfilled',
  ])
  await server.catchUp()
  expect(messagesOf(sam.group).map(({ text }) => text)).toEqual(['a', 'bb'])
})

test('each alert is stored once, though its inbox is new, not loaded, or written by another server', async () => {
  const { server, parents } = await mondayRide()
  const userIds = [...parents, await server.signUp('Tom Diaz')].map(({ id }) => id)
  await server.restart()
  const peer = process.env.TEST_DATABASE_URL ? await server.startPeer() : undefined
  onTestFinished(() => peer?.stop())
  const titles = ['One', 'Two', 'Three', 'Four', 'Five', 'Six']
  await Promise.all(
    titles.map((title, index) =>
      ((index % 2 && peer) || server).services.engine.perform(JOB, (world) =>
        notify(world, userIds, { topic: 'people', title, body: 'A drill' }),
      ),
    ),
  )
  const { notifications } = await dumpDatabase(server.services.db)
  expect(notifications.filter((it) => it.includes('A drill'))).toHaveLength(6 * 3)
  for (const userId of userIds) {
    const inbox = await server.services.engine.read(JOB, (world) => world.inbox(userId))
    expect(Object.values(inbox.notifications).map(({ title }) => title)).toEqual(
      expect.arrayContaining(titles),
    )
  }
})

test.runIf(process.env.TEST_DATABASE_URL)(
  'two servers on one PostgreSQL share writes, positions and sign-outs',
  async () => {
    const {
      server,
      groupId,
      parents: [sam, priya],
      ride,
    } = await rideUnderWay()
    const peer = await server.startPeer()
    onTestFinished(() => peer.stop())
    const elsewhere = await server.phoneOf(priya.name, nodeHost(peer.url)).signIn()
    await eventually(() => expect(elsewhere.client.store.getState().connection).toBe('live'))

    await sam.reportAt(ride, { lat: 40.701, lng: -73.7 })
    await eventually(() =>
      expect(elsewhere.client.store.getState().positions[ride.rideId].car.lat).toBe(40.701),
    )
    await Promise.all(
      [sam, elsewhere].map(async (person) => {
        for (let count = 0; count < 20; count++)
          await person.do('sendMessage', { groupId, text: `${count}` })
      }),
    )
    await eventually(() => expect(messagesOf(elsewhere.group)).toHaveLength(40))
    expect(new Set(messagesOf(elsewhere.group).map(({ sentAt }) => sentAt)).size).toBe(40)

    await server.services.sessions.endAll(priya.id)
    await eventually(() => expect(elsewhere.client.store.getState().phase).toBe('signed_out'))
  },
)

test('a write that is decided while another is stored builds on it, and a copy of that one does nothing', async () => {
  const { server, groupId } = await mondayRide(1)
  const { engine } = server.services
  const append = (commandId, letter, more) =>
    engine.write({
      actor: JOB,
      commandId,
      receipt: true,
      rule(world) {
        const { info } = world.group(groupId)
        world.edit('groups', info, { name: info.name + letter })
        more?.onDecided?.()
        return { id: letter }
      },
      alongside: more?.alongside,
    })
  const later = []
  const alongside = () =>
    new Promise((onDecided) => later.push(append('one', 'X'), append('two', 'B', { onDecided })))

  await append('one', 'A', { alongside })
  expect(await Promise.all(later)).toMatchObject([{ id: 'A', updates: null }, { id: 'B' }])
  await server.restart()
  const read = (world) => world.group(groupId).info.name
  expect(await server.services.engine.read(JOB, read)).toMatch(/[a-z]AB$/)
})
