import { statSync } from 'node:fs'
import { resolve } from 'node:path'
import { pointFromText } from '@carpool/domain'
import progress from 'cli-progress'
import { createRoutingProvider } from '../adapters/geo'
import { importRegion } from '../adapters/geo/import-region'
import { OperatorError, readConfig } from '../config'

export async function geoImport(file: string): Promise<void> {
  const stats = statSync(file, { throwIfNoEntry: false })
  if (!stats?.isFile()) throw new OperatorError(`There is no file called ${file}.`)
  const bar = new progress.SingleBar(
    { format: 'Reading places {bar} {percentage}%', noTTYOutput: true },
    progress.Presets.shades_classic,
  )
  bar.start(stats.size, 0)
  const found = await importRegion(resolve(file), readConfig().DATA_DIR, {
    onBytes: (count) => bar.increment(count),
    onRoads(): void {
      bar.stop()
      console.error('Building the road data…')
    },
  }).finally(() => bar.stop())
  console.log(
    `Imported ${found.address} addresses, ${found.street} streets and ${found.place} places.`,
  )
  console.log(
    found.roads
      ? 'Road times are on, by car and on foot.'
      : 'For road times too, install @valhallajs/valhallajs and import again.',
  )
}

export async function geoSearch(words: string[], options: { near?: string }): Promise<void> {
  const near = options.near === undefined ? undefined : pointFromText(options.near)
  if (options.near !== undefined && !near)
    throw new OperatorError('--near takes a point, like 40.72,-73.74')
  const routing = createRoutingProvider(readConfig())
  console.log(JSON.stringify(await routing.search(words.join(' '), near), null, 2))
  routing.close()
}
