import { type AgendaItem, isOpen, type Occurrence, ridingOn, unseatedOn } from '@carpool/domain'
import type { Status } from '@/ui/chip'

export function seatedLine(occurrence: Occurrence): string {
  const riding = ridingOn(occurrence).length
  return `${riding - unseatedOn(occurrence).length} of ${riding} seated`
}

/** For a trip of several cars: that a child has no seat, or else which car a row is about. */
export function seatingStatus({ occurrence, ride }: AgendaItem, now: number): Status | undefined {
  const { rides, cancelledBy } = occurrence
  if (rides.length === 1 || cancelledBy !== null) return undefined
  return isOpen(occurrence, now) && unseatedOn(occurrence).length > 0
    ? { tone: 'attention', icon: 'warning', label: seatedLine(occurrence) }
    : { tone: 'secondary', icon: 'car', label: `Car ${rides.indexOf(ride) + 1} of ${rides.length}` }
}
