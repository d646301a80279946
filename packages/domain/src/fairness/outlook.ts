import { counted } from '../alerts/words'
import type { CrewMember, GroupState, Occurrence } from '../model'
import { isOpen } from '../rides/ride-state'
import { occurrencesOf, ridingOn } from '../schedule/occurrences'
import { assignedEntries, type Standing, standingsOf, suggestedFamily } from './standings'

/** A gap that rotation would have closed if it could. */
const UNEVEN_DRIVES = 2

export function upcomingOf(group: GroupState, now: number): Occurrence[] {
  return occurrencesOf(group).filter((it) => it.cancelledBy === null && isOpen(it, now))
}

export interface Outlook {
  standings: Standing[]
  suggested: Standing | undefined
  /** The next ride that has a driver. */
  next: Occurrence | undefined
  /** True when the coming weeks widen a gap, because of who can drive when. */
  cannotBeEven: boolean
}

export function outlookOf(group: GroupState, now: number): Outlook {
  const standings = standingsOf(group)
  const upcoming = upcomingOf(group, now)
  const [first] = upcoming
  const onNextTrip =
    group.info.shareBy === 'rides' && first
      ? ridingOn(first).map(({ familyId }) => familyId)
      : undefined
  const ahead = standingsOf(group, assignedEntries(group, upcoming))
  return {
    standings,
    suggested: suggestedFamily(standings, onNextTrip),
    next: upcoming.find(({ rides }) =>
      rides.some(({ status, crew }) => status === 'scheduled' && crew.length > 0),
    ),
    cannotBeEven:
      upcoming.some(({ rotation }) => rotation) &&
      ahead.some(
        (it, index) =>
          it.canBeAsked && it.deficit > Math.max(UNEVEN_DRIVES, standings[index]?.deficit ?? 0),
      ),
  }
}

export function roundedShare(share: number): number {
  return Math.round(share * 10) / 10
}

/** Answers "Why me?" in a sentence. */
export function whyAssigned(
  group: GroupState,
  occurrence: Occurrence,
  member: CrewMember,
  now: number,
): string {
  if (member.assignedBy === 'turn') return 'Your family has a standing turn on this day.'
  if (member.assignedBy === 'hand')
    return 'Someone in the group chose you for this one, or you took it.'
  const earlier = upcomingOf(group, now).filter(({ at }) => at < occurrence.at)
  const standing = standingsOf(group, assignedEntries(group, earlier)).find(
    (it) => it.familyId === member.familyId,
  )
  if (!standing) return 'Rotation chose your family.'
  const sofar = `By then your family will have done ${counted(standing.tally.drives, 'turn')} against a fair share of ${roundedShare(standing.fairShare)}`
  return standing.deficit >= -0.5
    ? `${sofar}, so it is your turn.`
    : `${sofar}, but the families with fewer are not free then or have turns just after.`
}
