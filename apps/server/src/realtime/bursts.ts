import { setTimeout as sleep } from 'node:timers/promises'

/**
 * Everyone who awaits the function that this returns within `ms` goes on together. Small jobs cost
 * far less one straight after another, while their code is still in the processor's cache.
 */
export function bursts(ms: number): () => Promise<void> {
  let next: Promise<void> | undefined
  return () => {
    next ??= sleep(ms).then(() => {
      next = undefined
    })
    return next
  }
}
