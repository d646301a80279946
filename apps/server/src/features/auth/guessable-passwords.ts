import { dictionary } from '@zxcvbn-ts/language-common'

const COMMON_PASSWORDS = new Set(dictionary['passwords-common'])
const PRODUCT_WORDS = ['carpool', 'organizer', 'organiser', 'school', 'family', 'password']
const LOOK_ALIKES: Record<string, string> = {
  a: '[a@4]',
  e: '[e3]',
  i: '[i1!]',
  l: '[l1]',
  o: '[o0]',
  s: '[s$5]',
}
/** What is left once the words that a guesser would try first are taken out. */
const MIN_REMAINDER_LENGTH = 8

export const isCommon = (password: string): boolean => COMMON_PASSWORDS.has(password.toLowerCase())

/** Whether a password is little more than the product's words and those of `context`. */
export function leansOnContext(password: string, context: string[]): boolean {
  const contextWords = context.flatMap((text) => text.toLowerCase().match(/\p{L}{3,}/gu) ?? [])
  const patterns = [...PRODUCT_WORDS, ...contextWords]
    .sort((a, b) => b.length - a.length)
    .map((word) => word.replace(/./gu, (letter) => LOOK_ALIKES[letter] ?? letter))
  const lowered = password.toLowerCase()
  const remainder = lowered.replace(new RegExp(patterns.join('|'), 'gu'), '')
  if (remainder === lowered) return false
  const rest = remainder.replace(/\s/g, '')
  return rest.length < MIN_REMAINDER_LENGTH || isCommon(rest)
}
