import type { RideSheet } from '@carpool/client'
import { type AgendaItem, type PlannedStop, ridersAt, waitingAt } from '@carpool/domain'
import type { ReactElement, ReactNode } from 'react'
import { Chip } from '@/ui/chip'
import { Stack } from '@/ui/layout'
import { RouteLine } from '@/ui/route-line'
import { plannedClock, riderNames } from './ride-words'

export function stopTitle(item: AgendaItem, stop: PlannedStop): string {
  if (stop.place === 'destination') return item.occurrence.place.label
  return riderNames(item, ridersAt(item.occurrence, stop))
}

/** A stop whose children have all been withdrawn goes at once, before the server has planned again. */
export function shownStops({ occurrence, ride }: AgendaItem): PlannedStop[] {
  return ride.plan?.stops.filter((stop) => ridersAt(occurrence, stop).length > 0) ?? []
}

export function StopList({
  item,
  sheet,
  large,
  controls,
}: {
  item: AgendaItem
  sheet: RideSheet | undefined
  large?: boolean
  controls?(stop: PlannedStop): ReactNode
}): ReactElement {
  const { occurrence, ride } = item
  const order = ride.plan?.order
  return (
    <Stack gap={8}>
      {order === 'approximate' && <Chip tone="attention" icon="route" label="Approximate order" />}
      {order === 'by_hand' && (
        <Chip tone="secondary" icon="edit" label="In the driver's own order" />
      )}
      <RouteLine
        label="Stops"
        large={large}
        stops={shownStops(item).map((stop) => {
          const reached = waitingAt(occurrence, stop).length === 0
          return {
            key: stop.id,
            title: stopTitle(item, stop),
            detail: [
              plannedClock(item, stop.at).replace(/^a/, 'A'),
              stop.place !== 'destination' && sheet?.places[stop.id]?.label,
            ]
              .filter(Boolean)
              .join(' · '),
            reached,
            tone: reached ? 'done' : 'action',
            trailing: controls?.(stop),
          }
        })}
      />
    </Stack>
  )
}
