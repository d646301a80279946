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
  /** By family, its only free adult, if they drive for another family too. */
  sharedDrivers?: Map<number, string>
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

    trips.forEach(({ drivers, locked, pinned = [] }, trip) => {
      for (const family of locked ? [...drivers, ...pinned] : pinned)
        this.fixed[this.cell(trip, family)] = 1
    })
    this.assigned.set(this.fixed)
    trips.forEach(({ drivers, cars }, trip) => {
      let blanks = cars - this.driversOf(trip).length
      for (const family of drivers)
        if (this.canTake(trip, family) && blanks-- > 0) this.assigned[this.cell(trip, family)] = 1
    })
    this.published.set(this.assigned)
  }

  cell(trip: number, family: number): number {
    return trip * this.width + family
  }

  drives(trip: number, family: number): boolean {
    return this.assigned[this.cell(trip, family)] === 1
  }

  clashes(trip: number, family: number): boolean {
    const { clashes = [], sharedDrivers } = this.trips[trip] as RotationTrip
    if (clashes.some((other) => this.drives(other, family))) return true
    const driver = sharedDrivers?.get(family)
    return (
      driver !== undefined &&
      [trip, ...clashes].some((other) =>
        [...(this.trips[other]?.sharedDrivers ?? [])].some(
          ([second, adult]) => adult === driver && second !== family && this.drives(other, second),
        ),
      )
    )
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
