import type { TravelTimes } from '../engine'
import type { Direction, Plan } from '../model'
import type { Point, TravelMode } from '../places'
import { nearestNeighbourOrder, orderStops } from '../routing/order-stops'
import { legsOf, routeSeconds } from '../routing/route-cost'
import type { Site } from './sites'

export interface RouteQuestion {
  direction: Direction
  mode: TravelMode
  start: Point | undefined
  sites: Site[]
  destination: Point
  /** Site ids in an order that must be kept. Sites that it lacks are fitted in. */
  keptOrder: string[] | null
}

/** Each site's id with the seconds from the stop before, in the order driven. The destination has none. */
export interface Legs extends Pick<Plan, 'times' | 'order'> {
  stops: { site: Site | null; travelSeconds: number }[]
}

const reversed = <T>(items: T[]): T[] => [...items].reverse()

/** The same times with the points renumbered back to front, for a route from the last to the first. */
const mirrored = (seconds: number[][]): number[][] => reversed(seconds).map(reversed)

function bestOrder(
  seconds: number[][],
  direction: Direction,
  fallback: boolean,
): { order: number[]; exact: boolean } {
  const there = fallback
    ? { order: nearestNeighbourOrder(seconds), exact: false }
    : orderStops(seconds)
  if (direction === 'to') return there
  const retraced = reversed(there.order)
  if (fallback) return { ...there, order: retraced }
  const home = orderStops(mirrored(seconds)).order.map((point) => seconds.length - 1 - point)
  const leg = legsOf(seconds)
  return {
    ...there,
    order: routeSeconds(leg, home) < routeSeconds(leg, retraced) ? home : retraced,
  }
}

function inKeptOrder(best: number[], sites: Site[], keptOrder: string[]): number[] {
  const rank = (point: number): number => keptOrder.indexOf(sites[point - 1]?.id ?? '')
  const kept = best.filter((point) => rank(point) >= 0).sort((a, b) => rank(a) - rank(b))
  return best.map((point) => (rank(point) >= 0 ? (kept.shift() as number) : point))
}

/** Point 0 is the driver's home and the last is the trip's place, whichever way the ride goes. */
export function orderSites(
  question: RouteQuestion,
  travel: (points: Point[]) => TravelTimes,
): Legs {
  const { direction, start, destination, keptOrder } = question
  const sites = [...question.sites].sort((a, b) => (a.minute ?? 0) - (b.minute ?? 0))
  const points = [start ?? destination, ...sites.map(({ place }) => place), destination]
  const { source, seconds: times } = travel(points)
  // With no driver yet, the ride may begin or end at any door.
  const seconds = times.map((row, from) =>
    row.map((cell, to) => (start || (from && to) ? cell : 0)),
  )

  const isFixed = sites.some(({ minute }) => minute !== undefined)
  const asListed = points.map((_, point) => point)
  const best = isFixed
    ? { order: direction === 'to' ? asListed : reversed(asListed), exact: true }
    : bestOrder(seconds, direction, source === 'fallback')
  const order = keptOrder && !isFixed ? inKeptOrder(best.order, sites, keptOrder) : best.order

  const path = direction === 'to' ? order : [0, ...order.slice(0, -1)]
  const stops = path.slice(1).map((point, index) => {
    const before = path[index] as number
    const [from, to] = [sites[before - 1]?.minute, sites[point - 1]?.minute]
    const timetabled = from !== undefined && to !== undefined ? Math.abs(to - from) * 60 : undefined
    return {
      site: sites[point - 1] ?? null,
      travelSeconds: timetabled ?? seconds[before]?.[point] ?? 0,
    }
  })
  return { stops, times: source, order: best.exact ? 'shortest' : 'approximate' }
}
