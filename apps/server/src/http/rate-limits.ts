import {
  commandEndpoint,
  type Endpoint,
  HISTORY,
  LINKS,
  PLACE_SEARCH,
  POSITIONS,
} from '@carpool/contract'
import { type Refusal, SECOND_MS } from '@carpool/domain'
import { RateLimiterMemory } from 'rate-limiter-flexible'

/** Each kind is counted by itself, so a flood of searches holds up no command. */
export const CALLS_A_MINUTE = {
  command: 1000,
  message: 300,
  search: 300,
  download: 10,
  other: 1000,
}
type Kind = keyof typeof CALLS_A_MINUTE

export const TOO_FAST: Refusal = {
  refused: 'throttled',
  code: 'too_fast',
  message: "That's too much at once. Wait a minute, then try again.",
}

const KINDS = new Map<string, Kind | undefined>([
  [commandEndpoint('sendMessage').path, 'message'],
  [LINKS.command.path, 'command'],
  [PLACE_SEARCH.path, 'search'],
  [HISTORY.csv.path, 'download'],
  [HISTORY.familyData.path, 'download'],
  // A fix is never stored, and costs little more to pass on than to refuse.
  [POSITIONS.report.path, undefined],
])

/** What a call counts as, if it is counted. `Attempts` limits the calls that lead to signing in. */
export function kindOf({ path }: Endpoint, signedIn: boolean): Kind | undefined {
  if (KINDS.has(path) || !signedIn) return KINDS.get(path)
  return path.startsWith('/api/commands/') ? 'command' : 'other'
}

/** Limits how fast one caller may go. Each process counts in its own memory, so it stores nothing. */
export class RateLimits {
  private readonly counter = new RateLimiterMemory({
    points: Number.MAX_SAFE_INTEGER,
    duration: 60,
  })

  /** Counts a call. If it is one too many, answers with the seconds to wait. */
  async count(kind: Kind, caller: string): Promise<number | undefined> {
    const { consumedPoints, msBeforeNext } = await this.counter.penalty(`${kind}:${caller}`)
    return consumedPoints > CALLS_A_MINUTE[kind] ? Math.ceil(msBeforeNext / SECOND_MS) : undefined
  }
}
