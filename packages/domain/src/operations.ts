import type { z } from 'zod'
import { chatCommands } from './chat/operations'
import type { Command, View } from './engine'
import { groupCommands, groupViews } from './groups/operations'
import { homeCommands } from './homes/operations'
import { importCommands, importViews } from './imports/operations'
import { linkCommands } from './links/operations'
import { peopleCommands } from './people/operations'
import { rideCommands, rideViews } from './rides/operations'
import { rotationCommands } from './rotation/operations'
import { scheduleCommands } from './schedule/operations'
import { seatingCommands } from './seating/operations'

/** Every write that a person can make. Endpoints, the client's types and the outbox follow from it. */
export const COMMANDS = {
  ...peopleCommands,
  ...groupCommands,
  ...scheduleCommands,
  ...rideCommands,
  ...rotationCommands,
  ...seatingCommands,
  ...chatCommands,
  ...importCommands,
  ...homeCommands,
  ...linkCommands,
}

/** Every read that is filtered for its viewer. */
export const VIEWS = {
  ...groupViews,
  ...rideViews,
  ...importViews,
}

export type CommandName = keyof typeof COMMANDS
export type CommandInput<Name extends CommandName> = z.input<(typeof COMMANDS)[Name]['input']>
/** The ids that say what a command acts on. */
export type CommandIds<Name extends CommandName> = Parameters<(typeof COMMANDS)[Name]['whyNot']>[1]

export type ViewName = keyof typeof VIEWS
export type ViewInput<Name extends ViewName> = z.input<(typeof VIEWS)[Name]['input']>
export type ViewOutput<Name extends ViewName> = z.output<(typeof VIEWS)[Name]['output']>

export function commandNamed(name: CommandName): Command {
  return COMMANDS[name] as Command
}

export function viewNamed(name: ViewName): View {
  return VIEWS[name] as View
}
