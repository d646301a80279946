import { familyIn } from '../groups/members'
import { type GroupState, rowsOf } from '../model'

/** An adult's standing in a group. */
export interface Viewer {
  userId: string
  /** Their families in this group. A nanny may have several. */
  familyIds: string[]
  welcomedFamilyIds: string[]
  /** The organiser or a co-organiser. */
  organises: boolean
  /** The organiser alone. */
  owns: boolean
}

export function isWelcomed(group: GroupState, familyId: string): boolean {
  const family = familyIn(group, familyId)
  return family !== undefined && family.leftAt === null && family.welcomedAt !== null
}

export function viewerOf(group: GroupState, userId: string): Viewer | undefined {
  const familyIds = rowsOf(group.groupAdults)
    .filter((adult) => adult.userId === userId)
    .map((adult) => adult.familyId)
  if (familyIds.length === 0) return undefined
  const owns = group.info.organiserId === userId
  return {
    userId,
    familyIds,
    welcomedFamilyIds: familyIds.filter((familyId) => isWelcomed(group, familyId)),
    organises: owns || group.info.coOrganiserIds.includes(userId),
    owns,
  }
}
