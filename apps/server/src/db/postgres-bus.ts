import { randomUUID } from 'node:crypto'
import { setTimeout as sleep } from 'node:timers/promises'
import type { Pool, PoolClient } from 'pg'
import { Bus, type BusEvents, type BusTopic } from '../realtime/bus'

const CHANNEL = 'carpool'
const BATCH_MS = 10
const RECONNECT_MS = 1000
/** A listener sends nothing, so it would never learn that a failover or a router had cut it off. */
const PING = { text: 'select 1', query_timeout: 4000 }
/** NOTIFY carries under 8,000 bytes, so a batch travels in pieces. */
const PIECE_LENGTH = 7800

/** A bus over LISTEN and NOTIFY. Events are never stored, and are sent in batches after commit. */
export class PostgresBus extends Bus {
  private readonly sender = randomUUID()
  private readonly pieces = new Map<string, string[]>()
  private outgoing: [BusTopic, unknown][] = []
  private flushing: Promise<void> | undefined
  private listener: PoolClient | undefined
  private pings: NodeJS.Timeout | undefined
  private closed = false

  constructor(
    private readonly pool: Pool,
    onError: (error: unknown) => void,
  ) {
    super(onError)
  }

  override async listen(): Promise<void> {
    const client = await this.pool.connect()
    await client.query(`listen ${CHANNEL}`).catch((error) => {
      client.release(true)
      throw error
    })
    if (this.closed) return client.release(true)
    this.listener = client
    client.on('notification', ({ payload = '' }) => this.receive(payload))
    const lost = (): unknown => client === this.listener && this.reconnect()
    client.once('error', lost)
    this.pings = setInterval(() => client.query(PING).catch(lost), PING.query_timeout)
  }

  override publishElsewhere<Topic extends BusTopic>(topic: Topic, event: BusEvents[Topic]): void {
    this.outgoing.push([topic, event])
    this.flushing ??= this.flush()
  }

  override async close(): Promise<void> {
    this.closed = true
    await this.flushing
    this.stopListening()
  }

  private stopListening(): void {
    clearInterval(this.pings)
    this.listener?.release(true)
    this.listener = undefined
  }

  private async reconnect(): Promise<void> {
    this.stopListening()
    this.pieces.clear()
    while (!this.closed && !this.listener) {
      await sleep(RECONNECT_MS)
      await this.listen().catch(() => {})
    }
    if (!this.closed) this.deliver('gap', {})
  }

  private async flush(): Promise<void> {
    while (this.outgoing.length > 0) {
      await sleep(BATCH_MS)
      const text = Buffer.from(JSON.stringify(this.outgoing)).toString('base64')
      this.outgoing = []
      const count = Math.ceil(text.length / PIECE_LENGTH)
      const payloads = Array.from({ length: count }, (_, index) => {
        const piece = text.slice(index * PIECE_LENGTH, (index + 1) * PIECE_LENGTH)
        return `${this.sender} ${count - index - 1} ${piece}`
      })
      // A batch that is lost is made good by the next heartbeat or fix.
      await this.pool
        .query('select pg_notify($1, payload) from unnest($2::text[]) as payload', [
          CHANNEL,
          payloads,
        ])
        .catch(this.onError)
    }
    this.flushing = undefined
  }

  private receive(payload: string): void {
    const [sender = '', remaining, piece = ''] = payload.split(' ')
    if (sender === this.sender) return
    const pieces = [...(this.pieces.get(sender) ?? []), piece]
    if (remaining !== '0') return void this.pieces.set(sender, pieces)
    this.pieces.delete(sender)
    const events: [BusTopic, unknown][] = JSON.parse(
      Buffer.from(pieces.join(''), 'base64').toString(),
    )
    for (const [topic, event] of events) this.deliver(topic, event)
  }
}
