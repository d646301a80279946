import { type Endpoint, errorBody } from '@carpool/contract'
import { type Actor, isRefusal, type Refusal } from '@carpool/domain'
import type {
  FastifyInstance,
  FastifyReply,
  FastifyRequest,
  onRequestAsyncHookHandler,
} from 'fastify'
import type { z } from 'zod'
import { SIGNED_OUT, sendRefusal } from './errors'
import { networkOf } from './network-of'
import { kindOf, RateLimits, TOO_FAST } from './rate-limits'

export interface Identity {
  userId: string
  deviceId: string
}

/** What is known of whoever sent a request, signed in or not. */
export interface Client {
  /** The network that the request came from. */
  address: string
  userAgent: string
}

export interface Caller extends Identity, Client {
  actor: Actor
}

const clientOf = ({ ip, headers }: FastifyRequest): Client => ({
  address: networkOf(ip),
  userAgent: headers['user-agent'] ?? '',
})

/** It may answer with its output as JSON that is written already. */
type Handler<Input extends z.ZodType, Output extends z.ZodType, Who> = (
  input: z.output<Input>,
  who: Who,
) => Promise<z.output<Output> | Buffer | Refusal>

/** Mounts the contract's endpoints. A route is for signed-in people unless it says otherwise. */
export class Router {
  private readonly identities = new WeakMap<FastifyRequest, Identity>()
  private readonly rates = new RateLimits()

  constructor(
    readonly app: FastifyInstance,
    private readonly identify: (token: string) => Promise<Identity | undefined>,
  ) {}

  open<Input extends z.ZodType, Output extends z.ZodType>(
    endpoint: Endpoint<Input, Output>,
    handle: Handler<Input, Output, Client>,
  ): void {
    this.mount(endpoint, false, (request) =>
      handle(request.body as z.output<Input>, clientOf(request)),
    )
  }

  signedIn<Input extends z.ZodType, Output extends z.ZodType>(
    endpoint: Endpoint<Input, Output>,
    handle: Handler<Input, Output, Caller>,
  ): void {
    this.mount(endpoint, true, (request) => {
      const identity = this.identities.get(request) as Identity
      const actor: Actor = { kind: 'user', userId: identity.userId }
      return handle(request.body as z.output<Input>, { ...identity, ...clientOf(request), actor })
    })
  }

  private readonly authenticate = async (
    request: FastifyRequest,
    reply: FastifyReply,
  ): Promise<unknown> => {
    const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1]
    const identity = token === undefined ? undefined : await this.identify(token)
    if (!identity) return reply.status(401).send(SIGNED_OUT)
    this.identities.set(request, identity)
    return undefined
  }

  /** It runs before the body is read. Someone with no account is known by their address. */
  private limitFor(endpoint: Endpoint, signedIn: boolean): onRequestAsyncHookHandler[] {
    const kind = kindOf(endpoint, signedIn)
    if (!kind) return []
    return [
      async (request, reply): Promise<unknown> => {
        const caller = this.identities.get(request)?.userId ?? networkOf(request.ip)
        const wait = await this.rates.count(kind, caller)
        return wait && sendRefusal(reply.header('retry-after', wait), TOO_FAST)
      },
    ]
  }

  private mount(
    endpoint: Endpoint,
    signedIn: boolean,
    handle: (request: FastifyRequest) => Promise<unknown>,
  ): void {
    this.app.route({
      method: endpoint.method,
      url: endpoint.path,
      bodyLimit: endpoint.maxBodyBytes,
      schema: {
        summary: endpoint.summary,
        security: signedIn ? [{ token: [] }] : [],
        ...(endpoint.method === 'POST' && { body: endpoint.input }),
        response: { 200: endpoint.output, default: errorBody },
      },
      onRequest: [...(signedIn ? [this.authenticate] : []), ...this.limitFor(endpoint, signedIn)],
      async handler(request, reply) {
        const result = await handle(request)
        reply.header('cache-control', 'no-store').type('application/json; charset=utf-8')
        return isRefusal(result) ? sendRefusal(reply, result) : reply.send(result)
      },
    })
  }
}
