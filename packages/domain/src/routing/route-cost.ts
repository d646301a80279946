export type Leg = (from: number, to: number) => number

/** Stands for a pair with no road between them, and is still a number that can be added up. */
export const NO_ROAD_SECONDS = 1e8

export function legsOf(seconds: number[][]): Leg {
  return (from, to) => {
    const time = (seconds[from] as number[])[to] as number
    return Number.isFinite(time) ? time : NO_ROAD_SECONDS
  }
}

export function routeSeconds(leg: Leg, route: number[]): number {
  let total = 0
  for (let index = 1; index < route.length; index++) {
    total += leg(route[index - 1] as number, route[index] as number)
  }
  return total
}

/** Where in a route a point adds the least time, and how much it adds. */
export function cheapestInsertion(
  leg: Leg,
  route: number[],
  point: number,
): { index: number; added: number } {
  let index = 1
  let added = Number.POSITIVE_INFINITY
  for (let at = 1; at < route.length; at++) {
    const before = route[at - 1] as number
    const after = route[at] as number
    const extra = leg(before, point) + leg(point, after) - leg(before, after)
    if (extra < added) {
      index = at
      added = extra
    }
  }
  return { index, added }
}
