import type { RideIds } from '@carpool/domain'
import { at, occurrenceOn, rideIds, schoolRun } from '@carpool/domain/testing'
import { onTestFinished, vi } from 'vitest'
import type { Person } from './person'
import { type TestOptions, TestServer } from './test-server'

export const eventually = <Result>(check: () => Result): Promise<Result> =>
  vi.waitFor(check, { timeout: 20_000, interval: 20 })

export async function serverForTest(options?: TestOptions): Promise<TestServer> {
  const server = await TestServer.start(options)
  onTestFinished(() => server.stop())
  return server
}

interface Story {
  server: TestServer
  groupId: string
  parents: [Person, Person, Person, Person]
  childIds: string[]
  ride: RideIds
}

/** Families with a weekday school run. The organiser drives its first ride, on Monday at 07:30. */
export async function mondayRide(size = 2, options?: TestOptions): Promise<Story> {
  const server = await serverForTest(options)
  const { groupId, parents, childIds } = await server.carpool(size)
  const [sam] = parents
  await sam.do('addTrip', schoolRun(groupId, childIds))
  const ride = rideIds(occurrenceOn(sam.group, '2027-01-11'))
  await sam.do('setDriver', { ...ride, driver: { userId: sam.id, familyId: sam.family.id } })
  await server.catchUp()
  return { server, groupId, parents, childIds, ride }
}

export async function rideUnderWay(size = 2, options?: TestOptions): Promise<Story> {
  const story = await mondayRide(size, options)
  await story.server.advanceTo(at('2027-01-11 07:30'))
  await story.parents[0].do('startRide', story.ride)
  await story.server.catchUp()
  return story
}
