import { CLOSE } from '@carpool/contract'
import type { Router } from '../../http/router'
import { type Audience, audienceOf, shownUpdate } from '../../realtime/shown-update'
import type { Services } from '../../services'

/** Passes what any process commits to the sockets of this one. */
export function fanOut(_router: Router, { bus, hub }: Services): void {
  bus.on('commit', async ({ commandId, updates }) => {
    const byReader = new Map<string, string[]>()
    for (const update of updates) {
      const texts: Partial<Record<Audience, string>> = {}
      for (const userId of update.readers.filter((it) => hub.has(it))) {
        const audience = audienceOf(update, userId)
        texts[audience] ??= JSON.stringify(shownUpdate(update, audience))
        byReader.set(userId, [...(byReader.get(userId) ?? []), texts[audience]])
      }
    }
    const head = `{"type":"changes","commandId":${JSON.stringify(commandId)},"updates":`
    for (const [userId, parts] of byReader) hub.broadcast([userId], `${head}[${parts.join(',')}]}`)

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
