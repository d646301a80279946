export interface KeyValueStore {
  get(key: string): Promise<string | null>
  set(key: string, value: string): Promise<void>
  remove(key: string): Promise<void>
}

export interface Storage extends KeyValueStore {
  keys(): Promise<readonly string[]>
}

/** The part of a WebSocket that browsers, React Native and `ws` share. */
export interface Socket {
  send(data: string): void
  close(): void
  addEventListener(type: 'open' | 'error', listener: () => void): void
  addEventListener(type: 'message', listener: (event: { data: unknown }) => void): void
  addEventListener(type: 'close', listener: (event: { code?: number }) => void): void
}

/** What the client needs from wherever it runs: a phone, a browser or Node. */
export interface Host {
  serverUrl: string
  /** How long `send` waits for the server before it answers that a command is queued. */
  patienceMs: number
  storage: Storage
  secrets: KeyValueStore
  randomId(): string
  fetch(url: string, init: RequestInit): Promise<Response>
  openSocket(url: string): Socket
}

export async function readAll<Value>(storage: Storage, prefix: string): Promise<[string, Value][]> {
  const keys = (await storage.keys()).filter((key) => key.startsWith(prefix))
  const texts = await Promise.all(keys.map((key) => storage.get(key)))
  return keys.flatMap((key, index): [string, Value][] => {
    const text = texts[index]
    return text ? [[key.slice(prefix.length), JSON.parse(text)]] : []
  })
}

export async function removeAll(
  storage: Storage,
  matches: (key: string) => boolean,
): Promise<void> {
  await Promise.all((await storage.keys()).filter(matches).map((key) => storage.remove(key)))
}
