import { dequal } from 'dequal/lite'
import type { World } from '../engine'
import { travelModeOf } from '../groups/members'
import type { GroupState, Occurrence, Plan, PlannedStop, Ride, Rider } from '../model'
import type { Point } from '../places'
import { remembering } from '../remembering'
import type { Reach } from '../schedule/reach'
import { MINUTE_MS, SECOND_MS } from '../time'
import { SECONDS_AT_STOP } from '../tracking/eta'
import { type Legs, orderSites, type RouteQuestion } from './order-sites'
import { isAhead } from './ride-state'
import { DESTINATION_STOP, type Site, sitesOf, spotFinderFor, startOf } from './sites'

/** The digest of a plan whose order the driver has just changed or reset. */
export const RESET = ''

/** Whether no better travel times are to be had for it. */
export function isFinal(world: World, { times }: Plan): boolean {
  return world.server.hasRoads ? times === 'roads' : times !== 'awaited'
}

function questionFor(
  world: World,
  group: GroupState,
  occurrence: Occurrence,
  ride: Ride,
  sites: Site[],
): RouteQuestion {
  // Once the car is on its way, nothing but the driver changes the order.
  const isSettled = ride.status === 'in_progress' && ride.plan?.digest !== RESET
  const underWay = isSettled ? ride.plan?.stops.map(({ id }) => id) : undefined
  return {
    direction: occurrence.direction,
    mode: travelModeOf(group),
    start: startOf(world, ride),
    sites,
    destination: occurrence.place,
    keptOrder: ride.handOrder ?? underWay ?? null,
  }
}

function legsIn(plan: Plan, { sites }: RouteQuestion): Legs {
  const stops = plan.stops.map(({ id, travelSeconds }) => ({
    site: sites.find((it) => it.id === id) ?? null,
    travelSeconds,
  }))
  return { stops, times: plan.times, order: plan.order }
}

/** Hangs a route's legs on the trip's time, which may be a departure, an arrival or a collection. */
function timetable(
  group: GroupState,
  occurrence: Occurrence,
  ride: Ride,
  riders: Rider[],
  legs: Legs,
): Pick<Plan, 'departAt' | 'stops'> {
  const there = occurrence.direction === 'to'
  let seconds = 0
  const stops = legs.stops.map(({ site, travelSeconds }, index): PlannedStop => {
    const at = (seconds + travelSeconds) * SECOND_MS
    const isOwnDoor = there && index === 0 && travelSeconds === 0 && ride.crew.length > 0
    seconds +=
      travelSeconds +
      (isOwnDoor || site?.minute !== undefined ? 0 : SECONDS_AT_STOP[travelModeOf(group)])
    return {
      id: site?.id ?? DESTINATION_STOP,
      kind: there === (site !== null) ? 'pickup' : 'dropoff',
      place: site?.kind ?? 'destination',
      childIds: site?.childIds ?? riders.map(({ childId }) => childId),
      travelSeconds,
      at,
    }
  })

  const [first] = legs.stops
  const firstAt = stops[0]?.at ?? 0
  let start = occurrence.at
  if (!there) start -= firstAt
  else if (occurrence.timeIs === 'arrive')
    start -= (stops.at(-1)?.at ?? 0) + group.info.marginMinutes * MINUTE_MS
  else if (first?.site?.kind === 'shared') start += (first.site.minute ?? 0) * MINUTE_MS - firstAt

  const departAt =
    ride.status === 'in_progress' && ride.plan ? ride.plan.departAt : start - (start % MINUTE_MS)
  for (const stop of stops) stop.at += start
  return { departAt, stops }
}

/** Digests all that is in a question. Writing out coordinates is slow, so each place is written once. */
function digesterFor(world: World): (question: RouteQuestion) => string {
  const digests = remembering<string>()
  const places = remembering<string, Point>()
  const textOf = (place: Point): string => places(place, () => JSON.stringify(place))
  return ({ direction, mode, start, sites, destination, keptOrder }) => {
    let text = `${direction} ${mode} ${keptOrder} ${start && textOf(start)} ${textOf(destination)}`
    for (const { id, kind, place, minute, childIds } of sites)
      text += ` ${id} ${kind} ${textOf(place)} ${minute} ${childIds.join()}`
    return digests(text, () => world.server.digest(text).slice(0, 16))
  }
}

function ridersByRide({ rides, riders }: Occurrence): Map<string | null, Rider[]> {
  const byRide = new Map<string | null, Rider[]>(rides.map(({ id }) => [id, []]))
  for (const rider of riders) byRide.get(rider.rideId)?.push(rider)
  return byRide
}

/** Gives each ride to come its stop order and times. A route is worked out once, however many share it. */
export function planRides(world: World, group: GroupState, reach: Reach): void {
  const spotOf = spotFinderFor(world, group)
  const digestOf = digesterFor(world)
  const routes = remembering<Legs>()

  function planFor(occurrence: Occurrence, ride: Ride, riders: Rider[]): Plan {
    const sites = sitesOf(occurrence, riders, spotOf)
    const question = questionFor(world, group, occurrence, ride, sites)
    const digest = digestOf(question)
    const { plan } = ride
    const holds = plan?.digest === digest && isFinal(world, plan)
    const legs = holds
      ? legsIn(plan, question)
      : routes(digest, () =>
          orderSites(question, (points) => world.server.travel(points, question.mode, group.id)),
        )
    const order = ride.handOrder ? 'by_hand' : legs.order
    const { departAt, stops } = timetable(group, occurrence, ride, riders, legs)
    return { digest, times: legs.times, order, departAt, stops }
  }

  for (const occurrence of reach.occurrences()) {
    if (occurrence.cancelledBy !== null) continue
    const riders = ridersByRide(occurrence)
    const rides = occurrence.rides.map((ride) => {
      const isLive = ride.status === 'in_progress' || isAhead(occurrence, ride, world.now)
      const plan = isLive ? planFor(occurrence, ride, riders.get(ride.id) ?? []) : ride.plan
      // A ride that stays the same object spares all that follows from comparing it again.
      return dequal(plan, ride.plan) ? ride : { ...ride, plan }
    })
    world.edit('occurrences', occurrence, { rides })
  }
}
