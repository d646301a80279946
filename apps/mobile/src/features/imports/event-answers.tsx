import { type CommandInput, counted, type EventSummary, type GroupState } from '@carpool/domain'
import { type ReactElement, useState } from 'react'
import { Button } from '@/ui/button'
import { shortDay } from '@/ui/format'
import { Card } from '@/ui/list'
import { MomentField } from '@/ui/moment-field'
import { PlaceField } from '../places/place-field'

export type Answer = Pick<CommandInput<'completeEvent'>, 'time' | 'place'>

type Save = (event: EventSummary, answer: Answer) => unknown

const nameOf = ({ title, date }: EventSummary): string => `${title}, ${shortDay(date)}`

export function StartTimeField({ event, save }: { event: EventSummary; save: Save }): ReactElement {
  const [time, setTime] = useState('')
  return (
    <Card>
      <MomentField
        mode="time"
        label={`Start of ${nameOf(event)}`}
        value={time}
        onChange={setTime}
      />
      <Button
        kind="secondary"
        label="Set the time"
        spoken={`Set the time of ${nameOf(event)}`}
        disabled={time === ''}
        onPress={() => save(event, { time })}
      />
    </Card>
  )
}

/** One field for each place, however many of the events are there. */
export function VenueFields({
  group,
  events,
  save,
}: {
  group: GroupState
  events: EventSummary[]
  save: Save
}): ReactElement {
  const byVenue = new Map<string, { first: EventSummary; others: number }>()
  for (const event of events) {
    const key = event.placeKey
    const seen = byVenue.get(key)
    byVenue.set(key, seen ? { ...seen, others: seen.others + 1 } : { first: event, others: 0 })
  }
  return (
    <>
      {[...byVenue].map(([key, { first, others }]) => (
        <Card key={key}>
          <PlaceField
            label={first.venue ?? `Place of ${first.title}`}
            hint={`For ${nameOf(first)}${others > 0 ? ` and ${counted(others, 'other')}` : ''}`}
            near={group.info.destination}
            value={first.place}
            onChange={(place) => save(first, { place })}
          />
        </Card>
      ))}
    </>
  )
}
