import type { ClientState } from '@carpool/client'
import {
  type AgendaItem,
  type Fix,
  type GroupState,
  idsOf,
  isInaccurate,
  isSharing,
  isWorthReporting,
  type RideIds,
  sharingEndsAt,
} from '@carpool/domain'
import { create } from 'zustand'
import { client } from '@/data/client'
import { isForeground } from '@/platform/connectivity'
import { location } from '@/platform/location'
import { turns } from '@/platform/turns'

const KEY = 'sharing'
const { storage } = client.host

/** The ride that this device shares its position with. A driver's other devices share nothing. */
interface Sharing {
  ride: RideIds
  /** On the device's own clock, since the background task may have no other. */
  endsAt: number
}

export const useSharing = create<{ rideId?: string }>(() => ({}))

let reported: Fix | null = null

async function stored(): Promise<Sharing | null> {
  return JSON.parse((await storage.get(KEY)) ?? 'null')
}

/** Starts and stops take turns. Otherwise a stop that was decided before a start could land after it. */
const inTurn = turns()

async function stop(): Promise<void> {
  useSharing.setState({ rideId: undefined })
  await storage.remove(KEY)
  await location.stopSharing()
}

export function startSharing({ occurrence, ride }: AgendaItem): Promise<void> {
  const endsAt = Date.now() + sharingEndsAt(occurrence, ride) - client.now()
  const sharing: Sharing = { ride: idsOf(occurrence, ride), endsAt }
  return inTurn(async () => {
    await storage.set(KEY, JSON.stringify(sharing))
    reported = null
    await location.startSharing()
    useSharing.setState({ rideId: ride.id })
  })
}

export const stopSharing = (): Promise<void> => inTurn(stop)

/** What is being shared, if it is still wanted. If it is not, sharing stops. */
async function stopUnless(wanted: (sharing: Sharing) => boolean): Promise<Sharing | undefined> {
  const sharing = await stored()
  if (sharing && wanted(sharing)) return sharing
  await stop()
  return undefined
}

/** What the location task does with each batch. A position is sent now or never: none is queued. */
export async function reportFixes(fixes: Fix[]): Promise<void> {
  const sharing = await inTurn(() => stopUnless(({ endsAt }) => Date.now() < endsAt))
  if (!sharing) return
  const [fix] = [...fixes].sort((a, b) => b.takenAt - a.takenAt)
  const recovered = fix && reported && isInaccurate(reported) && !isInaccurate(fix)
  if (!fix || !(recovered || isWorthReporting(fix, reported))) return

  reported = fix
  const via = location.worksInBackground && !isForeground() ? 'http' : 'socket'
  const result = await client.reportFix({ ...sharing.ride, fix, sentAt: Date.now() }, via)
  if (!result.ok && (result.failure.kind === 'refused' || result.failure.kind === 'signed_out'))
    await stopSharing()
}

function runningRideIds(state: ClientState): string[] {
  return Object.values(state.scopes)
    .flatMap((scope) => Object.values((scope as Partial<GroupState>).occurrences ?? {}))
    .flatMap((occurrence) =>
      occurrence.rides.filter(
        (ride) =>
          ride.crew[0]?.userId === state.account?.id && isSharing(occurrence, ride, client.now()),
      ),
    )
    .map(({ id }) => id)
}

/** Stops the task whenever its ride is not running, and takes it up again after a restart if it is. */
export function superviseSharing(onError: (error: unknown) => void): void {
  let last: string | undefined
  client.store.subscribe((state) => {
    const running = state.phase === 'starting' ? undefined : runningRideIds(state).join()
    if (running === last) return
    last = running
    inTurn(async () => {
      const sharing = await stopUnless(({ ride }) => last?.includes(ride.rideId) === true)
      if (!sharing) return
      if (isForeground()) await location.startSharing()
      useSharing.setState({ rideId: sharing.ride.rideId })
    }).catch(onError)
  })
}
