import { type Failure, GuestClient } from '@carpool/client'
import {
  type AgendaItem,
  agendaOf,
  type GroupState,
  type GuestPage,
  idsOf,
  LINK_RIDE_OVER,
  scopeKey,
  wordsFor,
} from '@carpool/domain'
import type { ReactElement } from 'react'
import { useStore } from 'zustand'
import { client } from '@/data/client'
import { act, can } from '@/data/commands'
import { useClient } from '@/data/state'
import { Button } from '@/ui/button'
import { longDay } from '@/ui/format'
import { Notice } from '@/ui/notice'
import { Screen, ScreenBanner } from '@/ui/screen'
import { Empty } from '@/ui/states'
import { Drive } from '../drive/drive-screen'
import { crewNames, namesOf, ownRiding, plannedClock } from '../rides/ride-words'
import { CatchingUp } from '../shell/catching-up'
import { Gone } from '../shell/gone'
import { OfflineBanner } from '../shell/outbox-notes'
import { headlineOf } from '../track/headline'
import { Track } from '../track/track-screen'

/** What the app's other screens would have told them: who asks, and for which day. */
function Greeting({ page, item }: { page: GuestPage; item: AgendaItem }): ReactElement | null {
  const { group, occurrence, ride, at } = item
  if (ride.status !== 'scheduled' || occurrence.cancelledBy !== null) return null
  const ids = idsOf(occurrence, ride)
  const day = longDay(occurrence.date)
  const { drive } = wordsFor(group)
  const crew = crewNames(item)
  const asks =
    can('confirmRide', ids) && ride.crew.some((it) => it.userId === page.guestId && !it.confirmedAt)
  const body =
    page.kind === 'follow'
      ? `${namesOf(item, ownRiding(item))} will be collected on ${day} at ${plannedClock(item, at)}${crew && ` by ${crew}`}.`
      : asks
        ? `${page.senderName} asks you to ${drive} on ${day}. If you can't, please tell them.`
        : `You have confirmed for ${day}. Open this link again then.`
  return (
    <Notice tone="action" icon="person" title={`Hello, ${page.guestName}`} body={body}>
      {asks && (
        <Button
          grow
          icon="check"
          label={`Yes, I'll ${drive}`}
          onPress={() => act('confirmRide', ids)}
        />
      )}
    </Notice>
  )
}

function Over({ page }: { page: GuestPage | undefined }): ReactElement {
  const [item] = page ? agendaOf([page.group], page.guestId) : []
  const isSent = useClient(({ outbox }) => outbox.every(({ failure }) => failure))
  if (item?.role === 'driving' && item.ride.status !== 'scheduled')
    return (
      <Empty
        icon="done"
        title="All done. Thank you!"
        body={`Your location is no longer shared. ${isSent ? 'You can close this page.' : 'Keep this page open until all is sent.'}`}
      />
    )
  const last = item && headlineOf(item, undefined, client.now())
  return (
    <Empty
      icon="done"
      title={last?.tone === 'done' ? last.title : LINK_RIDE_OVER.message}
      body="A link is for one ride only, so this one has ended."
    />
  )
}

function Ended({ page, why }: { page: GuestPage | undefined; why: Failure }): ReactElement {
  if (why.code === LINK_RIDE_OVER.code) return <Over page={page} />
  return (
    <Empty
      icon="link"
      title={why.message}
      body="The plans may have changed. Ask whoever sent it."
    />
  )
}

function Visit({ guest }: { guest: GuestClient }): ReactElement {
  const { page, ended } = useStore(guest.visit)
  const group = useClient(
    ({ scopes }) => page && (scopes[scopeKey('group', page.group.id)] as GroupState | undefined),
  )
  const [item] = page && group ? agendaOf([group], page.guestId) : []
  const isDone = item?.ride.status === 'completed'
  const RidePage = page?.kind === 'driver' ? Drive : Track

  return (
    <ScreenBanner value={item && <OfflineBanner />}>
      {page && item && !isDone ? (
        <RidePage item={item} greeting={<Greeting page={page} item={item} />} />
      ) : (
        <Screen title="Carpool">
          {ended ? (
            <Ended page={page} why={ended} />
          ) : isDone ? (
            <Over page={page} />
          ) : (
            <CatchingUp />
          )}
        </Screen>
      )}
    </ScreenBanner>
  )
}

/** The whole app, for someone who came by a ride link: the Drive or the Track screen, and no other. */
export function GuestScreen(): ReactElement {
  return client instanceof GuestClient ? <Visit guest={client} /> : <Gone />
}
