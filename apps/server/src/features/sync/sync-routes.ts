import { type Snapshot, SYNC } from '@carpool/contract'
import { parseScopeKey, scopesReadBy, shownState } from '@carpool/domain'
import { readVersions } from '../../engine/scope-store'
import type { Router } from '../../http/router'
import type { Services } from '../../services'

export function syncRoutes(
  router: Router,
  { engine, reader, instance, clock, jobs }: Services,
): void {
  jobs.add('notice-restore', '*/5 * * * * *', () => instance.load(), { everyProcess: true })

  router.signedIn(SYNC, async (held, { actor, userId }) => {
    const { epoch } = instance
    const has = (scope: string, version = 0): boolean =>
      held.epoch === epoch && held.versions[scope] === version

    // A group that the device has already need not be loaded at all.
    const listed = await engine.read(actor, (world) => scopesReadBy(world, userId))
    const stored = await readVersions(reader, listed)
    const scopes = await engine.read(actor, (world, versionOf): Snapshot['scopes'] => {
      const keys = scopesReadBy(world, userId)
      const wanted = keys.filter((key) => !has(key, stored.get(key)))
      const groups = wanted.map(parseScopeKey).filter(({ kind }) => kind === 'group')
      world.need(
        'group',
        groups.map(({ id }) => id),
      )
      return keys.map((scope) =>
        wanted.includes(scope)
          ? {
              scope,
              state: shownState(scope, world.state(scope), userId),
              version: versionOf(scope),
            }
          : { scope, version: stored.get(scope) ?? 0 },
      )
    })
    return { epoch, now: clock.now(), scopes }
  })
}
