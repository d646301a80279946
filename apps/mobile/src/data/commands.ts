import type { Failure, Result, Sent } from '@carpool/client'
import type { CommandIds, CommandInput, CommandName } from '@carpool/domain'
import { toast } from '@/ui/toast'
import { client } from './client'

/** Sends a command from a button. A refusal is shown, and the answer is then undefined. */
export async function act<Name extends CommandName>(
  name: Name,
  input: CommandInput<Name>,
): Promise<Sent | undefined> {
  return shown(await client.send(name, input))
}

export function shown<Value>(result: Result<Value>): Value | undefined {
  if (result.ok) return result.value
  toast(result.failure.message, { failed: true })
  return undefined
}

/** Ends a form's submit: carries on if the call worked, and otherwise gives the form its fault. */
export async function orFault<Value>(
  call: Promise<Result<Value>>,
  then: (value: Value) => unknown,
): Promise<Failure | undefined> {
  const result = await call
  if (!result.ok) return result.failure
  await then(result.value)
  return undefined
}

/** Whether to offer a command. The domain decides, with the guard that the server will use. */
export function can<Name extends CommandName>(name: Name, ids: CommandIds<Name>): boolean {
  return client.whyNot(name, ids) === undefined
}
