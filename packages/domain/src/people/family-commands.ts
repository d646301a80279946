import { z } from 'zod'
import { anyMember, mustBeAdmin, mustBeGuardian, onAccount, onFamily } from '../access'
import { invalid, missing, overLimit, type World } from '../engine'
import { field, LIMITS, linkId } from '../model'
import { dissolveFamily } from './dissolve-family'
import { addFamilyMember } from './family-members'

export const childDetails = z.object({
  firstName: field.line(40, "Enter the child's first name."),
  notes: field.paragraph(200).default(''),
  pickup: field.chosenPlace.nullable().default(null),
  needsBooster: z.boolean().default(false),
})

export const familyDetails = z.object({
  name: field.line(40, "Enter your family's name."),
  home: field.chosenPlace,
})

function newChild(world: World, familyId: string, details: z.output<typeof childDetails>): string {
  const id = world.newId()
  world.add('children', { ...details, id, familyId, createdAt: world.now })
  return id
}

export const createFamily = onAccount.command({
  summary: 'Set up a family, as its admin',
  input: { ...familyDetails.shape, children: z.array(childDetails).max(LIMITS.childrenPerFamily) },
  offline: 'refuse',
  guard: anyMember,
  run({ world, user }, { name, home, children }) {
    const families = Object.keys(user.familyMembers).length + 1
    const refusal = overLimit(families, LIMITS.familiesPerAdult, 'families for one adult')
    if (refusal) return refusal
    const id = world.newId()
    world.add('families', { id, name, home, usualDriverId: null, createdAt: world.now })
    addFamilyMember(world, id, user.info, 'admin')
    for (const child of children) newChild(world, id, child)
    return { id }
  },
})

export const editFamily = onFamily.command({
  summary: "Change a family's name, home or usual driver",
  input: { ...familyDetails.partial().shape, usualDriverId: field.id.nullable().optional() },
  offline: 'queue',
  guard: mustBeGuardian,
  run({ world, family }, changes) {
    if (changes.usualDriverId && !family.familyMembers[linkId(family.id, changes.usualDriverId)]) {
      return invalid('usualDriverId', 'That person is no longer in this family.')
    }
    return void world.edit('families', family.info, changes)
  },
})

export const deleteFamily = onFamily.command({
  summary: 'Delete a family and its children. Groups keep its drives as a former family',
  input: {},
  offline: 'refuse',
  guard: mustBeAdmin,
  run: ({ world, family }) => dissolveFamily(world, family),
})

export const NO_SUCH_CHILD = missing('no_such_child', 'That child is no longer in this family.')

export const addChild = onFamily.command({
  summary: 'Add a child to a family',
  input: childDetails.shape,
  offline: 'queue',
  guard: (subject) =>
    mustBeGuardian(subject) ??
    overLimit(
      Object.keys(subject.family.children).length + 1,
      LIMITS.childrenPerFamily,
      'children in a family',
    ),
  run: ({ world, family }, details) => ({ id: newChild(world, family.id, details) }),
})

export const editChild = onFamily.command({
  summary: "Change a child's name, notes or pickup place",
  input: {
    childId: field.id,
    firstName: childDetails.shape.firstName.optional(),
    notes: childDetails.shape.notes.unwrap().optional(),
    pickup: childDetails.shape.pickup.unwrap().optional(),
    needsBooster: z.boolean().optional(),
  },
  offline: 'queue',
  guard: mustBeGuardian,
  run({ world, family }, { childId, ...changes }) {
    const child = family.children[childId]
    return child ? void world.edit('children', child, changes) : NO_SUCH_CHILD
  },
})

export const removeChild = onFamily.command({
  summary: 'Remove a child from a family, and from every ride to come',
  input: { childId: field.id },
  offline: 'refuse',
  guard: mustBeGuardian,
  run({ world, family }, { childId }) {
    const child = family.children[childId]
    if (!child) return NO_SUCH_CHILD
    for (const absence of Object.values(family.absences)) {
      if (absence.childId === childId) world.remove('absences', absence)
    }
    return world.remove('children', child)
  },
})
