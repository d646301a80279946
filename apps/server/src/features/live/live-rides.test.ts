import { POSITIONS } from '@carpool/contract'
import { signalOf } from '@carpool/domain'
import { at, HOUSEHOLDS } from '@carpool/domain/testing'
import { expect, test } from 'vitest'
import { dumpDatabase, succeeded } from '../../testing'
import { eventually, rideUnderWay } from '../../testing/stories'

const RAO_DOOR = HOUSEHOLDS[1].home
const south = (metres) => ({ lat: RAO_DOOR.lat - metres / 111_320, lng: RAO_DOOR.lng })
const seen = (person, ride) => person.client.store.getState().positions[ride.rideId]
const read = async (person, ride) => succeeded(await person.client.call(POSITIONS.read, ride))
const nearlyThere = (person) => person.inbox.filter(({ title }) => title.includes('nearly there'))

async function finish(sam, ride, childIds) {
  await sam.do('markRiders', { ...ride, childIds, mark: 'picked_up' })
  await sam.do('markRiders', { ...ride, childIds, mark: 'dropped_off' })
  await sam.do('endRide', ride)
}

function sendFix(person, ride, point, { takenAt, sentAt = takenAt }) {
  const fix = { ...point, accuracyMetres: 5, heading: null, takenAt }
  return person.client.reportFix({ ...ride, fix, sentAt }, 'http')
}

test('a watcher sees the car and its ETA, and after the ride no position is anywhere', async () => {
  const logs = []
  const options = {
    settings: { LOG_LEVEL: 'debug' },
    logStream: { write: (line) => logs.push(line) },
  }
  const {
    server,
    parents: [sam, priya],
    ride,
    childIds,
  } = await rideUnderWay(2, options)
  const car = { lat: 40.7012345, lng: -73.7006789 }
  await sam.reportAt(ride, car)
  await eventually(() => expect(seen(priya, ride).car).toMatchObject(car))
  expect(seen(priya, ride).arrivals[priya.family.id]).toBeGreaterThan(server.clock.now())

  await finish(sam, ride, childIds)
  await eventually(() => expect(seen(priya, ride)).toBeUndefined())
  expect(await read(priya, ride)).toBeNull()
  expect(server.services.live.size).toBe(0)
  expect(JSON.stringify(await dumpDatabase(server.services.db))).not.toContain('7012345')
  expect(logs.length).toBeGreaterThan(10)
  for (const secret of ['7012345', 'Alder', 'Ann', 'Priya', 'example.com', sam.token]) {
    expect(logs.join('')).not.toContain(secret)
  }
})

test('a fix after End ride is refused, and nothing is kept', async () => {
  const {
    server,
    parents: [sam],
    ride,
    childIds,
  } = await rideUnderWay()
  await finish(sam, ride, childIds)
  expect((await sam.reportAt(ride, south(500))).failure).toMatchObject({
    kind: 'refused',
    code: 'not_sharing',
  })
  expect(server.services.live.size).toBe(0)
})

test('sharing stops three hours after departure, and the driver is asked once to close the ride', async () => {
  const {
    server,
    parents: [sam, priya],
    ride,
  } = await rideUnderWay()
  await sam.reportAt(ride, south(1500))
  await server.advanceTo(at('2027-01-11 10:31'))
  expect(server.services.live.size).toBe(0)
  expect((await sam.reportAt(ride, south(500))).failure.code).toBe('not_sharing')
  expect(await read(priya, ride)).toBeNull()
  await server.restart()
  await server.advanceTo(at('2027-01-12 10:31'))
  expect(sam.inbox.filter(({ title }) => title === 'Is your ride over?')).toHaveLength(1)
})

test('a cached fix from long before the ride is not shown, and alerts nobody', async () => {
  const {
    server,
    parents: [sam, priya],
    ride,
  } = await rideUnderWay()
  await sendFix(sam, ride, south(10), {
    takenAt: at('2027-01-11 06:10'),
    sentAt: server.clock.now(),
  })
  await server.catchUp()
  expect(await read(priya, ride)).toBeNull()
  expect(nearlyThere(priya)).toEqual([])
})

