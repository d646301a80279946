import { DEVICES } from '@carpool/contract'
import { useQuery } from '@tanstack/react-query'
import type { ReactElement } from 'react'
import { client } from '@/data/client'
import { shown } from '@/data/commands'
import { unwrap } from '@/data/queries'
import { calendars, type DeviceCalendars } from '@/platform/calendar'
import { subscribeInCalendarApp } from '@/platform/other-apps'
import { copyText } from '@/platform/sharing'
import { Button } from '@/ui/button'
import { choose } from '@/ui/dialogs'
import { Row } from '@/ui/layout'
import { Card, List, ListRow, Section } from '@/ui/list'
import { Screen } from '@/ui/screen'
import { Failed } from '@/ui/states'
import { Detail } from '@/ui/text'
import { toast } from '@/ui/toast'
import { ToggleRow } from '@/ui/toggle-row'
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
        note="Anyone with the link can see your rides. Turning it off kills the link. Calendars can take hours to notice a change, so rely on alerts for the day itself."
      >
        {feed.error && <Failed message={feed.error.message} retry={feed.refetch} />}
        <List>
          <ToggleRow
            label="Private calendar link"
            value={Boolean(url)}
            disabled={!feed.data}
            onChange={setFeed}
          />
        </List>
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
              <Button
                grow
                kind="secondary"
                icon="copy"
                label="Copy link"
                onPress={() => copyText(url).then(() => toast('Link copied.'))}
              />
            </Row>
          </Card>
        ) : null}
      </Section>
    </Screen>
  )
}
