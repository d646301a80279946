import type { Kysely } from 'kysely'

/** The tables that only the server knows. The rest are the domain's `TABLES`. */
export interface Schema {
  meta: { key: string; value: string }
  scopes: { key: string; version: number; tendAt: number | null }
  receipts: { actor: string; commandId: string; resultId: string | null; createdAt: number }
  leases: { job: string; holder: string; expiresAt: number }
  users: { id: string; email: string; displayName: string }
  passwords: { userId: string; hash: string }
  resetTokens: { tokenHash: string; userId: string; expiresAt: number }
  secondFactors: { userId: string; key: string; lastStep: number | null }
  recoveryCodes: { userId: string; codeHash: string }
  devices: {
    id: string
    userId: string
    name: string
    tokenHash: string
    pushChannel: 'expo' | 'web' | null
    pushAddress: string | null
    createdAt: number
    seenAt: number
  }
  deliveries: {
    id: string
    userId: string
    notificationId: string
    /** Null for e-mail, which goes to the account. */
    deviceId: string | null
    step: 'send' | 'retry' | 'receipt'
    ticketId: string | null
    dueAt: number
  }
  calendarFeeds: { userId: string; nonce: string; tokenHash: string }
}

export type Db = Kysely<Schema>

export type StoredRow = Record<string, string | number | null>

/** For stores that work on the domain's tables by name. */
export function untyped(db: Db): Kysely<Record<string, StoredRow>> {
  return db as unknown as Kysely<Record<string, StoredRow>>
}
