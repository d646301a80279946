import { type Board, EPSILON } from './board'

/** Moving a published ride has to buy this much fairness, in deficit squared. */
const MOVE_COST = 15
/** Bounds the work in very large groups, where the first fill is already close. */
const WORK_BUDGET_CELLS = 4_000_000

/*
 * The plan is a flow. A drive leaves its trip, enters its family's timeline at that trip, and runs
 * to the end; each step of a timeline costs that family's deficit, squared. The plan is the best
 * one when no cycle of changes has a negative cost, and Bellman-Ford finds such cycles.
 *
 * Nodes are numbered: the board's cells, then the end of all timelines, then the trips.
 */
function findSavingCycle(board: Board, budget: { cells: number }): number[] | undefined {
  const { width, trips, deficits, published, assigned, fixed } = board
  const end = deficits.length
  const distance = new Float64Array(end + 1 + trips.length)
  const parent = new Int32Array(distance.length).fill(-1)
  let relaxed = true

  function relax(from: number, to: number, cost: number): void {
    const through = (distance[from] as number) + cost
    if (through >= (distance[to] as number) - EPSILON) return
    distance[to] = through
    parent[to] = from
    relaxed = true
  }

  function relaxTrip(trip: number): void {
    const node = end + 1 + trip
    const first = trip * width
    for (let cell = first; cell < first + width; cell++) {
      if (assigned[cell] && !fixed[cell]) relax(cell, node, published[cell] ? MOVE_COST : 0)
    }
    if (parent[node] === -1) return
    for (let cell = first; cell < first + width; cell++) {
      if (board.canTake(trip, cell - first)) relax(node, cell, published[cell] ? -MOVE_COST : 0)
    }
  }

  while (relaxed && budget.cells > 0) {
    relaxed = false
    budget.cells -= end
    for (let trip = 0; trip < trips.length; trip++) {
      relaxTrip(trip)
      for (let cell = trip * width; cell < (trip + 1) * width; cell++) {
        relax(cell, Math.min(cell + width, end), 1 - 2 * (deficits[cell] as number))
      }
    }
    for (let trip = trips.length - 1; trip >= 0; trip--) {
      for (let cell = trip * width; cell < (trip + 1) * width; cell++) {
        relax(Math.min(cell + width, end), cell, 1 + 2 * (deficits[cell] as number))
      }
      relaxTrip(trip)
    }
    const cycle = relaxed ? cycleAmong(parent) : undefined
    if (cycle) return cycle
  }
  return undefined
}

/** A cycle of parent links, each node followed by its parent. */
function cycleAmong(parent: Int32Array): number[] | undefined {
  const reachedFrom = new Int32Array(parent.length).fill(-1)
  for (let start = 0; start < parent.length; start++) {
    let node = start
    while (node !== -1 && reachedFrom[node] === -1) {
      reachedFrom[node] = start
      node = parent[node] as number
    }
    if (node === -1 || reachedFrom[node] !== start) continue
    const cycle = [node]
    for (let next = parent[node] as number; next !== node; next = parent[next] as number)
      cycle.push(next)
    return cycle
  }
  return undefined
}

/** Minimises the sum of squared deficits, plus a cost for each published ride that moves. */
export function improve(board: Board): void {
  const { assigned, width } = board
  const end = assigned.length
  const budget = { cells: WORK_BUDGET_CELLS }
  for (;;) {
    board.recount()
    const cycle = findSavingCycle(board, budget)
    if (!cycle) return
    // On each side of a trip lies a cell that gives the trip up or takes it on.
    const cells = cycle.flatMap((node, index) =>
      node > end ? [cycle.at(index - 1), cycle[(index + 1) % cycle.length]] : [],
    ) as number[]
    const toggle = (): void => {
      for (const cell of cells) assigned[cell] = 1 - (assigned[cell] as number)
    }
    toggle()
    // The flow cannot see that two of a cycle's new drives are at one time.
    const clash = cells.find(
      (cell) => assigned[cell] && board.clashes(Math.floor(cell / width), cell % width),
    )
    if (clash === undefined) continue
    toggle()
    board.barred[clash] = 1
  }
}
