import { MINUTE_MS, messageOf, SECOND_MS } from '@carpool/domain'
import type { OutgoingAlert } from '../../adapters/push/sender'
import type { Db } from '../../db/schema'
import { clearPushAddress, devicesOf } from '../auth/device-store'
import { type Delivery, emailsById, notificationsById, settleDeliveries } from './delivery-store'
import type { Senders } from './senders'

const RETRY_MS = 10 * SECOND_MS
/** Expo asks for this long before a receipt is read. */
const RECEIPT_MS = 15 * MINUTE_MS

interface Addressed {
  delivery: Delivery
  channel: keyof Senders
  message: OutgoingAlert
}

/** Sends claimed deliveries. One whose alert or device has gone meanwhile is dropped unsent. */
export async function deliver(
  db: Db,
  senders: Senders,
  claimed: Delivery[],
  now: number,
): Promise<void> {
  const userIds = [...new Set(claimed.map(({ userId }) => userId))]
  const devices = new Map((await devicesOf(db, userIds)).map((device) => [device.id, device]))
  const emails = await emailsById(db, userIds)
  const alerts = await notificationsById(
    db,
    claimed.map(({ notificationId }) => notificationId),
  )

  const addressed = claimed.flatMap((delivery): Addressed[] => {
    const alert = alerts.get(delivery.notificationId)
    const device = devices.get(delivery.deviceId ?? '')
    const channel = delivery.deviceId === null ? 'email' : device?.pushChannel
    const to = delivery.deviceId === null ? emails.get(delivery.userId) : device?.pushAddress
    if (delivery.step === 'receipt' || !alert || !channel || !to) return []
    return [{ delivery, channel, message: { ...messageOf(alert), to } }]
  })

  async function send(channel: keyof Senders): Promise<void> {
    const batch = addressed.filter((it) => it.channel === channel)
    const results = await senders[channel].send(batch.map(({ message }) => message))
    const next: Delivery[] = []
    for (const [index, { delivery, message }] of batch.entries()) {
      const result = results[index]
      if (result?.status === 'stale') await clearPushAddress(db, message.to)
      if (result?.status === 'failed' && delivery.step === 'send')
        next.push({ ...delivery, step: 'retry', dueAt: now + RETRY_MS })
      if (result?.status === 'sent' && result.ticketId) {
        next.push({
          ...delivery,
          step: 'receipt',
          ticketId: result.ticketId,
          dueAt: now + RECEIPT_MS,
        })
      }
    }
    await settleDeliveries(
      db,
      batch.map(({ delivery }) => delivery),
      next,
    )
  }

  async function readReceipts(): Promise<void> {
    const rest = claimed.filter((delivery) => !addressed.some((it) => it.delivery === delivery))
    const ticketIds = rest.flatMap(({ ticketId }) => ticketId ?? [])
    // A receipt that cannot be read now costs nothing: the next alert to that device makes another.
    const stale = await senders.expo.staleTickets(ticketIds).catch((): string[] => [])
    for (const { ticketId, deviceId } of rest) {
      const address = devices.get(deviceId ?? '')?.pushAddress
      if (address && ticketId && stale.includes(ticketId)) await clearPushAddress(db, address)
    }
    await settleDeliveries(db, rest, [])
  }

  await Promise.all([send('expo'), send('web'), send('email'), readReceipts()])
}
