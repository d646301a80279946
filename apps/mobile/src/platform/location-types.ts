import type { Fix, Point } from '@carpool/domain'

export type LocationAccess = 'precise' | 'approximate' | 'denied' | 'unasked'

export interface DeviceLocation {
  /** False in a browser, which shares only while the page is open, and only over HTTPS. */
  worksInBackground: boolean
  access(): Promise<LocationAccess>
  askForRide(): Promise<LocationAccess>
  /** Undefined if it is refused, or too rough to be a front door. */
  current(): Promise<Point | undefined>
  geocode?(address: string): Promise<Point | undefined>
  openSettings?(): Promise<void>
  /** Called once, as the app loads: a phone may start it only to deliver fixes. */
  handleFixes(onFixes: (fixes: Fix[]) => Promise<void>, onError: (error: unknown) => void): void
  startSharing(): Promise<void>
  stopSharing(): Promise<void>
}
