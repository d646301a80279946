import { onForeground } from './connectivity'

/** Installs the worker that keeps the app for offline use. A new release is used once the app is next opened. */
export function keepAppCurrent(): void {
  if (__DEV__ || !('serviceWorker' in navigator)) return
  navigator.serviceWorker
    .register('/service-worker.js')
    .then((registration) => onForeground(() => registration.update().catch(() => {})))
    .catch(() => {})
}
