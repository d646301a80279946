import { expect, test } from 'vitest'
import { straightLineSeconds } from '../places'
import { advanceTrack, EMPTY_TRACK } from '.'

const north = (metres) => ({ lat: metres / 111_320, lng: 0 })
/** Metres in ten seconds, at the speed along the road that a plan takes a car to have. */
const USUAL = 133

/** A car on a straight road with these stops, which reports every ten seconds. */
function carBoundFor(...stopMetres) {
  const stops = stopMetres.map((metres) => ({
    ...{ id: `${metres}`, point: north(metres), detour: 1, notBefore: 0, toAlert: [] },
    plannedAt: 1000 * straightLineSeconds(north(0), north(metres), 'car'),
  }))
  const ride = { mode: 'car', stops, toldLate: false }
  let [now, metres, step] = [0, 0, { track: EMPTY_TRACK }]
  const car = {
    go(reports, metresEach) {
      for (let report = 0; report < reports; report++) {
        now += 10_000
        metres += metresEach
        const fix = { ...north(metres), takenAt: now, accuracyMetres: 5, heading: null }
        step = advanceTrack(ride, step.track, { fix, sentAt: now }, now)
      }
      return car
    },
    /** The estimated time to a stop, over the planned time from here. */
    paceTo: (stop) =>
      (step.position.arrivals[stop] - now) /
      1000 /
      straightLineSeconds(north(metres), north(stop), 'car'),
    isLate: () => Boolean(step.progress?.lateMs),
  }
  return car.go(1, 0)
}

test('slow traffic stretches the way just ahead, and a far stop much less', () => {
  expect(
    carBoundFor(5000)
      .go(60, USUAL / 3)
      .paceTo(5000),
  ).toBeGreaterThan(1.5)
  expect(
    carBoundFor(50_000)
      .go(60, USUAL / 3)
      .paceTo(50_000),
  ).toBeLessThan(1.1)
})

test('neither a way round nor one long hold-up is taken for slow traffic', () => {
  expect(carBoundFor(2000).go(15, -USUAL).go(15, USUAL).paceTo(2000)).toBeCloseTo(1, 1)
  expect(carBoundFor(4000).go(10, USUAL).go(60, 0).go(5, USUAL).paceTo(4000)).toBeLessThan(1.25)
})

test('a door that was left unmarked is not driven back to, and makes nobody late', () => {
  const car = carBoundFor(0, 6000).go(30, USUAL)
  expect(car.paceTo(6000)).toBeCloseTo(1, 1)
  expect(car.isLate()).toBe(false)
})

test('a long wait at one door makes the car late for the next, with no tap', () => {
  const car = carBoundFor(0, 3000)
  expect([car.go(18, 0).isLate(), car.go(12, 0).isLate()]).toEqual([false, true])
})
