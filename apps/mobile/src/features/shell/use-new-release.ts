import { selectGroups, selectUser } from '@carpool/client'
import { agendaOf, isSharing } from '@carpool/domain'
import { useIsFocused } from 'expo-router'
import { useEffect } from 'react'
import { client } from '@/data/client'
import { takeReleaseWhenIdle } from '@/platform/app-updates'
import { hasDraft } from '../chat/drafts'

function isMidRide(): boolean {
  const state = client.store.getState()
  return agendaOf(selectGroups(state), selectUser(state)?.id ?? '', ({ rides }) =>
    rides.some(({ status }) => status === 'in_progress'),
  ).some(
    ({ occurrence, ride, role }) => role !== 'none' && isSharing(occurrence, ride, client.now()),
  )
}

/** For the tabs, which hold no form: a reload there loses nothing. */
export function useNewRelease(): void {
  const isShowing = useIsFocused()
  useEffect(
    () => (isShowing ? takeReleaseWhenIdle(() => !hasDraft() && !isMidRide()) : undefined),
    [isShowing],
  )
}
