export interface RotationFamily {
  deficit: number
  lastDroveAt: number | null
}

export interface RotationTrip {
  /** What each family comes to owe by this trip. */
  shares: number[]
  canDrive: boolean[]
  cars: number
  /** Those already published. */
  drivers: number[]
  /** A locked trip keeps its drivers, though its empty places are still filled. */
  locked: boolean
  /** Drivers who stay even though the trip is not locked. */
  pinned?: number[]
  /** Lets each family have as many rides there as home. */
  direction?: 'to' | 'from'
  /** The other trips at the same time, of which a family can take only one. */
  clashes?: number[]
}

/** Differences smaller than this are rounding, not unfairness. */
export const EPSILON = 1e-7

/** A plan being worked on. Its arrays have a cell for each trip and family. */
export class Board {
  readonly width: number
  readonly assigned: Uint8Array
  readonly published: Uint8Array
  readonly fixed: Uint8Array
  readonly barred: Uint8Array
  /** What each family owes after each trip. */
  readonly deficits: Float64Array

  constructor(
    readonly families: RotationFamily[],
    readonly trips: RotationTrip[],
  ) {
    this.width = families.length
    const size = trips.length * this.width
    this.assigned = new Uint8Array(size)
    this.published = new Uint8Array(size)
    this.fixed = new Uint8Array(size)
    this.barred = new Uint8Array(size)
    this.deficits = new Float64Array(size)

    trips.forEach(({ drivers, locked, pinned = [], canDrive, cars }, trip) => {
      const fixed = new Set(locked ? [...drivers, ...pinned] : pinned)
      const movable = drivers.filter((family) => !fixed.has(family) && canDrive[family])
      for (const family of fixed) this.fixed[this.cell(trip, family)] = 1
      for (const family of [...fixed, ...movable.slice(0, Math.max(0, cars - fixed.size))]) {
        this.assigned[this.cell(trip, family)] = 1
        this.published[this.cell(trip, family)] = 1
      }
    })
  }

  cell(trip: number, family: number): number {
    return trip * this.width + family
  }

  drives(trip: number, family: number): boolean {
    return this.assigned[this.cell(trip, family)] === 1
  }

  clashes(trip: number, family: number): boolean {
    return this.trips[trip]?.clashes?.some((other) => this.drives(other, family)) ?? false
  }

  canTake(trip: number, family: number): boolean {
    return (
      this.trips[trip]?.canDrive[family] === true &&
      !this.barred[this.cell(trip, family)] &&
      !this.drives(trip, family) &&
      !this.clashes(trip, family)
    )
  }

  hasNewTurns(firstTrip: number, afterTrip: number): boolean {
    for (let cell = this.cell(firstTrip, 0); cell < this.cell(afterTrip, 0); cell++)
      if (this.assigned[cell] && !this.published[cell]) return true
    return false
  }

  driversOf(trip: number): number[] {
    const drivers: number[] = []
    for (let family = 0; family < this.width; family++)
      if (this.drives(trip, family)) drivers.push(family)
    return drivers
  }

  recount(): void {
    const owed = Float64Array.from(this.families, ({ deficit }) => deficit)
    this.trips.forEach(({ shares }, trip) => {
      for (let family = 0, cell = trip * this.width; family < this.width; family++, cell++) {
        const change = (shares[family] ?? 0) - (this.assigned[cell] as number)
        this.deficits[cell] = owed[family] = (owed[family] as number) + change
      }
    })
  }
}
