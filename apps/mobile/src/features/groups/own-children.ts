import {
  belongsTo,
  type GroupChild,
  type GroupState,
  hasDatesLeft,
  type Series,
} from '@carpool/domain'

export function childrenIn(group: GroupState, familyIds: string[]): GroupChild[] {
  return Object.values(group.groupChildren).filter((child) => belongsTo(group, child, familyIds))
}

export function repeatingTrips(group: GroupState, now: number): Series[] {
  return Object.values(group.series)
    .filter((series) => hasDatesLeft(series, now))
    .sort((a, b) => a.startDate.localeCompare(b.startDate) || a.time.localeCompare(b.time))
}

export function daysRidden(series: Series, { childId }: GroupChild): number[] {
  const rider = series.riders.find((it) => it.childId === childId)
  return rider ? (rider.weekdays ?? series.weekdays) : []
}
