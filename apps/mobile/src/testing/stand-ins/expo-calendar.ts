export const EntityTypes = { EVENT: 'event' }

interface Details {
  title: string
  notes: string
  startDate: Date
  endDate: Date
}

class Calendar {
  events: Details[] = []
  refusesWrites = false
  /** Only Android says. */
  isVisible: boolean | undefined
  readonly source = { name: 'iCloud' }

  constructor(
    readonly id: string,
    readonly title: string,
    readonly allowsModifications: boolean,
  ) {}

  async createEvent(details: Details): Promise<void> {
    if (this.refusesWrites) throw new Error('The calendar is read only.')
    this.events.push({ ...details })
  }

  async listEvents(from: Date, to: Date): Promise<object[]> {
    if (this.isVisible === false) return []
    return this.events
      .filter(({ startDate, endDate }) => endDate >= from && startDate <= to)
      .map((event) => ({
        ...event,
        startDate: event.startDate.toISOString(),
        endDate: event.endDate.toISOString(),
        update: async (details: Details) => Object.assign(event, details),
        delete: async () => this.events.splice(this.events.indexOf(event), 1),
      }))
  }
}

export const device = {
  access: 'full' as 'full' | 'add-only',
  calendars: [
    new Calendar('1', 'Family', true),
    new Calendar('2', 'Work', true),
    new Calendar('3', 'Public holidays', false),
  ],
}

// Asked for full access, the library reports iOS's add-only access as denied.
export const getCalendarPermissions = async (): Promise<object> => ({
  granted: device.access === 'full',
})
export const requestCalendarPermissions = getCalendarPermissions

export const getCalendars = async (): Promise<Calendar[]> => device.calendars
