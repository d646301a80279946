import type { FeedEntry, FeedEvent } from '../model'
import { eventDay } from './event-trips'
import { looseText } from './venues'

type Key = (event: FeedEvent) => string | null

function indexBy<Item>(items: Item[], keyOf: (item: Item) => string | null): Map<string, Item[]> {
  const index = new Map<string, Item[]>()
  for (const item of items) {
    const key = keyOf(item)
    if (key === null) continue
    const alike = index.get(key) ?? []
    alike.push(item)
    index.set(key, alike)
  }
  return index
}

/**
 * Finds the entry that each event continues. Some feeds change every UID on each fetch, others
 * number their events by position, and a spreadsheet has none, so a UID is one sign among several.
 */
export function matchEvents(
  entries: FeedEntry[],
  events: FeedEvent[],
  zone: string,
): Map<FeedEvent, FeedEntry> {
  const title = (event: FeedEvent): string => looseText(event.summary)
  const titles = [entries.map(({ event }) => event), events].map((all) => indexBy(all, title))
  const surestFirst: Key[] = [
    (event) => `${title(event)} ${event.start} ${event.location}`,
    (event) => `${title(event)} ${event.start}`,
    (event) => event.uid,
    (event) => `${title(event)} ${eventDay(event, zone)}`,
    (event) => event.location && `${event.start} ${event.location}`,
    (event) => (titles.every((it) => it.get(title(event))?.length === 1) ? title(event) : null),
  ]

  const matches = new Map<FeedEvent, FeedEntry>()
  for (const keyOf of surestFirst) {
    const taken = new Set(matches.values())
    const free = indexBy(entries, (entry) => (taken.has(entry) ? null : keyOf(entry.event)))
    for (const event of events) {
      const entry = matches.has(event) ? undefined : free.get(keyOf(event) ?? '')?.shift()
      if (entry) matches.set(event, entry)
    }
  }
  return matches
}
