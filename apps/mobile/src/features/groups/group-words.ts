import { counted, currentFamilies, type GroupState } from '@carpool/domain'

export const TYPE_NAMES = { drive: 'Carpool', walk: 'Walking bus' }

export function groupSummary(group: GroupState): string {
  return `${TYPE_NAMES[group.info.type]} · ${counted(currentFamilies(group).length, 'family', 'families')}`
}
