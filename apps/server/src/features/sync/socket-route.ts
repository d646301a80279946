import {
  CLOSE,
  type ClientFrame,
  clientFrame,
  HEARTBEAT_MS,
  type ServerFrame,
  SOCKET_PATH,
} from '@carpool/contract'
import { scopesReadBy } from '@carpool/domain'
import type { WebSocket } from 'ws'
import { readVersions } from '../../engine/scope-store'
import type { Router } from '../../http/router'
import type { Connection } from '../../realtime/hub'
import type { Services } from '../../services'

const HELLO_TIMEOUT_MS = 10_000
const MAX_FRAMES_PER_HEARTBEAT = 2000

function parseFrame(data: unknown): ClientFrame | undefined {
  try {
    return clientFrame.parse(JSON.parse(String(data)))
  } catch {
    return undefined
  }
}

async function connect(
  socket: WebSocket,
  token: string,
  services: Services,
): Promise<Connection | undefined> {
  const { sessions, hub, engine, db, instance, clock } = services
  const identity = await sessions.identify(token)
  if (!identity) return void socket.close(CLOSE.signedOut)
  if (socket.readyState !== socket.OPEN) return undefined
  const { userId } = identity

  const connection: Connection = {
    ...identity,
    socket,
    async beat(): Promise<void> {
      if (!(await sessions.identify(token))) return hub.close(connection, CLOSE.signedOut)
      const keys = await engine.read({ kind: 'user', userId }, (world) =>
        scopesReadBy(world, userId),
      )
      const versions = Object.fromEntries(await readVersions(db, keys))
      socket.send(
        JSON.stringify({
          type: 'heartbeat',
          epoch: instance.epoch,
          now: clock.now(),
          versions,
        } satisfies ServerFrame),
      )
    },
  }
  hub.add(connection)
  socket.once('close', () => hub.remove(connection))
  await connection.beat()
  return connection
}

export function socketRoute(router: Router, services: Services): void {
  const onError = (err: unknown): void => services.log.error({ err }, 'socket failed')

  router.app.get(
    SOCKET_PATH,
    { websocket: true, schema: { summary: 'The WebSocket' } },
    (socket) => {
      let connecting: Promise<Connection | undefined> | undefined
      let answered = true
      let frames = 0

      const deadline = setTimeout(() => socket.close(CLOSE.badFrame), HELLO_TIMEOUT_MS)
      const heartbeat = setInterval(() => {
        if (!answered) return socket.terminate()
        answered = false
        frames = 0
        socket.ping()
        connecting?.then((connection) => connection?.beat()).catch(onError)
      }, HEARTBEAT_MS)

      socket.on('pong', () => {
        answered = true
      })
      socket.once('close', () => {
        clearTimeout(deadline)
        clearInterval(heartbeat)
      })
      socket.on('message', async (data) => {
        if (++frames > MAX_FRAMES_PER_HEARTBEAT) return socket.close(CLOSE.tooMany)
        const frame = parseFrame(data)
        const isHello = frame?.type === 'hello'
        if (!frame || isHello === Boolean(connecting)) return socket.close(CLOSE.badFrame)
        if (frame.type === 'hello') {
          clearTimeout(deadline)
          connecting = connect(socket, frame.token, services).catch((error) => {
            onError(error)
            return void socket.close()
          })
          return
        }
        const connection = await connecting
        if (!connection || socket.readyState !== socket.OPEN) return
        await services.live.report(connection.userId, frame).catch(onError)
      })
    },
  )
}
