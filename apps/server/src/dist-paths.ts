import { fileURLToPath } from 'node:url'

// The bundle is written to dist/server/bundle, which is as deep in the package as this file is.
const inPackage = (path: string): string =>
  fileURLToPath(new URL(`../../../${path}`, import.meta.url))

export const WEB_FOLDER = inPackage('dist/web')
export const GAZETTEER_FILE = inPackage('dist/gazetteer.db')
