import { expect, test } from 'vitest'
import { outlookOf, standingsOf, whyAssigned } from '../fairness'
import { occurrencesOf } from '../schedule'
import {
  addParent,
  carpool,
  familyInput,
  groupInput,
  HOUSEHOLDS,
  rideIds,
  schoolRun,
  schoolWeek,
  TEAM,
} from '../testing'
import { DAY_MS, HOUR_MS, weekdayOf } from '../time'
import { rotate } from '.'

const rotating = (size, trip = {}) => schoolWeek(size, { rotation: true, ...trip })
const driverOf = (occurrence) => occurrence.rides[0].crew[0]?.userId
const turnsOf = (group, { userId }) => occurrencesOf(group).filter((it) => driverOf(it) === userId)

test('eight weeks are shared by children, with mornings and afternoons even', () => {
  const weighted = rotating(4, { homeTime: '15:10' })
  expect(weighted.parents.map((parent) => turnsOf(weighted.group(), parent).length)).toEqual([
    16, 16, 16, 32,
  ])

  const { town, groupId, parents, group, seriesId } = schoolWeek(4, { repeat: null })
  town.do(parents[3].userId, 'editGroupChild', {
    groupId,
    childId: parents[3].childIds[1],
    regular: false,
  })
  town.do(parents[0].userId, 'cancelOccurrence', { groupId, occurrenceId: seriesId })
  town.do(parents[0].userId, 'addTrip', {
    ...schoolRun(
      groupId,
      parents.map((it) => it.childIds[0]),
    ),
    rotation: true,
    homeTime: '15:10',
  })
  expect(
    parents.map((parent) => turnsOf(group(), parent).filter((it) => it.direction === 'to').length),
  ).toEqual([10, 10, 10, 10])
})

test('nobody is picked when they cannot drive: near rides ask for cover, and far ones move', () => {
  const {
    town,
    parents: [, priya],
    group,
  } = rotating(2)
  const before = turnsOf(group(), priya)
  town.do(priya.userId, 'addAway', { firstDate: '2027-01-11', lastDate: '2027-01-29' })
  const left = turnsOf(group(), priya).filter(({ date }) => date <= '2027-01-29')
  expect(left.map(({ id }) => id)).toEqual(
    before.filter(({ date }) => date < '2027-01-18').map(({ id }) => id),
  )
  expect(left.every(({ rides }) => rides[0].crew[0].coverAskedAt === town.now)).toBe(true)
})

test('a confirmed or hand-made ride is never moved, and with nobody free a ride stays open', () => {
  const {
    town,
    parents: [sam, priya],
    on,
    ids,
    assign,
  } = rotating(2)
  const confirmer = driverOf(on('02-01'))
  town.do(confirmer, 'confirmRide', ids('02-01'))
  assign('02-02', priya)
  for (const { userId } of [sam, priya])
    town.do(userId, 'addAway', { firstDate: '2027-02-01', lastDate: '2027-02-03' })
  expect(['02-01', '02-02', '02-03'].map((day) => driverOf(on(day)))).toEqual([
    confirmer,
    priya.userId,
    undefined,
  ])
})

test('a standing turn holds, and the rest is balanced around it', () => {
  const {
    town,
    groupId,
    seriesId,
    parents: [, priya],
    group,
  } = rotating(2)
  town.do(priya.userId, 'setStandingTurn', {
    groupId,
    seriesId,
    familyId: priya.familyId,
    weekday: 1,
    taken: true,
  })
  const mondays = occurrencesOf(group()).filter(
    ({ date }) => weekdayOf(date) === 1 && date >= '2027-01-18',
  )
  expect(new Set(mondays.map(driverOf))).toEqual(new Set([priya.userId]))
  expect(Math.abs(turnsOf(group(), priya).length - 20)).toBeLessThanOrEqual(2)
  expect(whyAssigned(group(), mondays[0], mondays[0].rides[0].crew[0], town.now)).toContain(
    'standing turn',
  )
})

test("a family's turns go to its usual driver, or to another guardian when they are not free", () => {
  const {
    town,
    parents: [, priya],
    group,
  } = rotating(2)
  const partner = { userId: town.signUp('Raj Rao') }
  town.do(partner.userId, 'joinFamily', {
    code: town.do(priya.userId, 'inviteAdult', { ...priya, role: 'guardian' }),
  })
  town.do(priya.userId, 'editFamily', { familyId: priya.familyId, usualDriverId: partner.userId })
  town.do(partner.userId, 'setWeekdayAvailability', {
    weekday: 3,
    direction: 'to',
    available: false,
  })
  const weekdays = (adult) =>
    new Set(
      turnsOf(group(), adult)
        .filter(({ date }) => date >= '2027-01-18')
        .map(({ date }) => weekdayOf(date)),
    )
  expect([weekdays(priya), weekdays(partner)]).toEqual([new Set([3]), new Set([1, 2, 4, 5])])
})