test.each([0, 5, -5])(
  'fixes out of order leave the newest showing, on a phone %i minutes off',
  async (minutes) => {
    const {
      server,
      parents: [sam, priya],
      ride,
    } = await rideUnderWay()
    const sentAt = server.clock.now() + minutes * 60_000
    for (const [secondsAgo, metres] of [
      [0, 1200],
      [30, 1500],
      [15, 1350],
    ]) {
      await sendFix(sam, ride, south(metres), { takenAt: sentAt - secondsAgo * 1000, sentAt })
    }
    const position = await read(priya, ride)
    expect(position.car).toMatchObject(south(1200))
    expect(signalOf(position, server.clock.now())).toBe('live')
  },
)

test('after 90 s of silence the car reads as lost, and stops can still be marked', async () => {
  const {
    server,
    parents: [sam, priya],
    ride,
    childIds,
  } = await rideUnderWay()
  await sam.reportAt(ride, south(1500))
  await server.advanceTo(server.clock.now() + 90_000)
  expect(signalOf(await read(priya, ride), server.clock.now())).toBe('lost')
  expect((await sam.client.send('markRiders', { ...ride, childIds, mark: 'picked_up' })).ok).toBe(
    true,
  )
})

test('poor fixes read as a weak signal, move nothing, and leave the one alert unused', async () => {
  const {
    server,
    parents: [sam, priya],
    ride,
  } = await rideUnderWay()
  await sam.reportAt(ride, south(4000))
  for (let minute = 1; minute <= 3; minute++) {
    await server.advanceTo(server.clock.now() + 60_000)
    await sam.reportAt(ride, south(300), { accuracyMetres: 2000 })
  }
  const position = await read(priya, ride)
  expect(signalOf(position, server.clock.now())).toBe('weak')
  expect(position.car).toMatchObject(south(4000))
  await server.catchUp()
  expect(nearlyThere(priya)).toEqual([])

  await sam.reportAt(ride, south(900))
  await server.catchUp()
  expect(nearlyThere(priya)).toHaveLength(1)
})

test('crossing the line back and forth, across a restart and twice at once, alerts once', async () => {
  const {
    server,
    parents: [sam, priya],
    ride,
  } = await rideUnderWay()
  await Promise.all([sam.reportAt(ride, south(990)), sam.reportAt(ride, south(991))])
  await server.restart()
  for (const metres of [1010, 980]) {
    await server.advanceTo(server.clock.now() + 15_000)
    succeeded(await sam.reportAt(ride, south(metres)))
  }
  await server.catchUp()
  expect(nearlyThere(priya)).toHaveLength(1)
})

test('a driver who starts close to the first stop alerts it on the first good fix', async () => {
  const {
    server,
    parents: [sam, priya],
    ride,
  } = await rideUnderWay()
  await sam.reportAt(ride, south(400))
  await server.catchUp()
  expect(nearlyThere(priya)).toMatchObject([{ body: 'Time to get Ben ready.', urgent: true }])
})

test('families still waiting hear once that the car is late', async () => {
  const {
    server,
    parents: [sam, priya],
    ride,
  } = await rideUnderWay()
  await sam.do('markRiders', { ...ride, childIds: sam.childIds, mark: 'picked_up' })
  for (const time of ['07:31', '07:37', '07:39']) {
    await server.advanceTo(at(`2027-01-11 ${time}`))
    await sam.reportAt(ride, south(1600))
  }
  await server.catchUp()
  expect(priya.inbox.filter(({ title }) => title === 'Sam Lee is running late')).toHaveLength(1)
})

test('only the driver reports, and a family with no child in the car sees nothing', async () => {
  const {
    parents: [sam, priya, tom],
    ride,
  } = await rideUnderWay(3)
  await tom.do('setRider', { ...ride, childId: tom.childIds[0], riding: false })
  expect((await priya.reportAt(ride, south(100))).ok).toBe(false)
  await sam.reportAt(ride, south(1500))
  await eventually(() => expect(seen(priya, ride).car).toMatchObject(south(1500)))
  expect(seen(tom, ride)).toBeUndefined()
  expect(await read(tom, ride)).toBeNull()
  expect(Object.keys(succeeded(await tom.client.rideSheet(ride)).places)).toEqual(['destination'])
})
