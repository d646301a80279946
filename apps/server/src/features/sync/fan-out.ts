import { CLOSE } from '@carpool/contract'
import type { Router } from '../../http/router'
import { withUpdates } from '../../realtime/shown-update'
import type { Services } from '../../services'

/** Passes what any process commits to the sockets of this one. */
export function fanOut(_router: Router, { bus, hub }: Services): void {
  bus.on('commit', async ({ commandId, updates }) => {
    const frameFor = withUpdates({ type: 'changes', commandId }, updates)
    for (const userId of new Set(updates.flatMap(({ readers }) => readers)))
      if (hub.has(userId)) hub.broadcast([userId], ...frameFor(userId))

    const formerReaders = new Set(updates.flatMap((update) => update.formerReaders))
    await Promise.all(
      [...formerReaders].flatMap((userId) => [...hub.of(userId)].map((it) => it.beat())),
    )
  })

  bus.on('signedOut', ({ userId, deviceIds }) => {
    for (const connection of hub.of(userId)) {
      if (deviceIds.includes(connection.deviceId)) hub.close(connection, CLOSE.signedOut)
    }
  })

  bus.on('gap', async () => {
    for (const connection of hub.all()) await connection.beat()
  })
}
