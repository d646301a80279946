import { expect, test } from 'vitest'
import { addParent, carpool, familyInput, groupInput, HOUSEHOLDS, schoolRun } from '../testing'
import { LIMITS } from './limits'

const oneDay = { weekdays: [1], endDate: '2027-01-11' }

/** Each limit, how many there are to begin with, and how to add one more. */
test.each([
  [
    'familiesPerGroup',
    1,
    ({ town, groupId }, sam) => {
      const { userId, familyId } = addParent(town, HOUSEHOLDS[1])
      const { code } = town.view(sam.userId, 'groupInvite', { groupId })
      return town.try(userId, 'joinGroup', { familyId, code })
    },
  ],
  [
    'adultsPerFamily',
    1,
    ({ town }, { userId, familyId }) => {
      const code = town.do(userId, 'inviteAdult', { familyId, role: 'carer' })
      return town.try(town.signUp('Nan Ny'), 'joinFamily', { code })
    },
  ],
  [
    'childrenPerFamily',
    1,
    ({ town }, sam) => town.try(sam.userId, 'addChild', { ...sam, firstName: 'Zed' }),
  ],
  [
    'familiesPerAdult',
    1,
    ({ town }, sam) => town.try(sam.userId, 'createFamily', familyInput(HOUSEHOLDS[1])),
  ],
  [
    'groupsPerFamily',
    1,
    ({ town }, sam) => town.try(sam.userId, 'createGroup', groupInput(sam.familyId)),
  ],
  [
    'seriesPerGroup',
    0,
    ({ town, groupId }, sam) =>
      town.try(sam.userId, 'addTrip', { ...schoolRun(groupId, sam.childIds), repeat: oneDay }),
  ],
])('%s can be reached, and one more is refused with the number', (name, atFirst, addOne) => {
  const story = carpool(1)
  const [sam] = story.parents
  for (let count = atFirst; count < LIMITS[name]; count++)
    expect(addOne(story, sam)).not.toHaveProperty('refused')
  expect(addOne(story, sam).message).toContain(`at most ${LIMITS[name]} `)
})
