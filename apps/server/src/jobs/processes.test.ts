import { POSITIONS } from '@carpool/contract'
import { at } from '@carpool/domain/testing'
import { expect, onTestFinished, test } from 'vitest'
import { nodeHost } from '../testing'
import { startSmtpServer } from '../testing/smtp-server'
import { eventually, mondayRide, rideUnderWay, serverForTest } from '../testing/stories'
import { takeLease } from './lease-store'

const onPostgres = test.runIf(process.env.TEST_DATABASE_URL)

test("a job's lease stays with its holder until that stops renewing it", async () => {
  const { db } = (await serverForTest()).services
  const take = (holder, now) => takeLease(db, 'sweep', holder, now, now + 15)
  expect([await take('a', 0), await take('b', 5), await take('a', 10)]).toEqual([true, false, true])
  expect([await take('b', 20), await take('b', 30), await take('a', 35)]).toEqual([
    false,
    true,
    false,
  ])
})

onPostgres('two servers that run a job at once raise and send its alert once', async () => {
  const smtp = await startSmtpServer()
  const { server, parents } = await mondayRide(2, { settings: smtp.settings })
  const peer = await server.startPeer()
  const [, priya] = parents
  await priya.do('setEmailAlerts', { emailAlerts: true })
  server.clock.set(at('2027-01-11 07:45'))
  for (const job of ['tend', 'deliver'])
    await Promise.all([server, peer].map(({ services }) => services.jobs.run(job)))
  await peer.stop()
  await server.advanceTo(server.clock.now())
  const title = 'The ride has not started'
  expect(priya.inbox.filter((alert) => alert.title === title)).toHaveLength(1)
  expect(smtp.mails.filter(({ subject }) => subject === title)).toHaveLength(1)
})

onPostgres('a family removed on one server stops seeing the car on another', async () => {
  const { server, groupId, parents, ride } = await rideUnderWay()
  const [sam, priya] = parents
  const peer = await server.startPeer()
  onTestFinished(() => peer.stop())
  const { client } = await server.phoneOf(priya.name, nodeHost(peer.url)).signIn()
  const held = () => peer.services.live.positionFor(priya.id, ride)
  await sam.reportAt(ride, { lat: 40.701, lng: -73.7 })
  await eventually(async () => expect(await held()).not.toBeNull())

  await sam.do('removeFamily', { groupId, familyId: priya.family.id })
  await eventually(() =>
    expect(client.store.getState().scopes).not.toHaveProperty(`group:${groupId}`),
  )
  await eventually(async () => expect(await held()).toBeNull())
  expect((await client.call(POSITIONS.read, ride)).ok).toBe(false)
})
