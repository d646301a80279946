import type { PushAddress } from '@carpool/contract'

export type AlertAccess = 'granted' | 'denied' | 'unasked' | 'unsupported'

export interface LocalAlert {
  id: string
  title: string
  body: string
  url: string
}

export interface DeviceNotifications {
  access(): Promise<AlertAccess>
  ask(): Promise<void>
  pushAddress(webPushKey: string): Promise<PushAddress>
  /** Shows an alert from the device itself. */
  show(alert: LocalAlert): Promise<void>
  /** Makes these the only ones waiting. They fire with no network. A browser cannot do this. */
  schedule(alerts: (LocalAlert & { at: number })[]): Promise<void>
  /** Opens the setting without which some phones put off a scheduled alert. */
  allowExactTimes?: () => Promise<void>
  /** Takes back all that is waiting or showing, as someone signs out. */
  clear(): Promise<void>
  onTap(listener: (url: string) => void): () => void
  /** Called once, as the app loads: a phone may start it only to deliver a push. */
  handlePushes(listener: () => Promise<void>): void
}
