import { expect, test } from 'vitest'
import { straightLineMatrix } from '../places'
import { schoolWeek } from '../testing'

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
