import { expect, test } from 'vitest'
import { schoolWeek } from '../testing'
import { calendarEventsFor, occurrenceIdIn } from '.'

test("an event is found by its notes, even if the group's name looks like their mark", () => {
  const { town, groupId, parents, group } = schoolWeek()
  const [{ userId }] = parents
  town.do(userId, 'editGroup', { groupId, name: `Carpool ride ${groupId} for x` })
  const [{ notes, occurrenceId }] = calendarEventsFor([group()], userId)
  expect(occurrenceIdIn(notes, userId)).toBe(occurrenceId)
})
