import { setImmediate } from 'node:timers/promises'
import { type Context, NotAtHand, type ScopeKey, World } from '@carpool/domain'
import type { Db } from '../db/schema'
import type { ScopeCache } from './scope-cache'
import { loadScopes, readVersions, type Scope } from './scope-store'

/** The scopes that one read, or one batch of commands, has looked at. */
export class WorkingSet {
  private readonly seen = new Map<ScopeKey, Scope>()
  /** The scopes as the batch's commands so far have left them. */
  readonly written = new Map<ScopeKey, Scope>()
  private readonly passedThrough = new Set<ScopeKey>()

  constructor(private readonly cache: ScopeCache) {}

  scope(key: ScopeKey): Scope | undefined {
    const known = this.written.get(key) ?? this.seen.get(key)
    if (known) return known
    const cached = this.cache.get(key)
    if (cached) this.seen.set(key, cached)
    return cached
  }

  /** Runs a pure rule, from the start again each time that it needs more scopes loaded. */
  async run<Result>(
    db: Db,
    context: Context,
    { rule, passing = false }: { rule(world: World): Result; passing?: boolean },
  ): Promise<{ world: World; result: Result }> {
    for (;;) {
      const world = new World((key) => this.scope(key)?.state, context)
      try {
        const result = rule(world)
        const awaited = world.awaited()
        if (awaited.length > 0) await this.load(db, awaited, passing)
        world.finish()
        return { world, result }
      } catch (error) {
        if (!(error instanceof NotAtHand)) throw error
        await this.load(db, error.scopes, passing)
      }
    }
  }

  /** For after the commit. */
  cacheWritten(): void {
    for (const [key, scope] of this.written)
      if (!this.passedThrough.has(key)) this.cache.keep(key, scope)
  }

  versionsSeen(): [ScopeKey, number][] {
    return [...this.seen].map(([key, { version }]) => [key, version])
  }

  /** Whether all that was seen is still so. If not, the stale part is forgotten for another try. */
  async isCurrent(db: Db, lock = false): Promise<boolean> {
    const versions = await readVersions(db, [...this.seen.keys()], lock)
    const stale = [...this.seen].filter(
      ([key, { version }]) => version !== (versions.get(key) ?? 0),
    )
    for (const [key] of stale) {
      this.seen.delete(key)
      if (this.cache.get(key)?.version !== versions.get(key)) this.cache.drop(key)
    }
    return stale.length === 0
  }

  private async load(db: Db, keys: ScopeKey[], passing: boolean): Promise<void> {
    for (const [key, scope] of await loadScopes(db, keys)) {
      this.seen.set(key, scope)
      if (passing) this.passedThrough.add(key)
      else this.cache.keep(key, scope)
    }
    // Nobody is waiting for a sweep, so live positions go first.
    if (passing) await setImmediate()
  }
}
