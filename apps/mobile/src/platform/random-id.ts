import { getRandomValues } from 'expo-crypto'

// Not randomUUID, which browsers offer only over HTTPS.
export function randomId(): string {
  return Array.from(getRandomValues(new Uint8Array(16)), (byte) =>
    byte.toString(16).padStart(2, '0'),
  ).join('')
}
