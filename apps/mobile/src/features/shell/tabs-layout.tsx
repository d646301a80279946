import { unreadMessages } from '@carpool/domain'
import { Redirect, useIsFocused } from 'expo-router'
import { Tabs } from 'expo-router/js-tabs'
import type { ReactElement, ReactNode } from 'react'
import { View } from 'react-native'
import { useAlerts, useGroups, useUser } from '@/data/state'
import { TabBar } from '@/ui/tabs'
import { useNewRelease } from './use-new-release'

/** On the web, the other tabs lie under the one that shows, where the keyboard would reach them. */
function Scene({ children }: { children: ReactNode }): ReactElement {
  const webOnly = { inert: !useIsFocused() }
  return (
    <View style={{ flex: 1 }} {...webOnly}>
      {children}
    </View>
  )
}

export function TabsLayout(): ReactElement {
  const user = useUser()
  const groups = useGroups()
  const unreadAlerts = useAlerts().filter(({ readAt }) => readAt === null).length
  useNewRelease()
  if (Object.keys(user.familyMembers).length === 0) return <Redirect href="/setup" />

  const unreadChat = groups.flatMap((group) => unreadMessages(group, user)).length
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <Scene>{children}</Scene>}
      tabBar={({ state, navigation }) => (
        <TabBar
          selected={state.routes[state.index]?.name ?? ''}
          onSelect={(name) => navigation.navigate(name)}
          tabs={[
            { key: 'index', label: 'Today', icon: 'today' },
            { key: 'groups', label: 'Groups', icon: 'groups', badge: unreadChat },
            { key: 'alerts', label: 'Alerts', icon: 'bell', badge: unreadAlerts },
            { key: 'settings', label: 'Settings', icon: 'settings' },
          ]}
        />
      )}
    />
  )
}
