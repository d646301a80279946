import type { Direction, GroupState, Occurrence } from '../model'
import type { CommandInput } from '../operations'
import type { RideIds } from '../rides'
import { carpool, occurrenceOn, type Parent, rideIds } from './carpool'
import { at, schoolRun } from './cast'
import type { Town } from './town'

export interface SchoolWeek {
  town: Town
  groupId: string
  seriesId: string
  parents: Parent[]
  childIds: string[]
  group(): GroupState
  /** By month and day in 2027, such as `01-11`. */
  on(day: string, direction?: Direction): Occurrence
  ids(day: string, direction?: Direction): RideIds
  assign(day: string, parent: Parent, direction?: Direction): void
  /** Moves the clock on to a day and time, such as `01-11 07:30`. */
  clock(time: string): void
  /** Drives that day's ride from start to end. */
  drive(day: string, direction?: Direction): void
  /** The titles of the alerts that a parent has had since this was last asked. */
  news(parent: Parent): string[]
}

/** Families with a weekday school run at 07:30 from Monday 11 January 2027. The first organises. */
export function schoolWeek(size = 2, trip: Partial<CommandInput<'addTrip'>> = {}): SchoolWeek {
  const { town, groupId, parents, childIds } = carpool(size)
  const organiserId = parents[0]?.userId ?? ''
  const seriesId = town.do(organiserId, 'addTrip', { ...schoolRun(groupId, childIds), ...trip })
  const group = (): GroupState => town.group(groupId)
  const on: SchoolWeek['on'] = (day, direction) => occurrenceOn(group(), `2027-${day}`, direction)
  const ids: SchoolWeek['ids'] = (day, direction) => rideIds(on(day, direction))
  const told = new Set(parents.flatMap(({ userId }) => town.inbox(userId).map(({ id }) => id)))

  return {
    ...{ town, groupId, seriesId, parents, childIds, group, on, ids },
    assign: (day, { userId, familyId }, direction) =>
      void town.do(organiserId, 'setDriver', {
        ...ids(day, direction),
        driver: { userId, familyId },
      }),
    clock: (time) => town.advanceTo(at(`2027-${time}`)),
    news: ({ userId }) =>
      town.inbox(userId).flatMap(({ id, title }) => (told.size < told.add(id).size ? [title] : [])),
    drive(day, direction): void {
      town.advanceTo(on(day, direction).at)
      const { rides, riders } = on(day, direction)
      const driverId = rides[0]?.crew[0]?.userId ?? ''
      const ride = {
        ...ids(day, direction),
        childIds: riders.filter((it) => !it.withdrawn).map((it) => it.childId),
      }
      town.do(driverId, 'startRide', ride)
      town.do(driverId, 'markRiders', { ...ride, mark: 'picked_up' })
      town.do(driverId, 'markRiders', { ...ride, mark: 'dropped_off' })
      town.do(driverId, 'endRide', ride)
    },
  }
}
