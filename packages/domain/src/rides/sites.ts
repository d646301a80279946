import type { World } from '../engine'
import { childIn, familyIn } from '../groups/members'
import { ownChild } from '../homes/custody'
import type { GroupState, Occurrence, Ride, Rider, RouteStop } from '../model'
import { distanceMetres, type Place } from '../places'
import { ridersIn } from '../schedule/occurrences'

export const DESTINATION_STOP = 'destination'

/** A place where a ride meets some of its children, other than the trip's own place. */
export interface Site {
  id: string
  kind: 'door' | 'shared'
  place: Place
  childIds: string[]
  /** On a fixed route, its minutes from the route's first stop. */
  minute?: number
}

function routeStopFor(group: GroupState, childId: string, door: Place): RouteStop | undefined {
  const { type, route } = group.info
  if (type !== 'walk' || route.length === 0) return undefined
  return (
    route.find(({ id }) => id === childIn(group, childId)?.routeStopId) ??
    route.reduce((best, stop) =>
      distanceMetres(stop.place, door) < distanceMetres(best.place, door) ? stop : best,
    )
  )
}

export function siteFor(
  world: World,
  group: GroupState,
  occurrence: Occurrence,
  rider: Rider,
): Omit<Site, 'childIds'> | undefined {
  if (occurrence.meetingPoint)
    return { id: 'meeting', kind: 'shared', place: occurrence.meetingPoint }
  // A family that has left takes its address with it, once its child has been brought home.
  const isIn = childIn(group, rider.childId) && familyIn(group, rider.familyId)?.leftAt === null
  const isHomeward = rider.state === 'picked_up' && occurrence.direction === 'from'
  const family = isIn || isHomeward ? world.findFamily(rider.familyId) : undefined
  if (!family) return undefined
  const pickup = ownChild(family, rider.childId)?.pickup
  const stop = routeStopFor(group, rider.childId, pickup ?? family.info.home)
  if (stop) return { ...stop, kind: 'shared' }
  return { id: pickup ? rider.childId : family.id, kind: 'door', place: pickup ?? family.info.home }
}

/** Where a ride's children are met. Those at the same place, such as siblings, share a site. */
export function sitesOf(
  world: World,
  group: GroupState,
  occurrence: Occurrence,
  ride: Ride,
): Site[] {
  const sites = new Map<string, Site>()
  const riders = [...ridersIn(occurrence, ride)].sort((a, b) => a.childId.localeCompare(b.childId))
  for (const rider of riders) {
    const found = siteFor(world, group, occurrence, rider)
    if (!found) continue
    const key = `${found.place.lat},${found.place.lng}`
    const site = sites.get(key) ?? { ...found, childIds: [] }
    site.childIds.push(rider.childId)
    sites.set(key, site)
  }
  return [...sites.values()]
}

/** Where the driver sets off from, once there is one. */
export function startOf(world: World, ride: Ride): Place | undefined {
  const [lead] = ride.crew
  return lead && world.findFamily(lead.familyId)?.info.home
}

export function placesByStop(
  world: World,
  group: GroupState,
  occurrence: Occurrence,
  ride: Ride,
): Record<string, Place> {
  const sites = sitesOf(world, group, occurrence, ride).map(({ id, place }) => [id, place])
  return { ...Object.fromEntries(sites), [DESTINATION_STOP]: occurrence.place }
}
