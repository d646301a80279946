import { CarpoolClient, GuestClient, type Host } from '@carpool/client'
import { serverUrl } from '@/platform/connectivity'
import { openedLinkToken } from '@/platform/opened-link'
import { randomId } from '@/platform/random-id'
import { secrets, storage } from '@/platform/storage'

const host: Host = {
  serverUrl,
  patienceMs: 1000,
  storage,
  secrets,
  randomId,
  fetch: (url, init) => fetch(url, init),
  openSocket: (url) => new WebSocket(url),
}

/** A page that was opened by a ride link is that link's, whoever is signed in on the browser. */
export const client: CarpoolClient =
  openedLinkToken === undefined ? new CarpoolClient(host) : new GuestClient(host, openedLinkToken)

let starting: Promise<void> | undefined

/** Both the screens and a background task may be first to need it. */
export function startClient(): Promise<void> {
  starting ??= client.start()
  return starting
}
