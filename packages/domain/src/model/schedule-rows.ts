import { z } from 'zod'
import { place } from '../places/place'
import { dayHome } from './custody-row'
import { day, direction, id, instant, time, weekday } from './fields'
import { ride, rider } from './ride'

/** What a series gives each of its occurrences. A one-off has its own. */
const tripDetails = z.object({
  title: z.string(),
  direction,
  time,
  /** On a ride home the time is always when the children are collected. */
  timeIs: z.enum(['depart', 'arrive']),
  zone: z.string(),
  place,
  /** Where everyone gathers, instead of at their own doors. */
  meetingPoint: place.nullable(),
  rotation: z.boolean(),
})
export type TripDetails = z.infer<typeof tripDetails>

export const seriesRow = tripDetails.extend({
  id,
  groupId: id,
  weekdays: z.array(weekday),
  startDate: day,
  endDate: day.nullable(),
  /** A rider with no weekdays of their own rides on all of the series'. */
  riders: z.array(z.object({ childId: id, weekdays: z.array(weekday).nullable() })),
  /** Standing turns: a family drives this trip on that weekday, and rotation works around it. */
  turns: z.array(z.object({ weekday, familyId: id })),
  /** The first part of this trip, if an edit from some date onward split this part off. */
  firstPartId: id.nullable(),
  createdAt: instant,
})
export type Series = z.infer<typeof seriesRow>

/** One direction on one date, with its riders and its cars. It is stored and sent as a whole. */
export const occurrenceRow = tripDetails.extend({
  id,
  groupId: id,
  seriesId: id.nullable(),
  /** The date that its series gave it, wherever it has moved since. */
  originalDate: day,
  date: day,
  /** The instant of `date` and `time` in `zone`. */
  at: instant,
  isException: z.boolean(),
  /** Who or what cancelled it: `hand`, or the id of a skip range. */
  cancelledBy: z.string().nullable(),
  /** Children put on or taken off this date alone. `riders` follows from these and the series. */
  addedChildIds: z.array(id),
  removedChildIds: z.array(id),
  /** By child id, for children with two homes. */
  dayHomes: z.record(z.string(), dayHome),
  riders: z.array(rider),
  rides: z.array(ride),
  /** Each family's weight in sharing out its drives, frozen when its first ride completes. */
  weights: z.record(z.string(), z.number()).nullable(),
  /** The reminders and warnings that have gone out, so that each goes once. */
  raised: z.array(z.string()),
  /** Its latest change on the day itself, and which families have seen that. */
  notice: z.object({ at: instant, seenByFamilyIds: z.array(id) }).nullable(),
})
export type Occurrence = z.infer<typeof occurrenceRow>

/**
 * Leaves out all that is worked out from where people live. The time from a door to three venues
 * gives the door away, as does the time to a pin that the reader can move.
 */
export function withoutWhereabouts(occurrence: Occurrence): Occurrence {
  return {
    ...occurrence,
    meetingPoint: null,
    raised: [],
    riders: occurrence.riders.map((it) => ({ ...it, approachedAt: null, toldDoorAt: null })),
    rides: occurrence.rides.map((it) => ({
      ...it,
      plan: null,
      handOrder: null,
      toldDepartAt: null,
      events: it.events.filter(({ type }) => type !== 'approaching'),
    })),
  }
}
