import { setImmediate } from 'node:timers/promises'
import { isDeepStrictEqual } from 'node:util'
import {
  addToTallies,
  EMPTY_TALLY,
  ledgerEntryOf,
  saveTallies,
  talliesOf,
  type World,
} from '@carpool/domain'
import { JOB } from '../../engine/engine'
import type { Router } from '../../http/router'
import type { Services } from '../../services'
import { allCompletedTrips, allGroupIds } from './history-store'

/** Archiving keeps each family's totals. This job adds them up again from the rides themselves. */
export function statsJob(_router: Router, { db, engine, jobs }: Services): void {
  async function rebuild(groupId: string): Promise<void> {
    const storedIn = (world: World): ReturnType<typeof talliesOf> | undefined => {
      const group = world.findGroup(groupId)
      return group && talliesOf(group)
    }
    await setImmediate()
    const stored = await engine.read(JOB, storedIn)
    if (!stored) return
    let tallies = Object.fromEntries(Object.keys(stored).map((familyId) => [familyId, EMPTY_TALLY]))
    for await (const entries of allCompletedTrips(
      db,
      { groupId, archivedOnly: true },
      ledgerEntryOf,
    ))
      tallies = addToTallies(tallies, entries)
    if (isDeepStrictEqual(tallies, stored)) return
    await engine.perform(JOB, (world) => {
      // If more was archived meanwhile, these sums are already out of date.
      if (isDeepStrictEqual(storedIn(world), stored))
        saveTallies(world, world.group(groupId), tallies)
    })
  }

  jobs.add('rebuild-stats', '41 2 * * 0', async () => {
    for (const groupId of await allGroupIds(db)) if (!jobs.stopping) await rebuild(groupId)
  })
}
