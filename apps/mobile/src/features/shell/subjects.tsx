import {
  type AgendaItem,
  agendaItem,
  type FamilyMember,
  type FamilyState,
  type GroupState,
  linkId,
  NO_SUCH_RIDE,
  NOT_IN_FAMILY,
  NOT_IN_GROUP,
  type Viewer,
  viewerOf,
} from '@carpool/domain'
import { useLocalSearchParams } from 'expo-router'
import type { ComponentType, ReactElement } from 'react'
import { useFamilies, useGroups, useUser } from '@/data/state'
import { Gone } from './gone'

// Each finds what a route's address names, and shows its screen only while that is there.

export interface InGroup {
  group: GroupState
  viewer: Viewer
}

export interface InFamily {
  family: FamilyState
  me: FamilyMember
}

export interface RidePage {
  item: AgendaItem
  /** Given for someone who came by a ride link, and has no app to go back to. */
  greeting?: ReactElement
}

export function inGroup(Content: ComponentType<InGroup>): () => ReactElement {
  return function GroupRoute() {
    const { groupId } = useLocalSearchParams()
    const user = useUser()
    const group = useGroups().find(({ id }) => id === groupId)
    const viewer = group && viewerOf(group, user.id)
    return group && viewer ? (
      <Content group={group} viewer={viewer} />
    ) : (
      <Gone message={NOT_IN_GROUP.message} />
    )
  }
}

export function onOccurrence(Content: ComponentType<{ item: AgendaItem }>): () => ReactElement {
  return inGroup(function OccurrenceRoute({ group, viewer }) {
    const { occurrenceId, ride } = useLocalSearchParams<{ occurrenceId: string; ride?: string }>()
    const occurrence = Object.values(group.occurrences).find(({ id }) => id === occurrenceId)
    return occurrence ? (
      <Content item={agendaItem(group, viewer, occurrence, ride)} />
    ) : (
      <Gone message={NO_SUCH_RIDE.message} />
    )
  })
}

export function inFamily(Content: ComponentType<InFamily>): () => ReactElement {
  return function FamilyRoute() {
    const { familyId } = useLocalSearchParams()
    const user = useUser()
    const family = useFamilies().find(({ id }) => id === familyId)
    const me = family?.familyMembers[linkId(family.id, user.id)]
    return family && me ? (
      <Content family={family} me={me} />
    ) : (
      <Gone message={NOT_IN_FAMILY.message} />
    )
  }
}
