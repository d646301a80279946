import { type Command, type Done, isRefusal, type Refusal, type World } from '../engine'
import { refuseTooManySeats } from '../seating/seat-limit'
import { react, settle } from './settle'

/** A command from start to finish, as the server runs it. A device runs only the first line. */
export function runCommand(
  world: World,
  command: Command,
  input: Record<string, unknown>,
): Done | Refusal {
  const outcome = command.run(world, input)
  if (isRefusal(outcome)) return outcome
  const tooMany = refuseTooManySeats(world)
  if (tooMany) return tooMany
  if (command.settles) settle(world)
  react(world)
  return outcome
}
