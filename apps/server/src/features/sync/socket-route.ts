import type { Writable } from 'node:stream'
import { CLOSE, type ClientFrame, clientFrame, HEARTBEAT_MS, SOCKET_PATH } from '@carpool/contract'
import type { WebSocket } from 'ws'
import type { Router } from '../../http/router'
import { bursts } from '../../realtime/bursts'
import type { Connection } from '../../realtime/hub'
import { Rounds } from '../../realtime/rounds'
import type { Services } from '../../services'
import { hashToken } from '../auth/tokens'
import { Heartbeats } from './heartbeats'

const HELLO_TIMEOUT_MS = 10_000
const FIXES_GATHER_MS = 40
const MAX_FRAMES_PER_HEARTBEAT = 2000

function parseFrame(data: unknown): ClientFrame | undefined {
  try {
    return clientFrame.parse(JSON.parse(String(data)))
  } catch {
    return undefined
  }
}

/** A socket that has said hello. */
interface Peer {
  connection: Connection
  answered: boolean
  count: { frames: number }
}

export function socketRoute(router: Router, services: Services): void {
  const { sessions, hub, live, log } = services
  const onError = (err: unknown): void => log.error({ err }, 'socket failed')
  const heartbeats = new Heartbeats(services)
  const nextBurst = bursts(FIXES_GATHER_MS)

  const rounds = new Rounds<Peer>(HEARTBEAT_MS, async (peers) => {
    const frames = await heartbeats.framesFor(peers.map((it) => it.connection)).catch(onError)
    for (const peer of peers) {
      const { connection, answered } = peer
      const { socket, wire } = connection
      const frame = frames?.get(connection)
      peer.answered = false
      peer.count.frames = 0
      if (!answered) socket.terminate()
      else {
        wire.cork()
        socket.ping()
        if (frame) hub.send(connection, frame)
        wire.uncork()
      }
    }
  })
  router.app.addHook('onClose', async () => rounds.stop())

  async function connect(
    socket: WebSocket,
    wire: Writable,
    token: string,
    count: Peer['count'],
  ): Promise<Peer | undefined> {
    const identity = await sessions.identify(token)
    if (!identity) return void socket.close(CLOSE.signedOut)
    if (socket.readyState !== socket.OPEN) return undefined

    const connection: Connection = {
      ...identity,
      tokenHash: hashToken(token),
      socket,
      wire,
      async beat(): Promise<void> {
        const frame = (await heartbeats.framesFor([connection])).get(connection)
        if (frame) hub.send(connection, frame)
      },
    }
    const peer = { connection, answered: true, count }
    const leaveRounds = rounds.join(peer)
    hub.add(connection)
    socket.on('pong', () => {
      peer.answered = true
    })
    socket.once('close', () => {
      leaveRounds()
      hub.remove(connection)
    })
    await connection.beat()
    return peer
  }

  function serve(socket: WebSocket, wire: Writable): void {
    let connecting: Promise<Peer | undefined> | undefined
    const count = { frames: 0 }
    const deadline = setTimeout(() => socket.close(CLOSE.badFrame), HELLO_TIMEOUT_MS)
    socket.once('close', () => clearTimeout(deadline))
    // Each is answered, so a sender that never reads could otherwise fill the memory.
    socket.on('ping', () => {
      if (++count.frames > MAX_FRAMES_PER_HEARTBEAT) socket.terminate()
    })
    socket.on('message', async (data) => {
      if (++count.frames > MAX_FRAMES_PER_HEARTBEAT) return socket.close(CLOSE.tooMany)
      if (connecting) await nextBurst()
      const frame = parseFrame(data)
      const isHello = frame?.type === 'hello'
      if (!frame || isHello === Boolean(connecting)) return socket.close(CLOSE.badFrame)
      if (frame.type === 'hello') {
        clearTimeout(deadline)
        connecting = connect(socket, wire, frame.token, count).catch((error) => {
          onError(error)
          return void socket.close()
        })
        return
      }
      const peer = await connecting
      if (!peer || socket.readyState !== socket.OPEN) return
      await live.report(peer.connection.userId, frame).catch(onError)
    })
  }

  router.app.get(
    SOCKET_PATH,
    { websocket: true, schema: { summary: 'The WebSocket' } },
    (socket, request) => serve(socket, request.socket),
  )
}
