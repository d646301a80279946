import {
  belongsTo,
  dayAt,
  familyIn,
  type GroupChild,
  hasDatesLeft,
  type Series,
  tripName,
  wordsFor,
} from '@carpool/domain'
import { router, useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'
import { act } from '@/data/commands'
import { useNow } from '@/data/state'
import { Button } from '@/ui/button'
import { OneOf, WeekdayPicker } from '@/ui/choices'
import { shortDay, wallClock, weekdayList, weekdayName } from '@/ui/format'
import { Stack } from '@/ui/layout'
import { Card, List, Section } from '@/ui/list'
import { Screen } from '@/ui/screen'
import { Empty } from '@/ui/states'
import { ToggleRow } from '@/ui/toggle-row'
import { type InGroup, inGroup } from '../shell/subjects'

function ChildDays({ series, child }: { series: Series; child: GroupChild }): ReactElement {
  const { childId, groupId, firstName } = child
  const rider = series.riders.find((it) => it.childId === childId)
  const choose = (weekdays: number[]): unknown =>
    act('setSeriesRider', { groupId, seriesId: series.id, childId, weekdays })
  return (
    <>
      <ToggleRow
        label={`${firstName} rides ${tripName(series)}`}
        value={rider !== undefined}
        onChange={(rides) => choose(rides ? series.weekdays : [])}
      />
      {rider && series.weekdays.length > 1 && (
        <Stack style={{ padding: 16, paddingTop: 0 }}>
          <WeekdayPicker
            label={`${firstName}'s days`}
            among={series.weekdays}
            value={rider.weekdays ?? series.weekdays}
            onChange={choose}
          />
        </Stack>
      )}
    </>
  )
}

function StandingTurns({
  group,
  series,
  familyId,
}: Pick<InGroup, 'group'> & { series: Series; familyId: string }): ReactElement {
  const ours = series.turns
    .filter((turn) => turn.familyId === familyId)
    .map(({ weekday }) => weekday)
  const others = series.turns.filter((turn) => turn.familyId !== familyId)

  function change(weekdays: number[]): void {
    const weekday =
      series.weekdays.find((day) => ours.includes(day) !== weekdays.includes(day)) ?? 0
    void act('setStandingTurn', {
      groupId: group.id,
      seriesId: series.id,
      familyId,
      weekday,
      taken: weekdays.includes(weekday),
    })
  }

  const taken = others
    .map(
      (turn) => `${weekdayName(turn.weekday, 'short')}: ${familyIn(group, turn.familyId)?.name}.`,
    )
    .join(' ')
  return (
    <Card>
      <WeekdayPicker
        label={`We always ${wordsFor(group).drive} on`}
        hint={`Optional. The other turns are balanced around it. ${taken}`}
        among={series.weekdays}
        value={ours}
        onChange={change}
      />
    </Card>
  )
}

export const OurRidesScreen = inGroup(function OurRides({ group, viewer }): ReactElement {
  const { joined } = useLocalSearchParams()
  const now = useNow()
  const today = dayAt(now, group.info.zone)
  const path = `/groups/${group.id}`
  const children = Object.values(group.groupChildren).filter((child) =>
    belongsTo(group, child, viewer.familyIds),
  )
  const [familyId] = viewer.welcomedFamilyIds
  const trips = Object.values(group.series)
    .filter((series) => hasDatesLeft(series, now))
    .sort((a, b) => a.startDate.localeCompare(b.startDate) || a.time.localeCompare(b.time))
  const { type, route } = group.info

  return (
    <Screen
      title={joined ? "You're in. Who rides when?" : 'Our trips and turns'}
      subtitle={group.info.name}
      back={path}
      footer={joined && <Button label="Done" onPress={() => router.replace(path)} />}
    >
      {trips.length === 0 && (
        <Empty
          icon="calendar"
          title="No repeating trips yet"
          body="When an organiser adds one, choose your children's days under Members."
        />
      )}
      {trips.map((series) => {
        const dates = [
          series.startDate > today && `from ${shortDay(series.startDate)}`,
          series.endDate && `until ${shortDay(series.endDate)}`,
        ].filter(Boolean)
        return (
          <Section
            key={series.id}
            title={[`${weekdayList(series.weekdays)} at ${wallClock(series.time)}`, ...dates].join(
              ', ',
            )}
          >
            <List>
              {children.map((child) => (
                <ChildDays key={child.id} series={series} child={child} />
              ))}
            </List>
            {familyId && !joined ? (
              <StandingTurns group={group} series={series} familyId={familyId} />
            ) : null}
          </Section>
        )
      })}
      {type === 'walk' &&
        route.length > 0 &&
        children.map(({ childId, firstName, routeStopId }) => (
          <OneOf
            key={childId}
            label={`${firstName} joins at`}
            options={[
              { value: null, label: 'The nearest stop' },
              ...route.map(({ id, place }) => ({ value: id, label: place.label })),
            ]}
            value={route.some(({ id }) => id === routeStopId) ? routeStopId : null}
            onChange={(id) =>
              act('editGroupChild', { groupId: group.id, childId, routeStopId: id })
            }
          />
        ))}
    </Screen>
  )
})
