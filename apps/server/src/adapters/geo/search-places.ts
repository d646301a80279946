import { distanceMetres, type PlaceMatch, type Point } from '@carpool/domain'
import { isCommon, numberKeyOf, type Word, wordsOf } from './address-words'
import type { NamedEntry, PlaceIndex } from './place-index-store'

export const MAX_RESULTS = 8
const MAX_WORDS = 14
const SHORTEST_PREFIX = 3

/** What each word of the query earns or costs a candidate. Distance only breaks near ties. */
const POINTS = { name: 10, begun: 7, number: 13, area: 5, missing: -3, strayBefore: -4, town: -4 }

interface Scored extends PlaceMatch {
  score: number
}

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

/** The words that could be a house number: all those before the street, or the first few after it. */
function numberSpans(query: Word[], start: number, end: number): [number, number][] {
  const spans: [number, number][] = [
    [0, start],
    [end, end + 1],
    [end, end + 2],
    [end, end + 3],
  ]
  return spans.filter(
    ([from, to]) => from < to && to <= query.length && /^\d/.test(query[from]?.typed ?? ''),
  )
}

function matchesOf(
  index: PlaceIndex,
  query: Word[],
  entry: NamedEntry,
  withAddresses: boolean,
): Scored[] {
  const { key, kind, label, lat, lng, area, population } = entry
  const name = key.split(' ')
  return query.flatMap((_, start): Scored[] => {
    const { end, score } = align(query, start, name)
    if (end === start) return []
    const size = kind === 'town' ? POINTS.town + Math.log10(1 + population) / 2 : 0
    const stray = start * POINTS.strayBefore
    const own = {
      kind,
      label,
      lat,
      lng,
      score: score + size + stray + areaScore(query.slice(end), area),
    }
    if (!withAddresses) return [own]

    const addresses = numberSpans(query, start, end).flatMap(([from, to]) =>
      index
        .addresses(key, numberKeyOf(query.slice(from, to)))
        .map(({ area, ...address }): Scored => {
          const rest = (from === 0 ? 0 : stray) + areaScore(query.slice(Math.max(end, to)), area)
          return { ...address, kind: 'address', score: score + (to - from) * POINTS.number + rest }
        }),
    )
    return [own, ...addresses]
  })
}

/** Type-ahead search over one or more indexes, best first. */
export function searchPlaces(indexes: PlaceIndex[], text: string, near?: Point): PlaceMatch[] {
  const query = wordsOf(text).slice(0, MAX_WORDS)
  const last = query.at(-1)
  const telling = query.filter((word) => !isCommon(word))
  const lookups = (telling.some(({ typed }) => !/^\d/.test(typed)) ? telling : query).map(
    (word) => [word.standard, false] as const,
  )
  const begun =
    last && last.typed.length >= SHORTEST_PREFIX && !/^\d/.test(last.typed)
      ? [[last.typed, true] as const]
      : []

  const scored = indexes.flatMap((index) => {
    const found = [...lookups, ...begun].flatMap(([word, asPrefix]) =>
      index.withWord(word, asPrefix, near),
    )
    const entries = new Map(found.map((entry) => [`${entry.label} ${entry.lat}`, entry]))
    const streets = new Set<string>()
    return [...entries.values()].flatMap((entry) => {
      const isNewStreet = entry.kind === 'street' && streets.size < streets.add(entry.key).size
      return matchesOf(index, query, entry, isNewStreet)
    })
  })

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
