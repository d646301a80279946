import { distanceMetres, type PlaceMatch, type Point } from '@carpool/domain'
import {
  hasJoinedEnding,
  isCommon,
  isNumber,
  numberKeyOf,
  slipsFrom,
  type Word,
  withEndingFinished,
  wordsOf,
} from './address-words'
import type { AddressEntry, NamedEntry, PlaceIndex } from './place-index-store'

export const MAX_RESULTS = 8
const MAX_WORDS = 14
const MAX_RESPELLINGS = 3
const SHORTEST_PREFIX = 3
const WORDS_IN_A_NAME = [2, 3, 4]

/** What each word of the query earns or costs a candidate. Distance only breaks near ties. */
const POINTS = {
  name: 10,
  begun: 7,
  number: 13,
  numberAfter: -1,
  area: 5,
  missing: -3,
  respelt: -4,
  strayBefore: -4,
  town: -4,
}

interface Scored extends PlaceMatch {
  score: number
}

const isTelling = (word: Word): boolean => !isNumber(word) && !isCommon(word)

/** The run of query words from `start` that follows a name, which may skip some of the name's words. */
function align(query: Word[], start: number, name: string[]): { end: number; score: number } {
  let end = start
  let score = 0
  for (const part of name) {
    const word = query[end]
    const begun =
      word && end === query.length - 1 && !/^\d/.test(part) && part.startsWith(word.typed)
    if (word?.standard === part || begun) end++
    score += word?.standard === part ? POINTS.name : begun ? POINTS.begun : POINTS.missing
  }
  return { end, score }
}

function areaScore(words: Word[], area: string): number {
  if (words.length === 0) return 0
  const parts = wordsOf(area)
  return (
    POINTS.area *
    words.filter(({ typed }) => parts.some((part) => part.typed.startsWith(typed))).length
  )
}

/** The words that could be a house number: those from the first number up to the street, or the first few after it. */
function numberSpans(query: Word[], start: number, end: number): [number, number][] {
  const spans: [number, number][] = [
    [query.findIndex(isNumber), start],
    [end, end + 1],
    [end, end + 2],
    [end, end + 3],
  ]
  return spans.filter(([from, to]) => from < to && to <= query.length && isNumber(query[from]))
}

function matchesOf(
  query: Word[],
  entry: NamedEntry,
  numbered?: (numberKey: string) => AddressEntry[],
): Scored[] {
  const { key, kind, label, lat, lng, area, population } = entry
  const name = key.split(' ')
  return query.flatMap((_, start): Scored[] => {
    const { end, score } = align(query, start, name)
    if (end === start) return []
    const size = kind === 'town' ? POINTS.town + Math.log10(1 + population) / 2 : 0
    const stray = start * POINTS.strayBefore
    const after = query.slice(end)
    const inArea = areaScore(after, area)
    // The 14 of "14 Alder" is a house's number, and has nothing to do with Marseille 14.
    const isChance =
      query.slice(start, end).every(isNumber) &&
      (kind === 'town' || (inArea === 0 && after.some(isTelling)))
    const own = isChance ? [] : [{ kind, label, lat, lng, score: score + size + stray + inArea }]
    if (!numbered) return own

    const addresses = numberSpans(query, start, end).flatMap(([from, to]) =>
      numbered(numberKeyOf(query.slice(from, to))).map(({ area, ...address }): Scored => {
        const rest =
          Math.min(from, start) * POINTS.strayBefore +
          (from > start ? POINTS.numberAfter : 0) +
          areaScore(query.slice(Math.max(end, to)), area)
        return { ...address, kind: 'address', score: score + (to - from) * POINTS.number + rest }
      }),
    )
    return [...own, ...addresses]
  })
}

function candidatesIn(index: PlaceIndex, query: Word[], near: Point | undefined): NamedEntry[] {
  const last = query.at(-1)
  const telling = query.filter((word) => !isCommon(word))
  const words = telling.every(isNumber) ? query : telling
  const isBegun = last && last.typed.length >= SHORTEST_PREFIX && !isNumber(last)
  // A large region has more names with a word such as "oak" than that word alone can fetch.
  const keys = query.flatMap((_, start) =>
    WORDS_IN_A_NAME.map((count) =>
      query
        .slice(start, start + count)
        .map(({ standard }) => standard)
        .join(' '),
    ),
  )
  const found = [
    ...words.flatMap(({ standard }) => index.withWord(standard, false, near)),
    ...(isBegun ? index.withWord(last.typed, true, near) : []),
  ]
  const known = new Set(found.map(({ key }) => key))
  for (const key of new Set(keys)) if (!known.has(key)) found.push(...index.named(key, near))
  return [...new Map(found.map((entry) => [`${entry.label} ${entry.lat}`, entry])).values()]
}

function matchesIn(index: PlaceIndex, query: Word[], near: Point | undefined): Scored[] {
  const streets = new Set<string>()
  return candidatesIn(index, query, near).flatMap((entry) => {
    const isNewStreet = entry.kind === 'street' && streets.size < streets.add(entry.key).size
    if (!isNewStreet) return matchesOf(query, entry)
    return matchesOf(query, entry, (number) => index.addresses(entry.key, number, near))
  })
}

/** The query with a letter put right, if one of its words begins no word in any index. */
function respellingsOf(query: Word[], indexes: PlaceIndex[]): Word[][] {
  const odd = query.find(
    (word) => isTelling(word) && !indexes.some((index) => index.hasPrefix(word.standard)),
  )
  const meant = odd ? indexes.flatMap((index) => index.wordsAmong(slipsFrom(odd.typed))) : []
  return [...new Set(meant)]
    .slice(0, MAX_RESPELLINGS)
    .map((typed) => query.map((word) => (word === odd ? { typed, standard: typed } : word)))
}

/** Type-ahead search over one or more indexes, best first. */
export function searchPlaces(indexes: PlaceIndex[], text: string, near?: Point): PlaceMatch[] {
  const query = wordsOf(text).slice(0, MAX_WORDS)
  const finished = withEndingFinished(query)
  const respellings = respellingsOf(query, indexes)
  const scored = indexes.flatMap((index) => [
    ...matchesIn(index, query, near),
    ...(finished ? matchesIn(index, finished, near) : [])
      .filter(({ label }) => hasJoinedEnding(label))
      // What was typed is one word begun, and not two whole ones.
      .map((match) => ({ ...match, score: match.score - 2 * POINTS.name + POINTS.begun })),
    ...respellings
      .flatMap((words) => matchesIn(index, words, near))
      .map((match) => ({ ...match, score: match.score + POINTS.respelt })),
  ])

  const ranked = scored
    .filter(({ score }) => score > 0)
    .map((match) => ({
      match,
      rank: match.score - (near ? Math.log10(100 + distanceMetres(near, match)) : 0),
    }))
    .sort((a, b) => b.rank - a.rank)
  const best = new Map<string, PlaceMatch>()
  for (const {
    match: { score, ...match },
  } of ranked) {
    if (best.size < MAX_RESULTS && !best.has(match.label)) best.set(match.label, match)
  }
  return [...best.values()]
}
