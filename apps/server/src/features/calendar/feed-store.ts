import type { Db, Schema } from '../../db/schema'

type Feed = Schema['calendarFeeds']

export function findFeed(
  db: Db,
  by: { userId: string } | { tokenHash: string },
): Promise<Feed | undefined> {
  return db
    .selectFrom('calendarFeeds')
    .selectAll()
    .where((is) => is.and(by))
    .executeTakeFirst()
}

export async function addFeed(db: Db, feed: Feed): Promise<void> {
  await db
    .insertInto('calendarFeeds')
    .values(feed)
    .onConflict((it) => it.doNothing())
    .execute()
}

export async function deleteFeed(db: Db, userId: string): Promise<void> {
  await db.deleteFrom('calendarFeeds').where('userId', '=', userId).execute()
}
