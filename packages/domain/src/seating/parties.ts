import type { Occurrence, Ride, Rider } from '../model'
import { ridingOn } from '../schedule/occurrences'
import { isDriven, ORDINARY_SEATS } from './seats'

/** Children who ride together. */
export interface Party {
  riders: [Rider, ...Rider[]]
  /** The car that they must be in: an organiser put them there, or their own family drives it. */
  pinnedTo: Ride | undefined
}

export interface Car {
  ride: Ride
  seats: number
}

/** Those whose car has not left, largest party first. Siblings part only if they outnumber a car's seats. */
export function partiesOf(occurrence: Occurrence, cars: Car[]): Party[] {
  const largestParty = Math.min(ORDINARY_SEATS, Math.max(...cars.map(({ seats }) => seats)))
  const driven = cars.map(({ ride }) => ride).filter(isDriven)
  const drivenById = new Map(driven.map((ride) => [ride.id, ride]))
  const firstOfFamily = new Map(driven.reverse().map((ride) => [ride.crew[0]?.familyId, ride]))
  const gone = new Set<string | null>(
    occurrence.rides.filter(({ status }) => status !== 'scheduled').map(({ id }) => id),
  )

  function pinOf({ rideId, familyId, seatedBy }: Rider): Ride | undefined {
    const current = drivenById.get(rideId ?? '')
    const stays = current && (seatedBy === 'hand' || current.crew[0]?.familyId === familyId)
    return stays ? current : firstOfFamily.get(familyId)
  }

  const byFamily = new Map<string, Party[]>()
  const parties: Party[] = []
  for (const rider of ridingOn(occurrence)) {
    if (gone.has(rider.rideId)) continue
    const pinnedTo = pinOf(rider)
    const own = byFamily.get(rider.familyId) ?? []
    const siblings = own.find((it) => it.pinnedTo === pinnedTo && it.riders.length < largestParty)
    if (siblings) {
      siblings.riders.push(rider)
      continue
    }
    const party: Party = { riders: [rider], pinnedTo }
    byFamily.set(rider.familyId, [...own, party])
    parties.push(party)
  }
  return parties.sort((a, b) => b.riders.length - a.riders.length)
}

export const headCount = (parties: Party[]): number =>
  parties.reduce((sum, { riders }) => sum + riders.length, 0)

/** How many children must be in each car. */
export function pinnedLoads(parties: Party[]): Map<Ride, number> {
  const loads = new Map<Ride, number>()
  for (const { pinnedTo, riders } of parties)
    if (pinnedTo) loads.set(pinnedTo, (loads.get(pinnedTo) ?? 0) + riders.length)
  return loads
}

/** Puts each party in the first car with room, heedless of where they live. Some may not fit. */
export function pack(parties: Party[], cars: Car[]): Map<Party, Ride> {
  const loads = pinnedLoads(parties)
  const spaces = cars.map(({ ride, seats }) => ({ ride, seats: seats - (loads.get(ride) ?? 0) }))
  const packed = new Map<Party, Ride>()
  // Cars only fill up, so the search for a party of some size goes on from where the last one ended.
  const searched: number[] = []
  for (const party of parties) {
    if (party.pinnedTo) {
      packed.set(party, party.pinnedTo)
      continue
    }
    const size = party.riders.length
    let car = searched[size] ?? 0
    while ((spaces[car]?.seats ?? size) < size) car++
    searched[size] = car
    const space = spaces[car]
    if (!space) continue
    space.seats -= size
    packed.set(party, space.ride)
  }
  return packed
}
