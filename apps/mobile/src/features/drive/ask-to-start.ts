import { selectRide, selectRunningRide } from '@carpool/client'
import { type AgendaItem, MINUTE_MS, type RideIds, SECOND_MS } from '@carpool/domain'
import { client } from '@/data/client'
import { shown } from '@/data/commands'

const RETRY_MS = 2 * SECOND_MS
/** A ride that starts later than this after the last try was started from another device. */
const LANDS_WITHIN_MS = MINUTE_MS

let giveUpLast: (() => void) | undefined

/**
 * A start never queues, so it is asked for until the server answers or it is no longer wanted. Even
 * then the store is followed, since a try may have landed and lost its reply. Answers with the ride,
 * if this started it.
 */
export function askToStart(ids: RideIds, isWanted: () => boolean): Promise<AgendaItem | undefined> {
  giveUpLast?.()
  return new Promise((resolve) => {
    let isOver = false
    let oursUntil = 0
    const stopFollowing = client.store.subscribe(look)
    giveUpLast = finish

    function finish(started?: AgendaItem): void {
      isOver = true
      stopFollowing()
      resolve(started)
    }

    function look(): void {
      const state = client.store.getState()
      const item = selectRunningRide(state, ids)
      if (item) finish((item.ride.startedAt ?? 0) < oursUntil ? item : undefined)
      else if (!selectRide(state, ids)) finish()
    }

    async function ask(): Promise<void> {
      if (isOver || !isWanted()) return
      oursUntil = Number.POSITIVE_INFINITY
      const result = await client.send('startRide', ids)
      oursUntil = client.now() + LANDS_WITHIN_MS
      if (isOver) return
      if (result.ok || result.failure.kind !== 'refused') return void setTimeout(ask, RETRY_MS)
      shown(result)
      finish()
    }
    void ask()
  })
}
