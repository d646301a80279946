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
/** Each word that a guesser would try first counts as one character. */
const MIN_EFFECTIVE_LENGTH = 8

export const isCommon = (password: string): boolean => COMMON_PASSWORDS.has(password.toLowerCase())

/** Whether a password is little more than the product's words and those of `context`. */
export function leansOnContext(password: string, context: string[]): boolean {
  const contextWords = context.flatMap((text) => text.toLowerCase().match(/\p{L}{3,}/gu) ?? [])
  const patterns = [...PRODUCT_WORDS, ...contextWords]
    .sort((a, b) => b.length - a.length)
    .map((word) => word.replace(/./gu, (letter) => LOOK_ALIKES[letter] ?? letter))
  const between = password.toLowerCase().split(new RegExp(patterns.join('|'), 'u'))
  const words = between.length - 1
  const rest = between.join('')
  return words > 0 && (rest.length + words < MIN_EFFECTIVE_LENGTH || isCommon(rest.trim()))
}
