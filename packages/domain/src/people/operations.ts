import { createFamily } from './family-commands'

export const peopleCommands = { createFamily }
