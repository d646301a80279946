import { expect, test } from 'vitest'
import { nextTendAt } from '../settle'
import { at, schoolWeek } from '../testing'
import { wallTimeAt } from '../time'

const THURSDAY = { repeat: null, date: '2027-01-14' }

/** Wakes the group only when it asks to be, as the server does, and lists what a parent hears and when. */
function heardUntil({ town, group, news }, parents, until) {
  const heard = parents.map(() => [])
  for (
    let due = town.now;
    due < at(`2027-${until}`);
    due = Math.max(town.now + 1, nextTendAt(group(), town.now))
  ) {
    town.advanceTo(due)
    town.advanceTo(due)
    const { date, time } = wallTimeAt(due, group().info.zone)
    parents.forEach(
      (parent, index) =>
        void heard[index].push(...news(parent).map((title) => `${date.slice(8)} ${time} ${title}`)),
    )
  }
  return heard
}

test('a ride with no driver is raised 48 hours ahead, the evening before and an hour before, each once', () => {
  const week = schoolWeek(2, THURSDAY)
  expect(heardUntil(week, [week.parents[1]], '01-15 00:00')).toEqual([
    [
      '12 07:30 No driver yet',
      '13 18:00 No driver yet',
      '14 06:30 No driver yet',
      '14 07:40 The ride has not started',
    ],
  ])
})

test('a driver is reminded, then nudged, and only then are the guardians told', () => {
  const week = schoolWeek(2, THURSDAY)
  week.assign('01-14', week.parents[0])
  week.parents.forEach(week.news)
  expect(heardUntil(week, week.parents, '01-15 00:00')).toEqual([
    ['13 18:00 You drive tomorrow', '14 07:35 Are you on your way?'],
    ['14 07:40 The ride has not started'],
  ])
})

test('a ride that loses its driver within 48 hours is raised at once, each time', () => {
  const week = schoolWeek(3, THURSDAY)
  const {
    town,
    parents: [sam, priya, tom],
    ids,
    assign,
    clock,
    news,
  } = week
  clock('01-13 12:00')
  for (const round of [1, 2]) {
    assign('01-14', priya)
    town.do(sam.userId, 'setDriver', { ...ids('01-14'), driver: null })
    news(tom)
    expect(heardUntil(week, [tom], '01-13 13:00'), `round ${round}`).toEqual([
      ['13 12:00 No driver yet'],
    ])
  }
})

test('cover asks the free families who owe most first, and everyone later', () => {
  const week = schoolWeek(4, { repeat: { weekdays: [1, 4], endDate: '2027-01-14' } })
  const {
    town,
    parents: [sam, priya, tom, uma],
    ids,
    assign,
    drive,
    news,
    on,
  } = week
  assign('01-11', priya)
  drive('01-11')
  assign('01-14', sam)
  week.parents.forEach(news)
  town.do(sam.userId, 'askForCover', ids('01-14'))
  expect([priya, tom, uma].map(news)).toEqual([[], ['Can you drive?'], ['Can you drive?']])
  expect(on('01-14').rides[0].crew[0].userId).toBe(sam.userId)
  expect(heardUntil(week, [priya], '01-11 12:00')).toEqual([['11 09:30 Sam Lee still needs cover']])
})

test('a child with a ride there but not their usual ride home is pointed out to their own family', () => {
  const week = schoolWeek(2, {
    homeTime: '15:10',
    repeat: { weekdays: [4], endDate: '2027-01-14' },
  })
  const {
    town,
    parents: [sam, priya],
    ids,
    assign,
    news,
  } = week
  for (const direction of ['to', 'from']) assign('01-14', sam, direction)
  town.do(sam.userId, 'setRider', {
    ...ids('01-14', 'from'),
    childId: priya.childIds[0],
    riding: false,
  })
  week.parents.forEach(news)
  const [toSam, toPriya] = heardUntil(week, week.parents, '01-14 07:00')
  expect([toSam.join().includes('no ride home'), toPriya]).toEqual([
    false,
    ['13 18:00 Ben has no ride home'],
  ])
})

test('a change on the day keeps track of the families that have seen it', () => {
  const {
    town,
    parents: [sam, priya],
    ids,
    on,
  } = schoolWeek(3)
  town.do(sam.userId, 'editOccurrence', { ...ids('01-14'), time: '07:45' })
  town.do(sam.userId, 'editOccurrence', { ...ids('01-11'), time: '07:45' })
  town.do(priya.userId, 'seeChange', { ...ids('01-11'), changedAt: on('01-11').notice.at })
  expect([on('01-14').notice, on('01-11').notice.seenByFamilyIds]).toEqual([
    null,
    [sam.familyId, priya.familyId],
  ])
})

test('a start that was a mistake is taken back, and the watch goes on', () => {
  const week = schoolWeek(2, THURSDAY)
  const { town, parents, ids, assign, clock, news } = week
  const [sam, priya] = parents
  assign('01-14', sam)
  clock('01-14 06:45')
  news(priya)
  town.do(sam.userId, 'startRide', ids('01-14'))
  town.do(sam.userId, 'undoStart', ids('01-14'))
  expect(heardUntil(week, [priya], '01-14 08:00')).toEqual([
    [
      '14 06:45 Sam Lee has set off',
      '14 06:45 Correction: Sam Lee has not set off',
      '14 07:40 The ride has not started',
    ],
  ])
  town.do(sam.userId, 'startRide', ids('01-14'))
  town.do(sam.userId, 'markRiders', { ...ids('01-14'), childIds: sam.childIds, mark: 'picked_up' })
  expect(town.try(sam.userId, 'undoStart', ids('01-14')).code).toBe('already_marked')
})

test('a ride whose driver is removed on the way is raised at once, and left to the organiser to close', () => {
  const week = schoolWeek(3, THURSDAY)
  const { town, groupId, parents, ids, assign, clock, news } = week
  const [sam, priya, tom] = parents
  assign('01-14', priya)
  clock('01-14 07:30')
  town.do(priya.userId, 'startRide', ids('01-14'))
  town.do(sam.userId, 'removeFamily', { groupId, familyId: priya.familyId })
  parents.forEach(news)
  expect(heardUntil(week, [sam, tom], '01-14 12:00')).toEqual([
    ['14 07:30 This ride can no longer be followed', '14 10:30 Is your ride over?'],
    ['14 07:30 This ride can no longer be followed'],
  ])
})

test('a turn that rotation gives out after the evening reminder is still reminded', () => {
  const week = schoolWeek(2, { ...THURSDAY, rotation: true })
  const { town, parents, on, ids, clock, news } = week
  const first = parents.find(({ userId }) => userId === on('01-14').rides[0].crew[0].userId)
  const second = parents.find((parent) => parent !== first)
  clock('01-13 22:00')
  town.do(first.userId, 'addAway', { firstDate: '2027-01-14', lastDate: '2027-01-14' })
  town.do(first.userId, 'setDriver', { ...ids('01-14'), driver: null })
  news(second)
  expect(heardUntil(week, [second], '01-13 23:00')).toEqual([['13 22:00 You drive tomorrow']])
})
