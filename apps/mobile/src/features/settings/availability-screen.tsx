import type { Direction } from '@carpool/domain'
import type { ReactElement } from 'react'
import { client } from '@/data/client'
import { act, orFault } from '@/data/commands'
import { useUser } from '@/data/state'
import { Button, IconButton } from '@/ui/button'
import { WeekdayPicker } from '@/ui/choices'
import { useZodForm } from '@/ui/form'
import { dayRange, WEEKDAYS } from '@/ui/format'
import { Card, List, ListRow, Section } from '@/ui/list'
import { Notice } from '@/ui/notice'
import { Screen } from '@/ui/screen'
import { DateRangeFields, dateRange } from '../schedule/date-range'
import { useToday } from '../schedule/use-today'

export function AvailabilityScreen(): ReactElement {
  const rules = Object.values(useUser().unavailability)
  const today = useToday()
  const form = useZodForm(dateRange, { firstDate: today, lastDate: today }, (dates) =>
    orFault(client.send('addAway', dates), () => {}),
  )

  function weekdays(label: string, direction: Direction): ReactElement {
    const busy = rules.flatMap((rule) => (rule.direction === direction ? (rule.weekday ?? []) : []))
    function change(next: number[]): void {
      const weekday = WEEKDAYS.find((day) => busy.includes(day) !== next.includes(day)) ?? 0
      void act('setWeekdayAvailability', { weekday, direction, available: !next.includes(weekday) })
    }
    return <WeekdayPicker label={label} value={busy} onChange={change} />
  }

  return (
    <Screen title="When I can't drive" back="/settings">
      <Section
        title="Every week"
        note="Rotation will not pick you then. A ride in the next 7 days, or one that you confirmed, stays yours and asks for cover."
      >
        {weekdays("I can't do rides there on", 'to')}
        {weekdays("I can't do rides home on", 'from')}
      </Section>
      <Section title="Away">
        <List>
          {rules.map(({ id, firstDate, lastDate }) => {
            const dates =
              firstDate && lastDate && lastDate >= today && dayRange(firstDate, lastDate)
            return dates ? (
              <ListRow
                key={id}
                icon="dayOff"
                title={dates}
                trailing={
                  <IconButton
                    label={`Remove ${dates}`}
                    icon="close"
                    onPress={() => act('removeAway', { unavailabilityId: id })}
                  />
                }
              />
            ) : null
          })}
        </List>
        <Card>
          <DateRangeFields first={form.bind('firstDate')} last={form.bind('lastDate')} />
          {form.fault ? <Notice tone="danger" title={form.fault} /> : null}
          <Button kind="secondary" icon="add" label="Add days away" onPress={form.submit} />
        </Card>
      </Section>
    </Screen>
  )
}
