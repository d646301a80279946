import { IMPORTS } from '@carpool/contract'
import {
  counted,
  DEFAULT_FEED_SETTINGS,
  type EventTrips,
  eventTrips,
  feedSettingsInput,
  venueName,
} from '@carpool/domain'
import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { client } from '@/data/client'
import { orFault } from '@/data/commands'
import { Submit, useZodForm } from '@/ui/form'
import { shortDay, wallClock } from '@/ui/format'
import { Notice } from '@/ui/notice'
import { Screen } from '@/ui/screen'
import { usualRiderIds } from '../schedule/trip-fields'
import { feedPath, needsText, waitingText } from './feed-words'
import { ReadingNotes, type StepProps } from './reading-notes'
import { EventSwitches, SettingsFields } from './settings-fields'

function lineFor({ date, to, from, needs }: EventTrips, venue: string | null): string {
  const times = [to && `arrive ${wallClock(to.time)}`, from && `collect ${wallClock(from.time)}`]
  const parts = [shortDay(date), ...times, venue?.split(',')[0], needs.length && needsText(needs)]
  return parts.filter(Boolean).join(' · ')
}

export function TripsStep({ group, reading, onBack }: StepProps): ReactElement {
  const { source, choices: sheet, preview } = reading
  const groupId = group.id
  const childIds = usualRiderIds(group)
  const initial = preview.updates?.settings ?? { ...DEFAULT_FEED_SETTINGS, childIds }
  const form = useZodForm(feedSettingsInput, initial, (settings) =>
    orFault(client.call(IMPORTS.trips, { groupId, source, sheet, settings }), async (done) => {
      await client.resume()
      if (done.waiting > 0) router.replace(feedPath({ groupId, id: done.feedId }))
      else router.dismissTo(`/groups/${groupId}`)
    }),
  )

  const events = preview.events.map(({ event, place }) => {
    const trips = eventTrips(event, place, form.values, group.info.zone)
    return { title: event.summary, needs: trips.needs, line: lineFor(trips, venueName(event)) }
  })
  const kept = events.filter(({ title }) => !form.values.leftOutTitles.includes(title))
  const waiting = kept.filter(({ needs }) => needs.length > 0).length
  const updated = preview.updates && group.feeds[preview.updates.feedId]

  return (
    <Screen
      title="Preview"
      subtitle={group.info.name}
      back={onBack}
      footer={
        events.length > 0 && (
          <Submit form={form} label={`Import ${counted(kept.length, 'event')}`} />
        )
      }
    >
      <ReadingNotes reading={reading} />
      {updated && (
        <Notice
          tone="action"
          title={`This updates ${updated.name}`}
          body={`Trips that have moved keep their drivers. Those that are ${preview.updates?.isWhole ? 'no longer in it are cancelled' : 'not in this file stay as they are'}.`}
        />
      )}
      {waiting > 0 && (
        <Notice
          title={waitingText(waiting)}
          body="You can set these next. Each place is asked for only once."
        />
      )}
      {events.length > 0 && (
        <>
          <EventSwitches form={form} events={events} />
          <SettingsFields group={group} form={form} />
        </>
      )}
    </Screen>
  )
}
