import { constants } from 'node:zlib'
import compress from '@fastify/compress'
import cors from '@fastify/cors'
import swagger from '@fastify/swagger'
import websocket from '@fastify/websocket'
import Fastify, {
  type FastifyBaseLogger,
  type FastifyInstance,
  type FastifyReply,
  type FastifyRequest,
  LogController,
} from 'fastify'
import { jsonSchemaTransform } from 'fastify-type-provider-zod'
import helmet from 'helmet'
import type { z } from 'zod'
import type { Config } from '../config'
import { boundClosing } from './bounded-close'
import { sendError } from './errors'

const MAX_BODY_BYTES = 128 * 1024
const MAX_FRAME_BYTES = 2 * 1024
const REQUEST_TIMEOUT_MS = 30_000
/** For a client that stops reading its answer. A WebSocket has its heartbeat instead. */
const STALL_TIMEOUT_MS = 60_000
/** Longer than a proxy keeps an idle connection, or it may send a request down one that is closing. */
const KEEP_ALIVE_MS = 130_000
const BARE_HEADERS = {
  'strict-transport-security': 'max-age=31536000; includeSubDomains',
  'x-content-type-options': 'nosniff',
}
const LOCAL_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/

/** For faults that no form of ours can make, and that so have no words of their own. */
const unworded = (): string => 'Something in that request is missing or not valid.'

function contentSecurityPolicy(config: Config): Record<string, string[]> {
  const outside = [config.MAP_STYLE_URL, config.MAP_DARK_STYLE_URL, config.SENTRY_DSN]
  const origins = outside.flatMap((url) => (url && URL.canParse(url) ? [new URL(url).origin] : []))
  return {
    defaultSrc: ["'self'"],
    connectSrc: ["'self'", ...origins],
    imgSrc: ["'self'", 'data:', 'blob:'],
    // React Native for the web writes its styles at run time.
    styleSrc: ["'self'", "'unsafe-inline'"],
    workerSrc: ["'self'", 'blob:'],
    objectSrc: ["'none'"],
    baseUri: ["'none'"],
    formAction: ["'self'"],
    frameAncestors: ["'none'"],
  }
}

async function logRequest(
  { log, method, routeOptions }: FastifyRequest,
  { statusCode, elapsedTime }: FastifyReply,
): Promise<void> {
  log.debug({ method, route: routeOptions.url, statusCode, ms: Math.round(elapsedTime) }, 'request')
}

export async function createApp(config: Config, log: FastifyBaseLogger): Promise<FastifyInstance> {
  const app = Fastify({
    loggerInstance: log,
    // A URL may hold a token, so requests are logged by their route alone.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    connectionTimeout: STALL_TIMEOUT_MS,
    keepAliveTimeout: KEEP_ALIVE_MS,
    trustProxy: (_address, hop) => hop < config.TRUST_PROXY,
    // A URL that cannot be decoded is answered before any hook has run.
    frameworkErrors: (error, request, reply) =>
      sendError(error, request, reply.headers(BARE_HEADERS)),
  })
  // Many clients send the JSON header with every call, also one that has no body, such as signing out.
  const parseJson = app.getDefaultJsonParser('error', 'error')
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => parseJson(request, body || '{}', done),
  )
  app.setValidatorCompiler<z.ZodType>(({ schema }) => (data) => {
    const parsed = schema.safeParse(data, { error: unworded })
    return parsed.success ? { value: parsed.data } : { error: parsed.error }
  })
  app.setSerializerCompiler(() => (data) => JSON.stringify(data))
  app.setErrorHandler(sendError)
  boundClosing(app)
  if (config.LOG_LEVEL === 'debug') app.addHook('onResponse', logRequest)

  const directives = contentSecurityPolicy(config)
  // Fastify's own plugin for this works out the policy afresh for each request, twice.
  const setHeaders = helmet({ contentSecurityPolicy: { useDefaults: false, directives } })
  app.addHook('onRequest', (request, reply, done) =>
    setHeaders(request.raw, reply.raw, () => done()),
  )
  // The web app is served from here, except by Expo's development server, on another local port.
  if (!config.PUBLIC_URL) await app.register(cors, { origin: LOCAL_ORIGIN })
  await app.register(compress, {
    encodings: ['br', 'gzip'],
    threshold: 8192,
    globalDecompression: false,
    brotliOptions: { params: { [constants.BROTLI_PARAM_QUALITY]: 1 } },
    zlibOptions: { level: 3 },
  })
  await app.register(websocket, {
    options: { maxPayload: MAX_FRAME_BYTES },
    // A broken or oversized frame is the sender's fault, and not worth a line in the log.
    errorHandler: (_error, socket) => socket.terminate(),
  })
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Carpool Organizer', version: '1' },
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  })
  app.get('/openapi.json', { schema: { summary: 'This document' } }, async () => app.swagger())
  return app
}
