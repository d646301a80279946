import { z } from 'zod'
import { id, instant } from './fields'

/** Opens one ride to someone with no account. */
export const rideLinkRow = z.object({
  /** The hash of its token. The token itself is never stored. */
  id: z.string(),
  kind: z.enum(['driver', 'follow']),
  familyId: id,
  senderId: id,
  groupId: id,
  occurrenceId: id,
  rideId: id,
  /** Stands in for a user id, in a crew and wherever else one is asked for. */
  guestId: id,
  guestName: z.string(),
  createdAt: instant,
})
export type RideLink = z.infer<typeof rideLinkRow>
