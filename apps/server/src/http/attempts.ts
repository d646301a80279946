import { isRefusal, type Refusal } from '@carpool/domain'
import type { Pool } from 'pg'
import {
  type RateLimiterAbstract,
  RateLimiterMemory,
  RateLimiterPostgres,
} from 'rate-limiter-flexible'

const throttled = (message: string): Refusal => ({
  refused: 'throttled',
  code: 'too_many_attempts',
  message,
})

const QUARTER_HOUR = {
  seconds: 15 * 60,
  refusal: throttled('Too many tries. Wait 15 minutes, then try again.'),
}

/** How many may fail in each window. A hall of 100 parents shares one address. */
const ALLOWANCES = {
  passwordByAccountAndAddress: { ...QUARTER_HOUR, count: 10 },
  passwordByAccount: { ...QUARTER_HOUR, count: 50 },
  passwordByAddress: { ...QUARTER_HOUR, count: 300 },
  codeByAccount: { ...QUARTER_HOUR, count: 10 },
  // Room for a typo each, and for all their right codes, which count while they are being checked.
  codeByAddress: { ...QUARTER_HOUR, count: 250 },
  signUpByAddress: { ...QUARTER_HOUR, count: 300 },
  calendarByAccount: { ...QUARTER_HOUR, count: 100 },
  resetByAccount: { ...QUARTER_HOUR, count: 3 },
  resetByAddress: { ...QUARTER_HOUR, count: 100 },
  // Six digits would not last a year against a limit that starts afresh every quarter of an hour.
  secondFactorByAccount: {
    count: 20,
    seconds: 24 * 60 * 60,
    refusal: throttled('Too many wrong codes. Use a recovery code, or try again in a day.'),
  },
}
type Keys = Partial<Record<keyof typeof ALLOWANCES, string>>

/** Limits guessing. On PostgreSQL the counts are shared by all processes. */
export class Attempts {
  private readonly counter: RateLimiterAbstract

  constructor(
    pool: Pool | undefined,
    private readonly digest: (text: string) => string,
  ) {
    const options = { points: Number.MAX_SAFE_INTEGER, duration: QUARTER_HOUR.seconds }
    const table = {
      storeClient: pool,
      storeType: 'pool',
      tableName: 'attempts',
      tableCreated: true,
    }
    this.counter = pool
      ? new RateLimiterPostgres({ ...options, ...table })
      : new RateLimiterMemory(options)
  }

  /**
   * Counts before trying, so that guesses made at once cannot slip past. It then forgives a good
   * try, and one that the server itself failed.
   */
  async limit<Result>(
    keys: Keys,
    attempt: () => Promise<Result | Refusal>,
    counts: (result: Result | Refusal) => boolean = isRefusal,
  ): Promise<Result | Refusal> {
    const counters = await Promise.all(
      Object.entries(keys).map(async ([name, value]) => {
        const { count, seconds, refusal } = ALLOWANCES[name as keyof Keys]
        const key = this.digest(`${name}:${value}`)
        const { consumedPoints } = await this.counter.penalty(key, 1, { customDuration: seconds })
        return { key, refusal, isOver: consumedPoints > count }
      }),
    )
    let stands = false
    try {
      const over = counters.find(({ isOver }) => isOver)
      if (over) return over.refusal
      const result = await attempt()
      stands = counts(result)
      return result
    } finally {
      if (!stands) await Promise.all(counters.map(({ key }) => this.counter.reward(key)))
    }
  }
}
