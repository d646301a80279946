import { field } from '@carpool/domain'
import { z } from 'zod'
import { password, renewal } from './auth'
import { endpoint } from './endpoint'

const signIn = z.object({
  id: field.id,
  device: z.string(),
  isThisOne: z.boolean(),
  startedAt: field.instant,
  /** It may have been used for up to a day after this. */
  seenAt: field.instant,
})
export type SignIn = z.infer<typeof signIn>

// Not in the index, so that only the screen that needs these downloads them.
export const SIGN_INS = {
  list: endpoint({
    method: 'GET',
    path: '/auth/sign-ins',
    summary: 'Where the account is signed in, the most recently used first',
    input: z.void(),
    output: z.array(signIn),
  }),
  end: endpoint({
    method: 'POST',
    path: '/auth/sign-ins/end',
    summary: 'End one other sign-in, or all others, and renew this one',
    input: z.object({ which: z.union([field.id, z.literal('others')]), password }),
    output: renewal,
  }),
}
