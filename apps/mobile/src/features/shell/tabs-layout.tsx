import { unreadMessages } from '@carpool/domain'
import { Redirect } from 'expo-router'
import { Tabs } from 'expo-router/js-tabs'
import type { ReactElement } from 'react'
import { useGroups, useUser } from '@/data/state'
import { TabBar } from '@/ui/tabs'

export function TabsLayout(): ReactElement {
  const user = useUser()
  const groups = useGroups()
  if (Object.keys(user.familyMembers).length === 0) return <Redirect href="/setup" />

  const unreadAlerts = Object.values(user.notifications).filter(
    ({ readAt }) => readAt === null,
  ).length
  const unreadChat = groups.flatMap((group) => unreadMessages(group, user)).length
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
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
