import { type CommandName, commandNamed, type ViewName, viewNamed } from '@carpool/domain'
import { z } from 'zod'
import type { Endpoint } from './endpoint'
import { scopeUpdate } from './sync'

export const commandId = z.string().regex(/^[\w-]{8,64}$/, 'A command needs a random id.')

const commandReply = z.object({
  id: z.string().optional(),
  /** Null if the command had been carried out before, so that only a snapshot shows its effect. */
  updates: z.array(scopeUpdate).nullable(),
})

const kebabCase = (name: string): string => name.replace(/[A-Z]/g, (it) => `-${it.toLowerCase()}`)

export function commandEndpoint(
  name: CommandName,
): Endpoint<z.ZodObject<{ commandId: typeof commandId }, z.core.$loose>, typeof commandReply> {
  const { summary, input } = commandNamed(name)
  const path = `/api/commands/${kebabCase(name)}`
  return { method: 'POST', path, summary, input: input.extend({ commandId }), output: commandReply }
}

export function viewEndpoint(name: ViewName): Endpoint<z.ZodObject> {
  const { summary, input, output } = viewNamed(name)
  return { method: 'POST', path: `/api/views/${kebabCase(name)}`, summary, input, output }
}
