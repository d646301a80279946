import { type Custody, type CustodyPattern, homeIn, otherHomeIn } from '@carpool/domain'
import { shortDay, WEEKDAYS, weekdayList } from '@/ui/format'

export const twoHomesPath = (familyId: string, childId: string): string =>
  `/families/${familyId}/two-homes?childId=${childId}`

export const PATTERN_NAMES: Record<CustodyPattern['kind'], string> = {
  weekdays: 'By weekday',
  alternate_weeks: 'Alternate weeks',
  two_two_three: '2-2-3',
}

export function patternLine(custody: Custody): string {
  const { kind, familyId, weekdays, startDate } = custody.pattern
  const [named, other] = [homeIn(custody, familyId).name, otherHomeIn(custody, familyId).name]
  if (kind !== 'weekdays') return `Starting with ${named} on ${shortDay(startDate)}`
  const rest = WEEKDAYS.filter((day) => !weekdays.includes(day))
  if (rest.length === 0 || weekdays.length === 0)
    return `Every night with ${rest.length === 0 ? named : other}`
  return `${named}: ${weekdayList(weekdays)}. ${other}: ${weekdayList(rest)}`
}
