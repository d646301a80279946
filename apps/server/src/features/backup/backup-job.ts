import { existsSync, readdirSync, rmSync } from 'node:fs'
import { join } from 'node:path'
import { addDays, dayAt } from '@carpool/domain'
import type { Config } from '../../config'
import type { Router } from '../../http/router'
import type { Services } from '../../services'
import { backUp } from './backup'

/** Makes today's backup of this kind if there is none, and then deletes those that have expired. */
export async function keepBackup(
  config: Config,
  kind: 'daily' | 'before-migration',
  now: number,
): Promise<void> {
  if (config.DATABASE_URL || config.BACKUP_DAYS === 0) return
  const folder = join(config.DATA_DIR, 'backups')
  const today = dayAt(now, 'UTC')
  const file = join(folder, `${today}-${kind}.db`)
  if (!existsSync(file)) await backUp(config, file)
  for (const name of readdirSync(folder)) {
    const [, day] = name.match(/^(\d{4}-\d\d-\d\d)-(daily|before-migration)\.db$/) ?? []
    if (day && day <= addDays(today, -config.BACKUP_DAYS)) rmSync(join(folder, name))
  }
}

export function backupJob(_router: Router, { config, clock, jobs }: Services): void {
  // Hourly, so that a machine that is off at night still gets its backup.
  jobs.add('back-up', '7 * * * *', () => keepBackup(config, 'daily', clock.now()))
}
