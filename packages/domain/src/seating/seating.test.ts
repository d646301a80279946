import { expect, test } from 'vitest'
import {
  agendaOf,
  calendarEventsFor,
  childName,
  occurrencesOf,
  ridersIn,
  seatsIn,
  standingsOf,
  unseatedOn,
  withOtherCars,
} from '..'
import { at, carpool, occurrenceOn, rideIds, schoolRun, TEAM } from '../testing'

const DATE = '2027-01-16'

function awayGame(trip = {}, households = TEAM) {
  const { town, groupId, parents, childIds } = carpool(households.length, households)
  const sam = parents[0].userId
  town.do(sam, 'addTrip', { ...schoolRun(groupId, childIds), date: DATE, repeat: null, ...trip })
  const group = () => town.group(groupId)
  const game = () => occurrenceOn(group(), DATE)
  const names = (riders) => riders.map(({ childId }) => childName(group(), childId)).sort()
  const carOf = (parent) =>
    game().rides.findIndex(({ crew }) => crew[0]?.userId === parents[parent].userId)
  return {
    ...{ town, sam, parents, group, game },
    ids: (parent) => rideIds(game(), carOf(parent)),
    cars: () => game().rides.map((ride) => names(ridersIn(game(), ride)).join(' ')),
    unseated: () => names(unseatedOn(game())),
    volunteer(...drivers) {
      for (const driver of drivers) {
        const open = game().rides.findIndex(({ crew }) => crew.length === 0)
        town.do(parents[driver].userId, 'takeRide', rideIds(game(), open))
      }
    },
    titles: (parent) => town.inbox(parents[parent].userId).map(({ title }) => title),
  }
}

const BY_SIDE = ['Ann Ben Cleo', 'Dev Eve Finn Gia', 'Hal Ivy Jon Kit', 'Lia Max Noa']

test('fourteen children get four cars, and each driver takes their own side of town', () => {
  const { cars, unseated, volunteer } = awayGame()
  expect([cars().length, unseated().length]).toEqual([4, 14])
  volunteer(0, 3, 6)
  expect(unseated()).toHaveLength(2)
  volunteer(9)
  expect(cars()).toEqual(BY_SIDE)
})

test('the watch raises unseated children as it does a ride with no driver', () => {
  const { town, volunteer, titles } = awayGame()
  volunteer(0, 3, 6)
  town.advanceTo(at('2027-01-15 18:01'))
  expect(titles(11)).toContain('No driver yet')
})

test('a bigger car saves one, and a smaller one brings it back', () => {
  const { town, parents, ids, cars, unseated, volunteer } = awayGame()
  town.do(parents[0].userId, 'setUsualSeats', { seats: 6 })
  volunteer(0, 3, 6)
  expect([cars().length, unseated()]).toEqual([3, []])
  town.do(parents[0].userId, 'setRideSeats', { ...ids(0), seats: 3 })
  expect([cars().length, unseated().length]).toEqual([4, 3])
})

test('when a child drops out, nobody changes car', () => {
  const { town, parents, game, cars, volunteer } = awayGame()
  volunteer(0, 3, 6, 9)
  const { userId, familyId, childIds } = parents[4]
  const day = { firstDate: DATE, lastDate: DATE, occurrenceId: game().id }
  town.do(userId, 'markNotRiding', { familyId, childId: childIds[0], ...day })
  expect(cars()).toEqual(BY_SIDE.with(1, 'Dev Eve Gia'))
})

test('when a car drops out, only its children move, and their families are told', () => {
  const { town, sam, ids, cars, unseated, volunteer, titles } = awayGame()
  volunteer(0, 3, 6, 9)
  town.do(sam, 'setRideSeats', { ...ids(0), seats: 6 })
  const before = titles(1).length
  town.do(sam, 'setDriver', { ...ids(9), driver: null })
  expect([cars(), unseated()]).toEqual([['Ann Ben Cleo Lia Max Noa', BY_SIDE[1], BY_SIDE[2]], []])
  expect(titles(10)).toContain('Max now rides with Sam Lee')
  expect(titles(1).slice(before).join()).not.toMatch(/now rides/)
})

test('a child moved by hand stays there, and one other makes room', () => {
  const { town, sam, parents, ids, cars, volunteer } = awayGame()
  volunteer(0, 3, 6, 9)
  town.do(sam, 'moveRider', { ...ids(3), childId: parents[1].childIds[0] })
  town.do(sam, 'setRideSeats', { ...ids(0), seats: 7 })
  expect(cars()[1]).toMatch(/^Ben Dev Eve (Finn|Gia)$/)
  expect(cars()[2]).toBe(BY_SIDE[2])
})

