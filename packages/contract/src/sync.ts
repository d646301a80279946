import { field, type RowChange, type ScopeKey, type ScopeState, TABLE_NAMES } from '@carpool/domain'
import { z } from 'zod'
import { endpoint } from './endpoint'

const MAX_SCOPES = 2000

const anyRow = z.looseObject({ id: z.string() })

export const versions = z.record(z.string().max(100), z.number().int())
export type Versions = Partial<Record<ScopeKey, number>>

/** What one command changed in one scope, which it took to `version`. */
export interface ScopeUpdate {
  scope: ScopeKey
  version: number
  /** Null if the reader may now see more or less of the scope, and must fetch it afresh. */
  changes: RowChange[] | null
}
export const scopeUpdate = z.object({
  scope: z.string(),
  version: z.number().int(),
  changes: z
    .array(z.object({ table: z.enum(TABLE_NAMES), id: z.string(), row: anyRow.nullable() }))
    .nullable(),
}) as z.ZodType<ScopeUpdate>

/** Every scope that the caller may hold. One that they have already comes without its state. */
export interface Snapshot {
  /** Changes when the server is restored from a backup, which makes all versions void. */
  epoch: string
  now: number
  scopes: { scope: ScopeKey; version: number; state?: ScopeState }[]
}

export const SYNC = endpoint({
  method: 'POST',
  path: '/api/sync',
  summary:
    'The state of each user, inbox, family and group scope that has changed since the given versions',
  input: z.object({
    epoch: z.string().max(100).nullable().default(null),
    versions: versions.refine((all) => Object.keys(all).length <= MAX_SCOPES).default({}),
  }),
  output: z.object({
    epoch: z.string(),
    now: field.instant,
    scopes: z.array(z.object({ scope: z.string(), version: z.number(), state: anyRow.optional() })),
  }) as z.ZodType<Snapshot>,
})
