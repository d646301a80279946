import type { World } from '../engine'
import { type AlertTopic, type Notification, rowsOf, type User } from '../model'
import { addDays, instantOf, wallTimeAt } from '../time'

const INBOX_SIZE = 100
const NIGHT = { from: '21:00', until: '07:00' }

function outsideNight(now: number, zone: string): number {
  const { date, time } = wallTimeAt(now, zone)
  if (time >= NIGHT.until && time < NIGHT.from) return now
  return instantOf(time < NIGHT.until ? date : addDays(date, 1), NIGHT.until, zone)
}

export interface Alert {
  topic: AlertTopic
  title: string
  body: string
  groupId?: string
  occurrenceId?: string
  /** Worth waking someone for. */
  urgent?: boolean
}

function putInInbox(world: World, alert: Notification): void {
  const earlier = rowsOf(world.inbox(alert.userId).notifications)
  world.add('notifications', alert)
  if (earlier.length < INBOX_SIZE) return
  const oldest = earlier.reduce((oldest, it) => (it.createdAt < oldest.createdAt ? it : oldest))
  world.remove('notifications', oldest)
}

/** Puts an alert in each adult's inbox, but never that of the person who acted. */
export function notify(
  world: World,
  userIds: string[],
  alert: Alert | ((recipient: User) => Alert),
): void {
  // A device cannot see into other people's inboxes, and has nothing to predict here.
  if (!world.isServer) return
  const recipientIds = [...new Set(userIds)].filter((userId) => userId !== world.userId)
  world.need('user', recipientIds)

  for (const userId of recipientIds) {
    const user = world.findUser(userId)
    if (!user) continue
    const { topic, title, body, groupId, occurrenceId, urgent } =
      typeof alert === 'function' ? alert(user.info) : alert
    const nightZone = groupId && world.group(groupId).info.zone
    const row = {
      id: world.newId(),
      userId,
      topic,
      title,
      body,
      groupId: groupId ?? null,
      occurrenceId: occurrenceId ?? null,
      urgent: urgent ?? false,
      createdAt: world.now,
      deliverAt: urgent || !nightZone ? world.now : outsideNight(world.now, nightZone),
      readAt: null,
    }
    world.whenAtHand('inbox', userId, () => putInInbox(world, row))
  }
}