test('each car is driven on its own, and each counts as a drive', () => {
  const { town, parents, group, game, ids, volunteer } = awayGame()
  volunteer(0, 3, 6, 9)
  town.advanceTo(game().at)
  for (const [car, driver] of [0, 3, 6, 9].entries()) {
    const { userId } = parents[driver]
    const childIds = ridersIn(game(), game().rides[car]).map(({ childId }) => childId)
    town.do(userId, 'startRide', ids(driver))
    town.do(userId, 'markRiders', { ...ids(driver), childIds, mark: 'picked_up' })
    town.do(userId, 'markRiders', { ...ids(driver), childIds, mark: 'dropped_off' })
    town.do(userId, 'endRide', ids(driver))
    expect(game().rides.filter(({ status }) => status === 'completed')).toHaveLength(car + 1)
  }
  const standings = standingsOf(group())
  const ahead = standings.filter(({ deficit }) => deficit < 0).map(({ familyId }) => familyId)
  expect(ahead.sort()).toEqual([0, 3, 6, 9].map((driver) => parents[driver].familyId).sort())
  expect(standings.reduce((sum, { deficit }) => sum + deficit, 0)).toBeCloseTo(0)
})

test('rotation seats a season whatever the cars, and an idle command changes none of it', () => {
  const repeat = { weekdays: [3, 6], endDate: null }
  const { town, sam, parents, group } = awayGame({ rotation: true, repeat })
  for (const [index, { userId }] of parents.entries())
    town.do(userId, 'setUsualSeats', { seats: [2, 4, 6, 3][index % 4] })
  town.do(sam, 'setUsualSeats', { seats: 3 })
  const season = occurrencesOf(group())
  const published = season.filter(({ date }) => date <= '2027-03-08')
  expect(published).toHaveLength(15)
  for (const occurrence of published) {
    expect(unseatedOn(occurrence)).toEqual([])
    for (const ride of occurrence.rides) {
      const riders = ridersIn(occurrence, ride)
      expect(riders.length).toBeLessThanOrEqual(seatsIn(group(), occurrence, ride))
      expect(riders.map(({ familyId }) => familyId)).toContain(ride.crew[0].familyId)
    }
    const seats = new Set(occurrence.riders.map(({ familyId, rideId }) => familyId + rideId))
    expect(seats.size).toBe(TEAM.length)
  }
  town.do(sam, 'editProfile', { phone: '555 0101' })
  expect(occurrencesOf(group())).toEqual(season)
})

test('one adult cannot take two cars of a trip, even by overruling the clash', () => {
  const { town, sam, parents, game, volunteer } = awayGame()
  volunteer(0)
  const second = { ...rideIds(game(), 1), despiteClash: true }
  const driver = { userId: sam, familyId: parents[0].familyId }
  expect(() => town.do(sam, 'takeRide', second)).toThrow(/second_car|two cars/)
  expect(() => town.do(sam, 'setDriver', { ...second, driver })).toThrow(/second_car|two cars/)
})

test('a child who rejoins after every car has left goes in one with room', () => {
  const { town, parents, game, ids, unseated, volunteer } = awayGame()
  volunteer(0, 3, 6, 9)
  const { userId, familyId, childIds } = parents[1]
  const day = { firstDate: DATE, lastDate: DATE, occurrenceId: game().id }
  const absenceId = town.do(userId, 'markNotRiding', { familyId, childId: childIds[0], ...day })
  town.advanceTo(game().at)
  for (const driver of [0, 3, 6, 9]) town.do(parents[driver].userId, 'startRide', ids(driver))
  town.do(userId, 'undoNotRiding', { familyId, absenceId })
  expect([game().rides.length, unseated()]).toEqual([4, []])
})

test("a car's families hear that it lost its driver, and the others do not", () => {
  const { town, sam, ids, unseated, volunteer, titles } = awayGame()
  volunteer(0, 3, 6, 9)
  const before = titles(4).length
  town.do(sam, 'setDriver', { ...ids(6), driver: null })
  expect(unseated()).toEqual(['Hal', 'Ivy'])
  expect(titles(6)).toContain('No driver now')
  expect(titles(4)).toHaveLength(before)
})

