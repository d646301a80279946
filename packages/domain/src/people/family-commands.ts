import { z } from 'zod'
import { anyMember, onAccount } from '../access'
import { overLimit, type World } from '../engine'
import { field, LIMITS } from '../model'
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

function addChild(world: World, familyId: string, details: z.output<typeof childDetails>): string {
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
    for (const child of children) addChild(world, id, child)
    return { id }
  },
})
