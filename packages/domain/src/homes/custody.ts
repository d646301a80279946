import type { Child, Custody, CustodyHome, CustodyPattern, FamilyState } from '../model'
import { addDays, type Day, daysBetween, type WallTime, weekdayOf } from '../time'

/** A fortnight of nights from the pattern's start. `1` is with the home whose turn begins it. */
const FORTNIGHTS = { alternate_weeks: '11111110000000', two_two_three: '11001110011000' }

function isWithNamedHome({ kind, weekdays, startDate }: CustodyPattern, date: Day): boolean {
  if (kind === 'weekdays') return weekdays.includes(weekdayOf(date))
  const nights = FORTNIGHTS[kind]
  return nights.at(daysBetween(startDate, date) % nights.length) === '1'
}

export function homeIn(custody: Custody, familyId: string): CustodyHome {
  return custody.homes.find((home) => home.familyId === familyId) as CustodyHome
}

export function otherHomeIn(custody: Custody, familyId: string): CustodyHome {
  return custody.homes.find((home) => home.familyId !== familyId) as CustodyHome
}

export function usualHomeOn(custody: Custody, date: Day): CustodyHome {
  const { pattern } = custody
  return (isWithNamedHome(pattern, date) ? homeIn : otherHomeIn)(custody, pattern.familyId)
}

/** The home that has the night which begins on this date. */
export function homeOn(custody: Custody, date: Day): CustodyHome {
  const familyId = custody.overrides[date]
  return familyId ? homeIn(custody, familyId) : usualHomeOn(custody, date)
}

export function homeAt(custody: Custody, { date, time }: WallTime): CustodyHome {
  return homeOn(custody, time < custody.pattern.changeover ? addDays(date, -1) : date)
}

/** `childId` may be either home's. */
export function custodyOf(family: FamilyState, childId: string): Custody | undefined {
  return Object.values(family.custodies).find(({ homes }) =>
    homes.some((home) => home.childId === childId),
  )
}

/** A family's own record of a child, whom a group may know by the other home's. */
export function ownChild(family: FamilyState, childId: string): Child | undefined {
  const custody = custodyOf(family, childId)
  return family.children[custody ? homeIn(custody, family.id).childId : childId]
}
