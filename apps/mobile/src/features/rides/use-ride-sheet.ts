import type { RideSheet } from '@carpool/client'
import { type AgendaItem, agendaOf, DAY_MS, idsOf, isOpen } from '@carpool/domain'
import { keepPreviousData, useQuery } from '@tanstack/react-query'
import { useEffect } from 'react'
import { client } from '@/data/client'
import { unwrap } from '@/data/queries'
import { useGroups, useIsOffline, useNow, useUser } from '@/data/state'

/** A ride's addresses and notes. The kept copy shows at once, while a weak signal fetches a new one. */
export function useRideSheet({ occurrence, ride, viewer }: AgendaItem): RideSheet | undefined {
  const ids = idsOf(occurrence, ride)
  const kept = useQuery({
    queryKey: ['kept-sheet', ids],
    queryFn: async () => (await client.keptRideSheet(ids)) ?? null,
    gcTime: 0,
  })
  const fresh = useQuery({
    queryKey: ['sheet', ids, ride.plan?.digest, ride.status, ride.crew, viewer, useIsOffline()],
    queryFn: () => unwrap(client.rideSheet(ids)),
    placeholderData: keepPreviousData,
  })
  return fresh.data ?? (fresh.isError ? undefined : (kept.data ?? undefined))
}

/** Fetches the sheets of my next drives ahead of time, so that they are there with no signal. */
export function useSheetsForOffline(): void {
  const now = useNow(60_000)
  const offline = useIsOffline()
  const soon = agendaOf(
    useGroups(),
    useUser().id,
    (it) => it.at < now + 3 * DAY_MS && isOpen(it, now),
  )
  const wanted = JSON.stringify(
    soon
      .filter(({ role }) => role === 'driving')
      .map(({ occurrence, ride }) => [idsOf(occurrence, ride), ride.plan?.digest]),
  )
  useEffect(() => {
    if (!offline) for (const [ids] of JSON.parse(wanted)) void client.rideSheet(ids)
  }, [wanted, offline])
}
