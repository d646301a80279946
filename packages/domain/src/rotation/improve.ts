import { type Board, EPSILON } from './board'

/** A stretch holds about this many turns for each family, and a short plan is one stretch. */
const STRETCH = { turns: 2, leastTrips: 100 }

/*
 * The plan is a flow. A drive leaves its trip, enters its family's timeline at that trip, and runs
 * to the end; each step of a timeline costs that family's deficit, squared. The plan is the best
 * one when no cycle of changes has a negative cost, and Bellman-Ford finds such cycles.
 *
 * Nodes are numbered: the board's cells, then the end of all timelines, then the trips.
 */
interface Search {
  distance: Float64Array
  parent: Int32Array
  reachedFrom: Int32Array
  budget: { cells: number }
}

/** The trips from `first` to just before `after`, and what it costs to move a published one. */
interface Stretch {
  first: number
  after: number
  moveCost: number
}

/** Tries each way of giving a trip up and of taking it on. False if none is a shorter path. */
function shortenAcross(
  board: Board,
  { distance, parent }: Search,
  trip: number,
  moveCost: number,
): boolean {
  const { width, published, assigned, fixed } = board
  const node = assigned.length + 1 + trip
  const row = trip * width
  const before = distance[node] as number
  let here = before
  for (let cell = row; cell < row + width; cell++) {
    if (!assigned[cell] || fixed[cell]) continue
    const through = (distance[cell] as number) + (published[cell] ? moveCost : 0)
    if (through >= here - EPSILON) continue
    distance[node] = here = through
    parent[node] = cell
  }
  let shortened = here < before
  for (let cell = row; cell < row + width; cell++) {
    const through = here - (published[cell] ? moveCost : 0)
    if (assigned[cell] || through >= (distance[cell] as number) - EPSILON) continue
    if (!board.canTake(trip, cell - row)) continue
    distance[cell] = through
    parent[cell] = node
    shortened = true
  }
  return shortened
}

/** The same for each timeline's step on from a trip, or back to it. */
function shortenAlong(
  { width, deficits }: Board,
  { distance, parent }: Search,
  trip: number,
  way: 1 | -1,
): boolean {
  let shortened = false
  for (let cell = trip * width; cell < (trip + 1) * width; cell++) {
    const later = Math.min(cell + width, deficits.length)
    const from = way > 0 ? cell : later
    const to = way > 0 ? later : cell
    const through = (distance[from] as number) + (1 - 2 * way * (deficits[cell] as number))
    if (through >= (distance[to] as number) - EPSILON) continue
    distance[to] = through
    parent[to] = from
    shortened = true
  }
  return shortened
}

/** One round of Bellman-Ford, forward in time and back. False if it found no shorter path. */
function shortenPaths(board: Board, search: Search, { first, after, moveCost }: Stretch): boolean {
  // A timeline leaves a stretch only at the end of the plan, so later deficits stay as they are.
  const lastStep = after === board.trips.length ? after - 1 : after - 2
  let shortened = false
  for (let trip = first; trip < after; trip++) {
    if (shortenAcross(board, search, trip, moveCost)) shortened = true
    if (trip <= lastStep && shortenAlong(board, search, trip, 1)) shortened = true
  }
  for (let trip = lastStep; trip >= first; trip--) {
    if (shortenAlong(board, search, trip, -1)) shortened = true
    if (shortenAcross(board, search, trip, moveCost)) shortened = true
  }
  return shortened
}

function clear(links: Int32Array, { width, deficits }: Board, { first, after }: Stretch): void {
  links.fill(-1, first * width, after * width).fill(-1, deficits.length)
}

/** The cycles of parent links, each node followed by its parent. No two share a node. */
function cyclesIn(board: Board, { parent, reachedFrom }: Search, stretch: Stretch): number[][] {
  const cycles: number[][] = []
  clear(reachedFrom, board, stretch)
  for (let trip = stretch.first; trip < stretch.after; trip++) {
    const start = board.deficits.length + 1 + trip
    let node = start
    while (node !== -1 && reachedFrom[node] === -1) {
      reachedFrom[node] = start
      node = parent[node] as number
    }
    if (node === -1 || reachedFrom[node] !== start) continue
    const cycle = [node]
    for (let next = parent[node] as number; next !== node; next = parent[next] as number)
      cycle.push(next)
    cycles.push(cycle)
  }
  return cycles
}

function makeChanges(board: Board, cycle: number[]): void {
  const { assigned, deficits, width } = board
  // On each side of a trip lies a cell that gives the trip up or takes it on.
  const cells = cycle.flatMap((node, index) =>
    node > assigned.length ? [cycle.at(index - 1), cycle[(index + 1) % cycle.length]] : [],
  ) as number[]
  const toggle = (): void => {
    for (const cell of cells) assigned[cell] = 1 - (assigned[cell] as number)
  }
  toggle()
  // The flow cannot see that two new drives are at one time.
  const clash = cells.find(
    (cell) => assigned[cell] && board.clashes(Math.floor(cell / width), cell % width),
  )
  if (clash !== undefined) {
    toggle()
    board.barred[clash] = 1
    return
  }
  cycle.forEach((to, index) => {
    const from = cycle[(index + 1) % cycle.length] as number
    if (Math.max(from, to) > assigned.length) return
    const step = Math.min(from, to)
    deficits[step] = (deficits[step] as number) + Math.sign(from - to)
  })
}

function improveStretch(board: Board, search: Search, stretch: Stretch): void {
  const { budget, parent } = search
  clear(parent, board, stretch)
  while (budget.cells > 0 && shortenPaths(board, search, stretch)) {
    budget.cells -= (stretch.after - stretch.first) * board.width
    const cycles = cyclesIn(board, search, stretch)
    for (const cycle of cycles) makeChanges(board, cycle)
    // The search may go on from any distances, and these are nearly right already.
    if (cycles.length > 0) clear(parent, board, stretch)
  }
}

/** Minimises the sum of squared deficits, plus a cost for each published ride that moves. */
export function improve(board: Board, moveCost: number, budget: Search['budget']): void {
  const count = board.trips.length
  const nodes = board.deficits.length + 1 + count
  const search = {
    budget,
    distance: new Float64Array(nodes),
    parent: new Int32Array(nodes),
    reachedFrom: new Int32Array(nodes),
  }
  board.recount()
  // Each change costs a sweep, so a long plan's new turns are first put right a stretch at a time.
  const half = Math.ceil(Math.max(STRETCH.leastTrips, STRETCH.turns * board.width) / 2)
  for (let first = 0; count > 2 * half && first + half < count; first += half) {
    const after = Math.min(count, first + 2 * half)
    if (board.hasNewTurns(first, after))
      improveStretch(board, search, { first, after, moveCost: Number.POSITIVE_INFINITY })
  }
  search.distance.fill(0)
  improveStretch(board, search, { first: 0, after: count, moveCost })
}
