import { DAY_MS, MINUTE_MS, nextTendAt, react, tendGroup, tendingCalledFor } from '@carpool/domain'
import { JOB } from '../../engine/engine'
import { deleteReceiptsBefore } from '../../engine/receipt-store'
import type { Router } from '../../http/router'
import type { Services } from '../../services'
import { groupsToTend, setTendAt, tendBy } from './tending-store'

const GROUPS_A_PAGE = 100
/** Enough to tend one while others are stored. A person's command may wait behind this many. */
const GROUPS_AT_ONCE = 4
const RETRY_MS = 10 * MINUTE_MS
/** A phone that stays offline for longer than this could have a command carried out twice. */
const RECEIPT_LIFETIME_MS = 180 * DAY_MS

/**
 * Tends some group and keeps nothing of it. The rules are ten times slower on their first run, which
 * should not come while a parent waits or a car is being followed.
 */
export async function rehearseTending({ engine, db }: Services): Promise<void> {
  for (const groupId of await groupsToTend(db, Number.MAX_SAFE_INTEGER, 1)) {
    await engine.read(JOB, (world) => {
      tendGroup(world, groupId)
      react(world)
    })
  }
}

/** Each group says when it next needs attention, so one small sweep does all the timed work. */
export function tendingJobs(_router: Router, { engine, db, clock, jobs, log }: Services): void {
  engine.hooks.push(async (trx, world) => {
    for (const [groupId, tendAt] of tendingCalledFor(world)) await tendBy(trx, groupId, tendAt)
  })

  async function tend(groupId: string): Promise<void> {
    try {
      await engine.perform(
        JOB,
        (world) => tendGroup(world, groupId),
        (trx, world) => {
          const group = world.findGroup(groupId)
          return setTendAt(trx, groupId, group ? nextTendAt(group, world.now) : null)
        },
        { passing: true },
      )
    } catch (err) {
      log.error({ err, groupId }, 'tending failed')
      await setTendAt(db, groupId, clock.now() + RETRY_MS)
    }
  }

  jobs.add('tend', '*/5 * * * * *', async () => {
    const startedAt = clock.now()
    const tended = new Set<string>()
    while (!jobs.stopping) {
      const due = (await groupsToTend(db, startedAt, GROUPS_A_PAGE)).filter((id) => !tended.has(id))
      if (due.length === 0) return
      for (const groupId of due) tended.add(groupId)
      const queue = due.values()
      await Promise.all(
        Array.from({ length: GROUPS_AT_ONCE }, async () => {
          for (const groupId of queue) if (!jobs.stopping) await tend(groupId)
        }),
      )
    }
  })

  jobs.add('expire-receipts', '17 * * * *', () =>
    deleteReceiptsBefore(db, clock.now() - RECEIPT_LIFETIME_MS),
  )
}
