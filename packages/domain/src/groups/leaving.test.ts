import { expect, test } from 'vitest'
import { HOUSEHOLDS, schoolWeek } from '../testing'
import { childName } from './members'

function worksFor(town, carer, { userId, familyId }) {
  const code = town.do(userId, 'inviteAdult', { familyId, role: 'carer' })
  town.do(carer.userId, 'joinFamily', { code })
}

test("someone who stays in a group only as another family's carer does not organise it", () => {
  const { town, groupId, parents, group } = schoolWeek(3)
  const [sam, priya, tom] = parents
  for (const carer of [sam, priya]) worksFor(town, carer, tom)
  town.do(sam.userId, 'setCoOrganiser', { groupId, userId: priya.userId, organises: true })
  town.do(sam.userId, 'removeFamily', { groupId, familyId: priya.familyId })
  expect(group().info.coOrganiserIds).toEqual([])
  expect(town.try(sam.userId, 'leaveGroup', { ...sam, groupId })).toMatchObject({
    code: 'hand_over_group',
  })
})

test('a child whose family is removed on the way home keeps their stop and name while they are needed', () => {
  const { town, groupId, parents, childIds, group, ids, assign, clock } = schoolWeek(2, {
    direction: 'from',
  })
  const [sam, priya] = parents
  const ride = { ...ids('01-11', 'from'), childIds }
  const places = () => Object.values(town.view(sam.userId, 'rideSheet', ride).places)
  assign('01-11', sam, 'from')
  clock('01-11 07:30')
  town.do(sam.userId, 'startRide', ride)
  town.do(sam.userId, 'markRiders', { ...ride, mark: 'picked_up' })
  town.do(sam.userId, 'removeFamily', { groupId, familyId: priya.familyId })
  expect(places()).toContainEqual(HOUSEHOLDS[1].home)
  expect(childName(group(), priya.childIds[0])).toBe('Ben')
  town.do(sam.userId, 'markRiders', { ...ride, mark: 'dropped_off' })
  expect(places()).not.toContainEqual(HOUSEHOLDS[1].home)
  town.do(sam.userId, 'endRide', ride)
  expect(JSON.stringify(group())).not.toContain('Ben')
})
