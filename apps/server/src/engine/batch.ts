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
import type { CommittedUpdate } from '../realtime/bus'
import { writeChanges, writeVersions } from './change-store'
import { findReceipts, type Receipt, saveReceipts } from './receipt-store'
import type { WorkingSet } from './working-set'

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

export interface BatchTools {
  trx: Db
  scopes: WorkingSet
  lock: boolean
  contextOf(write: Write): Context
  hooks: WriteHook[]
  pause(): Promise<void> | undefined
}

function advance(scopes: WorkingSet, world: World, changes: Change[]): CommittedUpdate[] {
  return [...changesByScope(changes)].map(([scope, rowChanges]) => {
    const before = world.stateBefore(scope)
    const state = world.state(scope)
    const version = (scopes.scope(scope)?.version ?? 0) + 1
    scopes.written.set(scope, { version, state })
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

/** Runs each rule in memory, on top of those before it. Nothing is stored yet. */
async function decide(
  writes: Write[],
  tools: BatchTools,
): Promise<{ steps: Step[]; fresh: Receipt[] }> {
  const keyOf = ({ actor, commandId }: Write): Pick<Receipt, 'actor' | 'commandId'> => ({
    actor: actorKey(actor),
    commandId,
  })
  const stored = await findReceipts(tools.trx, writes.filter((write) => write.receipt).map(keyOf))
  const fresh: Receipt[] = []
  const steps: Step[] = []

  for (const write of writes) {
    const key = keyOf(write)
    const receipt = [...stored, ...fresh].find(
      (it) => it.commandId === key.commandId && it.actor === key.actor,
    )
    if (receipt) {
      steps.push({ write, outcome: { id: receipt.resultId ?? undefined, updates: null } })
      continue
    }
    const ran = await tools.scopes
      .run(tools.contextOf(write), write.rule, write.passing)
      .catch((error: Error) => error)
    if (ran instanceof Error) steps.push({ write, outcome: ran })
    else if (isRefusal(ran.result)) steps.push({ write, outcome: ran.result })
    else {
      const { world, result } = ran
      const changes = world.changes()
      const updates = advance(tools.scopes, world, changes)
      steps.push({
        write,
        outcome: { id: result.id, updates },
        effect: { world, changes, updates },
      })
      if (write.receipt) fresh.push({ ...key, resultId: result.id ?? null, createdAt: world.now })
    }
    await tools.pause()
  }
  return { steps, fresh }
}

/** Carries out writes in one transaction, as if each had run alone and in order. */
export async function runBatch(writes: Write[], tools: BatchTools): Promise<Outcome[]> {
  const { trx, scopes, lock, hooks } = tools
  let decided = await decide(writes, tools)
  // The check locks what was read, so a second try cannot be overtaken on the same scopes.
  while (!(await scopes.isCurrent(lock))) decided = await decide(writes, tools)

  await writeVersions(
    trx,
    decided.steps.flatMap(({ effect }) => effect?.updates ?? []),
  )
  for (const { write, effect } of decided.steps) {
    if (!effect) continue
    await writeChanges(trx, effect.changes, effect.world.purges)
    await write.alongside?.(trx, effect.world)
    for (const hook of hooks) await hook(trx, effect.world)
    await tools.pause()
  }
  await saveReceipts(trx, decided.fresh)
  return decided.steps.map((step) => step.outcome)
}
