import { type AgendaItem, familyIn, homesOf, listed, type Rider } from '@carpool/domain'

/** "From the Lee home", for riders with two homes in the group. Empty for any other. */
export function doorLine(
  { group, occurrence, ownRiders }: AgendaItem,
  riders: Rider[] = ownRiders,
): string {
  const shared = riders.filter((rider) => !rider.withdrawn && homesOf(group, rider).length > 1)
  const names = new Set(shared.map(({ familyId }) => familyIn(group, familyId)?.name ?? ''))
  if (names.size === 0) return ''
  return `${occurrence.direction === 'to' ? 'From' : 'To'} the ${listed([...names])} ${names.size > 1 ? 'homes' : 'home'}`
}
