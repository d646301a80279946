import {
  Expo,
  type ExpoPushMessage,
  type ExpoPushReceipt,
  type ExpoPushTicket,
} from 'expo-server-sdk'
import type { Dispatcher } from 'undici'
import {
  lifetimeSeconds,
  type NotificationSender,
  type OutgoingAlert,
  type SendResult,
} from './sender'

function toExpo(message: OutgoingAlert): ExpoPushMessage {
  const { to, title, body, data, urgent } = message
  return {
    to,
    title,
    body,
    data: { ...data, urgent },
    sound: 'default',
    ttl: lifetimeSeconds(message),
    priority: urgent ? 'high' : 'default',
    channelId: urgent ? 'urgent' : 'updates',
    interruptionLevel: urgent ? 'time-sensitive' : 'active',
    // Wakes the app on an iPhone, so that it can bring the calendar up to date.
    _contentAvailable: true,
  }
}

const isGone = (answer: ExpoPushTicket | ExpoPushReceipt): boolean =>
  answer.status === 'error' && answer.details?.error === 'DeviceNotRegistered'

function resultOf(ticket: ExpoPushTicket | undefined): SendResult {
  if (ticket?.status === 'ok') return { status: 'sent', ticketId: ticket.id }
  return { status: ticket && isGone(ticket) ? 'stale' : 'failed' }
}

export class ExpoSender implements NotificationSender {
  private readonly expo: Expo

  constructor(accessToken: string | undefined, httpAgent: Dispatcher) {
    this.expo = new Expo({ accessToken, httpAgent })
  }

  async send(messages: OutgoingAlert[]): Promise<SendResult[]> {
    const results: SendResult[] = []
    for (const chunk of this.expo.chunkPushNotifications(messages.map(toExpo))) {
      const tickets = await this.expo.sendPushNotificationsAsync(chunk).catch(() => [])
      results.push(...chunk.map((_, index) => resultOf(tickets[index])))
    }
    return results
  }

  /** The tickets whose receipts say that the device is gone. */
  async staleTickets(ticketIds: string[]): Promise<string[]> {
    const stale: string[] = []
    for (const chunk of this.expo.chunkPushNotificationReceiptIds(ticketIds)) {
      const receipts = await this.expo.getPushNotificationReceiptsAsync(chunk)
      stale.push(
        ...Object.entries(receipts).flatMap(([id, receipt]) => (isGone(receipt) ? [id] : [])),
      )
    }
    return stale
  }
}
