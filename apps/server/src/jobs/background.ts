import type { Logger } from 'pino'

/** Work that no request waits for, but that a shutdown does. */
export class Background {
  private readonly running = new Set<Promise<unknown>>()

  constructor(private readonly log: Logger) {}

  get size(): number {
    return this.running.size
  }

  add(work: Promise<unknown>): void {
    const tracked = work
      .catch((err) => this.log.error({ err }, 'background work failed'))
      .finally(() => this.running.delete(tracked))
    this.running.add(tracked)
  }

  async idle(): Promise<void> {
    while (this.running.size > 0) await Promise.all(this.running)
  }
}
