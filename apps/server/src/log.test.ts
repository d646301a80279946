import { expect, test } from 'vitest'
import { createLog } from './log'

test('an error is logged by its kind and place, without what it quotes', () => {
  const lines = []
  const err = Object.assign(new TypeError('No road to\n    at 2 Birch Road'), {
    code: '23505',
    detail: 'sam@example.com',
  })
  createLog('info', { write: (line) => lines.push(line) }).error({ err }, 'request failed')
  const logged = JSON.parse(lines[0]).err
  expect([logged.type, logged.code]).toEqual(['TypeError', '23505'])
  expect(logged.frames[0]).toContain('log.test.ts')
  expect(lines[0]).not.toMatch(/Birch|example/)
})
