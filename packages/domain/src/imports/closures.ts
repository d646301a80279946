import { z } from 'zod'
import { mustOrganise, onGroup } from '../access'
import { isRefusal } from '../engine'
import { type FeedEvent, LIMITS, type SkipRange } from '../model'
import { addDaysOff } from '../schedule/days-off'
import { addDays, dayAt } from '../time'
import { eventDay } from './event-trips'

const LABEL_LENGTH = 60
const CLOSED =
  /\b(closed|closure|no (school|classes|students)|recess|holidays?|vacation|half.term|inset)\b|\b(fall|autumn|winter|spring|summer|thanksgiving|easter|christmas) break\b|ferien|schulfrei/i
const PART_OF_THE_DAY = /\b(early|delayed|late|half.day|concert|party|fair|show|resumes?|ends)\b/i

export type DaysOff = Pick<SkipRange, 'label' | 'firstDate' | 'lastDate'>

export function daysOffFor(event: FeedEvent, zone: string): DaysOff {
  const firstDate = eventDay(event, zone)
  const last = event.allDay ? addDays(event.end, -1) : dayAt(Date.parse(event.end) - 1, zone)
  const label = event.summary.slice(0, LABEL_LENGTH).trim()
  return { label, firstDate, lastDate: last > firstDate ? last : firstDate }
}

/** Only ever a suggestion: school calendars mix closures with early dismissals and first days. */
export function soundsClosed({ summary }: FeedEvent): boolean {
  return CLOSED.test(summary) && !PART_OF_THE_DAY.test(summary)
}

export const importDaysOff = onGroup.command({
  summary: 'Add several runs of days off at once. Those that are off already are left as they are',
  input: {
    ranges: z
      .array(addDaysOff.input.omit({ groupId: true }))
      .min(1, 'Tick at least one closure.')
      .max(LIMITS.skipRangesPerGroup, `Tick at most ${LIMITS.skipRangesPerGroup} closures.`),
  },
  offline: 'queue',
  guard: mustOrganise,
  run({ world, group }, { ranges }) {
    for (const range of ranges) {
      const isCovered = Object.values(group.skipRanges).some(
        ({ firstDate, lastDate }) => firstDate <= range.firstDate && range.lastDate <= lastDate,
      )
      const outcome = isCovered || addDaysOff.run(world, { ...range, groupId: group.id })
      if (isRefusal(outcome)) return outcome
    }
  },
})
