import fc from 'fast-check'
import { expect, test } from 'vitest'
import { addDays, daysBetween, instantOf, wallTimeAt, weekdayOf } from '.'

const inNewYork = (date, time) => new Date(instantOf(date, time, 'America/New_York')).toISOString()

test('a wall time keeps its place on the clock across a clock change', () => {
  expect(inNewYork('2027-03-12', '07:30')).toBe('2027-03-12T12:30:00.000Z')
  expect(inNewYork('2027-03-14', '07:30')).toBe('2027-03-14T11:30:00.000Z')
  expect(inNewYork('2027-03-15', '07:30')).toBe('2027-03-15T11:30:00.000Z')
})

test('a skipped time moves forward', () => {
  expect(inNewYork('2027-03-14', '02:30')).toBe('2027-03-14T07:30:00.000Z')
})

test('a repeated time takes the first', () => {
  expect(inNewYork('2027-11-07', '01:30')).toBe('2027-11-07T05:30:00.000Z')
})

test('reading the clock and converting back never lands later, and shows the same time', () => {
  const zones = fc.constantFrom(
    'Europe/London',
    'Australia/Lord_Howe',
    'Asia/Kathmandu',
    'America/Santiago',
  )
  const minutes = fc.integer({ min: 29_000_000, max: 32_000_000 })
  fc.assert(
    fc.property(zones, minutes, (zone, minute) => {
      const wall = wallTimeAt(minute * 60_000, zone)
      const instant = instantOf(wall.date, wall.time, zone)
      expect(instant).toBeLessThanOrEqual(minute * 60_000)
      expect(wallTimeAt(instant, zone)).toEqual(wall)
    }),
    { seed: 1, numRuns: 500 },
  )
})

test('days count across months, leap days and clock changes', () => {
  expect(addDays('2028-02-28', 2)).toBe('2028-03-01')
  expect(daysBetween('2027-03-01', '2027-04-01')).toBe(31)
  expect(weekdayOf('2027-01-10')).toBe(0)
})
