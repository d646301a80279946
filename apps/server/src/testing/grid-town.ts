import { open } from 'node:fs/promises'
import { deflateSync } from 'node:zlib'
import { seededRandom } from '@carpool/domain'
import { PbfWriter } from 'pbf'

// Writes a made-up town as an OpenStreetMap extract, by the PBF format's field numbers.

const SPACING_DEGREES = 0.002
const NODES_PER_BLOCK = 5000
const ORIGIN = { lat: 40.698, lng: -73.706 }

interface Item {
  id: number
  tags: Record<string, string>
}
type Node = Item & { lat: number; lng: number }
type Way = Item & { refs: number[] }

function message(write: (pbf: PbfWriter) => void): Uint8Array {
  const pbf = new PbfWriter()
  write(pbf)
  return pbf.finish()
}

function framed(type: string, content: Uint8Array): Buffer {
  const blob = message((pbf) => {
    pbf.writeVarintField(2, content.length)
    pbf.writeBytesField(3, deflateSync(content))
  })
  const header = message((pbf) => {
    pbf.writeStringField(1, type)
    pbf.writeVarintField(3, blob.length)
  })
  return Buffer.concat([Buffer.from([0, 0, 0, header.length]), header, blob])
}

const deltas = (values: number[]): number[] =>
  values.map((value, index) => value - (values[index - 1] ?? 0))

function block(nodes: Node[], ways: Way[]): Buffer {
  const strings = new Map([['', 0]])
  const indexOf = (text: string): number =>
    strings.get(text) ?? strings.set(text, strings.size).size - 1
  const dense = message((pbf) => {
    pbf.writePackedSVarint(1, deltas(nodes.map(({ id }) => id)))
    pbf.writePackedSVarint(8, deltas(nodes.map(({ lat }) => Math.round(lat * 1e7))))
    pbf.writePackedSVarint(9, deltas(nodes.map(({ lng }) => Math.round(lng * 1e7))))
    pbf.writePackedVarint(
      10,
      nodes.flatMap(({ tags }) => [...Object.entries(tags).flat().map(indexOf), 0]),
    )
  })
  const encodeWay = ({ id, tags, refs }: Way): Uint8Array =>
    message((pbf) => {
      pbf.writeVarintField(1, id)
      pbf.writePackedVarint(2, Object.keys(tags).map(indexOf))
      pbf.writePackedVarint(3, Object.values(tags).map(indexOf))
      pbf.writePackedSVarint(8, deltas(refs))
    })
  const group = message((pbf) => {
    if (nodes.length > 0) pbf.writeBytesField(2, dense)
    for (const way of ways) pbf.writeBytesField(3, encodeWay(way))
  })
  const table = message((pbf) => {
    for (const text of strings.keys()) pbf.writeStringField(1, text)
  })
  return framed(
    'OSMData',
    message((pbf) => {
      pbf.writeBytesField(1, table)
      pbf.writeBytesField(2, group)
    }),
  )
}

const ordinal = (number: number): string =>
  number + ((Math.floor(number / 10) % 10 !== 1 && ['', 'st', 'nd', 'rd'][number % 10]) || 'th')

/** Gridton: avenues run east and streets north, with an address at each corner and one school. Scattered nodes add bulk, and every eighth is a home. */
export async function writeGridTown(
  path: string,
  { avenues = 30, streets = 8, scatteredNodes = 0 } = {},
): Promise<void> {
  const file = await open(path, 'w')
  const count = (length: number): number[] => Array.from({ length }, (_, index) => index)
  const idOf = (avenue: number, street: number): number => 1 + avenue * streets + street
  await file.write(
    framed(
      'OSMHeader',
      message((pbf) => ['OsmSchema-V0.6', 'DenseNodes'].map((it) => pbf.writeStringField(4, it))),
    ),
  )

  for (const avenue of count(avenues)) {
    const corners = count(streets).map((street): Node => {
      const address = {
        'addr:housenumber': `${2 * street + 2}`,
        'addr:street': `${ordinal(avenue + 1)} Avenue`,
        'addr:city': 'Gridton',
      }
      const school = avenue === 26 &&
        street === 1 && { amenity: 'school', name: 'Gridton Primary School' }
      const tags = { ...address, ...school }
      return {
        id: idOf(avenue, street),
        lat: ORIGIN.lat + avenue * SPACING_DEGREES,
        lng: ORIGIN.lng + street * SPACING_DEGREES,
        tags,
      }
    })
    await file.write(block(corners, []))
  }
  const random = seededRandom(1)
  for (let first = 0; first < scatteredNodes; first += NODES_PER_BLOCK) {
    const scattered = count(NODES_PER_BLOCK).map((index): Node => {
      const home = {
        'addr:housenumber': `${index}`,
        'addr:street': `Block ${first / NODES_PER_BLOCK} Road`,
      }
      const id = 1 + avenues * streets + first + index
      return {
        id,
        lat: ORIGIN.lat + random() / 10,
        lng: ORIGIN.lng + random() / 10,
        tags: index % 8 === 0 ? home : {},
      }
    })
    await file.write(block(scattered, []))
  }
  const road = (id: number, name: string, refs: number[]): Buffer =>
    block([], [{ id, refs, tags: { highway: 'residential', name } }])
  for (const avenue of count(avenues))
    await file.write(
      road(
        1 + avenue,
        `${ordinal(avenue + 1)} Avenue`,
        count(streets).map((street) => idOf(avenue, street)),
      ),
    )
  for (const street of count(streets))
    await file.write(
      road(
        1 + avenues + street,
        `${ordinal(street + 1)} Street`,
        count(avenues).map((avenue) => idOf(avenue, street)),
      ),
    )
  await file.close()
}
