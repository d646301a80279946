import { CarpoolClient } from '@carpool/client'
import { serverUrl } from '@/platform/connectivity'
import { randomId } from '@/platform/random-id'
import { secrets, storage } from '@/platform/storage'

export const client = new CarpoolClient({
  serverUrl,
  storage,
  secrets,
  randomId,
  fetch: (url, init) => fetch(url, init),
  openSocket: (url) => new WebSocket(url),
})

let starting: Promise<void> | undefined

/** Both the screens and a background task may be first to need it. */
export function startClient(): Promise<void> {
  starting ??= client.start()
  return starting
}
