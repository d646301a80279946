import { isImminent } from '../alerts/about-ride'
import { notify } from '../alerts/notify'
import { counted, shortDay, tripName } from '../alerts/words'
import { overLimit, type Refusal, type World } from '../engine'
import { organiserIdsOf } from '../groups/members'
import { contactFor } from '../links/guests'
import {
  type Direction,
  type Feed,
  type FeedEntry,
  type FeedEvent,
  type FeedSource,
  type GroupState,
  LIMITS,
  type MadeTrip,
  type Occurrence,
} from '../model'
import { hasStarted } from '../schedule/occurrences'
import { refuseTooManySeats } from '../seating/seat-limit'
import { dayAt } from '../time'
import { eventDay, eventTrips, hasTime } from './event-trips'
import { changeable, followTrip } from './follow-trip'
import { matchEvents } from './match-events'
import { knownPlace, venueName } from './venues'

const TITLE_LENGTH = 60

export function tripsOf(world: World, group: GroupState, entry: FeedEntry): Occurrence[] {
  return [entry.to, entry.from].flatMap((made) => changeable(world, group, made) ?? [])
}

/** A driver may have left without tapping Start, so a ride whose time has come counts too. */
function hasSetOff(world: World, group: GroupState, made: MadeTrip | null): boolean {
  const trip = made && group.occurrences[made.occurrenceId]
  return trip?.cancelledBy === null && (hasStarted(trip) || trip.at <= world.now)
}

function followEntry(
  world: World,
  group: GroupState,
  source: FeedSource,
  entry: FeedEntry,
): FeedEntry {
  const { event, byHand } = entry
  const isOff = event.cancelled || source.settings.leftOutTitles.includes(event.summary)
  const place = byHand.place ?? knownPlace(group, event)
  const trips = eventTrips(event, place, source.settings, group.info.zone, byHand)
  const title = [...event.summary].slice(0, TITLE_LENGTH).join('').trim()

  function said(direction: Direction): MadeTrip['said'] {
    // While a time or a place is in doubt, a trip that exists keeps its old one and is flagged.
    const before = entry[direction]?.said
    const stands = trips.needs.includes('time') && before?.date === trips.date
    const when = stands ? before : trips[direction]
    const where = place ?? before?.place
    return !isOff && when && where
      ? { title, date: when.date, time: when.time, place: where }
      : null
  }
  // Children who were taken there need their ride home that day, whatever becomes of the event.
  const [there, home] = [said('to'), said('from')]
  const isOwed =
    source.settings.rideHome &&
    hasSetOff(world, group, entry.to) &&
    there?.date !== entry.to?.said?.date
  return {
    ...entry,
    needs: isOff ? [] : trips.needs,
    to: followTrip(world, group, source, 'to', entry.to, there),
    from: followTrip(world, group, source, 'from', isOwed ? null : entry.from, home) ?? entry.from,
  }
}

/** What was set by hand lapses when the calendar says something new on the same point. */
function continued(entry: FeedEntry, event: FeedEvent, zone: string): FeedEntry {
  const { time, place } = entry.byHand
  const keepsTime = !hasTime(event, zone) && eventDay(event, zone) === eventDay(entry.event, zone)
  const keepsPlace = venueName(event) === null && !event.geo
  const byHand = { ...(time && keepsTime && { time }), ...(place && keepsPlace && { place }) }
  return { ...entry, event, byHand }
}

function alertNeeds(world: World, group: GroupState, feed: Feed, entries: FeedEntry[]): void {
  if (entries.length === 0) return
  const trips = entries.flatMap((entry) => tripsOf(world, group, entry))
  const doubtful = trips.filter(({ cancelledBy }) => cancelledBy === null)
  notify(world, organiserIdsOf(group), {
    topic: 'schedule',
    title: `${counted(entries.length, 'event needs', 'events need')} a time or a place`,
    body: `${feed.name} has changed. Open the schedule of ${group.info.name} to settle it.`,
    groupId: group.id,
    urgent: doubtful.some((trip) => isImminent(trip, world.now)),
  })
  for (const trip of doubtful.filter(({ id }) => !feed.doubtfulIds.includes(id))) {
    const crew = trip.rides.flatMap((ride) => ride.crew.map(contactFor))
    notify(world, crew, ({ locale }) => ({
      topic: 'schedule',
      title: `${tripName(trip)} may be changing`,
      body: `Its time or place on ${shortDay(trip.at, trip.zone, locale)} is in doubt. Check with an organiser before you leave.`,
      groupId: group.id,
      occurrenceId: trip.id,
      urgent: isImminent(trip, world.now),
    }))
  }
}

/**
 * Brings a feed's trips into line with its events, its settings and the places that are known.
 * With no `events`, it works from those that were last read.
 */
export function followFeed(
  world: World,
  group: GroupState,
  source: FeedSource,
  events = source.entries.map(({ event }) => event),
  { isComplete = true } = {},
): Refusal | undefined {
  const { zone } = group.info
  const today = dayAt(world.now, zone)
  const current = source.entries.filter(
    (entry) => eventDay(entry.event, zone) >= today || tripsOf(world, group, entry).length > 0,
  )
  const matches = matchEvents(current, events, zone)
  const matched = new Set(matches.values())
  const listed = events.flatMap((event): FeedEntry[] => {
    const entry = matches.get(event)
    if (entry) return [continued(entry, event, zone)]
    if (eventDay(event, zone) < today) return []
    return [{ id: world.newId(), event, byHand: {}, needs: [], to: null, from: null }]
  })
  // Many feeds drop an event as it begins, when its ride home is still to come.
  const isCalledOff = ({ event }: FeedEntry): boolean =>
    isComplete && (event.allDay ? event.start > today : Date.parse(event.start) > world.now)
  const dropped = current
    .filter((entry) => !matched.has(entry) && (entry.to || entry.from || !isCalledOff(entry)))
    .map((entry) =>
      isCalledOff(entry) ? { ...entry, event: { ...entry.event, cancelled: true } } : entry,
    )

  const all = [...listed, ...dropped]
  const wanted = all.filter(
    ({ event }) => !event.cancelled && !source.settings.leftOutTitles.includes(event.summary),
  )
  const tripCount = wanted.length * (source.settings.rideHome ? 2 : 1)
  const tooMany = overLimit(tripCount, LIMITS.tripsPerFeed, 'trips from one calendar')
  if (tooMany) return tooMany

  const entries = all.map((entry) => followEntry(world, group, source, entry))
  const waiting = entries.filter(({ needs }) => needs.length > 0)
  const knownNeeds = new Map(current.map(({ id, needs }) => [id, needs]))
  const fresh = waiting.filter(({ id, needs }) =>
    needs.some((need) => !knownNeeds.get(id)?.includes(need)),
  )
  const feed = group.feeds[source.id] as Feed
  alertNeeds(world, group, feed, fresh)
  world.edit('feedSources', source, { entries })
  world.edit('feeds', feed, {
    waiting: waiting.length,
    doubtfulIds: waiting.flatMap((entry) => tripsOf(world, group, entry)).map(({ id }) => id),
  })
  const count = Object.keys(group.occurrences).length
  return (
    overLimit(count, LIMITS.occurrencesPerGroup, 'rides on one schedule') ??
    refuseTooManySeats(world)
  )
}
