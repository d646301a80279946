import fastifyStatic from '@fastify/static'
import type { FastifyInstance } from 'fastify'
import { NOT_FOUND } from './errors'

const HASHED_FILE = /[.-][0-9a-f]{20,}\.\w+(\.br|\.gz)?$/

/** Serves the built web app. Any page that it does not have is a route of the app's own. */
export async function serveWebApp(app: FastifyInstance, folder: string): Promise<void> {
  await app.register(fastifyStatic, {
    root: folder,
    preCompressed: true,
    cacheControl: false,
    suppressWarning: true,
    setHeaders(reply, path) {
      reply.header(
        'cache-control',
        HASHED_FILE.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
      )
    },
  })
  const served = new WeakSet<object>()
  app.setNotFoundHandler((request, reply) => {
    const isPage =
      request.method === 'GET' &&
      !/^\/(api|auth|calendar)\/|\.\w+$/.test(request.url.replace(/\?.*/, ''))
    // A missing index.html comes back here.
    if (!isPage || served.has(request)) return reply.status(404).send(NOT_FOUND)
    served.add(request)
    return reply.sendFile('index.html')
  })
}
