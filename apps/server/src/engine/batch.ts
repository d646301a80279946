import {
  type Actor,
  actorKey,
  type Change,
  type Context,
  changesByScope,
  type Done,
  isRefusal,
  newcomersIn,
  type Refusal,
  readersOf,
  type World,
} from '@carpool/domain'
import type { Db } from '../db/schema'
import { pauses } from '../jobs/pauses'
import type { CommittedUpdate } from '../realtime/bus'
import { writeChanges, writeVersions } from './change-store'
import { findReceipts, type Receipt, saveReceipts } from './receipt-store'
import type { ScopeCache } from './scope-cache'
import { WorkingSet } from './working-set'

export interface Write {
  actor: Actor
  commandId: string
  /** Whether to remember the id, so that sending it again does nothing twice. */
  receipt: boolean
  /** A sweep's write. What it loads stays out of the cache, where it would push out what is in use. */
  passing?: boolean
  rule(world: World): Done | Refusal
  /** Stores something outside the domain's tables, in the same transaction. */
  alongside?(trx: Db, world: World): Promise<void>
}

export interface Committed extends Done {
  /** Null if the command had been carried out before. */
  updates: CommittedUpdate[] | null
}

export type Outcome = Committed | Refusal | Error

/** Stores more about every command's changes, in the same transaction. */
export type WriteHook = (trx: Db, world: World) => Promise<void>

interface Step {
  write: Write
  outcome: Outcome
  effect?: { world: World; changes: Change[]; updates: CommittedUpdate[] }
}

export interface Transaction {
  trx: Db
  /** Sees what `trx` sees, until that writes. */
  reader: Db
  /** Whether what was read needs locking. A SQLite transaction locks everything. */
  lock: boolean
}

const keyOf = ({ actor, commandId }: Write): Pick<Receipt, 'actor' | 'commandId'> => ({
  actor: actorKey(actor),
  commandId,
})

function updatesOf(scopes: WorkingSet, world: World, changes: Change[]): CommittedUpdate[] {
  return [...changesByScope(changes)].map(([scope, rowChanges]) => {
    const before = world.stateBefore(scope)
    const state = world.state(scope)
    const version = (scopes.scope(scope)?.version ?? 0) + 1
    const readers = readersOf(scope, state)
    const formerReaders = readersOf(scope, before).filter((userId) => !readers.includes(userId))
    const newcomers = newcomersIn(scope, state)
    const formerNewcomers = newcomersIn(scope, before)
    return {
      scope,
      version,
      changes: rowChanges,
      readers,
      formerReaders,
      newcomers,
      formerNewcomers,
    }
  })
}

/** Writes that share a transaction, and come out as if each had run alone and in order. */
export class Batch {
  private readonly steps: Step[] = []
  private readonly scopes: WorkingSet
  private storedReceipts: Receipt[] = []
  private freshReceipts: Receipt[] = []

  constructor(
    cache: ScopeCache,
    private readonly contextOf: (write: Write) => Context,
  ) {
    this.scopes = new WorkingSet(cache)
  }

  /** Runs a rule in memory, on top of those before it. Nothing is locked or stored yet. */
  async decide(reader: Db, write: Write): Promise<void> {
    const step = await this.stepOf(reader, write).catch((outcome: Error) => ({ write, outcome }))
    this.steps.push(step)
  }

  /** Stores what was decided, after deciding it again if what it rests on has changed since. */
  async store(transaction: Transaction, hooks: WriteHook[]): Promise<void> {
    const { trx, reader } = transaction
    const pause = pauses()
    // The check locks what was read, so a second try cannot be overtaken on the same scopes.
    while (!(await this.stillHolds(transaction))) {
      this.scopes.written.clear()
      this.freshReceipts = []
      for (const { write } of this.steps.splice(0)) {
        await this.decide(reader, write)
        await pause()
      }
    }

    await writeVersions(
      trx,
      this.steps.flatMap(({ effect }) => effect?.updates ?? []),
    )
    for (const { write, effect } of this.steps) {
      if (!effect) continue
      await pause()
      await writeChanges(trx, effect.changes, effect.world.purges)
      await write.alongside?.(trx, effect.world)
      for (const hook of hooks) await hook(trx, effect.world)
    }
    await saveReceipts(trx, this.freshReceipts)
  }

  /** For after the commit. It answers with each write's outcome. */
  finish(): Outcome[] {
    this.scopes.cacheWritten()
    return this.steps.map(({ outcome }) => outcome)
  }

  private async stillHolds({ trx, reader, lock }: Transaction): Promise<boolean> {
    const isCurrent = await this.scopes.isCurrent(trx, lock)
    const known = this.storedReceipts.length
    const keys = this.steps.flatMap(({ write }) => (write.receipt ? [keyOf(write)] : []))
    this.storedReceipts = await findReceipts(reader, keys)
    return isCurrent && this.storedReceipts.length === known
  }

  private async stepOf(reader: Db, write: Write): Promise<Step> {
    const key = keyOf(write)
    const receipt = [...this.storedReceipts, ...this.freshReceipts].find(
      (it) => it.commandId === key.commandId && it.actor === key.actor,
    )
    if (receipt) return { write, outcome: { id: receipt.resultId ?? undefined, updates: null } }

    const { world, result } = await this.scopes.run(reader, this.contextOf(write), write)
    if (isRefusal(result)) return { write, outcome: result }
    const changes = world.changes()
    const updates = updatesOf(this.scopes, world, changes)
    for (const { scope, version } of updates)
      this.scopes.written.set(scope, { version, state: world.state(scope) })
    if (write.receipt)
      this.freshReceipts.push({ ...key, resultId: result.id ?? null, createdAt: world.now })
    return { write, outcome: { id: result.id, updates }, effect: { world, changes, updates } }
  }
}
