import { type AgendaItem, dayAt, firstClash, tripName } from '@carpool/domain'
import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { Button } from '@/ui/button'
import { clockAt, relativeDay } from '@/ui/format'
import { Notice } from '@/ui/notice'
import { pathOf } from '../rides/ride-words'

const nameOf = ({ occurrence }: AgendaItem): string =>
  `${tripName(occurrence)} at ${clockAt(occurrence.at, occurrence.zone)}`

/** Only the driver can see both groups, so only they can be told. */
export function ClashNotice({
  items,
  now,
}: {
  items: AgendaItem[]
  now: number
}): ReactElement | null {
  const clash = firstClash(items, now)
  if (!clash) return null
  const { date, zone } = clash[0].occurrence
  return (
    <Notice
      title="Two of your drives clash"
      body={`${relativeDay(date, dayAt(now, zone))}: ${clash.map(nameOf).join(' and ')}. Ask for cover on one.`}
    >
      {clash.map((item) => (
        <Button
          key={item.ride.id}
          kind="quiet"
          label={nameOf(item)}
          onPress={() => router.push(pathOf(item))}
        />
      ))}
    </Notice>
  )
}
