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

const OTHER_SPELLINGS =
  'mt:mount ft:fort first:1 second:2 third:3 fourth:4 fifth:5 sixth:6 seventh:7 eighth:8 ninth:9 tenth:10'

const STANDARD = new Map<string, string>([
  ...Object.entries(SPELLINGS).flatMap(([word, others]) =>
    others.split(' ').map((other) => [other, word] as const),
  ),
  ...OTHER_SPELLINGS.split(' ').map((pair) => pair.split(':') as [string, string]),
])

export interface Word {
  typed: string
  standard: string
}

/** Words such as "street" and "north" are in too many names to find one by. */
export function isCommon({ standard }: Word): boolean {
  return Object.hasOwn(SPELLINGS, standard)
}

/** Splits text into words that compare alike whatever their case, accents, ordinals or abbreviations. */
export function wordsOf(text: string): Word[] {
  const plain = text
    .toLowerCase()
    .replace(/ß/g, 'ss')
    .normalize('NFD')
    .replace(/\p{M}|['’]/gu, '')
    .replace(/(\d)(?:st|nd|rd|th)\b/g, '$1')
    .replace(/(\p{L}{2})(strasse|str|weg|platz|gasse)\b/gu, '$1 $2')
  const fold = (word: string): string => word.replace(/([aou])e/g, '$1')
  return (plain.match(/\p{L}+|\d+/gu) ?? []).map((word) => {
    const standard = STANDARD.get(word) ?? (Object.hasOwn(SPELLINGS, word) ? word : fold(word))
    return { typed: fold(word), standard }
  })
}

export function keyOf(text: string): string {
  return wordsOf(text)
    .map(({ standard }) => standard)
    .join(' ')
}

/** "89-12", "89 12" and "8912" are one number, as are "12a" and "12 A". */
export function numberKeyOf(words: Word[]): string {
  return words.map(({ typed }) => typed).join('')
}
