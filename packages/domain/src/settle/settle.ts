import { familyIdsOf, groupIdsOf } from '../access'
import { alertRideProgress } from '../alerts/ride-alerts'
import { alertScheduleChanges } from '../alerts/schedule-alerts'
import { changesByScope, type World } from '../engine'
import { forgetLostGroups } from '../groups/leaving'
import { syncRoster } from '../groups/roster'
import { alertCustodyChanges, alertUndecidedSeats } from '../homes/custody-alerts'
import { syncDayHomes } from '../homes/day-homes'
import { syncCustodies } from '../homes/sharing'
import { forgetGuests } from '../links/guests'
import { revokeOrphanedLinks } from '../links/link-commands'
import { type GroupState, parseScopeKey } from '../model'
import { syncFamilyMembers } from '../people/family-members'
import { syncBookings } from '../rides/bookings'
import { releaseCrew } from '../rides/crew'
import { planRides } from '../rides/plan-rides'
import { coverMovedRides } from '../rotation/ruled-out'
import { type Reach, reachOfChanges, wholeOf } from '../schedule/reach'
import { topUp } from '../schedule/recurrence'
import { syncRiders } from '../schedule/riders'
import { seatChildren } from '../seating/seat-children'
import { staffCars } from '../seating/staff-cars'
import { rearmWatch } from '../watch/keep-watch'

/**
 * Commands record what people decided. These stages work out all that follows, in order. Each looks
 * only at the state, and changes nothing when it is already right, so no command needs to know
 * which of them it affects. `Reach` spares them the occurrences that no change can bear on.
 */
const GROUP_STAGES: ((world: World, group: GroupState, reach: Reach) => void)[] = [
  syncRoster,
  topUp,
  syncDayHomes,
  syncRiders,
  releaseCrew,
  forgetGuests,
  coverMovedRides,
  staffCars,
  seatChildren,
  planRides,
  rearmWatch,
]

/** Each looks at what changed, whoever or whatever changed it. */
const REACTIONS: ((world: World) => void)[] = [
  revokeOrphanedLinks,
  syncBookings,
  alertRideProgress,
  alertScheduleChanges,
  alertCustodyChanges,
  alertUndecidedSeats,
  forgetLostGroups,
]

/** The groups that changed, and those of each family and adult that changed. */
function affectedGroupIds(world: World): string[] {
  const groupsOf = (familyId: string): string[] => {
    const family = world.findFamily(familyId)
    return family ? groupIdsOf(family) : []
  }
  return [...changesByScope(world.changes()).keys()].map(parseScopeKey).flatMap(({ kind, id }) => {
    if (kind === 'group') return [id]
    if (kind === 'family') return groupsOf(id)
    const user = kind === 'user' ? world.findUser(id) : undefined
    return user ? familyIdsOf(user).flatMap(groupsOf) : []
  })
}

/** Settles groups in full, unless told how far to reach. */
export function settleGroups(world: World, groupIds: string[], reachIn = wholeOf): void {
  world.need('group', groupIds)
  for (const groupId of new Set(groupIds)) {
    const group = world.findGroup(groupId)
    if (!group) continue
    const reach = reachIn(group)
    for (const stage of GROUP_STAGES) stage(world, group, reach)
  }
}

export function settle(world: World): void {
  syncFamilyMembers(world)
  syncCustodies(world)
  settleGroups(world, affectedGroupIds(world), (group) => reachOfChanges(world, group))
}

export function react(world: World): void {
  for (const reaction of REACTIONS) reaction(world)
}
