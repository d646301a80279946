import { viewEndpoint } from '@carpool/contract'
import {
  type GroupState,
  isOpen,
  linkId,
  type RideIds,
  scopeKey,
  type ViewOutput,
} from '@carpool/domain'
import type { Call } from './api'
import { removeAll, type Storage } from './host'
import type { Scopes } from './replica'
import { type Result, success } from './result'

const PREFIX = 'sheet:'

export type RideSheet = ViewOutput<'rideSheet'>

/** A driver with no signal still needs the addresses, so each sheet that is read is kept until its ride is over. */
export class RideSheets {
  private stopped = false

  constructor(
    private readonly storage: Storage,
    private readonly call: Call,
  ) {}

  async kept(ids: RideIds): Promise<RideSheet | undefined> {
    const text = await this.storage.get(keyOf(ids))
    return text ? JSON.parse(text) : undefined
  }

  async read(ids: RideIds): Promise<Result<RideSheet>> {
    const result = (await this.call(viewEndpoint('rideSheet'), { ...ids })) as Result<RideSheet>
    if (result.ok && !this.stopped)
      await this.storage.set(keyOf(ids), JSON.stringify(result.value)).catch(() => {})
    if (result.ok || result.failure.kind === 'refused') return result
    const kept = await this.kept(ids)
    return kept ? success(kept) : result
  }

  /** A late answer must not be stored after a sign-out has cleared the device. */
  stop(): void {
    this.stopped = true
  }

  prune(scopes: Scopes, now: number): Promise<void> {
    return removeAll(this.storage, (key) => {
      if (!key.startsWith(PREFIX)) return false
      const [groupId = '', occurrenceId = ''] = key.slice(PREFIX.length).split(':')
      const occurrence = (scopes[scopeKey('group', groupId)] as GroupState | undefined)
        ?.occurrences[occurrenceId]
      return !occurrence || !isOpen(occurrence, now)
    })
  }
}

const keyOf = ({ groupId, occurrenceId, rideId }: RideIds): string =>
  PREFIX + linkId(groupId, occurrenceId, rideId)
