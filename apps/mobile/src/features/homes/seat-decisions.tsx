import {
  type AgendaItem,
  childName,
  counted,
  dayAt,
  idsOf,
  isOpen,
  needsDecision,
  tripName,
  undecidedTrips,
} from '@carpool/domain'
import type { ReactElement } from 'react'
import { act } from '@/data/commands'
import { Button } from '@/ui/button'
import { choose } from '@/ui/dialogs'
import { relativeDay } from '@/ui/format'
import { Notice } from '@/ui/notice'

async function decide(
  item: AgendaItem,
  childId: string,
  riding: boolean,
  now: number,
): Promise<void> {
  const count = undecidedTrips(item.group, childId, now).length
  const every =
    count > 1 &&
    (await choose('For which rides?', [
      { value: false, label: 'This ride only' },
      {
        value: true,
        label: `All ${counted(count, 'ride')} like it`,
        detail: 'Those scheduled so far in this group',
      },
    ]))
  if (every !== undefined)
    await act('decideSeat', { ...idsOf(item.occurrence, item.ride), childId, riding, every })
}

/** For each of my children, the first of these rides that falls in the time of a home outside its group. */
export function SeatDecisions({ items, now }: { items: AgendaItem[]; now: number }): ReactElement {
  const seats = items
    .filter(({ occurrence }) => isOpen(occurrence, now))
    .flatMap((item) =>
      item.ownRiders
        .filter((rider) => needsDecision(item.occurrence, rider))
        .map(({ childId }) => ({ item, childId })),
    )
  const firsts = seats.filter((seat) => seats.find((it) => it.childId === seat.childId) === seat)
  return (
    <>
      {firsts.map(({ item, childId }) => {
        const { group, occurrence } = item
        const name = childName(group, childId)
        return (
          <Notice
            key={childId}
            icon="home"
            title={`${name}'s seat needs a decision`}
            body={`${relativeDay(occurrence.date, dayAt(now, occurrence.zone))}, ${tripName(occurrence)}: ${name} is with their other home, which has not joined ${group.info.name}. Until you decide, the ride uses your door.`}
          >
            <Button
              kind="quiet"
              label="Keep the seat"
              onPress={() => decide(item, childId, true, now)}
            />
            <Button
              kind="quiet"
              label="Give it up"
              onPress={() => decide(item, childId, false, now)}
            />
          </Notice>
        )
      })}
    </>
  )
}
