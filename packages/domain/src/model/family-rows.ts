import { z } from 'zod'
import { place } from '../places/place'
import { day, direction, id, instant } from './fields'

export const familyRow = z.object({
  id,
  name: z.string(),
  home: place,
  usualDriverId: id.nullable(),
  createdAt: instant,
})
export type Family = z.infer<typeof familyRow>

export const familyRole = z.enum(['admin', 'guardian', 'carer'])
export type FamilyRole = z.infer<typeof familyRole>

/** An adult in a family. The name and phone are copies, since a user's own row is private. */
export const familyMemberRow = z.object({
  id: z.string(),
  familyId: id,
  userId: id,
  role: familyRole,
  name: z.string(),
  phone: z.string().nullable(),
  joinedAt: instant,
})
export type FamilyMember = z.infer<typeof familyMemberRow>

export const childRow = z.object({
  id,
  familyId: id,
  firstName: z.string(),
  notes: z.string(),
  /** Where the child is collected, if not at home. */
  pickup: place.nullable(),
  needsBooster: z.boolean(),
  createdAt: instant,
})
export type Child = z.infer<typeof childRow>

/** A child is not riding: on one occurrence, or on all within the dates. */
export const absenceRow = z.object({
  id,
  familyId: id,
  childId: id,
  firstDate: day,
  lastDate: day,
  direction: direction.nullable(),
  occurrenceId: id.nullable(),
})
export type Absence = z.infer<typeof absenceRow>

/** A code that lets a family into a group, an adult into a family, or a child into a second home. */
export const inviteRow = z.object({
  id: z.string(),
  kind: z.enum(['group', 'guardian', 'carer', 'home']),
  groupId: id.nullable(),
  familyId: id.nullable(),
  childId: id.nullable(),
  expiresAt: instant,
})
export type Invite = z.infer<typeof inviteRow>
