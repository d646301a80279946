import type { Entry } from '@carpool/client'
import { type CommandName, counted } from '@carpool/domain'
import type { ReactElement } from 'react'
import { client } from '@/data/client'
import { useClient, useIsOffline } from '@/data/state'
import { Button } from '@/ui/button'
import { useIsCramped } from '@/ui/cramped'
import { Stack } from '@/ui/layout'
import { Notice } from '@/ui/notice'

/** Commands that only tidy up. Nobody waits for them, and their failure costs nothing. */
const UNREMARKED: CommandName[] = ['readChat', 'readAlerts', 'seeChange']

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

function useEntries(): Entry[] {
  return useClient(({ outbox }) => outbox.filter(({ name }) => !UNREMARKED.includes(name)))
}

export function OfflineBanner(): ReactElement | null {
  const offline = useIsOffline()
  const waiting = useEntries().filter((entry) => entry.waiting && !entry.failure).length
  const cramped = useIsCramped()
  if (!offline && waiting === 0) return null
  // It is pinned above every screen, so in large text it must leave room for the screen itself.
  const brief = cramped && waiting > 0
  return (
    <Stack role="status" style={{ marginTop: 4 }}>
      <Notice
        icon="offline"
        title={brief ? `${waiting} not sent` : offline ? "You're offline" : 'Still sending'}
        body={
          waiting > 0 && !brief
            ? `${counted(waiting, 'change')} not sent. The others have not been told yet.`
            : undefined
        }
      />
    </Stack>
  )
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
      {entries.map(({ id, name, input, failure }) => {
        const what = NAMES[name] ?? 'Your change'
        const typed = input.text ?? input.title
        const quote = typeof typed === 'string' ? `"${typed}". ` : ''
        return failure ? (
          <Notice
            key={id}
            tone="danger"
            title={`${what} did not go through`}
            body={quote + failure.message}
          >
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
