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
import { pauses } from '../jobs/pauses'
import type { Bus } from '../realtime/bus'
import { type Committed, type Outcome, runBatch, type Write, type WriteHook } from './batch'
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

interface Queued {
  write: Write
  finish(outcome: Outcome): void
}

/**
 * The one gate to the domain's tables. Writes queue up, and those that arrive together share a
 * transaction, so a busy server waits for the disk once for many.
 */
export class Engine {
  readonly hooks: WriteHook[] = []
  private readonly queue: Queued[] = []
  private draining: Promise<void> | undefined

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
    const scopes = new WorkingSet(this.reader, this.cache)
    const context = this.contextOf({ actor, commandId: '' })
    const versionOf = (key: ScopeKey): number => scopes.scope(key)?.version ?? 0
    for (;;) {
      const ran = await scopes
        .run(context, (world) => rule(world, versionOf))
        .catch((error: Error) => error)
      if (!(await scopes.isCurrent(false))) continue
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
      this.queue.push({ write, finish })
      this.draining ??= this.drain()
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
    do {
      await setImmediate()
      await this.commit(this.queue.splice(0, MAX_BATCH_SIZE))
    } while (this.queue.length > 0)
    this.draining = undefined
  }

  private async commit(batch: Queued[], attempt = 1): Promise<void> {
    const done = await this.transact(batch.map(({ write }) => write)).catch((error: Error) => error)
    if (done instanceof Error) {
      // One write's failure must not be another's.
      if (batch.length > 1) for (const queued of batch) await this.commit([queued])
      else if (attempt < MAX_ATTEMPTS) await this.commit(batch, attempt + 1)
      else batch[0]?.finish(done)
      return
    }
    done.scopes.cacheWritten()
    done.outcomes.forEach((outcome, index) => {
      const { write, finish } = batch[index] as Queued
      if ('updates' in outcome && outcome.updates?.length) {
        this.bus.publish('commit', { commandId: write.commandId, updates: outcome.updates })
      }
      finish(outcome)
    })
  }

  private transact(writes: Write[]): Promise<{ scopes: WorkingSet; outcomes: Outcome[] }> {
    const { db, pool } = this.database
    return db.transaction().execute(async (trx) => {
      const scopes = new WorkingSet(trx, this.cache)
      const contextOf = (write: Write): Context => this.contextOf(write)
      // A SQLite transaction locks everything as it begins.
      const tools = {
        trx,
        scopes,
        lock: pool !== undefined,
        contextOf,
        hooks: this.hooks,
        pause: pauses(),
      }
      return { scopes, outcomes: await runBatch(writes, tools) }
    })
  }

  private contextOf({ actor, commandId }: Pick<Write, 'actor' | 'commandId'>): Context {
    return { now: this.clock.now(), actor, commandId, server: this.server }
  }
}
