import type { LivePosition } from '@carpool/domain'
import { z } from 'zod'
import { fixReport } from './positions'
import type { ScopeUpdate, Versions } from './sync'

export const SOCKET_PATH = '/api/socket'
export const HEARTBEAT_MS = 25_000

/** Close codes. Any other means that the device should reconnect. */
export const CLOSE = { badFrame: 4400, signedOut: 4401, tooSlow: 4408, tooMany: 4429 } as const

export const clientFrame = z.discriminatedUnion('type', [
  // The token comes in the first frame, since a URL would be logged.
  z.object({ type: z.literal('hello'), token: z.string().max(100) }),
  fixReport.extend({ type: z.literal('fix') }),
])
export type ClientFrame = z.infer<typeof clientFrame>

export type ServerFrame =
  | { type: 'heartbeat'; epoch: string; now: number; versions: Versions }
  | { type: 'changes'; commandId: string; updates: ScopeUpdate[] }
  | { type: 'position'; rideId: string; position: LivePosition }
