import { type AgendaItem, idsOf, isSharing, type LivePosition, mayFollow } from '@carpool/domain'
import { useEffect } from 'react'
import { client } from '@/data/client'
import { useClient } from '@/data/state'

/** A ride's live position, for as long as it is shared with this viewer. */
export function usePosition(
  { group, viewer, occurrence, ride }: AgendaItem,
  now: number,
): LivePosition | undefined {
  const { groupId, occurrenceId, rideId } = idsOf(occurrence, ride)
  const shared = isSharing(occurrence, ride, now) && mayFollow(group, viewer, occurrence, ride)
  const connected = useClient(({ connection }) => connection === 'live')
  useEffect(() => {
    if (shared && connected) void client.loadPosition({ groupId, occurrenceId, rideId })
  }, [shared, connected, groupId, occurrenceId, rideId])
  return useClient(({ positions }) => (shared ? positions[rideId] : undefined))
}
