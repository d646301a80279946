import {
  type Direction,
  familyIn,
  type GroupState,
  isWelcomed,
  type Place,
  type TripDetails,
  wordsFor,
} from '@carpool/domain'
import type { ReactElement } from 'react'
import { AnyOf, OneOf } from '@/ui/choices'
import type { Bound, FieldProps } from '@/ui/field'
import { Stack } from '@/ui/layout'
import { List } from '@/ui/list'
import { MomentField } from '@/ui/moment-field'
import { ToggleRow } from '@/ui/toggle-row'
import { PlaceField } from '../places/place-field'

/** The riders that a new trip starts with. */
export function usualRiderIds(group: GroupState): string[] {
  return Object.values(group.groupChildren)
    .filter(({ regular, familyId }) => regular && isWelcomed(group, familyId))
    .map(({ childId }) => childId)
}

export function RiderPicker({
  group,
  ...bound
}: { group: GroupState } & Bound<string[]>): ReactElement {
  const children = Object.values(group.groupChildren).sort((a, b) =>
    a.firstName.localeCompare(b.firstName),
  )
  const options = children.map(({ childId, firstName, familyId }) => {
    const hasNamesake = children.some(
      (other) => other.childId !== childId && other.firstName === firstName,
    )
    return {
      value: childId,
      label: hasNamesake ? `${firstName} ${familyIn(group, familyId)?.name}` : firstName,
    }
  })
  const hint =
    options.length > 0
      ? 'Families who join later add their own children.'
      : 'Add a child to your family, or invite a family, first.'
  return <AnyOf ticks label="Riders" hint={hint} options={options} {...bound} />
}

export function TimeFields({
  direction,
  time,
  timeIs,
}: {
  direction: Direction
  time: Bound<string>
  timeIs: Bound<TripDetails['timeIs']>
}): ReactElement {
  if (direction === 'from') return <MomentField mode="time" label="Collect at" {...time} />
  const arrives = timeIs.value === 'arrive'
  return (
    <>
      <OneOf
        label="The time is when you"
        options={[
          { value: 'depart', label: 'Leave' },
          { value: 'arrive', label: 'Must arrive' },
        ]}
        {...timeIs}
      />
      <MomentField
        mode="time"
        label={arrives ? 'Arrive by' : 'Departure time'}
        hint={arrives ? "Each door's time is worked back from this." : undefined}
        {...time}
      />
    </>
  )
}

interface OptionalProps extends FieldProps<string | null> {
  /** The switch that brings up the field. */
  ask: string
  mode: 'date' | 'time'
  initial?: string
}

export function OptionalMoment({
  ask,
  initial = '',
  value,
  ...field
}: OptionalProps): ReactElement {
  return (
    <List>
      <ToggleRow
        label={ask}
        value={value !== null}
        onChange={(on) => field.onChange(on ? initial : null)}
      />
      {value !== null && (
        <Stack style={{ padding: 16 }}>
          <MomentField {...field} value={value} />
        </Stack>
      )}
    </List>
  )
}

export function EndDateField({
  from,
  ...bound
}: Bound<string | null> & { from: string }): ReactElement {
  return (
    <OptionalMoment ask="Ends on a date" mode="date" label="End date" initial={from} {...bound} />
  )
}

export function RotationRow({
  group,
  ...bound
}: { group: GroupState } & Bound<boolean>): ReactElement {
  return (
    <ToggleRow
      label={`${wordsFor(group).Driver} rotation`}
      hint="Shares the turns fairly among the families"
      {...bound}
    />
  )
}

export function MeetingPointField({
  group,
  ...bound
}: { group: GroupState } & Bound<Place | null>): ReactElement {
  return (
    <PlaceField
      label="Meeting point"
      near={group.info.destination}
      none={{ label: 'None: door to door', choose: () => bound.onChange(null) }}
      {...bound}
    />
  )
}
