import type { GroupChild, Series } from '@carpool/domain'
import { router } from 'expo-router'
import { type ReactElement, useState } from 'react'
import { act } from '@/data/commands'
import { useNow } from '@/data/state'
import { Button } from '@/ui/button'
import { Screen } from '@/ui/screen'
import { Empty } from '@/ui/states'
import { inGroup } from '../shell/subjects'
import { RegularsField } from './family-choice'
import { childrenIn, daysRidden, repeatingTrips } from './own-children'
import { RouteStopField, TripDays } from './trip-days'

/** The last step of joining. It starts with every child on every trip, so most just tap Done. */
export const WhoRidesScreen = inGroup(function WhoRides({ group, viewer }): ReactElement {
  const groupId = group.id
  const path = `/groups/${groupId}`
  const trips = repeatingTrips(group, useNow())
  const children = childrenIn(group, viewer.familyIds)
  const [regularIds, setRegularIds] = useState(
    children.filter(({ regular }) => regular).map(({ childId }) => childId),
  )
  const [chosenDays, setChosenDays] = useState<Record<string, number[]>>({})
  // A child's other home may have chosen their days already.
  const [placed] = useState(
    children.filter((child) => trips.some((series) => daysRidden(series, child).length > 0)),
  )
  const riders = children.filter(({ childId }) => regularIds.includes(childId))

  function daysOf(series: Series, child: GroupChild): number[] {
    if (!riders.includes(child)) return []
    const isPlaced = placed.some(({ id }) => id === child.id)
    return (
      chosenDays[series.id + child.id] ?? (isPlaced ? daysRidden(series, child) : series.weekdays)
    )
  }

  async function save(): Promise<void> {
    for (const child of children) {
      const ids = { groupId, childId: child.childId }
      for (const series of trips) {
        const weekdays = daysOf(series, child)
        if (weekdays.join() === daysRidden(series, child).join()) continue
        if (!(await act('setSeriesRider', { ...ids, seriesId: series.id, weekdays }))) return
      }
      const regular = riders.includes(child)
      if (regular !== child.regular && !(await act('editGroupChild', { ...ids, regular }))) return
    }
    router.replace(path)
  }

  return (
    <Screen
      title="You're in. Who rides?"
      subtitle={group.info.name}
      back={path}
      footer={<Button label="Done" onPress={save} />}
    >
      <RegularsField
        options={children.map(({ childId, firstName }) => ({ value: childId, label: firstName }))}
        value={regularIds}
        onChange={setRegularIds}
      />
      {trips.length === 0 && (
        <Empty
          icon="calendar"
          title="No repeating trips yet"
          body="When an organiser adds one, it shows on Today."
        />
      )}
      {riders.length > 0 &&
        trips.map((series) => (
          <TripDays
            key={series.id}
            {...{ series, riders, daysOf }}
            onChange={({ id }, child, days) =>
              setChosenDays({ ...chosenDays, [id + child.id]: days })
            }
          />
        ))}
      {riders.map((child) => (
        <RouteStopField key={child.id} group={group} child={child} />
      ))}
    </Screen>
  )
})
