import { type AgendaItem, idsOf, wordsFor } from '@carpool/domain'
import { type ReactElement, useEffect, useRef, useState } from 'react'
import { client } from '@/data/client'
import { useClient, useIsOffline } from '@/data/state'
import { Button } from '@/ui/button'
import { useIsCramped } from '@/ui/cramped'
import { Notice } from '@/ui/notice'
import { useLasts } from '@/ui/use-lasts'
import { askToStart } from './ask-to-start'
import { shareLocation } from './location-consent'
import { unlessDoubleTap } from './marks'

interface Start {
  /** `held` is a start that the server is slow to answer. The driver can set off meanwhile. */
  phase: 'idle' | 'asking' | 'held'
  begin(): void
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
    const started = await askToStart(idsOf(occurrence, ride), () => isOpen.current)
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
  const inBrief = phase === 'idle' ? undefined : 'Keep this screen open.'
  return (
    <>
      {refusal ? (
        <Notice tone="secondary" title={refusal.message} />
      ) : (
        (offline || phase === 'held') && (
          <Notice
            title={offline || unreachable ? `Can't start ${ride} offline` : 'No answer yet'}
            body={cramped ? inBrief : advice}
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
