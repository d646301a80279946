import { selectGroups, selectUser } from '@carpool/client'
import { calendarEventsFor } from '@carpool/domain'
import { useEffect } from 'react'
import { create } from 'zustand'
import { client } from '@/data/client'
import { useGroups, useUser } from '@/data/state'
import { calendars } from '@/platform/calendar'
import { onForeground } from '@/platform/connectivity'
import { storage } from '@/platform/storage'
import { reconcile } from './reconcile'

const KEY = 'calendar-id'

export const NO_ACCESS =
  'It needs full access to your calendar, so that it can also remove rides that change. Allow that in Settings, then turn it on again.'
const NOT_WRITABLE = "That calendar wouldn't take the rides. Choose another."

/** The choice belongs to this device. `trouble` says why syncing turned itself off. */
export const useCalendarChoice = create<{ calendarId?: string; trouble?: string }>(() => ({}))

let queue = Promise.resolve()

/** One at a time, or two syncs would each add the same ride. */
function inTurn(work: () => Promise<void>): Promise<void> {
  queue = queue.then(work).catch(() => turnOff(NOT_WRITABLE))
  return queue
}

async function turnOff(trouble?: string): Promise<void> {
  useCalendarChoice.setState({ calendarId: undefined, trouble })
  await storage.remove(KEY)
}

async function fill(calendarId: string, withRides: boolean): Promise<void> {
  const state = client.store.getState()
  const user = selectUser(state)
  if (!calendars || (withRides && !user)) return
  if (!(await calendars.hasAccess(false))) return turnOff(NO_ACCESS)
  const calendar = (await calendars.writable()).find(({ id }) => id === calendarId)
  if (!calendar) return turnOff(NOT_WRITABLE)
  await reconcile(
    calendar,
    user && withRides ? calendarEventsFor(selectGroups(state), user.id) : [],
    client.now(),
  )
}

export function syncCalendar(): Promise<void> {
  return inTurn(async () => {
    const calendarId = (await storage.get(KEY)) ?? undefined
    useCalendarChoice.setState({ calendarId })
    if (calendarId) await fill(calendarId, true)
  })
}

/** Moves the rides to another calendar or, with none, takes them out. */
export function chooseCalendar(calendarId: string | undefined): Promise<void> {
  void inTurn(async () => {
    const previous = useCalendarChoice.getState().calendarId
    if (previous && previous !== calendarId) await fill(previous, false).catch(() => {})
    await turnOff()
    if (calendarId) await storage.set(KEY, calendarId)
  })
  return syncCalendar()
}

export function useCalendarSync(): void {
  const groups = useGroups()
  const { id } = useUser()
  const events =
    useCalendarChoice(({ calendarId }) => calendarId) &&
    JSON.stringify(calendarEventsFor(groups, id))
  // biome-ignore lint/correctness/useExhaustiveDependencies: a change in the events is the cue
  useEffect(() => void syncCalendar(), [events])
  useEffect(() => onForeground(syncCalendar), [])
}
