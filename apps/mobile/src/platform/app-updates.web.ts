import { HOUR_MS, SECOND_MS } from '@carpool/domain'
import { isForeground, onForeground } from './connectivity'

const IDLE_MS = 30 * SECOND_MS
const SIGNS_OF_USE = ['pointerdown', 'keydown', 'wheel', 'visibilitychange']

const workers = __DEV__
  ? undefined
  : (navigator.serviceWorker as ServiceWorkerContainer | undefined)
let registration: ServiceWorkerRegistration | undefined
/** The worker of a newer release than this page's, once it has been asked to take over. */
let successor: ServiceWorker | null | undefined

/** Installs the worker that keeps the app for offline use, and fetches each new release. */
export function keepAppCurrent(): void {
  workers
    ?.register('/service-worker.js')
    .then((registered) => {
      registration = registered
      const check = (): unknown => registered.update().catch(() => {})
      onForeground(check)
      setInterval(check, HOUR_MS)
    })
    .catch(() => {})
}

/** Until it is stopped, reloads into a release that has been fetched, when the page is hidden or left alone. */
export function takeReleaseWhenIdle(isSafe: () => boolean): () => void {
  const stopped = new AbortController()
  const { signal } = stopped
  let usedAt = Date.now()

  function attempt(): void {
    const isIdle = !isForeground() || Date.now() - usedAt >= IDLE_MS
    if (!isIdle || !workers?.controller || !isSafe()) return
    if (successor === workers.controller) location.reload()
    else {
      successor = registration?.waiting ?? successor
      successor?.postMessage('take over')
    }
  }

  function noteUse(): void {
    usedAt = Date.now()
    attempt()
  }

  for (const type of SIGNS_OF_USE)
    document.addEventListener(type, noteUse, { signal, capture: true, passive: true })
  workers?.addEventListener('controllerchange', attempt, { signal })
  const timer = setInterval(attempt, IDLE_MS)
  return () => {
    stopped.abort()
    clearInterval(timer)
  }
}
