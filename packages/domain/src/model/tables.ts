import type { z } from 'zod'
import { custodyRow } from './custody-row'
import { absenceRow, childRow, familyMemberRow, familyRow, inviteRow } from './family-rows'
import { feedRow, feedSourceRow, venueRow } from './feed-rows'
import {
  groupAdultRow,
  groupChildRow,
  groupFamilyRow,
  groupRow,
  messageRow,
  skipRangeRow,
} from './group-rows'
import { rideLinkRow } from './ride-link-row'
import { occurrenceRow, seriesRow, withoutWhereabouts } from './schedule-rows'
import { bookingRow, notificationRow, readMarkRow, unavailabilityRow, userRow } from './user-rows'

/**
 * An `inbox` has its user's id, and stands apart because few rules need it. A `key` scope holds
 * whatever one code or link token opens, and no device ever receives one.
 */
export type ScopeKind = 'user' | 'inbox' | 'family' | 'group' | 'key'

export interface TableSpec {
  row: z.ZodObject
  /** For each kind of scope that holds these rows, the columns that say which. */
  in: Partial<Record<ScopeKind, readonly string[]>>
  /** The scope's own row, which its state shows as `info`. */
  root?: true
  /** Kept on the server. People see it only through a view. */
  secret?: true
  /** What a family gets, until it is welcomed, in place of the fields that give an address away. */
  untilWelcomed?(row: object): object
  /** Old rows leave their scope, and are read from the database a page at a time. */
  archives?: true
}

/** Every table that commands change. Storage, sync and prediction all follow from this list. */
export const TABLES = {
  users: { row: userRow, in: { user: ['id'] }, root: true },
  unavailability: { row: unavailabilityRow, in: { user: ['userId'] } },
  bookings: { row: bookingRow, in: { user: ['userId'] } },
  readMarks: { row: readMarkRow, in: { user: ['userId'] } },
  notifications: { row: notificationRow, in: { inbox: ['userId'] } },

  families: { row: familyRow, in: { family: ['id'] }, root: true },
  familyMembers: { row: familyMemberRow, in: { family: ['familyId'], user: ['userId'] } },
  children: { row: childRow, in: { family: ['familyId'] } },
  absences: { row: absenceRow, in: { family: ['familyId'] } },
  custodies: { row: custodyRow, in: { family: ['firstFamilyId', 'secondFamilyId'] } },
  rideLinks: { row: rideLinkRow, in: { key: ['id'], family: ['familyId'] } },
  invites: {
    row: inviteRow,
    in: { key: ['id'], group: ['groupId'], family: ['familyId'] },
    secret: true,
  },

  groups: {
    row: groupRow,
    in: { group: ['id'] },
    root: true,
    untilWelcomed: () => ({ route: [] }),
  },
  groupFamilies: { row: groupFamilyRow, in: { group: ['groupId'], family: ['familyId'] } },
  groupAdults: { row: groupAdultRow, in: { group: ['groupId'] } },
  groupChildren: { row: groupChildRow, in: { group: ['groupId'] } },
  series: {
    row: seriesRow,
    in: { group: ['groupId'] },
    untilWelcomed: () => ({ meetingPoint: null }),
  },
  occurrences: {
    row: occurrenceRow,
    in: { group: ['groupId'] },
    untilWelcomed: withoutWhereabouts,
    archives: true,
  },
  skipRanges: { row: skipRangeRow, in: { group: ['groupId'] } },
  feeds: { row: feedRow, in: { group: ['groupId'] } },
  feedSources: { row: feedSourceRow, in: { group: ['groupId'] }, secret: true },
  venues: { row: venueRow, in: { group: ['groupId'] }, secret: true },
  messages: { row: messageRow, in: { group: ['groupId'] }, archives: true },
} as const satisfies Record<string, TableSpec>

export type Table = keyof typeof TABLES
export type Row<T extends Table = Table> = z.infer<(typeof TABLES)[T]['row']> & { id: string }

export const TABLE_NAMES = Object.keys(TABLES) as Table[]

export function specOf(table: Table): TableSpec {
  return TABLES[table]
}

/** The id of a row that links two or more things. */
export function linkId(...ids: string[]): string {
  return ids.join(':')
}
