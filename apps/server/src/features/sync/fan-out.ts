import { CLOSE } from '@carpool/contract'
import type { Router } from '../../http/router'
import { type Audience, audienceOf, shownUpdate } from '../../realtime/shown-update'
import type { Services } from '../../services'

const COMMA = Buffer.from(',')
const TAIL = Buffer.from(']}')

/** Passes what any process commits to the sockets of this one. */
export function fanOut(_router: Router, { bus, hub }: Services): void {
  bus.on('commit', async ({ commandId, updates }) => {
    const byReader = new Map<string, Buffer[]>()
    const head = Buffer.from(
      `{"type":"changes","commandId":${JSON.stringify(commandId)},"updates":[`,
    )
    for (const update of updates) {
      const texts: Partial<Record<Audience, Buffer>> = {}
      for (const userId of update.readers.filter((it) => hub.has(it))) {
        const audience = audienceOf(update, userId)
        texts[audience] ??= Buffer.from(JSON.stringify(shownUpdate(update, audience)))
        const earlier = byReader.get(userId)
        if (earlier) earlier.push(COMMA, texts[audience])
        else byReader.set(userId, [head, texts[audience]])
      }
    }
    for (const [userId, parts] of byReader) hub.broadcast([userId], ...parts, TAIL)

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
