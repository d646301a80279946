import type { World } from '../engine'
import { addToHistory } from '../fairness/archive'
import { syncRoster } from '../groups/roster'
import { forgetGuests, revokeLinklessGuests } from '../links/guests'
import { type GroupState, type Occurrence, rowsOf, scopeKey } from '../model'
import { isFinal } from '../rides/plan-rides'
import { isWide, type Reach, wholeOf } from '../schedule/reach'
import { addDays, DAY_MS, dayAt } from '../time'
import { dutiesOf, keepWatch } from '../watch/keep-watch'
import { settleGroups } from './settle'

export const RECENT_DAYS = 7
/** Time changes nothing about a ride that is further off than this. */
const NEAR_MS = 8 * DAY_MS
/** All that a duty is worked out from. */
const WATCHED_TABLES = [
  'groups',
  'groupFamilies',
  'groupAdults',
  'groupChildren',
  'series',
  'occurrences',
] as const

function isOld(occurrence: Occurrence, cutoff: string): boolean {
  return (
    occurrence.date < cutoff &&
    occurrence.originalDate < cutoff &&
    occurrence.rides.every((ride) => ride.status !== 'in_progress')
  )
}

/** Moves what is old out of the group's scope, so that nothing daily grows with history. */
function archiveOld(world: World, group: GroupState): void {
  const cutoff = addDays(dayAt(world.now, group.info.zone), -RECENT_DAYS)
  const old = rowsOf(group.occurrences).filter((occurrence) => isOld(occurrence, cutoff))
  addToHistory(world, group, old)
  for (const occurrence of old) world.archive('occurrences', occurrence)

  const inUse = new Set(rowsOf(group.occurrences).map(({ seriesId }) => seriesId))
  for (const series of Object.values(group.series)) {
    if (series.endDate !== null && series.endDate < cutoff && !inUse.has(series.id))
      world.remove('series', series)
  }
  for (const range of Object.values(group.skipRanges)) {
    if (range.lastDate < cutoff) world.remove('skipRanges', range)
  }
  for (const invite of Object.values(group.invites)) {
    if (invite.expiresAt <= world.now) world.remove('invites', invite)
  }
}

function reachOfTime(world: World, group: GroupState): Reach {
  const before = world.stateBefore(scopeKey('group', group.id)).occurrences
  const isDue = (it: Occurrence): boolean =>
    it.at < world.now + NEAR_MS ||
    it !== before?.[it.id] ||
    it.rides.some(({ plan }) => !plan || !isFinal(world, plan))
  return { occurrences: () => rowsOf(group.occurrences).filter(isDue), rotation: () => true }
}

/** All that the passing of time does to a group. Running it twice changes nothing. */
export function tendGroup(world: World, groupId: string): void {
  const group = world.findGroup(groupId)
  if (!group) return
  // This loads the families and adults, before any work that would then be done again.
  syncRoster(world, group)
  forgetGuests(world, group, wholeOf(group))
  archiveOld(world, group)
  revokeLinklessGuests(world, group)
  settleGroups(world, [groupId], () => reachOfTime(world, group))
  keepWatch(world, group)
}

/** When a group next needs tending: for a duty, or because a ride's time passes and its series moves on. */
export function nextTendAt(
  group: GroupState,
  now: number,
  occurrences = rowsOf(group.occurrences),
): number {
  let soonest = now + DAY_MS
  for (const occurrence of occurrences) {
    if (occurrence.at > now) soonest = Math.min(soonest, occurrence.at)
    for (const duty of dutiesOf(group, occurrence, now)) soonest = Math.min(soonest, duty.at)
  }
  return soonest
}

function tendAtAfterChanges(world: World, group: GroupState): number {
  if (isWide(world)) return nextTendAt(group, world.now)
  const changes = world.changed('occurrences')
  const changed = changes.flatMap(({ id }) => group.occurrences[id] ?? [])
  // Only a ride home bears on the duties of other occurrences, which are those of its day.
  const homeDates = changes
    .flatMap(({ before, after }) => [before, after])
    .flatMap((it) => (it?.direction === 'from' ? [it.date] : []))
  const sameDay = [...new Set(homeDates)].flatMap((date) =>
    rowsOf(group.occurrences).filter((it) => it.date === date),
  )
  return nextTendAt(group, world.now, [...changed, ...sameDay])
}

/** The soonest tending that a command's changes call for, by group. */
export function tendingCalledFor(world: World): Map<string, number> {
  const times = new Map<string, number>()
  for (const table of WATCHED_TABLES) {
    for (const { id, before, after } of world.changed(table)) {
      const row = after ?? before
      const group = world.findGroup(row && 'groupId' in row ? row.groupId : id)
      if (group && !times.has(group.id)) times.set(group.id, tendAtAfterChanges(world, group))
    }
  }
  return times
}
