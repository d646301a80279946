import type { ScopeUpdate } from '@carpool/contract'
import { shownChanges } from '@carpool/domain'
import type { CommittedUpdate } from './bus'

/** Readers of one update who have the same audience are shown the same. */
export type Audience = 'member' | 'newcomer' | 'changed'

export function audienceOf(update: CommittedUpdate, userId: string): Audience {
  const isNewcomer = update.newcomers.includes(userId)
  if (isNewcomer !== update.formerNewcomers.includes(userId)) return 'changed'
  return isNewcomer ? 'newcomer' : 'member'
}

/** An update as a device may see it. The version moves on even if only secrets changed. */
export function shownUpdate(
  { scope, version, changes }: CommittedUpdate,
  audience: Audience,
): ScopeUpdate {
  return {
    scope,
    version,
    changes: audience === 'changed' ? null : shownChanges(changes, audience === 'newcomer'),
  }
}
