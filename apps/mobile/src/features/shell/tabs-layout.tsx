import { unreadMessages } from '@carpool/domain'
import { Redirect, useIsFocused } from 'expo-router'
import { type BottomTabBarProps, Tabs } from 'expo-router/js-tabs'
import { type ReactElement, type ReactNode, useMemo } from 'react'
import { View } from 'react-native'
import { useAlerts, useGroups, useUser } from '@/data/state'
import { TabBar } from '@/ui/tabs'
import { RestsWhenCovered } from './rests-when-covered'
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

function Sections({ state, navigation }: BottomTabBarProps): ReactElement {
  const user = useUser()
  const unreadChat = useGroups().flatMap((group) => unreadMessages(group, user)).length
  const unreadAlerts = useAlerts().filter(({ readAt }) => readAt === null).length
  const selected = state.routes[state.index]?.name ?? ''
  useNewRelease()
  return useMemo(
    () => (
      <TabBar
        selected={selected}
        onSelect={(name) => navigation.navigate(name)}
        tabs={[
          { key: 'index', label: 'Today', icon: 'today' },
          { key: 'groups', label: 'Groups', icon: 'groups', badge: unreadChat },
          { key: 'alerts', label: 'Alerts', icon: 'bell', badge: unreadAlerts },
          { key: 'settings', label: 'Settings', icon: 'settings' },
        ]}
      />
    ),
    [selected, navigation, unreadChat, unreadAlerts],
  )
}

export function TabsLayout(): ReactElement {
  if (Object.keys(useUser().familyMembers).length === 0) return <Redirect href="/setup" />
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={({ navigation, children }) => (
        <RestsWhenCovered navigation={navigation}>
          <Scene>{children}</Scene>
        </RestsWhenCovered>
      )}
      tabBar={(bar) => <Sections {...bar} />}
    />
  )
}
