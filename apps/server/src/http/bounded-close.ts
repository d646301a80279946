import type { Socket } from 'node:net'
import type { FastifyInstance } from 'fastify'

const GRACE_MS = 3000

/** Closing gives requests a moment to finish. After that, no silent client can hold it up. */
export function boundClosing(app: FastifyInstance): void {
  const open = new Set<Socket>()
  app.server.on('connection', (socket: Socket) => {
    open.add(socket)
    socket.once('close', () => open.delete(socket))
  })
  app.addHook('preClose', async () => {
    const cutOff = setTimeout(() => {
      for (const socket of open) socket.destroy()
    }, GRACE_MS)
    app.server.once('close', () => clearTimeout(cutOff))
  })
}
