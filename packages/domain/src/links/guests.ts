import type { World } from '../engine'
import { adultIn } from '../groups/members'
import { type CrewMember, type GroupState, rowsOf } from '../model'
import { editRide, isAhead } from '../rides/ride-state'
import type { Reach } from '../schedule/reach'
import { DAY_MS } from '../time'

/** Whether one of a crew still has a place in the group. A guest has it through whoever sent them. */
export function isPresent(group: GroupState, member: CrewMember): boolean {
  const sponsor = { familyId: member.familyId, userId: contactFor(member) }
  return !member.guest?.revoked && adultIn(group, sponsor) !== undefined
}

/** Whom to tell what a driver must know. A guest has no inbox, so their sender hears instead. */
export function contactFor(member: CrewMember): string {
  return member.guest?.senderId ?? member.userId
}

/** A restore deletes every link, and a guest who has none cannot drive. */
export function revokeLinklessGuests(world: World, group: GroupState): void {
  const isLinkless = ({ guest, familyId, userId }: CrewMember): boolean =>
    guest?.revoked === false &&
    !Object.values(world.findFamily(familyId)?.rideLinks ?? {}).some((it) => it.guestId === userId)
  for (const occurrence of rowsOf(group.occurrences)) {
    for (const ride of occurrence.rides) {
      if (!ride.crew.some(isLinkless) || !isAhead(occurrence, ride, world.now)) continue
      editRide(world, occurrence, ride, ({ crew }) => {
        for (const { guest } of crew.filter(isLinkless)) if (guest) guest.revoked = true
      })
    }
  }
}

const UNNAMED_GUEST = 'A guest'
/** Less than until a ride is archived, so that history names nobody. */
const NAME_KEPT_MS = 5 * DAY_MS

/** A guest has no account to delete, so their name goes by itself: with its sender, or within a week. */
export function forgetGuests(world: World, group: GroupState, reach: Reach): void {
  for (const occurrence of reach.occurrences()) {
    if (!occurrence.rides.some(({ crew }) => crew.some(({ guest }) => guest))) continue
    const isOld = occurrence.at < world.now - NAME_KEPT_MS
    world.edit('occurrences', occurrence, ({ rides }) => {
      for (const { familyId, guest } of rides.flatMap(({ crew }) => crew)) {
        if (guest && (isOld || !adultIn(group, { familyId, userId: guest.senderId })))
          guest.name = UNNAMED_GUEST
      }
    })
  }
}
