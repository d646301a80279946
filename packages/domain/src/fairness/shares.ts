import Fraction from 'fraction.js'

/** Shares a trip's drives among families by weight. None owes more than one: the rest goes to the others. */
export function sharesOf(weights: Record<string, number>, drives: number): Map<string, Fraction> {
  const heaviestFirst = Object.entries(weights)
    .filter(([, weight]) => weight > 0)
    .sort((a, b) => b[1] - a[1])
  // With more drives than families to owe them, the cap has to give way.
  const capped = drives <= heaviestFirst.length
  let weightLeft = heaviestFirst.reduce((sum, [, weight]) => sum + weight, 0)
  let drivesLeft = new Fraction(drives)

  const shares = new Map<string, Fraction>()
  for (const [familyId, weight] of heaviestFirst) {
    const plain = drivesLeft.mul(weight).div(weightLeft)
    const share = capped && plain.compare(1) > 0 ? new Fraction(1) : plain
    shares.set(familyId, share)
    drivesLeft = drivesLeft.sub(share)
    weightLeft -= weight
  }
  return shares
}
