import type { DeviceCalendars } from './calendar'

/** A browser has no calendar. The private feed serves it instead. */
export const calendars: DeviceCalendars | undefined = undefined
