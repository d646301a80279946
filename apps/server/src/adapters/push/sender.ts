import type { AlertMessage } from '@carpool/domain'

export interface OutgoingAlert extends AlertMessage {
  /** A push token, a browser's subscription as JSON, or an e-mail address. */
  to: string
}

/** `stale` means that the address is gone for good. A ticket can be checked later. */
export type SendResult = { status: 'sent'; ticketId?: string } | { status: 'stale' | 'failed' }

export interface NotificationSender {
  /** Answers for each message, in order. It never rejects. */
  send(messages: OutgoingAlert[]): Promise<SendResult[]>
}

/** "The car is near" is no use an hour later. */
export function lifetimeSeconds({ fleeting }: AlertMessage): number {
  return fleeting ? 10 * 60 : 24 * 60 * 60
}
