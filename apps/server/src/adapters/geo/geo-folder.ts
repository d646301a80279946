import { readdirSync, readFileSync, renameSync, rmSync, statSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { DAY_MS } from '@carpool/domain'

export const IMPORT_PREFIX = 'import-'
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

/** An import that was interrupted leaves its folder behind. A newer one may still be running. */
export function removeAbandonedImports(dataDir: string): void {
  for (const name of readdirSync(geoRoot(dataDir))) {
    const folder = join(geoRoot(dataDir), name)
    if (!name.startsWith(IMPORT_PREFIX) || folder === currentImport(dataDir)) continue
    if (statSync(folder).mtimeMs < Date.now() - DAY_MS) rmSync(folder, { recursive: true })
  }
}
