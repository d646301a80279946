import {
  dateOrder,
  feedEvent,
  feedSettings,
  feedSettingsInput,
  field,
  LIMITS,
  onFeed,
  onGroup,
  place,
  sheetChoices,
  sheetColumns,
} from '@carpool/domain'
import { z } from 'zod'
import { endpoint, nothing } from './endpoint'

/** JSON can double a file's size. */
const maxBodyBytes = 2 * LIMITS.calendarMegabytes * 1024 * 1024
const NOT_A_LINK = 'Paste a link that starts with https:// or webcal://.'

export const calendarLink = z
  .string(NOT_A_LINK)
  .trim()
  .max(2000, NOT_A_LINK)
  .overwrite((link) => link.replace(/^(webcals?|https):/i, 'https:'))
  .regex(/^https:\/\/[^\s/]+(\/\S*)?$/, NOT_A_LINK)

const calendarSource = z.union(
  [z.object({ url: calendarLink }), z.object({ name: z.string().max(255), text: z.string() })],
  NOT_A_LINK,
)
export type CalendarSource = z.infer<typeof calendarSource>

/** How a spreadsheet was read. It gives no events until it has a date column and a date order. */
const sheetReading = z.object({
  headers: z.array(z.string()),
  columns: sheetColumns,
  dateOrder: dateOrder.nullable(),
  /** A date that reads both ways, if nothing in the sheet settles the order. */
  ambiguousDate: z.string().nullable(),
})
export type SheetReading = z.infer<typeof sheetReading>

const calendarPreview = z.object({
  events: z.array(z.object({ event: feedEvent, place: place.nullable() })),
  problems: z.array(z.string()),
  sheet: sheetReading.nullable(),
  /** The calendar that importing this would update, and whether it cancels what it lacks. */
  updates: z.object({ feedId: field.id, settings: feedSettings, isWhole: z.boolean() }).nullable(),
})
export type CalendarPreview = z.infer<typeof calendarPreview>

const reading = z.object({
  ...onGroup.ids,
  source: calendarSource,
  sheet: sheetChoices.default({}),
})

export const IMPORTS = {
  preview: endpoint({
    method: 'POST',
    path: '/api/imports/preview',
    summary: "The coming year's events in a calendar link, an ICS file or a CSV file",
    input: reading,
    output: calendarPreview,
    maxBodyBytes,
  }),
  trips: endpoint({
    method: 'POST',
    path: '/api/imports/trips',
    summary: 'Make trips from a link or a file. Importing the same one again updates them',
    input: reading.extend({ settings: feedSettingsInput }),
    output: z.object({ feedId: field.id, waiting: z.number() }),
    maxBodyBytes,
  }),
  check: endpoint({
    method: 'POST',
    path: '/api/imports/check',
    summary: 'Fetch a followed link now',
    input: z.object(onFeed.ids),
    output: nothing,
  }),
}
