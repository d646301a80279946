import type { Point } from '@carpool/domain'
import type { MapProps } from './map-types'

export const METRES_PER_DEGREE = 111_320
const SMALLEST_VIEW_METRES = 400

export interface Bounds {
  south: number
  west: number
  north: number
  east: number
}

export function moved({ lat, lng }: Point, northMetres: number, eastMetres: number): Point {
  return {
    lat: lat + northMetres / METRES_PER_DEGREE,
    lng: lng + eastMetres / METRES_PER_DEGREE / Math.cos((lat * Math.PI) / 180),
  }
}

/** What a map should have in view. The car counts in coarse steps, so the view does not creep with it. */
export function boundsOf({ focus, stops, route = [], car }: MapProps): Bounds {
  const step = (degrees: number, round: (value: number) => number): number =>
    round(degrees * 500) / 500
  const nearCar = car
    ? [Math.floor, Math.ceil].map((round) => ({
        lat: step(car.lat, round),
        lng: step(car.lng, round),
      }))
    : []
  const shown = focus ? [focus.centre] : [...stops.map(({ point }) => point), ...route, ...nearCar]
  const reach = (focus?.metres ?? SMALLEST_VIEW_METRES) / 2
  const [first = { lat: 0, lng: 0 }] = shown
  const points = [...shown, moved(first, reach, reach), moved(first, -reach, -reach)]
  const lats = points.map(({ lat }) => lat)
  const lngs = points.map(({ lng }) => lng)
  return {
    south: Math.min(...lats),
    north: Math.max(...lats),
    west: Math.min(...lngs),
    east: Math.max(...lngs),
  }
}
