import { z } from 'zod'
import {
  anyMember,
  mustBeWelcomed,
  mustOrganise,
  type OccurrenceSubject,
  onGroup,
  onOccurrence,
} from '../access'
import {
  conflict,
  forbidden,
  invalid,
  isRefusal,
  missing,
  overLimit,
  type Refusal,
  type World,
} from '../engine'
import { makeRegular, welcome } from '../groups/membership'
import { childToArrange } from '../groups/roles'
import { field, type GroupState, LIMITS, type Occurrence, type Series } from '../model'
import { isOpen } from '../rides/ride-state'
import { addDays, type Day, daysBetween, daysFrom, instantOf } from '../time'
import { END_BEFORE_START, welcomeRiders } from './add-trip'
import {
  detailChanges,
  NO_RIDERS,
  OVER,
  retimed,
  riderChanges,
  ridersOverride,
  withDetails,
} from './edit-occurrence'
import { detailsOf } from './new-occurrence'
import { hasStarted, occurrencesOf, seriesOf, statusOf } from './occurrences'
import { runsOn } from './recurrence'
import { listedChildIds, seriesRidersOn, syncRiders } from './riders'

const NO_SUCH_SERIES = missing('no_such_series', 'That trip is no longer on the schedule.')

const tripIdOf = (series: Series): string => series.firstPartId ?? series.id

/** The parts that earlier edits split off the same trip, and that come after this one. */
function laterParts(group: GroupState, series: Series): Series[] {
  return Object.values(group.series)
    .filter((it) => tripIdOf(it) === tripIdOf(series) && it.startDate > series.startDate)
    .sort((a, b) => a.startDate.localeCompare(b.startDate))
}

/** This occurrence and those after it in its trip, going by the dates that their series gave them. */
export function thisAndFollowing(group: GroupState, first: Occurrence): Occurrence[] {
  const series = seriesOf(group, first)
  const ids = [first.seriesId, ...(series ? laterParts(group, series) : []).map(({ id }) => id)]
  return occurrencesOf(group).filter(
    (it) => ids.includes(it.seriesId) && it.originalDate >= first.originalDate,
  )
}

/** A part of a trip stops where the next begins, unless it has stopped already. */
function endingBefore(part: Series, date: Day | undefined): Series {
  if (!date || (part.endDate !== null && part.endDate < date)) return part
  return { ...part, endDate: addDays(date, -1) }
}

function mayEditSeries(subject: OccurrenceSubject): Refusal | undefined {
  const { world, group, occurrence } = subject
  const oneOff = seriesOf(group, occurrence)
    ? undefined
    : conflict('one_off', 'This trip does not repeat.')
  return mustOrganise(subject) ?? oneOff ?? (isOpen(occurrence, world.now) ? undefined : OVER)
}

function runsBefore(series: Series, date: Day): boolean {
  const days = Math.min(7, daysBetween(series.startDate, date))
  return daysFrom(series.startDate, Math.max(0, days)).some((day) => runsOn(series, day))
}

/** The series that covers `from` onward: this one if that is its first date, or else a new one. */
function splitAt(world: World, group: GroupState, series: Series, from: Day): Series {
  const hasEarlier = Object.values(group.occurrences).some(
    (it) => it.seriesId === series.id && it.originalDate < from,
  )
  if (!hasEarlier && !runsBefore(series, from)) return series
  world.put('series', endingBefore(series, from))
  return {
    ...series,
    id: world.newId(),
    firstPartId: tripIdOf(series),
    startDate: from,
    createdAt: world.now,
  }
}

/** Puts an occurrence under a series with the riders that it has now. Call it before saving the series. */
function leaveAlone(world: World, group: GroupState, occurrence: Occurrence, series: Series): void {
  const regulars = seriesRidersOn(series, occurrence.originalDate)
  world.edit('occurrences', occurrence, {
    seriesId: series.id,
    ...ridersOverride(regulars, listedChildIds(group, occurrence)),
  })
}

function follow(world: World, group: GroupState, occurrence: Occurrence, series: Series): void {
  if (occurrence.isException || hasStarted(occurrence) || !isOpen(occurrence, world.now))
    leaveAlone(world, group, occurrence, series)
  // A date cancelled by hand is kept, so that it stays off if the series comes back to it.
  else if (runsOn(series, occurrence.originalDate) || occurrence.cancelledBy === 'hand')
    world.put('occurrences', retimed({ ...occurrence, ...detailsOf(series), seriesId: series.id }))
  else world.remove('occurrences', occurrence)
}

