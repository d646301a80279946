import { execSync } from 'node:child_process'
import { cp, readdir, readFile, writeFile } from 'node:fs/promises'
import { join, resolve } from 'node:path'
import { promisify } from 'node:util'
import { brotliCompress, gzip } from 'node:zlib'
import { build } from 'esbuild'
import { getManifest } from 'workbox-build'

const MAP_FILES = ['.mjs', '-shared.mjs', '-worker.mjs', '.css'].map(
  (ending) => `maplibre-gl${ending}`,
)

async function precompress(file: string): Promise<void> {
  const bytes = await readFile(file)
  await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes))
  await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }))
}

export async function buildWeb(folder: string): Promise<void> {
  const env = { ...process.env, EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1', NODE_ENV: 'production' }
  execSync(`npx expo export -p web --output-dir "${resolve(folder)}"`, {
    cwd: 'apps/mobile',
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  })
  for (const name of MAP_FILES)
    await cp(join('node_modules/maplibre-gl/dist', name), join(folder, 'vendor/maplibre', name))

  // The map library is of no use without its tiles, so it is not kept for offline use.
  const { manifestEntries } = await getManifest({
    globDirectory: folder,
    globPatterns: ['index.html', '_expo/**/*.{js,css}'],
    maximumFileSizeToCacheInBytes: 10_000_000,
  })
  await build({
    entryPoints: ['apps/mobile/service-worker.js'],
    outdir: folder,
    bundle: true,
    minify: true,
    define: {
      'self.SHELL_FILES': JSON.stringify(manifestEntries),
      'process.env.NODE_ENV': '"production"',
    },
  })

  const texts = (await readdir(folder, { recursive: true })).filter((name) =>
    /\.(m?js|css|html)$/.test(name),
  )
  await Promise.all(texts.map((name) => precompress(join(folder, name))))
}
