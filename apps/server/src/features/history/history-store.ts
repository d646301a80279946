import type { Message, Occurrence } from '@carpool/domain'
import { decodeRow, rowText } from '../../db/row-codec'
import { type Db, untyped } from '../../db/schema'
import { pauses } from '../../jobs/pauses'

const PAGE_SIZE = 50

export async function archivedMessages(
  db: Db,
  groupId: string,
  before: number,
  limit: number,
): Promise<Message[]> {
  const rows = await untyped(db)
    .selectFrom('messages')
    .select(rowText(db, 'messages'))
    .where((is) => is.and({ groupId, archived: 1 }))
    .where('sentAt', '<', before)
    .orderBy('sentAt', 'desc')
    .limit(limit)
    .execute()
  return rows.map(decodeRow<'messages'>)
}

interface TripKey {
  at: number
  id: string
}

export interface TripQuery {
  groupId: string
  archivedOnly?: boolean
  before?: TripKey | null
}

/**
 * A page of the occurrences on which some ride was completed, newest first. A large group's are
 * slow to decode, so it lets other work in between them, and holds only what `read` takes from each.
 */
export async function completedTrips<Value>(
  db: Db,
  { groupId, archivedOnly, before }: TripQuery,
  read: (trip: Occurrence) => Value,
): Promise<{ values: Value[]; next: TripKey | undefined }> {
  const page = (archived: number): Promise<(TripKey & { rowText: string })[]> => {
    let query = untyped(db)
      .selectFrom('occurrences')
      .select(['at', 'id', rowText(db, 'occurrences')])
      .$narrowType<TripKey>()
      .where((is) => is.and({ groupId, archived }))
      .where('weights', 'is not', null)
    if (before) {
      query = query
        .where('at', '<=', before.at)
        .where((is) => is.or([is('at', '<', before.at), is('id', '<', before.id)]))
    }
    return query
      .orderBy('at', 'desc')
      .orderBy('id', 'desc')
      .limit(PAGE_SIZE + 1)
      .execute()
  }
  const recent = archivedOnly ? [] : await page(0)
  const unique = new Map([...recent, ...(await page(1))].map((row) => [row.id, row]))
  const rows = [...unique.values()].sort((a, b) => b.at - a.at || (a.id < b.id ? 1 : -1))
  const pause = pauses()
  const values: Value[] = []
  for (const row of rows.slice(0, PAGE_SIZE)) {
    values.push(read(decodeRow<'occurrences'>(row)))
    await pause()
  }
  return { values, next: rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : undefined }
}

export async function* allCompletedTrips<Value>(
  db: Db,
  query: TripQuery,
  read: (trip: Occurrence) => Value,
): AsyncGenerator<Value[]> {
  let { before } = query
  do {
    const { values, next } = await completedTrips(db, { ...query, before }, read)
    yield values
    before = next
  } while (before)
}

export async function allGroupIds(db: Db): Promise<string[]> {
  const rows = await untyped(db).selectFrom('groups').select('id').execute()
  return rows.map(({ id }) => String(id))
}

export async function messagesFrom(db: Db, senderId: string): Promise<Message[]> {
  const rows = await untyped(db)
    .selectFrom('messages')
    .select(rowText(db, 'messages'))
    .where('senderId', '=', senderId)
    .orderBy('sentAt')
    .execute()
  return rows.map(decodeRow<'messages'>)
}
