import { clientsClaim } from 'workbox-core'
import { createHandlerBoundToURL, precacheAndRoute } from 'workbox-precaching'
import { NavigationRoute, registerRoute } from 'workbox-routing'

// Only the app's own files are cached here. People's data lives in the client's storage.
precacheAndRoute(self.SHELL_FILES)
registerRoute(
  new NavigationRoute(createHandlerBoundToURL('/index.html'), {
    denylist: [/^\/(api|auth|calendar|healthz|openapi)/],
  }),
)

// Calls go round the worker. In Chrome, one that wakes it as it is being replaced delays the new release.
self.addEventListener('install', (event) => {
  const calls = ['/api/*', '/auth/*']
  event.waitUntil(
    event.addRoutes?.(
      calls.map((urlPattern) => ({ condition: { urlPattern }, source: 'network' })),
    ),
  )
})

clientsClaim()

// A page asks this of a new release when it can safely reload. Any other page would lose its files.
self.addEventListener('message', (event) => {
  const pages = self.clients.matchAll({ type: 'window', includeUncontrolled: true })
  event.waitUntil(pages.then(({ length }) => length === 1 && self.skipWaiting()))
})

self.addEventListener('push', (event) => {
  const { title, body, data } = event.data.json()
  event.waitUntil(self.registration.showNotification(title, { body, data, icon: '/icons/192.png' }))
})

self.addEventListener('notificationclick', (event) => {
  event.notification.close()
  event.waitUntil(self.clients.openWindow(event.notification.data.url))
})
