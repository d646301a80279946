import { parseScopeKey, type ScopeKey, scopeKey } from '@carpool/domain'
import { keptWrite } from '../../db/kept-query'
import type { Db } from '../../db/schema'

export async function groupsToTend(db: Db, now: number, limit: number): Promise<string[]> {
  const rows = await db
    .selectFrom('scopes')
    .select('key')
    .where('tendAt', '<=', now)
    .orderBy('tendAt')
    .limit(limit)
    .execute()
  return rows.map(({ key }) => parseScopeKey(key as ScopeKey).id)
}

export async function setTendAt(db: Db, groupId: string, tendAt: number | null): Promise<void> {
  await keptWrite(db, 'set tendAt', [scopeKey('group', groupId), tendAt], ([key, at]) =>
    db.updateTable('scopes').set({ tendAt: at }).where('key', '=', key),
  )
}

/** Brings a group's next tending forward. Only tending itself puts it later. */
export async function tendBy(db: Db, groupId: string, tendAt: number): Promise<void> {
  await keptWrite(db, 'tend by', [scopeKey('group', groupId), tendAt], ([key, at]) =>
    db
      .updateTable('scopes')
      .set({ tendAt: at })
      .where('key', '=', key)
      .where((is) => is.or([is('tendAt', 'is', null), is('tendAt', '>', at)])),
  )
}
