import { z } from 'zod'
import { type AccountSubject, anyMember, onAccount } from '../access'
import { overLimit, type Refusal } from '../engine'
import { field, LIMITS, type Unavailability } from '../model'
import { LAST_BEFORE_FIRST } from '../schedule/days-off'
import { addDays, dayAt } from '../time'
import { rulesOut } from './availability'
import { ruleOut } from './ruled-out'

function addRule(
  { world, user }: AccountSubject,
  when: Partial<Unavailability>,
): Refusal | undefined {
  const yesterday = addDays(dayAt(world.now, 'UTC'), -1)
  for (const old of Object.values(user.unavailability)) {
    if (old.lastDate !== null && old.lastDate < yesterday) world.remove('unavailability', old)
  }
  const rule = {
    id: world.newId(),
    userId: user.id,
    weekday: null,
    firstDate: null,
    lastDate: null,
    direction: null,
    ...when,
  }
  world.add('unavailability', rule)

  for (const { groupId, occurrenceId } of Object.values(user.bookings)) {
    const group = world.group(groupId)
    const occurrence = group.occurrences[occurrenceId]
    if (occurrence && rulesOut(rule, occurrence)) ruleOut(world, group, occurrenceId, user.id)
  }
  return overLimit(
    Object.keys(user.unavailability).length,
    LIMITS.unavailabilityPerAdult,
    'times when you cannot drive',
  )
}

export const setWeekdayAvailability = onAccount.command({
  summary: 'Say whether you can drive on a weekday, there or home',
  input: { weekday: field.weekday, direction: field.direction, available: z.boolean() },
  offline: 'queue',
  guard: anyMember,
  run(subject, { weekday, direction, available }) {
    const rules = Object.values(subject.user.unavailability)
    const rule = rules.find((it) => it.weekday === weekday && it.direction === direction)
    if (rule) return available ? subject.world.remove('unavailability', rule) : undefined
    return available ? undefined : addRule(subject, { weekday, direction })
  },
})

export const addAway = onAccount.command({
  summary: 'Say that you cannot drive on a run of days',
  input: { firstDate: field.day, lastDate: field.day },
  offline: 'queue',
  guard: anyMember,
  run: (subject, dates) =>
    dates.lastDate < dates.firstDate ? LAST_BEFORE_FIRST : addRule(subject, dates),
})

export const removeAway = onAccount.command({
  summary: 'Take back a run of days away',
  input: { unavailabilityId: field.id },
  offline: 'queue',
  guard: anyMember,
  run({ world, user }, { unavailabilityId }) {
    const rule = user.unavailability[unavailabilityId]
    if (rule) world.remove('unavailability', rule)
  },
})
