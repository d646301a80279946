import { addDays, agendaOf, daysFrom, WINDOW_DAYS, withOtherCars } from '@carpool/domain'
import { router } from 'expo-router'
import { type ReactElement, useState } from 'react'
import { useFamilies, useGroups, useNow, useUser } from '@/data/state'
import { printPage } from '@/platform/printing'
import { useScreenfulFirst } from '@/ui/below-the-fold'
import { Button, IconButton } from '@/ui/button'
import { dayRange, relativeDay } from '@/ui/format'
import { List, Section } from '@/ui/list'
import { Screen } from '@/ui/screen'
import { Empty } from '@/ui/states'
import { toast } from '@/ui/toast'
import { RideRow } from '../rides/ride-row'
import { useToday } from '../schedule/use-today'
import { useChildFilter } from './child-filter'
import { printableWeek } from './printable-week'

export function WeekScreen(): ReactElement {
  const groups = useGroups()
  const now = useNow()
  const [weeksAhead, setWeeksAhead] = useState(0)
  const children = useFamilies().flatMap((family) => Object.values(family.children))
  const today = useToday()
  const first = addDays(today, 7 * weeksAhead)
  const days = daysFrom(first, 7)
  const all = agendaOf(groups, useUser().id, ({ date }) => days.includes(date)).flatMap(
    withOtherCars,
  )
  const { carriesChosen, field: childFilter } = useChildFilter(all)
  const items = all.filter(carriesChosen ?? (({ role }) => role !== 'none'))
  const listed = useScreenfulFirst(items, 6)
  const print = (): Promise<void> =>
    printPage(printableWeek(days, items, today)).catch(() =>
      toast("Couldn't open the printer. Try again.", { failed: true }),
    )

  return (
    <Screen
      title="Week"
      subtitle={dayRange(first, addDays(first, 6))}
      back="/"
      actions={
        <>
          <IconButton
            label="Previous week"
            icon="left"
            disabled={weeksAhead <= -1}
            onPress={() => setWeeksAhead(weeksAhead - 1)}
          />
          <IconButton
            label="Next week"
            icon="right"
            disabled={7 * (weeksAhead + 1) >= WINDOW_DAYS}
            onPress={() => setWeeksAhead(weeksAhead + 1)}
          />
        </>
      }
      footer={
        children.length > 0 && (
          <Button
            kind="secondary"
            icon="dayOff"
            label="A child is away"
            onPress={() => router.push('/away')}
          />
        )
      }
    >
      {childFilter}
      {items.length === 0 && (
        <Empty icon="calendar" title="A quiet week" body="There are no rides on these days." />
      )}
      {days.map((day) => {
        const rides = listed.filter(({ occurrence }) => occurrence.date === day)
        return (
          rides.length > 0 && (
            <Section key={day} title={relativeDay(day, today)}>
              <List>
                {rides.map((item) => (
                  <RideRow key={item.ride.id} item={item} now={now} />
                ))}
              </List>
            </Section>
          )
        )
      })}
      {items.length > 0 && (
        <Button kind="quiet" icon="printer" label="Print this week" onPress={print} />
      )}
    </Screen>
  )
}
