import {
  Expo,
  type ExpoPushMessage,
  type ExpoPushReceipt,
  type ExpoPushTicket,
} from 'expo-server-sdk'
import type { Dispatcher } from 'undici'
import { z } from 'zod'
import {
  lifetimeSeconds,
  type NotificationSender,
  type OutgoingAlert,
  type SendResult,
} from './sender'

type Ticket = ExpoPushTicket | undefined

/** Expo refuses a whole request for one token of another project's app, and lists each project's tokens. */
const mixedProjects = z.object({
  code: z.literal('PUSH_TOO_MANY_EXPERIENCE_IDS'),
  details: z.record(z.string(), z.array(z.string())),
})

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

function resultOf(ticket: Ticket): SendResult {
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
      const tickets = new Map(await this.ticketsFor(chunk))
      results.push(...chunk.map((message) => resultOf(tickets.get(message))))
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

  private async ticketsFor(chunk: ExpoPushMessage[]): Promise<[ExpoPushMessage, Ticket][]> {
    try {
      const tickets = await this.expo.sendPushNotificationsAsync(chunk)
      return chunk.map((message, index) => [message, tickets[index]])
    } catch (error) {
      const parts = Object.values(mixedProjects.safeParse(error).data?.details ?? {})
        .map((tokens) => chunk.filter(({ to }) => tokens.includes(String(to))))
        .filter(({ length }) => length > 0 && length < chunk.length)
      return (await Promise.all(parts.map((part) => this.ticketsFor(part)))).flat()
    }
  }
}
