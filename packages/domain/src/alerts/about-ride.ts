import type { World } from '../engine'
import type { AlertTopic, Occurrence, User } from '../model'
import { HOUR_MS } from '../time'
import type { Alert } from './notify'
import { dayAndClock, tripName } from './words'

/** Reaches from late one evening to the next morning's rides. */
const URGENT_WITHIN_MS = 12 * HOUR_MS

export function isImminent(occurrence: Occurrence, now: number): boolean {
  return occurrence.at - now < URGENT_WITHIN_MS
}

/** An alert that opens a ride. `body` is given the ride's name and time in the recipient's locale. */
export function aboutRide(
  world: World,
  occurrence: Occurrence,
  topic: AlertTopic,
  title: string,
  body: (ride: string, locale: string) => string,
): (recipient: User) => Alert {
  return ({ locale }) => ({
    topic,
    title,
    body: body(
      `${tripName(occurrence)} on ${dayAndClock(occurrence.at, occurrence.zone, locale)}`,
      locale,
    ),
    groupId: occurrence.groupId,
    occurrenceId: occurrence.id,
    urgent: isImminent(occurrence, world.now),
  })
}
