import { improveSeating } from './improve-seating'
import { NO_CAR, Seating, type SeatingProblem, type SeatingStop } from './seating'

/** The best that the search finds. Stops may share a point. */
export function bestSeating(problem: SeatingProblem): Seating {
  const { stops, mostRounds } = problem
  const seating = new Seating(problem)
  const { carOf, freeSeats, end } = seating
  const ridersAt = (stop: number): number => (stops[stop] as SeatingStop).riders
  const previousCarOf = (stop: number): number => stops[stop]?.previousCar ?? NO_CAR
  const isWaiting = (stop: number): boolean => carOf[stop] === NO_CAR

  for (const [stop, { pinnedTo }] of stops.entries()) if (pinnedTo !== undefined) seating.seat(stop)
  // The hardest to fit in go first: large parties, and then those who live far out.
  const unpinned = [...stops.keys()]
    .filter(isWaiting)
    .sort((a, b) => ridersAt(b) - ridersAt(a) || seating.seconds(b, end) - seating.seconds(a, end))
  for (const stop of unpinned)
    if (ridersAt(stop) <= (freeSeats[previousCarOf(stop)] ?? 0)) seating.seat(stop)
  const leftOver = unpinned.filter(isWaiting)
  for (const stop of leftOver) seating.seat(stop)

  // There is a choice to make only for those who had no car, or whose car is now too full.
  const leftFrom = new Set(leftOver.map(previousCarOf))
  const undecided = unpinned.filter((stop) => leftFrom.has(previousCarOf(stop)))
  improveSeating(seating, undecided, mostRounds)
  // If someone still has no seat, the others may be able to make room.
  if (carOf.includes(NO_CAR) && undecided.length < unpinned.length)
    improveSeating(seating, unpinned, mostRounds)
  return seating
}

/** Seats as many children as fit, for the least driving. A route runs from its car's start to `end`. */
export function seatRiders(problem: SeatingProblem): { routes: number[][]; unseated: number[] } {
  const seating = bestSeating(problem)
  const unseated = problem.stops.filter((_, index) => seating.carOf[index] === NO_CAR)
  return { routes: seating.routes(), unseated: unseated.map(({ point }) => point) }
}
