import { DAY_MS } from '@carpool/domain'
import type { Clock } from '../../clock'
import type { Db } from '../../db/schema'
import type { Identity } from '../../http/router'
import type { Bus } from '../../realtime/bus'
import {
  addDevice,
  type Device,
  deleteDevices,
  deleteDevicesBefore,
  deleteDevicesOf,
  devicesOf,
  findDevices,
  markSeen,
  rekeyDevice,
} from './device-store'
import { hashToken, newRecordId, newToken } from './tokens'

/** Long enough to outlast the summer holidays. */
const IDLE_LIMIT_MS = 120 * DAY_MS
const LIFETIME_MS = 400 * DAY_MS
const MAX_DEVICES_PER_USER = 50

const isLive = (
  { seenAt, createdAt }: Pick<Device, 'seenAt' | 'createdAt'>,
  now: number,
): boolean => now - seenAt <= IDLE_LIMIT_MS && now - createdAt <= LIFETIME_MS

/** A sign-in is a device: it has one token, and at most one push address. */
export class Sessions {
  constructor(
    private readonly db: Db,
    private readonly bus: Bus,
    private readonly clock: Clock,
    private readonly reader: Db,
  ) {}

  async start(userId: string, name = ''): Promise<string> {
    const token = newToken()
    const now = this.clock.now()
    const surplus = (await devicesOf(this.db, [userId])).slice(MAX_DEVICES_PER_USER - 1)
    await this.end(
      userId,
      surplus.map(({ id }) => id),
    )
    await addDevice(this.db, {
      id: newRecordId(),
      userId,
      name,
      tokenHash: hashToken(token),
      pushChannel: null,
      pushAddress: null,
      createdAt: now,
      seenAt: now,
    })
    return token
  }

  async identify(token: string): Promise<Identity | undefined> {
    const tokenHash = hashToken(token)
    return (await this.identifyAll([tokenHash])).get(tokenHash)
  }

  /** The sign-ins that still hold, by their token's hash. */
  async identifyAll(tokenHashes: string[]): Promise<Map<string, Identity>> {
    const identities = new Map<string, Identity>()
    for (const device of await findDevices(this.reader, tokenHashes)) {
      const now = this.clock.now()
      if (!isLive(device, now)) continue
      // Reads must go on even when nothing can be written.
      if (now - device.seenAt > DAY_MS) await markSeen(this.db, device.id, now).catch(() => {})
      identities.set(device.tokenHash, { userId: device.userId, deviceId: device.id })
    }
    return identities
  }

  async of(userId: string): Promise<Device[]> {
    return (await devicesOf(this.db, [userId])).filter((it) => isLive(it, this.clock.now()))
  }

  /** Answers with a new token for a sign-in, so that any copy of the old one is shut out. */
  async renew({ userId, deviceId }: Identity): Promise<string> {
    const token = newToken()
    await rekeyDevice(this.db, deviceId, { id: newRecordId(), tokenHash: hashToken(token) })
    this.bus.publish('signedOut', { userId, deviceIds: [deviceId] })
    return token
  }

  /** Ends a user's other sign-ins, and renews this one. */
  async keepOnly(identity: Identity): Promise<string> {
    await this.endAll(identity.userId, identity.deviceId)
    return this.renew(identity)
  }

  async end(userId: string, deviceIds: string[]): Promise<void> {
    if (deviceIds.length === 0) return
    await deleteDevices(this.db, userId, deviceIds)
    this.bus.publish('signedOut', { userId, deviceIds })
  }

  async endAll(userId: string, exceptDeviceId?: string): Promise<void> {
    const deviceIds = await deleteDevicesOf(this.db, userId, exceptDeviceId)
    this.bus.publish('signedOut', { userId, deviceIds })
  }

  /** Deletes them, so that their alerts stop too. */
  endLapsed(): Promise<void> {
    const now = this.clock.now()
    return deleteDevicesBefore(this.db, {
      seenAt: now - IDLE_LIMIT_MS,
      createdAt: now - LIFETIME_MS,
    })
  }
}
