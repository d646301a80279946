import { randomUUID } from 'node:crypto'
import { setImmediate } from 'node:timers/promises'
import {
  type Actor,
  type Context,
  type Done,
  isRefusal,
  type Refusal,
  react,
  type ScopeKey,
  type ServerServices,
  type World,
} from '@carpool/domain'
import type { Clock } from '../clock'
import type { Database } from '../db/database'
import type { Db } from '../db/schema'
import { TIME_SLICE_MS } from '../jobs/pauses'
import type { Bus } from '../realtime/bus'
import { Batch, type Committed, type Outcome, type Write, type WriteHook } from './batch'
import type { ScopeCache } from './scope-cache'
import { readVersions } from './scope-store'
import { WorkingSet } from './working-set'

const MAX_BATCH_SIZE = 64
/** A lone write is tried again after a deadlock, or after losing a race to make a scope. */
const MAX_ATTEMPTS = 3

export const JOB: Actor = { kind: 'job' }

/** A read's result, with the version of each scope that it came from. */
export interface Reading<Result> {
  result: Result
  versions: [ScopeKey, number][]
}

export function isStill({ versions }: Reading<unknown>, stored: Map<string, number>): boolean {
  return versions.every(([key, version]) => version === (stored.get(key) ?? 0))
}

interface Queued extends Write {
  finish(outcome: Outcome): void
}

/**
 * The one gate to the domain's tables. Writes that arrive while a transaction goes to disk are
 * decided meanwhile and share the next, so a busy server never stands waiting.
 */
export class Engine {
  readonly hooks: WriteHook[] = []
  private readonly queue: Queued[] = []
  private draining: Promise<void> | undefined
  private isCommitting = false
  private wake = (): void => {}

  constructor(
    private readonly database: Database,
    private readonly reader: Db,
    private readonly cache: ScopeCache,
    private readonly bus: Bus,
    private readonly clock: Clock,
    private readonly server: ServerServices,
  ) {
    bus.on('commit', ({ updates }) => {
      for (const update of updates) this.cache.follow(update)
    })
  }

  /** Runs a pure read on scopes that were all current at one moment. */
  async read<Result>(
    actor: Actor,
    rule: (world: World, versionOf: (key: ScopeKey) => number) => Result,
  ): Promise<Result> {
    return (await this.reading(actor, rule)).result
  }

  /** A read that can later be checked with `isStill`, without loading its scopes again. */
  async reading<Result>(
    actor: Actor,
    rule: (world: World, versionOf: (key: ScopeKey) => number) => Result,
  ): Promise<Reading<Result>> {
    const scopes = new WorkingSet(this.cache)
    const context = this.contextOf({ actor, commandId: '' })
    const versionOf = (key: ScopeKey): number => scopes.scope(key)?.version ?? 0
    for (;;) {
      const ran = await scopes
        .run(this.reader, context, { rule: (world) => rule(world, versionOf) })
        .catch((error: Error) => error)
      if (!(await scopes.isCurrent(this.reader))) continue
      if (ran instanceof Error) throw ran
      return { result: ran.result, versions: scopes.versionsSeen() }
    }
  }

  /** The stored version of each scope that these came from. */
  versionsFor(readings: Reading<unknown>[]): Promise<Map<string, number>> {
    const keys = readings.flatMap(({ versions }) => versions.map(([key]) => key))
    return readVersions(this.reader, [...new Set(keys)])
  }

  async write(write: Write): Promise<Committed | Refusal> {
    const outcome = await new Promise<Outcome>((finish) => {
      this.queue.push({ ...write, finish })
      this.draining ??= this.drain()
      this.wake()
    })
    if (outcome instanceof Error) throw outcome
    return outcome
  }

  /** A write that no device will send again: a job's, or one made while answering a request. */
  perform(
    actor: Actor,
    // biome-ignore lint/suspicious/noConfusingVoidType: most rules have nothing to answer
    rule: (world: World) => Done | Refusal | void,
    alongside?: Write['alongside'],
    { passing }: Pick<Write, 'passing'> = {},
  ): Promise<Committed | Refusal> {
    const withReactions = (world: World): Done | Refusal => {
      const outcome = rule(world) ?? {}
      if (!isRefusal(outcome)) react(world)
      return outcome
    }
    return this.write({
      actor,
      commandId: randomUUID(),
      receipt: false,
      rule: withReactions,
      alongside,
      passing,
    })
  }

  async idle(): Promise<void> {
    await this.draining
  }

  private async drain(): Promise<void> {
    while (this.queue.length > 0 || this.isCommitting) {
      const batch = this.newBatch()
      const members = await this.gather(batch)
      if (members.length === 0) continue
      this.isCommitting = true
      this.commit(batch, members).finally(() => {
        this.isCommitting = false
        this.wake()
      })
    }
    this.draining = undefined
  }

  /** Decides the writes that come, until the database is free to take them. */
  private async gather(batch: Batch): Promise<Queued[]> {
    const members: Queued[] = []
    const hasNext = (): boolean => this.queue.length > 0 && members.length < MAX_BATCH_SIZE
    do {
      if (!hasNext()) await this.nextEvent()
      await setImmediate()
      const sliceEnd = performance.now() + TIME_SLICE_MS
      while (hasNext() && performance.now() < sliceEnd) {
        const next = this.queue.shift() as Queued
        members.push(next)
        await batch.decide(this.reader, next)
      }
    } while (this.isCommitting)
    return members
  }

  /** Waits for a write to come, or for a commit to end. */
  private nextEvent(): Promise<void> {
    return new Promise((resolve) => {
      this.wake = resolve
    })
  }

  private async commit(batch: Batch, members: Queued[], attempt = 1): Promise<void> {
    const fault = await this.store(batch).catch((error: Error) => error)
    if (!fault) return this.announce(batch.finish(), members)
    if (attempt === MAX_ATTEMPTS) return members[0]?.finish(fault)
    // One write's failure must not be another's.
    for (const member of members) {
      const alone = this.newBatch()
      await alone.decide(this.reader, member)
      await this.commit(alone, [member], members.length > 1 ? 1 : attempt + 1)
    }
  }

  private store(batch: Batch): Promise<void> {
    const { db, pool } = this.database
    return db
      .transaction()
      .execute((trx) =>
        batch.store(
          { trx, reader: pool ? trx : this.reader, lock: pool !== undefined },
          this.hooks,
        ),
      )
  }

  private announce(outcomes: Outcome[], members: Queued[]): void {
    outcomes.forEach((outcome, index) => {
      const { commandId, finish } = members[index] as Queued
      if ('updates' in outcome && outcome.updates?.length)
        this.bus.publish('commit', { commandId, updates: outcome.updates })
      finish(outcome)
    })
  }

  private newBatch(): Batch {
    return new Batch(this.cache, (write) => this.contextOf(write))
  }

  private contextOf({ actor, commandId }: Pick<Write, 'actor' | 'commandId'>): Context {
    return { now: this.clock.now(), actor, commandId, server: this.server }
  }
}
