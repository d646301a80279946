import { getDistance } from 'geolib'
import type { Point, TravelMode } from './place'

/** Fitted to a road router's times in three regions, without traffic or time at stops. */
const PACE: Record<TravelMode, { baseSeconds: number; secondsPerKm: number }> = {
  car: { baseSeconds: 30, secondsPerKm: 98 },
  foot: { baseSeconds: 10, secondsPerKm: 892 },
}

export function distanceMetres(from: Point, to: Point): number {
  return getDistance(from, to)
}

export const secondsPerMetre = (mode: TravelMode): number => PACE[mode].secondsPerKm / 1000

export function straightLineSeconds(from: Point, to: Point, mode: TravelMode): number {
  const metres = distanceMetres(from, to)
  if (metres === 0) return 0
  return Math.round(PACE[mode].baseSeconds + (PACE[mode].secondsPerKm * metres) / 1000)
}

export function straightLineMatrix(points: Point[], mode: TravelMode): number[][] {
  return points.map((from) => points.map((to) => straightLineSeconds(from, to, mode)))
}
