import type { Account } from '@carpool/contract'
import { type GroupState, isSharing, type LivePosition } from '@carpool/domain'
import type { Entry } from './outbox'
import type { Scopes } from './replica'
import type { Failure } from './result'

export interface ClientState {
  phase: 'starting' | 'signed_out' | 'signed_in'
  /** While signed out, this is whose sign-in ended by itself, if their queued commands still wait. */
  account: Account | null
  connection: 'connecting' | 'live' | 'offline'
  /** Whether a snapshot has come since the app was last opened. Until then, something may be missing. */
  caughtUp: boolean
  /** Why the latest call got no answer, until one does. */
  trouble: Failure | undefined
  /** How many commands that cannot queue are waiting for the server. */
  asking: number
  /** What the server has confirmed, with the pending commands replayed over it. */
  scopes: Scopes
  outbox: Entry[]
  /** By ride id. They are never stored. */
  positions: Record<string, LivePosition>
  /** The server's clock less the device's. */
  clockOffset: number
}

export const NO_DATA = {
  connection: 'connecting',
  caughtUp: false,
  trouble: undefined,
  scopes: {},
  outbox: [],
  positions: {},
} satisfies Partial<ClientState>

/** Drops the positions of rides that have stopped sharing, or whose group is gone. */
export function currentPositions(
  { positions, scopes }: ClientState,
  now: number,
): ClientState['positions'] {
  const rideIds = Object.keys(positions)
  if (rideIds.length === 0) return positions
  const sharing = Object.values(scopes)
    .flatMap((state) => Object.values((state as Partial<GroupState>).occurrences ?? {}))
    .flatMap((occurrence) =>
      occurrence.rides.filter((ride) => isSharing(occurrence, ride, now)).map(({ id }) => id),
    )
  if (rideIds.every((id) => sharing.includes(id))) return positions
  return Object.fromEntries(Object.entries(positions).filter(([id]) => sharing.includes(id)))
}
