import { z } from 'zod'
import { place } from '../places/place'
import { familyRole } from './family-rows'
import { day, id, instant } from './fields'

export const groupType = z.enum(['drive', 'walk'])

const routeStop = z.object({ id, place, minute: z.number().int() })
export type RouteStop = z.infer<typeof routeStop>

export const groupRow = z.object({
  id,
  name: z.string(),
  type: groupType,
  organiserId: id,
  coOrganiserIds: z.array(id),
  destination: place,
  zone: z.string(),
  /** What a family's share of the driving goes by. */
  shareBy: z.enum(['children', 'rides']),
  /** How early an "arrive by" trip aims to be. */
  marginMinutes: z.number().int(),
  /** A walking bus's fixed stops, in order, each timed from the first. Empty for door to door. */
  route: z.array(routeStop),
  /** How many children one adult may walk. Null means one adult a walk. */
  childrenPerAdult: z.number().int().nullable(),
  createdAt: instant,
})
export type Group = z.infer<typeof groupRow>

/** A family's place in a group. The row outlives the membership, to keep its share of history. */
export const groupFamilyRow = z.object({
  id: z.string(),
  groupId: id,
  familyId: id,
  name: z.string(),
  joinedAt: instant,
  welcomedAt: instant.nullable(),
  leftAt: instant.nullable(),
  excused: z.boolean(),
  /** Totals over the archived occurrences. Recent ones are added when standings are shown. */
  tally: z.object({
    drives: z.number().int(),
    ridersCarried: z.number().int(),
    fairShare: z.string(),
    lastDroveAt: instant.nullable(),
  }),
  /** What it would owe for the archived rides that nobody started. Only rotation counts it. */
  unrecordedDeficit: z.number(),
})
export type GroupFamily = z.infer<typeof groupFamilyRow>

/** What every member may know of an adult, copied from their family. */
export const groupAdultRow = z.object({
  id: z.string(),
  groupId: id,
  familyId: id,
  userId: id,
  name: z.string(),
  role: familyRole,
  seats: z.number().int().nullable(),
})
export type GroupAdult = z.infer<typeof groupAdultRow>

/** What every member may know of a child, copied from their family. */
export const groupChildRow = z.object({
  id: z.string(),
  groupId: id,
  familyId: id,
  childId: id,
  firstName: z.string(),
  /** Regular riders count toward their family's share of the driving. */
  regular: z.boolean(),
  /** Where they join a fixed route. Null means the stop nearest their door. */
  routeStopId: id.nullable(),
  /** Their second home and its own record of them, if that family is in the group too. */
  otherHome: z.object({ familyId: id, childId: id }).nullable(),
})
export type GroupChild = z.infer<typeof groupChildRow>

export const skipRangeRow = z.object({
  id,
  groupId: id,
  label: z.string(),
  firstDate: day,
  lastDate: day,
})
export type SkipRange = z.infer<typeof skipRangeRow>

export const messageRow = z.object({
  id,
  groupId: id,
  senderId: id,
  text: z.string(),
  /** Never the same twice in a group, so it also orders and pages the chat. */
  sentAt: instant,
})
export type Message = z.infer<typeof messageRow>
