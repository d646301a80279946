import type { World } from '../engine'
import { type FeedEntry, type FeedEvent, type GroupState, linkId } from '../model'
import type { Place } from '../places'

const NO_PLACE = /^[-–—?.\s]*$|\btb[acd]\b|^(to be |varie[sd]\b|various|away$|unknown)/i

/** Text with its case, spacing and punctuation set aside. */
export function looseText(text: string): string {
  return text
    .toLowerCase()
    .replace(/[\s.,;:!?'"()[\]/–—-]+/g, ' ')
    .trim()
}

/** The place that an event names, on one line, unless it only says that there is none yet. */
export function venueName({ location }: FeedEvent): string | null {
  if (location === null || NO_PLACE.test(location)) return null
  return location.replace(/\s*\n\s*/g, ', ').slice(0, 200)
}

/** Entries with one key are placed together: those at one venue, or of one title with none. */
export function placeKey({ id, event }: Pick<FeedEntry, 'id' | 'event'>): string {
  const name = venueName(event)
  if (name) return `at ${looseText(name)}`
  return event.location === null && !event.geo ? `named ${looseText(event.summary)}` : id
}

/** Where an event is: where an organiser once put that name, or at its own coordinates. */
export function knownPlace(group: GroupState, event: FeedEvent): Place | null {
  const name = venueName(event)
  const { destination } = group.info
  const remembered = name && group.venues[linkId(group.id, looseText(name))]
  if (remembered) return remembered.place
  if (event.geo) return { label: name ?? event.summary, lat: event.geo[0], lng: event.geo[1] }
  return name && looseText(name) === looseText(destination.label) ? destination : null
}

export function rememberVenue(world: World, groupId: string, name: string, place: Place): void {
  world.put('venues', { id: linkId(groupId, looseText(name)), groupId, place })
}
