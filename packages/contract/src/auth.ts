import { field, userRow } from '@carpool/domain'
import { z } from 'zod'
import { endpoint, nothing } from './endpoint'

const MAX_PASSWORD_LENGTH = 256

export const newPassword = z
  .string('Choose a password.')
  .min(8, 'Use 8 characters or more.')
  .max(MAX_PASSWORD_LENGTH, `Use ${MAX_PASSWORD_LENGTH} characters or fewer.`)

export const password = z
  .string('Enter your password.')
  .min(1, 'Enter your password.')
  .max(MAX_PASSWORD_LENGTH)

/** From an authenticator app, or a recovery code. Only an account with a second factor needs one. */
const code = z.string().trim().max(100, 'That is too long for a code.').optional()
/** The refusal that asks for it. */
export const CODE_NEEDED = 'code_needed'

export const proof = z.object({ password, code })

/** The token that takes the place of the caller's. */
export const renewal = z.object({ token: z.string() })

export const account = userRow.pick({ id: true, email: true, displayName: true })
export type Account = z.infer<typeof account>

const session = z.object({ token: z.string(), user: account })
export type Session = z.infer<typeof session>

export const AUTH = {
  signUp: endpoint({
    method: 'POST',
    path: '/auth/signup',
    summary: 'Create an account and sign in',
    input: z.object({
      displayName: field.displayName,
      email: field.email,
      password: newPassword,
      locale: field.locale.default('en-US'),
    }),
    output: session,
  }),
  signIn: endpoint({
    method: 'POST',
    path: '/auth/login',
    summary: 'Sign in',
    input: z.object({ email: field.email, password, code }),
    output: session,
  }),
  me: endpoint({
    method: 'GET',
    path: '/auth/me',
    summary: 'The account that the token belongs to',
    input: z.void(),
    output: account,
  }),
  signOut: endpoint({
    method: 'POST',
    path: '/auth/logout',
    summary: 'End this sign-in, and its alerts',
    input: z.unknown(),
    output: nothing,
  }),
  askForReset: endpoint({
    method: 'POST',
    path: '/auth/reset',
    summary: 'E-mail a password reset link. The answer is the same for unknown addresses',
    input: z.object({ email: field.email }),
    output: z.object({ canMail: z.boolean() }),
  }),
  resetPassword: endpoint({
    method: 'POST',
    path: '/auth/reset/confirm',
    summary: 'Set a new password with a reset link, which ends every other sign-in',
    input: z.object({ token: z.string().max(100), password: newPassword, code }),
    output: session,
  }),
  changePassword: endpoint({
    method: 'POST',
    path: '/auth/password',
    summary: 'Change the password, which ends every other sign-in and renews this one',
    input: z.object({ password, newPassword, code }),
    output: renewal,
  }),
  deleteAccount: endpoint({
    method: 'POST',
    path: '/auth/delete',
    summary: 'Delete the account for good',
    input: proof,
    output: nothing,
  }),
}
