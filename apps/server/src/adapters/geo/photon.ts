import type { PlaceMatch, Point } from '@carpool/domain'
import { z } from 'zod'
import { PROVIDER_TIMEOUT_MS } from './provider'
import { MAX_RESULTS } from './search-places'

const text = z.string().optional()
const answer = z.object({
  features: z.array(
    z.object({
      geometry: z.object({ coordinates: z.tuple([z.number(), z.number()]) }),
      properties: z.object({
        name: text,
        housenumber: text,
        street: text,
        city: text,
        state: text,
        type: text,
      }),
    }),
  ),
})

/** Photon calls anything with a door a "house". Its other types are areas, or else streets. */
function kindOf({
  type,
  housenumber,
  name,
}: z.infer<typeof answer>['features'][number]['properties']): PlaceMatch['kind'] {
  if (housenumber) return 'address'
  if (type === 'street') return 'street'
  return name && (type === 'house' || type === 'other') ? 'place' : 'town'
}

export async function searchPhoton(
  url: string,
  typed: string,
  near?: Point,
): Promise<PlaceMatch[]> {
  // The bias is rounded to about a kilometre, since it is often someone's home.
  const bias = near && { lat: near.lat.toFixed(2), lon: near.lng.toFixed(2) }
  const query = new URLSearchParams({ q: typed, limit: String(MAX_RESULTS), ...bias })
  const response = await fetch(`${url.replace(/\/$/, '')}/api?${query}`, {
    signal: AbortSignal.timeout(PROVIDER_TIMEOUT_MS),
  })
  if (!response.ok) throw new Error(`Photon answered ${response.status}`)
  return answer.parse(await response.json()).features.map(({ geometry, properties }) => {
    const { name, housenumber, street, city, state } = properties
    const [lng, lat] = geometry.coordinates
    const parts = [name, [housenumber, street].filter(Boolean).join(' '), city ?? state]
    return {
      kind: kindOf(properties),
      label: [...new Set(parts.filter(Boolean))].join(', '),
      lat,
      lng,
    }
  })
}
