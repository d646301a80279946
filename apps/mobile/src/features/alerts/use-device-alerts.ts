import {
  agendaOf,
  alertUrl,
  type GroupState,
  isAhead,
  isCrew,
  MINUTE_MS,
  ridersIn,
  tripName,
  type UserState,
  wantsAlert,
} from '@carpool/domain'
import { router } from 'expo-router'
import { useEffect, useRef } from 'react'
import { client } from '@/data/client'
import { useAlerts, useClient, useGroups, useUser } from '@/data/state'
import { isForeground, onForeground } from '@/platform/connectivity'
import { reportError } from '@/platform/monitoring'
import type { LocalAlert } from '@/platform/notification-types'
import { notifications } from '@/platform/notifications'
import { clockAt } from '@/ui/format'
import { toast } from '@/ui/toast'
import { pathOf } from '../rides/ride-words'
import { registerForPush, usePush } from './push-registration'

const LEAVE_WARNING_MS = 10 * MINUTE_MS
/** An iPhone keeps 64 scheduled notifications at most. */
const MAX_REMINDERS = 20
const FRESH_MS = MINUTE_MS

function leaveReminders(groups: GroupState[], user: UserState): (LocalAlert & { at: number })[] {
  if (!wantsAlert(user.info, { topic: 'reminder' })) return []
  const now = client.now()
  return agendaOf(
    groups,
    user.id,
    ({ cancelledBy, rides }) => cancelledBy === null && rides.some((it) => isCrew(it, user.id)),
  )
    .filter(
      ({ at, occurrence, ride }) =>
        at - LEAVE_WARNING_MS > now &&
        isAhead(occurrence, ride, now) &&
        ridersIn(occurrence, ride).length > 0,
    )
    .slice(0, MAX_REMINDERS)
    .map((item) => ({
      id: `leave-${item.ride.id}`,
      title: 'Time to leave soon',
      body: `Leave at ${clockAt(item.at, item.occurrence.zone)} for ${tripName(item.occurrence)}.`,
      url: `${pathOf(item)}/drive`,
      at: item.at - LEAVE_WARNING_MS - client.store.getState().clockOffset,
    }))
}

let scheduling = Promise.resolve()

/** Runs one after another, since each replaces all that went before. */
export function scheduleReminders(groups: GroupState[], user: UserState): Promise<void> {
  scheduling = scheduling
    .then(() => notifications.schedule(leaveReminders(groups, user)))
    .catch(reportError)
  return scheduling
}

/** Shows each alert that arrives by socket: in the app if it is open, or on the device if no push will. */
function useSocketAlerts(user: UserState): void {
  const alerts = useAlerts()
  const known = useRef(new Set(alerts.map(({ id }) => id)))
  useEffect(() => {
    for (const alert of [...alerts].reverse()) {
      if (known.current.has(alert.id)) continue
      known.current.add(alert.id)
      if (client.now() - alert.createdAt > FRESH_MS || !wantsAlert(user.info, alert)) continue
      const { access, registered } = usePush.getState()
      const url = alertUrl(alert)
      if (isForeground())
        toast(alert.title, {
          detail: alert.body,
          action: { label: 'Open', run: () => router.navigate(url) },
        })
      else if (access === 'granted' && !registered && alert.deliverAt <= client.now())
        notifications.show({ ...alert, url }).catch(reportError)
    }
  }, [alerts, user.info])
}

export function useDeviceAlerts(): void {
  const user = useUser()
  const groups = useGroups()
  const connected = useClient(({ connection }) => connection === 'live')
  const access = usePush((state) => state.access)
  useSocketAlerts(user)

  useEffect(() => notifications.onTap((url) => router.push(url)), [])
  useEffect(() => onForeground(registerForPush), [])
  // biome-ignore lint/correctness/useExhaustiveDependencies: a new connection is the cue to try again
  useEffect(() => void registerForPush(), [connected])

  const reminders = JSON.stringify(leaveReminders(groups, user))
  // biome-ignore lint/correctness/useExhaustiveDependencies: only a change in the reminders matters
  useEffect(
    () => void (access === 'granted' && scheduleReminders(groups, user)),
    [reminders, access],
  )
}
