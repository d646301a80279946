import { createGroup } from './group-commands'
import { groupInvite, joinGroup, welcomeFamily } from './joining'

export const groupCommands = { createGroup, joinGroup, welcomeFamily }
export const groupViews = { groupInvite }
