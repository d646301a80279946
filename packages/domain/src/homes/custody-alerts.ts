import { dequal } from 'dequal/lite'
import { isImminent } from '../alerts/about-ride'
import { type Alert, notify } from '../alerts/notify'
import { isNewlyAdded } from '../alerts/schedule-news'
import { counted, shortDay } from '../alerts/words'
import type { World } from '../engine'
import { childName, userIdsOf } from '../groups/members'
import { type Custody, type FamilyState, linkId, type Occurrence, type Rider } from '../model'
import { byTime } from '../schedule/occurrences'
import { custodyOf, homeOn, otherHomeIn, ownChild } from './custody'
import { needsDecision } from './homes-of'

const adultIdsOf = (family: FamilyState): string[] =>
  Object.values(family.familyMembers).map(({ userId }) => userId)

function custodyNews(
  before: Custody | null,
  after: Custody | null,
  names: { child: string; otherHome: string },
  familyId: string,
  locale: string,
): Pick<Alert, 'title' | 'body'> | undefined {
  const { child, otherHome } = names
  if (!after) {
    return {
      title: `${child} is no longer shared with the ${otherHome} family`,
      body: `You keep your own record of ${child}. Check the rides to come.`,
    }
  }
  if (!before) {
    return {
      title: `${child} now has two homes`,
      body: `You and the ${otherHome} family can both set which nights are whose.`,
    }
  }
  const title = `${child}'s nights have changed`
  if (!dequal(before.pattern, after.pattern))
    return { title, body: `There is a new pattern. See it under ${child} in your family.` }
  const date = Object.keys({ ...before.overrides, ...after.overrides })
    .filter((it) => homeOn(before, it).familyId !== homeOn(after, it).familyId)
    .sort()
    .at(-1)
  if (!date) return undefined
  const night = shortDay(Date.parse(date), 'UTC', locale)
  const home = homeOn(after, date).familyId === familyId ? 'you' : `the ${otherHome} family`
  return { title, body: `The night of ${night} is with ${home}.` }
}

/** Tells both homes whenever what they share begins, changes or ends. */
export function alertCustodyChanges(world: World): void {
  for (const { before, after } of world.changed('custodies')) {
    const custody = (after ?? before) as Custody
    for (const { familyId, childId } of custody.homes) {
      const family = world.findFamily(familyId)
      const child = family?.children[childId]
      if (!family || !child) continue
      const names = { child: child.firstName, otherHome: otherHomeIn(custody, familyId).name }
      for (const userId of adultIdsOf(family)) {
        const news = custodyNews(before, after, names, familyId, world.user(userId).info.locale)
        if (news) notify(world, [userId], { ...news, topic: 'people' })
      }
    }
  }
}

function tellBothHomes(world: World, rider: Rider, trips: Occurrence[]): void {
  const [first] = [...trips].sort(byTime) as [Occurrence]
  const group = world.group(first.groupId)
  const family = world.family(rider.familyId)
  const custody = custodyOf(family, rider.childId)
  if (!custody) return
  const other = world.family(otherHomeIn(custody, family.id).familyId)
  const rides = counted(trips.length, 'ride')
  const alert = { topic: 'schedule', urgent: isImminent(first, world.now) } as const
  notify(world, userIdsOf(group, [family.id]), {
    ...alert,
    title: `${childName(group, rider.childId)}'s seat needs a decision`,
    body: `For ${rides} in ${group.info.name} they are with the ${other.info.name} family, who have not joined. The seat stays, at your door, until you decide.`,
    groupId: group.id,
    occurrenceId: first.id,
  })
  // They are not in the group, so they learn neither its name nor its times.
  notify(world, adultIdsOf(other), {
    ...alert,
    title: `${ownChild(other, rider.childId)?.firstName}'s seat needs a decision`,
    body: `The ${family.info.name} family has ${rides} arranged in your time, from their own door. Talk to them, or ask to join their group.`,
  })
}

/** One alert a child for the seats that have come to need a decision. The daily top-up says nothing. */
export function alertUndecidedSeats(world: World): void {
  const found = new Map<string, { rider: Rider; trips: Occurrence[] }>()
  for (const { before, after } of world.changed('occurrences')) {
    if (!after) continue
    for (const rider of after.riders) {
      const was = before?.dayHomes[rider.childId]?.seat
      if (was === 'undecided' || !needsDecision(after, rider)) continue
      if (!before && !isNewlyAdded(world, after)) continue
      const key = linkId(after.groupId, rider.childId)
      const entry = found.get(key) ?? { rider, trips: [] }
      entry.trips.push(after)
      found.set(key, entry)
    }
  }
  for (const { rider, trips } of found.values()) tellBothHomes(world, rider, trips)
}
