import { once } from 'node:events'
import { createServer, type IncomingMessage } from 'node:http'
import type { AddressInfo } from 'node:net'
import { buffer } from 'node:stream/consumers'
import { Agent, type Dispatcher } from 'undici'
import { onTestFinished } from 'vitest'

type Answer = { status?: number; json?: unknown }

/** An HTTP server on loopback for one test, and a client that sends every request to it instead. */
export async function startLoopback(
  answer: (request: IncomingMessage, body: Buffer) => Answer | Promise<Answer>,
): Promise<{ url: string; outbound: Dispatcher }> {
  const server = createServer(async (request, response) => {
    const { status = 200, json = {} } = await answer(request, await buffer(request))
    response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(json))
  }).listen(0, '127.0.0.1')
  await once(server, 'listening')
  onTestFinished(() => void server.close().closeAllConnections())
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`
  return {
    url,
    outbound: new Agent().compose(
      (dispatch) => (options, handler) => dispatch({ ...options, origin: url }, handler),
    ),
  }
}