test('two groups never book one adult at once unawares', () => {
  const {
    town,
    parents: [sam],
    group,
    on,
  } = rotating(2)
  const otherId = town.do(sam.userId, 'createGroup', groupInput(sam.familyId))
  town.do(sam.userId, 'addTrip', { ...schoolRun(otherId, sam.childIds), rotation: true })
  const dates = [group(), town.group(otherId)].flatMap((it) =>
    turnsOf(it, sam).map(({ date }) => date),
  )
  expect(new Set(dates).size).toBe(dates.length)
  const { id: occurrenceId, rides } = on(turnsOf(town.group(otherId), sam)[0].date.slice(5))
  expect(
    town.try(sam.userId, 'setDriver', {
      groupId: group().id,
      occurrenceId,
      rideId: rides[0].id,
      driver: sam,
    }).code,
  ).toBe('driver_busy')
})

test('a newcomer owes nothing for the past, drives only once welcomed, and a leaver moves nobody', () => {
  const {
    town,
    groupId,
    parents: [sam, priya],
    group,
    drive,
    clock,
  } = rotating(2)
  for (const day of ['01-11', '01-12', '01-13']) drive(day)
  const tom = addParent(town, HOUSEHOLDS[2])
  town.do(tom.userId, 'joinGroup', {
    ...tom,
    code: town.view(sam.userId, 'groupInvite', { groupId }).code,
  })
  expect(turnsOf(group(), tom)).toEqual([])
  town.do(sam.userId, 'welcomeFamily', { groupId, familyId: tom.familyId })
  expect(turnsOf(group(), tom).length).toBeGreaterThan(5)

  town.do(priya.userId, 'leaveGroup', { ...priya, groupId })
  expect(turnsOf(group(), priya).map(({ date }) => date)).toEqual(['2027-01-12'])
  clock('02-10 06:00')
  expect(
    standingsOf(group()).map(({ name, tally }) => [name, tally.drives, tally.fairShare]),
  ).toEqual([
    ['Lee', 2, '3/2'],
    ['Former family', 1, '3/2'],
    ['Diaz', 0, '0'],
  ])
})

test('an excused family neither drives nor owes, and "by rides taken" counts only those who ride', () => {
  const {
    town,
    groupId,
    seriesId,
    parents: [sam, priya, tom],
    group,
    drive,
  } = rotating(3)
  town.do(sam.userId, 'excuseFamily', { groupId, familyId: tom.familyId, excused: true })
  expect(turnsOf(group(), tom).filter(({ date }) => date >= '2027-01-18')).toEqual([])
  town.do(sam.userId, 'editGroup', { groupId, shareBy: 'rides' })
  town.do(priya.userId, 'setSeriesRider', {
    groupId,
    seriesId,
    childId: priya.childIds[0],
    weekdays: [1],
  })
  drive('01-11')
  drive('01-12')
  expect(standingsOf(group()).map(({ tally }) => tally.fairShare)).toEqual(['3/2', '1/2', '0'])
})

test('when the days that people can drive make a fair split impossible, the outlook says so', () => {
  const {
    town,
    parents: [, priya],
    group,
  } = rotating(2)
  expect(outlookOf(group(), town.now).cannotBeEven).toBe(false)
  for (const weekday of [1, 2, 3, 4])
    town.do(priya.userId, 'setWeekdayAvailability', { weekday, direction: 'to', available: false })
  expect(outlookOf(group(), town.now).cannotBeEven).toBe(true)
})

test('two members trade rides once both agree', () => {
  const {
    town,
    parents: [sam, priya],
    on,
    ids,
  } = rotating(2)
  town.do(sam.userId, 'offerTrade', { ...ids('01-12'), mine: ids('01-11') })
  expect(['01-11', '01-12'].map((day) => driverOf(on(day)))).toEqual([sam.userId, priya.userId])
  town.do(priya.userId, 'answerTrade', { ...ids('01-12'), accept: true })
  expect(['01-11', '01-12'].map((day) => driverOf(on(day)))).toEqual([priya.userId, sam.userId])
})

const driversOn = (group, date) =>
  occurrencesOf(group)
    .filter((it) => it.date === date)
    .map(driverOf)

test('two trips that are moved to one time each get a driver of their own at once', () => {
  const { town, groupId, parents, childIds, group, on } = rotating(3)
  const [sam] = parents
  const [date, userId] = ['2027-02-01', driverOf(on('02-01'))]
  const late = { ...schoolRun(groupId, childIds), date, repeat: null, time: '17:00' }
  const id = town.do(sam.userId, 'addTrip', late)
  const ids = rideIds(group().occurrences[id])
  town.do(sam.userId, 'setDriver', { ...ids, driver: parents.find((it) => it.userId === userId) })
  town.do(sam.userId, 'editOccurrence', { ...ids, time: '07:30' })
  expect(new Set(driversOn(group(), date).filter(Boolean)).size).toBe(2)
})

