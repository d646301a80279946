import { unreadMessages } from '@carpool/domain'
import { router, useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'
import { can } from '@/data/commands'
import { useUser } from '@/data/state'
import { IconButton } from '@/ui/button'
import { Screen } from '@/ui/screen'
import { Tabs } from '@/ui/tabs'
import { ChatTab } from '../chat/chat-tab'
import { FairnessTab } from '../fairness/fairness-tab'
import { ScheduleTab } from '../schedule/schedule-tab'
import { inGroup } from '../shell/subjects'
import { familiesToWelcome } from './group-notices'
import { groupSummary } from './group-words'
import { MembersTab } from './members-tab'

const TABS = { schedule: ScheduleTab, members: MembersTab, fairness: FairnessTab, chat: ChatTab }
type TabName = keyof typeof TABS

export const GroupScreen = inGroup(function Group({ group, viewer }): ReactElement {
  const { tab: asked } = useLocalSearchParams()
  const tab = (Object.keys(TABS) as TabName[]).find((name) => name === asked) ?? 'schedule'
  const Content = TABS[tab]
  const ids = { groupId: group.id }
  const newcomers = familiesToWelcome({ group, viewer }).length

  return (
    <Screen
      title={group.info.name}
      subtitle={groupSummary(group)}
      back="/groups"
      fixed={tab === 'schedule' || tab === 'chat'}
      actions={
        can('editGroup', ids) && (
          <IconButton
            label="Group settings"
            icon="settings"
            onPress={() => router.push(`/groups/${group.id}/edit`)}
          />
        )
      }
      top={
        <Tabs<TabName>
          selected={tab}
          onSelect={(name) => router.setParams({ tab: name })}
          tabs={[
            { key: 'schedule', label: 'Schedule' },
            { key: 'members', label: 'Members', badge: newcomers },
            { key: 'fairness', label: 'Fairness' },
            { key: 'chat', label: 'Chat', badge: unreadMessages(group, useUser()).length },
          ]}
        />
      }
    >
      <Content group={group} viewer={viewer} />
    </Screen>
  )
})
