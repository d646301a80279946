import type { Result } from '@carpool/client'
import { SERVER_INFO, type ServerInfo } from '@carpool/contract'
import type { ViewInput, ViewName, ViewOutput } from '@carpool/domain'
import { QueryClient, type UseQueryResult, useQuery } from '@tanstack/react-query'
import { client } from './client'
import { useIsOffline } from './state'

/** For what is not in the replica: filtered views, searches and history. None of it is stored. */
export const queries = new QueryClient({
  defaultOptions: { queries: { retry: false, networkMode: 'always', gcTime: 60_000 } },
})

export async function unwrap<Value>(call: Promise<Result<Value>>): Promise<Value> {
  const result = await call
  if (!result.ok) throw new Error(result.failure.message)
  return result.value
}

/** `version` is anything whose change means that the answer may have changed. */
export function useView<Name extends ViewName>(
  name: Name,
  input: ViewInput<Name>,
  { version, enabled = true }: { version?: unknown; enabled?: boolean } = {},
): UseQueryResult<ViewOutput<Name>> {
  return useQuery({
    queryKey: [name, input, version],
    queryFn: () => unwrap(client.view(name, input)),
    enabled,
  })
}

export function useServerInfo(): ServerInfo | undefined {
  const enabled = !useIsOffline()
  return useQuery({
    queryKey: ['server'],
    queryFn: () => unwrap(client.call(SERVER_INFO, undefined)),
    staleTime: Number.POSITIVE_INFINITY,
    enabled,
  }).data
}
