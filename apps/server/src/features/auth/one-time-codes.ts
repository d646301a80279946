import { randomBytes } from 'node:crypto'
import { Secret, TOTP } from 'otpauth'
import { hashToken } from './tokens'

const KEY_BYTES = 20
/** A code is taken one step early or late, since clocks differ and typing takes time. */
const STEPS_OF_GRACE = 1
const RECOVERY_CODE_COUNT = 8
/** Too many bits to guess, or to find from a fast hash. */
const RECOVERY_CODE_BYTES = 14

const bare = (typed: string): string => typed.replace(/[\s\p{Pd}]/gu, '').toLowerCase()

/** RFC 6238 with its usual values, which are the only ones that every authenticator app follows. */
export function newKey(email: string): { key: string; link: string } {
  const secret = new Secret({ size: KEY_BYTES })
  const link = new TOTP({ issuer: 'Carpool Organizer', label: email, secret }).toString()
  return { key: secret.base32, link }
}

/** The 30-second step that a code belongs to, if it is right for now. */
export function stepOf(typed: string, key: string, timestamp: number): number | undefined {
  const totp = new TOTP({ secret: key })
  const drift = totp.validate({ token: bare(typed), timestamp, window: STEPS_OF_GRACE })
  return drift === null ? undefined : totp.counter({ timestamp }) + drift
}

export function newRecoveryCodes(): string[] {
  return Array.from({ length: RECOVERY_CODE_COUNT }, () =>
    randomBytes(RECOVERY_CODE_BYTES)
      .toString('hex')
      .replace(/.{4}(?!$)/g, '$&-'),
  )
}

export const isRecoveryCode = (typed: string): boolean =>
  bare(typed).length === RECOVERY_CODE_BYTES * 2

export const hashRecoveryCode = (typed: string): string => hashToken(bare(typed))
