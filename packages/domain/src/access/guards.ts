import { forbidden, type Refusal } from '../engine'
import { isCrew } from '../rides/ride-state'
import type { FamilySubject, GroupSubject, RideSubject } from './targets'

/** For operations open to everyone whom their target admits. */
export function anyMember(): undefined {
  return undefined
}

export function mustBeGuardian({ member }: FamilySubject): Refusal | undefined {
  if (member.role !== 'carer') return undefined
  return forbidden('guardians_only', "Only the family's guardians can do that.")
}

export function mustBeAdmin({ member }: FamilySubject): Refusal | undefined {
  if (member.role === 'admin') return undefined
  return forbidden('admin_only', "Only the family's admin can do that.")
}

export function mustBeWelcomed({ viewer }: GroupSubject): Refusal | undefined {
  if (viewer.welcomedFamilyIds.length > 0) return undefined
  return forbidden('not_welcomed', 'An organiser has to welcome your family first.')
}

export function mustOrganise({ viewer }: GroupSubject): Refusal | undefined {
  if (viewer.organises) return undefined
  return forbidden('organisers_only', "Only the group's organisers can do that.")
}

export function mustOwn({ viewer }: GroupSubject): Refusal | undefined {
  if (viewer.owns) return undefined
  return forbidden('organiser_only', "Only the group's organiser can do that.")
}

export function mustBeCrew({ viewer, ride }: RideSubject): Refusal | undefined {
  if (isCrew(ride, viewer.userId)) return undefined
  return forbidden('driver_only', "Only this ride's driver can do that.")
}
