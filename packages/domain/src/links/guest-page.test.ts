import { expect, test } from 'vitest'
import { childName } from '../groups'
import { carpool, occurrenceOn, rideIds, schoolRun, TEAM } from '../testing'
import { guestPageOf, hashLinkToken, openLink } from '.'

test('on a trip of several cars a link shows one car, and a follower goes with the child', () => {
  const { town, groupId, parents, childIds } = carpool(TEAM.length, TEAM)
  const [sam, priya] = parents
  const date = '2027-01-16'
  town.do(sam.userId, 'addTrip', { ...schoolRun(groupId, childIds), date, repeat: null })
  const trip = () => occurrenceOn(town.group(groupId), date)
  const send = (parent, command, car) =>
    town.do(parent.userId, command, {
      ...parent,
      ...rideIds(trip(), car),
      tokenHash: hashLinkToken(command),
      guestName: 'June',
    })
  function shown(command) {
    const world = town.world({ kind: 'link', tokenHash: hashLinkToken(command) })
    const { group, sheet } = guestPageOf(openLink(world))
    const [{ rides, riders }] = Object.values(group.occurrences)
    return {
      cars: rides.map(({ id }) => trip().rides.findIndex((it) => it.id === id)),
      children: riders.map(({ childId }) => childName(group, childId)),
      doors: JSON.stringify(sheet.places)
        .match(/\d+(?= Team Road)/g)
        .sort(),
    }
  }

  send(sam, 'sendDriverLink', 0)
  for (const car of [1, 2, 3]) town.do(parents[3 * car].userId, 'takeRide', rideIds(trip(), car))
  send(priya, 'sendFollowLink', 0)
  expect(shown('sendDriverLink')).toEqual({
    cars: [0],
    children: ['Ann', 'Ben', 'Cleo'],
    doors: ['1', '2', '3'],
  })
  town.do(sam.userId, 'moveRider', { ...rideIds(trip(), 1), childId: priya.childIds[0] })
  expect(shown('sendFollowLink')).toEqual({ cars: [1], children: ['Ben'], doors: ['2'] })
  expect(shown('sendDriverLink').doors).not.toContain('2')
})
