import { type AgendaItem, doorOf, familyIn, homesOf, listed, type Rider } from '@carpool/domain'

function doorName({ group, viewer }: AgendaItem, rider: Rider): string {
  const homes = homesOf(group, rider)
  const [name, otherName] = homes.map((familyId) => familyIn(group, familyId)?.name)
  const own = homes.filter((familyId) => viewer.familyIds.includes(familyId))
  // Where the two homes have one surname, only "our" tells them apart.
  if (name !== otherName || own.length !== 1) return `the ${name} home`
  return own.includes(rider.familyId) ? 'our home' : 'their other home'
}

function sharedStopName({ group, occurrence, ride }: AgendaItem, rider: Rider): string | undefined {
  const stop = doorOf(ride, rider.childId)
  if (stop?.place !== 'shared') return undefined
  const place = occurrence.meetingPoint ?? group.info.route.find(({ id }) => id === stop.id)?.place
  return place?.label
}

/** "From the Lee home", for riders with two homes or a meeting point. Empty for those at their one door. */
export function doorLine(item: AgendaItem, riders: Rider[] = item.ownRiders): string {
  const names = riders
    .filter(({ withdrawn }) => !withdrawn)
    .flatMap(
      (rider) =>
        sharedStopName(item, rider) ??
        (homesOf(item.group, rider).length > 1 ? doorName(item, rider) : []),
    )
  const doors = listed([...new Set(names)])
  return doors && `${item.occurrence.direction === 'to' ? 'From' : 'To'} ${doors}`
}
