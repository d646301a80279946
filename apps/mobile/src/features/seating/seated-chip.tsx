import { type AgendaItem, isOpen, type Occurrence, ridingOn, unseatedOn } from '@carpool/domain'
import type { ReactElement } from 'react'
import { Chip } from '@/ui/chip'

export function seatedLine(occurrence: Occurrence): string {
  const riding = ridingOn(occurrence).length
  return `${riding - unseatedOn(occurrence).length} of ${riding} seated`
}

/** Shows on a trip of several cars while a child has no seat. */
export function SeatedChip({ item, now }: { item: AgendaItem; now: number }): ReactElement | null {
  const { occurrence } = item
  const isShort = occurrence.rides.length > 1 && unseatedOn(occurrence).length > 0
  if (!isShort || occurrence.cancelledBy !== null || !isOpen(occurrence, now)) return null
  return <Chip tone="attention" icon="warning" label={seatedLine(occurrence)} />
}
