import { DAY_MS } from '@carpool/domain'
import type { Clock } from '../../clock'
import type { Db } from '../../db/schema'
import type { Identity } from '../../http/router'
import type { Bus } from '../../realtime/bus'
import {
  addDevice,
  deleteDevices,
  deleteDevicesUnseenSince,
  devicesOf,
  findDevice,
  markSeen,
} from './device-store'
import { hashToken, newRecordId, newToken } from './tokens'

/** Long enough to outlast the summer holidays. */
const IDLE_LIMIT_MS = 120 * DAY_MS
const LIFETIME_MS = 400 * DAY_MS
const MAX_DEVICES_PER_USER = 50

/** A sign-in is a device: it has one token, and at most one push address. */
export class Sessions {
  constructor(
    private readonly db: Db,
    private readonly bus: Bus,
    private readonly clock: Clock,
  ) {}

  async start(userId: string): Promise<string> {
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
      tokenHash: hashToken(token),
      pushChannel: null,
      pushAddress: null,
      createdAt: now,
      seenAt: now,
    })
    return token
  }

  async identify(token: string): Promise<Identity | undefined> {
    const device = await findDevice(this.db, hashToken(token))
    const now = this.clock.now()
    if (!device || now - device.seenAt > IDLE_LIMIT_MS || now - device.createdAt > LIFETIME_MS)
      return undefined
    // Reads must go on even when nothing can be written.
    if (now - device.seenAt > DAY_MS) await markSeen(this.db, device.id, now).catch(() => {})
    return { userId: device.userId, deviceId: device.id }
  }

  async end(userId: string, deviceIds: string[]): Promise<void> {
    if (deviceIds.length === 0) return
    await deleteDevices(this.db, deviceIds)
    this.bus.publish('signedOut', { userId, deviceIds })
  }

  async endAll(userId: string, exceptDeviceId?: string): Promise<void> {
    const deviceIds = (await devicesOf(this.db, [userId])).map(({ id }) => id)
    await this.end(
      userId,
      deviceIds.filter((id) => id !== exceptDeviceId),
    )
  }

  endIdle(): Promise<void> {
    return deleteDevicesUnseenSince(this.db, this.clock.now() - IDLE_LIMIT_MS)
  }
}
