import type { ErrorBody } from '@carpool/contract'

/** `refused` is final. `unreachable` and `busy` are worth another try. */
export interface Failure extends ErrorBody {
  kind: 'refused' | 'signed_out' | 'unreachable' | 'busy'
}

export type Result<Value> = { ok: true; value: Value } | { ok: false; failure: Failure }

export const success = <Value>(value: Value): Result<Value> => ({ ok: true, value })

export const failed = (failure: Failure): Result<never> => ({ ok: false, failure })

export const refusedWith = ({ code, message, field }: ErrorBody): Result<never> =>
  failed({ kind: 'refused', code, message, field })

export const UNREACHABLE: Failure = {
  kind: 'unreachable',
  code: 'unreachable',
  message: "Can't reach the server. Check your connection and try again.",
}

const notOurs = (kind: Failure['kind'], message: string): Failure => ({ kind, code: kind, message })

/** Sorts an answer that is not a success. One that is not in our words came from something between. */
export function failureOf(status: number, body: ErrorBody | undefined): Failure {
  const kind = status === 408 || status === 429 || status >= 500 ? 'busy' : 'refused'
  if (body) return { ...body, kind: body.code === 'signed_out' ? 'signed_out' : kind }
  if (status === 408) return UNREACHABLE
  if (status === 413) return notOurs(kind, 'That is too large to send.')
  if (status === 500)
    return notOurs(kind, 'Something went wrong on our side. Try again in a moment.')
  return kind === 'busy' && status !== 511
    ? notOurs(kind, 'The server is down or busy. Try again in a moment.')
    : notOurs('unreachable', 'This network may be blocking the app. Sign in to it, or try another.')
}

/** Why a call has no answer yet, if it has none. */
export const troubleIn = (result: Result<unknown>): Failure | undefined =>
  result.ok || result.failure.kind === 'refused' ? undefined : result.failure
