import type { Writable } from 'node:stream'
import { CLOSE } from '@carpool/contract'
import type { WebSocket } from 'ws'
import type { Identity } from '../http/router'
import { textFrame } from './text-frame'

const MAX_SOCKETS_PER_USER = 20
const MAX_UNREAD_BYTES = 4 * 1024 * 1024

export interface Connection extends Identity {
  tokenHash: string
  socket: WebSocket
  /** The stream under `socket`, which takes frames that are ready made. */
  wire: Writable
  /** Checks the sign-in, and tells the device which versions it should have. */
  beat(): Promise<void>
}

/** This process's sockets, by user. Nobody subscribes to anything: each event names its readers. */
export class Hub {
  private readonly byUser = new Map<string, Set<Connection>>()

  add(connection: Connection): void {
    const connections = this.byUser.get(connection.userId) ?? new Set()
    this.byUser.set(connection.userId, connections.add(connection))
    const [oldest] = connections
    if (oldest && connections.size > MAX_SOCKETS_PER_USER) this.close(oldest, CLOSE.tooMany)
  }

  remove(connection: Connection): void {
    const connections = this.byUser.get(connection.userId)
    connections?.delete(connection)
    if (connections?.size === 0) this.byUser.delete(connection.userId)
  }

  close(connection: Connection, code: number): void {
    this.remove(connection)
    connection.socket.close(code)
  }

  of(userId: string): Iterable<Connection> {
    return this.byUser.get(userId) ?? []
  }

  has(userId: string): boolean {
    return this.byUser.has(userId)
  }

  all(): Connection[] {
    return [...this.byUser.values()].flatMap((connections) => [...connections])
  }

  broadcast(userIds: string[], ...json: Buffer[]): void {
    const frame = textFrame(...json)
    for (const userId of userIds) {
      for (const connection of this.of(userId)) this.write(connection, frame)
    }
  }

  send(connection: Connection, json: string): void {
    this.write(connection, textFrame(Buffer.from(json)))
  }

  // `socket.send` would frame it again for each reader, and write the header and the text apart.
  private write(connection: Connection, frame: Buffer): void {
    const { socket, wire } = connection
    if (wire.writableLength > MAX_UNREAD_BYTES) this.close(connection, CLOSE.tooSlow)
    else if (socket.readyState === socket.OPEN) wire.write(frame)
  }
}
