import { z } from 'zod'
import { anyMember, mustOrganise, onAccount, onRide } from '../access'
import { conflict, invalid } from '../engine'
import { field } from '../model'
import { mustBeAhead } from '../rides/cover'
import { crewOrOrganiser } from '../rides/crew'
import { editRide } from '../rides/ride-state'
import { ridingOn } from '../schedule/occurrences'
import { isDriven, MAX_SEATS, rideOf } from './seats'

const seats = z.number().int().min(1).max(MAX_SEATS)
const NO_DRIVER = conflict('no_driver', 'That car has no driver yet.')

const setUsualSeats = onAccount.command({
  summary: 'Say how many children you can usually take, your own included',
  input: { seats },
  offline: 'queue',
  guard: anyMember,
  run: ({ world, user }, input) => void world.edit('users', user.info, { seats: input.seats }),
})

const setRideSeats = onRide.command({
  summary: "Say how many children one ride can take. Null means the driver's usual number",
  input: { seats: seats.nullable() },
  offline: 'queue',
  guard: (subject) =>
    crewOrOrganiser(subject) ??
    mustBeAhead(subject) ??
    (isDriven(subject.ride) ? undefined : NO_DRIVER),
  run({ world, occurrence, ride }, input) {
    editRide(world, occurrence, ride, (draft) => {
      draft.seats = input.seats
    })
  },
})

const moveRider = onRide.command({
  summary: 'Put a child in this car, where they then stay',
  input: { childId: field.id },
  offline: 'queue',
  guard: (subject) =>
    mustOrganise(subject) ??
    mustBeAhead(subject) ??
    (isDriven(subject.ride) ? undefined : NO_DRIVER),
  run({ world, occurrence, ride }, { childId }) {
    const rider = ridingOn(occurrence).find((it) => it.childId === childId)
    if (!rider) return invalid('childId', 'That child is not on this trip.')
    if ((rideOf(occurrence, rider)?.status ?? 'scheduled') !== 'scheduled')
      return conflict('car_left', "That child's car has already set off.")
    const riders = occurrence.riders.map((it) =>
      it === rider ? { ...it, rideId: ride.id, seatedBy: 'hand' as const } : it,
    )
    return void world.edit('occurrences', occurrence, { riders })
  },
})

export const seatingCommands = { setUsualSeats, setRideSeats, moveRider }
