import { type FixReport, LINKS, SERVER_INFO } from '@carpool/contract'
import {
  type CommandInput,
  type CommandName,
  commandNamed,
  DEAD_LINK,
  GUEST_COMMANDS,
  type GuestPage,
  hashLinkToken,
  type LivePosition,
  type ScopeState,
  scopeKey,
} from '@carpool/domain'
import { createStore } from 'zustand/vanilla'
import { type Call, caller } from './api'
import { CarpoolClient } from './client'
import { type Host, removeAll, type Storage } from './host'
import { Outbox, type Sent } from './outbox'
import { type Intent, replay } from './predict'
import { type Failure, failed, type Result, refusedWith, success, UNREACHABLE } from './result'
import type { RideSheet } from './ride-sheets'
import { Sender } from './sender'

const POLL_MS = 3000

export interface Visit {
  /** The last that the link showed. */
  page?: GuestPage
  /** Why it shows no more. */
  ended?: Failure
}

/** Someone may be signed in on the same browser, so a link keeps to keys of its own. */
function partOf(storage: Storage, prefix: string): Storage {
  return {
    get: (key) => storage.get(prefix + key),
    set: (key, value) => storage.set(prefix + key, value),
    remove: (key) => storage.remove(prefix + key),
    keys: async () =>
      (await storage.keys()).flatMap((key) =>
        key.startsWith(prefix) ? [key.slice(prefix.length)] : [],
      ),
  }
}

/**
 * The client of a page that was opened by a ride link. Screens use it as they do the signed-in
 * one, and marks queue alike, but it polls for its one ride and stores none of it.
 */
export class GuestClient extends CarpoolClient {
  readonly visit = createStore<Visit>(() => ({}))
  private readonly outbox: Outbox
  private readonly sender: Sender
  private readonly anonymous: Call
  private position: LivePosition | null = null
  private timer: ReturnType<typeof setInterval> | undefined
  private reads = { begun: 0, shown: 0 }

  constructor(
    host: Host,
    private readonly token: string,
  ) {
    super({ ...host, storage: partOf(host.storage, `link:${hashLinkToken(token)}:`) })
    this.anonymous = async (endpoint, input) =>
      this.noteTrouble(await caller(host, null)(endpoint, input))
    const deliver = (intent: Intent): Promise<Result<Sent>> => this.deliver(intent)
    this.outbox = new Outbox(this.host.storage, host.patienceMs, deliver, {
      changed: () => this.publish(),
      beforeForgetting: async () => {},
    })
    this.sender = new Sender(this.store, this.outbox, deliver)
  }

  override readonly call: Call = async (endpoint, input) =>
    endpoint.path === SERVER_INFO.path ? this.anonymous(endpoint, input) : refusedWith(DEAD_LINK)

  override async start(): Promise<void> {
    await this.outbox.load()
    this.timer = setInterval(() => void this.resume(), POLL_MS)
    await this.resume()
    this.store.setState({ phase: 'signed_out' })
  }

  override async resume(): Promise<void> {
    if (this.visit.getState().ended) return
    await this.outbox.flush()
    await this.read()
  }

  override wentOffline(): void {
    this.store.setState({ connection: 'offline' })
  }

  override async stop(): Promise<void> {
    clearInterval(this.timer)
    this.outbox.stop()
  }

  override async send<Name extends CommandName>(
    name: Name,
    sent: CommandInput<Name>,
  ): Promise<Result<Sent>> {
    const input = commandNamed(name).input.parse(sent)
    return this.sender.send({ id: this.host.randomId(), name, input, createdAt: this.now() })
  }

  override discard(commandId: string): Promise<void> {
    return this.outbox.discard(commandId)
  }

  override async rideSheet(): Promise<Result<RideSheet>> {
    const { page } = this.visit.getState()
    return page ? success(page.sheet) : failed(UNREACHABLE)
  }

  override reportFix({ fix, sentAt }: FixReport): Promise<Result<unknown>> {
    return this.anonymous(LINKS.report, { token: this.token, fix, sentAt })
  }

  private async deliver({ id: commandId, input, ...intent }: Intent): Promise<Result<Sent>> {
    const name = GUEST_COMMANDS.find((it) => it === intent.name)
    if (!name) return refusedWith(DEAD_LINK)
    const result = await this.anonymous(LINKS.command, {
      token: this.token,
      commandId,
      name,
      input,
    })
    if (!result.ok) return result
    return (await this.read()) ? success({}) : failed(UNREACHABLE)
  }

  /** False if the server could not be asked. */
  private async read(): Promise<boolean> {
    const turn = ++this.reads.begun
    const result = await this.anonymous(LINKS.open, { token: this.token })
    if (turn < this.reads.shown) return true
    if (!result.ok && result.failure.kind !== 'refused') {
      this.wentOffline()
      return false
    }
    this.reads.shown = turn
    if (result.ok) {
      const { page, position, now } = result.value
      this.position = position
      this.setClock(now)
      this.visit.setState({ page })
    } else {
      clearInterval(this.timer)
      this.visit.setState({ ended: result.failure })
      await removeAll(this.host.storage, () => true)
    }
    this.store.setState({ connection: 'live' })
    this.publish()
    return true
  }

  private publish(): void {
    const { page, ended } = this.visit.getState()
    if (!page || ended) return void this.store.setState({ scopes: {}, positions: {}, outbox: [] })
    const { group, guestId, guestName } = page
    const confirmed = { [scopeKey('group', group.id)]: group as ScopeState }
    const rideId = Object.values(group.occurrences)[0]?.rides[0]?.id ?? ''
    this.store.setState({
      account: { id: guestId, displayName: guestName, email: '' },
      scopes: replay(confirmed, guestId, this.outbox.pending),
      outbox: this.outbox.entries,
      positions: this.position ? { [rideId]: this.position } : {},
    })
  }
}
