import { type FamilySubject, mustBeGuardian, onFamily } from '../access'
import {
  conflict,
  invalid,
  isRefusal,
  missing,
  overLimit,
  type Refusal,
  Target,
  type World,
} from '../engine'
import { inviteCode, issueInvite, liveInvite, UNKNOWN_CODE } from '../groups/invites'
import { type Child, type Custody, custodyPattern, type FamilyState, field, LIMITS } from '../model'
import { NO_SUCH_CHILD } from '../people/family-commands'
import { addDays, dayAt } from '../time'
import { custodyOf, usualHomeOn } from './custody'

/** Long enough that no zone's "last night" is forgotten. */
const OVERRIDES_KEPT_DAYS = 3
const EVERY_NIGHT = [0, 1, 2, 3, 4, 5, 6]
const NOT_A_HOME = "Choose one of the child's two homes."

export const NOT_SHARED = missing('not_shared', 'This child is no longer shared between two homes.')

const onCustody = new Target(
  { ...onFamily.ids, custodyId: field.id },
  (world, ids): (FamilySubject & { custody: Custody }) | Refusal => {
    const subject = onFamily.resolve(world, ids)
    if (isRefusal(subject)) return subject
    const custody = subject.family.custodies[ids.custodyId]
    return custody ? { ...subject, custody } : NOT_SHARED
  },
)

const isHome = ({ homes }: Custody, familyId: string): boolean =>
  homes.some((home) => home.familyId === familyId)

function childToShare(family: FamilyState, childId: string): Child | Refusal {
  const child = family.children[childId]
  if (!child) return NO_SUCH_CHILD
  return custodyOf(family, childId)
    ? conflict('two_homes', `${child.firstName} has two homes already.`)
    : child
}

/** The notes and the pickup place are the first home's own, and stay there. */
function copyOf(world: World, family: FamilyState, child: Child): Child | Refusal {
  const count = Object.keys(family.children).length + 1
  const refusal = overLimit(count, LIMITS.childrenPerFamily, 'children in a family')
  if (refusal) return refusal
  const own = { id: world.newId(), familyId: family.id, createdAt: world.now }
  const copy = { ...child, ...own, notes: '', pickup: null }
  world.add('children', copy)
  return copy
}

function dropCodes(world: World, family: FamilyState, childId: string): void {
  for (const invite of Object.values(family.invites)) {
    if (invite.childId === childId) world.remove('invites', invite)
  }
}

export const inviteHome = onFamily.command({
  summary: 'Make a code that shares a child with a second home. The answer is the code',
  input: { childId: field.id },
  offline: 'refuse',
  settles: false,
  guard: mustBeGuardian,
  run({ world, family }, { childId }) {
    const child = childToShare(family, childId)
    if (isRefusal(child)) return child
    dropCodes(world, family, childId)
    return { id: issueInvite(world, { kind: 'home', familyId: family.id, childId }).id }
  },
})

export const acceptChild = onFamily.command({
  summary: "Become a child's second home with a code, which then stops working",
  input: {
    code: inviteCode,
    /** The family's own record of the child, if it has one already. */
    childId: field.id.nullable().default(null),
  },
  offline: 'refuse',
  guessable: true,
  guard: mustBeGuardian,
  run({ world, family }, { code, childId }) {
    const invite = liveInvite(world, code)
    if (isRefusal(invite)) return invite
    if (invite.familyId === null || invite.childId === null) return UNKNOWN_CODE
    if (invite.familyId === family.id)
      return conflict('same_home', 'That code is for the other home to enter.')
    const first = world.family(invite.familyId)
    const theirs = childToShare(first, invite.childId)
    if (isRefusal(theirs)) return theirs
    const ours = childId ? childToShare(family, childId) : copyOf(world, family, theirs)
    if (isRefusal(ours)) return ours

    dropCodes(world, first, theirs.id)
    dropCodes(world, family, ours.id)
    world.add('custodies', {
      id: world.newId(),
      firstFamilyId: first.id,
      secondFamilyId: family.id,
      homes: [
        { familyId: first.id, childId: theirs.id, name: first.info.name },
        { familyId: family.id, childId: ours.id, name: family.info.name },
      ],
      pattern: {
        kind: 'weekdays',
        familyId: first.id,
        weekdays: EVERY_NIGHT,
        startDate: dayAt(world.now, 'UTC'),
        changeover: '12:00',
      },
      overrides: {},
    })
    return { id: ours.id }
  },
})

export const setCustodyPattern = onCustody.command({
  summary: 'Say which nights a child spends in each home, and when they change over',
  input: { pattern: custodyPattern },
  offline: 'refuse',
  guard: mustBeGuardian,
  run({ world, custody }, { pattern }) {
    if (!isHome(custody, pattern.familyId)) return invalid('pattern.familyId', NOT_A_HOME)
    return void world.edit('custodies', custody, { pattern })
  },
})

export const setCustodyNight = onCustody.command({
  summary: 'Give one night to either home, whatever the pattern says',
  input: { date: field.day, withFamilyId: field.id },
  offline: 'refuse',
  guard: mustBeGuardian,
  run({ world, custody }, { date, withFamilyId }) {
    if (!isHome(custody, withFamilyId)) return invalid('withFamilyId', NOT_A_HOME)
    const cutoff = addDays(dayAt(world.now, 'UTC'), -OVERRIDES_KEPT_DAYS)
    if (date < cutoff) return invalid('date', 'That night has passed.')
    const nights = Object.entries(custody.overrides).filter(([it]) => it >= cutoff && it !== date)
    if (usualHomeOn(custody, date).familyId !== withFamilyId) nights.push([date, withFamilyId])
    world.edit('custodies', custody, { overrides: Object.fromEntries(nights) })
    return overLimit(nights.length, LIMITS.changedNights, 'changed nights')
  },
})

export const endSharing = onCustody.command({
  summary: 'Stop sharing a child. Each home keeps its own record',
  input: {},
  offline: 'refuse',
  guard: mustBeGuardian,
  run: ({ world, custody }) => world.remove('custodies', custody),
})

/** Keeps each home's name current for the other, and ends what a removed child leaves behind. */
export function syncCustodies(world: World): void {
  for (const { after: info } of world.changed('families')) {
    for (const custody of info ? Object.values(world.family(info.id).custodies) : []) {
      world.edit('custodies', custody, ({ homes }) => {
        for (const home of homes) if (home.familyId === info?.id) home.name = info.name
      })
    }
  }
  for (const { id, before, after } of world.changed('children')) {
    const family = before && !after ? world.findFamily(before.familyId) : undefined
    if (!family) continue
    dropCodes(world, family, id)
    const custody = custodyOf(family, id)
    if (custody) world.remove('custodies', custody)
  }
}
