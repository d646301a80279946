import { existsSync, mkdirSync, readdirSync, rmSync, statSync } from 'node:fs'
import { join } from 'node:path'
import { addDays, DAY_MS, dayAt } from '@carpool/domain'
import type { Config } from '../../config'
import type { Router } from '../../http/router'
import type { Services } from '../../services'
import { backUp, SCRATCH_PREFIX } from './backup'

const KEPT_NAME = /^\d{4}-\d\d-\d\d-(daily|before-.+)\.db$/

/** What a backup or restore that was killed half way left behind. It may be all that fills the disk. */
function removeAbandoned(folder: string): void {
  for (const name of readdirSync(folder).filter((it) => it.startsWith(SCRATCH_PREFIX))) {
    const path = join(folder, name)
    if (Date.now() - statSync(path).mtimeMs > DAY_MS) rmSync(path, { recursive: true })
  }
}

/** The newest stays, whatever its age, until there is another. */
function removeExpired(folder: string, lastExpiredDay: string): void {
  const kept = readdirSync(folder).filter((name) => KEPT_NAME.test(name))
  for (const name of kept.sort().slice(0, -1)) {
    if (name.slice(0, lastExpiredDay.length) <= lastExpiredDay) rmSync(join(folder, name))
  }
}

/** Makes a backup of this kind for today. Expired ones go even if it fails, as it may for want of room. */
export async function keepBackup(
  config: Config,
  kind: 'daily' | `before-${string}`,
  now: number,
): Promise<void> {
  if (config.DATABASE_URL || config.BACKUP_DAYS === 0) return
  const folder = join(config.DATA_DIR, 'backups')
  const today = dayAt(now, 'UTC')
  const file = join(folder, `${today}-${kind}.db`)
  mkdirSync(folder, { recursive: true, mode: 0o700 })
  for (const it of [folder, config.DATA_DIR]) removeAbandoned(it)
  // After an upgrade that failed, the old release may have served for hours before this next try.
  if (kind !== 'daily') rmSync(file, { force: true })
  try {
    if (!existsSync(file)) await backUp(config, file)
  } finally {
    removeExpired(folder, addDays(today, -config.BACKUP_DAYS))
  }
}

export function backupJob(_router: Router, { config, clock, jobs }: Services): void {
  // Hourly, so that a machine that is off at night still gets its backup.
  jobs.add('back-up', '7 * * * *', () => keepBackup(config, 'daily', clock.now()))
}
