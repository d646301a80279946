import { forbidden, isRefusal, missing, type Refusal, Target, type World } from '../engine'
import { DEAD_LINK, openLink } from '../links/live-link'
import {
  type FamilyMember,
  type FamilyState,
  field,
  type GroupState,
  linkId,
  type Occurrence,
  type Ride,
  type UserState,
} from '../model'
import { type Viewer, viewerOf } from './viewer'

export interface AccountSubject {
  world: World
  user: UserState
}
export interface FamilySubject extends AccountSubject {
  family: FamilyState
  member: FamilyMember
}
export interface GroupSubject {
  world: World
  group: GroupState
  viewer: Viewer
}
export interface OccurrenceSubject extends GroupSubject {
  occurrence: Occurrence
}
export interface RideSubject extends OccurrenceSubject {
  ride: Ride
}

// A stranger gets the same answer whether or not the thing exists.
export const NOT_IN_GROUP = forbidden('not_in_group', "You're no longer in this group.")
export const NOT_IN_FAMILY = forbidden('not_in_family', "You're no longer in this family.")
export const NO_SUCH_RIDE = missing('no_such_ride', 'That ride is no longer on the schedule.')
const NO_ACCOUNT = forbidden('no_account', 'Sign in to do that.')

export const onAccount = new Target({}, (world): AccountSubject | Refusal => {
  const user = world.actor.kind === 'user' ? world.findUser(world.actor.userId) : undefined
  return user ? { world, user } : NO_ACCOUNT
})

export const onFamily = new Target(
  { familyId: field.id },
  (world, { familyId }): FamilySubject | Refusal => {
    const account = onAccount.resolve(world, {})
    if (isRefusal(account)) return account
    const member = account.user.familyMembers[linkId(familyId, account.user.id)]
    if (!member) return NOT_IN_FAMILY
    return { ...account, member, family: world.family(familyId) }
  },
)

export const onGroup = new Target(
  { groupId: field.id },
  (world, { groupId }): GroupSubject | Refusal => {
    if (world.actor.kind !== 'user') return NO_ACCOUNT
    const group = world.findGroup(groupId)
    const viewer = group && viewerOf(group, world.actor.userId)
    return group && viewer ? { world, group, viewer } : NOT_IN_GROUP
  },
)

export const onOccurrence = new Target(
  { ...onGroup.ids, occurrenceId: field.id },
  (world, ids): OccurrenceSubject | Refusal => {
    const subject = onGroup.resolve(world, ids)
    if (isRefusal(subject)) return subject
    const occurrence = subject.group.occurrences[ids.occurrenceId]
    return occurrence ? { ...subject, occurrence } : NO_SUCH_RIDE
  },
)

function rideByLink(world: World, rideId: string): RideSubject | Refusal {
  const subject = openLink(world)
  if (isRefusal(subject)) return subject
  return subject.link.kind === 'driver' && subject.ride.id === rideId ? subject : DEAD_LINK
}

/** The one target that admits a link as well as a person. */
export const onRide = new Target(
  { ...onOccurrence.ids, rideId: field.id },
  (world, ids): RideSubject | Refusal => {
    if (world.actor.kind === 'link') return rideByLink(world, ids.rideId)
    const subject = onOccurrence.resolve(world, ids)
    if (isRefusal(subject)) return subject
    const ride = subject.occurrence.rides.find(({ id }) => id === ids.rideId)
    return ride ? { ...subject, ride } : NO_SUCH_RIDE
  },
)
