import { resolve } from 'node:path'
import { readConfig } from '../config'
import { backUp, restore } from '../features/backup/backup'

export async function backupCommand(file: string): Promise<void> {
  await backUp(readConfig(), resolve(file))
  console.log(`Backed up to ${file}. It holds families' addresses, so keep it private.`)
}

export async function restoreCommand(
  file: string,
  options: { plannedMove?: boolean },
): Promise<void> {
  await restore(readConfig(), resolve(file), options)
  console.log(
    options.plannedMove
      ? 'Restored. Sign-ins, links and codes go on working.'
      : 'Restored. Everyone is signed out, links and codes have ended, and organisers are asked to check their members.',
  )
}
