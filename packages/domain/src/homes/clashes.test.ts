import { expect, test } from 'vitest'
import { agendaOf } from '../schedule'
import { carpool, groupInput, occurrenceOn, rideIds, schoolRun } from '../testing'
import { firstClash } from './clashes'

test('two drives at once in different groups are a clash, until one is cancelled', () => {
  const { town, groupId, parents, childIds } = carpool(1)
  const sam = parents[0]!
  const groupIds = [groupId, town.do(sam.userId, 'createGroup', groupInput(sam.familyId))]
  const rides = groupIds.map((id, index) => {
    town.do(sam.userId, 'addTrip', { ...schoolRun(id, childIds), time: ['07:30', '07:45'][index]! })
    return rideIds(occurrenceOn(town.group(id), '2027-01-12'))
  })
  const clash = () =>
    firstClash(
      agendaOf(
        groupIds.map((id) => town.group(id)),
        sam.userId,
      ),
      town.now,
    )?.map(({ ride }) => ride.id)

  town.do(sam.userId, 'takeRide', rides[0]!)
  expect(clash()).toBeUndefined()
  town.do(sam.userId, 'takeRide', { ...rides[1]!, despiteClash: true })
  expect(clash()).toEqual(rides.map(({ rideId }) => rideId))
  town.do(sam.userId, 'cancelOccurrence', rides[0]!)
  expect(clash()).toBeUndefined()
})
