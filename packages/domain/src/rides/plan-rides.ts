import type { World } from '../engine'
import { travelModeOf } from '../groups/members'
import type { GroupState, Occurrence, Plan, PlannedStop, Ride } from '../model'
import { remembering } from '../remembering'
import { ridersIn } from '../schedule/occurrences'
import type { Reach } from '../schedule/reach'
import { MINUTE_MS, SECOND_MS } from '../time'
import { SECONDS_AT_STOP } from '../tracking/eta'
import { type Legs, orderSites, type RouteQuestion } from './order-sites'
import { isAhead } from './ride-state'
import { DESTINATION_STOP, sitesOf, startOf } from './sites'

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
): RouteQuestion {
  // Once the car is on its way, nothing but the driver changes the order.
  const isSettled = ride.status === 'in_progress' && ride.plan?.digest !== RESET
  const underWay = isSettled ? ride.plan?.stops.map(({ id }) => id) : undefined
  return {
    direction: occurrence.direction,
    mode: travelModeOf(group),
    start: startOf(world, ride),
    sites: sitesOf(world, group, occurrence, ride),
    destination: occurrence.place,
    keptOrder: ride.handOrder ?? underWay ?? null,
  }
}

function legsIn(plan: Plan, { sites }: RouteQuestion): Legs {
  const stops = plan.stops.map(({ id, travelSeconds }) => ({
    site: sites.find((it) => it.id === id) ?? null,
    travelSeconds,
  }))
  return { ...plan, stops }
}

/** Hangs a route's legs on the trip's time, which may be a departure, an arrival or a collection. */
function timetable(
  group: GroupState,
  occurrence: Occurrence,
  ride: Ride,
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
      childIds: site?.childIds ?? ridersIn(occurrence, ride).map(({ childId }) => childId),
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
  return { departAt, stops: stops.map((stop) => ({ ...stop, at: start + stop.at })) }
}

/** Gives each ride to come its stop order and times. A route is worked out once, however many share it. */
export function planRides(world: World, group: GroupState, reach: Reach): void {
  const digests = remembering<string>()
  const routes = remembering<Legs>()

  function planFor(occurrence: Occurrence, ride: Ride): Plan {
    const question = questionFor(world, group, occurrence, ride)
    const text = JSON.stringify(question)
    const digest = digests(text, () => world.server.digest(text).slice(0, 16))
    const { plan } = ride
    const holds = plan?.digest === digest && isFinal(world, plan)
    const legs = holds
      ? legsIn(plan, question)
      : routes(digest, () =>
          orderSites(question, (points) => world.server.travel(points, question.mode, group.id)),
        )
    const order = ride.handOrder ? 'by_hand' : legs.order
    return { digest, times: legs.times, order, ...timetable(group, occurrence, ride, legs) }
  }

  for (const occurrence of reach.occurrences()) {
    if (occurrence.cancelledBy !== null) continue
    const isLive = (ride: Ride): boolean =>
      ride.status === 'in_progress' || isAhead(occurrence, ride, world.now)
    const rides = occurrence.rides.map((ride) =>
      isLive(ride) ? { ...ride, plan: planFor(occurrence, ride) } : ride,
    )
    world.edit('occurrences', occurrence, { rides })
  }
}
