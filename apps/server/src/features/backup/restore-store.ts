import { organiserIdsIn, restoreNotice, scopeKey, specOf, TABLE_NAMES } from '@carpool/domain'
import { decodeRow, encodeRow, rowText } from '../../db/row-codec'
import { type Db, untyped } from '../../db/schema'
import { newRecordId, newToken } from '../auth/tokens'

/** Versions may now go backward, so every device must fetch its scopes afresh. */
export async function startNewEpoch(db: Db): Promise<void> {
  await db.updateTable('meta').set({ value: newToken() }).where('key', '=', 'epoch').execute()
  await db.updateTable('scopes').set({ tendAt: 0 }).where('tendAt', 'is not', null).execute()
}

/** A backup knows nothing of who has been shut out since, so all that it would let in is ended. */
export async function endAllAccess(db: Db, now: number): Promise<void> {
  const codesAndLinks = TABLE_NAMES.filter((table) => 'key' in specOf(table).in)
  for (const table of ['devices', 'resetTokens', 'calendarFeeds', 'deliveries', ...codesAndLinks]) {
    await untyped(db).deleteFrom(table).execute()
  }
  for (const stored of await untyped(db)
    .selectFrom('groups')
    .select(rowText(db, 'groups'))
    .execute()) {
    const group = decodeRow<'groups'>(stored)
    const notices = organiserIdsIn(group).map((userId) =>
      encodeRow('notifications', restoreNotice(group, { id: newRecordId(), userId, now })),
    )
    await untyped(db).insertInto('notifications').values(notices).execute()
    await db
      .insertInto('scopes')
      .values(organiserIdsIn(group).map((id) => ({ key: scopeKey('inbox', id), version: 1 })))
      .onConflict((it) => it.doNothing())
      .execute()
  }
}
