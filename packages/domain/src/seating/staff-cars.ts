import type { World } from '../engine'
import type { GroupState, Occurrence, Ride } from '../model'
import { isOpen } from '../rides/ride-state'
import { isSettled, rotate } from '../rotation/rotate'
import { newRide } from '../schedule/new-occurrence'
import { ridersIn } from '../schedule/occurrences'
import type { Reach } from '../schedule/reach'
import { type Car, pack, partiesOf } from './parties'
import { isDriven, ORDINARY_SEATS, seatsIn } from './seats'

/** Each round fits the number of cars to the seats of the last round's drivers. */
const MAX_ROUNDS = 24

/** The rides that have not left. */
export function carsOf(group: GroupState, occurrence: Occurrence, rides = occurrence.rides): Car[] {
  return rides
    .filter(({ status }) => status === 'scheduled')
    .map((ride) => ({ ride, seats: seatsIn(group, occurrence, ride) }))
}

export function occurrencesToSeat(reach: Reach, now: number): Occurrence[] {
  return reach.occurrences().filter((it) => it.cancelledBy === null && isOpen(it, now))
}

function holdsEveryone(occurrence: Occurrence, cars: Car[]): boolean {
  const parties = partiesOf(occurrence, cars)
  return pack(parties, cars).size === parties.length
}

function isSpare(group: GroupState, occurrence: Occurrence, ride: Ride, now: number): boolean {
  if (occurrence.rides.length === 1 || ride.status !== 'scheduled') return false
  if (ride.crew.some((member) => isSettled(occurrence, member, now))) return false
  if (isDriven(ride) && ridersIn(occurrence, ride).some(({ seatedBy }) => seatedBy === 'hand'))
    return false
  // Dropped, a small car would owe its turn again, and rotation would give it back without end.
  const isSmall = isDriven(ride) && seatsIn(group, occurrence, ride) < ORDINARY_SEATS
  if (isSmall && !holdsEveryone(occurrence, carsOf(group, occurrence, [ride]))) return false
  const rest = carsOf(group, occurrence).filter((car) => car.ride !== ride)
  // Rotation may yet swap a minivan for an ordinary car, so a driver is not let go on its strength.
  const most = isDriven(ride) ? ORDINARY_SEATS : Number.POSITIVE_INFINITY
  const capped = rest.map((car) => ({ ...car, seats: Math.min(car.seats, most) }))
  return holdsEveryone(occurrence, capped)
}

function dropSpareCars(world: World, group: GroupState, reach: Reach): boolean {
  let dropped = false
  for (let occurrence of occurrencesToSeat(reach, world.now)) {
    const driverlessFirst = [...occurrence.rides]
      .reverse()
      .sort((a, b) => a.crew.length - b.crew.length)
    for (const { id } of driverlessFirst) {
      const ride = occurrence.rides.find((it) => it.id === id) as Ride
      if (!isSpare(group, occurrence, ride, world.now)) continue
      const rides = occurrence.rides.filter((it) => it !== ride)
      occurrence = world.edit('occurrences', occurrence, { rides })
      dropped = true
    }
  }
  return dropped
}

function addMissingCars(world: World, group: GroupState, reach: Reach): boolean {
  let added = false
  for (const occurrence of occurrencesToSeat(reach, world.now)) {
    const rides = [...occurrence.rides]
    while (!holdsEveryone(occurrence, carsOf(group, occurrence, rides))) rides.push(newRide(world))
    if (rides.length === occurrence.rides.length) continue
    world.edit('occurrences', occurrence, { rides })
    added = true
  }
  return added
}

/** Gives each trip as many cars as its riders need, and has rotation find their drivers. */
export function staffCars(world: World, group: GroupState, reach: Reach): void {
  const fitCars = (): boolean =>
    [dropSpareCars, addMissingCars].map((fit) => fit(world, group, reach)).includes(true)
  fitCars()
  for (let round = 0; round < MAX_ROUNDS && reach.rotation(); round++) {
    rotate(world, group)
    if (!fitCars()) break
  }
}
