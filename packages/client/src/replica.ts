import { type ScopeUpdate, type Snapshot, SYNC, type Versions } from '@carpool/contract'
import {
  applyChanges,
  NotAtHand,
  type ScopeKey,
  type ScopeState,
  scopesReadBy,
  World,
} from '@carpool/domain'
import type { Call } from './api'
import { Backoff } from './backoff'
import { readAll, type Storage } from './host'
import { jsonByRow } from './json-by-row'

const PREFIX = 'scope:'
const SAVE_DELAY_MS = 200
/** As in `held.state.occurrences[id]`. */
const ROW_DEPTH = 3

export type Scopes = Partial<Record<ScopeKey, ScopeState>>

interface Held {
  epoch: string
  version: number
  state: ScopeState
}

/** The confirmed state of the scopes that one adult holds, kept on the device. */
export class Replica {
  private readonly held = new Map<ScopeKey, Held>()
  private readonly unsaved = new Set<ScopeKey>()
  private readonly backoff = new Backoff()
  private saveTimer: ReturnType<typeof setTimeout> | undefined
  private running: Promise<boolean> | undefined
  private next: Promise<boolean> | undefined
  private stopped = false

  constructor(
    private readonly userId: string,
    private readonly storage: Storage,
    private readonly call: Call,
    private readonly events: { changed(): void; serverTime(now: number): void },
  ) {}

  get scopes(): Scopes {
    return Object.fromEntries([...this.held].map(([key, { state }]) => [key, state]))
  }

  async load(): Promise<void> {
    for (const [key, held] of await readAll<Held>(this.storage, PREFIX))
      this.held.set(key as ScopeKey, held)
  }

  /** Applies what follows on from the versions held. False if a snapshot is needed to catch up. */
  apply(updates: ScopeUpdate[]): boolean {
    let complete = true
    for (const { scope, version, changes } of updates) {
      const held = this.held.get(scope)
      if (changes && held?.version === version - 1)
        this.set(scope, { ...held, version, state: applyChanges(held.state, changes) })
      else if (!held || held.version < version) complete = false
    }
    return complete && this.holdsExactlyItsScopes()
  }

  /** Whether the device has exactly these versions. */
  matches(epoch: string, versions: Versions): boolean {
    return (
      Object.keys(versions).length === this.held.size &&
      [...this.held].every(([key, held]) => held.epoch === epoch && held.version === versions[key])
    )
  }

  /** Fetches a snapshot that is no older than this call. False if the server could not be reached. */
  sync(): Promise<boolean> {
    if (!this.running) {
      this.running = this.fetchSnapshot().finally(() => {
        this.running = undefined
      })
      return this.running
    }
    this.next ??= this.running.then(() => {
      this.next = undefined
      return this.sync()
    })
    return this.next
  }

  async save(): Promise<void> {
    clearTimeout(this.saveTimer)
    const keys = this.stopped ? [] : [...this.unsaved]
    this.unsaved.clear()
    const writes = keys.map((key) => {
      const held = this.held.get(key)
      return held
        ? this.storage.set(PREFIX + key, jsonByRow(held, ROW_DEPTH))
        : this.storage.remove(PREFIX + key)
    })
    // This is a cache: if the device is full, the server still has it all.
    await Promise.allSettled(writes)
  }

  stop(): void {
    this.stopped = true
    this.backoff.reset()
    clearTimeout(this.saveTimer)
  }

  private holdsExactlyItsScopes(): boolean {
    const world = new World((key) => this.held.get(key)?.state, {
      now: 0,
      actor: { kind: 'job' },
      commandId: '',
    })
    try {
      const keys = scopesReadBy(world, this.userId)
      return keys.length === this.held.size && keys.every((key) => this.held.has(key))
    } catch (error) {
      if (error instanceof NotAtHand) return false
      throw error
    }
  }

  private async fetchSnapshot(): Promise<boolean> {
    if (this.stopped) return false
    const [epoch = null] = [...this.held.values()].map((held) => held.epoch)
    const asked = [...this.held].filter(([, held]) => held.epoch === epoch)
    const versions: Versions = Object.fromEntries(asked.map(([key, { version }]) => [key, version]))
    const result = await this.call(SYNC, { epoch, versions: versions as Record<string, number> })
    if (this.stopped) return false
    if (!result.ok) {
      this.backoff.later(() => void this.sync())
      return false
    }
    this.backoff.reset()
    this.take(result.value, versions)
    return true
  }

  private take({ epoch, now, scopes }: Snapshot, asked: Versions): void {
    for (const key of this.held.keys())
      if (!scopes.some(({ scope }) => scope === key)) this.set(key, undefined)
    for (const { scope, version, state } of scopes) {
      const held = this.held.get(scope)
      // An update may have overtaken the snapshot. Otherwise even a lower version is the truth.
      const overtaken =
        held?.epoch === epoch && held.version !== asked[scope] && held.version > version
      if (state && !overtaken) this.set(scope, { epoch, version, state })
    }
    this.events.serverTime(now)
    this.events.changed()
  }

  private set(key: ScopeKey, held: Held | undefined): void {
    if (held) this.held.set(key, held)
    else this.held.delete(key)
    if (this.unsaved.size === 0) this.saveTimer = setTimeout(() => void this.save(), SAVE_DELAY_MS)
    this.unsaved.add(key)
  }
}
