import fc from 'fast-check'
import { expect, test } from 'vitest'
import { multiCases, percentOver, problemOf, seatedSeconds } from '../../../../bench/route-cases'
import { seatRiders } from '.'

const problems = fc
  .tuple(
    fc.array(fc.integer({ min: 1, max: 5 }), { minLength: 1, maxLength: 3 }),
    fc.array(fc.integer({ min: 1, max: 3 }), { maxLength: 6 }),
    fc.array(fc.nat(900), { minLength: 100, maxLength: 100 }),
  )
  .map(([seats, parties, cells]) => {
    const points = [...Array(seats.length + parties.length + 1).keys()]
    return {
      seconds: points.map((from) => points.map((to) => cells[from * 10 + to])),
      cars: seats.map((count, start) => ({ start, seats: count })),
      stops: parties.map((riders, index) => ({ point: seats.length + index, riders })),
      end: points.length - 1,
    }
  })

test('each stop is in one car or unseated, no car is over its seats, and the answer never varies', () => {
  fc.assert(
    fc.property(problems, (problem) => {
      const { routes, unseated } = seatRiders(problem)
      const visited = routes.flatMap((route) => route.slice(1, -1))
      expect([...visited, ...unseated].sort()).toEqual(problem.stops.map(({ point }) => point))
      routes.forEach((route, car) => {
        const aboard = problem.stops.filter(({ point }) => route.includes(point))
        const riders = aboard.reduce((sum, stop) => sum + stop.riders, 0)
        expect(riders).toBeLessThanOrEqual(problem.cars[car].seats)
        expect([route[0], route.at(-1)]).toEqual([car, problem.end])
      })
      expect(seatRiders(problem)).toEqual({ routes, unseated })
    }),
    { seed: 1, numRuns: 60 },
  )
})

const alongALine = (count) =>
  [...Array(count).keys()].map((from, _, all) => all.map((to) => 60 * Math.abs(from - to)))

test('a child changes car to make room for siblings, but never for a shorter drive', () => {
  const cars = [0, 3].map((start) => ({ start, seats: 2 }))
  const seated = [
    { point: 4, riders: 1, previousCar: 0 },
    { point: 1, riders: 1, previousCar: 1 },
  ]
  const seat = (stops) => seatRiders({ seconds: alongALine(7), cars, stops, end: 6 }).routes
  expect(seat(seated).map(String)).toEqual(['0,4,6', '3,1,6'])
  expect(seat([...seated, { point: 5, riders: 2 }]).map(String)).toEqual(['0,1,4,6', '3,5,6'])
})

test('a walk has room for everyone', () => {
  const cars = [{ start: 0, seats: Number.POSITIVE_INFINITY }]
  const stops = [2, 1].map((point) => ({ point, riders: 20 }))
  expect(seatRiders({ seconds: alongALine(4), cars, stops, end: 3 }).routes).toEqual([[0, 1, 2, 3]])
})

test.skipIf(multiCases.length === 0)('on real roads it is within 0.5% of the optimum', () => {
  expect(multiCases.flatMap((it) => seatRiders(problemOf(it)).unseated)).toEqual([])
  expect(percentOver(seatedSeconds)).toBeLessThan(0.5)
})
