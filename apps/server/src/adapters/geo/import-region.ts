import { mkdirSync, mkdtempSync, rmSync } from 'node:fs'
import { basename, join } from 'node:path'
import { OperatorError } from '../../config'
import {
  currentImport,
  geoRoot,
  IMPORT_PREFIX,
  INDEX_FILE,
  removeAbandonedImports,
  switchToImport,
  TILES_FOLDER,
} from './geo-folder'
import { type OsmItem, readOsmFile } from './osm-file'
import { OsmPoints } from './osm-point-store'
import { PlaceIndexWriter } from './place-index-store'
import { buildRoadTiles } from './valhalla-local'

const DESTINATIONS: Record<string, string[]> = {
  amenity: [
    'school',
    'kindergarten',
    'college',
    'childcare',
    'music_school',
    'library',
    'community_centre',
    'place_of_worship',
  ],
  leisure: [
    'park',
    'playground',
    'pitch',
    'sports_centre',
    'sports_hall',
    'stadium',
    'swimming_pool',
    'ice_rink',
    'recreation_ground',
  ],
  landuse: ['recreation_ground'],
  building: ['school'],
}

function index(item: OsmItem, points: OsmPoints, writer: PlaceIndexWriter): void {
  const { tags } = item
  if (!tags) return
  const {
    name,
    'addr:housenumber': numbers,
    'addr:city': town = '',
    'addr:postcode': postcode = '',
  } = tags
  const street = tags['addr:street'] ?? tags['addr:place']
  const isDestination =
    name && Object.entries(DESTINATIONS).some(([key, values]) => values.includes(tags[key] ?? ''))
  const isStreet = name && item.type === 'way' && tags.highway
  const point = (numbers && street) || isDestination || isStreet ? points.pointOf(item) : undefined
  if (!point) return
  if (street)
    for (const number of numbers?.split(/[;,]/) ?? [])
      writer.addAddress(number.trim(), street, town, postcode, point)
  if (name && isDestination) writer.addName('place', name, town, point)
  else if (name && isStreet) writer.addName('street', name, '', point)
}

async function buildIndex(
  file: string,
  folder: string,
  onBytes: (count: number) => void,
): Promise<PlaceIndexWriter['counts']> {
  const scratch = join(folder, 'nodes.db')
  const points = new OsmPoints(scratch)
  const writer = new PlaceIndexWriter(join(folder, INDEX_FILE))
  try {
    for await (const items of readOsmFile(file, onBytes)) {
      for (const item of items) {
        points.remember(item)
        index(item, points, writer)
      }
    }
    // An extract lists its nodes before its ways, so one cut off between blocks has no streets.
    if (writer.counts.street === 0)
      throw new OperatorError(`${file} has no streets in it. It may be cut off.`)
    writer.finish()
    return writer.counts
  } finally {
    writer.abandon()
    points.close()
    rmSync(scratch)
  }
}

export interface ImportProgress {
  onBytes(count: number): void
  onRoads(): void
}

/** Builds everything beside the data in use, and switches over only when all of it is done. */
export async function importRegion(
  file: string,
  dataDir: string,
  progress: ImportProgress,
): Promise<PlaceIndexWriter['counts'] & { roads: boolean }> {
  mkdirSync(geoRoot(dataDir), { recursive: true, mode: 0o700 })
  removeAbandonedImports(dataDir)
  const folder = mkdtempSync(join(geoRoot(dataDir), IMPORT_PREFIX))
  let unused: string | undefined = folder
  try {
    const counts = await buildIndex(file, folder, progress.onBytes)
    progress.onRoads()
    const roads = await buildRoadTiles(file, join(folder, TILES_FOLDER))
    const previous = currentImport(dataDir)
    switchToImport(dataDir, basename(folder))
    unused = previous
    return { ...counts, roads }
  } finally {
    if (unused) rmSync(unused, { recursive: true, force: true })
  }
}
