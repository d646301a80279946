import { z } from 'zod'
import {
  type FamilySubject,
  groupIdsOf,
  mustBeGuardian,
  mustOrganise,
  mustOwn,
  onFamily,
  onGroup,
} from '../access'
import { overLimit, type Refusal } from '../engine'
import { field, groupType, LIMITS } from '../model'
import { issueInvite } from './invites'
import { dissolveGroup } from './leaving'
import { admitFamily, welcome } from './membership'

const DEFAULT_MARGIN_MINUTES = 10

export const groupDetails = z.object({
  name: field.line(40, 'Give the group a name.'),
  type: groupType,
  destination: field.chosenPlace,
})

/** Which of the family's children ride with the group. Left out, it means all of them. */
export const regularChildIds = z.array(field.id).max(LIMITS.childrenPerFamily).optional()

export function mayTakeOnAGroup(subject: FamilySubject): Refusal | undefined {
  const groups = groupIdsOf(subject.family).length + 1
  return mustBeGuardian(subject) ?? overLimit(groups, LIMITS.groupsPerFamily, 'groups for a family')
}

export const createGroup = onFamily.command({
  summary: 'Create a group, as its organiser, with an invite code',
  input: { ...groupDetails.shape, zone: field.zone, regularChildIds },
  offline: 'refuse',
  guard: mayTakeOnAGroup,
  run({ world, user, family }, { name, type, destination, zone, regularChildIds }) {
    const id = world.newId()
    world.add('groups', {
      id,
      name,
      type,
      destination,
      zone,
      organiserId: user.id,
      coOrganiserIds: [],
      shareBy: 'children',
      marginMinutes: DEFAULT_MARGIN_MINUTES,
      route: [],
      childrenPerAdult: null,
      createdAt: world.now,
    })
    admitFamily(world, world.group(id), family.id, regularChildIds)
    welcome(world, world.group(id), family.id)
    issueInvite(world, { kind: 'group', groupId: id })
    return { id }
  },
})

export const editGroup = onGroup.command({
  summary: "Change a group's details or settings",
  input: {
    ...groupDetails.partial().shape,
    shareBy: z.enum(['children', 'rides']).optional(),
    marginMinutes: z.number().int().min(0).max(60).optional(),
    childrenPerAdult: z.number().int().min(1).max(30).nullable().optional(),
  },
  offline: 'queue',
  guard: mustOrganise,
  run({ world, group }, changes) {
    world.edit('groups', group.info, changes)
  },
})

export const deleteGroup = onGroup.command({
  summary: 'Delete a group, with its schedule, chat and history',
  input: {},
  offline: 'refuse',
  guard: mustOwn,
  run: ({ world, group }) => dissolveGroup(world, group),
})
