import { selectRunningRide } from '@carpool/client'
import {
  type AgendaItem,
  familiesFollowing,
  familyIn,
  idsOf,
  type LivePosition,
  listed,
  SIGNAL_LOST_MS,
  signalOf,
} from '@carpool/domain'
import { useQuery } from '@tanstack/react-query'
import { type ReactElement, useEffect } from 'react'
import { client } from '@/data/client'
import { queries } from '@/data/queries'
import { isForeground, onForeground } from '@/platform/connectivity'
import { location } from '@/platform/location'
import { reportError } from '@/platform/monitoring'
import { Button } from '@/ui/button'
import { confirm } from '@/ui/dialogs'
import { Notice } from '@/ui/notice'
import { toast } from '@/ui/toast'
import { startSharing, useSharing } from './sharing'

const EXPLAINED = 'location-explained'
const { storage } = client.host
const ACCESS = { queryKey: ['location-access'], queryFn: () => location.access() }

export function audienceLine({ group, occurrence, ride }: AgendaItem): string {
  const names = familiesFollowing(group, occurrence, ride).map(
    (familyId) => familyIn(group, familyId)?.name ?? '',
  )
  return `the ${listed(names)} ${names.length === 1 ? 'family' : 'families'}, and the organisers`
}

async function shareIfRunning(item: AgendaItem): Promise<void> {
  if (!selectRunningRide(client.store.getState(), idsOf(item.occurrence, item.ride))) return
  await startSharing(item).catch((error) => {
    if (isForeground()) {
      reportError(error)
      return toast("Couldn't start sharing. Check that location is on.", { failed: true })
    }
    // Android will not start it from behind the maps app, where a slow start may find the driver.
    const stopWaiting = onForeground(() => {
      stopWaiting()
      void shareIfRunning(item)
    })
  })
}

/** Explains before the system asks, then shares if it may. The ride goes on either way. */
export async function shareLocation(item: AgendaItem): Promise<void> {
  let access = await location.access()
  // Finding their home may have won a permission already, but not for use in the background.
  const isNew =
    location.worksInBackground && access === 'precise' && !(await storage.get(EXPLAINED))
  if (access === 'unasked' || isNew) {
    const when = location.worksInBackground
      ? 'even when the app is closed or the phone is locked'
      : 'while this page is open'
    const body = `Until you end the ride, your location goes to ${audienceLine(item)}, ${when}. It is never stored.`
    if (!(await confirm({ title: 'Share your location on this ride?', body, yes: 'Continue' })))
      return
    await storage.set(EXPLAINED, 'true')
    access = await location.askForRide()
  }
  queries.setQueryData(ACCESS.queryKey, access)
  if (access === 'precise') await shareIfRunning(item)
}

/** Tells the driver whenever the families cannot see the car, and why. */
export function SharingNotice({
  item,
  position,
  now,
}: {
  item: AgendaItem
  position: LivePosition | undefined
  now: number
}): ReactElement | null {
  const { data: access, refetch } = useQuery(ACCESS)
  const sharingHere = useSharing(({ rideId }) => rideId === item.ride.id)
  useEffect(() => onForeground(refetch), [refetch])
  const signal = signalOf(position, now)
  if (item.ride.crew[0]?.userId !== item.viewer.userId || signal === 'live' || !access) return null

  if (access === 'denied' || access === 'approximate') {
    const fix = location.openSettings
      ? `Turn on ${access === 'denied' ? '' : 'precise '}location for this app in Settings.`
      : 'Allow location for this site in your browser. It needs an https address.'
    return (
      <Notice
        icon="locate"
        title={access === 'denied' ? 'Location is off' : 'Your location is only approximate'}
        body={`Families can't see you coming, but you can still mark each stop. ${fix}`}
      >
        {location.openSettings && (
          <Button kind="quiet" label="Open Settings" onPress={location.openSettings} />
        )}
      </Notice>
    )
  }
  if (!sharingHere) {
    return (
      <Notice icon="locate" title="This device is not sharing your location">
        <Button kind="quiet" label="Share my location" onPress={() => shareLocation(item)} />
      </Notice>
    )
  }
  if (signal === 'waiting' && now - (item.ride.startedAt ?? now) < SIGNAL_LOST_MS) return null
  return (
    <Notice
      icon="offline"
      title={signal === 'weak' ? 'Weak signal' : "Families can't see you just now"}
      body="Your location is not getting through. Marking stops still works."
    />
  )
}
