import { familyIn } from '../groups/members'
import type { GroupFamily, GroupState, Occurrence } from '../model'
import { addToTallies, deficitOf, EMPTY_TALLY, type LedgerEntry } from './ledger'
import { assignedEntries } from './standings'

/** Enough to carry the turns on where they left off. Past it, only what was recorded counts. */
const MOST_DRIVES = 1

/** A ride that nobody started froze no weights, and today's would charge a newcomer for it. */
function withoutNewcomers(group: GroupState, entry: LedgerEntry): LedgerEntry {
  const weights = Object.entries(entry.weights).filter(
    ([familyId]) => (familyIn(group, familyId)?.welcomedAt ?? 0) <= entry.at,
  )
  return { ...entry, weights: Object.fromEntries(weights) }
}

/**
 * What a family would owe for the past rides that had a driver and that nobody started, these
 * among them. The stats leave such rides out. If rotation did too, it would deal the coming weeks
 * afresh each day in a group that never taps Start.
 */
export function unrecordedDeficits(
  group: GroupState,
  past: Occurrence[],
): (family: GroupFamily) => number {
  const lastWelcome = Math.max(
    ...Object.values(group.groupFamilies).map((it) => it.welcomedAt ?? 0),
  )
  const entries = assignedEntries(
    group,
    past.filter(({ cancelledBy }) => cancelledBy === null),
  )
    .filter(({ drives }) => drives.length > 0)
    .map((entry) => (entry.at < lastWelcome ? withoutNewcomers(group, entry) : entry))
  const tallies = addToTallies({}, entries)
  return ({ familyId, unrecordedDeficit }) => {
    const deficit = unrecordedDeficit + deficitOf(tallies[familyId] ?? EMPTY_TALLY).valueOf()
    return Math.max(-MOST_DRIVES, Math.min(MOST_DRIVES, deficit))
  }
}
