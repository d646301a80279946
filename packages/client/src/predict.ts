import {
  applyChanges,
  type CommandName,
  changesByScope,
  commandNamed,
  type Done,
  isRefusal,
  NotAtHand,
  type Refusal,
  World,
} from '@carpool/domain'
import type { Scopes } from './replica'

export interface Intent {
  id: string
  name: CommandName
  input: Record<string, unknown>
  createdAt: number
}

export function deviceWorld(scopes: Scopes, userId: string, now: number, commandId = ''): World {
  return new World((key) => scopes[key], { now, commandId, actor: { kind: 'user', userId } })
}

/** Undefined if the rule needs something that only the server has. */
export function ifAtHand<Result>(rule: () => Result): Result | undefined {
  try {
    return rule()
  } catch (error) {
    if (error instanceof NotAtHand) return undefined
    throw error
  }
}

/** Runs a command on the device's own scopes, with the very rule that the server will run. */
export function predict(
  scopes: Scopes,
  userId: string,
  intent: Intent,
): Done & { scopes: Scopes; refusal?: Refusal } {
  const world = deviceWorld(scopes, userId, intent.createdAt, intent.id)
  const outcome = ifAtHand(() => commandNamed(intent.name).run(world, intent.input))
  if (!outcome) return { scopes }
  if (isRefusal(outcome)) return { scopes, refusal: outcome }
  const next = { ...scopes }
  for (const [key, changes] of changesByScope(world.changes()))
    next[key] = applyChanges(world.stateBefore(key), changes)
  return { scopes: next, id: outcome.id }
}

/** The confirmed state with the pending commands replayed over it. */
export function replay(confirmed: Scopes, userId: string, pending: Intent[]): Scopes {
  return pending.reduce((scopes, intent) => {
    try {
      return predict(scopes, userId, intent).scopes
    } catch {
      // A snapshot can hold a command whose reply was lost. Adding its rows again then fails.
      return scopes
    }
  }, confirmed)
}
