import { setImmediate } from 'node:timers/promises'

export const TIME_SLICE_MS = 5

/**
 * Rules and SQLite's reader never yield, which would keep live positions waiting. Long work awaits
 * the function that this returns between its steps, and so lets others in once in each slice.
 */
export function pauses(): () => Promise<void> | undefined {
  let sliceStart = performance.now()
  return () => {
    if (performance.now() - sliceStart < TIME_SLICE_MS) return undefined
    return setImmediate().then(() => {
      sliceStart = performance.now()
    })
  }
}
