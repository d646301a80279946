import { at, HOUSEHOLDS, occurrenceOn, rideIds, schoolRun } from '@carpool/domain/testing'
import { expect, test } from 'vitest'
import { serverForTest } from '../../testing/stories'

async function tuesdayRide(trip) {
  const server = await serverForTest()
  const { groupId, parents, childIds } = await server.carpool(1)
  const [sam] = parents
  const run = { ...schoolRun(groupId, childIds), date: '2027-01-12', repeat: null }
  await sam.do('addTrip', { ...run, ...trip })
  const ride = rideIds(occurrenceOn(sam.group, '2027-01-12'))
  await sam.do('setDriver', { ...ride, driver: { userId: sam.id, familyId: sam.family.id } })
  return { server, groupId, sam, run, ride }
}

test('a family that is welcomed on the evening before is then told when to be ready', async () => {
  const { server, groupId, sam, ride } = await tuesdayRide({ timeIs: 'arrive' })
  const priya = await (await server.signUp('Priya Rao')).setUp(HOUSEHOLDS[1])
  const familyId = priya.family.id
  await priya.do('joinGroup', { familyId, code: await sam.inviteCode(groupId) })
  await priya.do('setRider', { ...ride, childId: priya.childIds[0], riding: true })
  await server.advanceTo(at('2027-01-11 18:00'))
  await sam.do('welcomeFamily', { groupId, familyId })
  await server.advanceTo(at('2027-01-11 18:10'))
  expect(priya.inbox.filter(({ topic }) => topic === 'reminder')).toMatchObject([
    { body: expect.stringContaining('Ask an organiser to welcome you') },
    { body: expect.stringContaining('Be ready at') },
  ])
})

test('a family is reminded when the ride home that stood in for the usual one is deleted', async () => {
  const { server, sam, run } = await tuesdayRide()
  const homeAt = async (time) => {
    const repeat = { weekdays: [2], endDate: null }
    await sam.do('addTrip', { ...run, direction: 'from', time, repeat })
    const trips = Object.values(sam.group.occurrences)
    return rideIds(trips.find((it) => it.date === '2027-01-12' && it.time === time))
  }
  await sam.do('cancelOccurrence', await homeAt('15:00'))
  const standIn = await homeAt('17:00')
  await server.advanceTo(at('2027-01-11 18:00'))
  await sam.do('endSeries', standIn)
  await server.advanceTo(at('2027-01-11 18:10'))
  expect(sam.inbox.map(({ title }) => title)).toContain('Ann has no ride home')
})
