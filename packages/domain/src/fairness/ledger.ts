import Fraction from 'fraction.js'
import type { GroupFamily } from '../model'
import { sharesOf } from './shares'

export type Tally = GroupFamily['tally']

export const EMPTY_TALLY: Tally = { drives: 0, ridersCarried: 0, fairShare: '0', lastDroveAt: null }

/** A trip as fairness sees it. */
export interface LedgerEntry {
  at: number
  weights: Record<string, number>
  drives: { familyId: string; ridersCarried: number }[]
}

/** Exact fractions are slow to add, so trips that are shared out alike are counted first. */
function sharesOwed(entries: LedgerEntry[]): Map<string, Fraction> {
  const texts = new Map(entries.map(({ weights }) => [weights, '']))
  for (const weights of texts.keys()) texts.set(weights, JSON.stringify(weights))
  const alike = new Map<string, { entry: LedgerEntry; count: number }>()
  for (const entry of entries) {
    const key = `${entry.drives.length} ${texts.get(entry.weights)}`
    alike.set(key, { entry, count: 1 + (alike.get(key)?.count ?? 0) })
  }
  const owed = new Map<string, Fraction>()
  for (const { entry, count } of alike.values()) {
    for (const [familyId, share] of sharesOf(entry.weights, entry.drives.length))
      owed.set(familyId, share.mul(count).add(owed.get(familyId) ?? 0))
  }
  return owed
}

export function addToTallies(
  tallies: Record<string, Tally>,
  entries: LedgerEntry[],
): Record<string, Tally> {
  const next = { ...tallies }
  for (const { at, drives } of entries) {
    for (const { familyId, ridersCarried } of drives) {
      const tally = next[familyId] ?? EMPTY_TALLY
      next[familyId] = {
        ...tally,
        drives: tally.drives + 1,
        ridersCarried: tally.ridersCarried + ridersCarried,
        lastDroveAt: Math.max(tally.lastDroveAt ?? at, at),
      }
    }
  }
  for (const [familyId, share] of sharesOwed(entries)) {
    const tally = next[familyId] ?? EMPTY_TALLY
    next[familyId] = { ...tally, fairShare: share.add(tally.fairShare).toFraction() }
  }
  return next
}

export function deficitOf(tally: Tally): Fraction {
  return new Fraction(tally.fairShare).sub(tally.drives)
}

/** Those who owe most come first, then those who drove longest ago. Ties keep the order given. */
export function byTurn<Family extends { tally: Tally }>(families: Family[]): Family[] {
  const lastDrive = ({ tally }: Family): number => tally.lastDroveAt ?? -1
  return families
    .map((family, index) => ({ family, index, deficit: deficitOf(family.tally) }))
    .sort(
      (a, b) =>
        b.deficit.compare(a.deficit) ||
        lastDrive(a.family) - lastDrive(b.family) ||
        a.index - b.index,
    )
    .map(({ family }) => family)
}
