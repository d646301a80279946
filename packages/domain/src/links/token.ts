import { sha256 } from '@noble/hashes/sha2.js'
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js'
import { z } from 'zod'

const NOT_WHOLE = 'This link is not complete. Open it again from the message, or ask for a new one.'

/** 128 random bits, made on the sender's device. */
export const linkToken = z.string(NOT_WHOLE).regex(/^[0-9a-f]{32}$/, NOT_WHOLE)

export const linkTokenHash = z.string().regex(/^[0-9a-f]{64}$/)

export function hashLinkToken(token: string): string {
  return bytesToHex(sha256(utf8ToBytes(token)))
}

export const LINK_PATH = '/ride'

/** A browser sends a fragment to no server, so no log or referrer can hold the token. */
export function linkUrl(publicUrl: string, token: string): string {
  return `${publicUrl}${LINK_PATH}#${token}`
}
