import type { Point, TravelMode } from '@carpool/domain'
import polyline from '@googlemaps/polyline-codec'
import { z } from 'zod'
import { PROVIDER_TIMEOUT_MS, type Roads } from './provider'

/** Without this, Valhalla moves a point that is off its map to the nearest road, however far. */
const SEARCH_CUTOFF_METRES = 500
const COSTING: Record<TravelMode, string> = { car: 'auto', foot: 'pedestrian' }

export type ValhallaCall = (
  action: 'sources_to_targets' | 'route',
  request: object,
) => Promise<unknown>

// A pair with no route has a null time, which fails here and so fails the whole matrix.
const matrixAnswer = z.object({
  sources_to_targets: z.array(z.array(z.object({ time: z.number() }))),
})
const routeAnswer = z.object({ trip: z.object({ legs: z.array(z.object({ shape: z.string() })) }) })

const locationsOf = (points: Point[]): object[] =>
  points.map(({ lat, lng }) => ({ lat, lon: lng, search_cutoff: SEARCH_CUTOFF_METRES }))

export function valhallaRoads(call: ValhallaCall): Roads {
  return {
    async matrix(points, mode): Promise<number[][]> {
      const locations = locationsOf(points)
      const answer = await call('sources_to_targets', {
        sources: locations,
        targets: locations,
        costing: COSTING[mode],
      })
      const rows = matrixAnswer.parse(answer).sources_to_targets
      if ([rows, ...rows].some(({ length }) => length !== points.length))
        throw new Error('The matrix has the wrong size')
      return rows.map((row) => row.map(({ time }) => time))
    },
    async path(points, mode): Promise<Point[]> {
      const answer = await call('route', {
        locations: locationsOf(points),
        costing: COSTING[mode],
        directions_type: 'none',
      })
      const { legs } = routeAnswer.parse(answer).trip
      return legs
        .flatMap(({ shape }) => polyline.decode(shape, 6))
        .map(([lat, lng]) => ({ lat, lng }))
    },
  }
}

export function valhallaAt(url: string): ValhallaCall {
  return async (action, request) => {
    const response = await fetch(`${url.replace(/\/$/, '')}/${action}`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(request),
      signal: AbortSignal.timeout(PROVIDER_TIMEOUT_MS),
    })
    if (!response.ok) throw new Error(`Valhalla answered ${response.status}`)
    return response.json()
  }
}
