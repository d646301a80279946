import { expect, test } from 'vitest'
import { line, paragraph } from './fields'

test('text keeps its emoji, and loses what no database can store', () => {
  for (const rule of [line(20, ''), paragraph(20)])
    expect(rule.parse('Ann 🚗\ud83d\0')).toBe('Ann 🚗')
})
