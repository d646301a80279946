import { z } from 'zod'
import {
  anyMember,
  type GroupSubject,
  isWelcomed,
  mustBeWelcomed,
  mustOrganise,
  mustOwn,
  onGroup,
  type Viewer,
} from '../access'
import { notify } from '../alerts/notify'
import { conflict, forbidden, invalid, isRefusal, missing, type Refusal } from '../engine'
import { field, type GroupChild, type GroupState } from '../model'
import { hasDatesLeft } from '../schedule/occurrences'
import { childIn, familyIn, possibleOrganisers } from './members'
import { NO_SUCH_FAMILY } from './membership'

const CANNOT_ORGANISE = invalid('userId', 'Only a guardian in a welcomed family can organise.')

/** People arrange rides for their own children, and organisers for any. */
export function mayArrange(
  viewer: Viewer,
  { familyId, otherHome }: Pick<GroupChild, 'familyId'> & Partial<GroupChild>,
): boolean {
  return (
    viewer.organises || viewer.familyIds.some((id) => id === familyId || id === otherHome?.familyId)
  )
}

export function childToArrange(
  { group, viewer }: GroupSubject,
  childId: string,
): GroupChild | Refusal {
  const child = childIn(group, childId)
  if (!child) return missing('no_such_child', 'That child is no longer in this group.')
  if (mayArrange(viewer, child)) return child
  return forbidden('own_children_only', 'You can arrange rides for your own children only.')
}

export const handOverGroup = onGroup.command({
  summary: 'Make another guardian the organiser',
  input: { userId: field.id },
  offline: 'refuse',
  guard: mustOwn,
  run({ world, group }, { userId }) {
    if (!possibleOrganisers(group).some((adult) => adult.userId === userId)) return CANNOT_ORGANISE
    const coOrganiserIds = group.info.coOrganiserIds.filter((id) => id !== userId)
    world.edit('groups', group.info, { organiserId: userId, coOrganiserIds })
    return notify(world, [userId], {
      topic: 'people',
      title: `You now organise ${group.info.name}`,
      body: 'You can invite families and change the schedule.',
      groupId: group.id,
    })
  },
})

export const setCoOrganiser = onGroup.command({
  summary: 'Let another guardian edit the schedule and welcome families, or stop them',
  input: { userId: field.id, organises: z.boolean() },
  offline: 'refuse',
  guard: mustOwn,
  run({ world, group, viewer }, { userId, organises }) {
    const eligible =
      userId !== viewer.userId && possibleOrganisers(group).some((it) => it.userId === userId)
    if (organises && !eligible) return CANNOT_ORGANISE
    const others = group.info.coOrganiserIds.filter((id) => id !== userId)
    return void world.edit('groups', group.info, {
      coOrganiserIds: organises ? [...others, userId] : others,
    })
  },
})

export const excuseFamily = onGroup.command({
  summary: 'Excuse a family from driving, or bring it back',
  input: { familyId: field.id, excused: z.boolean() },
  offline: 'queue',
  guard: mustOrganise,
  run({ world, group }, { familyId, excused }) {
    const family = familyIn(group, familyId)
    return family?.leftAt === null
      ? void world.edit('groupFamilies', family, { excused })
      : NO_SUCH_FAMILY
  },
})

function isOnRepeatingTrip(group: GroupState, childId: string, now: number): boolean {
  return Object.values(group.series).some(
    (series) => hasDatesLeft(series, now) && series.riders.some((it) => it.childId === childId),
  )
}

export const editGroupChild = onGroup.command({
  summary: 'Say whether a child is a regular rider, or where they join a walking bus',
  input: {
    childId: field.id,
    regular: z.boolean().optional(),
    routeStopId: field.id.nullable().optional(),
  },
  offline: 'queue',
  guard: anyMember,
  run(subject, { childId, ...changes }) {
    const child = childToArrange(subject, childId)
    if (isRefusal(child)) return child
    const { world, group } = subject
    if (changes.regular === false && isOnRepeatingTrip(group, childId, world.now)) {
      return conflict(
        'rides_regularly',
        `${child.firstName} is on a repeating trip. Take them off it first, under Our trips and turns.`,
      )
    }
    if (changes.routeStopId && !group.info.route.some(({ id }) => id === changes.routeStopId)) {
      return invalid('routeStopId', 'That stop is no longer on the route.')
    }
    return void world.edit('groupChildren', child, changes)
  },
})

export const groupPhones = onGroup.view({
  summary: "The members' phone numbers, by user id",
  input: {},
  output: z.record(z.string(), z.string()),
  guard: mustBeWelcomed,
  read({ world, group, viewer }) {
    // An organiser may need to ring a newcomer to know whether to welcome them.
    const adults = Object.values(group.groupAdults).filter(
      (it) => viewer.organises || isWelcomed(group, it.familyId),
    )
    world.need(
      'user',
      adults.map(({ userId }) => userId),
    )
    return Object.fromEntries(
      adults.flatMap(({ userId }) => {
        const { phone } = world.user(userId).info
        return phone ? [[userId, phone]] : []
      }),
    )
  },
})
