import { notify } from '@carpool/domain'
import { JOB } from '../../engine/engine'
import type { Services } from '../../services'
import { deleteFeed, findFeed } from './feed-store'

/** Whoever knew the old password may have the link. Its owner is told, or their calendar would go stale unseen. */
export async function revokeFeedAfterReset(
  { db, engine }: Services,
  userId: string,
): Promise<void> {
  if (!(await findFeed(db, { userId }))) return
  await deleteFeed(db, userId)
  await engine.perform(JOB, (world) =>
    notify(world, [userId], {
      topic: 'schedule',
      title: 'Your calendar link was turned off',
      body: 'Your password was reset. Make a new link in Settings, under Calendar, and subscribe again.',
    }),
  )
}
