import type { World } from '../engine'
import { childIn } from '../groups/members'
import { ownChild } from '../homes/custody'
import { dayHomeOf } from '../homes/homes-of'
import {
  type Absence,
  type FamilyState,
  type GroupState,
  type Occurrence,
  type Rider,
  rowsOf,
  type Series,
} from '../model'
import { isOpen } from '../rides/ride-state'
import { seatsIn } from '../seating/seats'
import { type Day, weekdayOf } from '../time'
import { ridersIn, seriesOf } from './occurrences'
import { absenceCovers, reachOfChanges } from './reach'

export function seriesRidersOn(series: Series, date: Day): string[] {
  const weekday = weekdayOf(date)
  return series.riders
    .filter((rider) => rider.weekdays?.includes(weekday) ?? true)
    .map((rider) => rider.childId)
}

/** The absences by which a family has taken a child off an occurrence. */
export function absencesFrom(
  family: FamilyState,
  childId: string,
  occurrence: Occurrence,
): Absence[] {
  const ownId = ownChild(family, childId)?.id
  return rowsOf(family.absences).filter(
    (absence) => absence.childId === ownId && absenceCovers(absence, occurrence),
  )
}

export function listedChildIds(group: GroupState, occurrence: Occurrence): string[] {
  const series = seriesOf(group, occurrence)
  const regulars = series ? seriesRidersOn(series, occurrence.originalDate) : []
  return [...new Set([...regulars, ...occurrence.addedChildIds])].filter(
    (childId) => !occurrence.removedChildIds.includes(childId),
  )
}

/** Where a latecomer goes once every car has set off. */
function runningCarWithRoom(group: GroupState, occurrence: Occurrence): string | null {
  if (occurrence.rides.some(({ status }) => status === 'scheduled')) return null
  const car = occurrence.rides.find(
    (ride) =>
      ride.status === 'in_progress' &&
      ridersIn(occurrence, ride).length < seatsIn(group, occurrence, ride),
  )
  return car?.id ?? null
}

/** Who should be on an occurrence now. What has happened to a child already is never rewritten. */
export function ridersFor(world: World, group: GroupState, occurrence: Occurrence): Rider[] {
  const before = new Map(occurrence.riders.map((rider) => [rider.childId, rider]))
  const onlyRide = occurrence.rides.length === 1 ? occurrence.rides[0] : undefined
  const marked = occurrence.riders.filter((rider) => rider.state !== 'expected')
  const childIds = new Set([...listedChildIds(group, occurrence), ...marked.map((r) => r.childId)])

  return [...childIds].flatMap((childId): Rider[] => {
    const rider = before.get(childId)
    if (rider && rider.state !== 'expected') return [rider]
    const child = childIn(group, childId)
    if (!child) return []
    const familyId = dayHomeOf(occurrence, child)
    // A device sees only its own families' absences, and keeps what it was told of the others.
    const withdrawn = world.holds('family', familyId)
      ? absencesFrom(world.family(familyId), childId, occurrence).length > 0
      : (rider?.withdrawn ?? false)
    return [
      {
        approachedAt: rider?.approachedAt ?? null,
        toldDoorAt: rider?.toldDoorAt ?? null,
        seatedBy: rider?.seatedBy ?? null,
        childId,
        familyId,
        state: 'expected',
        withdrawn,
        rideId: withdrawn
          ? null
          : (onlyRide?.id ?? rider?.rideId ?? runningCarWithRoom(group, occurrence)),
      },
    ]
  })
}

/** Works out each open occurrence's riders from its series, its own changes and the absences. */
export function syncRiders(
  world: World,
  group: GroupState,
  reach = reachOfChanges(world, group),
): void {
  for (const series of Object.values(group.series)) {
    const riders = series.riders.filter(({ childId }) => childIn(group, childId))
    world.edit('series', series, { riders })
  }
  for (const occurrence of reach.occurrences()) {
    if (!isOpen(occurrence, world.now)) continue
    world.edit('occurrences', occurrence, { riders: ridersFor(world, group, occurrence) })
  }
}
