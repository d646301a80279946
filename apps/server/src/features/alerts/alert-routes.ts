import { DEVICES } from '@carpool/contract'
import { MINUTE_MS, wantsAlert } from '@carpool/domain'
import type { Router } from '../../http/router'
import type { Services } from '../../services'
import { devicesOf, setPushAddress } from '../auth/device-store'
import { deliver } from './deliver'
import {
  addMailDeliveries,
  addPushDeliveries,
  claimDeliveries,
  dueDeliveries,
} from './delivery-store'
import { loadSenders, type Senders } from './senders'

const CLAIM_SIZE = 300
const CLAIM_MS = 5 * MINUTE_MS
/** So that a slow mail server or push service holds up only what it was given. */
const MAX_CLAIMS_IN_FLIGHT = 20

export function alertRoutes(router: Router, services: Services): void {
  const { db, reader, engine, bus, jobs, clock, mailer, background } = services
  let senders: Promise<Senders> | undefined

  router.signedIn(DEVICES.setPush, async ({ address }, { deviceId }) => {
    const pushAddress =
      address && (address.channel === 'expo' ? address.token : JSON.stringify(address.subscription))
    await setPushAddress(db, deviceId, { pushChannel: address?.channel ?? null, pushAddress })
    return {}
  })

  router.signedIn(DEVICES.reach, async (_input, { userId }) => ({
    devices: (await devicesOf(db, [userId])).filter(({ pushAddress }) => pushAddress !== null)
      .length,
  }))

  // The outbox is written with the alert itself, so neither can exist without the other.
  engine.hooks.push(async (trx, world) => {
    const alerts = world
      .changed('notifications')
      .flatMap(({ before, after }) =>
        after && !before && wantsAlert(world.user(after.userId).info, after) ? [after] : [],
      )
    await addPushDeliveries(trx, alerts)
    const byMail = alerts.filter(({ userId }) => mailer && world.user(userId).info.emailAlerts)
    await addMailDeliveries(trx, byMail)
  })

  bus.on('commit', ({ updates }) => {
    const hasAlerts = updates.some(({ changes }) =>
      changes.some(({ row }) => row && 'deliverAt' in row && row.readAt === null),
    )
    return hasAlerts && jobs.run('deliver')
  })

  jobs.add('deliver', '*/5 * * * * *', async () => {
    while (!jobs.stopping && background.size < MAX_CLAIMS_IN_FLIGHT) {
      const now = clock.now()
      const due = await dueDeliveries(reader, now, CLAIM_SIZE)
      const claimed = await claimDeliveries(db, due, now, now + CLAIM_MS)
      if (claimed.length === 0) return
      senders ??= loadSenders(services)
      background.add(senders.then((loaded) => deliver(db, loaded, claimed, now)))
    }
  })
}
