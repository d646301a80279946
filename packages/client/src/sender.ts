import { type CommandName, commandNamed, type Done, MINUTE_MS } from '@carpool/domain'
import type { StoreApi } from 'zustand/vanilla'
import type { Outbox, Sent } from './outbox'
import { type Intent, predict } from './predict'
import { failed, type Result, refusedWith, success, troubleIn, UNREACHABLE } from './result'
import type { ClientState } from './state'

/** The app sends these by itself. Nobody waits for them, and their failure costs nothing. */
export const TIDYING: CommandName[] = ['readChat', 'readAlerts', 'seeChange']

/** After this long, the same tap is a new wish and not another try. */
const RETRY_WITHIN_MS = 10 * MINUTE_MS

/** Gives a command to the outbox or, if it may not queue, straight to the server. */
export class Sender {
  /** The last tap, until it has an answer. Tapping again reuses its id, and so cannot do it twice. */
  private unanswered: { tap: string; id: string; triedAt: number } | undefined

  constructor(
    private readonly store: StoreApi<ClientState>,
    private readonly outbox: Outbox,
    private readonly deliver: (intent: Intent) => Promise<Result<Done>>,
  ) {}

  async send(intent: Intent): Promise<Result<Sent>> {
    if (commandNamed(intent.name).offline === 'queue') return this.queue(intent)
    const count = (by: number): void =>
      this.store.setState(({ asking }) => ({ asking: asking + by }))
    count(1)
    return this.ask(intent).finally(() => count(-1))
  }

  private async queue(intent: Intent): Promise<Result<Sent>> {
    const { scopes, account } = this.store.getState()
    const { refusal, id } = predict(scopes, account?.id ?? '', intent)
    if (refusal) return refusedWith(refusal)
    if (!TIDYING.includes(intent.name)) this.unanswered = undefined
    const result = await this.outbox.add(intent)
    return result.ok ? success({ id, ...result.value }) : result
  }

  private async ask(intent: Intent): Promise<Result<Done>> {
    // It must not overtake what was asked before it.
    await this.outbox.flush()
    if (this.outbox.pending.length > 0) return failed(this.store.getState().trouble ?? UNREACHABLE)
    const tap = JSON.stringify([intent.name, intent.input])
    const last = this.unanswered
    const isRetry = last?.tap === tap && intent.createdAt - last.triedAt < RETRY_WITHIN_MS
    const { id } = isRetry ? last : intent
    this.unanswered = { tap, id, triedAt: intent.createdAt }
    const result = await this.deliver({ ...intent, id })
    if (!troubleIn(result) && this.unanswered?.id === id) this.unanswered = undefined
    return result
  }
}
