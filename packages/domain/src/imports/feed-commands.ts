import { z } from 'zod'
import { type GroupSubject, mustOrganise, onGroup } from '../access'
import { isRefusal, missing, NotAtHand, type Refusal, Target } from '../engine'
import {
  eventNeed,
  type Feed,
  type FeedSource,
  feedSettings,
  field,
  type GroupState,
} from '../model'
import { place } from '../places'
import { eventDay } from './event-trips'
import { followFeed, tripsOf } from './follow-feed'
import { changeSettings, feedSettingsInput } from './import-trips'
import { knownPlace, placeKey, rememberVenue, venueName } from './venues'

export const NO_SUCH_FEED = missing('no_such_feed', 'That calendar is no longer imported.')
const NO_SUCH_EVENT = missing('no_such_event', 'That event is no longer in the calendar.')

interface FeedSubject extends GroupSubject {
  feed: Feed
}

export const onFeed = new Target(
  { ...onGroup.ids, feedId: field.id },
  (world, ids): FeedSubject | Refusal => {
    const subject = onGroup.resolve(world, ids)
    if (isRefusal(subject)) return subject
    const feed = subject.group.feeds[ids.feedId]
    return feed ? { ...subject, feed } : NO_SUCH_FEED
  },
)

/** Only the server holds it, so a device cannot predict what follows. */
function sourceOf({ group, feed }: FeedSubject): FeedSource {
  const source = group.feedSources[feed.id]
  if (!source) throw new NotAtHand([])
  return source
}

export const editFeed = onFeed.command({
  summary: "Change how an imported calendar's events become trips",
  input: feedSettingsInput.partial().shape,
  offline: 'refuse',
  guard: mustOrganise,
  run(subject, changes) {
    const { world, group } = subject
    const source = sourceOf(subject)
    return (
      changeSettings(world, group, source, { ...source.settings, ...changes }) ??
      followFeed(world, group, sourceOf(subject))
    )
  },
})

export const completeEvent = onFeed.command({
  summary: 'Give an imported event its start time or its place. A named place is remembered',
  input: { entryId: field.id, time: field.time.optional(), place: field.chosenPlace.optional() },
  offline: 'refuse',
  guard: mustOrganise,
  run(subject, { entryId, time, place }) {
    const { world, group } = subject
    const source = sourceOf(subject)
    const entry = source.entries.find(({ id }) => id === entryId)
    if (!entry) return NO_SUCH_EVENT
    const name = venueName(entry.event)
    if (place && name) rememberVenue(world, group.id, name, place)
    const entries = source.entries.map((each) => {
      const isPlaced = place && !name && placeKey(each) === placeKey(entry)
      const isTimed = time && each === entry
      return {
        ...each,
        byHand: { ...each.byHand, ...(isTimed && { time }), ...(isPlaced && { place }) },
      }
    })
    world.edit('feedSources', source, { entries })
    return Object.values(group.feedSources)
      .map((each) => followFeed(world, group, each))
      .find(isRefusal)
  },
})

export const removeFeed = onFeed.command({
  summary: 'Stop following an imported calendar, and keep or remove its coming trips',
  input: { keepTrips: z.boolean() },
  offline: 'refuse',
  guard: mustOrganise,
  run(subject, { keepTrips }) {
    const { world, group, feed } = subject
    const source = sourceOf(subject)
    const trips = keepTrips ? [] : source.entries.flatMap((entry) => tripsOf(world, group, entry))
    for (const trip of trips) world.remove('occurrences', trip)
    world.remove('feedSources', source)
    world.remove('feeds', feed)
  },
})

const eventSummary = z.object({
  entryId: field.id,
  title: z.string(),
  date: field.day,
  venue: z.string().nullable(),
  place: place.nullable(),
  placeKey: z.string(),
  needs: z.array(eventNeed),
})
export type EventSummary = z.infer<typeof eventSummary>

function summariesOf(group: GroupState, { entries }: FeedSource): EventSummary[] {
  return entries
    .filter(({ event }) => !event.cancelled)
    .map(({ id, event, byHand, needs }) => ({
      entryId: id,
      title: event.summary,
      date: eventDay(event, group.info.zone),
      venue: venueName(event),
      place: byHand.place ?? knownPlace(group, event),
      placeKey: placeKey({ id, event }),
      needs,
    }))
}

export const feedDetails = onFeed.view({
  summary: "An imported calendar's settings and coming events. Its link is never sent back",
  input: {},
  guard: mustOrganise,
  output: z.object({ settings: feedSettings, events: z.array(eventSummary) }),
  read(subject) {
    const source = sourceOf(subject)
    return { settings: source.settings, events: summariesOf(subject.group, source) }
  },
})
