import { z } from 'zod'
import { field } from '../model'
import { point } from '../places'

/** A position as a phone reports it. Both times are the phone's own. */
export const fix = point.extend({
  accuracyMetres: z.number().min(0),
  heading: z.number().min(0).max(360).nullable(),
  takenAt: field.instant,
})
export type Fix = z.infer<typeof fix>

/** What watchers see. It exists in memory only. */
export const livePosition = z.object({
  car: point.extend({ heading: z.number().nullable(), at: field.instant }).nullable(),
  /** When a fix last came that was too poor to show. */
  weakAt: field.instant.nullable(),
  /** When the car should reach each stop that it has still to make. */
  arrivals: z.record(z.string(), field.instant),
  /** The stop that the car is standing at, if any. */
  atStopId: z.string().nullable(),
})
export type LivePosition = z.infer<typeof livePosition>
