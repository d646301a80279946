import { type AgendaItem, dayAt, withoutRideHome } from '@carpool/domain'
import type { ReactElement } from 'react'
import { relativeDay } from '@/ui/format'
import { Notice } from '@/ui/notice'
import { riderNames } from './ride-words'

export function NoRideHome({ item, now }: { item: AgendaItem; now: number }): ReactElement | null {
  const stranded = withoutRideHome(item.group, item.occurrence).filter((rider) =>
    item.ownRiders.includes(rider),
  )
  if (stranded.length === 0) return null
  const day = relativeDay(item.occurrence.date, dayAt(now, item.occurrence.zone))
  return (
    <Notice
      title={`No ride home for ${riderNames(item, stranded)}`}
      body={`${day}: they ride there, but are not on a ride back.`}
    />
  )
}
