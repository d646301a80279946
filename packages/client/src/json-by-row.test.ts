import fc from 'fast-check'
import { expect, test } from 'vitest'
import { jsonByRow } from './json-by-row'

test('it writes what JSON.stringify does, also when some rows have been written before', () => {
  const rows = fc.dictionary(fc.string(), fc.option(fc.jsonValue(), { nil: undefined }))
  const agrees = fc.property(rows, rows, fc.nat(3), (old, changed, depth) => {
    for (const value of [{ rows: old }, { rows: { ...old, ...changed } }])
      expect(jsonByRow(value, depth)).toBe(JSON.stringify(value))
  })
  fc.assert(agrees, { seed: 1 })
})
