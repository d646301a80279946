import { z } from 'zod'
import { point } from '../places/place'
import { isZone } from '../time/zones'

// Each input's rule is declared here once, for the forms and the server alike.

export const id = z.string().regex(/^[0-9a-f]{20}$/, 'That link is not one of ours.')

/** Milliseconds since 1970. */
export const instant = z.number().int().min(0).max(8_000_000_000_000)

export const day = z.iso
  .date('Choose a date.')
  .refine((value) => value >= '2000' && value < '2200', 'Choose a date in this century.')

export const time = z.string('Choose a time.').regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Choose a time.')

export const zone = z.string().max(64).refine(isZone, 'That time zone is not known.')

export const weekday = z.number().int().min(0).max(6)

export const weekdays = z
  .array(weekday)
  .max(7)
  .overwrite((days) => [...new Set(days)].sort())

export const direction = z.enum(['to', 'from'])
export type Direction = z.infer<typeof direction>

/** Text of any number of lines, which may be empty. */
export function paragraph(max: number): z.ZodString {
  return z
    .string()
    .overwrite((value) => value.replace(/[^\P{Cc}\n\t]|\p{Cs}/gu, '').trim())
    .max(max, `Use ${max} characters or fewer.`)
}

/** One line of text, which must be filled in. */
export function line(max: number, whenEmpty: string): z.ZodString {
  return z
    .string(whenEmpty)
    .overwrite((value) => value.replace(/[\p{Cc}\p{Cs}\s]+/gu, ' ').trim())
    .min(1, whenEmpty)
    .max(max, `Use ${max} characters or fewer.`)
}

export const email = z
  .string('Enter your e-mail address.')
  .trim()
  .toLowerCase()
  .max(254)
  .regex(z.regexes.html5Email, 'Enter an e-mail address, like sam@example.com.')

export const displayName = line(60, 'Enter your name.')

export const chosenPlace = z.object(
  { ...point.shape, label: line(200, 'Enter the address or a name for this place.') },
  'Choose a place.',
)

export const locale = z
  .string()
  .regex(/^[a-z]{2,3}(-[A-Z][a-z]{3})?(-([A-Z]{2}|\d{3}))?$/, 'That language is not known.')
