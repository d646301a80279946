import { expect, test } from 'vitest'
import { calendarEventsFor } from '../calendar'
import { scopeKey } from '../model'
import { idsOf } from '../rides'
import { rideOf } from '../seating'
import {
  addParent,
  at,
  carpool,
  HOUSEHOLDS,
  occurrenceOn,
  SCHOOL,
  schoolRun,
  TEAM,
} from '../testing'
import { recordProgress } from '../tracking'
import { groupsOfUser, shownState } from '.'

const mirrored = (home) => ({ ...home, lng: 2 * SCHOOL.lng - home.lng })
const twiceAsFar = (home) => ({ ...home, lat: 2 * home.lat - SCHOOL.lat })

/** A school run with rotation, on which a family that nobody has welcomed has put its child. */
function withNewcomer(households, home, trip = {}) {
  const { town, groupId, parents, childIds } = carpool(households.length, households)
  const [sam] = parents
  const seriesId = town.do(sam.userId, 'addTrip', {
    ...schoolRun(groupId, childIds),
    repeat: { weekdays: [2, 3], endDate: '2027-01-13' },
    rotation: true,
    ...trip,
  })
  const zed = addParent(town, { parent: 'Zed Fox', name: 'Fox', children: ['Zoe'], home })
  const { code } = town.view(sam.userId, 'groupInvite', { groupId })
  town.do(zed.userId, 'joinGroup', { ...zed, code })
  const [childId] = zed.childIds
  return {
    ...{ town, groupId, parents, zed },
    tuesday: () => occurrenceOn(town.group(groupId), '2027-01-12', trip.direction),
    ride: () =>
      town.do(zed.userId, 'setSeriesRider', { groupId, seriesId, childId, weekdays: [2] }),
  }
}

/** All that it is sent as it tries its pin here and there, and on the evening before. */
function seenWhileProbing(households, pins, trip) {
  const { town, groupId, zed, ride } = withNewcomer(households, pins[0], trip)
  const look = () => ({
    group: shownState(scopeKey('group', groupId), town.group(groupId), zed.userId),
    alerts: town.inbox(zed.userId).map(({ title, body }) => `${title}: ${body}`),
    calendar: calendarEventsFor(groupsOfUser(town.world(), zed.userId), zed.userId),
  })
  ride()
  const seen = pins.map((home) => {
    town.do(zed.userId, 'editFamily', { familyId: zed.familyId, home })
    return look()
  })
  town.advanceTo(at('2027-01-11 18:00'))
  return [...seen, look()]
}

const moved = (households, move) => households.map((it) => ({ ...it, home: move(it.home) }))

test.each([{ timeIs: 'arrive' }, { timeIs: 'depart' }, { direction: 'from' }])(
  'a newcomer cannot tell how far the others live from its pin or from the school: %o',
  (trip) => {
    const pins = [{ ...SCHOOL, lng: -73.6 }, HOUSEHOLDS[1].home, { ...SCHOOL, lat: 40.6 }]
    expect(seenWhileProbing(moved(HOUSEHOLDS, twiceAsFar), pins, trip)).toEqual(
      seenWhileProbing(HOUSEHOLDS, pins, trip),
    )
  },
)

/** Two families east of the school and two west, with a car from each side and a seat to spare in both. */
function twoCars(move = (home) => home) {
  const households = moved([TEAM[4], TEAM[5], TEAM[9], TEAM[10]], move)
  const { town, groupId, parents, zed, ride, tuesday } = withNewcomer(households, TEAM[5].home, {
    rotation: false,
  })
  for (const [car, driver] of [parents[0], parents[2]].entries()) {
    town.do(driver.userId, 'setUsualSeats', { seats: 3 })
    town.do(parents[0].userId, 'setDriver', { ...idsOf(tuesday(), tuesday().rides[car]), driver })
  }
  ride()
  const rider = () => tuesday().riders.find(({ familyId }) => familyId === zed.familyId)
  const car = () => tuesday().rides.indexOf(rideOf(tuesday(), rider()))
  const before = car()
  town.do(parents[0].userId, 'welcomeFamily', { groupId, familyId: zed.familyId })
  return { before, after: car() }
}

test("mirroring the others' homes changes a newcomer's car only once it is welcomed", () => {
  const [asItIs, inMirror] = [twoCars(), twoCars(mirrored)]
  expect(inMirror.before).toBe(asItIs.before)
  expect([asItIs.after, inMirror.after]).toEqual([0, 1])
})

test('a newcomer is told to ask for its pickup time, and gets it once welcomed', () => {
  const { town, groupId, parents, zed, ride } = withNewcomer(HOUSEHOLDS, TEAM[5].home, {
    timeIs: 'arrive',
  })
  ride()
  town.advanceTo(at('2027-01-11 18:00'))
  expect(town.inbox(zed.userId).at(-1).body).toMatch(/^Ask an organiser to welcome you/)
  town.do(parents[0].userId, 'welcomeFamily', { groupId, familyId: zed.familyId })
  town.advanceTo(at('2027-01-11 18:30'))
  expect(town.inbox(zed.userId).at(-1).body).toMatch(/^Be ready at 7:/)
})

test('a newcomer is not shown when the car came near its pin', () => {
  const { town, groupId, zed, ride, tuesday } = withNewcomer(HOUSEHOLDS, TEAM[5].home)
  ride()
  town.advanceTo(at('2027-01-12 07:30'))
  const [car] = tuesday().rides
  const ids = idsOf(tuesday(), car)
  town.do(car.crew[0].userId, 'startRide', ids)
  const look = () => shownState(scopeKey('group', groupId), town.group(groupId), zed.userId)
  const before = look()
  town.asJob((it) => recordProgress(it, ids, { approachingChildIds: zed.childIds, lateMs: null }))
  expect(tuesday().rides[0].events.at(-1).type).toBe('approaching')
  expect(look()).toEqual(before)
})
