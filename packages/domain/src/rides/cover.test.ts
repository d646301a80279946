import { expect, test } from 'vitest'
import { hashLinkToken, occurrencesOf } from '..'
import { groupInput, occurrenceOn, rideIds, schoolRun, schoolWeek } from '../testing'

function walkingWeek(childrenPerAdult) {
  const week = schoolWeek(4)
  const { town, groupId, parents, on } = week
  town.do(parents[0].userId, 'editGroup', { groupId, type: 'walk', childrenPerAdult })
  const crew = () =>
    on('01-12').rides[0].crew.map(({ userId, coverAskedAt }) => [userId, coverAskedAt !== null])
  const act = (parent, name) => town.try(parent.userId, name, week.ids('01-12'))
  return { ...week, crew, act }
}

test('each adult of a walk asks for cover on their own, and the first to ask is covered first', () => {
  const { town, parents, crew, act } = walkingWeek(3)
  const [sam, priya, tom, uma] = parents
  for (const parent of [sam, priya]) act(parent, 'takeRide')
  act(priya, 'askForCover')
  town.now += 1000
  town.do(sam.userId, 'addAway', { firstDate: '2027-01-12', lastDate: '2027-01-12' })
  act(tom, 'takeRide')
  expect(crew()).toEqual([
    [sam.userId, true],
    [tom.userId, false],
  ])
  act(uma, 'takeRide')
  expect(crew().map(([userId]) => userId)).toEqual([uma.userId, tom.userId])
  expect(act(priya, 'takeRide').code).toBe('taken')
})

test('an adult may go along on a full walk, and one who is spare steps off without asking', () => {
  const { parents, crew, act, news } = walkingWeek(null)
  const [sam, priya, tom] = parents
  act(sam, 'takeRide')
  act(priya, 'joinWalk')
  expect(crew()).toHaveLength(2)
  news(tom)
  act(sam, 'askForCover')
  expect(crew()).toEqual([[priya.userId, false]])
  expect(news(tom)).not.toContain('Can you walk?')
})

test('a car has one driver, even if it was a walk', () => {
  const { town, groupId, parents, on, act } = walkingWeek(3)
  const [sam, priya] = parents
  for (const parent of [sam, priya]) act(parent, 'takeRide')
  town.do(sam.userId, 'editGroup', { groupId, type: 'drive' })
  expect(on('01-12').rides.map(({ crew }) => crew.length)).toEqual([1])
  expect(act(priya, 'joinWalk').code).toBe('one_driver')
})

test.each(['moved', 'restored'])(
  "a ride that is %s to its driver's day away asks for cover",
  (how) => {
    const { town, groupId, parents, group, ids, assign, news } = schoolWeek(3, {
      repeat: { weekdays: [2], endDate: null },
    })
    const [sam, priya, tom] = parents
    const ride = ids('01-12')
    const date = how === 'moved' ? '2027-01-13' : '2027-01-12'
    assign('01-12', priya)
    if (how === 'restored') town.do(sam.userId, 'cancelOccurrence', ride)
    town.do(priya.userId, 'addAway', { firstDate: date, lastDate: date })
    news(tom)
    if (how === 'restored') town.do(sam.userId, 'restoreOccurrence', ride)
    else town.do(sam.userId, 'editOccurrence', { ...ride, groupId, date })
    expect(group().occurrences[ride.occurrenceId].rides[0].crew).toMatchObject([
      { userId: priya.userId, coverAskedAt: town.now },
    ])
    expect(news(tom)).toContain('Can you drive?')
  },
)

test('an adult who is free again is not given two groups at one time', () => {
  const { town, groupId, parents } = schoolWeek(1, { rotation: true })
  const [{ userId, familyId, childIds }] = parents
  town.do(userId, 'addAway', { firstDate: '2027-02-01', lastDate: '2027-02-01' })
  const otherId = town.do(userId, 'createGroup', groupInput(familyId))
  town.do(userId, 'addTrip', { ...schoolRun(otherId, childIds), rotation: true })
  const [unavailabilityId] = Object.keys(town.world().user(userId).unavailability)
  town.do(userId, 'removeAway', { unavailabilityId })
  const crews = [groupId, otherId].flatMap(
    (id) => occurrenceOn(town.group(id), '2027-02-01').rides[0].crew,
  )
  expect(crews).toHaveLength(1)
})

const guest = (parent, guestName = 'June') => ({
  familyId: parent.familyId,
  tokenHash: hashLinkToken('1'.repeat(32)),
  guestName,
})

test('going along on a walk frees nobody whom rotation chose, and stepping off is not undone', () => {
  const { town, groupId, parents, on, ids } = schoolWeek(3, { rotation: true })
  town.do(parents[0].userId, 'editGroup', { groupId, type: 'walk' })
  const crew = () => on('02-01').rides[0].crew.map(({ userId }) => userId)
  const [leader] = crew()
  const { userId } = parents.find((it) => it.userId !== leader)
  town.do(userId, 'joinWalk', ids('02-01'))
  expect(crew()).toEqual([leader, userId])
  town.do(leader, 'addAway', { firstDate: '2027-02-01', lastDate: '2027-02-01' })
  expect(crew()).toEqual([userId])
})

