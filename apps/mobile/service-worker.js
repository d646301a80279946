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

// A new release waits until no page of the old one is open, since such a page may yet ask for its own files.
clientsClaim()

self.addEventListener('push', (event) => {
  const { title, body, data } = event.data.json()
  event.waitUntil(self.registration.showNotification(title, { body, data, icon: '/icons/192.png' }))
})

self.addEventListener('notificationclick', (event) => {
  event.notification.close()
  event.waitUntil(self.clients.openWindow(event.notification.data.url))
})
