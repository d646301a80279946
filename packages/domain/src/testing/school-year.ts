import { planRotation, type RotationTrip } from '../rotation'
import { seededRandom } from '../routing'

export const WORLDS = [
  'stable',
  'part-time',
  'limited availability',
  'late joiner',
  'swaps',
] as const
export type SimulatedWorld = (typeof WORLDS)[number]

const TRIPS_A_WEEK = 10
const YEAR_TRIPS = 36 * TRIPS_A_WEEK
const [LOCKED, PUBLISHED, PLANNED] = [1, 8, 10].map((weeks) => weeks * TRIPS_A_WEEK) as [
  number,
  number,
  number,
]

export interface YearResult {
  /** The largest gap, in drives, between any family and its fair share. */
  gap: number
  moved: number
  disruptions: number
  /** The largest difference between a family's mornings and afternoons, as a share of its drives. */
  lean: number
}

const sum = (values: number[]): number => values.reduce((total, value) => total + value, 0)

/** Whether every set of families has, between them, as many free trips in a week as they owe. */
function fairPlanExists(children: number[], free: boolean[][]): boolean {
  for (let set = 1; set < 1 << children.length; set++) {
    const inSet = (family: number): boolean => (set & (1 << family)) !== 0
    const owed = (TRIPS_A_WEEK * sum(children.filter((_, family) => inSet(family)))) / sum(children)
    if (
      free.filter((slot) => slot.some((can, family) => can && inSet(family))).length <
      owed - 1e-9
    )
      return false
  }
  return true
}

function makeGroup(
  world: SimulatedWorld,
  size: number,
  random: () => number,
): { children: number[]; weights: number[][]; free: boolean[][] } {
  const children = Array.from({ length: size }, () =>
    random() < 0.65 ? 1 : random() < 0.8 ? 2 : 3,
  )
  const days = children.map(() => (world === 'part-time' && random() < 0.5 ? 0.5 : 1))
  const byDay = Array.from({ length: 5 }, () =>
    children.map((count, family) => (random() < (days[family] ?? 1) ? count : 0)),
  )
  const weights = byDay.flatMap((day) => [day, day])
  const free = weights.map(() =>
    children.map(() => world !== 'limited availability' || random() < 0.6),
  )
  const workable = weights.every((slot) => sum(slot) > 0) && fairPlanExists(children, free)
  return workable ? { children, weights, free } : makeGroup(world, size, random)
}

/** A 36-week year of two trips a day, planned each morning by our rotation or by round robin. */
export function simulateYear(
  world: SimulatedWorld,
  size: number,
  seed: number,
  method: 'ours' | 'round robin',
): YearResult {
  const random = seededRandom(seed)
  const { children, weights, free } = makeGroup(world, size, random)
  const families = children.map(() => ({
    deficit: 0,
    lastDroveAt: null as number | null,
    lean: 0,
    drives: 0,
  }))
  const drivers: (number | undefined)[] = []
  const swapped = new Set<number>()
  const cancelled = new Set<number>()
  const result: YearResult = { gap: 0, moved: 0, disruptions: 0, lean: 0 }
  const joinsAt = world === 'late joiner' ? YEAR_TRIPS / 2 : 0
  const turns = children.flatMap((count, family) => Array<number>(count).fill(family))
  let turn = 0

  for (let today = 0; today < YEAR_TRIPS; today += 2) {
    const isMember = (family: number): boolean => family < size - 1 || today >= joinsAt
    const tripAt = (index: number): RotationTrip => {
      const riding = (weights[index % TRIPS_A_WEEK] ?? []).map((weight, family) =>
        isMember(family) ? weight : 0,
      )
      const driver = drivers[index]
      return {
        shares: riding.map((weight) => weight / sum(riding)),
        canDrive: (free[index % TRIPS_A_WEEK] ?? []).map((can, family) => can && isMember(family)),
        cars: 1,
        drivers: driver === undefined ? [] : [driver],
        locked: index < today + LOCKED || swapped.has(index),
        direction: index % 2 === 0 ? 'to' : 'from',
      }
    }

    if (world === 'swaps' && today > 0) {
      for (const index of [today + 2, today + 3]) {
        const roll = random()
        const other = ((drivers[index] ?? 0) + 1 + Math.floor(random() * (size - 1))) % size
        if (roll < 0.05) cancelled.add(index)
        else if (roll < 0.1) drivers[index] = other
        if (roll < 0.1) swapped.add(index)
        result.disruptions = swapped.size
      }
    }

    const indexes = Array.from({ length: PLANNED }, (_, ahead) => today + ahead).filter(
      (it) => !cancelled.has(it),
    )
    // Round robin is dealt again from the next week when a family joins.
    if (method === 'round robin' && today === joinsAt)
      drivers.length = Math.min(drivers.length, today + LOCKED)
    const trips = indexes.map(tripAt)
    const plan =
      method === 'ours' ? planRotation(families, trips) : trips.map((trip) => trip.drivers)
    indexes.forEach((index, position) => {
      if (index >= today + PUBLISHED) return
      let [driver] = plan[position] ?? []
      while (driver === undefined) {
        const next = turns[turn++ % turns.length] ?? 0
        if (trips[position]?.canDrive[next]) driver = next
      }
      if (drivers[index] !== undefined && drivers[index] !== driver) result.moved++
      drivers[index] = driver
    })

    for (const index of [today, today + 1].filter((it) => !cancelled.has(it))) {
      const { shares } = tripAt(index)
      families.forEach((family, number) => {
        const drove = Number(drivers[index] === number)
        family.deficit += (shares[number] ?? 0) - drove
        family.drives += drove
        family.lean += index % 2 === 0 ? drove : -drove
        if (drove) family.lastDroveAt = index
        const settlingIn = joinsAt > 0 && index >= joinsAt && index < joinsAt + 3 * TRIPS_A_WEEK
        if (!settlingIn) result.gap = Math.max(result.gap, Math.abs(family.deficit))
      })
    }
  }
  result.lean = Math.max(
    ...families.map(({ lean, drives }) => Math.abs(lean) / Math.max(1, drives)),
  )
  return result
}