test.each(['a link', 'a choice'])('on a walk, %s replaces the adult who asked for cover', (how) => {
  const { town, parents, crew, act, ids } = walkingWeek(3)
  const [sam, priya, { userId, familyId }] = parents
  for (const parent of [sam, priya]) act(parent, 'takeRide')
  act(priya, 'askForCover')
  if (how === 'a link')
    town.do(priya.userId, 'sendDriverLink', { ...ids('01-12'), ...guest(priya) })
  else town.do(sam.userId, 'setDriver', { ...ids('01-12'), driver: { userId, familyId } })
  expect(crew()).toEqual([
    [sam.userId, false],
    [expect.not.stringContaining(priya.userId), false],
  ])
})

test('a request for cover outlasts a mistaken start, and whoever stayed at home is not credited', () => {
  const { parents, crew, act, clock, drive } = walkingWeek(3)
  const [sam, priya] = parents
  for (const parent of [sam, priya]) act(parent, 'takeRide')
  act(priya, 'askForCover')
  clock('01-12 07:00')
  act(sam, 'startRide')
  act(sam, 'undoStart')
  expect(crew()[1]).toEqual([priya.userId, true])
  drive('01-12')
  expect(crew()).toEqual([[sam.userId, false]])
})

test('everyone is asked for the second adult of a walk as for the first', () => {
  const { parents, act, clock, news } = walkingWeek(3)
  const [sam, priya, tom, uma] = parents
  for (const parent of [sam, priya]) act(parent, 'takeRide')
  act(sam, 'askForCover')
  clock('01-11 09:00')
  act(priya, 'askForCover')
  act(tom, 'takeRide')
  news(uma)
  clock('01-11 12:00')
  expect(news(uma)).toContain('Priya Rao still needs cover')
})

test('rotation does not give a ride back to someone who asked for cover', () => {
  const { town, parents, on, ids } = schoolWeek(3, { rotation: true })
  const driver = () => on('01-13').rides[0].crew[0].userId
  const sick = driver()
  town.do(sick, 'askForCover', ids('01-13'))
  town.do(parents[0].userId, 'setDriver', { ...ids('01-13'), driver: null })
  expect(driver()).not.toBe(sick)
})

test("a ride that is moved onto its driver's ride for another group asks for cover", () => {
  const { town, parents, on, ids, assign } = schoolWeek(2)
  const [sam, priya] = parents
  assign('01-12', priya)
  const otherId = town.do(priya.userId, 'createGroup', groupInput(priya.familyId))
  const trip = { ...schoolRun(otherId, priya.childIds), date: '2027-01-12', time: '09:00' }
  town.do(priya.userId, 'addTrip', { ...trip, repeat: null })
  town.do(priya.userId, 'takeRide', rideIds(occurrenceOn(town.group(otherId), '2027-01-12')))
  town.do(sam.userId, 'editOccurrence', { ...ids('01-12'), time: '09:00' })
  expect(on('01-12').rides[0].crew[0].coverAskedAt).toBe(town.now)
})

test('a nanny who drives for two families is not given two trips at one time', () => {
  const { town, groupId, parents, childIds, group } = schoolWeek(2, { rotation: true })
  const nanny = town.signUp('Nan Ny')
  for (const { userId, familyId } of parents) {
    town.do(nanny, 'joinFamily', {
      code: town.do(userId, 'inviteAdult', { familyId, role: 'carer' }),
    })
    town.do(userId, 'editFamily', { familyId, usualDriverId: nanny })
  }
  town.do(parents[0].userId, 'addTrip', { ...schoolRun(groupId, childIds), rotation: true })
  const drivers = occurrencesOf(group())
    .filter(({ date }) => date === '2027-02-01')
    .map(({ rides }) => rides[0].crew[0].userId)
  expect(drivers).toContain(nanny)
  expect(new Set(drivers).size).toBe(2)
})

test("a guest's car is planned with their sender's seats, which the sender can change", () => {
  const { town, parents, on, ids, assign } = schoolWeek(4)
  const [, priya] = parents
  town.do(priya.userId, 'setUsualSeats', { seats: 3 })
  assign('01-12', priya)
  town.do(priya.userId, 'sendDriverLink', { ...ids('01-12'), ...guest(priya) })
  expect(on('01-12').rides).toHaveLength(2)
  town.do(priya.userId, 'setRideSeats', { ...ids('01-12'), seats: 5 })
  expect(on('01-12').rides).toHaveLength(1)
})

test('whoever gave a ride up is not asked first when their stand-in gives it up too', () => {
  const { town, parents, ids, assign, news } = schoolWeek(3)
  const [sam, priya, tom] = parents
  assign('01-20', sam)
  town.do(sam.userId, 'askForCover', ids('01-20'))
  town.do(priya.userId, 'takeRide', ids('01-20'))
  parents.forEach(news)
  town.do(priya.userId, 'askForCover', ids('01-20'))
  expect([news(sam), news(tom)]).toEqual([[], ['Can you drive?']])
})
