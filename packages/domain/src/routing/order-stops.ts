import { cheapestInsertion, type Leg, legsOf, routeSeconds } from './route-cost'
import { seededRandom } from './seeded-random'

const MAX_EXACT_STOPS = 12
const SEARCH_ROUNDS = 1500

/** Always goes to the nearest stop left. Point 0 is the start and the last point is the end. */
export function nearestNeighbourOrder(seconds: number[][]): number[] {
  const leg = legsOf(seconds)
  const end = seconds.length - 1
  const left = new Set(Array.from({ length: Math.max(0, end - 1) }, (_, index) => index + 1))
  const order = [0]
  for (let here = 0; left.size > 0; left.delete(here)) {
    const from = here
    here = [...left].reduce((best, point) => (leg(from, point) < leg(from, best) ? point : best))
    order.push(here)
  }
  return [...order, end]
}

/** Held-Karp: the best time through each set of stops, ending at each of them. */
function shortestOrder(leg: Leg, stops: number): number[] {
  const everyStop = (1 << stops) - 1
  const best = new Float64Array((everyStop + 1) * stops)
  const cameFrom = new Int8Array(best.length)

  function bestWayTo(point: number, through: number, slot: number): void {
    let time = through === 0 ? leg(0, point) : Number.POSITIVE_INFINITY
    let from = -1
    for (let rest = through; rest !== 0; rest &= rest - 1) {
      const last = 31 - Math.clz32(rest & -rest)
      const candidate = (best[through * stops + last] as number) + leg(last + 1, point)
      if (candidate < time || from < 0) {
        time = candidate
        from = last
      }
    }
    best[slot] = time
    cameFrom[slot] = from
  }

  for (let set = 1; set <= everyStop; set++) {
    for (let rest = set; rest !== 0; rest &= rest - 1) {
      const last = 31 - Math.clz32(rest & -rest)
      bestWayTo(last + 1, set ^ (1 << last), set * stops + last)
    }
  }
  // The empty set's slot is free, and takes the way to the end.
  bestWayTo(stops + 1, everyStop, 0)

  const order = [stops + 1]
  for (let set = everyStop, last = cameFrom[0] as number; last >= 0; ) {
    order.unshift(last + 1)
    const before = cameFrom[set * stops + last] as number
    set ^= 1 << last
    last = before
  }
  return [0, ...order]
}

/** Takes some stops out and puts them back where they cost least, now and then keeping a worse route. */
function improvedOrder(leg: Leg, first: number[]): number[] {
  const random = seededRandom(first.length)
  const below = (limit: number): number => Math.floor(random() * limit)
  let current = { order: first, time: routeSeconds(leg, first) }
  let best = current
  const tolerance = current.time / first.length / 2

  for (let round = 0; round < SEARCH_ROUNDS; round++) {
    const order = [...current.order]
    const start = 1 + below(order.length - 2)
    if (round % 4 === 0)
      order.splice(start, 0, ...order.splice(start, below(order.length - start)).reverse())
    const taken = order.splice(start, Math.min(below(8), order.length - 1 - start))
    for (let extra = below(4); extra > 0; extra--)
      taken.push(...order.splice(1 + below(order.length - 2), 1))
    while (taken.length > 0) {
      const [point] = taken.splice(below(taken.length), 1) as [number]
      order.splice(cheapestInsertion(leg, order, point).index, 0, point)
    }
    const time = routeSeconds(leg, order)
    if (time < current.time + tolerance * random() * (1 - round / SEARCH_ROUNDS))
      current = { order, time }
    if (time < best.time) best = { order, time }
  }
  return best.order
}

/** The quickest way from point 0 to the last point through all the others. `order` includes both. */
export function orderStops(seconds: number[][]): { order: number[]; exact: boolean } {
  const stops = seconds.length - 2
  if (stops <= 1) return { order: seconds.map((_, point) => point), exact: true }
  const leg = legsOf(seconds)
  if (stops <= MAX_EXACT_STOPS) return { order: shortestOrder(leg, stops), exact: true }
  return { order: improvedOrder(leg, nearestNeighbourOrder(seconds)), exact: false }
}
