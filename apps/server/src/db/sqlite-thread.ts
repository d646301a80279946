import { Worker } from 'node:worker_threads'
import type { CompiledQuery, QueryResult } from 'kysely'

export const MAX_PREPARED_STATEMENTS = 1000
/** It holds nothing for long, and would otherwise let 48 MB of garbage gather. */
const YOUNG_HEAP_MB = 4

export type Statement = Pick<CompiledQuery, 'sql' | 'parameters'>

export const statement = (sql: string, ...parameters: unknown[]): Statement => ({ sql, parameters })

interface Answer {
  result?: QueryResult<unknown>
  fault?: { message: string; code?: string }
  inTransaction: boolean
}

/**
 * A connection to a SQLite file on a thread of its own, so that nothing else waits for the disk.
 * Nothing catches the thread's death, so that the process ends rather than serve without writing.
 */
export class SqliteThread {
  inTransaction = false
  private readonly worker: Worker

  constructor(file: string) {
    this.worker = new Worker(new URL('./sqlite-worker.js', import.meta.url), {
      execArgv: [],
      workerData: { file, maxStatements: MAX_PREPARED_STATEMENTS },
      resourceLimits: { maxYoungGenerationSizeMb: YOUNG_HEAP_MB },
    })
    // It then keeps the process alive only while an answer is awaited.
    this.worker.unref()
  }

  /** Runs them in order, up to any that fails, and answers for the last. One call at a time. */
  async run<Row>(statements: Statement[]): Promise<QueryResult<Row>> {
    const { result, fault } = await this.ask(statements)
    if (fault) throw Object.assign(new Error(fault.message), { code: fault.code })
    return result as QueryResult<Row>
  }

  async close(): Promise<void> {
    await this.ask('close')
    await this.worker.terminate()
  }

  private async ask(message: Statement[] | 'close'): Promise<Answer> {
    this.worker.postMessage(message)
    const answer = await new Promise<Answer>((resolve) => this.worker.once('message', resolve))
    this.inTransaction = answer.inTransaction
    return answer
  }
}
