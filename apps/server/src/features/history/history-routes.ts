import { HISTORY } from '@carpool/contract'
import {
  CHAT_PAGE_SIZE,
  familyIn,
  type HistoryEntry,
  historyEntryOf,
  isRefusal,
  onGroup,
} from '@carpool/domain'
import { stringify } from 'csv-stringify/sync'
import type { Router } from '../../http/router'
import type { Services } from '../../services'
import { allCompletedTrips, archivedMessages, completedTrips } from './history-store'

const CSV_COLUMNS = ['Date', 'Time', 'Trip', 'Family', 'Drives', 'Riders carried', 'Fair share']

/** Reads of what has left a group's scope. Each first checks that the caller is a member. */
export function historyRoutes(router: Router, { db, engine }: Services): void {
  router.signedIn(HISTORY.messages, async ({ groupId, before }, { actor }) => {
    const subject = await engine.read(actor, (world) => onGroup.resolve(world, { groupId }))
    return isRefusal(subject) ? subject : archivedMessages(db, groupId, before, CHAT_PAGE_SIZE)
  })

  router.signedIn(HISTORY.drives, async (query, { actor }) => {
    const subject = await engine.read(actor, (world) => onGroup.resolve(world, query))
    if (isRefusal(subject)) return subject
    const { trips, more } = await completedTrips(db, query)
    return { entries: trips.map(historyEntryOf), more }
  })

  router.signedIn(HISTORY.csv, async (query, { actor }) => {
    const subject = await engine.read(actor, (world) => onGroup.resolve(world, query))
    if (isRefusal(subject)) return subject

    const rowsOf = ({ date, time, title, drives, shares }: HistoryEntry): unknown[][] =>
      [...new Set([...drives.map(({ familyId }) => familyId), ...Object.keys(shares)])].map(
        (familyId) => {
          const own = drives.filter((drive) => drive.familyId === familyId)
          const carried = own.reduce((sum, drive) => sum + drive.ridersCarried, 0)
          const share = Number((shares[familyId] ?? 0).toFixed(6))
          return [
            date,
            time,
            title,
            familyIn(subject.group, familyId)?.name,
            own.length,
            carried,
            share,
          ]
        },
      )
    let csv = stringify([CSV_COLUMNS], { bom: true })
    for await (const trips of allCompletedTrips(db, query)) {
      csv += stringify(trips.map(historyEntryOf).flatMap(rowsOf), { escape_formulas: true })
    }
    return { csv }
  })
}
