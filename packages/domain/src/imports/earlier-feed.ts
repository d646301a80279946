import type { FeedEvent, FeedSource, GroupState } from '../model'
import { dayAt } from '../time'
import { eventDay } from './event-trips'
import { looseText } from './venues'

export interface EarlierFeed {
  source: FeedSource
  /** False for a file with only a few of its events. Those that it lacks are then not cancelled. */
  isWhole: boolean
}

/** The feed that this would update: the same link, or a file that shares half of its events or of this one's. */
export function earlierFeed(
  group: GroupState,
  url: string | null,
  events: FeedEvent[],
  now: number,
): EarlierFeed | undefined {
  const sources = Object.values(group.feedSources).filter((source) => source.url === url)
  if (url !== null) return sources[0] && { source: sources[0], isWhole: true }

  const { zone } = group.info
  const keysOf = (event: FeedEvent): string[] =>
    [eventDay(event, zone), event.uid ?? []].flat().map((it) => `${it} ${looseText(event.summary)}`)
  const keys = new Set(events.flatMap(keysOf))
  const [best] = sources
    .flatMap((source) => {
      const coming = source.entries.filter(({ event }) => eventDay(event, zone) >= dayAt(now, zone))
      const shared = coming.filter(({ event }) => keysOf(event).some((it) => keys.has(it))).length
      const isWhole = 2 * shared >= coming.filter(({ event }) => !event.cancelled).length
      return shared > 0 && (isWhole || 2 * shared >= events.length)
        ? { source, isWhole, shared }
        : []
    })
    .sort((a, b) => b.shared - a.shared)
  return best
}
