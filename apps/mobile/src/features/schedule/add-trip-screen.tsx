import { type Direction, dayAt, field, tripInput } from '@carpool/domain'
import { router } from 'expo-router'
import { type ReactElement, useState } from 'react'
import { z } from 'zod'
import { client } from '@/data/client'
import { orFault } from '@/data/commands'
import { Button } from '@/ui/button'
import { OneOf, WeekdayPicker } from '@/ui/choices'
import { Submit, useZodForm } from '@/ui/form'
import { List } from '@/ui/list'
import { MomentField } from '@/ui/moment-field'
import { Screen } from '@/ui/screen'
import { TextField } from '@/ui/text-field'
import { PlaceField } from '../places/place-field'
import { inGroup } from '../shell/subjects'
import {
  EndDateField,
  MeetingPointField,
  OptionalMoment,
  RiderPicker,
  RotationRow,
  TimeFields,
  usualRiderIds,
} from './trip-fields'

const { direction, timeIs, homeTime, meetingPoint } = tripInput.shape
const schema = tripInput.omit({ repeat: true }).extend({
  direction: direction.unwrap(),
  timeIs: timeIs.unwrap(),
  homeTime: homeTime.unwrap(),
  meetingPoint: meetingPoint.unwrap(),
  repeats: z.boolean(),
  weekdays: field.weekdays,
  endDate: field.day.nullable(),
})

export const AddTripScreen = inGroup(function AddTrip({ group }): ReactElement {
  const back = `/groups/${group.id}`
  const [showMore, setShowMore] = useState(false)
  const initial: z.input<typeof schema> = {
    title: group.info.name,
    repeats: true,
    weekdays: [1, 2, 3, 4, 5],
    date: dayAt(client.now(), group.info.zone),
    endDate: null,
    direction: 'to',
    time: '',
    timeIs: 'depart',
    homeTime: null,
    place: group.info.destination,
    meetingPoint: null,
    childIds: usualRiderIds(group),
    rotation: true,
  }
  const form = useZodForm(schema, initial, async ({ repeats, weekdays, endDate, ...trip }) => {
    const repeat = repeats ? { weekdays, endDate } : null
    const failure = await orFault(
      client.send('addTrip', { ...trip, repeat, groupId: group.id }),
      () => router.dismissTo(back),
    )
    return failure && { ...failure, field: failure.field?.replace('repeat.', '') }
  })
  const { values, bind } = form

  return (
    <Screen
      title="Add trip"
      subtitle={group.info.name}
      back={back}
      footer={<Submit form={form} label="Save trip" />}
    >
      <TextField label="Trip name" {...bind('title')} />
      <OneOf
        label="How often?"
        options={[
          { value: true, label: 'Repeating', icon: 'repeat' },
          { value: false, label: 'One-off', icon: 'flag' },
        ]}
        {...bind('repeats')}
      />
      {values.repeats ? (
        <WeekdayPicker label="Days" {...bind('weekdays')} />
      ) : (
        <MomentField mode="date" label="Date" {...bind('date')} />
      )}
      <TimeFields direction={values.direction} time={bind('time')} timeIs={bind('timeIs')} />
      {values.direction === 'to' && (
        <OptionalMoment
          ask="Add the ride home"
          mode="time"
          label="Collect for the ride home at"
          {...bind('homeTime')}
        />
      )}
      <PlaceField
        label={values.direction === 'to' ? 'Destination' : 'Collect from'}
        {...bind('place')}
      />
      <RiderPicker group={group} {...bind('childIds')} />
      <List>
        <RotationRow group={group} {...bind('rotation')} />
      </List>
      {values.repeats && (
        <>
          <MomentField mode="date" label="Start date" {...bind('date')} />
          <EndDateField from={values.date} {...bind('endDate')} />
        </>
      )}
      {showMore ? (
        <>
          <OneOf<Direction>
            label="Direction"
            options={[
              { value: 'to', label: 'There' },
              { value: 'from', label: 'Home only' },
            ]}
            value={values.direction}
            onChange={(way) => {
              bind('direction').onChange(way)
              if (way === 'from') bind('homeTime').onChange(null)
            }}
          />
          <MeetingPointField group={group} {...bind('meetingPoint')} />
        </>
      ) : (
        <Button kind="quiet" label="More options" onPress={() => setShowMore(true)} />
      )}
    </Screen>
  )
})
