import { z } from 'zod'

export const nothing = z.object({})

/** One HTTP call, as the server mounts it and the client makes it. */
export interface Endpoint<
  Input extends z.ZodType = z.ZodType,
  Output extends z.ZodType = z.ZodType,
> {
  method: 'GET' | 'POST'
  path: string
  summary: string
  /** The JSON body. A GET has none, so that nothing personal lands in a URL. */
  input: Input
  output: Output
  /** For the few calls that carry a file. */
  maxBodyBytes?: number
}

export function endpoint<Input extends z.ZodType, Output extends z.ZodType>(
  definition: Endpoint<Input, Output>,
): Endpoint<Input, Output> {
  return definition
}
