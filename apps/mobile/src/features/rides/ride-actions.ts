import { selectFamilies } from '@carpool/client'
import {
  type AgendaItem,
  absencesFrom,
  asksForCover,
  type CommandInput,
  canDoWithout,
  childName,
  familyIn,
  idsOf,
  isOpen,
  type Rider,
  wordsFor,
} from '@carpool/domain'
import { client } from '@/data/client'
import { act, can, shown } from '@/data/commands'
import { type Choice, choose, confirm } from '@/ui/dialogs'
import { dayRange } from '@/ui/format'
import { toast } from '@/ui/toast'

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
  if (!sent || sent.queued) return
  if (canDoWithout(group, occurrence, ride, viewer.userId))
    toast('You are off this walk. It has enough adults.')
  else
    toast('Asking the others. It stays yours until someone takes it.', {
      action: { label: 'Undo', run: () => act('confirmRide', ids) },
    })
}

async function withdraw(
  { group, occurrence }: AgendaItem,
  { childId, familyId }: Rider,
  wholeDay: boolean,
): Promise<void> {
  const { id, date } = occurrence
  const sent = await act('markNotRiding', {
    familyId,
    childId,
    firstDate: date,
    lastDate: date,
    occurrenceId: wholeDay ? null : id,
  })
  const absenceId = sent?.id
  if (absenceId)
    toast(`${childName(group, childId)} is not riding.`, {
      action: { label: 'Undo', run: () => act('undoNotRiding', { familyId, absenceId }) },
    })
}

/** Taking one of my children off a ride, or putting them back. */
export function absenceActions(item: AgendaItem, rider: Rider, now: number): Action[] {
  const { group, occurrence } = item
  const { childId, familyId } = rider
  // For a child with two homes, only the home whose time it is can say.
  const family = selectFamilies(client.store.getState()).find(({ id }) => id === familyId)
  if (!family) return []
  if (rider.state !== 'expected' || occurrence.cancelledBy !== null || !isOpen(occurrence, now))
    return []
  const name = childName(group, childId)
  if (!rider.withdrawn) {
    return [
      {
        label: `${name} is not riding`,
        detail: 'This ride only',
        icon: 'absent',
        value: () => withdraw(item, rider, false),
      },
      {
        label: `${name} is off all day`,
        detail: 'Every ride that day, in all groups',
        icon: 'dayOff',
        value: () => withdraw(item, rider, true),
      },
    ]
  }
  const absences = absencesFrom(family, childId, occurrence)
  const span = absences.find(({ occurrenceId }) => occurrenceId === null)
  return [
    {
      label: `${name} is riding after all`,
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
