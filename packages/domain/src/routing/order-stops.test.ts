import fc from 'fast-check'
import { expect, test } from 'vitest'
import { singleCases } from '../../../../bench/route-cases'
import { legsOf, nearestNeighbourOrder, orderStops, routeSeconds } from '.'

const matrix = (min, max) =>
  fc.integer({ min, max }).chain((size) => {
    const exactly = { minLength: size, maxLength: size }
    return fc.array(fc.array(fc.nat(900), exactly), exactly)
  })
const costOf = (seconds, order) => routeSeconds(legsOf(seconds), order)
const permutations = (items) =>
  items.length < 2
    ? [items]
    : items.flatMap((item) =>
        permutations(items.filter((it) => it !== item)).map((rest) => [item, ...rest]),
      )

function expectEveryStopOnce(seconds, order) {
  expect([order[0], order.at(-1)]).toEqual([0, seconds.length - 1])
  expect([...order].sort((a, b) => a - b)).toEqual(seconds.map((_, point) => point))
}

test('a short route is as quick as the best of all its orders, whatever the times', () => {
  fc.assert(
    fc.property(matrix(2, 8), (seconds) => {
      const { order, exact } = orderStops(seconds)
      const stops = seconds.map((_, point) => point).slice(1, -1)
      expectEveryStopOnce(seconds, order)
      expect([exact, costOf(seconds, order)]).toEqual([
        true,
        Math.min(
          ...permutations(stops).map((it) => costOf(seconds, [0, ...it, seconds.length - 1])),
        ),
      ])
    }),
    { seed: 1, numRuns: 100 },
  )
})

test('a long route says that it is not proven, and is never worse than going to the nearest stop', () => {
  fc.assert(
    fc.property(matrix(15, 30), (seconds) => {
      const { order, exact } = orderStops(seconds)
      expectEveryStopOnce(seconds, order)
      expect(exact).toBe(false)
      expect(costOf(seconds, order)).toBeLessThanOrEqual(
        costOf(seconds, nearestNeighbourOrder(seconds)),
      )
    }),
    { seed: 2, numRuns: 20 },
  )
})

test.skipIf(singleCases.length === 0)(
  'on real roads it is optimal up to 12 stops, and within 0.3% on average above',
  () => {
    const excess = ({ matrixSeconds, optimalSeconds }) =>
      costOf(matrixSeconds, orderStops(matrixSeconds).order) / optimalSeconds - 1
    expect(new Set(singleCases.filter(({ pickups }) => pickups <= 12).map(excess))).toEqual(
      new Set([0]),
    )
    const long = singleCases.filter(({ pickups }) => pickups > 12).map(excess)
    expect(long.reduce((sum, it) => sum + it) / long.length).toBeLessThan(0.003)
  },
)