test('a parent meets both cars of siblings who were parted, and any that asks for cover', () => {
  const { town, sam, parents, group, ids, volunteer } = awayGame()
  volunteer(0, 4, 6, 9)
  const { userId, childIds } = parents[3]
  town.do(sam, 'moveRider', { ...ids(0), childId: childIds[0] })
  town.do(parents[9].userId, 'askForCover', ids(9))
  const items = agendaOf([group()], userId).flatMap(withOtherCars)
  expect(items.map(({ ownRiders }) => ownRiders.length)).toEqual([1, 1, 0])
  expect(calendarEventsFor([group()], userId)[0].notes).toMatch(/another car, with Vic Marsh/)
})

test('a family too large for an ordinary car is still seated', () => {
  const large = { ...TEAM[1], children: ['A', 'B', 'C', 'D', 'E', 'F'] }
  const { town, sam, cars, volunteer } = awayGame({}, [TEAM[0], large, TEAM[3]])
  town.do(sam, 'setUsualSeats', { seats: 6 })
  volunteer(0)
  expect(cars().join(' ').split(' ')).toHaveLength(9)
  expect(cars()).toHaveLength(2)
})

test('up to seven children share a car whose seats nobody has given', () => {
  const { cars, unseated, volunteer } = awayGame({}, TEAM.slice(0, 6))
  volunteer(0)
  expect([cars().length, unseated()]).toEqual([1, []])
})

test('the evening before an arrive-by trip, a riding family is told its time at the door', () => {
  const { town, parents, volunteer } = awayGame({ timeIs: 'arrive' }, TEAM.slice(0, 2))
  volunteer(0)
  town.advanceTo(at('2027-01-15 18:01'))
  const reminders = town.inbox(parents[1].userId).filter((it) => it.title === 'Pickup tomorrow')
  expect(reminders.map(({ body }) => body)).toEqual([
    expect.stringMatching(/^Be ready at 7:[012]\d\sAM for .*, with Sam Lee\.$/),
  ])
})

test('each car that loses its driver is raised, though another was raised before', () => {
  const { town, sam, ids, volunteer, titles } = awayGame()
  volunteer(0, 3, 6)
  town.advanceTo(at('2027-01-15 18:01'))
  const raised = () => titles(11).filter((title) => title === 'No driver yet').length
  const before = raised()
  town.do(sam, 'setDriver', { ...ids(3), driver: null })
  town.advanceTo(town.now)
  expect(raised()).toBe(before + 1)
})

test('a family still hears of a new time at its door after another car has set off', () => {
  const { town, sam, parents, group, ids, volunteer, titles } = awayGame({ timeIs: 'arrive' })
  volunteer(0, 3, 6, 9)
  town.advanceTo(at('2027-01-16 06:50'))
  town.do(sam, 'startRide', ids(0))
  town.do(sam, 'editGroup', { groupId: group().id, marginMinutes: 20 })
  expect(titles(1)).not.toContain('New pickup time')
  expect(titles(10)).toContain('New pickup time')
  expect(town.inbox(parents[9].userId).at(-1).title).toBe('New time to leave')
})

test.each([[[2, null, null]], [[3, 2, 4, null]], [[2, 6, 3, null, 4]], [[3, 3, 2, 4, 6, null, 4]]])(
  'with seats of %j, rotation comes to rest with a driver in every car',
  (seats) => {
    const { town, groupId, parents, childIds } = carpool(seats.length, TEAM)
    parents.forEach(({ userId }, index) => {
      if (seats[index]) town.do(userId, 'setUsualSeats', { seats: seats[index] })
    })
    town.do(parents[0].userId, 'addTrip', { ...schoolRun(groupId, childIds), rotation: true })
    const drivers = () =>
      occurrencesOf(town.group(groupId)).map(({ rides }) =>
        rides.map(({ crew }) => crew[0]?.userId),
      )
    const planned = drivers()
    expect(planned.flat()).not.toContain(undefined)
    town.advanceTo(town.now)
    town.do(parents[1].userId, 'editProfile', { phone: '555 0100' })
    expect(drivers()).toEqual(planned)
  },
)

test('a schedule with too many riders in all is refused before any of it is worked out', () => {
  const children = Array.from({ length: 20 }, (_, index) => `Child ${index}`)
  const households = TEAM.map((household) => ({ ...household, children }))
  const { town, groupId, parents, childIds } = carpool(12, households)
  const repeat = { weekdays: [0, 1, 2, 3, 4, 5, 6], endDate: null }
  const trip = { ...schoolRun(groupId, childIds), repeat, homeTime: '15:10' }
  expect(town.try(parents[0].userId, 'addTrip', trip).code).toBe('limit')
  town.do(parents[0].userId, 'addTrip', { ...trip, repeat: null })
  expect(occurrencesOf(town.group(groupId)).map(({ rides }) => rides.length)).toEqual([60, 60])
})
