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

/** Sorts an answer that is not a success. One that is not in our words came from something between. */
export function failureOf(status: number, body: ErrorBody | undefined): Failure {
  if (!body) return UNREACHABLE
  if (body.code === 'signed_out') return { ...body, kind: 'signed_out' }
  return { ...body, kind: status === 408 || status === 429 || status >= 500 ? 'busy' : 'refused' }
}
