import { type AgendaItem, idsOf, SECOND_MS, wordsFor } from '@carpool/domain'
import { type ReactElement, useEffect, useEffectEvent, useState } from 'react'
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

/** A start never queues, so it is asked for until the server answers or the driver leaves the screen. */
export function useStart(item: AgendaItem): Start {
  const [wanted, setWanted] = useState(false)
  const running = item.ride.status === 'in_progress'
  const asking = wanted && !running
  const held = useLasts(asking, client.host.patienceMs)
  const send = useEffectEvent(() => client.send('startRide', idsOf(item.occurrence, item.ride)))
  const setOff = useEffectEvent(() => {
    setWanted(false)
    // The stop button has just appeared under the same thumb.
    unlessDoubleTap(() => {})
    if (item.ride.crew[0]?.userId === item.viewer.userId) void shareLocation(item)
  })

  useEffect(() => {
    // The socket may bring the start though its reply was lost.
    if (!asking) return wanted ? setOff() : undefined
    let stopped = false
    async function ask(): Promise<void> {
      if (stopped) return
      const result = await send()
      if (result.ok || result.failure.kind !== 'refused') setTimeout(ask, RETRY_MS)
      else if (!stopped) {
        shown(result)
        setWanted(false)
      }
    }
    void ask()
    return () => {
      stopped = true
    }
  }, [asking, wanted])

  return { phase: held ? 'held' : asking ? 'asking' : 'idle', begin: () => setWanted(true) }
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
