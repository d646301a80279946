import {
  CLOSE,
  type ClientFrame,
  HEARTBEAT_MS,
  type ServerFrame,
  SOCKET_PATH,
} from '@carpool/contract'
import { Backoff } from './backoff'
import type { Host, Socket } from './host'

const SILENCE_LIMIT_MS = 2 * HEARTBEAT_MS + 5000
const CONNECT_LIMIT_MS = 10_000

interface Events {
  frame(frame: ServerFrame): void
  down(): void
  signedOut(): void
}

/** The device's one socket. It comes back by itself until it is stopped. */
export class LiveSocket {
  private socket: Socket | undefined
  private readonly backoff = new Backoff()
  private watchdog: ReturnType<typeof setTimeout> | undefined
  private stopped = false
  isLive = false

  constructor(
    private readonly host: Host,
    private readonly token: () => Promise<string | null | undefined>,
    private readonly events: Events,
  ) {}

  connect(): void {
    if (this.socket || this.stopped) return
    const socket = this.host.openSocket(this.host.serverUrl.replace(/^http/, 'ws') + SOCKET_PATH)
    this.socket = socket
    this.expectFrameWithin(CONNECT_LIMIT_MS)
    socket.addEventListener('error', () => {})
    socket.addEventListener('open', async () => {
      const token = await this.token()
      if (token && socket === this.socket) this.send({ type: 'hello', token })
    })
    socket.addEventListener('message', ({ data }) => {
      if (socket !== this.socket) return
      this.isLive = true
      this.backoff.reset()
      this.expectFrameWithin(SILENCE_LIMIT_MS)
      this.events.frame(JSON.parse(String(data)))
    })
    socket.addEventListener('close', ({ code }) => {
      if (socket !== this.socket) return
      if (code === CLOSE.signedOut) this.events.signedOut()
      else this.drop()
    })
  }

  send(frame: ClientFrame): void {
    this.socket?.send(JSON.stringify(frame))
  }

  /** Gives up on this connection, and tries another soon. */
  drop(): void {
    this.close()
    if (this.stopped) return
    this.events.down()
    this.backoff.later(() => this.connect())
  }

  stop(): void {
    this.stopped = true
    this.backoff.reset()
    this.close()
  }

  private close(): void {
    const { socket } = this
    clearTimeout(this.watchdog)
    this.socket = undefined
    this.isLive = false
    socket?.close()
  }

  private expectFrameWithin(ms: number): void {
    clearTimeout(this.watchdog)
    this.watchdog = setTimeout(() => this.drop(), ms)
  }
}
