import { z } from 'zod'
import { day, direction, id, instant, weekday } from './fields'

export const alertTopic = z.enum([
  'approaching',
  'pickup',
  'dropoff',
  'absence',
  'schedule',
  'driver',
  'reminder',
  'people',
])
export type AlertTopic = z.infer<typeof alertTopic>

export const userRow = z.object({
  id,
  email: z.string(),
  displayName: z.string(),
  phone: z.string().nullable(),
  /** Decides how alerts write dates and times. */
  locale: z.string(),
  /** How many children they can take. Null until they say. */
  seats: z.number().int().nullable(),
  silencedTopics: z.array(alertTopic),
  emailAlerts: z.boolean(),
  mutedUserIds: z.array(id),
  createdAt: instant,
})
export type User = z.infer<typeof userRow>

/** When an adult cannot drive: a weekday, or a run of dates. No direction means both. */
export const unavailabilityRow = z.object({
  id,
  userId: id,
  weekday: weekday.nullable(),
  firstDate: day.nullable(),
  lastDate: day.nullable(),
  direction: direction.nullable(),
})
export type Unavailability = z.infer<typeof unavailabilityRow>

/** A time at which an adult is driving, so that one group can avoid another without seeing it. */
export const bookingRow = z.object({
  id: z.string(),
  userId: id,
  groupId: id,
  occurrenceId: id,
  rideId: id,
  startsAt: instant,
  endsAt: instant,
})
export type Booking = z.infer<typeof bookingRow>

export const notificationRow = z.object({
  id,
  userId: id,
  topic: alertTopic,
  title: z.string(),
  body: z.string(),
  groupId: id.nullable(),
  occurrenceId: id.nullable(),
  urgent: z.boolean(),
  createdAt: instant,
  /** When it goes to phones and inboxes outside the app: what can wait does not come at night. */
  deliverAt: instant,
  readAt: instant.nullable(),
})
export type Notification = z.infer<typeof notificationRow>

/** How far an adult has read a group's chat. */
export const readMarkRow = z.object({
  id: z.string(),
  userId: id,
  groupId: id,
  readThrough: instant,
})
