import {
  type Account,
  type Endpoint,
  type FixReport,
  POSITIONS,
  type Session,
  viewEndpoint,
} from '@carpool/contract'
import {
  type CommandIds,
  type CommandInput,
  type CommandName,
  commandNamed,
  type Refusal,
  type RideIds,
  type ViewInput,
  type ViewName,
  type ViewOutput,
} from '@carpool/domain'
import type { z } from 'zod'
import { createStore } from 'zustand/vanilla'
import { type Call, caller } from './api'
import { ACCOUNT_KEY, Credentials } from './credentials'
import { type Host, removeAll } from './host'
import { OUTBOX_PREFIX, type Sent } from './outbox'
import { deviceWorld, ifAtHand } from './predict'
import { failed, type Result, refusedWith, success, troubleIn, UNREACHABLE } from './result'
import type { RideSheet } from './ride-sheets'
import { SignedIn } from './signed-in'
import { type ClientState, NO_DATA } from './state'

const CLOCK_OFFSET = 'clock-offset'
/** Less than this is the network's delay, not the clock's error. */
const CLOCK_TOLERANCE_MS = 2000

/** One device's view of the server. Screens read `store`, and act through `send`. */
export class CarpoolClient {
  readonly store = createStore<ClientState>(() => ({
    ...NO_DATA,
    phase: 'starting',
    account: null,
    asking: 0,
    clockOffset: 0,
  }))
  private readonly credentials: Credentials
  private session: SignedIn | undefined
  private ending: Promise<void> | undefined

  constructor(readonly host: Host) {
    this.credentials = new Credentials(host)
  }

  /** The server's time, as near as this device knows it. */
  now(): number {
    return Date.now() + this.store.getState().clockOffset
  }

  /** Opens what is on the device. It waits for no network. */
  async start(): Promise<void> {
    const [account, token, offset] = await Promise.all([
      this.credentials.account(),
      this.credentials.token(),
      this.host.storage.get(CLOCK_OFFSET),
    ])
    this.store.setState({ clockOffset: Number(offset) })
    if (account && token !== null) await this.open(account)
    else this.store.setState({ phase: 'signed_out', account })
    void this.resume()
  }

  async resume(): Promise<void> {
    await Promise.all([this.session?.resume(), this.credentials.revokeDiscarded().catch(() => {})])
  }

  wentOffline(): void {
    this.session?.socket.drop()
  }

  async stop(): Promise<void> {
    const { session } = this
    this.session = undefined
    await session?.stop()
  }

  /** Takes up a sign-in. Anything on the device that was someone else's goes first. */
  async enter(signIn: Session): Promise<void> {
    await this.ending
    const previous = await this.credentials.account()
    await this.end(previous?.id === signIn.user.id)
    await this.credentials.save(signIn)
    await this.open(signIn.user)
    await this.resume()
  }

  async signOut(): Promise<void> {
    await this.end(false)
    void this.resume()
  }

  readonly call: Call = async (endpoint, input) => {
    const { session } = this
    const token = await this.credentials.token()
    if (token === undefined) return failed(UNREACHABLE)
    const result = this.noteTrouble(await caller(this.host, token)(endpoint, input))
    if (!result.ok && result.failure.kind === 'signed_out' && session === this.session)
      this.expire()
    return result
  }

  /** For a call that swaps the token. All else waits, so nothing takes the swap for a sign-out. */
  async callAndRenew<Input extends z.ZodType, Output extends z.ZodType<{ token: string }>>(
    endpoint: Endpoint<Input, Output>,
    input: z.input<Input>,
  ): Promise<Result<z.output<Output>>> {
    const { account: user } = this.store.getState()
    if (!user || !this.session) return failed(UNREACHABLE)
    await this.stop()
    const result = await this.call(endpoint, input)
    if (this.store.getState().phase !== 'signed_in') return result
    if (result.ok) await this.credentials.save({ token: result.value.token, user })
    await this.open(user)
    void this.resume()
    return result
  }

  async send<Name extends CommandName>(
    name: Name,
    input: CommandInput<Name>,
  ): Promise<Result<Sent>> {
    const parsed = commandNamed(name).input.safeParse(input)
    const [issue] = parsed.error?.issues ?? []
    if (issue)
      return refusedWith({ code: 'invalid', message: issue.message, field: issue.path.join('.') })
    return this.session && parsed.data ? this.session.send(name, parsed.data) : failed(UNREACHABLE)
  }

