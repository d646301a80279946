import { type Endpoint, errorBody } from '@carpool/contract'
import type { z } from 'zod'
import type { Host } from './host'
import { failed, failureOf, type Result, success, UNREACHABLE } from './result'

const TIMEOUT_MS = 15_000

export type Call = <Input extends z.ZodType, Output extends z.ZodType>(
  endpoint: Endpoint<Input, Output>,
  input: z.input<Input>,
) => Promise<Result<z.output<Output>>>

export function caller(host: Host, token: string | null): Call {
  return async ({ method, path }, input) => {
    const abort = new AbortController()
    const timer = setTimeout(() => abort.abort(), TIMEOUT_MS)
    try {
      const response = await host.fetch(host.serverUrl + path, {
        method,
        signal: abort.signal,
        headers: {
          ...(method === 'POST' && { 'content-type': 'application/json' }),
          ...(token !== null && { authorization: `Bearer ${token}` }),
        },
        body: method === 'POST' ? JSON.stringify(input ?? {}) : undefined,
      })
      const isJson = response.headers.get('content-type')?.includes('json')
      const body = isJson ? await response.json() : undefined
      return response.ok && isJson
        ? success(body as never)
        : failed(failureOf(response.status, errorBody.safeParse(body).data))
    } catch {
      return failed(UNREACHABLE)
    } finally {
      clearTimeout(timer)
    }
  }
}
