import { selectGroups, selectUser } from '@carpool/client'
import { type CalendarEvent, calendarEventsFor } from '@carpool/domain'
import { useEffect } from 'react'
import { create } from 'zustand'
import { client } from '@/data/client'
import { useGroups, useUser } from '@/data/state'
import { calendars } from '@/platform/calendar'
import { onForeground } from '@/platform/connectivity'
import { reportError } from '@/platform/monitoring'
import { storage } from '@/platform/storage'
import { turns } from '@/platform/turns'
import { reconcile } from './reconcile'

const KEY = 'calendar'

export const NO_ACCESS =
  'It needs full access to your calendar, so that it can also remove rides that change. Allow that in Settings, then turn it on again.'
const NOT_WRITABLE = "That calendar is hidden, or wouldn't take the rides. Choose another."
const BEHIND =
  "It wouldn't take the latest changes. The app will try again, or you can choose another."

/** It belongs to this device, and lasts, since a sync often runs with nobody looking. */
interface Choice {
  calendarId?: string
  /** Whose rides the calendar holds. Signing out has to find them after the account has gone. */
  userId?: string
  trouble?: string
}

export const useCalendarChoice = create<Choice>(() => ({}))

/** One at a time, or two syncs would each add the same ride. */
const inTurn = turns()

function revise(work: (choice: Choice) => Promise<Choice>): Promise<void> {
  return inTurn(async () => {
    const choice = await work(JSON.parse((await storage.get(KEY)) ?? '{}'))
    useCalendarChoice.setState(choice, true)
    await storage.set(KEY, JSON.stringify(choice))
  }).catch(reportError)
}

/** Answers with the choice as it stands afterwards: off, if the calendar cannot be had. */
async function fill({ calendarId, userId }: Choice, events: CalendarEvent[]): Promise<Choice> {
  if (!calendars || !calendarId || !userId) return {}
  if (!(await calendars.hasAccess(false))) return { trouble: NO_ACCESS }
  const calendar = (await calendars.writable()).find(({ id }) => id === calendarId)
  if (!calendar) return { trouble: NOT_WRITABLE }
  await reconcile(calendar, userId, events, client.now())
  return { calendarId, userId }
}

const signedInId = (): string | undefined => selectUser(client.store.getState())?.id

const eventsOf = (userId: string): CalendarEvent[] =>
  calendarEventsFor(selectGroups(client.store.getState()), userId)

export function syncCalendar(): Promise<void> {
  return revise(async (choice) => {
    const userId = signedInId()
    if (!userId || choice.userId !== userId) return choice
    return fill(choice, eventsOf(userId)).catch(() => ({ ...choice, trouble: BEHIND }))
  })
}

/** Moves the rides to another calendar or, with none, takes them out. */
export function chooseCalendar(calendarId: string | undefined): Promise<void> {
  return revise(async (previous) => {
    if (previous.calendarId !== calendarId) await fill(previous, []).catch(reportError)
    const userId = signedInId()
    if (!calendarId || !userId) return {}
    return fill({ calendarId, userId }, eventsOf(userId)).catch(() => ({ trouble: NOT_WRITABLE }))
  })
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
