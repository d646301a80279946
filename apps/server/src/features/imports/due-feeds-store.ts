import { type Db, untyped } from '../../db/schema'

export async function dueFeeds(
  db: Db,
  now: number,
  limit: number,
): Promise<{ groupId: string; feedId: string }[]> {
  const rows = await untyped(db)
    .selectFrom('feedSources')
    .select(['id', 'groupId'])
    .where('fetchAt', '<=', now)
    .orderBy('fetchAt')
    .limit(limit)
    .execute()
  return rows.map(({ id, groupId }) => ({ groupId: String(groupId), feedId: String(id) }))
}
