import { DEVICES } from '@carpool/contract'
import { useQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { client } from '@/data/client'
import { shown } from '@/data/commands'
import { unwrap } from '@/data/queries'
import { calendars, type DeviceCalendars } from '@/platform/calendar'
import { subscribeInCalendarApp } from '@/platform/other-apps'
import { Button } from '@/ui/button'
import { choose } from '@/ui/dialogs'
import { Row } from '@/ui/layout'
import { Card, List, ListRow, Section } from '@/ui/list'
import { Screen } from '@/ui/screen'
import { Awaited } from '@/ui/states'
import { Detail } from '@/ui/text'
import { ToggleRow } from '@/ui/toggle-row'
import { CopyButton } from '../shell/share-buttons'
import { chooseCalendar, NO_ACCESS, useCalendarChoice } from './calendar-sync'
import { CalendarTrouble } from './calendar-trouble'

function DeviceCalendar({ device }: { device: DeviceCalendars }): ReactElement {
  const { calendarId } = useCalendarChoice()
  const chosen = useQuery({
    queryKey: ['calendar', calendarId],
    queryFn: async () => (await device.writable()).find(({ id }) => id === calendarId)?.title ?? '',
    enabled: calendarId !== undefined,
  })

  async function pick(): Promise<void> {
    if (!(await device.hasAccess(true))) return useCalendarChoice.setState({ trouble: NO_ACCESS })
    const choices = (await device.writable()).map(({ id, title, account }) => ({
      value: id,
      label: title,
      detail: account,
    }))
    const id = await choose(
      'Which calendar?',
      choices,
      choices.length === 0 ? 'This phone has no calendar that can be written to.' : undefined,
    )
    if (id) await chooseCalendar(id)
  }

  return (
    <Section
      title="On this phone"
      note="The rides that you drive or your children ride are added, updated and removed."
    >
      <CalendarTrouble inSettings />
      <List>
        <ToggleRow
          label="Calendar sync"
          value={calendarId !== undefined}
          onChange={(on) => (on ? pick() : chooseCalendar(undefined))}
        />
        {calendarId ? (
          <ListRow icon="calendar" title="Calendar" detail={chosen.data} onPress={pick} />
        ) : null}
      </List>
    </Section>
  )
}

export function CalendarScreen(): ReactElement {
  const feed = useQuery({
    queryKey: ['feed'],
    queryFn: () => unwrap(client.call(DEVICES.calendarFeed, { action: 'show' })),
  })
  const url = feed.data?.url

  async function setFeed(on: boolean): Promise<void> {
    if (shown(await client.call(DEVICES.calendarFeed, { action: on ? 'create' : 'revoke' })))
      await feed.refetch()
  }

  return (
    <Screen title="Calendar" back="/settings">
      {calendars && <DeviceCalendar device={calendars} />}
      <Section
        title="Google, Apple or Outlook"
        note="Anyone with the link can see your rides, until you turn it off. Calendars can take hours to notice a change, so rely on alerts for the day itself."
      >
        {feed.data ? (
          <List>
            <ToggleRow label="Private calendar link" value={Boolean(url)} onChange={setFeed} />
          </List>
        ) : (
          <Awaited query={feed} />
        )}
        {url ? (
          <Card>
            <Detail selectable>{url}</Detail>
            <Row wrap>
              <Button
                grow
                icon="calendar"
                label="Subscribe"
                onPress={() => subscribeInCalendarApp(url)}
              />
              <CopyButton label="Copy link" text={url} />
            </Row>
          </Card>
        ) : null}
      </Section>
    </Screen>
  )
}
