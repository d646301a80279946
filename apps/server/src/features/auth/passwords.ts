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

export async function refuseCommon(password: string, field: string): Promise<Refusal | undefined> {
  const { COMMON_PASSWORDS } = await import('./common-passwords')
  if (!COMMON_PASSWORDS.has(password.toLowerCase())) return undefined
  return invalid(field, 'That password is too easy to guess. Try a few unrelated words.')
}
