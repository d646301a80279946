import type { Group, Notification } from '../model'

/** After a restore, a family that was removed since the backup is a member again. */
export function restoreNotice(
  group: Group,
  { id, userId, now }: { id: string; userId: string; now: number },
): Notification {
  return {
    id,
    userId,
    topic: 'people',
    title: `Check who is in ${group.name}`,
    body: 'The server was restored from a backup, so recent changes may be missing. Anyone removed lately may be back, and you need a new invite code.',
    groupId: group.id,
    occurrenceId: null,
    urgent: false,
    createdAt: now,
    deliverAt: now,
    readAt: null,
  }
}
