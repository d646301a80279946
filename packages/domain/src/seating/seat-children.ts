import type { World } from '../engine'
import type { GroupState, Occurrence, Ride, Rider } from '../model'
import { straightLineMatrix } from '../places'
import { remembering } from '../remembering'
import { siteFor, startOf } from '../rides/sites'
import { seatRiders } from '../routing/seat-riders'
import type { Reach } from '../schedule/reach'
import { type Car, headCount, type Party, pack, partiesOf } from './parties'
import { isDriven, rideOf } from './seats'
import { carsOf, occurrencesToSeat } from './staff-cars'

type Solver = typeof seatRiders

/** Whether today's seating breaks no rule, and leaves nobody waiting beside an empty seat. */
function stillHolds(parties: Party[], cars: Car[]): boolean {
  const partiesIn = (ride: Ride): Party[] =>
    parties.filter(({ riders }) => riders.every(({ rideId }) => rideId === ride.id))
  if (headCount(cars.flatMap(({ ride }) => partiesIn(ride))) < headCount(parties)) return false
  const waiting = cars.flatMap(({ ride }) => (isDriven(ride) ? [] : partiesIn(ride)))
  const isDraft = parties.some(({ riders }) => riders.some(({ seatedBy }) => seatedBy === null))
  if (isDraft && waiting.length === 0) return false

  return cars.every(({ ride, seats }) => {
    const inside = partiesIn(ride)
    const free = seats - headCount(inside)
    return (
      parties.every((party) => party.pinnedTo !== ride || inside.includes(party)) &&
      (free >= 0 || inside.every(({ pinnedTo }) => pinnedTo)) &&
      !(isDriven(ride) && waiting.some(({ riders }) => riders.length <= free))
    )
  })
}

function seatForLeastDriving(
  world: World,
  group: GroupState,
  occurrence: Occurrence,
  parties: Party[],
  cars: Car[],
  solve: Solver,
): Map<Party, Ride> {
  if (cars.length === 0) return new Map()
  const points = [
    ...cars.map(({ ride }) => startOf(world, ride)),
    ...parties.map(({ riders }) => siteFor(world, group, occurrence, riders[0])?.place),
    occurrence.place,
  ].map((point) => point ?? occurrence.place)
  const travel = world.server.travel(points, 'car', group.id)
  const there = travel.source === 'fallback' ? straightLineMatrix(points, 'car') : travel.seconds
  const carNumber = (rideId: string | null | undefined): number | undefined => {
    const index = cars.findIndex(({ ride }) => ride.id === rideId)
    return index < 0 ? undefined : index
  }

  const { routes } = solve({
    // A ride home is a ride there driven backwards.
    seconds:
      occurrence.direction === 'to'
        ? there
        : there.map((row, from) => row.map((_, to) => there[to]?.[from] ?? 0)),
    cars: cars.map(({ seats }, start) => ({ start, seats })),
    stops: parties.map(({ riders, pinnedTo }, index) => ({
      point: cars.length + index,
      riders: riders.length,
      pinnedTo: carNumber(pinnedTo?.id),
      previousCar: carNumber(riders.find(({ seatedBy }) => seatedBy !== null)?.rideId),
    })),
    end: points.length - 1,
  })
  return new Map(
    cars.flatMap(({ ride }, car) =>
      (routes[car] ?? [])
        .slice(1, -1)
        .map((point) => [parties[point - cars.length] as Party, ride] as const),
    ),
  )
}

function seatingFor(
  world: World,
  group: GroupState,
  occurrence: Occurrence,
  solve: Solver,
): Map<Party, Ride> {
  const cars = carsOf(group, occurrence)
  const parties = partiesOf(occurrence, cars)
  if (cars.length < 2) return pack(parties, cars)
  if (stillHolds(parties, cars)) return new Map()

  const driven = cars.filter(({ ride }) => isDriven(ride))
  const seated = seatForLeastDriving(world, group, occurrence, parties, driven, solve)
  const left = parties.filter((party) => !seated.has(party))
  const open = cars.filter((car) => !driven.includes(car))
  const waiting = pack(left, open)
  // Nobody is ever in no ride at all, even if it means that one is over its seats.
  const { ride: last } = (open.at(-1) ?? driven.at(-1)) as Car
  return new Map(parties.map((party) => [party, seated.get(party) ?? waiting.get(party) ?? last]))
}

/**
 * Seats each trip's children for the least driving. Until everyone has a seat, the seating is a draft.
 * From then on a child changes car only when they must.
 */
export function seatChildren(world: World, group: GroupState, reach: Reach): void {
  const solved = remembering<ReturnType<Solver>>()
  const solve: Solver = (problem) => solved(JSON.stringify(problem), () => seatRiders(problem))
  for (const occurrence of occurrencesToSeat(reach, world.now)) {
    const seating = new Map(
      [...seatingFor(world, group, occurrence, solve)].flatMap(([party, ride]) =>
        party.riders.map((rider) => [rider, ride] as const),
      ),
    )
    const carFor = (rider: Rider): Ride | undefined =>
      seating.get(rider) ?? rideOf(occurrence, rider)
    const isWhole = occurrence.riders.every((it) => it.withdrawn || carFor(it)?.crew.length)
    const riders = occurrence.riders.map((rider): Rider => {
      const ride = carFor(rider)
      if (!ride) return rider
      const kept = ride.id === rider.rideId ? rider.seatedBy : null
      return { ...rider, rideId: ride.id, seatedBy: kept ?? (isWhole ? 'plan' : null) }
    })
    world.edit('occurrences', occurrence, { riders })
  }
}
