import { z } from 'zod'

/** The body of every 4xx and 5xx answer. */
export const errorBody = z.object({
  code: z.string(),
  message: z.string(),
  field: z.string().optional(),
})
export type ErrorBody = z.infer<typeof errorBody>
