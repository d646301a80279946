import fc from 'fast-check'
import Fraction from 'fraction.js'
import { describe, expect, test } from 'vitest'
import { referenceJson } from '../../../../bench/reference'
import { schoolWeek } from '../testing'
import { addToTallies, deficitOf, EMPTY_TALLY, sharesOf, suggestedFamily } from '.'

const sum = (values) => values.reduce((total, value) => total + value, 0)

test('while membership is unchanged, a fair share is children over all children, times all drives', () => {
  fc.assert(
    fc.property(
      fc.array(fc.integer({ min: 1, max: 4 }), { minLength: 1, maxLength: 12 }),
      fc.array(fc.nat(11), { minLength: 1, maxLength: 60 }),
      (children, turns) => {
        const entries = turns.map((turn, at) => ({
          at,
          weights: { ...children },
          drives: [{ familyId: `${turn % children.length}`, ridersCarried: 1 }],
        }))
        const tallies = addToTallies(addToTallies({}, entries.slice(0, 10)), entries.slice(10))
        children.forEach((count, family) => {
          expect(tallies[family].fairShare).toBe(
            new Fraction(count * turns.length, sum(children)).toFraction(),
          )
        })
      },
    ),
    { seed: 5, numRuns: 100 },
  )
})

test('with two cars, no family owes more than one of them', () => {
  const shares = sharesOf({ big: 5, small: 1, middle: 2 }, 2)
  expect(Object.fromEntries([...shares].map(([id, share]) => [id, share.toFraction()]))).toEqual({
    big: '1',
    middle: '2/3',
    small: '1/3',
  })
})

test('a tie goes to whoever drove longest ago, never being longest, and then to the first to join', () => {
  const family = (familyId, lastDroveAt) => ({
    familyId,
    canBeAsked: true,
    tally: { ...EMPTY_TALLY, lastDroveAt },
  })
  expect(suggestedFamily([family('a', 9), family('b', 5)]).familyId).toBe('b')
  expect(suggestedFamily([family('a', 0), family('b', null), family('c', null)]).familyId).toBe('b')
})

const [reference] = referenceJson('fairness', 'examples')

describe.skipIf(!reference)('histories with known standings', () => {
  test.for(reference?.examples ?? [{ id: 'none' }])(
    '$id',
    ({ families, history, nextRiders, expected }) => {
      const entries = history.flatMap(({ status, drivers, riders, absent = {}, carLoads }, at) => {
        const carried = sum(Object.values(riders)) - sum(Object.values(absent))
        const drives = drivers.map((familyId, car) => ({
          familyId,
          ridersCarried: carLoads?.[car] ?? carried,
        }))
        return status === 'completed' ? [{ at, weights: riders, drives }] : []
      })
      const tallies = addToTallies({}, entries)
      const standings = families.map(({ id, former, childrenInGroup }) => ({
        familyId: id,
        tally: tallies[id] ?? EMPTY_TALLY,
        canBeAsked: !former && childrenInGroup > 0,
      }))
      const row = ({ familyId, tally }) => [
        familyId,
        {
          drivesCompleted: tally.drives,
          ridersCarried: tally.ridersCarried,
          fairShare: tally.fairShare,
          deficit: deficitOf(tally).toFraction(),
        },
      ]
      expect({
        families: Object.fromEntries(standings.map(row)),
        suggested:
          suggestedFamily(standings, nextRiders && Object.keys(nextRiders))?.familyId ?? null,
      }).toEqual(expected)
    },
  )
})

test('a child cannot stay on a repeating trip and stop counting toward the driving', () => {
  const { town, groupId, seriesId, parents } = schoolWeek(2)
  const { userId, childIds } = parents[1]
  const child = { groupId, childId: childIds[0] }
  const stop = () => town.try(userId, 'editGroupChild', { ...child, regular: false })
  expect(stop().code).toBe('rides_regularly')
  town.do(userId, 'setSeriesRider', { ...child, seriesId, weekdays: [] })
  expect(stop().code).toBeUndefined()
})
