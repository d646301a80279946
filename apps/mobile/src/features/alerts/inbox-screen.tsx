import { type AlertTopic, alertUrl } from '@carpool/domain'
import { router, useIsFocused } from 'expo-router'
import { type ReactElement, useEffect } from 'react'
import { client } from '@/data/client'
import { useAlerts, useNow } from '@/data/state'
import { IconDisc } from '@/ui/avatar'
import { IconButton } from '@/ui/button'
import { age } from '@/ui/format'
import type { IconName } from '@/ui/icon'
import { List, ListRow } from '@/ui/list'
import { LongList } from '@/ui/long-list'
import { Screen } from '@/ui/screen'
import { Empty } from '@/ui/states'
import { Text } from '@/ui/text'

/** An alert still reads as new for a little while after it has been seen. */
const NEW_FOR_MS = 20_000

const ICONS: Record<AlertTopic, IconName> = {
  approaching: 'live',
  pickup: 'car',
  dropoff: 'done',
  absence: 'absent',
  schedule: 'calendar',
  driver: 'person',
  reminder: 'clock',
  people: 'groups',
}

export function InboxScreen(): ReactElement {
  const now = useNow()
  const alerts = useAlerts()
  const through = useIsFocused()
    ? alerts.find(({ readAt }) => readAt === null)?.createdAt
    : undefined
  useEffect(() => {
    if (through) void client.send('readAlerts', { through })
  }, [through])

  return (
    <Screen
      fixed
      title="Alerts"
      actions={
        <IconButton
          label="Alert settings"
          icon="settings"
          onPress={() => router.push('/settings/alerts')}
        />
      }
    >
      <LongList
        data={alerts}
        keyExtractor={({ id }) => id}
        gap={8}
        ListEmptyComponent={
          <Empty
            icon="bell"
            title="No alerts yet"
            body="Pickups, drop-offs and changes to your rides show here."
          />
        }
        renderItem={({ item: alert }) => {
          const isNew = now - (alert.readAt ?? now) < NEW_FOR_MS
          return (
            <List>
              <ListRow
                leading={
                  <IconDisc icon={ICONS[alert.topic]} tone={isNew ? 'action' : 'secondary'} />
                }
                title={alert.title}
                detail={alert.body}
                onPress={alert.groupId ? () => router.push(alertUrl(alert)) : undefined}
              >
                <Text
                  variant="caption"
                  ink={isNew ? 'action' : 'secondary'}
                >{`${isNew ? 'New · ' : ''}${age(now - alert.createdAt)}`}</Text>
              </ListRow>
            </List>
          )
        }}
      />
    </Screen>
  )
}
