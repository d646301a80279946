import { addAway, removeAway, setWeekdayAvailability } from './availability-commands'

export const rotationCommands = { setWeekdayAvailability, addAway, removeAway }
