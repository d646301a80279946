import { isRefusal, type Refusal } from '@carpool/domain'
import type { Pool } from 'pg'
import {
  type RateLimiterAbstract,
  RateLimiterMemory,
  RateLimiterPostgres,
} from 'rate-limiter-flexible'

const WINDOW_SECONDS = 15 * 60

/** How many may fail in each window. A hall of 100 parents shares one address. */
const ALLOWANCES = {
  passwordByAccountAndAddress: 10,
  passwordByAccount: 50,
  passwordByAddress: 300,
  codeByAccount: 10,
  codeByAddress: 150,
  signUpByAddress: 300,
  calendarByAccount: 100,
  resetByAccount: 3,
  resetByAddress: 100,
}
type Keys = Partial<Record<keyof typeof ALLOWANCES, string>>

const TOO_MANY: Refusal = {
  refused: 'throttled',
  code: 'too_many_attempts',
  message: 'Too many tries. Wait 15 minutes, then try again.',
}

/** Limits guessing. On PostgreSQL the counts are shared by all processes. */
export class Attempts {
  private readonly counter: RateLimiterAbstract

  constructor(
    pool: Pool | undefined,
    private readonly digest: (text: string) => string,
  ) {
    const options = { points: Number.MAX_SAFE_INTEGER, duration: WINDOW_SECONDS }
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

  /** Counts before trying, so that guesses made at once cannot slip past, and forgives a good one. */
  async limit<Result>(
    keys: Keys,
    attempt: () => Promise<Result | Refusal>,
    counts: (result: Result | Refusal) => boolean = isRefusal,
  ): Promise<Result | Refusal> {
    const counters = Object.entries(keys).map(([name, key]) => ({
      key: this.digest(`${name}:${key}`),
      allowance: ALLOWANCES[name as keyof Keys],
    }))
    const within = await Promise.all(
      counters.map(
        async ({ key, allowance }) => (await this.counter.penalty(key)).consumedPoints <= allowance,
      ),
    )
    const result = within.every(Boolean) ? await attempt() : TOO_MANY
    if (result === TOO_MANY || !counts(result)) {
      await Promise.all(counters.map(({ key }) => this.counter.reward(key)))
    }
    return result
  }
}
