import { familyIn, type Series, wordsFor } from '@carpool/domain'
import type { ReactElement } from 'react'
import { act } from '@/data/commands'
import { useNow } from '@/data/state'
import { WeekdayPicker } from '@/ui/choices'
import { weekdayName } from '@/ui/format'
import { Card } from '@/ui/list'
import { Screen } from '@/ui/screen'
import { Empty } from '@/ui/states'
import { type InGroup, inGroup } from '../shell/subjects'
import { childrenIn, daysRidden, repeatingTrips } from './own-children'
import { RouteStopField, TripDays } from './trip-days'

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
  const trips = repeatingTrips(group, useNow())
  const children = childrenIn(group, viewer.familyIds)
  const [familyId] = viewer.welcomedFamilyIds

  return (
    <Screen title="Our trips and turns" subtitle={group.info.name} back={`/groups/${group.id}`}>
      {trips.length === 0 && (
        <Empty
          icon="calendar"
          title="No repeating trips yet"
          body="When an organiser adds one, choose your children's days here."
        />
      )}
      {trips.map((series) => (
        <TripDays
          key={series.id}
          series={series}
          riders={children}
          daysOf={daysRidden}
          onChange={({ id: seriesId }, { childId }, weekdays) =>
            act('setSeriesRider', { groupId: group.id, seriesId, childId, weekdays })
          }
        >
          {familyId ? <StandingTurns group={group} series={series} familyId={familyId} /> : null}
        </TripDays>
      ))}
      {children.map((child) => (
        <RouteStopField key={child.id} group={group} child={child} />
      ))}
    </Screen>
  )
})
