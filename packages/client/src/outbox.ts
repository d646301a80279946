import type { Done } from '@carpool/domain'
import { Backoff } from './backoff'
import { readAll, type Storage } from './host'
import type { Intent } from './predict'
import { type Failure, type Result, success } from './result'

export const OUTBOX_PREFIX = 'outbox:'

export interface Entry extends Intent {
  order: number
  /** Its changes have arrived by socket, ahead of its reply. */
  landed?: boolean
  /** It has been tried, or is behind one that has, and the server has not answered. */
  waiting?: boolean
  failure?: Failure
}

export interface Sent extends Done {
  queued?: true
}

/** Commands on their way to the server: durable, in order, and one at a time. */
export class Outbox {
  entries: Entry[] = []
  private readonly waiters = new Map<string, (result: Result<Sent>) => void>()
  private readonly backoff = new Backoff()
  private flushing: Promise<void> | undefined
  private stopped = false

  constructor(
    private readonly storage: Storage,
    private readonly patienceMs: number,
    /** Succeeds only once the confirmed state includes the command. */
    private readonly deliver: (intent: Intent) => Promise<Result<Done>>,
    private readonly events: { changed(): void; beforeForgetting(): Promise<void> },
  ) {}

  get pending(): Entry[] {
    return this.entries.filter((entry) => !entry.failure)
  }

  async load(): Promise<void> {
    const stored = await readAll<Entry>(this.storage, OUTBOX_PREFIX)
    this.entries = stored
      .map(([, entry]) => ({ ...entry, waiting: true }))
      .sort((a, b) => a.order - b.order)
  }

  /** Answers with the server's word if that comes soon, and otherwise says that it is queued. */
  async add(intent: Intent): Promise<Result<Sent>> {
    const order = Math.max(intent.createdAt, (this.entries.at(-1)?.order ?? 0) + 1)
    const entry: Entry = { ...intent, order, waiting: this.pending.some((it) => it.waiting) }
    const answer = new Promise<Result<Sent>>((resolve) => this.waiters.set(entry.id, resolve))
    this.setEntries([...this.entries, entry])
    try {
      // Each has a key of its own, so two browser tabs cannot overwrite each other's.
      await this.storage.set(OUTBOX_PREFIX + entry.id, JSON.stringify(entry))
    } catch (error) {
      this.setEntries(this.entries.filter(({ id }) => id !== entry.id))
      throw error
    }
    void this.flush()
    const patience = setTimeout(() => this.stopWaiting(), entry.waiting ? 0 : this.patienceMs)
    return answer.finally(() => clearTimeout(patience))
  }

  markLanded(id: string): void {
    if (this.entries.some((entry) => entry.id === id)) this.update(id, { landed: true })
  }

  async discard(id: string): Promise<void> {
    this.setEntries(this.entries.filter((entry) => entry.id !== id))
    await this.events.beforeForgetting()
    await this.storage.remove(OUTBOX_PREFIX + id)
  }

  /** Sends what is pending. It ends when all is sent, or the next one has to wait. */
  flush(): Promise<void> {
    this.flushing ??= this.sendAll().finally(() => {
      this.flushing = undefined
    })
    return this.flushing
  }

  stop(): void {
    this.stopped = true
    this.backoff.reset()
    this.stopWaiting()
  }

  private async sendAll(): Promise<void> {
    for (let [entry] = this.pending; entry && !this.stopped; [entry] = this.pending) {
      const result = await this.deliver(entry)
      if (this.stopped) return
      if (!result.ok && result.failure.kind !== 'refused') {
        this.stopWaiting()
        this.backoff.later(() => void this.flush())
        return
      }
      this.backoff.reset()
      // A refusal that nobody is waiting for stays on show, beside its item.
      if (this.answer(entry.id, result) || result.ok) this.discard(entry.id).catch(() => {})
      else {
        this.update(entry.id, { failure: result.failure })
        this.storage
          .set(OUTBOX_PREFIX + entry.id, JSON.stringify({ ...entry, failure: result.failure }))
          .catch(() => {})
      }
    }
  }

  private answer(id: string, result: Result<Sent>): boolean {
    this.waiters.get(id)?.(result)
    return this.waiters.delete(id)
  }

  private stopWaiting(): void {
    for (const id of this.waiters.keys()) this.answer(id, success({ queued: true }))
    if (this.entries.some((entry) => !entry.waiting))
      this.setEntries(this.entries.map((entry) => ({ ...entry, waiting: true })))
  }

  private update(id: string, change: Partial<Entry>): void {
    this.setEntries(
      this.entries.map((entry) => (entry.id === id ? { ...entry, ...change } : entry)),
    )
  }

  private setEntries(entries: Entry[]): void {
    this.entries = entries
    this.events.changed()
  }
}
