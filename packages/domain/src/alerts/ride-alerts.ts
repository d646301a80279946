import { isWelcomed } from '../access'
import type { World } from '../engine'
import { adultName, childName, userIdsOf } from '../groups/members'
import { homesOf } from '../homes/homes-of'
import type { GroupState, Occurrence, Ride, Rider } from '../model'
import { isCrew } from '../rides/ride-state'
import { doorOf } from '../rides/stops'
import { ridersIn } from '../schedule/occurrences'
import { type Alert, notify } from './notify'
import { clock, isOrAre, listed, tripName, wordsFor } from './words'

type Departure = 'started' | 'not_started'
type Moment = Departure | 'approaching' | 'picked_up' | 'dropped_off' | 'absent' | 'corrected'

const PROGRESS = { expected: 0, picked_up: 1, absent: 1, dropped_off: 2 }

function departureIn(was: Ride | undefined, now: Ride): Departure | undefined {
  if (was?.status === 'scheduled' && now.status === 'in_progress') return 'started'
  return was?.status === 'in_progress' && now.status === 'scheduled' ? 'not_started' : undefined
}

function momentOf(was: Rider | undefined, now: Rider, departure?: Departure): Moment | undefined {
  const before = was?.state ?? 'expected'
  if (now.state !== before) {
    return now.state === 'expected' || PROGRESS[now.state] < PROGRESS[before]
      ? 'corrected'
      : now.state
  }
  if (now.approachedAt !== null && !was?.approachedAt) return 'approaching'
  return departure
}

function wording(
  group: GroupState,
  occurrence: Occurrence,
  ride: Ride,
  moment: Moment,
  riders: Rider[],
  locale: string,
): Pick<Alert, 'topic' | 'title' | 'body'> {
  const names = listed(riders.map(({ childId }) => childName(group, childId)))
  const are = isOrAre(riders)
  const driver = adultName(group, ride.crew[0]?.userId ?? '')
  const words = wordsFor(group)
  const home = occurrence.direction === 'from'
  const atDoor = doorOf(ride, riders[0]?.childId ?? '')?.place !== 'shared'
  const event = ride.events.find(
    ({ type, childId }) => type === moment && childId === riders[0]?.childId,
  )
  const time = clock(event?.at ?? occurrence.at, occurrence.zone, locale)
  switch (moment) {
    case 'started':
      return {
        topic: 'approaching',
        title: `${driver} has set off`,
        body: `${tripName(occurrence)} is under way.`,
      }
    case 'not_started':
      return {
        topic: 'approaching',
        title: `Correction: ${driver} has not set off`,
        body: `${tripName(occurrence)} was started by mistake, and is still to come.`,
      }
    case 'approaching':
      return home
        ? {
            topic: 'approaching',
            title: `${names} ${are} nearly ${atDoor ? 'home' : 'at their stop'}`,
            body: `${driver} is a few minutes away.`,
          }
        : {
            topic: 'approaching',
            title: `${driver} is nearly there`,
            body: `Time to get ${names} ready.`,
          }
    case 'picked_up':
      return {
        topic: 'pickup',
        title: `${names} ${are} ${words.onBoard}`,
        body: `With ${driver} since ${time}.`,
      }
    case 'dropped_off':
      return {
        topic: 'dropoff',
        title: `${names} arrived${home ? (atDoor ? ' home' : ' at their stop') : ''}`,
        body: `${words.droppedOff} at ${time}, with ${driver}.`,
      }
    case 'absent':
      return {
        topic: 'absence',
        title: `${names} ${are} marked absent`,
        body: `${driver} did not collect ${names}. Call them if that is a surprise.`,
      }
    case 'corrected': {
      const state =
        riders[0]?.state === 'picked_up' ? `still ${words.onBoard}` : 'still to be collected'
      return {
        topic: 'absence',
        title: `Correction: ${names} ${are} ${state}`,
        body: `${driver} took back the last mark.`,
      }
    }
  }
}

/** Tells each family what happened to its own children on a ride. Siblings share one alert. */
export function alertRideProgress(world: World): void {
  for (const { before, after } of world.changed('occurrences')) {
    if (!before || !after) continue
    const group = world.group(after.groupId)
    for (const ride of after.rides) {
      const departure = departureIn(
        before.rides.find(({ id }) => id === ride.id),
        ride,
      )
      if (ride.status !== 'in_progress' && !departure) continue
      const told = new Map<string, { moment: Moment; familyId: string; riders: Rider[] }>()
      for (const rider of ridersIn(after, ride)) {
        const moment = momentOf(
          before.riders.find((it) => it.childId === rider.childId),
          rider,
          departure,
        )
        for (const familyId of homesOf(group, rider)) {
          // "Nearly there" gives the car's position away.
          if (!moment || (moment === 'approaching' && !isWelcomed(group, familyId))) continue
          const key = `${moment} ${familyId}`
          told.set(key, { moment, familyId, riders: [...(told.get(key)?.riders ?? []), rider] })
        }
      }
      for (const { moment, familyId, riders } of told.values()) {
        const userIds = userIdsOf(group, [familyId]).filter((userId) => !isCrew(ride, userId))
        notify(world, userIds, ({ locale }) => ({
          ...wording(group, after, ride, moment, riders, locale),
          groupId: group.id,
          occurrenceId: after.id,
          urgent: true,
        }))
      }
    }
  }
}
