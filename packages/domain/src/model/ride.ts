import { z } from 'zod'
import { id, instant } from './fields'

const riderState = z.enum(['expected', 'picked_up', 'dropped_off', 'absent'])
export type RiderState = z.infer<typeof riderState>

export const rider = z.object({
  childId: id,
  /** The family that this trip counts for, and whose door it uses. */
  familyId: id,
  /** Null while the child is not riding. */
  rideId: id.nullable(),
  /** Null while their seat is a draft, which may change freely. */
  seatedBy: z.enum(['plan', 'hand']).nullable(),
  state: riderState,
  /** Their family said that they are not riding. */
  withdrawn: z.boolean(),
  /** When their family was told that the car is near. It is told once. */
  approachedAt: instant.nullable(),
  /** The time at their door that their family last knew. */
  toldDoorAt: instant.nullable(),
  /** Only for a child who has left the group mid-ride, and until that ride ends. */
  firstName: z.string().optional(),
})
export type Rider = z.infer<typeof rider>

const crewMember = z.object({
  userId: id,
  /** The family that the drive counts for. */
  familyId: id,
  assignedBy: z.enum(['hand', 'rotation', 'turn']),
  confirmedAt: instant.nullable(),
  /** They have asked for someone to take their place. It is theirs until then. */
  coverAskedAt: instant.nullable(),
  /** They have no account, and drive by a link. `userId` is then the link's `guestId`. */
  guest: z.object({ name: z.string(), senderId: id, revoked: z.boolean() }).optional(),
})
export type CrewMember = z.infer<typeof crewMember>

const plannedStop = z.object({
  id: z.string(),
  kind: z.enum(['pickup', 'dropoff']),
  /** A family's own door, a stop that several share, or where the trip goes. */
  place: z.enum(['door', 'shared', 'destination']),
  childIds: z.array(id),
  /** From the stop before, or from the driver's home. */
  travelSeconds: z.number(),
  at: instant,
})
export type PlannedStop = z.infer<typeof plannedStop>

/** A ride's order and times. It holds no address, and every welcomed family may see it. */
export const plan = z.object({
  /** A keyed digest of the places and choices that the order was worked out from. */
  digest: z.string(),
  /** All but `roads` are straight lines: there is no router, it has yet to answer, or it failed. */
  times: z.enum(['roads', 'estimate', 'awaited', 'fallback']),
  order: z.enum(['shortest', 'approximate', 'by_hand']),
  departAt: instant,
  stops: z.array(plannedStop),
})
export type Plan = z.infer<typeof plan>

const rideEvent = z.object({
  id,
  type: z.enum(['started', 'approaching', 'picked_up', 'dropped_off', 'absent', 'ended']),
  childId: id.nullable(),
  at: instant,
})
export type RideEvent = z.infer<typeof rideEvent>

/** One car, or one walk, of an occurrence. */
export const ride = z.object({
  id,
  status: z.enum(['scheduled', 'in_progress', 'completed']),
  /** Overrides the driver's usual number for this ride. */
  seats: z.number().int().nullable(),
  /** The first is the driver, or the walk's lead. */
  crew: z.array(crewMember),
  /** Those who have said that they cannot do this ride, so that rotation does not offer it again. */
  declinedIds: z.array(id),
  /** Another driver offers their ride in exchange for this one. */
  trade: z.object({ userId: id, occurrenceId: id, rideId: id }).nullable(),
  /** Stop ids, when the driver has chosen the order. */
  handOrder: z.array(z.string()).nullable(),
  plan: plan.nullable(),
  /** The time to leave that its crew last knew. */
  toldDepartAt: instant.nullable(),
  startedAt: instant.nullable(),
  endedAt: instant.nullable(),
  events: z.array(rideEvent),
})
export type Ride = z.infer<typeof ride>
