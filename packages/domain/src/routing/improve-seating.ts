import { NO_ROAD_SECONDS } from './route-cost'
import { NO_CAR, type Seating } from './seating'
import { seededRandom } from './seeded-random'

/** The search is bounded by rounds and not by a clock, so that its answer never varies. */
const MAX_ROUNDS = 4000
const MOST_IN_HANDFUL = { neighbours: 9, strays: 6, waiting: 4 }

/** The few of the stops that are nearest to one of them, nearest first. */
function neighboursOf(centre: number, stops: number[], seating: Seating): number[] {
  const nearest: number[] = []
  for (const stop of stops) {
    const away = seating.seconds(centre, stop)
    let place = nearest.length
    for (; place > 0 && away < seating.seconds(centre, nearest[place - 1] as number); place--)
      nearest[place] = nearest[place - 1] as number
    nearest[place] = stop
    if (nearest.length > MOST_IN_HANDFUL.neighbours) nearest.pop()
  }
  return nearest
}

/** Each is a neighbourhood, a few strays and some of those with no seat, in a random order. */
function handfulsOf(
  stops: number[],
  seating: Seating,
  random: () => number,
): (waiting: number[]) => number[] {
  const below = (limit: number): number => Math.floor(random() * limit)
  const anyOf = (items: number[]): number => items[below(items.length)] as number
  const nearest: number[][] = []

  function shuffleIn(handful: number[], stop: number): void {
    if (handful.includes(stop)) return
    const place = below(handful.length + 1)
    handful.push(handful[place] ?? stop)
    handful[place] = stop
  }

  return (waiting) => {
    const handful: number[] = []
    const centre = anyOf(stops)
    nearest[centre] ??= neighboursOf(centre, stops, seating)
    for (let rank = below(nearest[centre].length); rank >= 0; rank--)
      shuffleIn(handful, nearest[centre][rank] as number)
    for (let count = below(MOST_IN_HANDFUL.strays + 1); count > 0; count--)
      shuffleIn(handful, anyOf(stops))
    for (let count = Math.min(MOST_IN_HANDFUL.waiting, waiting.length); count > 0; count--)
      shuffleIn(handful, anyOf(waiting))
    return handful
  }
}

/** Takes a handful of these stops out and seats them again, now and then keeping a worse seating. */
export function improveSeating(seating: Seating, stops: number[], mostRounds = MAX_ROUNDS): void {
  if (stops.length < 2) return
  const { state, carOf, freeSeats } = seating
  const rounds = Math.min(MAX_ROUNDS, mostRounds, 20 * stops.length ** 2)
  const averageLeg =
    (seating.drivingSeconds() % NO_ROAD_SECONDS) / (carOf.length + freeSeats.length)
  const random = seededRandom(carOf.length)
  const nextHandful = handfulsOf(stops, seating, random)
  const unseated = (): number[] => stops.filter((stop) => carOf[stop] === NO_CAR)
  const [kept, best] = [state.slice(), state.slice()]
  let waiting = unseated()
  let overBest = 0

  for (let round = 0; round < rounds; round++) {
    const handful = nextHandful(waiting)
    const allowed = 2 * averageLeg * random() * (1 - round / rounds)
    let added = 0
    for (const stop of handful) added -= seating.unseat(stop)
    for (const stop of handful) if (added < allowed) added += seating.seat(stop)
    if (added >= allowed) {
      state.set(kept)
      continue
    }
    kept.set(state)
    if (waiting.length > 0) waiting = unseated()
    overBest += added
    if (overBest >= 0) continue
    best.set(state)
    overBest = 0
  }
  state.set(best)
}
