import { setDriver } from './crew'

export const rideCommands = { setDriver }
