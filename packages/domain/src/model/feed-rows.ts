import { z } from 'zod'
import { place } from '../places/place'
import { day, id, instant, time } from './fields'

/** One dated event of someone else's calendar or spreadsheet, with any repeats already expanded. */
export const feedEvent = z.object({
  uid: z.string().nullable(),
  summary: z.string(),
  allDay: z.boolean(),
  /** UTC instants in ISO form or, if it is all day, dates with the end left out. */
  start: z.string(),
  end: z.string(),
  location: z.string().nullable(),
  geo: z.tuple([z.number(), z.number()]).optional(),
  arriveAt: z.string().optional(),
  cancelled: z.boolean(),
})
export type FeedEvent = z.infer<typeof feedEvent>

export const sheetColumn = z.enum([
  'date',
  'time',
  'endDate',
  'endTime',
  'arrival',
  'title',
  'type',
  'home',
  'away',
  'opponent',
  'location',
  'address',
  'description',
  'allDay',
  'status',
])
export type SheetColumn = z.infer<typeof sheetColumn>

export const dateOrder = z.enum(['day-first', 'month-first'])
export type DateOrder = z.infer<typeof dateOrder>

/** Where each column is, counted from 0. Null says that the sheet has none. */
export const sheetColumns = z.partialRecord(
  sheetColumn,
  z.number().int().min(0).max(999).nullable(),
)
export type SheetColumns = z.infer<typeof sheetColumns>

/** An organiser's corrections to how a spreadsheet is read. */
export const sheetChoices = z.object({
  columns: sheetColumns.optional(),
  dateOrder: dateOrder.optional(),
})
export type SheetChoices = z.infer<typeof sheetChoices>

/** How a feed's events become trips. */
export const feedSettings = z.object({
  /** How early to arrive, where an event does not say. */
  leadMinutes: z.number().int(),
  /** How long an event lasts, where it does not say. */
  lengthMinutes: z.number().int(),
  rideHome: z.boolean(),
  rotation: z.boolean(),
  meetingPoint: place.nullable(),
  childIds: z.array(id),
  leftOutTitles: z.array(z.string()),
})
export type FeedSettings = z.infer<typeof feedSettings>

export const eventNeed = z.enum(['time', 'place'])
export type EventNeed = z.infer<typeof eventNeed>

/** An occurrence that a feed made, and what the feed last said of it: null once it was called off. */
const madeTrip = z.object({
  occurrenceId: id,
  said: z.object({ title: z.string(), date: day, time, place }).nullable(),
})
export type MadeTrip = z.infer<typeof madeTrip>

const feedEntry = z.object({
  id,
  event: feedEvent,
  /** What an organiser supplied because the event lacked it. */
  byHand: z.object({ time: time.optional(), place: place.optional() }),
  needs: z.array(eventNeed),
  to: madeTrip.nullable(),
  from: madeTrip.nullable(),
})
export type FeedEntry = z.infer<typeof feedEntry>

/** What every member may know of an imported schedule. */
export const feedRow = z.object({
  id,
  groupId: id,
  name: z.string(),
  isLink: z.boolean(),
  readAt: instant,
  /** Why the latest fetch could not be used. */
  trouble: z.string().nullable(),
  /** How many events wait for an organiser to give a time or a place. */
  waiting: z.number().int(),
  /** Trips still on the schedule whose event has lost its time, or moved somewhere unknown. */
  doubtfulIds: z.array(id),
})
export type Feed = z.infer<typeof feedRow>

/** The rest of a feed, under the same id. Whoever has its link can read the team's whole calendar. */
export const feedSourceRow = z.object({
  id,
  groupId: id,
  url: z.string().nullable(),
  sheet: sheetChoices,
  settings: feedSettings,
  entries: z.array(feedEntry),
  fetchAt: instant.nullable(),
})
export type FeedSource = z.infer<typeof feedSourceRow>

/** Where a place that calendars name really is. */
export const venueRow = z.object({ id: z.string(), groupId: id, place })
