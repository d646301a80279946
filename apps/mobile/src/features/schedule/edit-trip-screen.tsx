import {
  detailChanges,
  detailsOf,
  field,
  idsOf,
  listed,
  seriesOf,
  thisAndFollowing,
} from '@carpool/domain'
import { router, useLocalSearchParams } from 'expo-router'
import { type ReactElement, useState } from 'react'
import { z } from 'zod'
import { client } from '@/data/client'
import { orFault } from '@/data/commands'
import { WeekdayPicker } from '@/ui/choices'
import { Submit, useZodForm } from '@/ui/form'
import { shortDay } from '@/ui/format'
import { List } from '@/ui/list'
import { MomentField } from '@/ui/moment-field'
import { Notice } from '@/ui/notice'
import { goBack, Screen } from '@/ui/screen'
import { TextField } from '@/ui/text-field'
import { PlaceField } from '../places/place-field'
import { pathOf } from '../rides/ride-words'
import { onOccurrence } from '../shell/subjects'
import {
  EndDateField,
  MeetingPointField,
  RiderPicker,
  RotationRow,
  TimeFields,
} from './trip-fields'

const schema = detailChanges.required().extend({
  date: field.day,
  childIds: z.array(z.string()),
  weekdays: field.weekdays,
  endDate: field.day.nullable(),
  rotation: z.boolean(),
})

export const EditTripScreen = onOccurrence(function EditTrip({ item }): ReactElement {
  const { group, occurrence, ride } = item
  const ids = idsOf(occurrence, ride)
  const { scope } = useLocalSearchParams()
  const series = scope === 'following' ? seriesOf(group, occurrence) : undefined
  const [riders] = useState((series ?? occurrence).riders.map(({ childId }) => childId))
  const exceptions = series
    ? thisAndFollowing(group, occurrence).filter(({ isException }) => isException)
    : []
  const initial = {
    ...detailsOf(series ?? occurrence),
    date: occurrence.date,
    childIds: riders,
    weekdays: series?.weekdays ?? [],
    endDate: series?.endDate ?? null,
  }

  const form = useZodForm(schema, initial, async ({ childIds }, changes) => {
    if (Object.keys(changes).length === 0) return goBack(pathOf(item))
    const edit = {
      ...changes,
      ...ids,
      addChildIds: childIds.filter((id) => !riders.includes(id)),
      removeChildIds: riders.filter((id) => !childIds.includes(id)),
    }
    // A change of weekdays can take this very occurrence away.
    if (series)
      return orFault(client.send('editSeries', edit), () => router.dismissTo(`/groups/${group.id}`))
    return orFault(client.send('editOccurrence', edit), () => goBack(pathOf(item)))
  })
  const { bind } = form

  return (
    <Screen
      title="Edit trip"
      subtitle={
        series
          ? `From ${shortDay(occurrence.originalDate)} onward`
          : `${shortDay(occurrence.date)} only`
      }
      back={pathOf(item)}
      footer={<Submit form={form} label="Save changes" />}
    >
      {exceptions.length > 0 && (
        <Notice
          tone="action"
          title="Some dates stay as they are"
          body={`These were changed on their own: ${listed(exceptions.map(({ date }) => shortDay(date)))}.`}
        />
      )}
      <TextField label="Trip name" {...bind('title')} />
      {series ? (
        <WeekdayPicker label="Days" {...bind('weekdays')} />
      ) : (
        <MomentField mode="date" label="Date" {...bind('date')} />
      )}
      {series && <EndDateField from={occurrence.originalDate} {...bind('endDate')} />}
      <TimeFields direction={occurrence.direction} time={bind('time')} timeIs={bind('timeIs')} />
      <PlaceField
        label={occurrence.direction === 'to' ? 'Destination' : 'Collect from'}
        {...bind('place')}
      />
      <RiderPicker group={group} {...bind('childIds')} />
      <MeetingPointField group={group} {...bind('meetingPoint')} />
      {series && (
        <List>
          <RotationRow group={group} {...bind('rotation')} />
        </List>
      )}
    </Screen>
  )
})
