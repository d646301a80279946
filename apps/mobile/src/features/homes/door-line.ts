import { type AgendaItem, familyIn, homesOf, listed, type Rider } from '@carpool/domain'

function doorName({ group, viewer }: AgendaItem, rider: Rider): string {
  const homes = homesOf(group, rider)
  const [name, otherName] = homes.map((familyId) => familyIn(group, familyId)?.name)
  const own = homes.filter((familyId) => viewer.familyIds.includes(familyId))
  // Where the two homes have one surname, only "our" tells them apart.
  if (name !== otherName || own.length !== 1) return `the ${name} home`
  return own.includes(rider.familyId) ? 'our home' : 'their other home'
}

/** "From the Lee home", for riders with two homes in the group. Empty for any other. */
export function doorLine(item: AgendaItem, riders: Rider[] = item.ownRiders): string {
  const shared = riders.filter((it) => !it.withdrawn && homesOf(item.group, it).length > 1)
  const doors = listed([...new Set(shared.map((rider) => doorName(item, rider)))])
  return doors && `${item.occurrence.direction === 'to' ? 'From' : 'To'} ${doors}`
}
