import {
  type AgendaItem,
  idsOf,
  isSharing,
  type LivePosition,
  mayFollow,
  type RideIds,
} from '@carpool/domain'
import { useEffect } from 'react'
import { client } from '@/data/client'
import { useClient } from '@/data/state'

/** The ids of the rides whose position is shared with this viewer, fetched on each new connection. */
export function useSharedRides(items: AgendaItem[], now: number): string[] {
  const shared = items
    .filter(
      ({ group, viewer, occurrence, ride }) =>
        isSharing(occurrence, ride, now) && mayFollow(group, viewer, occurrence, ride),
    )
    .map(({ occurrence, ride }) => idsOf(occurrence, ride))
  const wanted = JSON.stringify(shared)
  const connected = useClient(({ connection }) => connection === 'live')
  useEffect(() => {
    if (connected) for (const ids of JSON.parse(wanted) as RideIds[]) void client.loadPosition(ids)
  }, [wanted, connected])
  return shared.map(({ rideId }) => rideId)
}

/** A ride's live position, for as long as it is shared with this viewer. */
export function usePosition(item: AgendaItem, now: number): LivePosition | undefined {
  const [rideId] = useSharedRides([item], now)
  return useClient(({ positions }) => (rideId ? positions[rideId] : undefined))
}
