import { HOUSEHOLDS, occurrenceOn, SCHOOL, schoolRun } from '@carpool/domain/testing'
import { expect, test } from 'vitest'
import { nodeHost } from '../../testing'
import { eventually, serverForTest } from '../../testing/stories'

const spot = (label, lat = 40.72) => ({ label, lat, lng: -73.71 })

test('a family gets no meeting point or walking stop until it is welcomed, and then all of them', async () => {
  const server = await serverForTest()
  const {
    groupId,
    parents: [sam],
    childIds,
  } = await server.carpool(1)
  await sam.do('editGroup', { groupId, type: 'walk' })
  await sam.do('setRoute', { groupId, stops: [{ place: spot('7 Secret Corner'), minute: 0 }] })
  await sam.do('addTrip', { ...schoolRun(groupId, childIds), meetingPoint: spot('8 Secret Lane') })

  const host = nodeHost(server.url)
  const { openSocket } = host
  const frames = []
  host.openSocket = (url) => openSocket(url).on('message', (data) => frames.push(String(data)))
  const tom = await (await server.signUp('Tom Diaz', host)).setUp(HOUSEHOLDS[2])
  await tom.do('joinGroup', { familyId: tom.family.id, code: await sam.inviteCode() })
  await eventually(() => expect(frames.join()).toContain('heartbeat'))

  await sam.do('setRoute', { groupId, stops: [{ place: spot('9 Secret Square'), minute: 0 }] })
  await sam.do('addTrip', {
    ...schoolRun(groupId, childIds),
    title: 'Choir',
    time: '17:00',
    meetingPoint: spot('10 Secret Row'),
  })
  await eventually(() => expect(frames.join()).toContain('Choir'))
  const [seriesId] = Object.keys(tom.group.series)
  await tom.do('setSeriesRider', { groupId, seriesId, childId: tom.childIds[0], weekdays: [1] })

  expect(frames.join()).not.toContain('Secret')
  expect(JSON.stringify(tom.client.store.getState())).not.toContain('Secret')
  expect(occurrenceOn(tom.group, '2027-01-11').place).toEqual(SCHOOL)

  await sam.do('welcomeFamily', { groupId, familyId: tom.family.id })
  await eventually(() => expect(tom.group).toEqual(sam.group))
  expect(tom.group.info.route[0].place.label).toBe('9 Secret Square')
})
