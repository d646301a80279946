import { expect, test } from 'vitest'
import { at, carpool, occurrenceOn, schoolRun } from '../testing'
import { occurrencesOf } from '.'

function mondaysAndWednesdays() {
  const { town, groupId, parents, childIds } = carpool()
  const repeat = { weekdays: [1, 3], endDate: null }
  town.do(parents[0].userId, 'addTrip', { ...schoolRun(groupId, childIds), repeat })
  const upcoming = () => occurrencesOf(town.group(groupId)).filter((it) => it.at > town.now)
  return { town, groupId, childIds, upcoming }
}

test('a Monday and Wednesday trip has 16 rides ahead at any hour of any day', () => {
  const { town, upcoming } = mondaysAndWednesdays()
  for (let hours = 0; hours < 24 * 8; hours += 5) {
    town.advanceTo(at('2027-01-11 06:00') + hours * 3_600_000)
    expect(upcoming()).toHaveLength(16)
  }
})

test('a series keeps its wall time when the clocks change', () => {
  const { town, groupId } = mondaysAndWednesdays()
  town.advanceTo(at('2027-03-01 06:00'))
  const group = town.group(groupId)
  expect(new Date(occurrenceOn(group, '2027-03-10').at).toISOString()).toBe(
    '2027-03-10T12:30:00.000Z',
  )
  expect(new Date(occurrenceOn(group, '2027-03-15').at).toISOString()).toBe(
    '2027-03-15T11:30:00.000Z',
  )
})

test('each occurrence seats the riders of its series in its one car', () => {
  const { upcoming, childIds } = mondaysAndWednesdays()
  const [first] = upcoming()
  expect(first.riders.map((rider) => rider.childId)).toEqual(childIds)
  expect(first.riders.map((rider) => rider.rideId)).toEqual([first.rides[0].id, first.rides[0].id])
})

test('old occurrences leave the group, and are kept as history', () => {
  const { town, groupId } = mondaysAndWednesdays()
  town.advanceTo(at('2027-01-20 06:00'))
  expect(occurrencesOf(town.group(groupId))[0].date).toBe('2027-01-13')
  expect(town.archived.map(({ row }) => row.date)).toEqual(['2027-01-11'])
})
