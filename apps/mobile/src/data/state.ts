import {
  type ClientState,
  selectAlerts,
  selectFamilies,
  selectGroups,
  selectUser,
} from '@carpool/client'
import type { FamilyState, GroupState, Notification, UserState } from '@carpool/domain'
import { useEffect, useReducer } from 'react'
import { useStore } from 'zustand'
import { useShallow } from 'zustand/react/shallow'
import { client } from './client'

export function useClient<Selected>(select: (state: ClientState) => Selected): Selected {
  return useStore(client.store, useShallow(select))
}

let lastUser: UserState | undefined

/** For screens behind sign-in. As someone signs out they may render once more, with the same user. */
export function useUser(): UserState {
  lastUser = useClient(selectUser) ?? lastUser
  return lastUser as UserState
}

export const useAlerts = (): Notification[] => useClient(selectAlerts)

export const useFamilies = (): FamilyState[] => useClient(selectFamilies)

export const useGroups = (): GroupState[] => useClient(selectGroups)

export const useIsOffline = (): boolean => useClient(({ connection }) => connection === 'offline')

/** The server's time. The component renders again every so often, and if the clock is corrected. */
export function useNow(everyMs = 10_000): number {
  const [, tick] = useReducer((count: number) => count + 1, 0)
  useClient(({ clockOffset }) => clockOffset)
  useEffect(() => {
    const timer = setInterval(tick, everyMs)
    return () => clearInterval(timer)
  }, [everyMs])
  return client.now()
}
