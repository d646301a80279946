import { MINUTE_MS } from '@carpool/domain'
import { duration } from '@/ui/format'

/** "Leave in 12 min." */
export function countdown(verb: string, at: number, now: number): string {
  if (at - now > MINUTE_MS / 2) return `${verb} in ${duration(at - now)}.`
  return now - at < 2 * MINUTE_MS ? `${verb} now.` : `Due ${duration(now - at)} ago.`
}
