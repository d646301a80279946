import { z } from 'zod'
import { type FamilySubject, groupIdsOf, mustBeGuardian, onFamily } from '../access'
import { overLimit, type Refusal } from '../engine'
import { field, groupType, LIMITS } from '../model'
import { issueInvite } from './invites'
import { admitFamily, welcome } from './membership'

const DEFAULT_MARGIN_MINUTES = 10

export const groupDetails = z.object({
  name: field.line(40, 'Give the group a name.'),
  type: groupType,
  destination: field.chosenPlace,
})

export function mayTakeOnAGroup(subject: FamilySubject): Refusal | undefined {
  const groups = groupIdsOf(subject.family).length + 1
  return mustBeGuardian(subject) ?? overLimit(groups, LIMITS.groupsPerFamily, 'groups for a family')
}

export const createGroup = onFamily.command({
  summary: 'Create a group, as its organiser, with an invite code',
  input: { ...groupDetails.shape, zone: field.zone },
  offline: 'refuse',
  guard: mayTakeOnAGroup,
  run({ world, user, family }, { name, type, destination, zone }) {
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
      createdAt: world.now,
    })
    admitFamily(world, world.group(id), family.id)
    welcome(world, world.group(id), family.id)
    issueInvite(world, { kind: 'group', groupId: id })
    return { id }
  },
})
