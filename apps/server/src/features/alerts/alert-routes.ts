import { DEVICES } from '@carpool/contract'
import { MINUTE_MS, wantsAlert } from '@carpool/domain'
import type { Router } from '../../http/router'
import type { Services } from '../../services'
import { devicesOf, setPushAddress } from '../auth/device-store'
import { newRecordId } from '../auth/tokens'
import { deliver } from './deliver'
import { addDeliveries, claimDeliveries, type Delivery } from './delivery-store'
import { loadSenders, type Senders } from './senders'

const CLAIM_SIZE = 300
const CLAIM_MS = 5 * MINUTE_MS
/** So that a slow mail server or push service holds up only what it was given. */
const MAX_CLAIMS_IN_FLIGHT = 20

export function alertRoutes(router: Router, services: Services): void {
  const { db, engine, bus, jobs, clock, mailer, background } = services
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
    const devices = await devicesOf(trx, [...new Set(alerts.map(({ userId }) => userId))])
    const deliveries = alerts.flatMap(({ id, userId, deliverAt }) => {
      const deviceIds = devices
        .filter((it) => it.userId === userId && it.pushAddress !== null)
        .map((it) => it.id)
      const byMail = mailer && world.user(userId).info.emailAlerts ? [null] : []
      return [...deviceIds, ...byMail].map(
        (deviceId): Delivery => ({
          id: newRecordId(),
          userId,
          notificationId: id,
          deviceId,
          step: 'send',
          ticketId: null,
          dueAt: deliverAt,
        }),
      )
    })
    await addDeliveries(trx, deliveries)
  })

  bus.on('commit', ({ updates }) => {
    const hasAlerts = updates.some(({ changes }) =>
      changes.some(({ table }) => table === 'notifications'),
    )
    return hasAlerts && jobs.run('deliver')
  })

  jobs.add('deliver', '*/5 * * * * *', async () => {
    while (!jobs.stopping && background.size < MAX_CLAIMS_IN_FLIGHT) {
      const now = clock.now()
      const claimed = await claimDeliveries(db, now, now + CLAIM_MS, CLAIM_SIZE)
      if (claimed.length === 0) return
      senders ??= loadSenders(services)
      background.add(senders.then((loaded) => deliver(db, loaded, claimed, now)))
    }
  })
}
