import { type Command, type Done, isRefusal, type Refusal, type World } from '../engine'
import { react, settle } from './settle'

/** A command from start to finish, as the server runs it. A device runs only the first line. */
export function runCommand(
  world: World,
  command: Command,
  input: Record<string, unknown>,
): Done | Refusal {
  const outcome = command.run(world, input)
  if (isRefusal(outcome)) return outcome
  if (command.settles) settle(world)
  react(world)
  return outcome
}
