import type { World } from '../engine'
import { type FamilyRole, linkId, type User } from '../model'

export function addFamilyMember(
  world: World,
  familyId: string,
  user: User,
  role: FamilyRole,
): void {
  world.add('familyMembers', {
    id: linkId(familyId, user.id),
    familyId,
    userId: user.id,
    role,
    name: user.displayName,
    phone: user.phone,
    joinedAt: world.now,
  })
}

/** Keeps each family's copy of an adult's name and phone current. */
export function syncFamilyMembers(world: World): void {
  for (const { after: user } of world.changed('users')) {
    if (!user) continue
    for (const member of Object.values(world.user(user.id).familyMembers)) {
      world.edit('familyMembers', member, { name: user.displayName, phone: user.phone })
    }
  }
}
