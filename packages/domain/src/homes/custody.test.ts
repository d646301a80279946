import { describe, expect, test } from 'vitest'
import type { Custody, CustodyPattern } from '../model'
import { daysFrom } from '../time'
import { homeAt, homeOn } from './custody'

function custody(pattern: Partial<CustodyPattern>, overrides = {}): Custody {
  return {
    id: 'c',
    firstFamilyId: 'A',
    secondFamilyId: 'B',
    homes: ['A', 'B'].map((it) => ({ familyId: it, childId: it, name: it })),
    overrides,
    pattern: {
      kind: 'weekdays',
      familyId: 'A',
      weekdays: [1, 2],
      startDate: '2027-01-11',
      changeover: '12:00',
      ...pattern,
    },
  }
}

const nights = (it: Custody, from: string, count: number) =>
  daysFrom(from, count)
    .map((date) => homeOn(it, date).name)
    .join('')

describe('whose night it is', () => {
  test('by weekday', () => {
    expect(nights(custody({}), '2027-01-11', 9)).toBe('AABBBBBAA')
  })

  test('by alternate weeks, before the start date as after it', () => {
    const weeks = custody({ kind: 'alternate_weeks' })
    expect(nights(weeks, '2026-12-28', 29)).toBe('AAAAAAABBBBBBBAAAAAAABBBBBBBA')
  })

  test('2-2-3 turns round in its second week, and across a change of the clocks', () => {
    const pattern = custody({ kind: 'two_two_three', familyId: 'B' })
    expect(nights(pattern, '2027-01-11', 14)).toBe('BBAABBBAABBAAA')
    expect(nights(pattern, '2027-03-08', 14)).toBe('BBAABBBAABBAAA')
  })

  test('an override moves one night only', () => {
    expect(nights(custody({}, { '2027-01-13': 'A' }), '2027-01-11', 10)).toBe('AAABBBBAAB')
  })
})

test("until the changeover a child is still with last night's home", () => {
  const at = (time: string) => homeAt(custody({}), { date: '2027-01-13', time }).name
  expect(['07:30', '11:59', '12:00', '15:10'].map(at)).toEqual(['A', 'A', 'B', 'B'])
})
