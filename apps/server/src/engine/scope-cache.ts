import { applyChanges, rowsOf, type ScopeKey } from '@carpool/domain'
import { LRUCache } from 'lru-cache'
import type { CommittedUpdate } from '../realtime/bus'
import type { Scope } from './scope-store'

/** Roughly what each takes on the heap. */
const BYTES = { scope: 2000, occurrence: 4400, smallRow: 450 }

function bytesOf({ state }: Scope): number {
  const count = (rows?: Record<string, unknown>): number => (rows ? rowsOf(rows).length : 0)
  const small = count(state.notifications) + count(state.bookings) + count(state.messages)
  return BYTES.scope + count(state.occurrences) * BYTES.occurrence + small * BYTES.smallRow
}

/** Recently used scopes. Nothing trusts one without checking its version against the database. */
export class ScopeCache {
  private readonly scopes: LRUCache<ScopeKey, Scope>

  constructor(megabytes: number) {
    this.scopes = new LRUCache({ maxSize: megabytes * 2 ** 20, sizeCalculation: bytesOf })
  }

  get(key: ScopeKey): Scope | undefined {
    return this.scopes.get(key)
  }

  keep(key: ScopeKey, scope: Scope): void {
    if (scope.version > (this.scopes.peek(key)?.version ?? 0)) this.scopes.set(key, scope)
  }

  drop(key: ScopeKey): void {
    this.scopes.delete(key)
  }

  /** Follows another process's commit, which saves loading the scope again. */
  follow({ scope: key, version, changes }: CommittedUpdate): void {
    const scope = this.scopes.peek(key)
    if (scope?.version !== version - 1) return
    this.scopes.set(key, { version, state: applyChanges(scope.state, changes) })
  }
}
