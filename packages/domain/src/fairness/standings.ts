import { gather } from '../gather'
import { homesOf } from '../homes/homes-of'
import { type GroupFamily, type GroupState, type Occurrence, type Ride, rowsOf } from '../model'
import { ridersIn } from '../schedule/occurrences'
import { addToTallies, byTurn, deficitOf, type LedgerEntry, type Tally } from './ledger'
import { weigherFor } from './weights'

export interface Standing extends Pick<GroupFamily, 'familyId' | 'name' | 'excused' | 'tally'> {
  former: boolean
  childrenInGroup: number
  fairShare: number
  deficit: number
  /** Welcomed, still here, not excused, and with children who ride. */
  canBeAsked: boolean
}

/** One drive for each family in the crew of each ride that counts. A walk's adults share its children. */
function drivesOn(occurrence: Occurrence, counts: (ride: Ride) => boolean): LedgerEntry['drives'] {
  return gather(occurrence.rides.filter(counts), (ride) => {
    const ridersCarried = ridersIn(occurrence, ride).filter(
      ({ state }) => state !== 'absent',
    ).length
    return ride.crew.map(({ familyId }) => ({ familyId, ridersCarried }))
  })
}

/** What an occurrence adds to the stats: its completed rides only. */
export function ledgerEntryOf(occurrence: Occurrence): LedgerEntry {
  const drives = drivesOn(occurrence, ({ status }) => status === 'completed')
  return { at: occurrence.at, weights: occurrence.weights ?? {}, drives }
}

export function talliesOf(group: GroupState): Record<string, Tally> {
  return Object.fromEntries(
    Object.values(group.groupFamilies).map(({ familyId, tally }) => [familyId, tally]),
  )
}

/** Every family that is or was in the group, in joining order. `extra` looks ahead to assigned drives. */
export function standingsOf(group: GroupState, extra: LedgerEntry[] = []): Standing[] {
  const recent = rowsOf(group.occurrences)
    .filter(({ weights }) => weights !== null)
    .map(ledgerEntryOf)
  const tallies = addToTallies(talliesOf(group), [...recent, ...extra])
  const regulars = Object.values(group.groupChildren).filter(({ regular }) => regular)
  const homeIds = gather(regulars, (child) => homesOf(group, child))
  return Object.values(group.groupFamilies)
    .sort((a, b) => a.joinedAt - b.joinedAt || a.id.localeCompare(b.id))
    .map(({ familyId, name, excused, leftAt, welcomedAt }) => {
      const tally = tallies[familyId] as Tally
      const deficit = deficitOf(tally).valueOf()
      const childrenInGroup = homeIds.filter((id) => id === familyId).length
      const canBeAsked = leftAt === null && welcomedAt !== null && !excused && childrenInGroup > 0
      return {
        familyId,
        name,
        excused,
        tally,
        deficit,
        childrenInGroup,
        canBeAsked,
        former: leftAt !== null,
        fairShare: tally.drives + deficit,
      }
    })
}

/** Whose turn it is. With `onNextTrip`, only those families are considered. */
export function suggestedFamily<Family extends Pick<Standing, 'familyId' | 'tally' | 'canBeAsked'>>(
  standings: Family[],
  onNextTrip?: string[],
): Family | undefined {
  return byTurn(
    standings.filter((it) => it.canBeAsked && (onNextTrip?.includes(it.familyId) ?? true)),
  )[0]
}

/** The drives that are assigned but not yet done, as if they will be. */
export function assignedEntries(group: GroupState, occurrences: Occurrence[]): LedgerEntry[] {
  const weigh = weigherFor(group)
  return occurrences.map((occurrence) => ({
    at: occurrence.at,
    weights: weigh(occurrence),
    drives: drivesOn(
      occurrence,
      (ride) => ride.status !== 'completed' && ridersIn(occurrence, ride).length > 0,
    ),
  }))
}
