import {
  type AgendaItem,
  agendaOf,
  cancellable,
  counted,
  dayAt,
  skipRangeOn,
} from '@carpool/domain'
import { router } from 'expo-router'
import { memo, type ReactElement, useState } from 'react'
import { act, can } from '@/data/commands'
import { useNow } from '@/data/state'
import { Button, IconButton } from '@/ui/button'
import { confirm, offer } from '@/ui/dialogs'
import { relativeDay } from '@/ui/format'
import { Row, Stack } from '@/ui/layout'
import { List, Section } from '@/ui/list'
import { LongList } from '@/ui/long-list'
import { Footer } from '@/ui/screen'
import { Empty } from '@/ui/states'
import { Detail } from '@/ui/text'
import { FeedNotices } from '../imports/feed-notices'
import { RideRow } from '../rides/ride-row'
import { OutboxNotes } from '../shell/outbox-notes'
import type { InGroup } from '../shell/subjects'

function byDay(items: AgendaItem[]): [string, AgendaItem[]][] {
  const days = new Map<string, AgendaItem[]>()
  for (const item of items)
    days.set(item.occurrence.date, [...(days.get(item.occurrence.date) ?? []), item])
  return [...days]
}

interface DayProps extends Pick<InGroup, 'group'> {
  day: string
  rides: AgendaItem[]
  today: string
  now: number
}

const Day = memo(function Day({ group, day, rides, today, now }: DayProps): ReactElement {
  const title = [relativeDay(day, today), skipRangeOn(group, day)?.label].filter(Boolean)
  return (
    <Section title={title.join(' · ')}>
      <List>
        {rides.map((item) => (
          <RideRow key={item.occurrence.id} item={item} now={now} />
        ))}
      </List>
    </Section>
  )
})

function organiserMenu({ group }: InGroup, today: string, now: number): Promise<void> {
  const path = `/groups/${group.id}`
  const left = cancellable(group, now).filter(({ date }) => date === today).length
  async function cancelToday(): Promise<void> {
    const body = `${counted(left, 'ride')} will be cancelled, and the families told.`
    if (
      await confirm({
        title: 'Cancel today?',
        body,
        yes: 'Cancel today',
        no: 'Keep them',
        danger: true,
      })
    )
      await act('cancelDay', { groupId: group.id, date: today })
  }
  return offer('Schedule', [
    {
      label: 'Days off',
      detail: 'Holidays and closures',
      icon: 'dayOff',
      value: () => router.push(`${path}/days-off`),
    },
    {
      label: 'Import a calendar',
      detail: "A team's games, or a school's days off",
      icon: 'calendar',
      value: () => router.push(`${path}/calendars`),
    },
    group.info.type === 'walk' && {
      label: 'Walking route',
      detail: 'Shared, timed stops',
      icon: 'route',
      value: () => router.push(`${path}/route`),
    },
    left > 0 && { label: 'Cancel today', icon: 'cancelled', tone: 'danger', value: cancelToday },
  ])
}

export function ScheduleTab({ group, viewer }: InGroup): ReactElement {
  const now = useNow(30_000)
  const [showPast, setShowPast] = useState(false)
  const today = dayAt(now, group.info.zone)
  const all = agendaOf([group], viewer.userId)
  const items = all.filter(({ occurrence }) => showPast || occurrence.date >= today)
  const ahead = all.filter(
    ({ occurrence }) => occurrence.at > now && occurrence.cancelledBy === null,
  ).length
  const organises = can('addTrip', { groupId: group.id })

  return (
    <>
      <LongList
        data={byDay(items)}
        keyExtractor={([day]) => day}
        initialNumToRender={3}
        maxToRenderPerBatch={3}
        gap={16}
        ListHeaderComponent={
          <Stack>
            <OutboxNotes
              about={({ name, input }) => name === 'addTrip' && input.groupId === group.id}
            />
            {organises && <FeedNotices group={group} now={now} />}
            {all.length > 0 && (
              <Row wrap style={{ justifyContent: 'space-between' }}>
                <Detail>{counted(ahead, 'upcoming ride')}</Detail>
                {items.length < all.length && (
                  <Button kind="quiet" label="Show earlier" onPress={() => setShowPast(true)} />
                )}
              </Row>
            )}
          </Stack>
        }
        ListEmptyComponent={
          <Empty
            icon="calendar"
            title="No trips yet"
            body={
              organises
                ? "Add the school run once, and it repeats by itself. A team's calendar can be imported from the menu below."
                : 'An organiser adds them.'
            }
          />
        }
        renderItem={({ item: [day, rides] }) => <Day {...{ group, day, rides, today, now }} />}
      />
      {organises && (
        <Footer>
          <Row>
            <Button
              grow
              icon="add"
              label="Add trip"
              onPress={() => router.push(`/groups/${group.id}/add-trip`)}
            />
            <IconButton
              label="More schedule options"
              icon="more"
              onPress={() => organiserMenu({ group, viewer }, today, now)}
            />
          </Row>
        </Footer>
      )}
    </>
  )
}
