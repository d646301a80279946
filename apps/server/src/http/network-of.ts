import { isIPv4 } from 'node:net'
import ipaddr from 'ipaddr.js'

/** What limits count as one address. On IPv6 one home or phone has a whole /64 to choose from. */
export function networkOf(address: string): string {
  if (isIPv4(address) || !ipaddr.isValid(address)) return address
  const parsed = ipaddr.process(address)
  return parsed instanceof ipaddr.IPv6 ? parsed.parts.slice(0, 4).join(':') : parsed.toString()
}
