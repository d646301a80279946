import { execFile } from 'node:child_process'
import { mkdirSync, readdirSync } from 'node:fs'
import { createRequire } from 'node:module'
import { dirname, join } from 'node:path'
import { promisify } from 'node:util'
import type { Actor } from '@valhallajs/valhallajs'
import { OperatorError } from '../../config'
import type { ValhallaCall } from './valhalla'
import { valhallaConfig } from './valhalla-config'

const PACKAGE = '@valhallajs/valhallajs'
const load = createRequire(import.meta.url)

/** The router is optional, since it is large. */
export function valhallaFolder(): string | undefined {
  try {
    return dirname(load.resolve(PACKAGE))
  } catch {
    return undefined
  }
}

/** False if the router is not installed. */
export async function buildRoadTiles(extract: string, tileDir: string): Promise<boolean> {
  const folder = valhallaFolder()
  if (!folder) return false
  mkdirSync(tileDir)
  const config = JSON.stringify(valhallaConfig(tileDir))
  const command = [
    join(folder, 'bin/valhalla-cli.js'),
    'build_tiles',
    '--inline-config',
    config,
    extract,
  ]
  const failure = (stderr: string): OperatorError =>
    new OperatorError(`The road data could not be built:\n${stderr.slice(-500)}`)
  const { stderr } = await promisify(execFile)(process.execPath, command, {
    maxBuffer: 1 << 26,
  }).catch((error) => {
    throw failure(String(error.stderr))
  })
  // Valhalla's launcher reports success when the builder aborts or is killed. One that has finished
  // leaves a folder for each level of road, and none of its working files.
  const left = readdirSync(tileDir, { withFileTypes: true })
  if (left.length === 0 || left.some((it) => !it.isDirectory()))
    throw failure(stderr || 'The builder was stopped. It may have run out of memory.')
  return true
}

/** Valhalla in this process. It works on a thread of its own, one request at a time. */
export function valhallaIn(tileDir: string): ValhallaCall {
  let actor: Actor | undefined
  let queue: Promise<unknown> = Promise.resolve()
  return (action, request) => {
    const answer = queue.then(() => {
      actor ??= new (load(PACKAGE).Actor as typeof Actor)(valhallaConfig(tileDir))
      return action === 'route' ? actor.route(request) : actor.matrix(request)
    })
    queue = answer.catch(() => {})
    return answer
  }
}
