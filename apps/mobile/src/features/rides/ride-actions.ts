import { selectFamilies } from '@carpool/client'
import {
  type AgendaItem,
  absencesFrom,
  asksForCover,
  type CommandInput,
  canDoWithout,
  familyIn,
  idsOf,
  isOpen,
  isOrAre,
  type Rider,
  wordsFor,
} from '@carpool/domain'
import { client } from '@/data/client'
import { act, can, shown } from '@/data/commands'
import { type Choice, choose, confirm } from '@/ui/dialogs'
import { dayRange } from '@/ui/format'
import { announceSent } from '../shell/outbox-notes'
import { riderNames } from './ride-words'

export type Action = Choice<() => unknown>

/** Sends a command that books someone, and asks before booking them twice at once. */
export async function book<Name extends 'setDriver' | 'takeRide' | 'joinWalk'>(
  name: Name,
  input: CommandInput<Name>,
): Promise<void> {
  const result = await client.send(name, input)
  if (result.ok || result.failure.code !== 'driver_busy') return void shown(result)
  if (
    await confirm({
      title: 'That is a clash',
      body: result.failure.message,
      yes: 'Go ahead anyway',
    })
  )
    await act(name, { ...input, despiteClash: true })
}

export async function takeRide(
  { group, viewer, occurrence, ride }: AgendaItem,
  how: 'takeRide' | 'joinWalk' = 'takeRide',
): Promise<void> {
  const families = viewer.welcomedFamilyIds.map((value) => ({
    value,
    label: `${familyIn(group, value)?.name} family`,
  }))
  const familyId =
    families.length > 1
      ? await choose('Which family does it count for?', families)
      : families[0]?.value
  if (familyId) await book(how, { ...idsOf(occurrence, ride), familyId })
}

export async function askForCover({ group, viewer, occurrence, ride }: AgendaItem): Promise<void> {
  const ids = idsOf(occurrence, ride)
  const sent = await act('askForCover', ids)
  if (!sent) return
  if (canDoWithout(group, occurrence, ride, viewer.userId))
    announceSent(sent, 'You are off this walk. It has enough adults.')
  else
    announceSent(sent, 'Asking the others. It stays yours until someone takes it.', () =>
      act('confirmRide', ids),
    )
}

/** "Ann is", "Ben and Isha are". */
const theyAre = (item: AgendaItem, riders: Rider[]): string =>
  `${riderNames(item, riders)} ${isOrAre(riders)}`

async function withdraw(item: AgendaItem, riders: Rider[], wholeDay: boolean): Promise<void> {
  const { id, date } = item.occurrence
  const when = { firstDate: date, lastDate: date, occurrenceId: wholeDay ? null : id }
  const answers = await Promise.all(
    riders.map(({ familyId, childId }) => act('markNotRiding', { familyId, childId, ...when })),
  )
  const absences = riders.flatMap(({ familyId }, index) => {
    const absenceId = answers[index]?.id
    return absenceId ? [{ familyId, absenceId }] : []
  })
  // A refusal has a toast of its own, which must not be covered.
  if (absences.length < riders.length) return
  announceSent(
    answers.find((sent) => sent?.queued) ?? {},
    `${theyAre(item, riders)} ${wholeDay ? 'off all day, in every group' : 'not riding'}.`,
    () => Promise.all(absences.map((it) => act('undoNotRiding', it))),
  )
}

const notRiding = (item: AgendaItem, riders: Rider[]): Action => ({
  label: `${theyAre(item, riders)} not riding`,
  detail: 'This ride only',
  icon: 'absent',
  value: () => withdraw(item, riders, false),
  also: {
    label: 'All day',
    spoken: `${theyAre(item, riders)} off all day`,
    value: () => withdraw(item, riders, true),
  },
})

/** Taking one of my children off a ride, or putting them back. */
export function absenceActions(item: AgendaItem, rider: Rider, now: number): Action[] {
  const { occurrence } = item
  const { childId, familyId } = rider
  // For a child with two homes, only the home whose time it is can say.
  const family = selectFamilies(client.store.getState()).find(({ id }) => id === familyId)
  if (!family) return []
  if (rider.state !== 'expected' || occurrence.cancelledBy !== null || !isOpen(occurrence, now))
    return []
  if (!rider.withdrawn) return [notRiding(item, [rider])]
  const absences = absencesFrom(family, childId, occurrence)
  const span = absences.find(({ occurrenceId }) => occurrenceId === null)
  return [
    {
      label: `${theyAre(item, [rider])} riding after all`,
      detail: span && `On every ride, ${dayRange(span.firstDate, span.lastDate)}`,
      icon: 'undo',
      value: () =>
        Promise.all(absences.map(({ id }) => act('undoNotRiding', { familyId, absenceId: id }))),
    },
  ]
}

/** What a parent most often needs to say about a ride. Each is two taps from Today. */
export function quickActions(item: AgendaItem, now: number): Action[] {
  const { group, viewer, occurrence, ride, ownRiders } = item
  const ids = idsOf(occurrence, ride)
  const { drive } = wordsFor(group)
  const actions = ownRiders.flatMap((rider) => absenceActions(item, rider, now))
  const riding = ownRiders.filter((it) => !it.withdrawn && absenceActions(item, it, now).length > 0)
  if (riding.length > 1) actions.unshift({ ...notRiding(item, riding), icon: 'groups' })
  if (can('takeRide', ids))
    actions.unshift({ label: `I'll ${drive}`, icon: 'check', value: () => takeRide(item) })
  if (can('askForCover', ids))
    actions.unshift({
      label: `I can't ${drive}`,
      detail: 'Ask the others to cover',
      icon: 'warning',
      value: () => askForCover(item),
    })
  if (asksForCover(ride, viewer.userId) && can('confirmRide', ids))
    actions.unshift({
      label: `I can ${drive} after all`,
      icon: 'undo',
      value: () => act('confirmRide', ids),
    })
  return actions
}
