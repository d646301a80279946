import { readFileSync, renameSync, statSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'

export const INDEX_FILE = 'places.db'
export const TILES_FOLDER = 'tiles'

/** Each import has a folder of its own under this one, and a small file names the one in use. */
export const geoRoot = (dataDir: string): string => join(dataDir, 'geo')

export function currentImport(dataDir: string): string | undefined {
  const pointer = join(geoRoot(dataDir), 'current')
  return (
    statSync(pointer, { throwIfNoEntry: false }) &&
    join(geoRoot(dataDir), readFileSync(pointer, 'utf8'))
  )
}

export function switchToImport(dataDir: string, name: string): void {
  const pointer = join(geoRoot(dataDir), 'current')
  writeFileSync(`${pointer}.next`, name)
  renameSync(`${pointer}.next`, pointer)
}
