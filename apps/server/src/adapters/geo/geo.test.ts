import { mkdtempSync, readdirSync, readFileSync, rmSync, utimesSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { distanceMetres } from '@carpool/domain'
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest'
import { referenceFiles } from '../../../../../bench/reference'
import { singleCases } from '../../../../../bench/route-cases'
import { typedAddresses } from '../../../../../bench/typed-addresses'
import { writeGridTown } from '../../testing/grid-town'
import { startLoopback } from '../../testing/loopback'
import { mondayRide } from '../../testing/stories'
import { createRoutingProvider } from '.'
import { currentImport } from './geo-folder'
import { importRegion } from './import-region'
import { valhallaIn } from './valhalla-local'

const QUIETLY = { onBytes() {}, onRoads() {} }
const CORNERS = [
  { lat: 40.7, lng: -73.706 },
  { lat: 40.71, lng: -73.696 },
]
const folder = mkdtempSync(join(tmpdir(), 'carpool-geo-'))
const extract = join(folder, 'town.osm.pbf')
afterAll(() => rmSync(folder, { recursive: true }))

function provider(settings = {}) {
  const routing = createRoutingProvider({ DATA_DIR: folder, ...settings })
  onTestFinished(() => routing.close())
  return routing
}
const first = async (text, near) => (await provider().search(text, near))[0]
const planOf = (sam, ride) => sam.group.occurrences[ride.occurrenceId].rides[0].plan

beforeAll(async () => {
  await writeGridTown(extract)
  await importRegion(extract, folder, QUIETLY)
})

test.each([
  '12 9th Avenue',
  '12 9 ave',
  '9TH AVE. 12',
  '12 ninth avénue, Gridton 11427',
  '12 9th aven',
  'Apt 4B, No. 12 9th Ave',
  'The Lees, 12 9th Avenue #3',
])('"%s" finds the home', async (text) => {
  expect(await first(text)).toEqual({
    kind: 'address',
    label: '12 9th Avenue, Gridton',
    lat: 40.714,
    lng: -73.696,
  })
})

test('an unknown number falls back to its street, and towns come nearest first', async () => {
  expect(await first('999 9th ave')).toMatchObject({
    kind: 'street',
    label: expect.stringContaining('9th Avenue'),
  })
  expect(await first('paris')).toMatchObject({ kind: 'town', label: 'Paris, France' })
  expect(await first('paris', { lat: 33.6, lng: -95.5 })).toMatchObject({ label: 'Paris, TX, USA' })
  for (const text of ['', '"\'%*', 'constructor __proto__'])
    expect((await provider().search(text)).length).toBeLessThanOrEqual(8)
})

test('times and paths follow the roads, and a point off the map is refused', async () => {
  const routing = provider()
  const [[, driving]] = await routing.matrix(CORNERS, 'car')
  const [[, walking]] = await routing.matrix(CORNERS, 'foot')
  expect(walking).toBeGreaterThan(3 * driving)
  const path = await routing.path(CORNERS, 'car')
  const metres = path
    .slice(1)
    .reduce((sum, point, index) => sum + distanceMetres(path[index], point), 0)
  expect(metres / distanceMetres(...CORNERS)).toBeCloseTo(1.4, 1)
  await expect(routing.matrix([CORNERS[0], { lat: 40.8, lng: -73.7 }], 'car')).rejects.toThrow()
})

test.each([
  ['is not an OpenStreetMap extract', () => '<?xml version="1.0"?><osm/>'],
  ['is not an OpenStreetMap extract', () => ''],
  ['is cut off or damaged', () => readFileSync(extract).subarray(0, -10)],
  // Valhalla aborts when ids are out of order.
  ['could not be built', () => Buffer.concat([readFileSync(extract), readFileSync(extract)])],
])('a file that %s is refused, and the old data goes on working', async (reason, bytes) => {
  const file = join(folder, 'bad.osm.pbf')
  writeFileSync(file, bytes())
  utimesSync(mkdtempSync(join(folder, 'geo/import-interrupted')), 0, 0)
  await expect(importRegion(file, folder, QUIETLY)).rejects.toThrow(reason)
  expect((await first('12 9 ave')).kind).toBe('address')
  expect(readdirSync(join(folder, 'geo'))).toHaveLength(2)
})

test('a Valhalla at a URL gives rides their road times, asked for once', async () => {
  const valhalla = valhallaIn(join(currentImport(folder), 'tiles'))
  const asked = []
  const { url } = await startLoopback(async (request, body) => ({
    json: await valhalla(request.url.slice(1), asked[asked.push(JSON.parse(body)) - 1]),
  }))
  const {
    server,
    parents: [sam],
    ride,
  } = await mondayRide(2, { settings: { VALHALLA_URL: url } })
  await server.advanceTo(server.clock.now())
  expect(planOf(sam, ride)).toMatchObject({ times: 'roads', order: 'shortest' })
  expect(asked.length).toBeLessThanOrEqual(2)
})

test.each([
  ['refuses', () => ({ status: 400 })],
  [
    'has no route for a pair',
    (_, body) => ({
      json: {
        sources_to_targets: JSON.parse(body).sources.map((_, __, all) =>
          all.map(() => ({ time: null })),
        ),
      },
    }),
  ],
  ['stays silent', () => new Promise(() => {})],
])(
  'when the router %s, commands go on and the order falls back to straight lines',
  async (_, answer) => {
    const { url } = await startLoopback(answer)
    const {
      server,
      parents: [sam],
      ride,
    } = await mondayRide(2, { settings: { VALHALLA_URL: url } })
    expect(planOf(sam, ride).stops).toHaveLength(3)
    await server.advanceTo(server.clock.now())
    expect(planOf(sam, ride)).toMatchObject({ times: 'fallback', order: 'approximate' })
  },
)

test('Photon is asked with only a rough position, and our own index stands in when it fails', async () => {
  const asked = []
  const features = [
    {
      geometry: { coordinates: [9.52, 47.14] },
      properties: { housenumber: '3', street: 'Äulestrasse', city: 'Vaduz', type: 'house' },
    },
  ]
  const { url } = await startLoopback((request) =>
    asked.push(request.url) === 1 ? { json: { features } } : { status: 503 },
  )
  const routing = provider({ PHOTON_URL: url })
  expect(await routing.search('a&b', { lat: 47.14159, lng: 9.52153 })).toEqual([
    { kind: 'address', label: '3 Äulestrasse, Vaduz', lat: 47.14, lng: 9.52 },
  ])
  expect(asked).toEqual(['/api?q=a%26b&limit=8&lat=47.14&lon=9.52'])
  expect((await routing.search('12 9 ave'))[0].label).toBe('12 9th Avenue, Gridton')
})

const extracts = referenceFiles('osm')

describe.skipIf(extracts.length === 0)('on real extracts', () => {
  test.for(extracts.length > 0 ? extracts : [''])(
    '%s: the right home is first for 95 in 100, and road times match the recorded ones',
    { timeout: 120_000 },
    async (file) => {
      const DATA_DIR = mkdtempSync(join(folder, 'real-'))
      await importRegion(file, DATA_DIR, QUIETLY)
      const routing = provider({ DATA_DIR })
      const typed = await typedAddresses(file, 300, 1)
      const wrong = []
      for (const { text, near, isRight } of typed)
        if (!isRight((await routing.search(text, near))[0])) wrong.push(text)
      expect(wrong.length, wrong.join(' | ')).toBeLessThanOrEqual(typed.length * 0.05)

      const { points, mode, matrixSeconds } = singleCases.find(
        (it) => file.endsWith(it.extract) && it.mode === 'car',
      )
      const total = (matrix) => matrix.flat().reduce((sum, cell) => sum + cell)
      expect(total(await routing.matrix(points, mode)) / total(matrixSeconds)).toBeCloseTo(1, 1)
    },
  )
})
