import { setImmediate } from 'node:timers/promises'
import type { Message, Occurrence } from '@carpool/domain'
import { decodeRow, rowText } from '../../db/row-codec'
import { type Db, untyped } from '../../db/schema'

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

export interface TripQuery {
  groupId: string
  archivedOnly?: boolean
  before?: { at: number; id: string } | null
}

/** A page of the occurrences on which some ride was completed, newest first. */
export async function completedTrips(
  db: Db,
  { groupId, archivedOnly, before }: TripQuery,
): Promise<{ trips: Occurrence[]; more: boolean }> {
  const page = async (archived: number): Promise<Occurrence[]> => {
    let query = untyped(db)
      .selectFrom('occurrences')
      .select(rowText(db, 'occurrences'))
      .where((is) => is.and({ groupId, archived }))
      .where('weights', 'is not', null)
    if (before) {
      query = query
        .where('at', '<=', before.at)
        .where((is) => is.or([is('at', '<', before.at), is('id', '<', before.id)]))
    }
    const rows = await query
      .orderBy('at', 'desc')
      .orderBy('id', 'desc')
      .limit(PAGE_SIZE + 1)
      .execute()
    return rows.map(decodeRow<'occurrences'>)
  }
  const recent = archivedOnly ? [] : await page(0)
  const unique = new Map([...recent, ...(await page(1))].map((trip) => [trip.id, trip]))
  const trips = [...unique.values()].sort((a, b) => b.at - a.at || (a.id < b.id ? 1 : -1))
  return { trips: trips.slice(0, PAGE_SIZE), more: trips.length > PAGE_SIZE }
}

export async function* allCompletedTrips(db: Db, query: TripQuery): AsyncGenerator<Occurrence[]> {
  for (let { before } = query; ; ) {
    const { trips, more } = await completedTrips(db, { ...query, before })
    yield trips
    if (!more) return
    before = trips.at(-1)
    // SQLite never yields by itself, and years of history would keep live rides waiting.
    await setImmediate()
  }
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
