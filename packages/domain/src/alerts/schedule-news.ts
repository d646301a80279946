import { dequal } from 'dequal/lite'
import type { World } from '../engine'
import { gather } from '../gather'
import { adultName, childIn, childName, currentFamilies, userIdsOf } from '../groups/members'
import { homesOf } from '../homes/homes-of'
import { contactFor } from '../links/guests'
import { type GroupState, type Occurrence, type Ride, type Rider, scopeKey } from '../model'
import { ridersIn, ridingOn } from '../schedule/occurrences'
import { WINDOW_DAYS } from '../schedule/recurrence'
import { isDriven, rideOf } from '../seating/seats'
import { DAY_MS } from '../time'
import { isImminent } from './about-ride'
import type { News } from './news'
import { timeNews } from './time-news'
import { dayAndClock, isOrAre, listed, tripName, wordsFor } from './words'

/** Further ahead than this, rotation fills rides without a word: they show on the schedule. */
const ANNOUNCE_TURNS_WITHIN_MS = 14 * DAY_MS

const crewOf = (ride: Ride | undefined): string[] => ride?.crew.map(({ userId }) => userId) ?? []

const contactsOf = (occurrence: Occurrence): string[] =>
  gather(occurrence.rides, (ride) => ride.crew.map(contactFor))

const familiesOf = (group: GroupState, riders: Rider[]): string[] =>
  gather(riders, (rider) => homesOf(group, rider))

/** The adults of its riders' families, and those who drive it. */
function peopleOf(group: GroupState, occurrence: Occurrence | null): string[] {
  if (!occurrence) return []
  return [...userIdsOf(group, familiesOf(group, ridingOn(occurrence))), ...contactsOf(occurrence)]
}

const ridingByChild = (occurrence: Occurrence): Map<string, Rider> =>
  new Map(ridingOn(occurrence).map((rider) => [rider.childId, rider]))

/** False if it has only come into range with the days: a series' next date, or a calendar's next year. */
export function isNewlyAdded(world: World, { seriesId, at }: Occurrence): boolean {
  if (seriesId === null) return world.userId !== null || at - world.now < WINDOW_DAYS * DAY_MS
  return world.userId !== null && world.changed('series').some(({ id }) => id === seriesId)
}

/** Whether it has a time that is new to everyone, from which all of its other times follow. */
export function isRetimed(before: Occurrence | null, after: Occurrence): boolean {
  return before?.cancelledBy !== null || before.at !== after.at || before.timeIs !== after.timeIs
}

function tripNews(
  world: World,
  group: GroupState,
  before: Occurrence | null,
  after: Occurrence | null,
): News | undefined {
  const occurrence = (after ?? before) as Occurrence
  const news = (summary: string, body: News['body']): News => ({
    occurrence,
    userIds: [...peopleOf(group, before), ...peopleOf(group, after)],
    topic: 'schedule',
    title: `${tripName(occurrence)} ${summary}`,
    summary,
    body,
    major: true,
  })
  const wasOn = before?.cancelledBy === null
  const isOn = after?.cancelledBy === null
  if (wasOn && !isOn) return news('cancelled', (ride) => `${ride} is off.`)
  if (!after || !isOn) return undefined
  if (!before) {
    if (!isNewlyAdded(world, after)) return undefined
    return { ...news('added', (ride) => `${ride} is on the schedule.`), major: undefined }
  }
  if (!wasOn) return news('back on', (ride) => `${ride} is going ahead after all.`)
  if (isRetimed(before, after)) {
    const moved = news(
      'moved',
      (ride, locale) => `Now ${ride}. It was ${dayAndClock(before.at, before.zone, locale)}.`,
    )
    return { ...moved, wasImminent: isImminent(before, world.now) }
  }
  if (dequal(before.place, after.place) && dequal(before.meetingPoint, after.meetingPoint))
    return undefined
  return news('changed', (ride) => `${ride} has a new place. Open it to see where.`)
}

function driverNews(
  world: World,
  group: GroupState,
  before: Occurrence,
  after: Occurrence,
  car: Ride,
): News[] {
  const earlier = before.rides.find(({ id }) => id === car.id)
  const [was, now] = [crewOf(earlier), crewOf(car)]
  const changed = [...(earlier?.crew ?? []), ...car.crew]
    .filter(({ userId }) => was.includes(userId) !== now.includes(userId))
    .map(contactFor)
  const soon = after.at - world.now < ANNOUNCE_TURNS_WITHIN_MS
  const byHand = car.crew.some((it) => it.assignedBy === 'hand' && !was.includes(it.userId))
  if (changed.length === 0 || (was.length === 0 && !soon && !byHand)) return []
  const families = byHand
    ? currentFamilies(group).map(({ familyId }) => familyId)
    : soon
      ? familiesOf(group, ridersIn(after, car))
      : []
  const words = wordsFor(group)
  const names = listed(now.map((userId) => adultName(group, userId)))
  return [
    {
      occurrence: after,
      userIds: [...userIdsOf(group, families), ...changed],
      topic: 'driver',
      title: names ? `${names} will ${words.drive}` : `No ${words.driver} now`,
      summary: `with a new ${words.driver}`,
      body: (ride) => `${ride}.`,
      major: true,
    },
  ]
}

