import { createHmac } from 'node:crypto'
import { keptValue } from './db/meta-store'
import type { Db } from './db/schema'
import { newToken } from './features/auth/tokens'

/** What makes this database itself. A restore changes both, perhaps under a server that is running. */
export class Instance {
  epoch = ''
  private secret = ''

  constructor(private readonly db: Db) {}

  async load(): Promise<void> {
    this.secret = await keptValue(this.db, 'secret', newToken)
    this.epoch = await keptValue(this.db, 'epoch', newToken)
  }

  readonly digest = (text: string): string =>
    createHmac('sha256', this.secret).update(text).digest('hex')
}
