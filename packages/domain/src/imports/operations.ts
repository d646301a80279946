import { importDaysOff } from './closures'
import { completeEvent, editFeed, feedDetails, removeFeed } from './feed-commands'

export const importCommands = { importDaysOff, editFeed, completeEvent, removeFeed }

export const importViews = { feedDetails }
