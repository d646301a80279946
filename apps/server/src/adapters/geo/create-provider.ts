import { existsSync } from 'node:fs'
import { join } from 'node:path'
import {
  type PlaceMatch,
  type Point,
  pointKey,
  straightLineMatrix,
  type TravelMode,
} from '@carpool/domain'
import { LRUCache } from 'lru-cache'
import type { Config } from '../../config'
import { GAZETTEER_FILE } from '../../dist-paths'
import { currentImport, INDEX_FILE, TILES_FOLDER } from './geo-folder'
import { searchPhoton } from './photon'
import { PlaceIndex } from './place-index-store'
import { type Roads, type RoutingProvider, withDeadline } from './provider'
import { searchPlaces } from './search-places'
import { valhallaAt, valhallaRoads } from './valhalla'
import { valhallaFolder, valhallaIn } from './valhalla-local'

type GeoSettings = Pick<Config, 'DATA_DIR' | 'VALHALLA_URL' | 'PHOTON_URL'>

const LOOK_FOR_IMPORT_MS = 2000

interface Sources {
  folder: string | undefined
  indexes: PlaceIndex[]
  roads: Roads | undefined
}

function openSources(settings: GeoSettings, folder: string | undefined): Sources {
  const files = [folder && join(folder, INDEX_FILE), GAZETTEER_FILE]
  const indexes = files.flatMap((file) => (file && existsSync(file) ? [new PlaceIndex(file)] : []))
  const tiles = folder && join(folder, TILES_FOLDER)
  const local = tiles && existsSync(tiles) && valhallaFolder() ? valhallaIn(tiles) : undefined
  const call = settings.VALHALLA_URL ? valhallaAt(settings.VALHALLA_URL) : local
  return { folder, indexes, roads: call && valhallaRoads(call) }
}

/** The bundled gazetteer and straight lines, bettered by whatever the operator has imported or named. */
class ConfiguredProvider implements RoutingProvider {
  private readonly paths = new LRUCache<string, Point[]>({
    maxSize: 200_000,
    sizeCalculation: (path) => 1 + path.length,
  })
  private opened: Sources | undefined
  private lookedAt = 0

  constructor(private readonly settings: GeoSettings) {}

  get hasRoads(): boolean {
    return this.sources().roads !== undefined
  }

  async search(text: string, near?: Point): Promise<PlaceMatch[]> {
    const { PHOTON_URL } = this.settings
    const remote = PHOTON_URL ? await searchPhoton(PHOTON_URL, text, near).catch(() => []) : []
    return remote.length > 0 ? remote : searchPlaces(this.sources().indexes, text, near)
  }

  async matrix(points: Point[], mode: TravelMode): Promise<number[][]> {
    return this.sources().roads?.matrix(points, mode) ?? straightLineMatrix(points, mode)
  }

  async path(points: Point[], mode: TravelMode): Promise<Point[] | null> {
    const { roads } = this.sources()
    const key = `${mode} ${points.map(pointKey)}`
    const path =
      this.paths.get(key) ?? (roads ? await withDeadline(roads.path(points, mode)) : null)
    if (path) this.paths.set(key, path)
    return path
  }

  close(): void {
    for (const index of this.opened?.indexes ?? []) index.close()
    this.opened = undefined
  }

  /** A running server picks up a new import by itself. */
  private sources(): Sources {
    if (this.opened && Date.now() - this.lookedAt < LOOK_FOR_IMPORT_MS) return this.opened
    this.lookedAt = Date.now()
    const folder = currentImport(this.settings.DATA_DIR)
    if (this.opened?.folder !== folder) this.close()
    this.opened ??= openSources(this.settings, folder)
    return this.opened
  }
}

export function createRoutingProvider(settings: GeoSettings): RoutingProvider {
  return new ConfiguredProvider(settings)
}
