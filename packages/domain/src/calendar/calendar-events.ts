import { clock, listed, tripName, wordsFor } from '../alerts/words'
import { adultName, childName } from '../groups/members'
import type { GroupState } from '../model'
import { arrivalOf } from '../rides/ride-state'
import { type AgendaItem, agendaOf, withOtherCars } from '../schedule/agenda'
import { MINUTE_MS } from '../time'

const SHORTEST_EVENT_MS = 15 * MINUTE_MS

export interface CalendarEvent {
  occurrenceId: string
  groupId: string
  title: string
  location: string
  notes: string
  startsAt: number
  endsAt: number
  zone: string
}

const MARK = /Carpool ride ([0-9a-f]{20}) for (\w+)/g

/** Finds one adult's events again by their notes: after a reinstall, and in a calendar that two share. */
export function occurrenceIdIn(notes: string, userId: string): string | undefined {
  // The names above the mark are typed by people, and may look like one.
  const [, occurrenceId, owner] = [...notes.matchAll(MARK)].at(-1) ?? []
  return owner === userId ? occurrenceId : undefined
}

const childrenIn = ({ group, ownRiders }: AgendaItem): string[] =>
  ownRiders.filter((it) => !it.withdrawn).map(({ childId }) => childName(group, childId))

const crewOf = ({ group, ride }: AgendaItem): string =>
  listed(ride.crew.map(({ userId }) => adultName(group, userId))) || 'nobody yet'

/** The events that an adult's calendar should hold: each ride that they drive or their child rides. */
export function calendarEventsFor(groups: GroupState[], userId: string): CalendarEvent[] {
  return agendaOf(groups, userId, ({ cancelledBy }) => cancelledBy === null).flatMap((item) => {
    const { group, occurrence, ride, role, at } = item
    const children = childrenIn(item)
    if (role !== 'driving' && children.length === 0) return []
    const words = wordsFor(group)
    const elsewhere = withOtherCars(item)
      .slice(1)
      .filter((car) => childrenIn(car).length > 0)
      .map(
        (car) =>
          ` ${listed(childrenIn(car))}: another car, with ${crewOf(car)}, at ${clock(car.at, occurrence.zone, 'en')}.`,
      )
    const startsAt = at - (at % MINUTE_MS)
    const endsAt = Math.max(arrivalOf(occurrence, ride), startsAt + SHORTEST_EVENT_MS)
    return {
      occurrenceId: occurrence.id,
      groupId: group.id,
      title: `${role === 'driving' ? `You ${words.drive}` : listed(children)}: ${tripName(occurrence)}`,
      location: occurrence.place.label,
      notes: `${group.info.name}. ${words.Driver}: ${crewOf(item)}.${elsewhere.join('')}\nCarpool ride ${occurrence.id} for ${userId}`,
      startsAt,
      endsAt: endsAt - (endsAt % MINUTE_MS),
      zone: occurrence.zone,
    }
  })
}
