import { z } from 'zod'

export const point = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
})
export type Point = z.infer<typeof point>

export const pointKey = ({ lat, lng }: Point): string => `${lat},${lng}`

/** A point with the words that people know it by: an address or a name. */
export const place = point.extend({ label: z.string() })
export type Place = z.infer<typeof place>

export type TravelMode = 'car' | 'foot'

/** A street or a town is only a place to start looking: someone still has to put the pin. */
export const placeMatch = place.extend({ kind: z.enum(['address', 'place', 'street', 'town']) })
export type PlaceMatch = z.infer<typeof placeMatch>
