import type { Fix } from '@carpool/domain'

const UNKNOWN_ACCURACY_METRES = 10_000

interface Reading {
  timestamp: number
  coords: { latitude: number; longitude: number; accuracy: number | null; heading: number | null }
}

/** Phones and browsers mark an unknown heading or accuracy as null, negative or NaN. */
export function fixFrom({
  timestamp,
  coords: { latitude, longitude, accuracy, heading },
}: Reading): Fix {
  return {
    lat: latitude,
    lng: longitude,
    takenAt: Math.round(timestamp),
    accuracyMetres: accuracy !== null && accuracy >= 0 ? accuracy : UNKNOWN_ACCURACY_METRES,
    heading: heading !== null && heading >= 0 ? heading % 360 : null,
  }
}
