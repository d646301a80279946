import { aboutRide } from '../alerts/about-ride'
import { notify } from '../alerts/notify'
import { wordsFor } from '../alerts/words'
import { organiserIdsOf, userIdsOf } from '../groups/members'
import { homesOf } from '../homes/homes-of'
import { contactFor, isPresent } from '../links/guests'
import type { GroupState, Occurrence, Ride } from '../model'
import { sharingEndsAt } from '../rides/ride-state'
import { ridersIn } from '../schedule/occurrences'
import type { Duty } from './duties'

function closingDuty(occurrence: Occurrence, ride: Ride, userIds: string[]): Duty {
  return {
    key: `close:${ride.id}`,
    at: sharingEndsAt(occurrence, ride),
    until: Number.POSITIVE_INFINITY,
    carryOut(world): void {
      const alert = aboutRide(
        world,
        occurrence,
        'reminder',
        'Is your ride over?',
        (name) => `${name} was left running. Its location is no longer shared. Please close it.`,
      )
      notify(world, userIds, (user) => ({ ...alert(user), urgent: false }))
    },
  }
}

function lostDriverDuty(group: GroupState, occurrence: Occurrence, ride: Ride): Duty {
  const words = wordsFor(group)
  const familyIds = ridersIn(occurrence, ride)
    .filter(({ state }) => state === 'expected' || state === 'picked_up')
    .flatMap((rider) => homesOf(group, rider))
  return {
    key: `lost:${ride.id}`,
    at: ride.startedAt ?? 0,
    until: sharingEndsAt(occurrence, ride),
    carryOut: (world) =>
      notify(
        world,
        [...userIdsOf(group, familyIds), ...organiserIdsOf(group)],
        aboutRide(
          world,
          occurrence,
          'driver',
          `This ${words.ride} can no longer be followed`,
          (name) =>
            `The ${words.driver} of ${name} lost their place in the group on the way. Check where the children are.`,
        ),
      ),
  }
}

/** A ride that is under way must be closed by someone, and must not go dark without a word. */
export function runningDuties(group: GroupState, occurrence: Occurrence, ride: Ride): Duty[] {
  const crewIds = ride.crew.filter((member) => isPresent(group, member)).map(contactFor)
  return crewIds.length > 0
    ? [closingDuty(occurrence, ride, crewIds)]
    : [
        lostDriverDuty(group, occurrence, ride),
        closingDuty(occurrence, ride, organiserIdsOf(group)),
      ]
}
