import {
  type ClientState,
  selectAlerts,
  selectFamilies,
  selectGroups,
  selectUser,
} from '@carpool/client'
import type { FamilyState, GroupState, Notification, UserState } from '@carpool/domain'
import { createContext, useCallback, useContext, useRef, useSyncExternalStore } from 'react'
import { useShallow } from 'zustand/react/shallow'
import { client } from './client'

interface Focus {
  isFocused(): boolean
  onReveal(listener: () => void): () => void
}

/** Screens stay mounted under the top one. With this, they rest there, and catch up on return. */
export const ScreenFocus = createContext<Focus>({
  isFocused: () => true,
  onReveal: () => () => {},
})

type Subscribe = (changed: (cannotWait?: boolean) => void) => () => void

function useWhileInView<Value>(subscribe: Subscribe, read: () => Value): Value {
  const screen = useContext(ScreenFocus)
  const subscribeInView = useCallback(
    (update: () => void) => {
      const stopFollowing = subscribe(
        (cannotWait) => (cannotWait || screen.isFocused()) && update(),
      )
      const stopListening = screen.onReveal(update)
      return (): void => {
        stopFollowing()
        stopListening()
      }
    },
    [subscribe, screen],
  )
  return useSyncExternalStore(subscribeInView, read)
}

// What someone may no longer see goes from every screen at once.
const toClient: Subscribe = (changed) =>
  client.store.subscribe(({ scopes }, before) =>
    changed(Object.keys(before.scopes).some((key) => !(key in scopes))),
  )

export function useClient<Selected>(select: (state: ClientState) => Selected): Selected {
  const selectStably = useShallow(select)
  return useWhileInView(toClient, () => selectStably(client.store.getState()))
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
  const ticks = useRef(0)
  const toClock: Subscribe = useCallback(
    (changed) => {
      const timer = setInterval(() => {
        ticks.current++
        changed()
      }, everyMs)
      return () => clearInterval(timer)
    },
    [everyMs],
  )
  useWhileInView(toClock, () => ticks.current)
  useClient(({ clockOffset }) => clockOffset)
  return client.now()
}
