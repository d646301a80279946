import { type Entry, type Sent, TIDYING } from '@carpool/client'
import { type CommandInput, type CommandName, counted } from '@carpool/domain'
import type { ReactElement } from 'react'
import { client } from '@/data/client'
import { act } from '@/data/commands'
import { useClient, useIsOffline } from '@/data/state'
import { Button } from '@/ui/button'
import { useIsCramped } from '@/ui/cramped'
import { Stack } from '@/ui/layout'
import { Notice } from '@/ui/notice'
import { toast, toastUntil } from '@/ui/toast'
import { useLasts } from '@/ui/use-lasts'

const NAMES: Partial<Record<CommandName, string>> = {
  addTrip: 'Your new trip',
  editOccurrence: 'Your change to the ride',
  editSeries: 'Your change to the trip',
  setDriver: 'Your change of driver',
  setRider: 'Your change of riders',
  cancelOccurrence: 'Your cancellation',
  markNotRiding: 'Your "not riding"',
  askForCover: 'Your request for cover',
  markRiders: 'Your mark at a stop',
  endRide: 'Ending the ride',
  sendMessage: 'Your message',
}

const NOT_TOLD = 'The others have not been told yet.'

const isRemarked = ({ name }: Entry): boolean => !TIDYING.includes(name)
const nameOf = ({ name }: Entry): string => NAMES[name] ?? 'Your change'

function useEntries(): Entry[] {
  return useClient(({ outbox }) => outbox.filter((entry) => isRemarked(entry) && !entry.landed))
}

function untilNoEntry(matches: (entry: Entry) => boolean): Promise<void> {
  return new Promise((resolve) => {
    const stop = client.store.subscribe(({ outbox }) => {
      if (outbox.some(matches)) return
      stop()
      resolve()
    })
  })
}

/** Confirms a change. A toast covers the banner, so for a queued one it says what the banner does. */
export function announceSent({ queued }: Sent, message: string, undo?: () => unknown): void {
  const action = undo && { label: 'Undo', run: undo }
  if (queued) {
    const allSent = untilNoEntry(({ failure }) => !failure)
    toastUntil(allSent, { message, action, detail: NOT_TOLD }, { message, action })
  } else toast(message, { action })
}

/** A refusal can come after its screen has been left, so it is also announced wherever they are. */
export function announceRefusals(): () => void {
  return client.store.subscribe(({ outbox }, before) => {
    const entry = outbox.find(
      (it) =>
        it.failure &&
        isRemarked(it) &&
        !before.outbox.some(({ id, failure }) => failure && id === it.id),
    )
    if (!entry) return
    const dealtWith = untilNoEntry(({ id }) => id === entry.id)
    const message = `${nameOf(entry)} did not go through`
    toastUntil(dealtWith, { message, failed: true, detail: entry.failure?.message })
  })
}

export function OfflineBanner(): ReactElement | null {
  const offline = useIsOffline()
  const [asking, isOurFault, caughtUp] = useClient((it) => [
    it.asking > 0,
    it.trouble?.kind === 'busy',
    it.caughtUp,
  ])
  const waiting = useEntries().filter((entry) => entry.waiting && !entry.failure).length
  const slow = useLasts(asking || waiting > 0 || (isOurFault && !caughtUp))
  const cramped = useIsCramped()
  if (!offline && !slow) return null
  const why = isOurFault
    ? 'The server is having trouble'
    : offline
      ? "You're offline"
      : 'Still sending'
  // It is pinned above every screen, so in large text it must leave room for the screen itself.
  const brief = cramped && waiting > 0
  return (
    <Stack role="status" style={{ marginTop: 4 }}>
      <Notice
        icon="offline"
        title={brief ? `${waiting} not sent` : why}
        body={
          waiting > 0 && !brief ? `${counted(waiting, 'change')} not sent. ${NOT_TOLD}` : undefined
        }
      />
    </Stack>
  )
}

async function bookAnyway({ id, input }: Entry): Promise<void> {
  await client.discard(id)
  await act('setDriver', { ...(input as CommandInput<'setDriver'>), despiteClash: true })
}

/** The changes to one thing that were refused, each with its reason, and those that still wait. */
export function OutboxNotes({
  about,
  refusedOnly,
}: {
  about(entry: Entry): boolean
  refusedOnly?: boolean
}): ReactElement {
  const entries = useEntries().filter(
    (entry) => about(entry) && (entry.failure || (entry.waiting && !refusedOnly)),
  )
  return (
    <>
      {entries.map((entry) => {
        const { id, input, failure } = entry
        const what = nameOf(entry)
        const typed = input.text ?? input.title
        const quote = typeof typed === 'string' ? `"${typed}". ` : ''
        return failure ? (
          <Notice
            key={id}
            tone="danger"
            title={`${what} did not go through`}
            body={quote + failure.message}
          >
            {failure.code === 'driver_busy' && (
              <Button kind="quiet" label="Go ahead anyway" onPress={() => bookAnyway(entry)} />
            )}
            <Button kind="quiet" label="Dismiss" onPress={() => client.discard(id)} />
          </Notice>
        ) : (
          <Notice
            key={id}
            tone="secondary"
            icon="clock"
            title={`${what} is waiting to be sent`}
            body={quote}
          />
        )
      })}
    </>
  )
}
