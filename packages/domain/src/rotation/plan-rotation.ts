import { dequal } from 'dequal/lite'
import { Board, EPSILON, type RotationFamily, type RotationTrip } from './board'
import { improve } from './improve'

/** Moving a published ride has to buy this much fairness, in deficit squared. */
export const MOVE_COST = 15
const SIGNS = { to: 1, from: -1, none: 0 }
const MAX_PASSES = 5
/** Bounds the work in very large groups, where the first fill is already close. */
const WORK_BUDGET_CELLS = 2_000_000

/**
 * Gives each empty place, in time order, to the free family that will owe most from then on. That
 * counts the later trips that have their drivers, each for as long as its effect on a deficit lasts.
 */
function fillBlanks(board: Board): void {
  const { families, trips } = board
  const queue = families.map(({ deficit, lastDroveAt }, family) => ({
    family,
    owed: deficit,
    owedLater: 0,
    lastTrip: -1,
    lastDroveAt: lastDroveAt ?? -1,
  }))
  const taken = trips.map((_, trip) => board.driversOf(trip).length)

  function countLater({ shares, cars }: RotationTrip, trip: number, sign: number): void {
    if (!taken[trip]) return
    const staffed = Math.min(1, taken[trip] / cars)
    for (const entry of queue) {
      const change =
        staffed * (shares[entry.family] ?? 0) - Number(board.drives(trip, entry.family))
      entry.owedLater += sign * change * (trips.length - trip)
    }
  }

  for (const [trip, details] of trips.entries()) countLater(details, trip, 1)
  for (const [trip, details] of trips.entries()) {
    countLater(details, trip, -1)
    for (const entry of queue) entry.owed += details.shares[entry.family] ?? 0
    let blanks = details.cars - (taken[trip] ?? 0)
    if (blanks > 0) {
      const free = queue.filter(({ family }) => board.canTake(trip, family))
      free.sort((a, b) => {
        const more = b.owed - a.owed + (b.owedLater - a.owedLater) / (trips.length - trip)
        if (Math.abs(more) > EPSILON) return more
        return a.lastTrip - b.lastTrip || a.lastDroveAt - b.lastDroveAt || a.family - b.family
      })
      for (const { family } of free) {
        if (!board.canTake(trip, family)) continue
        board.assigned[board.cell(trip, family)] = 1
        if (--blanks === 0) break
      }
    }
    for (const entry of queue) {
      if (!board.drives(trip, entry.family)) continue
      entry.owed -= 1
      entry.lastTrip = trip
    }
  }
}

/** Swaps neighbouring new turns where that is just as fair, and evens out mornings and afternoons. */
function evenOutDirections(board: Board): void {
  const { trips, deficits, assigned, published } = board
  const sign = (trip: number): number => SIGNS[trips[trip]?.direction ?? 'none']
  const isNew = (trip: number, family: number): boolean => !published[board.cell(trip, family)]
  const lean = board.families.map(() => 0)

  for (let trip = 0; trip < trips.length; trip++) {
    const next = trip + 1
    const opposed = sign(trip) * sign(next) < 0
    for (const first of opposed
      ? board.driversOf(trip).filter((family) => isNew(trip, family))
      : []) {
      const owed = (family: number): number => deficits[board.cell(trip, family)] as number
      const second = board
        .driversOf(next)
        .find(
          (family) =>
            isNew(next, family) &&
            board.canTake(trip, family) &&
            board.canTake(next, first) &&
            owed(family) >= owed(first) + 1 - EPSILON &&
            ((lean[first] as number) - (lean[family] as number)) * sign(trip) > 0,
        )
      if (second === undefined) continue
      assigned[board.cell(trip, first)] = assigned[board.cell(next, second)] = 0
      assigned[board.cell(trip, second)] = assigned[board.cell(next, first)] = 1
      deficits[board.cell(trip, first)] = owed(first) + 1
      deficits[board.cell(trip, second)] = owed(second) - 1
    }
    for (const family of board.driversOf(trip)) lean[family] = (lean[family] as number) + sign(trip)
  }
}

function planOf(board: Board): number[][] {
  return board.trips.map(({ drivers }, trip) =>
    drivers
      .concat(board.driversOf(trip))
      .filter((family, place, all) => board.drives(trip, family) && all.indexOf(family) === place),
  )
}

/** Each trip's drivers. Trips are in time order, and a place that nobody can take stays empty. */
export function planRotation(
  families: RotationFamily[],
  trips: RotationTrip[],
  moveCost = MOVE_COST,
): number[][] {
  // Where trips clash, a family that one pass takes off a trip is free for the other in the next.
  const passes = trips.some(({ clashes }) => clashes?.length) ? MAX_PASSES : 1
  const budget = { cells: WORK_BUDGET_CELLS }
  let plan = trips.map(({ drivers }) => drivers)
  for (let pass = 0; pass < passes && budget.cells > 0; pass++) {
    const before = plan
    const board = new Board(
      families,
      trips.map((trip, index) => ({ ...trip, drivers: before[index] ?? [] })),
    )
    fillBlanks(board)
    improve(board, moveCost, budget)
    evenOutDirections(board)
    plan = planOf(board)
    if (dequal(plan, before)) break
  }
  return plan
}
