import type { Occurrence, Ride, Rider } from '../model'
import { ridingOn } from '../schedule/occurrences'
import { isDriven, ORDINARY_SEATS, rideOf } from './seats'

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

function pinOf(rider: Rider, driven: Ride[]): Ride | undefined {
  const isOwn = ({ crew }: Ride): boolean => crew[0]?.familyId === rider.familyId
  const current = driven.find(({ id }) => id === rider.rideId)
  return current && (rider.seatedBy === 'hand' || isOwn(current)) ? current : driven.find(isOwn)
}

/** Those whose car has not left, largest party first. Siblings part only if they outnumber a car's seats. */
export function partiesOf(occurrence: Occurrence, cars: Car[]): Party[] {
  const largestParty = Math.min(ORDINARY_SEATS, Math.max(...cars.map(({ seats }) => seats)))
  const driven = cars.map(({ ride }) => ride).filter(isDriven)
  const byFamily = new Map<string, Party[]>()
  for (const rider of ridingOn(occurrence)) {
    if ((rideOf(occurrence, rider)?.status ?? 'scheduled') !== 'scheduled') continue
    const pinnedTo = pinOf(rider, driven)
    const parties = byFamily.get(rider.familyId) ?? []
    const siblings = parties.find(
      (it) => it.pinnedTo === pinnedTo && it.riders.length < largestParty,
    )
    if (siblings) siblings.riders.push(rider)
    else byFamily.set(rider.familyId, [...parties, { riders: [rider], pinnedTo }])
  }
  return [...byFamily.values()].flat().sort((a, b) => b.riders.length - a.riders.length)
}

export const headCount = (parties: Party[]): number =>
  parties.reduce((sum, { riders }) => sum + riders.length, 0)

/** Puts each party in the first car with room, heedless of where they live. Some may not fit. */
export function pack(parties: Party[], cars: Car[]): Map<Party, Ride> {
  const spaces = cars.map((car) => ({ ...car }))
  const packed = new Map<Party, Ride>()
  const pinnedFirst = [...parties].sort((a, b) => Number(!a.pinnedTo) - Number(!b.pinnedTo))
  for (const party of pinnedFirst) {
    const space =
      spaces.find(({ ride }) => ride === party.pinnedTo) ??
      spaces.find(({ seats }) => seats >= party.riders.length)
    if (!space) continue
    space.seats -= party.riders.length
    packed.set(party, space.ride)
  }
  return packed
}
