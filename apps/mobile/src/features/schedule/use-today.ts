import { dayAt } from '@carpool/domain'
import { useGroups, useNow } from '@/data/state'
import { deviceLocale } from '@/ui/format'

/** "Today" is the day where the rides are, wherever the phone is. */
export function useToday(): string {
  return dayAt(useNow(), useGroups()[0]?.info.zone ?? deviceLocale().zone)
}
