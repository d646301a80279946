import type { Clock } from '../clock'

/** Runs at the usual speed, from wherever it was last set. */
export class SettableClock implements Clock {
  private offset = 0

  constructor(start: number) {
    this.set(start)
  }

  now(): number {
    return Date.now() + this.offset
  }

  set(instant: number): void {
    this.offset = instant - Date.now()
  }
}
