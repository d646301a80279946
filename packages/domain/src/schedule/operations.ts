import { addTrip } from './add-trip'

export const scheduleCommands = { addTrip }
