import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { afterAll, expect, test } from 'vitest'
import { PlaceIndex, PlaceIndexWriter } from './place-index-store'
import { searchPlaces } from './search-places'

const HERE = { lat: 47.1, lng: 9.5 }
const folder = mkdtempSync(join(tmpdir(), 'carpool-search-'))
const writer = new PlaceIndexWriter(join(folder, 'places.db'))
for (let town = 0; town < 1100; town++) {
  for (const street of ['Oak Street', 'Hill Road'])
    writer.addAddress('1', street, '', '', { lat: town / 25, lng: 0 })
}
writer.addAddress('5', 'Oak Hill Terrace', '', '', HERE)
writer.addAddress('12', 'Landstrasse', 'Eschen', '', HERE)
writer.addAddress('12', 'Landstrasse', 'Mauren', '', { ...HERE, lng: 9.505 })
writer.addAddress('93-07', '217th Lane', '', '', HERE)
writer.addAddress('93-07', '217th Street', '', '', HERE)
writer.addAddress('222-10', '93rd Road', '', '', HERE)
writer.addAddress('93-22', '210th Place', '', '', HERE)
writer.addName('place', 'Public School 118', '', HERE)
writer.addName('town', 'Marseille 12', 'France', HERE, 60_000)
writer.finish()
const index = new PlaceIndex(join(folder, 'places.db'))
afterAll(() => {
  index.close()
  rmSync(folder, { recursive: true })
})

const first = (text, near) => searchPlaces([index], text, near)[0]

test.each([
  ['93-7 217St.', '93-07 217th Street'],
  ['93-22 210th', '93-22 210th Place'],
  ['P.S. 118', 'Public School 118'],
  ['Landstr12 Eschen', 'Landstrasse 12, Eschen'],
  ['Landstraße Nr. 12, Mauren', 'Landstrasse 12, Mauren'],
  ['5 oak hill ter', '5 Oak Hill Terrace'],
  ['Marsielle', 'Marseille 12, France'],
  ['Marseile', 'Marseille 12, France'],
  ['Lamdstrasse 12 Mauren', 'Landstrasse 12, Mauren'],
  ['Lanndstr. 12 Eschen', 'Landstrasse 12, Eschen'],
])('"%s" finds %s', (text, label) => {
  expect(first(text).label).toBe(label)
})

test.each(['12', '12 Landstr', '118 Landstr', '217 Landstr'])(
  'the house number in "%s" finds no name that happens to hold that number',
  (text) => {
    const labels = searchPlaces([index], text).map(({ label }) => label)
    expect(labels.filter((label) => !label.includes('Landstrasse'))).toEqual([])
  },
)

test('a street that is written as one word stays first as each letter is typed', () => {
  for (let typed = '12 Lan'.length; typed <= '12 Landstrasse'.length; typed++)
    expect(first('12 Landstrasse'.slice(0, typed))?.label).toContain('Landstrasse 12')
})

test('of over a thousand homes with one address, the nearest is first', () => {
  expect(first('1 oak st', { lat: 43.96, lng: 0 }).lat).toBe(43.96)
})
