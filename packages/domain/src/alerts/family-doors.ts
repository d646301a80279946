import { childName } from '../groups/members'
import type { GroupState, Occurrence, PlannedStop, Ride, Rider } from '../model'
import { ridersAt } from '../rides/stops'
import { ridingOn } from '../schedule/occurrences'
import { listed } from './words'

/** A stop where one family meets a ride. */
export interface FamilyDoor {
  stop: PlannedStop
  /** The first of its children there. */
  rider: Rider
  /** " for Eve" if the family has children elsewhere too, and otherwise empty. */
  forWhom: string
}

export function familyDoorsOf(group: GroupState, occurrence: Occurrence, ride: Ride): FamilyDoor[] {
  const doors = ride.plan?.stops.filter(({ place }) => place !== 'destination') ?? []
  return doors.flatMap((stop) => {
    const here = ridersAt(occurrence, stop)
    return here.flatMap((rider) => {
      const isSibling = ({ familyId }: Rider): boolean => familyId === rider.familyId
      const together = here.filter(isSibling)
      if (together[0] !== rider) return []
      const isParted = ridingOn(occurrence).filter(isSibling).length > together.length
      const names = listed(together.map(({ childId }) => childName(group, childId)))
      return { stop, rider, forWhom: isParted ? ` for ${names}` : '' }
    })
  })
}
