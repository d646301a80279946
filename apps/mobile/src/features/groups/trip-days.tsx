import { dayAt, type GroupChild, type GroupState, type Series, tripName } from '@carpool/domain'
import type { ReactElement, ReactNode } from 'react'
import { act } from '@/data/commands'
import { useNow } from '@/data/state'
import { OneOf, WeekdayPicker } from '@/ui/choices'
import { shortDay, wallClock, weekdayList } from '@/ui/format'
import { Stack } from '@/ui/layout'
import { List, Section } from '@/ui/list'
import { ToggleRow } from '@/ui/toggle-row'

interface Props {
  series: Series
  riders: GroupChild[]
  daysOf(series: Series, child: GroupChild): number[]
  onChange(series: Series, child: GroupChild, weekdays: number[]): unknown
  children?: ReactNode
}

/** Which of a family's children ride one repeating trip, and on which of its days. */
export function TripDays({ series, riders, daysOf, onChange, children }: Props): ReactElement {
  const title = [
    `${weekdayList(series.weekdays)} at ${wallClock(series.time)}`,
    series.startDate > dayAt(useNow(), series.zone) && `from ${shortDay(series.startDate)}`,
    series.endDate && `until ${shortDay(series.endDate)}`,
  ]
  return (
    <Section title={title.filter(Boolean).join(', ')}>
      <List>
        {riders.map((child) => {
          const days = daysOf(series, child)
          return (
            <Stack key={child.id} gap={0}>
              <ToggleRow
                label={`${child.firstName} rides ${tripName(series)}`}
                value={days.length > 0}
                onChange={(rides) => onChange(series, child, rides ? series.weekdays : [])}
              />
              {days.length > 0 && series.weekdays.length > 1 && (
                <Stack style={{ padding: 16, paddingTop: 0 }}>
                  <WeekdayPicker
                    label={`${child.firstName}'s days`}
                    among={series.weekdays}
                    value={days}
                    onChange={(weekdays) => onChange(series, child, weekdays)}
                  />
                </Stack>
              )}
            </Stack>
          )
        })}
      </List>
      {children}
    </Section>
  )
}

/** Where a child joins a walking bus that has a route. */
export function RouteStopField({
  group,
  child,
}: {
  group: GroupState
  child: GroupChild
}): ReactElement | null {
  const { type, route } = group.info
  const { childId, firstName, routeStopId } = child
  if (type !== 'walk' || route.length === 0) return null
  return (
    <OneOf
      label={`${firstName} joins at`}
      options={[
        { value: null, label: 'The nearest stop' },
        ...route.map(({ id, place }) => ({ value: id, label: place.label })),
      ]}
      value={route.some(({ id }) => id === routeStopId) ? routeStopId : null}
      onChange={(id) => act('editGroupChild', { groupId: group.id, childId, routeStopId: id })}
    />
  )
}
