import { expect, test } from 'vitest'
import { seededRandom } from '../routing'
import { settleGroups } from '../settle'
import { carpool, rideIds, schoolRun, TEAM } from '../testing'
import { MINUTE_MS } from '../time'
import { occurrencesOf } from './occurrences'

test.each([4, 7])(
  'among %i families, settling in full finds nothing that a command or tending left undone',
  (size) => {
    const { town, groupId, parents, childIds } = carpool(size, TEAM.slice(0, size))
    const random = seededRandom(size)
    const pick = (items) => items[Math.floor(random() * items.length)]
    const organiser = parents[0].userId
    const repeat = { weekdays: [1, 3], endDate: null }
    town.do(organiser, 'addTrip', { ...schoolRun(groupId, childIds), repeat, rotation: true })
    const coming = () => occurrencesOf(town.group(groupId)).filter(({ at }) => at > town.now)
    const driverOf = (trip) => trip.rides[0].crew[0]?.userId ?? organiser

    function expectSettled(name) {
      const world = town.world()
      settleGroups(world, [groupId])
      expect(world.changes(), name).toEqual([])
    }

    for (let day = 0; day < 6; day++) {
      for (let count = 0; count < 9; count++) {
        const [trip, { userId, familyId, childIds: own }] = [pick(coming().slice(1)), pick(parents)]
        const ids = rideIds(trip)
        const days = { firstDate: trip.date, lastDate: trip.date }
        const [by, name, input] = pick([
          [driverOf(trip), 'confirmRide', ids],
          [driverOf(trip), 'askForCover', ids],
          [organiser, 'setDriver', { ...ids, driver: pick([null, { userId, familyId }]) }],
          [organiser, 'cancelOccurrence', ids],
          [organiser, 'editOccurrence', { ...ids, time: '08:10' }],
          [userId, 'markNotRiding', { familyId, childId: own[0], ...days }],
          [userId, 'addAway', days],
          [userId, 'editProfile', { seats: pick([2, 4, 6]) }],
        ])
        town.try(by, name, input)
        expectSettled(name)
      }
      const trip = coming().find(({ cancelledBy }) => cancelledBy === null)
      town.advanceTo(trip.at + MINUTE_MS)
      expectSettled('tending')
      const today = town.group(groupId).occurrences[trip.id]
      const [driver, ids] = [driverOf(today), rideIds(today)]
      town.try(driver, 'startRide', ids)
      expectSettled('startRide')
      town.try(driver, 'markRiders', { ...ids, childIds, mark: 'picked_up' })
      town.try(driver, 'markRiders', { ...ids, childIds, mark: 'dropped_off' })
      town.try(driver, 'endRide', ids)
      expectSettled('endRide')
    }
  },
)
