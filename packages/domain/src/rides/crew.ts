import { z } from 'zod'
import { isWelcomed, mustBeWelcomed, onRide, type RideSubject } from '../access'
import { conflict, forbidden, invalid, type Refusal, type World } from '../engine'
import { adultIn } from '../groups/members'
import { welcome } from '../groups/membership'
import { field, type GroupState } from '../model'
import { drivesElsewhere } from './bookings'
import { editRide, isAhead } from './ride-state'

export const RIDE_CANCELLED = conflict('cancelled', 'This ride has been cancelled.')

export function mustBeScheduled({ occurrence, ride }: RideSubject): Refusal | undefined {
  if (occurrence.cancelledBy !== null) return RIDE_CANCELLED
  if (ride.status === 'scheduled') return undefined
  return conflict('started', 'This ride has already started.')
}

export const setDriver = onRide.command({
  summary: "Choose a ride's driver, or leave it open",
  input: {
    driver: z.object({ userId: field.id, familyId: field.id }).nullable(),
    /** Go ahead although they drive another ride at that time. */
    despiteClash: z.boolean().default(false),
  },
  offline: 'queue',
  guard: (subject) => mustBeWelcomed(subject) ?? mustBeScheduled(subject),
  run({ world, group, viewer, occurrence, ride }, { driver, despiteClash }) {
    if (driver) {
      const adult = adultIn(group, driver)
      if (!adult) return invalid('driver', 'That person is no longer in this group.')
      if (viewer.organises) welcome(world, group, driver.familyId)
      if (!isWelcomed(group, driver.familyId)) {
        return forbidden('driver_not_welcomed', `An organiser has to welcome ${adult.name} first.`)
      }
      const known = !despiteClash && world.holds('user', driver.userId)
      if (known && drivesElsewhere(world.user(driver.userId), occurrence, ride)) {
        return conflict('driver_busy', `${adult.name} is driving another ride at that time.`)
      }
    }
    editRide(world, occurrence, ride, (draft) => {
      const [lead, ...rest] = draft.crew
      const others = rest.filter(({ userId }) => userId !== driver?.userId)
      if (lead?.userId !== driver?.userId) draft.seats = draft.handOrder = null
      const confirmedAt = driver?.userId === viewer.userId ? world.now : null
      draft.crew = driver ? [{ ...driver, assignedBy: 'hand', confirmedAt }, ...others] : others
    })
    return undefined
  },
})

/** Reopens the rides to come whose driver is no longer in the group. */
export function releaseDepartedCrew(world: World, group: GroupState): void {
  for (const occurrence of Object.values(group.occurrences)) {
    for (const ride of occurrence.rides) {
      const crew = ride.crew.filter((member) => adultIn(group, member))
      if (crew.length === ride.crew.length || !isAhead(occurrence, ride, world.now)) continue
      editRide(world, occurrence, ride, (draft) => {
        draft.crew = crew
      })
    }
  }
}
