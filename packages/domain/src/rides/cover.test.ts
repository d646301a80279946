import { expect, test } from 'vitest'
import { groupInput, occurrenceOn, schoolRun, schoolWeek } from '../testing'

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
