import { expect, test } from 'vitest'
import { agendaOf, doorTimeOf } from '..'
import { straightLineMatrix } from '../places'
import { SCHOOL, schoolWeek } from '../testing'

const BELL = { repeat: null, date: '2027-01-12', time: '08:30', timeIs: 'arrive' }

const withdraw = ({ town, on }, { userId, familyId, childIds }) =>
  town.do(userId, 'markNotRiding', {
    familyId,
    childId: childIds[0],
    firstDate: '2027-01-12',
    lastDate: '2027-01-12',
    occurrenceId: on('01-12').id,
  })

test('a driver hears when to leave, once that has moved by five minutes', () => {
  const week = schoolWeek(3, BELL)
  const [sam, , tom] = week.parents
  week.assign('01-12', tom)
  const leavesAt = () => week.on('01-12').rides[0].plan.departAt
  const before = leavesAt()
  withdraw(week, sam)
  expect(leavesAt() - before).toBeGreaterThanOrEqual(5 * 60_000)
  expect(week.town.inbox(tom.userId).at(-1)).toMatchObject({
    title: 'Ann is not riding',
    body: expect.stringMatching(/Leave at 8:\d\d/),
  })
})

test('no time is told from straight lines while the router has yet to answer', () => {
  const week = schoolWeek(3, BELL)
  const { town, parents, news } = week
  const [sam, priya, tom] = parents
  const answer = (source, slowness) => {
    town.server.hasRoads = true
    town.server.travel = (points, mode) => ({
      source,
      seconds: straightLineMatrix(points, mode).map((row) => row.map((it) => it * slowness)),
    })
  }
  week.assign('01-12', sam)
  answer('roads', 3)
  town.advanceTo(town.now)
  news(priya)

  answer('awaited', 1)
  withdraw(week, tom)
  answer('roads', 3)
  town.advanceTo(town.now)
  expect(news(priya)).toEqual([])
})

test('a driver is told the name of a child whose family has left', () => {
  const { town, groupId, parents, assign, news } = schoolWeek(2, { repeat: null })
  const [sam, priya] = parents
  assign('01-11', sam)
  town.do(priya.userId, 'leaveGroup', { groupId, familyId: priya.familyId })
  expect(news(sam)).toContain('Ben is not riding')
})

test('a change of place comes with the new times that it brings', () => {
  const { town, parents, ids, assign } = schoolWeek(2, BELL)
  const [sam, priya] = parents
  assign('01-12', sam)
  town.do(sam.userId, 'editOccurrence', { ...ids('01-12'), place: { ...SCHOOL, lat: 40.9 } })
  expect(town.inbox(priya.userId).at(-1).body).toMatch(/new place.*Your pickup is now at 7:/)
})

test("a shift of many pickups gives today's time, and keeps track of who has seen it", () => {
  const { town, groupId, parents, on, assign } = schoolWeek(2, { time: '08:30', timeIs: 'arrive' })
  const [sam, priya] = parents
  assign('01-11', sam)
  town.now += 1
  town.do(sam.userId, 'editGroup', { groupId, marginMinutes: 25 })
  expect(town.inbox(priya.userId).at(-1)).toMatchObject({
    title: '10 rides with a new pickup time',
    body: expect.stringMatching(/Your pickup is now at 7:\d\d/),
  })
  expect(on('01-11').notice.at).toBe(town.now)
})

test('an alert of several changes is silenced only if each of them is', () => {
  const week = schoolWeek(3, BELL)
  const [sam, , tom] = week.parents
  week.assign('01-12', tom)
  week.town.do(tom.userId, 'setAlertTopic', { topic: 'absence', on: false })
  withdraw(week, sam)
  expect(week.town.inbox(tom.userId).at(-1).topic).toBe('schedule')
})

test('siblings at two doors are each given their time, and the agenda has the earlier', () => {
  const { town, parents, group, on, assign, clock, news } = schoolWeek(4, BELL)
  const [sam, , , uma] = parents
  const pickup = { label: 'Grandma', lat: 40.705, lng: -73.7 }
  town.do(uma.userId, 'editChild', { familyId: uma.familyId, childId: uma.childIds[1], pickup })
  assign('01-12', sam)
  const [{ at }] = agendaOf([group()], uma.userId)
  expect(at).toBe(doorTimeOf(on('01-12').rides[0], uma.childIds[1]))
  news(uma)
  clock('01-11 18:00')
  expect(news(uma)).toEqual(['Pickup tomorrow for Eve', 'Pickup tomorrow for Dev'])
})

test('a date that comes into the window while a parent happens to act is told to nobody', () => {
  const { town, parents, news, on, assign } = schoolWeek(2)
  const [sam, priya] = parents
  const { groupId } = on('01-11')
  const rides = () => Object.keys(town.group(groupId).occurrences).length
  const before = rides()
  news(priya)
  town.now = on('01-11').at + 60_000
  assign('01-12', sam)
  expect(rides()).toBe(before + 1)
  expect(town.inbox(priya.userId).at(-1).title).not.toMatch(/added|rides changed/)
})

test('whoever sent a guest hears that they are off a ride, however far ahead it is', () => {
  const { town, parents, ids, news } = schoolWeek(2)
  const [sam, priya] = parents
  const link = { familyId: priya.familyId, tokenHash: 'a'.repeat(64), guestName: 'June' }
  town.do(priya.userId, 'sendDriverLink', { ...ids('02-15'), ...link })
  town.do(sam.userId, 'setDriver', { ...ids('02-15'), driver: null })
  expect(news(priya)).toEqual(['No driver now'])
})
