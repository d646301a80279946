import type { ErrorBody } from '@carpool/contract'
import type { Refusal } from '@carpool/domain'
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify'
import { ZodError } from 'zod'

export const SIGNED_OUT: ErrorBody = { code: 'signed_out', message: 'Sign in again to carry on.' }
export const NOT_FOUND: ErrorBody = { code: 'not_found', message: 'There is nothing here.' }

/** A full or failing disk, in SQLite's and PostgreSQL's words. */
const CANNOT_STORE = /^(SQLITE_FULL|SQLITE_IOERR|53100)/

const STATUS = {
  invalid: 400,
  unknown: 401,
  forbidden: 403,
  missing: 404,
  conflict: 409,
  throttled: 429,
}

export function sendRefusal(reply: FastifyReply, { refused, ...body }: Refusal): FastifyReply {
  return reply.status(STATUS[refused]).send(body)
}

export function sendError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const fail = (status: number, body: ErrorBody): FastifyReply => reply.status(status).send(body)
  if (error instanceof ZodError) {
    const [{ message = '', path = [] } = {}] = error.issues
    return fail(400, { code: 'invalid', message, field: path.join('.').slice(0, 100) })
  }
  if (error.statusCode === 413)
    return fail(413, { code: 'too_large', message: 'That is too large to send.' })
  if (error.statusCode && error.statusCode < 500) {
    return fail(error.statusCode, {
      code: 'unreadable',
      message: "The server couldn't read that request.",
    })
  }
  request.log.error({ err: error, route: request.routeOptions.url }, 'request failed')
  if (CANNOT_STORE.test(error.code)) {
    return fail(503, {
      code: 'cannot_store',
      message: "The server can't save changes just now. Try again later.",
    })
  }
  return fail(500, {
    code: 'server_error',
    message: 'Something went wrong on our side. Try again in a moment.',
  })
}
