// Builds dist/. A part whose inputs have not changed since it was built is skipped.
import { createHash } from 'node:crypto'
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs'
import { join } from 'node:path'
import { build } from 'esbuild'
import { buildWeb } from './build-web'

const SHARED = ['package-lock.json', 'packages', 'scripts']

interface Part {
  output: string
  inputs: string[]
  make(output: string): Promise<unknown>
}

const PARTS: Record<string, Part> = {
  gazetteer: {
    output: 'dist/gazetteer.db',
    inputs: ['apps/server/src/adapters/geo'],
    make: async (file) =>
      (await import('../apps/server/src/adapters/geo/build-gazetteer')).buildGazetteer(file),
  },
  server: {
    output: 'dist/server',
    inputs: [...SHARED, 'package.json', 'apps/server/src'],
    make: (folder) =>
      build({
        entryPoints: ['apps/server/src/cli/main.ts', 'apps/server/src/db/sqlite-worker.js'],
        entryNames: '[name]',
        outdir: join(folder, 'bundle'),
        bundle: true,
        splitting: true,
        platform: 'node',
        format: 'esm',
        target: 'node20',
        external: ['better-sqlite3', '@node-rs/argon2', 'pg-native'],
        // The CommonJS libraries in the bundle need a `require` for Node's own modules.
        banner: {
          js: "import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);",
        },
      }),
  },
  web: {
    output: 'dist/web',
    inputs: [
      ...SHARED,
      ...['src', 'public', 'app.config.ts', 'index.ts', 'metro.config.js', 'service-worker.js'].map(
        (it) => `apps/mobile/${it}`,
      ),
    ],
    make: buildWeb,
  },
}

function sourcesIn(path: string): string[] {
  if (/node_modules|\.test\.tsx?$/.test(path)) return []
  return statSync(path).isDirectory()
    ? readdirSync(path)
        .sort()
        .flatMap((name) => sourcesIn(join(path, name)))
    : [path]
}

mkdirSync('dist', { recursive: true })
for (const [name, { output, inputs, make }] of Object.entries(PARTS)) {
  const hash = createHash('sha256')
  for (const file of inputs.flatMap(sourcesIn)) hash.update(file).update(readFileSync(file))
  const digest = hash.digest('hex')
  const stamp = `dist/.${name}-inputs`
  if (existsSync(output) && existsSync(stamp) && readFileSync(stamp, 'utf8') === digest) continue

  console.log(`Building the ${name}…`)
  rmSync(stamp, { force: true })
  rmSync(output, { recursive: true, force: true })
  await make(output)
  writeFileSync(stamp, digest)
}
