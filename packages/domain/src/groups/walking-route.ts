import { z } from 'zod'
import { mustOrganise, onGroup } from '../access'
import { invalid } from '../engine'
import { field, type GroupState, LIMITS, type Occurrence } from '../model'
import { ridingOn } from '../schedule/occurrences'

const MAX_ROUTE_MINUTES = 120

export const setRoute = onGroup.command({
  summary: "Fix a walking bus's stops, each timed from the first. None means door to door",
  input: {
    stops: z
      .array(
        z.object({
          id: field.id.optional(),
          place: field.chosenPlace,
          minute: z.number().int().min(0).max(MAX_ROUTE_MINUTES),
        }),
      )
      .max(LIMITS.routeStops),
  },
  offline: 'queue',
  guard: mustOrganise,
  run({ world, group }, { stops }) {
    if (group.info.type !== 'walk') return invalid('stops', 'Only a walking bus has a fixed route.')
    if (new Set(stops.map(({ minute }) => minute)).size < stops.length) {
      return invalid('stops', 'Give each stop its own time.')
    }
    const kept = new Set(group.info.route.map(({ id }) => id))
    const first = Math.min(...stops.map(({ minute }) => minute))
    const route = stops
      .map(({ id, place, minute }) => ({
        id: id && kept.delete(id) ? id : world.newId(),
        place,
        minute: minute - first,
      }))
      .sort((a, b) => a.minute - b.minute)
    return void world.edit('groups', group.info, { route })
  },
})

/** One for a car. A walking bus with a ratio needs more as it grows. */
export function adultsNeeded(group: GroupState, occurrence: Occurrence): number {
  const { type, childrenPerAdult } = group.info
  if (type !== 'walk' || childrenPerAdult === null) return 1
  return Math.max(1, Math.ceil(ridingOn(occurrence).length / childrenPerAdult))
}