function droppedCarNews(before: Occurrence, after: Occurrence): News[] {
  const dropped = before.rides.filter((ride) => !after.rides.some(({ id }) => id === ride.id))
  return dropped.filter(isDriven).map((car) => ({
    occurrence: after,
    userIds: car.crew.map(contactFor),
    topic: 'driver',
    title: 'Your car is no longer needed',
    summary: 'that no longer need your car',
    body: (ride) => `${ride} has enough seats without it.`,
  }))
}

function riderNews(world: World, group: GroupState, before: Occurrence, after: Occurrence): News[] {
  function only(a: Occurrence, b: Occurrence): Rider[] {
    const others = ridingByChild(b)
    return ridingOn(a).filter(({ childId, state }) => state === 'expected' && !others.has(childId))
  }
  const changes = [
    ['not riding', only(before, after)],
    ['riding', only(after, before)],
  ] as const
  return changes.flatMap(([what, riders]): News[] => {
    if (riders.length === 0) return []
    // A child who has just left the group is no longer on its roster.
    const was = world.stateBefore(scopeKey('group', group.id)) as GroupState
    const names = listed(
      riders.map(({ childId }) => childName(childIn(group, childId) ? group : was, childId)),
    )
    const empty = ridingOn(after).length === 0 ? ' Nobody is left to take.' : ''
    return [
      {
        occurrence: after,
        userIds: [...contactsOf(after), ...userIdsOf(group, familiesOf(group, riders))],
        topic: 'absence',
        title: `${names} ${isOrAre(riders)} ${what}`,
        summary: `where ${names} ${isOrAre(riders)} ${what}`,
        body: (ride) => `${ride}.${empty}`,
      },
    ]
  })
}

/** The homes hear of it as a change of nights. The driver has only this to go by. */
function otherDoorNews(group: GroupState, before: Occurrence, after: Occurrence): News[] {
  const earlier = ridingByChild(before)
  const moved = ridingOn(after).filter(
    ({ childId, familyId }) => (earlier.get(childId)?.familyId ?? familyId) !== familyId,
  )
  if (moved.length === 0) return []
  const names = listed(moved.map(({ childId }) => childName(group, childId)))
  return [
    {
      occurrence: after,
      userIds: contactsOf(after),
      topic: 'schedule',
      title: `A different door for ${names}`,
      summary: `with a different door for ${names}`,
      body: (ride) => `${ride} goes by their other home.`,
    },
  ]
}

function carNews(group: GroupState, before: Occurrence, after: Occurrence): News[] {
  const earlier = ridingByChild(before)
  return gather(ridingOn(after), (rider): News[] => {
    const was = earlier.get(rider.childId)
    if (was?.rideId === rider.rideId) return []
    const [from, to] = [was && rideOf(before, was), rideOf(after, rider)]
    if (!from || !to || !(isDriven(from) || isDriven(to))) return []
    const name = childName(group, rider.childId)
    const [lead] = to.crew
    return [
      {
        occurrence: after,
        userIds: [
          ...userIdsOf(group, homesOf(group, rider)),
          ...[...from.crew, ...to.crew].map(contactFor),
        ],
        topic: 'driver',
        title: lead
          ? `${name} now rides with ${adultName(group, lead.userId)}`
          : `${name} has no seat now`,
        summary: `with a change of car`,
        body: (ride) => `${ride}.`,
      },
    ]
  })
}

export function newsOf(
  world: World,
  group: GroupState,
  before: Occurrence | null,
  after: Occurrence | null,
): News[] {
  const trip = tripNews(world, group, before, after)
  if (!before || !after || after.cancelledBy !== null) return trip ? [trip] : []
  const isSoon = after.at - world.now < ANNOUNCE_TURNS_WITHIN_MS
  const people = [
    ...gather(after.rides, (car) => driverNews(world, group, before, after, car)),
    ...droppedCarNews(before, after),
    ...(isSoon ? carNews(group, before, after) : []),
    ...riderNews(world, group, before, after),
    ...otherDoorNews(group, before, after),
  ]
  const times = isSoon && !isRetimed(before, after) ? timeNews(group, after) : []
  return [...(trip ? [trip] : []), ...people, ...times]
}
