import type { CalendarEvent } from '@carpool/domain'
import * as Calendar from 'expo-calendar'

export type EventDetails = Omit<CalendarEvent, 'occurrenceId' | 'groupId'>

export interface StoredEvent extends Omit<EventDetails, 'zone'> {
  update(details: EventDetails): Promise<void>
  remove(): Promise<void>
}

export interface WritableCalendar {
  id: string
  title: string
  account: string
  events(from: number, to: number): Promise<StoredEvent[]>
  create(details: EventDetails): Promise<void>
}

export interface DeviceCalendars {
  /** True only for full access. With iOS's "add only", nothing that was added could be removed. */
  hasAccess(ask: boolean): Promise<boolean>
  writable(): Promise<WritableCalendar[]>
}

function toNative({
  title,
  location,
  notes,
  startsAt,
  endsAt,
  zone,
}: EventDetails): Partial<Calendar.ModifiableEventProperties> & { location: string } {
  return {
    title,
    location,
    notes,
    timeZone: zone,
    startDate: new Date(startsAt),
    endDate: new Date(endsAt),
  }
}

function fromNative(event: Calendar.ExpoCalendarEvent): StoredEvent {
  return {
    title: event.title,
    location: event.location ?? '',
    notes: event.notes ?? '',
    startsAt: new Date(event.startDate).getTime(),
    endsAt: new Date(event.endDate).getTime(),
    update: (details) => event.update(toNative(details)),
    remove: () => event.delete(),
  }
}

export const calendars: DeviceCalendars | undefined = {
  hasAccess: async (ask) =>
    (await (ask ? Calendar.requestCalendarPermissions() : Calendar.getCalendarPermissions()))
      .granted,
  writable: async () =>
    (await Calendar.getCalendars(Calendar.EntityTypes.EVENT))
      // Android lists no events of a hidden calendar, so each sync would add every ride again.
      .filter(({ allowsModifications, isVisible }) => allowsModifications && isVisible !== false)
      .map((calendar) => ({
        id: calendar.id,
        title: calendar.title,
        account: calendar.source.name,
        events: async (from, to) =>
          (await calendar.listEvents(new Date(from), new Date(to))).map(fromNative),
        create: async (details) => void (await calendar.createEvent(toNative(details))),
      })),
}
