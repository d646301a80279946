import type { World } from '../engine'
import { childIn } from '../groups/members'
import { type FamilyState, type GroupChild, type GroupState, rowsOf, type Series } from '../model'
import { isOpen } from '../rides/ride-state'
import { hasStarted } from '../schedule/occurrences'

function seriesRidersMoved(riders: Series['riders'], from: string, to: string): Series['riders'] {
  const both = riders.filter(({ childId }) => childId === from || childId === to)
  if (both.length === 0) return riders
  const weekdays = both.some((it) => it.weekdays === null)
    ? null
    : [...new Set(both.flatMap((it) => it.weekdays ?? []))].sort()
  return [...riders.filter((it) => !both.includes(it)), { childId: to, weekdays }]
}

/** Gives every seat of one record to the other record of the same child. */
function moveSeats(world: World, group: GroupState, from: string, to: string): void {
  for (const series of Object.values(group.series)) {
    world.edit('series', series, { riders: seriesRidersMoved(series.riders, from, to) })
  }
  const moved = (ids: string[]): string[] => [...new Set(ids.map((id) => (id === from ? to : id)))]
  for (const source of Object.values(group.feedSources)) {
    world.edit('feedSources', source, ({ settings }) => {
      settings.childIds = moved(settings.childIds)
    })
  }
  for (const occurrence of rowsOf(group.occurrences)) {
    const seated = occurrence.riders.map(({ childId }) => childId)
    world.edit('occurrences', occurrence, (draft) => {
      draft.addedChildIds = moved(draft.addedChildIds)
      draft.removedChildIds = moved(draft.removedChildIds).filter(
        (id) => id !== to || !(seated.includes(from) || seated.includes(to)),
      )
      if (seated.includes(to)) return
      for (const rider of draft.riders) if (rider.childId === from) rider.childId = to
      for (const { events, plan } of draft.rides) {
        for (const event of events) if (event.childId === from) event.childId = to
        for (const stop of plan?.stops ?? []) stop.childIds = moved(stop.childIds)
      }
    })
  }
}

/** When the sharing ends, the scheduled rides from the other home's door become that home's own. */
function splitSeats(world: World, group: GroupState, childId: string, other: GroupChild): void {
  for (const occurrence of rowsOf(group.occurrences)) {
    const isTheirs = occurrence.riders.some(
      (rider) => rider.childId === childId && rider.familyId === other.familyId,
    )
    if (!isTheirs || hasStarted(occurrence) || !isOpen(occurrence, world.now)) continue
    world.edit('occurrences', occurrence, {
      removedChildIds: [...occurrence.removedChildIds, childId],
      addedChildIds: [...occurrence.addedChildIds, other.childId],
    })
  }
}

/**
 * Lists a child once although both homes' records are in the group, under the one that it knew
 * first. The seats follow the child as records are linked, parted or taken away.
 */
export function mergeHomes(
  world: World,
  group: GroupState,
  families: FamilyState[],
  records: GroupChild[],
): GroupChild[] {
  const children = new Map(records.map((record) => [record.childId, record]))
  const isKnown = ({ childId }: GroupChild): boolean => childIn(group, childId) !== undefined

  for (const { homes } of families.flatMap((family) => Object.values(family.custodies))) {
    const [first, second] = homes.map(({ childId }) => children.get(childId))
    if (!first || !second) continue
    const [kept, other] = isKnown(second) && !isKnown(first) ? [second, first] : [first, second]
    if (isKnown(other)) moveSeats(world, group, other.childId, kept.childId)
    children.delete(other.childId)
    children.set(kept.childId, {
      ...kept,
      regular: kept.regular || other.regular,
      otherHome: { familyId: other.familyId, childId: other.childId },
    })
  }

  for (const was of Object.values(group.groupChildren)) {
    const other = was.otherHome && children.get(was.otherHome.childId)
    if (!other) continue
    if (children.has(was.childId)) splitSeats(world, group, was.childId, other)
    else {
      moveSeats(world, group, was.childId, other.childId)
      children.set(other.childId, { ...other, regular: was.regular })
    }
  }
  return [...children.values()]
}
