import {
  type AgendaItem,
  addDays,
  agendaOf,
  dayAt,
  isOpen,
  needsClosing,
  nextToCover,
  tripName,
  viewerOf,
  withOtherCars,
} from '@carpool/domain'
import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useGroups, useNow, useUser } from '@/data/state'
import { Button, IconButton } from '@/ui/button'
import { longDay, relativeDay } from '@/ui/format'
import { List, ListRow, Section } from '@/ui/list'
import { Notice } from '@/ui/notice'
import { Screen } from '@/ui/screen'
import { MARGIN, TAB_BAR_HEIGHT } from '@/ui/theme'
import { ToastsBelow } from '@/ui/toast'
import { ReachWarning } from '../alerts/reach-warning'
import { CalendarTrouble } from '../calendar/calendar-trouble'
import { GroupNotices } from '../groups/group-notices'
import { SeatDecisions } from '../homes/seat-decisions'
import { isUnseen } from '../rides/change-receipts'
import { NoRideHome } from '../rides/no-ride-home'
import { RideRow } from '../rides/ride-row'
import { isUncovered, pathOf } from '../rides/ride-words'
import { TradeOffer } from '../rides/trade-offer'
import { useToday } from '../schedule/use-today'
import { SeatsQuestion } from '../seating/seat-count'
import { OutboxNotes } from '../shell/outbox-notes'
import { useChildFilter } from './child-filter'
import { ClashNotice } from './clash-notice'
import { LeadCard, leadingItem } from './lead-card'
import { NoRides } from './no-rides'

export function HomeScreen(): ReactElement {
  const groups = useGroups()
  const now = useNow(5000)
  const today = useToday()
  const userId = useUser().id
  const todays = new Map(groups.map(({ id, info }) => [id, dayAt(now, info.zone)]))
  const tomorrows = new Map([...todays].map(([id, day]) => [id, addDays(day, 1)]))
  const items = agendaOf(
    groups,
    userId,
    (it) => it.date >= (todays.get(it.groupId) ?? '') || isOpen(it, now),
  ).flatMap(withOtherCars)
  const { carriesChosen = () => true, field: childFilter } = useChildFilter(items)
  const concernsMe = (it: AgendaItem): boolean =>
    it.role !== 'none' || it.viewer.organises || isUncovered(it, now)
  const on = (days: Map<string, string>): AgendaItem[] =>
    items.filter((it) => it.occurrence.date === days.get(it.group.id) && concernsMe(it))
  const days = { Today: on(todays), Tomorrow: on(tomorrows) }
  const soon = [...days.Today, ...days.Tomorrow]
  const lead = leadingItem(items, soon, now)
  const open = soon.filter((it) => isOpen(it.occurrence, now))
  const uncovered = open.find((it) => isUncovered(it, now))
  const elsewhen = items.filter(
    (it) =>
      !soon.includes(it) &&
      it !== lead &&
      ((nextToCover(it.ride) && isUncovered(it, now)) ||
        (it.role === 'driving' && needsClosing(it.occurrence, it.ride, now))),
  )

  return (
    <Screen
      title="Today"
      subtitle={longDay(today)}
      actions={
        items.length > 0 && (
          <IconButton label="Week view" icon="calendar" onPress={() => router.push('/week')} />
        )
      }
    >
      <ToastsBelow lift={TAB_BAR_HEIGHT + MARGIN} />
      <OutboxNotes refusedOnly about={() => true} />
      {items.length === 0 && <NoRides groups={groups} />}
      {lead && <LeadCard item={lead} now={now} />}
      {uncovered && uncovered !== lead && <LeadCard item={uncovered} now={now} />}
      {open
        .filter((it) => it.role !== 'none' && isUnseen(it))
        .map((it) => (
          <Notice
            key={it.ride.id}
            icon="edit"
            title={`${relativeDay(it.occurrence.date, todays.get(it.group.id) ?? '')}'s ${tripName(it.occurrence)} has changed`}
          >
            <Button kind="quiet" label="See the change" onPress={() => router.push(pathOf(it))} />
          </Notice>
        ))}
      {lead && <SeatsQuestion item={lead} />}
      <ClashNotice items={items} now={now} />
      <SeatDecisions items={open} now={now} />
      {open.map((it) => (
        <NoRideHome key={it.ride.id} item={it} now={now} />
      ))}
      {items
        .filter(({ ride }) => ride.trade)
        .map((it) => (
          <TradeOffer key={it.ride.id} item={it} />
        ))}
      {groups.map((group) => {
        const viewer = viewerOf(group, userId)
        return viewer && <GroupNotices key={group.id} {...{ group, viewer, now }} />
      })}
      {childFilter}
      {items.length > 0 &&
        Object.entries(days).map(([title, rides]) => (
          <Section key={title} title={title}>
            <List>
              {rides.some(carriesChosen) ? (
                rides
                  .filter(carriesChosen)
                  .map((it) => <RideRow key={it.ride.id} everyStatus item={it} now={now} />)
              ) : (
                <ListRow icon="dayOff" title="No rides" />
              )}
            </List>
          </Section>
        ))}
      {elsewhen.length > 0 && (
        <Section title="Needs someone">
          <List>
            {elsewhen.map((it) => (
              <RideRow key={it.ride.id} dated item={it} now={now} />
            ))}
          </List>
        </Section>
      )}
      {items.length > 0 && <ReachWarning />}
      <CalendarTrouble />
    </Screen>
  )
}
