import Fraction from 'fraction.js'
import { remembering } from '../remembering'

const REMEMBERED_SPLITS = 1000

// Exact fractions are slow, and most trips are shared out alike.
const splits = remembering<Fraction[]>(REMEMBERED_SPLITS)

function split(heaviestFirst: number[], drives: number): Fraction[] {
  // With more drives than families to owe them, the cap has to give way.
  const capped = drives <= heaviestFirst.length
  let weightLeft = heaviestFirst.reduce((sum, weight) => sum + weight, 0)
  let drivesLeft = new Fraction(drives)

  return heaviestFirst.map((weight) => {
    const plain = drivesLeft.mul(weight).div(weightLeft)
    const share = capped && plain.compare(1) > 0 ? new Fraction(1) : plain
    drivesLeft = drivesLeft.sub(share)
    weightLeft -= weight
    return share
  })
}

/** Shares a trip's drives among families by weight. None owes more than one: the rest goes to the others. */
export function sharesOf(weights: Record<string, number>, drives: number): Map<string, Fraction> {
  const families = Object.entries(weights)
    .filter(([, weight]) => weight > 0)
    .sort((a, b) => b[1] - a[1])
  const heaviestFirst = families.map(([, weight]) => weight)
  const shares = splits(`${drives} ${heaviestFirst}`, () => split(heaviestFirst, drives))
  return new Map(families.map(([familyId], index) => [familyId, shares[index] as Fraction]))
}
