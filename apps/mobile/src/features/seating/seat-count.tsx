import {
  type AgendaItem,
  counted,
  idsOf,
  isDriven,
  MAX_SEATS,
  ridersIn,
  seatsIn,
  statedSeats,
} from '@carpool/domain'
import type { ReactElement } from 'react'
import { act, can } from '@/data/commands'
import { Button } from '@/ui/button'
import { choose } from '@/ui/dialogs'
import { ListRow } from '@/ui/list'
import { Notice } from '@/ui/notice'

const SEAT_CHOICES = Array.from({ length: MAX_SEATS }, (_, index) => ({
  label: counted(index + 1, 'child', 'children'),
  value: index + 1,
}))

/** A back seat takes this many children, so their driver is not yet asked about seats. */
const SURE_SEATS = 3

const isLead = ({ ride, viewer }: AgendaItem): boolean => ride.crew[0]?.userId === viewer.userId

/** Seats concern the driver, and everyone once there are several cars or too many children. */
export function showsSeats(item: AgendaItem): boolean {
  const { group, viewer, occurrence, ride } = item
  if (group.info.type === 'walk' || !isDriven(ride) || ride.status !== 'scheduled') return false
  if (occurrence.rides.length > 1) return true
  const seats = statedSeats(group, ride)
  const riders = ridersIn(occurrence, ride).length
  return seats === null
    ? riders > SURE_SEATS && (isLead(item) || viewer.organises)
    : riders > seats || isLead(item)
}

const askSeats = (): Promise<number | undefined> =>
  choose('How many children can the car take?', SEAT_CHOICES, "Count the driver's own as well.")

async function changeSeats(item: AgendaItem): Promise<void> {
  const ids = idsOf(item.occurrence, item.ride)
  const scope = isLead(item)
    ? await choose('Change the seats for', [
        { label: 'This ride only', value: 'ride' },
        { label: 'All my rides', value: 'usual' },
      ])
    : 'ride'
  const seats = scope && (await askSeats())
  if (!seats) return
  if (scope === 'usual') await act('setUsualSeats', { seats })
  await act('setRideSeats', { ...ids, seats: scope === 'ride' ? seats : null })
}

/** Asks a driver for their seats, until they have answered once. */
export function SeatsQuestion({ item }: { item: AgendaItem }): ReactElement | null {
  if (!showsSeats(item) || !isLead(item) || statedSeats(item.group, item.ride) !== null) return null
  async function answer(): Promise<void> {
    const seats = await askSeats()
    if (seats) await act('setUsualSeats', { seats })
  }
  return (
    <Notice
      tone="action"
      icon="seat"
      title="How many children can you take?"
      body="Say it once, and trips get enough cars."
    >
      <Button kind="quiet" label="Set my seats" onPress={answer} />
    </Notice>
  )
}

export function SeatsRow({ item }: { item: AgendaItem }): ReactElement {
  const { group, occurrence, ride } = item
  const seats = statedSeats(group, ride)
  const riders = ridersIn(occurrence, ride).length
  const isOver = seats !== null && riders > seats
  return (
    <ListRow
      icon={seats === null || isOver ? 'warning' : 'seat'}
      tone={isOver ? 'attention' : undefined}
      title={seats === null ? 'Seats not known' : `${riders} of ${counted(seats, 'seat')} taken`}
      detail={seats === null ? `Planned for up to ${seatsIn(group, occurrence, ride)}` : undefined}
      onPress={can('setRideSeats', idsOf(occurrence, ride)) ? () => changeSeats(item) : undefined}
    />
  )
}
