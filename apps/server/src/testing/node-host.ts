import { randomUUID } from 'node:crypto'
import type { Host, Socket, Storage } from '@carpool/client'
import WebSocket from 'ws'

function memoryStorage(): Storage {
  const values = new Map<string, string>()
  return {
    get: async (key) => values.get(key) ?? null,
    set: async (key, value) => void values.set(key, value),
    remove: async (key) => void values.delete(key),
    keys: async () => [...values.keys()],
  }
}

/** A device, for running the real client in Node. */
export function nodeHost(serverUrl: string): Host {
  return {
    serverUrl,
    patienceMs: 4000,
    storage: memoryStorage(),
    secrets: memoryStorage(),
    randomId: randomUUID,
    fetch: (url, init) => fetch(url, init),
    openSocket: (url) => new WebSocket(url) as Socket,
  }
}
