import type { Notification, User } from '../model'

/** An alert as every sender takes it. `url` is the screen that a tap opens. */
export interface AlertMessage {
  title: string
  body: string
  data: { url: string; occurrenceId: string | null }
  urgent: boolean
  /** Stale within minutes. */
  fleeting: boolean
}

export function alertUrl({
  groupId,
  occurrenceId,
  topic,
}: Pick<Notification, 'groupId' | 'occurrenceId' | 'topic'>): string {
  if (groupId === null) return '/alerts'
  if (occurrenceId === null) return `/groups/${groupId}${topic === 'people' ? '?tab=members' : ''}`
  const isLive = topic === 'approaching' || topic === 'pickup' || topic === 'dropoff'
  return `/groups/${groupId}/rides/${occurrenceId}${isLive ? '/track' : ''}`
}

export function messageOf(alert: Notification): AlertMessage {
  const { title, body, urgent, occurrenceId, topic } = alert
  return {
    title,
    body,
    urgent,
    fleeting: topic === 'approaching',
    data: { url: alertUrl(alert), occurrenceId },
  }
}

export function wantsAlert(user: User, { topic }: Pick<Notification, 'topic'>): boolean {
  return !user.silencedTopics.includes(topic)
}
