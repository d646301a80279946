import { IMPORTS } from '@carpool/contract'
import {
  type EventSummary,
  type Feed,
  feedSettingsInput,
  type GroupState,
  NO_SUCH_FEED,
  type ViewOutput,
} from '@carpool/domain'
import { router, useLocalSearchParams } from 'expo-router'
import { type ReactElement, useState } from 'react'
import { client } from '@/data/client'
import { act, orFault, shown } from '@/data/commands'
import { useView } from '@/data/queries'
import { useNow } from '@/data/state'
import { Button } from '@/ui/button'
import { choose } from '@/ui/dialogs'
import { Submit, useZodForm } from '@/ui/form'
import { shortDay } from '@/ui/format'
import { List, ListRow, Section } from '@/ui/list'
import { Notice } from '@/ui/notice'
import { Screen } from '@/ui/screen'
import { Awaited } from '@/ui/states'
import { toast } from '@/ui/toast'
import { Gone } from '../shell/gone'
import { inGroup } from '../shell/subjects'
import { type Answer, StartTimeField, VenueFields } from './event-answers'
import { StaleNotice } from './feed-notices'
import { feedState, waitingText } from './feed-words'
import { EventSwitches, SettingsFields } from './settings-fields'

interface Props {
  group: GroupState
  feed: Feed
}

function FeedSettingsStep({
  group,
  feed,
  details,
  onDone,
}: Props & { details: ViewOutput<'feedDetails'>; onDone(): unknown }): ReactElement {
  const form = useZodForm(feedSettingsInput, details.settings, (_, changes) =>
    orFault(client.send('editFeed', { groupId: group.id, feedId: feed.id, ...changes }), onDone),
  )
  const events = details.events.map(({ title, date }) => ({ title, line: shortDay(date) }))
  return (
    <Screen
      title="Riders and events"
      subtitle={feed.name}
      back={onDone}
      footer={<Submit form={form} label="Save" />}
    >
      <SettingsFields group={group} form={form} />
      <EventSwitches form={form} events={events} />
    </Screen>
  )
}

function FeedOverview({ group, feed }: Props): ReactElement {
  const ids = { groupId: group.id, feedId: feed.id }
  const schedule = `/groups/${group.id}`
  const now = useNow(30_000)
  const [isEditing, setEditing] = useState(false)
  const details = useView('feedDetails', ids, {
    version: feed.readAt,
    enabled: !isEditing,
  })
  const { data } = details

  async function save({ entryId }: EventSummary, answer: Answer): Promise<void> {
    if (await act('completeEvent', { ...ids, entryId, ...answer })) await details.refetch()
  }

  async function check(): Promise<void> {
    toast('Checking. Any changes go straight to the schedule.')
    if (shown(await client.call(IMPORTS.check, ids))) await client.resume()
  }

  async function remove(): Promise<void> {
    const keepTrips = await choose(`Remove ${feed.name}?`, [
      { value: true, label: 'Keep its trips', detail: 'They no longer follow the calendar' },
      { value: false, label: 'Remove its coming trips too', tone: 'danger' },
    ])
    if (keepTrips !== undefined && (await act('removeFeed', { ...ids, keepTrips })))
      router.dismissTo(schedule)
  }

  if (isEditing && data)
    return <FeedSettingsStep {...{ group, feed }} details={data} onDone={() => setEditing(false)} />

  const waiting = data?.events.filter(({ needs }) => needs.length > 0) ?? []
  const placed = data?.events.filter(({ place }) => place) ?? []
  return (
    <Screen
      title={feed.name}
      subtitle={feedState(feed, now)}
      back={schedule}
      footer={<Button label="See the schedule" onPress={() => router.dismissTo(schedule)} />}
    >
      <StaleNotice feed={feed} now={now} />
      <Awaited query={details} />
      {waiting.length > 0 && (
        <Section title={waitingText(waiting.length)}>
          <VenueFields group={group} events={waiting.filter(({ place }) => !place)} save={save} />
          {waiting
            .filter(({ needs }) => needs.includes('time'))
            .map((event) => (
              <StartTimeField key={event.entryId} event={event} save={save} />
            ))}
        </Section>
      )}
      {data && waiting.length === 0 && (
        <Notice tone="done" icon="done" title="Every event has a time and a place" />
      )}
      <List>
        {data && <ListRow icon="edit" title="Riders and events" onPress={() => setEditing(true)} />}
        {feed.isLink ? (
          <ListRow icon="repeat" title="Check for changes now" onPress={check} />
        ) : (
          <ListRow
            icon="note"
            title="Upload a newer copy"
            onPress={() => router.replace(`${schedule}/calendars`)}
          />
        )}
        <ListRow icon="remove" tone="danger" title="Remove this calendar" onPress={remove} />
      </List>
      {placed.length > 0 && (
        <Section title="Places" note="Correct one here, and every trip there follows.">
          <VenueFields group={group} events={placed} save={save} />
        </Section>
      )}
    </Screen>
  )
}

export const FeedScreen = inGroup(function FeedRoute({ group }): ReactElement {
  const { feedId } = useLocalSearchParams()
  const feed = Object.values(group.feeds).find(({ id }) => id === feedId)
  return feed ? <FeedOverview group={group} feed={feed} /> : <Gone message={NO_SUCH_FEED.message} />
})
