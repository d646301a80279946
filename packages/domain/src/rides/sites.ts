import type { World } from '../engine'
import { childIn, familyIn } from '../groups/members'
import { ownChild } from '../homes/custody'
import type { GroupState, Occurrence, Ride, Rider, RouteStop } from '../model'
import { distanceMetres, type Place } from '../places'
import { ridersIn } from '../schedule/occurrences'

export const DESTINATION_STOP = 'destination'

/** A place where a child is met, other than the trip's own place. */
interface Spot {
  id: string
  kind: 'door' | 'shared'
  place: Place
  /** On a fixed route, its minutes from the route's first stop. */
  minute?: number
}

/** A spot, with the children whom one ride meets there. */
export interface Site extends Spot {
  childIds: string[]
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

function ownSpotOf(world: World, group: GroupState, rider: Rider): Spot | undefined {
  const family = world.findFamily(rider.familyId)
  if (!family) return undefined
  const pickup = ownChild(family, rider.childId)?.pickup
  const stop = routeStopFor(group, rider.childId, pickup ?? family.info.home)
  if (stop) return { ...stop, kind: 'shared' }
  return { id: pickup ? rider.childId : family.id, kind: 'door', place: pickup ?? family.info.home }
}

export type SpotFinder = (occurrence: Occurrence, rider: Rider) => Spot | undefined

/** Finds where a rider is met. It remembers each child's door, so keep it only while no door can change. */
export function spotFinderFor(world: World, group: GroupState): SpotFinder {
  const known = new Map<string, { familyId: string; spot: Spot | undefined }>()
  return (occurrence, rider) => {
    if (occurrence.meetingPoint)
      return { id: 'meeting', kind: 'shared', place: occurrence.meetingPoint }
    // A family that has left takes its address with it, once its child has been brought home.
    if (rider.state === 'picked_up' && occurrence.direction === 'from')
      return ownSpotOf(world, group, rider)
    const { childId, familyId } = rider
    const last = known.get(childId)
    if (last?.familyId === familyId) return last.spot
    const isIn = childIn(group, childId) && familyIn(group, familyId)?.leftAt === null
    const spot = isIn ? ownSpotOf(world, group, rider) : undefined
    known.set(childId, { familyId, spot })
    return spot
  }
}

/** Where a ride's children are met. Those at the same place, such as siblings, share a site. */
export function sitesOf(occurrence: Occurrence, riders: Rider[], spotOf: SpotFinder): Site[] {
  const sites: Site[] = []
  for (const rider of [...riders].sort((a, b) => (a.childId < b.childId ? -1 : 1))) {
    const spot = spotOf(occurrence, rider)
    if (!spot) continue
    const { id, kind, place, minute } = spot
    const shared = sites.find((it) => it.place.lat === place.lat && it.place.lng === place.lng)
    if (shared) shared.childIds.push(rider.childId)
    else sites.push({ id, kind, place, minute, childIds: [rider.childId] })
  }
  return sites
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
  const sites = sitesOf(occurrence, ridersIn(occurrence, ride), spotFinderFor(world, group))
  const places = sites.map(({ id, place }) => [id, place])
  return { ...Object.fromEntries(places), [DESTINATION_STOP]: occurrence.place }
}
