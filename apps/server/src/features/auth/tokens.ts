import { hash, randomBytes } from 'node:crypto'

export function newToken(): string {
  return randomBytes(32).toString('base64url')
}

/** Only this is stored, so a copy of the database opens nothing. */
export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url')
}

export function newRecordId(): string {
  return randomBytes(10).toString('hex')
}