export const editSeries = onOccurrence.command({
  summary: 'Change this occurrence and those that follow it, which splits the series',
  input: {
    ...detailChanges.shape,
    ...riderChanges.shape,
    weekdays: field.weekdays.min(1, 'Choose at least one day.').optional(),
    endDate: field.day.nullable().optional(),
    rotation: z.boolean().optional(),
  },
  offline: 'queue',
  guard: mayEditSeries,
  run({ world, group, occurrence }, { addChildIds, removeChildIds, ...changes }) {
    const old = seriesOf(group, occurrence) as Series
    if (changes.endDate && changes.endDate < occurrence.originalDate) return END_BEFORE_START
    const newTo = (part: Series): string[] =>
      [...new Set(addChildIds)].filter((id) => !part.riders.some(({ childId }) => childId === id))
    const ridersOf = (part: Series): Series['riders'] =>
      [...part.riders, ...newTo(part).map((childId) => ({ childId, weekdays: null }))].filter(
        ({ childId }) => !removeChildIds.includes(childId),
      )
    const added = newTo(old)
    if (ridersOf(old).length === 0 && removeChildIds.length > 0) return NO_RIDERS
    const at = instantOf(occurrence.date, changes.time ?? occurrence.time, occurrence.zone)
    if (at !== occurrence.at && at < world.now && !hasStarted(occurrence))
      return invalid('time', 'That time has passed today. Make the change from the next ride on.')

    const following = thisAndFollowing(group, occurrence)
    const isCutOff = ({ startDate }: Series): boolean => startDate > (changes.endDate ?? startDate)
    const cutOff = laterParts(group, old).filter(isCutOff)
    const later = laterParts(group, old).filter((part) => !isCutOff(part))
    const parts = [splitAt(world, group, old, occurrence.originalDate), ...later].map(
      (part, index) =>
        endingBefore(
          { ...withDetails(part, changes), riders: ridersOf(part) },
          later[index]?.startDate,
        ),
    )
    const series = parts[0] as Series
    for (const each of following) {
      const begun = parts.filter(({ startDate }) => startDate <= each.originalDate)
      follow(world, group, each, begun.at(-1) ?? series)
    }
    for (const part of parts) world.put('series', part)
    for (const part of cutOff) world.remove('series', part)
    makeRegular(world, group, added)
    syncRiders(world, group)
    const tooMany = overLimit(
      Object.keys(group.series).length,
      LIMITS.seriesPerGroup,
      'repeating trips in a group',
    )
    return tooMany ?? welcomeRiders(world, group, added) ?? { id: series.id }
  },
})

export const endSeries = onOccurrence.command({
  summary: 'Take this occurrence and all that follow it off the schedule',
  input: {},
  offline: 'queue',
  guard: mayEditSeries,
  run({ world, group, occurrence }) {
    const series = seriesOf(group, occurrence) as Series
    for (const each of thisAndFollowing(group, occurrence)) {
      if (hasStarted(each) || !isOpen(each, world.now)) leaveAlone(world, group, each, series)
      else world.remove('occurrences', each)
    }
    for (const part of laterParts(group, series)) world.remove('series', part)
    world.put('series', endingBefore(series, occurrence.originalDate))
  },
})

export const setSeriesRider = onGroup.command({
  summary: 'Choose the weekdays on which a child rides a repeating trip. None takes them off it',
  input: { seriesId: field.id, childId: field.id, weekdays: field.weekdays },
  offline: 'queue',
  guard: anyMember,
  run(subject, { seriesId, childId, weekdays }) {
    const { world, group, viewer } = subject
    const series = group.series[seriesId]
    const child = childToArrange(subject, childId)
    if (isRefusal(child)) return child
    if (!series) return NO_SUCH_SERIES
    const chosen = series.weekdays.filter((weekday) => weekdays.includes(weekday))
    const others = series.riders.filter((rider) => rider.childId !== childId)
    const rider = { childId, weekdays: chosen.length === series.weekdays.length ? null : chosen }
    const next = { ...series, riders: chosen.length > 0 ? [...others, rider] : others }
    for (const each of Object.values(group.occurrences))
      if (each.seriesId === seriesId && statusOf(each) === 'in_progress')
        leaveAlone(world, group, each, next)
    world.put('series', next)
    if (chosen.length > 0) makeRegular(world, group, [childId])
    if (viewer.organises && chosen.length > 0) welcome(world, group, child.familyId)
    return syncRiders(world, group)
  },
})

export const setStandingTurn = onGroup.command({
  summary: 'Have a family always drive a repeating trip on one weekday, or stop',
  input: { seriesId: field.id, weekday: field.weekday, familyId: field.id, taken: z.boolean() },
  offline: 'queue',
  guard: mustBeWelcomed,
  run({ world, group, viewer }, { seriesId, weekday, familyId, taken }) {
    const series = group.series[seriesId]
    if (!series) return NO_SUCH_SERIES
    if (!viewer.welcomedFamilyIds.includes(familyId) && (taken || !viewer.organises)) {
      return forbidden('own_family_only', 'A family takes its own standing turns.')
    }
    if (!series.weekdays.includes(weekday))
      return invalid('weekday', 'The trip does not run on that day.')
    const others = series.turns.filter(
      (turn) => turn.weekday !== weekday || turn.familyId !== familyId,
    )
    if (taken && others.some((turn) => turn.weekday === weekday)) {
      return conflict('turn_taken', 'Another family has that turn already.')
    }
    return void world.edit('series', series, {
      turns: taken ? [...others, { weekday, familyId }] : others,
    })
  },
})
