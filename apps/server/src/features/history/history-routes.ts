import { HISTORY } from '@carpool/contract'
import {
  CHAT_PAGE_SIZE,
  historyEntryOf,
  isRefusal,
  type Occurrence,
  onGroup,
} from '@carpool/domain'
import type { Router } from '../../http/router'
import type { Services } from '../../services'
import { CSV_HEADER, csvLinesFor } from './drives-csv'
import { allCompletedTrips, archivedMessages, completedTrips } from './history-store'

/** Some text as it stands between the quotes of a JSON string. */
const inJson = (text: string): Buffer => Buffer.from(JSON.stringify(text)).subarray(1, -1)

/** Reads of what has left a group's scope. Each first checks that the caller is a member. */
export function historyRoutes(router: Router, { db, engine }: Services): void {
  router.signedIn(HISTORY.messages, async ({ groupId, before }, { actor }) => {
    const subject = await engine.read(actor, (world) => onGroup.resolve(world, { groupId }))
    return isRefusal(subject) ? subject : archivedMessages(db, groupId, before, CHAT_PAGE_SIZE)
  })

  router.signedIn(HISTORY.drives, async (query, { actor }) => {
    const subject = await engine.read(actor, (world) => onGroup.resolve(world, query))
    if (isRefusal(subject)) return subject
    const { values, next } = await completedTrips(db, query, historyEntryOf)
    return { entries: values, more: next !== undefined }
  })

  router.signedIn(HISTORY.csv, async (query, { actor }) => {
    const subject = await engine.read(actor, (world) => onGroup.resolve(world, query))
    if (isRefusal(subject)) return subject

    const linesOf = csvLinesFor(subject.group)
    const read = (trip: Occurrence): Buffer => inJson(linesOf(historyEntryOf(trip)))
    // Ten years can come to 10 MB, which would hold the process if it were written out at once.
    const parts = [Buffer.from('{"csv":"'), inJson(CSV_HEADER)]
    for await (const page of allCompletedTrips(db, query, read)) parts.push(...page)
    return Buffer.concat([...parts, Buffer.from('"}')])
  })
}
