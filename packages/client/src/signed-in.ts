import { commandEndpoint, type ServerFrame } from '@carpool/contract'
import type { CommandName, Done } from '@carpool/domain'
import type { StoreApi } from 'zustand/vanilla'
import type { Call } from './api'
import type { Host } from './host'
import { LiveSocket } from './live-socket'
import { Outbox, type Sent } from './outbox'
import { type Intent, replay } from './predict'
import { Replica } from './replica'
import { failed, type Result, success, UNREACHABLE } from './result'
import { RideSheets } from './ride-sheets'
import { Sender } from './sender'
import { type ClientState, currentPositions } from './state'

export interface Surroundings {
  host: Host
  store: StoreApi<ClientState>
  call: Call
  token(): Promise<string | null | undefined>
  now(): number
  serverTime(now: number): void
  signedOut(): void
}

/** Everything that runs for as long as one adult is signed in. */
export class SignedIn {
  readonly sheets: RideSheets
  readonly outbox: Outbox
  readonly socket: LiveSocket
  private readonly replica: Replica
  private readonly sender: Sender
  private stopped = false

  constructor(
    private readonly userId: string,
    private readonly around: Surroundings,
  ) {
    const { host, call, store, token, serverTime, signedOut } = around
    const changed = (): void => this.publish()
    this.sheets = new RideSheets(host.storage, call)
    this.replica = new Replica(userId, host.storage, call, {
      serverTime,
      changed: () => {
        changed()
        store.setState({ caughtUp: true })
        this.sheets.prune(this.replica.scopes, around.now()).catch(() => {})
      },
    })
    this.outbox = new Outbox(host.storage, host.patienceMs, (intent) => this.deliver(intent), {
      changed,
      beforeForgetting: () => this.replica.save(),
    })
    this.sender = new Sender(store, this.outbox, (intent) => this.deliver(intent).finally(changed))
    this.socket = new LiveSocket(host, token, {
      signedOut,
      frame: (frame) => this.receive(frame),
      down: () => store.setState({ connection: 'offline' }),
    })
  }

  async load(): Promise<void> {
    await Promise.all([this.replica.load(), this.outbox.load()])
    this.publish()
  }

  /** Catches up: at the start, on coming to the foreground, and when the network returns. */
  async resume(): Promise<void> {
    this.around.store.setState({ caughtUp: false })
    this.socket.connect()
    await Promise.all([this.replica.sync(), this.outbox.flush()])
  }

  send(name: CommandName, input: Record<string, unknown>): Promise<Result<Sent>> {
    const { host, now } = this.around
    return this.sender.send({ id: host.randomId(), name, input, createdAt: now() })
  }

  async stop(): Promise<void> {
    this.stopped = true
    this.socket.stop()
    this.outbox.stop()
    this.sheets.stop()
    const saving = this.replica.save()
    this.replica.stop()
    await saving
  }

  private async deliver({ id, name, input }: Intent): Promise<Result<Done>> {
    const result = await this.around.call(commandEndpoint(name), { ...input, commandId: id })
    if (!result.ok) {
      // A refusal often means that this device is behind.
      if (result.failure.kind === 'refused') void this.replica.sync()
      return result
    }
    const { updates } = result.value
    const confirmed =
      (updates !== null && this.replica.apply(updates)) || (await this.replica.sync())
    return confirmed
      ? success({ id: result.value.id })
      : failed(this.around.store.getState().trouble ?? UNREACHABLE)
  }

  private receive(frame: ServerFrame): void {
    const { store, serverTime } = this.around
    if (frame.type === 'position') {
      store.setState(({ positions }) => ({
        positions: { ...positions, [frame.rideId]: frame.position },
      }))
    } else if (frame.type === 'changes') {
      if (this.replica.apply(frame.updates)) this.outbox.markLanded(frame.commandId)
      else void this.replica.sync()
      this.publish()
    } else {
      serverTime(frame.now)
      if (store.getState().connection !== 'live') store.setState({ connection: 'live' })
      if (!this.replica.matches(frame.epoch, frame.versions)) void this.replica.sync()
      void this.outbox.flush()
    }
  }

  private publish(): void {
    if (this.stopped) return
    const { store, now } = this.around
    const scopes = replay(
      this.replica.scopes,
      this.userId,
      this.outbox.pending.filter((entry) => !entry.landed),
    )
    const next = { ...store.getState(), scopes, outbox: this.outbox.entries }
    store.setState({ ...next, positions: currentPositions(next, now()) })
  }
}
