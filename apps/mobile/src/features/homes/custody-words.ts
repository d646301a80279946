import {
  type Custody,
  type CustodyHome,
  type CustodyPattern,
  homeIn,
  otherHomeIn,
} from '@carpool/domain'
import { shortDay, WEEKDAYS, weekdayList } from '@/ui/format'

export const twoHomesPath = (familyId: string, childId: string): string =>
  `/families/${familyId}/two-homes?childId=${childId}`

export const PATTERN_NAMES: Record<CustodyPattern['kind'], string> = {
  weekdays: 'By weekday',
  alternate_weeks: 'Alternate weeks',
  two_two_three: '2-2-3',
}

/** The two homes often have the same surname, so the viewer's own is never called by it. */
export const homeName = (home: CustodyHome, ownFamilyId: string): string =>
  home.familyId === ownFamilyId ? 'Our home' : home.name

export function patternLine(custody: Custody, ownFamilyId: string): string {
  const { kind, familyId, weekdays, startDate } = custody.pattern
  const [named, other] = [homeIn, otherHomeIn].map((pick) =>
    homeName(pick(custody, familyId), ownFamilyId),
  )
  if (kind !== 'weekdays') return `${named} first, from ${shortDay(startDate)}`
  const rest = WEEKDAYS.filter((day) => !weekdays.includes(day))
  if (rest.length === 0 || weekdays.length === 0)
    return `${rest.length === 0 ? named : other}: every night`
  return `${named}: ${weekdayList(weekdays)}. ${other}: ${weekdayList(rest)}`
}
