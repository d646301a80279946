import { selectRunningRide } from '@carpool/client'
import { type AgendaItem, idsOf, type RideIds, SECOND_MS, wordsFor } from '@carpool/domain'
import { type ReactElement, useEffect, useRef, useState } from 'react'
import { client } from '@/data/client'
import { shown } from '@/data/commands'
import { useClient, useIsOffline } from '@/data/state'
import { Button } from '@/ui/button'
import { useIsCramped } from '@/ui/cramped'
import { Notice } from '@/ui/notice'
import { useLasts } from '@/ui/use-lasts'
import { shareLocation } from './location-consent'
import { unlessDoubleTap } from './marks'

const RETRY_MS = 2 * SECOND_MS

interface Start {
  /** `held` is a start that the server is slow to answer. The driver can set off meanwhile. */
  phase: 'idle' | 'asking' | 'held'
  begin(): void
}

/**
 * A start never queues, so it is asked for until the server answers or it is no longer wanted. This
 * follows the store and not the screen, which may be covered or gone by the time that it gets through.
 */
function start(ids: RideIds, isWanted: () => boolean): Promise<AgendaItem | undefined> {
  return new Promise((resolve) => {
    let isOver = false
    const running = (): AgendaItem | undefined => selectRunningRide(client.store.getState(), ids)
    // The socket may bring the start though its reply was lost.
    const stopFollowing = client.store.subscribe(() => running() && finish())

    function finish(): void {
      isOver = true
      stopFollowing()
      resolve(running())
    }

    async function ask(): Promise<void> {
      if (isOver || !isWanted()) return finish()
      const result = await client.send('startRide', ids)
      if (isOver) return
      if (result.ok || result.failure.kind !== 'refused') return void setTimeout(ask, RETRY_MS)
      shown(result)
      finish()
    }
    void ask()
  })
}

export function useStart({ occurrence, ride, viewer }: AgendaItem): Start {
  const [asking, setAsking] = useState(false)
  const held = useLasts(asking, client.host.patienceMs)
  const isOpen = useRef(false)
  useEffect(() => {
    isOpen.current = true
    return () => {
      isOpen.current = false
    }
  }, [])

  async function setOff(): Promise<void> {
    setAsking(true)
    const started = await start(idsOf(occurrence, ride), () => isOpen.current)
    setAsking(false)
    if (!started) return
    // The stop button has just appeared under the same thumb.
    unlessDoubleTap(() => {})
    if (started.ride.crew[0]?.userId === viewer.userId) await shareLocation(started)
  }

  return { phase: held ? 'held' : asking ? 'asking' : 'idle', begin: () => void setOff() }
}

export function StartButton({ item, phase, begin }: Start & { item: AgendaItem }): ReactElement {
  const offline = useIsOffline()
  const unreachable = useClient(({ trouble }) => trouble?.kind === 'unreachable')
  const cramped = useIsCramped()
  const { ride } = wordsFor(item.group)
  const refusal = client.whyNot('startRide', idsOf(item.occurrence, item.ride))
  const advice =
    phase === 'idle'
      ? 'You can set off. Start it once you have a signal.'
      : 'You can set off. Keep this screen open, and it starts by itself.'
  return (
    <>
      {refusal ? (
        <Notice tone="secondary" title={refusal.message} />
      ) : (
        (offline || phase === 'held') && (
          <Notice
            title={offline || unreachable ? `Can't start ${ride} offline` : 'No answer yet'}
            body={cramped ? undefined : advice}
          />
        )
      )}
      <Button
        huge
        icon="play"
        label={phase === 'idle' ? `Start ${ride}` : 'Starting…'}
        disabled={refusal !== undefined || offline || phase !== 'idle'}
        onPress={begin}
      />
    </>
  )
}
