import type { ScopeUpdate } from '@carpool/contract'
import { shownChanges } from '@carpool/domain'
import type { CommittedUpdate } from './bus'

/** Readers of one update who have the same audience are shown the same. */
type Audience = 'member' | 'newcomer' | 'changed'

const [COMMA, CLOSE] = [Buffer.from(','), Buffer.from(']}')]

const texts = new WeakMap<CommittedUpdate, Partial<Record<Audience, Buffer>>>()

function audienceOf(update: CommittedUpdate, userId: string): Audience {
  const isNewcomer = update.newcomers.includes(userId)
  if (isNewcomer !== update.formerNewcomers.includes(userId)) return 'changed'
  return isNewcomer ? 'newcomer' : 'member'
}

/** An update as a device may see it. The version moves on even if only secrets changed. */
function shownUpdate(
  { scope, version, changes }: CommittedUpdate,
  audience: Audience,
): ScopeUpdate {
  return {
    scope,
    version,
    changes: audience === 'changed' ? null : shownChanges(changes, audience === 'newcomer'),
  }
}

function textFor(update: CommittedUpdate, userId: string): Buffer {
  const audience = audienceOf(update, userId)
  const known = texts.get(update) ?? {}
  texts.set(update, known)
  known[audience] ??= Buffer.from(JSON.stringify(shownUpdate(update, audience)))
  return known[audience]
}

/**
 * Writes `{ ...fields, updates }` as JSON, in parts, with the updates that a reader may see. Each is
 * turned into text once, for the sender's answer and for everyone's socket.
 */
export function withUpdates(
  fields: object,
  updates: CommittedUpdate[],
): (userId: string) => Buffer[] {
  const head = Buffer.from(JSON.stringify({ ...fields, updates: [] }).slice(0, -CLOSE.length))
  return (userId) => {
    const parts: Buffer[] = [head]
    for (const update of updates) {
      if (!update.readers.includes(userId)) continue
      if (parts.length > 1) parts.push(COMMA)
      parts.push(textFor(update, userId))
    }
    return [...parts, CLOSE]
  }
}
