import type { RideSubject } from '../access/targets'
import { isWelcomed } from '../access/viewer'
import { forbidden, type Refusal, type World } from '../engine'
import { adultIn } from '../groups/members'
import { belongsTo } from '../homes/homes-of'
import type { GroupState, Occurrence, Ride, RideLink } from '../model'
import { isAhead, isCrew, isSharing } from '../rides/ride-state'

export const DEAD_LINK = forbidden('dead_link', 'This link no longer works.')
export const LINK_RIDE_OVER = forbidden('ride_over', 'This ride is over.')

export interface LinkSubject extends RideSubject {
  link: RideLink
}

/** A guest goes with their car, and a follower with the child, if the cars are rearranged. */
function rideOf(group: GroupState, occurrence: Occurrence, link: RideLink): Ride | undefined {
  if (link.kind === 'driver') return occurrence.rides.find((ride) => isCrew(ride, link.guestId))
  const own = occurrence.riders.filter((rider) => belongsTo(group, rider, [link.familyId]))
  const cars = occurrence.rides.filter(({ id }) => own.some(({ rideId }) => rideId === id))
  return cars.find(({ id }) => id === link.rideId) ?? cars[0]
}

/** What a link opens now. It is worked out on every use, so a link dies the moment that it should. */
export function liveLink(world: World, link: RideLink | undefined): LinkSubject | Refusal {
  const group = link && world.findGroup(link.groupId)
  const occurrence = link && group?.occurrences[link.occurrenceId]
  if (!link || !group || !occurrence) return DEAD_LINK
  const { familyId, senderId, guestId } = link
  const ride = rideOf(group, occurrence, link)
  if (!ride || !isWelcomed(group, familyId) || !adultIn(group, { familyId, userId: senderId }))
    return DEAD_LINK
  if (!isAhead(occurrence, ride, world.now) && !isSharing(occurrence, ride, world.now))
    return LINK_RIDE_OVER
  // A guest belongs to no family, so every guard but the crew's turns them away.
  const standing = { familyIds: [], welcomedFamilyIds: [], organises: false, owns: false }
  return { world, group, occurrence, ride, link, viewer: { ...standing, userId: guestId } }
}

/** The link that the actor came by. */
export function openLink(world: World): LinkSubject | Refusal {
  if (world.actor.kind !== 'link') return DEAD_LINK
  const { tokenHash } = world.actor
  return liveLink(world, world.key(tokenHash).rideLinks[tokenHash])
}
