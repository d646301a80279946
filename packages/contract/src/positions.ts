import { field, fix, livePosition, onRide, placeMatch, point } from '@carpool/domain'
import { z } from 'zod'
import { endpoint, nothing } from './endpoint'

const rideIds = z.object(onRide.ids)

/** `sentAt` is the phone's own clock, which lets the server tell an old fix from a wrong clock. */
export const fixReport = rideIds.extend({ fix, sentAt: field.instant })
export type FixReport = z.infer<typeof fixReport>

export const POSITIONS = {
  report: endpoint({
    method: 'POST',
    path: '/api/positions',
    summary: "Report the driver's position. A refusal means that the phone should stop",
    input: fixReport,
    output: nothing,
  }),
  read: endpoint({
    method: 'POST',
    path: '/api/positions/read',
    summary: "A running ride's newest position",
    input: rideIds,
    output: livePosition.nullable(),
  }),
  path: endpoint({
    method: 'POST',
    path: '/api/positions/path',
    summary: "A ride's route along the roads, where they are known",
    input: rideIds,
    output: z.array(point).nullable(),
  }),
}

export const PLACE_SEARCH = endpoint({
  method: 'POST',
  path: '/api/places/search',
  summary: 'Addresses, places and towns that match what was typed, best first',
  input: z.object({ text: z.string().max(200), near: point.optional() }),
  output: z.array(placeMatch),
})
