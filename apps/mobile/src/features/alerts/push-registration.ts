import { DEVICES, SERVER_INFO } from '@carpool/contract'
import { create } from 'zustand'
import { client } from '@/data/client'
import { unwrap } from '@/data/queries'
import type { AlertAccess } from '@/platform/notification-types'
import { notifications } from '@/platform/notifications'

/** `devices` is how many of the user's devices the server can reach, this one or not. */
export const usePush = create<{ access?: AlertAccess; registered?: boolean; devices?: number }>(
  () => ({}),
)

/** Tells the server how to reach this device, or that it no longer can. */
export async function registerForPush(): Promise<void> {
  const access = await notifications.access()
  usePush.setState({ access })
  try {
    const { webPushKey } = await unwrap(client.call(SERVER_INFO, undefined))
    // A failure to get an address may be passing, so the one that the server has is left alone.
    const address =
      access === 'granted'
        ? await notifications.pushAddress(webPushKey).catch(() => undefined)
        : null
    if (address !== undefined) await unwrap(client.call(DEVICES.setPush, { address }))
    usePush.setState({
      registered: Boolean(address),
      ...(await unwrap(client.call(DEVICES.reach, undefined))),
    })
  } catch {
    // Offline. It is tried again when the connection returns.
  }
}

export async function turnOnAlerts(): Promise<void> {
  await notifications.ask()
  await registerForPush()
}