  /** Why a command would be refused now, as far as this device can tell. */
  whyNot<Name extends CommandName>(name: Name, ids: CommandIds<Name>): Refusal | undefined {
    const { scopes, account } = this.store.getState()
    const world = deviceWorld(scopes, account?.id ?? '', this.now())
    return ifAtHand(() => commandNamed(name).whyNot(world, ids as never))
  }

  async discard(commandId: string): Promise<void> {
    await this.session?.outbox.discard(commandId)
  }

  view<Name extends ViewName>(
    name: Name,
    input: ViewInput<Name>,
  ): Promise<Result<ViewOutput<Name>>> {
    return this.call(viewEndpoint(name), input) as Promise<Result<ViewOutput<Name>>>
  }

  async rideSheet(ids: RideIds): Promise<Result<RideSheet>> {
    return this.session?.sheets.read(ids) ?? failed(UNREACHABLE)
  }

  async keptRideSheet(ids: RideIds): Promise<RideSheet | undefined> {
    return this.session?.sheets.kept(ids)
  }

  /** Fetches a ride's position, for a screen that opens between two fixes. */
  async loadPosition(ids: RideIds): Promise<void> {
    const before = this.store.getState().positions[ids.rideId]
    const result = await this.call(POSITIONS.read, ids)
    const { positions } = this.store.getState()
    if (!result.ok || positions[ids.rideId] !== before) return
    const { [ids.rideId]: _old, ...others } = positions
    this.store.setState({
      positions: result.value ? { ...others, [ids.rideId]: result.value } : others,
    })
  }

  /** A socket is cheaper, but only HTTP says when to stop, and works with the app asleep. */
  async reportFix(report: FixReport, via: 'socket' | 'http'): Promise<Result<unknown>> {
    if (via === 'http' || !this.session?.socket.isLive) return this.call(POSITIONS.report, report)
    this.session.socket.send({ type: 'fix', ...report })
    return success({})
  }

  private async open(account: Account): Promise<void> {
    const session = new SignedIn(account.id, {
      host: this.host,
      store: this.store,
      call: this.call,
      token: () => this.credentials.token(),
      now: () => this.now(),
      serverTime: (now) => this.setClock(now),
      signedOut: () => this.expire(),
    })
    await session.load()
    this.session = session
    this.store.setState({ phase: 'signed_in', account })
  }

  /** The server ended the sign-in. What is queued waits for the same person to sign in again. */
  private expire(): void {
    if (this.session) this.ending = this.lapse()
  }

  private async lapse(): Promise<void> {
    await this.leave({})
    await this.credentials.expire()
    // Another tab of this browser may have signed in since, or renewed the token.
    await ((await this.credentials.token()) ? this.start() : this.forget(true))
  }

  private async end(keepOutbox: boolean): Promise<void> {
    await this.leave(keepOutbox ? {} : { account: null })
    await this.credentials.discard()
    await this.forget(keepOutbox)
  }

  private leave(also: Partial<ClientState>): Promise<void> {
    const stopping = this.stop()
    this.store.setState({ ...NO_DATA, phase: 'signed_out', ...also })
    return stopping
  }

  private async forget(keepOutbox: boolean): Promise<void> {
    const isKept = (key: string): boolean =>
      key === CLOCK_OFFSET || (keepOutbox && (key === ACCOUNT_KEY || key.startsWith(OUTBOX_PREFIX)))
    await removeAll(this.host.storage, (key) => !isKept(key))
  }

  protected noteTrouble<Value>(result: Result<Value>): Result<Value> {
    const trouble = troubleIn(result)
    if (trouble?.message !== this.store.getState().trouble?.message)
      this.store.setState({ trouble })
    return result
  }

  protected setClock(serverNow: number): void {
    if (Math.abs(serverNow - this.now()) < CLOCK_TOLERANCE_MS) return
    const clockOffset = serverNow - Date.now()
    this.store.setState({ clockOffset })
    this.host.storage.set(CLOCK_OFFSET, String(clockOffset)).catch(() => {})
  }
}
