import { randomUUID } from 'node:crypto'
import { Cron } from 'croner'
import type { Logger } from 'pino'
import type { Database } from '../db/database'
import { takeLease } from './lease-store'

const LEASE_MS = 15_000

interface Job {
  pattern: string
  everyProcess: boolean
  work(): Promise<void>
  running?: Promise<void>
  next?: Promise<void>
}

/**
 * Runs sweeps over state. Each is safe to run twice, so the lease only saves work: it lets one
 * process do what several would otherwise race for.
 */
export class Scheduler {
  private readonly holder = randomUUID()
  private readonly jobs = new Map<string, Job>()
  private readonly crons: Cron[] = []
  /** How often each job has failed in this process. */
  readonly failures = new Map<string, number>()
  /** A long sweep checks this between steps. */
  stopping = false

  constructor(
    private readonly database: Database,
    private readonly log: Logger,
  ) {}

  add(
    name: string,
    pattern: string,
    work: () => Promise<void>,
    { everyProcess = false } = {},
  ): void {
    this.jobs.set(name, { pattern, work, everyProcess })
    this.failures.set(name, 0)
  }

  start(): void {
    for (const [name, { pattern, everyProcess }] of this.jobs) {
      const options = {
        protect: true,
        catch: (err: unknown) => this.log.error({ err, job: name }, 'no lease'),
      }
      this.crons.push(
        new Cron(pattern, options, async () => {
          if (everyProcess || (await this.holdsLease(name))) await this.run(name)
        }),
      )
    }
  }

  /** Runs a job now or, if it is running, once more after that. */
  run(name: string): Promise<void> {
    const job = this.jobs.get(name)
    if (!job || this.stopping) return Promise.resolve()
    if (job.running) {
      job.next ??= job.running.then(() => {
        job.next = undefined
        return this.run(name)
      })
      return job.next
    }
    job.running = job
      .work()
      .catch((err) => {
        this.failures.set(name, (this.failures.get(name) ?? 0) + 1)
        this.log.error({ err, job: name }, 'job failed')
      })
      .finally(() => {
        job.running = undefined
      })
    return job.running
  }

  async stop(): Promise<void> {
    this.stopping = true
    for (const cron of this.crons) cron.stop()
    await Promise.all([...this.jobs.values()].map((job) => job.running))
  }

  private async holdsLease(name: string): Promise<boolean> {
    const { db, pool } = this.database
    return !pool || takeLease(db, name, this.holder, Date.now(), Date.now() + LEASE_MS)
  }
}
