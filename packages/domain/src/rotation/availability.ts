import type { Occurrence, Unavailability, UserState } from '../model'
import { weekdayOf } from '../time'

export function rulesOut(rule: Unavailability, { date, direction }: Occurrence): boolean {
  if ((rule.direction ?? direction) !== direction) return false
  if (rule.weekday !== null) return rule.weekday === weekdayOf(date)
  return (rule.firstDate ?? '') <= date && date <= (rule.lastDate ?? '')
}

export function isUnavailable(user: UserState, occurrence: Occurrence): boolean {
  return Object.values(user.unavailability).some((rule) => rulesOut(rule, occurrence))
}
