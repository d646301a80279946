import { counted, dayAt, statusOf, unreadMessages, upcomingOf } from '@carpool/domain'
import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useGroups, useNow, useUser } from '@/data/state'
import { IconDisc } from '@/ui/avatar'
import { Chip } from '@/ui/chip'
import { relativeDay, wallClock } from '@/ui/format'
import { List, ListRow } from '@/ui/list'
import { Screen } from '@/ui/screen'
import { Empty } from '@/ui/states'
import { Detail } from '@/ui/text'
import { GroupEntrances } from './group-entrances'
import { groupSummary } from './group-words'

export function GroupsScreen(): ReactElement {
  const groups = useGroups()
  const user = useUser()
  const now = useNow()

  return (
    <Screen title="Groups">
      <List>
        {groups.map((group) => {
          const next = upcomingOf(group, now).find((it) => statusOf(it) !== 'completed')
          const unread = unreadMessages(group, user).length
          return (
            <ListRow
              key={group.id}
              leading={
                <IconDisc icon={group.info.type === 'walk' ? 'walk' : 'car'} tone="action" />
              }
              title={group.info.name}
              detail={groupSummary(group)}
              onPress={() => router.push(`/groups/${group.id}`)}
            >
              <Detail>
                {next
                  ? `Next: ${relativeDay(next.date, dayAt(now, next.zone))}, ${wallClock(next.time)}`
                  : 'No trips yet'}
              </Detail>
              {unread > 0 && (
                <Chip tone="action" icon="chat" label={counted(unread, 'new message')} />
              )}
            </ListRow>
          )
        })}
      </List>
      {groups.length > 0 ? (
        <GroupEntrances />
      ) : (
        <Empty
          icon="groups"
          title="No groups yet"
          body="A group is a few families who share the driving to one place."
        >
          <GroupEntrances />
        </Empty>
      )}
    </Screen>
  )
}
