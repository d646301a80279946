import { type AgendaItem, adultName, idsOf, type Rider } from '@carpool/domain'
import { act, can } from '@/data/commands'
import type { Action } from '../rides/ride-actions'

export function moveActions({ group, occurrence, ride }: AgendaItem, rider: Rider): Action[] {
  if (rider.withdrawn || ride.status !== 'scheduled') return []
  return occurrence.rides
    .filter((other) => other !== ride && can('moveRider', idsOf(occurrence, other)))
    .map((other) => ({
      label: `Move to ${adultName(group, other.crew[0]?.userId ?? '')}'s car`,
      icon: 'trade',
      value: () => act('moveRider', { ...idsOf(occurrence, other), childId: rider.childId }),
    }))
}
