import { lookup as systemLookup } from 'node:dns/promises'
import { isIP, type LookupFunction } from 'node:net'
import ipaddr from 'ipaddr.js'
import { Agent, buildConnector, type Dispatcher } from 'undici'

const TIMEOUT_MS = 10_000
const MAX_RESPONSE_BYTES = 1024 * 1024

export type Resolver = (hostname: string) => Promise<{ address: string; family: number }[]>

export class PrivateAddressError extends Error {
  readonly code = 'PRIVATE_ADDRESS'
}

const isPublic = (address: string): boolean => ipaddr.process(address).range() === 'unicast'

/**
 * An HTTP client for addresses that users supply. The check is made on the very address that is
 * about to be dialled, so neither a redirect nor a second DNS answer gets round it.
 */
export function createPublicAgent(
  resolve: Resolver = (hostname) => systemLookup(hostname, { all: true }),
  maxResponseSize = MAX_RESPONSE_BYTES,
): Dispatcher {
  const lookup: LookupFunction = (hostname, { all }, answer) => {
    resolve(hostname).then(
      (found) => {
        const [first] = found
        if (!first || !found.every(({ address }) => isPublic(address)))
          answer(new PrivateAddressError(), '')
        else if (all) answer(null, found)
        else answer(null, first.address, first.family)
      },
      (error) => answer(error, ''),
    )
  }
  const connect = buildConnector({ lookup, timeout: TIMEOUT_MS })
  return new Agent({
    headersTimeout: TIMEOUT_MS,
    bodyTimeout: TIMEOUT_MS,
    maxResponseSize,
    connect(options, callback): void {
      if (isIP(options.hostname) && !isPublic(options.hostname))
        callback(new PrivateAddressError(), null)
      else connect(options, callback)
    },
  })
}
