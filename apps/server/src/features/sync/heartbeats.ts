import { CLOSE, type ServerFrame, type Versions } from '@carpool/contract'
import { type ScopeKey, scopesReadBy } from '@carpool/domain'
import { isStill, type Reading } from '../../engine/engine'
import { readVersions } from '../../engine/scope-store'
import type { Connection } from '../../realtime/hub'
import type { Services } from '../../services'

function versionsOf(keys: ScopeKey[], stored: Map<string, number>): Versions {
  const versions: Versions = Object.create(null)
  for (const key of keys) versions[key] = stored.get(key) ?? 0
  return versions
}

/** Checks sign-ins and reads versions, for many connections with two queries. */
export class Heartbeats {
  private readonly listed = new WeakMap<Connection, Reading<ScopeKey[]>>()

  constructor(private readonly services: Services) {}

  /** Each connection's heartbeat. One whose sign-in has ended is closed instead. */
  async framesFor(connections: Connection[]): Promise<Map<Connection, string>> {
    const { sessions, hub, reader, instance, clock } = this.services
    const identities = await sessions.identifyAll(connections.map(({ tokenHash }) => tokenHash))
    const keys = connections.flatMap((it) => this.listed.get(it)?.result ?? [])
    const stored = await readVersions(reader, [...new Set(keys)])

    const frames = new Map<Connection, string>()
    for (const connection of connections) {
      if (!identities.has(connection.tokenHash)) {
        hub.close(connection, CLOSE.signedOut)
        continue
      }
      const listed = this.listed.get(connection)
      const versions =
        listed && listed.result.length > 0 && isStill(listed, stored)
          ? versionsOf(listed.result, stored)
          : await this.listAfresh(connection)
      const frame: ServerFrame = {
        type: 'heartbeat',
        epoch: instance.epoch,
        now: clock.now(),
        versions,
      }
      frames.set(connection, JSON.stringify(frame))
    }
    return frames
  }

  private async listAfresh(connection: Connection): Promise<Versions> {
    const { engine, reader } = this.services
    const { userId } = connection
    const listed = await engine.reading({ kind: 'user', userId }, (world) =>
      scopesReadBy(world, userId),
    )
    this.listed.set(connection, listed)
    return versionsOf(listed.result, await readVersions(reader, listed.result))
  }
}
