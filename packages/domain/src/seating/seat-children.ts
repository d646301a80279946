import type { World } from '../engine'
import { welcomedFamilyIds } from '../groups/members'
import type { Direction, GroupState, Occurrence, Ride, Rider } from '../model'
import { type Point, pointKey } from '../places'
import { remembering } from '../remembering'
import { spotFinderFor, startOf } from '../rides/sites'
import { bestSeating } from '../routing/seat-riders'
import type { Reach } from '../schedule/reach'
import { type Car, headCount, type Party, pack, partiesOf } from './parties'
import { isDriven } from './seats'
import { carsOf, occurrencesToSeat } from './staff-cars'

/** The search that one command may do, shared among its trips, so that a new season stalls nobody. */
const ROUNDS_PER_COMMAND = 28_000
/** Enough for a fair seating, however many trips there are. */
const LEAST_ROUNDS_PER_PARTY = 6

interface Trip {
  occurrence: Occurrence
  cars: Car[]
  parties: Party[]
}

type Seater = (trip: Trip) => Map<Party, Ride>

/** Whether today's seating breaks no rule, and leaves nobody waiting beside an empty seat. */
function stillHolds({ parties, cars }: Trip): boolean {
  const byRide = new Map<string | null, Party[]>(cars.map(({ ride }) => [ride.id, []]))
  for (const party of parties) {
    const rideId = party.pinnedTo?.id ?? party.riders[0].rideId
    const inside = byRide.get(rideId)
    if (!inside || party.riders.some((it) => it.rideId !== rideId)) return false
    inside.push(party)
  }
  const partiesIn = (ride: Ride): Party[] => byRide.get(ride.id) ?? []
  const waiting = cars.flatMap(({ ride }) => (isDriven(ride) ? [] : partiesIn(ride)))
  const isDraft = parties.some(({ riders }) => riders.some(({ seatedBy }) => seatedBy === null))
  if (isDraft && waiting.length === 0) return false

  const fewestWaiting = Math.min(...waiting.map(({ riders }) => riders.length))
  return cars.every(({ ride, seats }) => {
    const inside = partiesIn(ride)
    const free = seats - headCount(inside)
    return (
      (free >= 0 || inside.every(({ pinnedTo }) => pinnedTo)) &&
      !(isDriven(ride) && waiting.length > 0 && fewestWaiting <= free)
    )
  })
}

/** Seats for the least driving. The dates of a series have the same doors, and share their times. */
function seaterFor(world: World, group: GroupState, roundsPerTrip: number): Seater {
  const welcomed = new Set(welcomedFamilyIds(group))
  const spotOf = spotFinderFor(world, group)
  const matrices = remembering<number[][]>()
  const pointKeys = remembering<string, Point>()
  const keyOf = (point: Point): string => pointKeys(point, () => pointKey(point))

  function secondsAmong(points: Point[], direction: Direction): number[][] {
    const { seconds } = world.server.travel(points, 'car', group.id)
    // A ride home is a ride there driven backwards.
    return direction === 'to'
      ? seconds
      : seconds.map((row, from) => row.map((_, to) => seconds[to]?.[from] ?? 0))
  }

  return ({ occurrence, cars, parties }) => {
    const { place, direction } = occurrence
    const starts = cars.map(({ ride }) => startOf(world, ride) ?? place)
    // A newcomer who was seated by their pin could move it about, and see whose car passes where.
    const doors = parties.map(({ riders: [rider] }) =>
      welcomed.has(rider.familyId) ? (spotOf(occurrence, rider)?.place ?? place) : place,
    )
    const points = new Map([place, ...doors, ...starts].map((point) => [keyOf(point), point]))
    const keys = [...points.keys()]
    const numbers = new Map(keys.map((key, number) => [key, number]))
    const numberOf = (point = place): number => numbers.get(keyOf(point)) ?? 0
    const carNumbers = new Map<unknown, number>(cars.map(({ ride }, car) => [ride.id, car]))

    const { carOf } = bestSeating({
      seconds: matrices(`${direction} ${keys.join(' ')}`, () =>
        secondsAmong([...points.values()], direction),
      ),
      cars: cars.map(({ seats }, car) => ({ start: numberOf(starts[car]), seats })),
      stops: parties.map(({ riders, pinnedTo }, index) => ({
        point: numberOf(doors[index]),
        riders: riders.length,
        pinnedTo: carNumbers.get(pinnedTo?.id),
        previousCar: carNumbers.get(riders.find(({ seatedBy }) => seatedBy !== null)?.rideId),
      })),
      end: numberOf(place),
      mostRounds: Math.max(roundsPerTrip, LEAST_ROUNDS_PER_PARTY * parties.length),
    })
    return new Map(
      parties.flatMap((party, index) => {
        const car = cars[carOf[index] ?? -1]
        return car ? [[party, car.ride] as const] : []
      }),
    )
  }
}

function reseated(trip: Trip, seat: Seater): Map<Party, Ride> {
  const { cars, parties } = trip
  const driven = cars.filter(({ ride }) => isDriven(ride))
  const open = cars.filter(({ ride }) => !isDriven(ride))
  const seated = driven.length > 0 ? seat({ ...trip, cars: driven }) : new Map<Party, Ride>()
  const left = parties.filter((party) => !seated.has(party))
  const waiting = pack(left, open)
  // Nobody is ever in no ride at all, even if it means that one is over its seats.
  const { ride: last } = (open.at(-1) ?? driven.at(-1)) as Car
  return new Map(parties.map((party) => [party, seated.get(party) ?? waiting.get(party) ?? last]))
}

function saveSeating(world: World, occurrence: Occurrence, moves: Map<Party, Ride>): void {
  const rides = new Map<string | null, Ride>(occurrence.rides.map((ride) => [ride.id, ride]))
  const moved = new Map<Rider, Ride>()
  for (const [{ riders }, ride] of moves) for (const rider of riders) moved.set(rider, ride)
  const carFor = (rider: Rider): Ride | undefined => moved.get(rider) ?? rides.get(rider.rideId)
  const isWhole = occurrence.riders.every((it) => it.withdrawn || carFor(it)?.crew.length)
  const riders = occurrence.riders.map((rider): Rider => {
    const ride = carFor(rider)
    if (!ride) return rider
    const kept = ride.id === rider.rideId ? rider.seatedBy : null
    return kept ? rider : { ...rider, rideId: ride.id, seatedBy: isWhole ? 'plan' : null }
  })
  world.edit('occurrences', occurrence, { riders })
}

/**
 * Seats each trip's children for the least driving. Until everyone has a seat, the seating is a draft.
 * From then on a child changes car only when they must.
 */
export function seatChildren(world: World, group: GroupState, reach: Reach): void {
  const unsettled: Trip[] = []
  for (const occurrence of occurrencesToSeat(reach, world.now)) {
    const cars = carsOf(group, occurrence)
    const trip = { occurrence, cars, parties: partiesOf(occurrence, cars) }
    if (cars.length < 2) saveSeating(world, occurrence, pack(trip.parties, cars))
    else if (stillHolds(trip)) saveSeating(world, occurrence, new Map())
    else unsettled.push(trip)
  }
  if (unsettled.length === 0) return
  const seat = seaterFor(world, group, ROUNDS_PER_COMMAND / unsettled.length)
  for (const trip of unsettled) saveSeating(world, trip.occurrence, reseated(trip, seat))
}
