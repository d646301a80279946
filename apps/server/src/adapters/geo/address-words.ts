const SPELLINGS: Record<string, string> = {
  // "St" is both, so the two are one word here.
  street: 'st str strasse saint sankt',
  avenue: 'ave av avn',
  boulevard: 'blvd bl',
  road: 'rd',
  drive: 'dr',
  lane: 'ln',
  court: 'ct',
  place: 'pl platz',
  terrace: 'ter terr',
  parkway: 'pkwy pky',
  highway: 'hwy',
  turnpike: 'tpke tpk',
  expressway: 'expy expwy',
  circle: 'cir',
  crescent: 'cres',
  square: 'sq',
  trail: 'trl',
  way: 'wy weg',
  north: 'n',
  south: 's',
  east: 'e',
  west: 'w',
  northeast: 'ne',
  northwest: 'nw',
  southeast: 'se',
  southwest: 'sw',
}

const ORDINALS = `first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth
  thirteenth fourteenth fifteenth sixteenth seventeenth eighteenth nineteenth twentieth`

const STANDARD = new Map<string, string>([
  ...Object.entries(SPELLINGS).flatMap(([word, others]) =>
    others.split(' ').map((other) => [other, word] as const),
  ),
  ...ORDINALS.split(/\s+/).map((word, index) => [word, `${index + 1}`] as const),
  ['mt', 'mount'],
  ['ft', 'fort'],
  ['elem', 'elementary'],
])

/** German joins these to the street's name. */
const ENDINGS = ['strasse', 'str', 'weg', 'platz', 'gasse']
const JOINED_ENDING = new RegExp(`(\\p{L}{2})(${ENDINGS.join('|')})(?!\\p{L})`, 'gu')
/** A flat's own number is not on the map, and "No." only announces the house's. */
const NOT_ON_THE_MAP = /\b(?:apt|apartment|unit|flat|suite)\W*\d+[a-z]?\b|\bn[or](?=\W*\d)/g

const ALPHABET = 'abcdefghijklmnopqrstuvwxyz'

export interface Word {
  typed: string
  standard: string
}

/** Words such as "street" and "north" are in too many names to find one by. */
export function isCommon({ standard }: Word): boolean {
  return Object.hasOwn(SPELLINGS, standard)
}

function plainOf(text: string): string {
  return text
    .toLowerCase()
    .replace(/ß/g, 'ss')
    .normalize('NFD')
    .replace(/\p{M}|['’]/gu, '')
}

/** Splits text into words that compare alike whatever their case, accents, ordinals or abbreviations. */
export function wordsOf(text: string): Word[] {
  const plain = plainOf(text)
    .replace(NOT_ON_THE_MAP, ' ')
    .replace(/(?<![\p{L}\d])(\p{L})\.(?=\p{L}(?!\p{L}))/gu, '$1')
    .replace(/\bps\b/g, 'public school')
    .replace(/\bhs\b/g, 'high school')
    // After any other digit, "st" and "rd" are a street and a road.
    .replace(/(?<=1)st\b|(?<=3)rd\b|(?<=\d)(?:nd|th)\b/g, '')
    .replace(JOINED_ENDING, '$1 $2')
  return (plain.match(/\p{L}+|\d+/gu) ?? []).map(wordOf)
}

function wordOf(plain: string): Word {
  const typed = plain.replace(/([aou])e/g, '$1')
  return {
    typed,
    standard: STANDARD.get(plain) ?? (Object.hasOwn(SPELLINGS, plain) ? plain : typed),
  }
}

export const isNumber = (word: Word | undefined): boolean => /^\d/.test(word?.typed ?? '')

export const hasJoinedEnding = (text: string): boolean => plainOf(text).search(JOINED_ENDING) >= 0

/** The words with the last one's ending typed out, if it stops half-way, as "Landstra" does. */
export function withEndingFinished(words: Word[]): Word[] | undefined {
  const last = words.at(-1)?.typed ?? ''
  for (let cut = 2; cut < last.length; cut++) {
    const ending = ENDINGS.find((it) => it.startsWith(last.slice(cut)))
    if (ending) return [...words.slice(0, -1), wordOf(last.slice(0, cut)), wordOf(ending)]
  }
  return undefined
}

/** The words one slip away: a letter wrong, missing, extra or swapped. A short word has too many. */
export function slipsFrom(word: string): string[] {
  if (!/^[a-z]{4,30}$/.test(word)) return []
  return [...word, ''].flatMap((letter, at) => {
    const [before, after] = [word.slice(0, at), word.slice(at + 1)]
    const others = [...ALPHABET].flatMap((other) => [other + after, other + letter + after])
    return [after, after.slice(0, 1) + letter + after.slice(1), ...others].map((it) => before + it)
  })
}

export function keyOf(text: string): string {
  return wordsOf(text)
    .map(({ standard }) => standard)
    .join(' ')
}

/** "89-02", "89 2" and "8902" are one number, as are "12a" and "12 A". */
export function numberKeyOf(words: Word[]): string {
  return words
    .map((word, index) =>
      isNumber(word) && isNumber(words[index - 1]) ? word.typed.padStart(2, '0') : word.typed,
    )
    .join('')
}
