import type { Account } from '@carpool/contract'
import { invalid, type Refusal } from '@carpool/domain'
import { hash, verify } from '@node-rs/argon2'

/** Argon2id, at the library's defaults, which are OWASP's. */
export function hashPassword(password: string): Promise<string> {
  return hash(password)
}

/** With no stored hash it does the same work, so timing does not show which accounts exist. */
export async function passwordMatches(
  stored: string | undefined,
  password: string,
): Promise<boolean> {
  if (stored !== undefined) return verify(stored, password)
  await hash(password)
  return false
}

export async function refuseGuessable(
  password: string,
  field: string,
  { displayName, email }: Omit<Account, 'id'>,
  publicUrl: string,
): Promise<Refusal | undefined> {
  const { isCommon, leansOnContext } = await import('./guessable-passwords')
  const advice = 'Try a few unrelated words.'
  if (isCommon(password)) return invalid(field, `That password is too easy to guess. ${advice}`)
  if (leansOnContext(password, [displayName, email, new URL(publicUrl).hostname]))
    return invalid(field, `That is too close to your name or to what this app is about. ${advice}`)
  return undefined
}