test('an adult who heads two families drives for one at a time, and another takes the other trip', () => {
  const { town, groupId, parents, childIds } = carpool(2)
  const { userId } = parents[0]
  const familyId = town.do(userId, 'createFamily', familyInput(HOUSEHOLDS[3]))
  const { code } = town.view(userId, 'groupInvite', { groupId })
  town.do(userId, 'joinGroup', { familyId, code })
  town.do(userId, 'welcomeFamily', { groupId, familyId })
  for (const childId of childIds)
    town.do(userId, 'addTrip', { ...schoolRun(groupId, [childId]), rotation: true })
  for (const { date } of occurrencesOf(town.group(groupId)))
    expect(driversOn(town.group(groupId), date).sort()).toEqual(
      parents.map((it) => it.userId).sort(),
    )
})

test('nobody is given a ride whose time is over', () => {
  const { town, groupId, parents, on, clock } = rotating(3)
  expect(driverOf(on('01-12'))).toBe(parents[1].userId)
  clock('01-12 09:00')
  town.do(parents[1].userId, 'leaveGroup', { ...parents[1], groupId })
  expect(driverOf(on('01-12'))).toBeUndefined()
})

test('a second offer does not take the place of the one that a driver is about to accept', () => {
  const { town, parents, ids } = rotating(3)
  const offer = ({ userId }, day) =>
    town.try(userId, 'offerTrade', { ...ids('01-12'), mine: ids(day) })
  offer(parents[0], '01-11')
  expect(offer(parents[2], '01-13').code).toBe('trade_open')
})

test('a ride with no riders keeps its driver from a second one, and lets go of one who is away', () => {
  const { town, groupId, parents, group, on } = rotating(2, { date: '2027-02-01', repeat: null })
  const [sam, priya] = parents
  const days = { firstDate: '2027-02-01', lastDate: '2027-02-01' }
  const { id: occurrenceId } = on('02-01')
  for (const { userId, familyId, childIds } of parents)
    town.do(userId, 'markNotRiding', { familyId, childId: childIds[0], occurrenceId, ...days })
  const again = { ...schoolRun(groupId, sam.childIds), date: days.firstDate, repeat: null }
  const ids = [occurrenceId, town.do(sam.userId, 'addTrip', { ...again, rotation: true })]
  const drivers = () => ids.map((id) => driverOf(group().occurrences[id]))
  expect(drivers()).toEqual([sam.userId, priya.userId])
  town.do(sam.userId, 'addAway', days)
  expect(drivers()).toEqual([undefined, priya.userId])
})

test("planning again leaves a walk's adults in their order", () => {
  const { town, groupId, parents, childIds } = carpool(8, TEAM.slice(0, 8))
  town.do(parents[0].userId, 'editGroup', { groupId, type: 'walk', childrenPerAdult: 3 })
  town.do(parents[0].userId, 'addTrip', { ...schoolRun(groupId, childIds), rotation: true })
  town.do(parents[6].userId, 'addAway', { firstDate: '2027-02-01', lastDate: '2027-02-12' })
  const world = town.world()
  rotate(world, world.group(groupId))
  expect(world.changes()).toEqual([])
})

const crewsIn = (group, from = '') =>
  Object.fromEntries(
    occurrencesOf(group)
      .filter(({ date }) => date >= from)
      .map(({ id, rides }) => [id, rides.map(({ crew }) => crew[0].userId)]),
  )

test('no turn moves in a group that never taps Start', () => {
  const { town, group } = rotating(4, { homeTime: '15:10' })
  const published = crewsIn(group(), '2027-02-01')
  for (let day = 0; day < 25; day++) town.advanceTo(town.now + DAY_MS)
  expect(crewsIn(group())).toMatchObject(published)
  expect(standingsOf(group()).map(({ tally }) => tally.drives)).toEqual([0, 0, 0, 0])
})

test("no turn moves as a trip's cars come in one by one", () => {
  const { town, groupId, parents, childIds } = carpool(12, TEAM)
  const trip = { ...schoolRun(groupId, childIds), homeTime: '15:10', rotation: true }
  town.do(parents[0].userId, 'addTrip', trip)
  const published = crewsIn(town.group(groupId))
  for (const occurrence of occurrencesOf(town.group(groupId)).slice(0, 2)) {
    town.advanceTo(occurrence.at + HOUR_MS)
    for (const car of occurrence.rides.keys())
      town.do(parents[0].userId, 'recordDriven', rideIds(occurrence, car))
  }
  expect(crewsIn(town.group(groupId))).toMatchObject(published)
})
