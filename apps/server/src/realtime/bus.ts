import { EventEmitter } from 'node:events'
import type { ScopeUpdate } from '@carpool/contract'
import type { RideIds, RowChange, Track } from '@carpool/domain'

export interface CommittedUpdate extends ScopeUpdate {
  changes: RowChange[]
  /** Who may hold the scope after this update, and who just lost it. */
  readers: string[]
  formerReaders: string[]
  /** The readers who are not welcomed, after this update and before it. */
  newcomers: string[]
  formerNewcomers: string[]
}

export interface BusEvents {
  commit: { commandId: string; updates: CommittedUpdate[] }
  signedOut: { userId: string; deviceIds: string[] }
  fix: { ride: RideIds; track: Track }
  /** Events from other processes may have been missed. It is never sent between them. */
  gap: Record<string, never>
}
export type BusTopic = keyof BusEvents

/** Tells every server process what happened. This one is for a process that runs alone. */
export class Bus {
  private readonly emitter = new EventEmitter()

  constructor(protected readonly onError: (error: unknown) => void) {}

  on<Topic extends BusTopic>(topic: Topic, listener: (event: BusEvents[Topic]) => unknown): void {
    this.emitter.on(topic, async (event) => {
      try {
        await listener(event)
      } catch (error) {
        this.onError(error)
      }
    })
  }

  publish<Topic extends BusTopic>(topic: Topic, event: BusEvents[Topic]): void {
    this.deliver(topic, event)
    this.publishElsewhere(topic, event)
  }

  /** Tells the other processes only. */
  publishElsewhere<Topic extends BusTopic>(_topic: Topic, _event: BusEvents[Topic]): void {}

  async listen(): Promise<void> {}

  async close(): Promise<void> {}

  protected deliver(topic: BusTopic, event: unknown): void {
    this.emitter.emit(topic, event)
  }
}
