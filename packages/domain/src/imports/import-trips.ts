import { dequal } from 'dequal/lite'
import { z } from 'zod'
import type { GroupSubject } from '../access'
import { conflict, type Done, overLimit, type Refusal, type World } from '../engine'
import { makeRegular } from '../groups/membership'
import {
  type FeedEvent,
  type FeedSettings,
  type FeedSource,
  field,
  type GroupState,
  LIMITS,
  type SheetChoices,
} from '../model'
import { tripInput, welcomeRiders } from '../schedule/add-trip'
import { HOUR_MS } from '../time'
import { earlierFeed } from './earlier-feed'
import { followFeed, tripsOf } from './follow-feed'

const FETCH_EVERY_MS = HOUR_MS

const NOTHING_AHEAD = conflict('empty_calendar', 'The calendar has no events in the coming year.')

export const feedSettingsInput = z.object({
  leadMinutes: z.number().int().min(0).max(180),
  lengthMinutes: z.number().int().min(15).max(720),
  rideHome: z.boolean(),
  rotation: z.boolean(),
  meetingPoint: field.chosenPlace.nullable(),
  childIds: tripInput.shape.childIds.overwrite((ids) => [...new Set(ids)]),
  leftOutTitles: z.array(z.string().max(200)).max(LIMITS.tripsPerFeed),
})

export const DEFAULT_FEED_SETTINGS: FeedSettings = {
  leadMinutes: 30,
  lengthMinutes: 90,
  rideHome: true,
  rotation: true,
  meetingPoint: null,
  childIds: [],
  leftOutTitles: [],
}

/** What a link or a file held. `problems` names the events that could not be read. */
export interface FeedContents {
  events: FeedEvent[]
  problems: string[]
}

/** Changes a feed's settings, and passes on to its coming trips only what differs. */
export function changeSettings(
  world: World,
  group: GroupState,
  source: FeedSource,
  settings: FeedSettings,
): Refusal | undefined {
  const before = source.settings
  const added = settings.childIds.filter((id) => !before.childIds.includes(id))
  const removed = before.childIds.filter((id) => !settings.childIds.includes(id))
  const refusal = welcomeRiders(world, group, added)
  if (refusal) return refusal
  makeRegular(world, group, added)
  const { rotation, meetingPoint } = settings
  const meetsElsewhere = !dequal(meetingPoint, before.meetingPoint)
  for (const trip of source.entries.flatMap((entry) => tripsOf(world, group, entry))) {
    const childIds = [...new Set([...trip.addedChildIds, ...added])]
    world.edit('occurrences', trip, {
      addedChildIds: childIds.filter((id) => !removed.includes(id)),
      ...(rotation !== before.rotation && { rotation }),
      ...(meetsElsewhere && { meetingPoint }),
    })
  }
  return void world.edit('feedSources', source, { settings })
}

/** Takes in a fresh reading of a feed. One that is empty, or partly unreadable, cancels nothing. */
export function refreshFeed(
  world: World,
  group: GroupState,
  feedId: string,
  { events, problems }: FeedContents,
  isWhole = true,
): Refusal | undefined {
  const [feed, stored] = [group.feeds[feedId], group.feedSources[feedId]]
  if (!feed || !stored) return undefined
  const hasTrips = stored.entries.some((entry) => tripsOf(world, group, entry).length > 0)
  if (events.length === 0 && hasTrips) return NOTHING_AHEAD
  const fetchAt = stored.url === null ? null : world.now + FETCH_EVERY_MS
  const source = world.edit('feedSources', stored, { fetchAt })
  const trouble = feed.isLink && problems.length > 0 ? 'Some events could not be read.' : null
  world.edit('feeds', feed, { readAt: world.now, trouble })
  return followFeed(world, group, source, events, { isComplete: isWhole && problems.length === 0 })
}

export function noteFeedTrouble(
  world: World,
  group: GroupState,
  feedId: string,
  trouble: string,
): void {
  const [feed, source] = [group.feeds[feedId], group.feedSources[feedId]]
  if (!feed || !source) return
  world.edit('feeds', feed, { trouble })
  world.edit('feedSources', source, { fetchAt: world.now + FETCH_EVERY_MS })
}

/** Starts following a link or a file. Importing the same one again updates it. */
export function importTrips(
  { world, group }: GroupSubject,
  from: { name: string; url: string | null; sheet: SheetChoices; settings: FeedSettings },
  contents: FeedContents,
): Done | Refusal {
  if (contents.events.length === 0) return NOTHING_AHEAD
  const { name, url, sheet, settings } = from
  const { source: earlier, isWhole } = earlierFeed(group, url, contents.events, world.now) ?? {}
  const ids = { id: earlier?.id ?? world.newId(), groupId: group.id }
  const source: FeedSource = earlier
    ? { ...earlier, sheet }
    : { ...ids, url, sheet, settings: { ...settings, childIds: [] }, entries: [], fetchAt: null }
  world.put('feedSources', source)
  if (!earlier) {
    const state = { readAt: world.now, trouble: null, waiting: 0, doubtfulIds: [] }
    world.add('feeds', { ...ids, ...state, name, isLink: url !== null })
  }
  return (
    overLimit(Object.keys(group.feeds).length, LIMITS.feedsPerGroup, 'calendars in a group') ??
    changeSettings(world, group, source, settings) ??
    refreshFeed(world, group, ids.id, contents, isWhole) ?? { id: ids.id }
  )
}
