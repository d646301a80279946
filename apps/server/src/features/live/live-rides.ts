import type { FixReport, ServerFrame } from '@carpool/contract'
import {
  advanceTrack,
  conflict,
  EMPTY_TRACK,
  type LivePosition,
  type LiveRide,
  linkId,
  liveRideOf,
  parseScopeKey,
  positionOf,
  type Refusal,
  type RideIds,
  recordProgress,
  SECOND_MS,
  type Track,
} from '@carpool/domain'
import type { Clock } from '../../clock'
import { chunksOf } from '../../db/chunks'
import { type Engine, isStill, JOB, type Reading } from '../../engine/engine'
import { pauses } from '../../jobs/pauses'
import type { Bus } from '../../realtime/bus'
import type { Hub } from '../../realtime/hub'

/** Commits refresh a ride at once. This only bounds the harm of one that never arrived. */
const RECHECK_MS = 25 * SECOND_MS
/** The sweep checks a ride before its time is up, so that no fix waits for the database. */
const CHECK_EARLY_MS = 12 * SECOND_MS
const RIDES_A_CHECK = 100
const NOT_SHARING = conflict('not_sharing', 'This ride is not sharing its location.')

interface Entry {
  ids: RideIds
  /** Undefined while it is being read again. */
  ride: LiveRide | undefined
  source: Reading<unknown> | undefined
  readAt: number
  reading: Promise<void> | undefined
  generation: number
  track: Track
  position: LivePosition | null
}

/** The running rides' positions. They are here and nowhere else: no table, log or backup has them. */
export class LiveRides {
  private readonly byGroup = new Map<string, Map<string, Entry>>()

  constructor(
    private readonly engine: Engine,
    private readonly bus: Bus,
    private readonly hub: Hub,
    private readonly clock: Clock,
  ) {
    bus.on('fix', ({ ride: ids, track }) => this.show(this.entryFor(ids), track))
    bus.on('gap', () => this.refresh([...this.byGroup.keys()]))
    bus.on('commit', ({ updates }) => {
      const relevant = updates.filter(({ changes }) =>
        changes.some(({ table }) => table !== 'messages'),
      )
      return this.refresh(relevant.map(({ scope }) => parseScopeKey(scope).id))
    })
  }

  get size(): number {
    return [...this.byGroup.values()].reduce((sum, entries) => sum + entries.size, 0)
  }

  async report(
    userId: string,
    { fix, sentAt, groupId, occurrenceId, rideId }: FixReport,
  ): Promise<Refusal | undefined> {
    const entry = this.entryFor({ groupId, occurrenceId, rideId })
    const ride = this.known(entry) ?? (await this.reread(entry))
    if (ride?.driverId !== userId) return NOT_SHARING
    const step = advanceTrack(ride, entry.track, { fix, sentAt }, this.clock.now())
    if (!step) return undefined
    const { track, progress } = step
    this.send(entry, ride, track, step.position)
    this.bus.publishElsewhere('fix', { ride: entry.ids, track })
    if (progress)
      await this.engine.perform(JOB, (world) => recordProgress(world, entry.ids, progress))
    return undefined
  }

  async positionFor(userId: string, ids: RideIds): Promise<LivePosition | null> {
    const entry = this.entryFor(ids)
    const ride = this.known(entry) ?? (await this.reread(entry))
    return ride?.followerIds.includes(userId) ? entry.position : null
  }

  /** Forgets the rides whose time for sharing is up, and checks that the others are as they were read. */
  async sweep(): Promise<void> {
    const pause = pauses()
    const all = [...this.byGroup.values()].flatMap((entries) => [...entries.values()])
    for (const entries of chunksOf(all, RIDES_A_CHECK)) {
      const now = this.clock.now()
      for (const entry of entries) if (entry.ride && now >= entry.ride.endsAt) this.forget(entry)
      const due = entries.filter(
        ({ ride, readAt }) => ride && now < ride.endsAt && now - readAt >= CHECK_EARLY_MS,
      )
      const stored = await this.engine.versionsFor(due.flatMap(({ source }) => source ?? []))
      for (const entry of due) {
        if (entry.source && isStill(entry.source, stored)) entry.readAt = now
        else await this.reread(entry)
      }
      await pause()
    }
  }

  private entryFor(ids: RideIds): Entry {
    const key = linkId(ids.occurrenceId, ids.rideId)
    const entries = this.byGroup.get(ids.groupId) ?? new Map<string, Entry>()
    const known = entries.get(key)
    if (known) return known
    const entry = {
      ids,
      ride: undefined,
      source: undefined,
      readAt: 0,
      reading: undefined,
      generation: 0,
      track: EMPTY_TRACK,
      position: null,
    }
    this.byGroup.set(ids.groupId, entries.set(key, entry))
    return entry
  }

  private forget(entry: Entry): void {
    const { ids } = entry
    const key = linkId(ids.occurrenceId, ids.rideId)
    const entries = this.byGroup.get(ids.groupId)
    if (entries?.get(key) === entry) entries.delete(key)
    if (entries?.size === 0) this.byGroup.delete(ids.groupId)
  }

  private known({ ride, readAt }: Entry): LiveRide | undefined {
    const now = this.clock.now()
    return ride && now < ride.endsAt && now - readAt < RECHECK_MS ? ride : undefined
  }

  private async reread(entry: Entry): Promise<LiveRide | undefined> {
    entry.reading ??= this.readUntilCurrent(entry).finally(() => {
      entry.reading = undefined
    })
    await entry.reading
    return entry.ride
  }

  // A commit that lands during the read may have taken a follower away.
  private async readUntilCurrent(entry: Entry): Promise<void> {
    const { generation } = entry
    const source = await this.engine.reading(JOB, (world) => liveRideOf(world, entry.ids))
    if (generation !== entry.generation) return this.readUntilCurrent(entry)
    Object.assign(entry, { ride: source.result, source, readAt: this.clock.now() })
    if (!entry.ride) this.forget(entry)
  }

  private async refresh(groupIds: string[]): Promise<void> {
    const entries = groupIds.flatMap((groupId) => [...(this.byGroup.get(groupId)?.values() ?? [])])
    for (const entry of entries)
      Object.assign(entry, { ride: undefined, generation: entry.generation + 1 })
    await Promise.all(entries.map((entry) => this.show(entry)))
  }

  /** Sends the followers a track from another process or, after a change, the same one with new ETAs. */
  private async show(entry: Entry, newer?: Track): Promise<void> {
    const ride = this.known(entry) ?? (await this.reread(entry))
    const track = newer ?? entry.track
    if (ride && track !== EMPTY_TRACK)
      this.send(entry, ride, track, positionOf(ride, track).position)
  }

  private send(entry: Entry, ride: LiveRide, track: Track, position: LivePosition): void {
    entry.track = track
    entry.position = position
    const frame: ServerFrame = { type: 'position', rideId: entry.ids.rideId, position }
    this.hub.broadcast(ride.followerIds, Buffer.from(JSON.stringify(frame)))
  }
}
