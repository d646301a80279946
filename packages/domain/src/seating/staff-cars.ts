import type { World } from '../engine'
import type { GroupState, Occurrence, Ride } from '../model'
import { isOpen } from '../rides/ride-state'
import { rotate } from '../rotation/rotate'
import { isSettled } from '../rotation/staffing'
import { newRide } from '../schedule/new-occurrence'
import { ridersIn } from '../schedule/occurrences'
import type { Reach } from '../schedule/reach'
import { type Car, headCount, type Party, pack, partiesOf, pinnedLoads } from './parties'
import { isDriven, ORDINARY_SEATS, seatsIn, seatsOn } from './seats'

/** Each round fits the number of cars to the seats of the last round's drivers. */
const MAX_ROUNDS = 24

/** The rides that have not left. */
export function carsOf(group: GroupState, occurrence: Occurrence, rides = occurrence.rides): Car[] {
  const seatsOf = seatsOn(group, occurrence)
  return rides
    .filter(({ status }) => status === 'scheduled')
    .map((ride) => ({ ride, seats: seatsOf(ride) }))
}

export function occurrencesToSeat(reach: Reach, now: number): Occurrence[] {
  return reach.occurrences().filter((it) => it.cancelledBy === null && isOpen(it, now))
}

function leftOverFrom(
  occurrence: Occurrence,
  cars: Car[],
  parties = partiesOf(occurrence, cars),
): number {
  return headCount(parties) - headCount([...pack(parties, cars).keys()])
}

function mayDrop(occurrence: Occurrence, car: Car, now: number): boolean {
  const { ride, seats } = car
  if (!isDriven(ride)) return true
  if (ride.crew.some((member) => isSettled(occurrence, member, now))) return false
  if (ridersIn(occurrence, ride).some(({ seatedBy }) => seatedBy === 'hand')) return false
  // Dropped, a small car would owe its turn again, and rotation would give it back without end.
  return seats >= ORDINARY_SEATS || leftOverFrom(occurrence, [car]) === 0
}

/** The last car that the others can do without, and one with no driver before any other. */
function spareCarOf(
  occurrence: Occurrence,
  cars: Car[],
  parties: Party[],
  now: number,
): Ride | undefined {
  if (occurrence.rides.length === 1) return undefined
  const loads = pinnedLoads(parties)

  function lastSpare(candidates: Car[], mostSeats: number): Car | undefined {
    const capped = cars.map(({ ride, seats }) => ({ ride, seats: Math.min(seats, mostSeats) }))
    const room = ({ ride, seats }: Car): number =>
      Math.max(Math.min(seats, mostSeats), loads.get(ride) ?? 0)
    // Counting seats rules out most cars, and is far quicker than packing the others.
    const emptySeats = cars.reduce((sum, car) => sum + room(car), 0) - headCount(parties)
    const without = ({ ride }: Car): Car[] => capped.filter((it) => it.ride !== ride)
    return candidates
      .filter((car) => room(car) <= emptySeats && mayDrop(occurrence, car, now))
      .reverse()
      .find((car) => leftOverFrom(occurrence, without(car)) === 0)
  }
  const open = cars.filter(({ ride }) => !isDriven(ride))
  const driven = cars.filter(({ ride }) => isDriven(ride))
  // Rotation may yet swap a minivan for an ordinary car, so a driver is not let go on its strength.
  return (lastSpare(open, Number.POSITIVE_INFINITY) ?? lastSpare(driven, ORDINARY_SEATS))?.ride
}

function fittedRides(world: World, group: GroupState, occurrence: Occurrence): Ride[] {
  const cars = carsOf(group, occurrence)
  const allFitInOne = occurrence.riders.length <= (cars[0]?.seats ?? 0)
  if (occurrence.rides.length === 1 && allFitInOne) return occurrence.rides
  const parties = partiesOf(occurrence, cars)
  const spare = spareCarOf(occurrence, cars, parties, world.now)
  const rides = occurrence.rides.filter((it) => it !== spare)
  if (spare) return fittedRides(world, group, { ...occurrence, rides })
  let leftOver = leftOverFrom(occurrence, cars, parties)
  while (leftOver > 0) {
    const ride = newRide(world)
    const more = Math.floor(leftOver / seatsIn(group, occurrence, ride)) - 1
    rides.push(ride, ...Array.from({ length: more }, () => newRide(world)))
    leftOver = leftOverFrom(occurrence, carsOf(group, occurrence, rides))
  }
  return rides
}

/** Gives each trip as many cars as its riders need, and has rotation find their drivers. */
export function staffCars(world: World, group: GroupState, reach: Reach): void {
  const fitted = new Set<Occurrence>()
  function fitCars(): boolean {
    const unfitted = occurrencesToSeat(reach, world.now).filter((it) => !fitted.has(it))
    for (const it of unfitted)
      fitted.add(world.edit('occurrences', it, { rides: fittedRides(world, group, it) }))
    return unfitted.some((it) => !fitted.has(it))
  }
  fitCars()
  for (let round = 0; round < MAX_ROUNDS && reach.rotation(); round++) {
    rotate(world, group)
    if (!fitCars()) break
  }
}
