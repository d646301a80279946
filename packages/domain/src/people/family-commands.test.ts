import { expect, test } from 'vitest'
import { HOUSEHOLDS, schoolWeek } from '../testing'

test("a home put on another continent by mistake does not end the group's coming rides", () => {
  const { town, parents, on } = schoolWeek(2, { timeIs: 'arrive' })
  const [, { userId, familyId }] = parents
  const { home } = HOUSEHOLDS[1]
  const { plan } = on('01-12').rides[0]
  for (const lng of [-home.lng, home.lng])
    town.do(userId, 'editFamily', { familyId, home: { ...home, lng } })
  expect(on('01-12').rides[0].plan).toEqual(plan)
})
