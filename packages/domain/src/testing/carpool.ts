import { isRefusal } from '../engine'
import type { Direction, GroupState, Occurrence, Ride } from '../model'
import { idsOf, type RideIds } from '../rides'
import { occurrencesOf } from '../schedule'
import { familyInput, groupInput, HOUSEHOLDS, type Household, MONDAY_MORNING } from './cast'
import { Town } from './town'

export interface Parent {
  userId: string
  familyId: string
  childIds: string[]
}

export function addParent(town: Town, household: Household): Parent {
  const userId = town.signUp(household.parent)
  const familyId = town.do(userId, 'createFamily', familyInput(household))
  return { userId, familyId, childIds: Object.keys(town.world().family(familyId).children) }
}

/** A group that the first parent organises and the others have joined, all welcomed. */
export function carpool(
  size = 2,
  households = HOUSEHOLDS.slice(0, size),
): {
  town: Town
  groupId: string
  parents: Parent[]
  childIds: string[]
} {
  const town = new Town(MONDAY_MORNING)
  const parents = households.map((household) => addParent(town, household))
  const [organiser, ...others] = parents as [Parent, ...Parent[]]
  const groupId = town.do(organiser.userId, 'createGroup', groupInput(organiser.familyId))
  const invite = town.view(organiser.userId, 'groupInvite', { groupId })
  if (!invite || isRefusal(invite)) throw new Error('The new group has no code')
  for (const { userId, familyId } of others) {
    town.now += 1
    town.do(userId, 'joinGroup', { familyId, code: invite.code })
    town.do(organiser.userId, 'welcomeFamily', { groupId, familyId })
  }
  return { town, groupId, parents, childIds: parents.flatMap((parent) => parent.childIds) }
}

export function occurrenceOn(
  group: GroupState,
  date: string,
  direction: Direction = 'to',
): Occurrence {
  const found = occurrencesOf(group).find((it) => it.date === date && it.direction === direction)
  if (!found) throw new Error(`Nothing is scheduled on ${date}`)
  return found
}

export function rideIds(occurrence: Occurrence, car = 0): RideIds {
  return idsOf(occurrence, occurrence.rides[car] as Ride)
}
