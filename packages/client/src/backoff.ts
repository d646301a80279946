const FIRST_DELAY_MS = 400
const LONGEST_DELAY_MS = 10_000

/** Waits longer after each failure, and at random, so that phones do not all come back at once. */
export class Backoff {
  private failures = 0
  private timer: ReturnType<typeof setTimeout> | undefined

  later(retry: () => void): void {
    clearTimeout(this.timer)
    const delay = Math.min(LONGEST_DELAY_MS, FIRST_DELAY_MS * 2 ** this.failures++)
    this.timer = setTimeout(retry, delay * (0.5 + Math.random() / 2))
  }

  reset(): void {
    clearTimeout(this.timer)
    this.failures = 0
  }
}
