import { z } from 'zod'
import { mustOrganise, onGroup } from '../access'
import { invalid, overLimit, type Refusal, type World } from '../engine'
import { childIn } from '../groups/members'
import { makeRegular, welcome } from '../groups/membership'
import { field, type GroupState, LIMITS, type TripDetails } from '../model'
import { addDays, type Day, dayAt, instantOf } from '../time'
import { newOccurrence } from './new-occurrence'
import { upcomingDates, WINDOW_DAYS } from './recurrence'

export const HORIZON_DAYS = 366

export const END_BEFORE_START = invalid(
  'endDate',
  'The end date must be on or after the start date.',
)

export const tripInput = z.object({
  title: field.line(60, 'Give the trip a name.'),
  direction: field.direction.default('to'),
  /** The one-off's date, or the first date that it may repeat on. */
  date: field.day,
  repeat: z
    .object({
      weekdays: field.weekdays.min(1, 'Choose at least one day.'),
      endDate: field.day.nullable(),
    })
    .nullable(),
  time: field.time,
  timeIs: z.enum(['depart', 'arrive']).default('depart'),
  /** When the children are collected, to add the ride home as a trip of its own. */
  homeTime: field.time.nullable().default(null),
  place: field.chosenPlace,
  meetingPoint: field.chosenPlace.nullable().default(null),
  childIds: z.array(field.id).min(1, 'Choose at least one rider.').max(LIMITS.ridersPerTrip),
  rotation: z.boolean(),
})
type TripInput = z.output<typeof tripInput>

/** Refuses a date that has gone, or lies too far ahead to plan. */
export function checkTripDate(date: Day, zone: string, now: number): Refusal | undefined {
  const today = dayAt(now, zone)
  if (date < today) return invalid('date', 'That date has passed.')
  if (date > addDays(today, HORIZON_DAYS)) return invalid('date', 'Choose a date within a year.')
  return undefined
}

/** An organiser puts children on a trip, which also welcomes their families. */
export function welcomeRiders(
  world: World,
  group: GroupState,
  childIds: string[],
): Refusal | undefined {
  for (const childId of childIds) {
    const child = childIn(group, childId)
    if (!child) return invalid('childIds', 'One of those children is no longer in this group.')
    welcome(world, group, child.familyId)
  }
  return undefined
}

function checkTrip(group: GroupState, input: TripInput, now: number): Refusal | undefined {
  const { date, repeat, time, homeTime, direction } = input
  const { zone } = group.info
  if (repeat?.endDate && repeat.endDate < date) return END_BEFORE_START
  if (repeat && upcomingDates({ ...repeat, startDate: date, time, zone }, now).length === 0) {
    return (
      checkTripDate(date, zone, now) ??
      invalid('endDate', 'None of those weekdays comes before the end date.')
    )
  }
  if (homeTime !== null && (direction === 'from' || homeTime <= time)) {
    return invalid('homeTime', 'The ride home must be later than the ride there.')
  }
  if (!repeat && instantOf(date, time, zone) < now && date === dayAt(now, zone)) {
    return invalid('time', 'That time has passed today.')
  }
  const trips = homeTime === null ? 1 : 2
  const added = trips * (repeat ? (repeat.weekdays.length * WINDOW_DAYS) / 7 : 1)
  const occurrences = Object.keys(group.occurrences).length + added
  const series = Object.keys(group.series).length + (repeat ? trips : 0)
  return (
    checkTripDate(date, zone, now) ??
    overLimit(series, LIMITS.seriesPerGroup, 'repeating trips in a group') ??
    overLimit(occurrences, LIMITS.occurrencesPerGroup, 'rides on one schedule')
  )
}

function add(world: World, groupId: string, trip: TripDetails, input: TripInput): string {
  const childIds = [...new Set(input.childIds)]
  if (!input.repeat) {
    const occurrence = newOccurrence(world, groupId, trip, input.date)
    world.add('occurrences', { ...occurrence, addedChildIds: childIds })
    return occurrence.id
  }
  const id = world.newId()
  makeRegular(world, world.group(groupId), childIds)
  world.add('series', {
    ...trip,
    ...input.repeat,
    id,
    groupId,
    startDate: input.date,
    riders: childIds.map((childId) => ({ childId, weekdays: null })),
    turns: [],
    firstPartId: null,
    createdAt: world.now,
  })
  return id
}

export const addTrip = onGroup.command({
  summary: 'Add a one-off or repeating trip, with the ride home if wanted',
  input: tripInput.shape,
  offline: 'queue',
  guard: mustOrganise,
  run({ world, group }, input) {
    const refusal =
      checkTrip(group, input, world.now) ?? welcomeRiders(world, group, input.childIds)
    if (refusal) return refusal
    const { title, direction, time, place, meetingPoint, rotation, homeTime } = input
    const timeIs = direction === 'to' ? input.timeIs : 'depart'
    const trip = {
      title,
      direction,
      time,
      timeIs,
      place,
      meetingPoint,
      rotation,
      zone: group.info.zone,
    }
    const id = add(world, group.id, trip, input)
    if (homeTime !== null) {
      add(world, group.id, { ...trip, direction: 'from', time: homeTime, timeIs: 'depart' }, input)
    }
    return { id }
  },
})
