import {
  type AgendaItem,
  adultsOf,
  familyIn,
  idsOf,
  isOpen,
  listed,
  ridingOn,
} from '@carpool/domain'
import { useIsFocused } from 'expo-router'
import { type ReactElement, useEffect } from 'react'
import { client } from '@/data/client'
import { clockAt } from '@/ui/format'
import { Notice } from '@/ui/notice'
import { CallButton, CallFamilies, usePhones } from '../groups/call-button'

const MOST_CALL_BUTTONS = 3

export function isUnseen({ occurrence: { notice }, viewer }: AgendaItem): boolean {
  return notice !== null && !viewer.familyIds.every((id) => notice.seenByFamilyIds.includes(id))
}

function CallOneOf({ item, familyIds }: { item: AgendaItem; familyIds: string[] }): ReactElement {
  const { group, viewer } = item
  const phones = usePhones(group, viewer)
  return <CallFamilies label="Call one of them" {...{ group, viewer, familyIds, phones }} />
}

/** After a late change: who has seen it, and a way to ring those who have not. Opening it counts as seeing it. */
export function ChangeReceipts({
  item,
  now,
}: {
  item: AgendaItem
  now: number
}): ReactElement | null {
  const { group, viewer, occurrence, ride } = item
  const { notice } = occurrence
  const { groupId, occurrenceId } = idsOf(occurrence, ride)
  const changedAt = useIsFocused() && isUnseen(item) ? notice?.at : undefined
  useEffect(() => {
    if (changedAt) void client.send('seeChange', { groupId, occurrenceId, changedAt })
  }, [changedAt, groupId, occurrenceId])
  if (!notice || ride.status !== 'scheduled' || !isOpen(occurrence, now)) return null

  const concerned = [
    ...new Set([...ridingOn(occurrence), ...ride.crew].map(({ familyId }) => familyId)),
  ]
  const unseen = concerned.filter((id) => !notice.seenByFamilyIds.includes(id))
  const names = (ids: string[]): string => listed(ids.map((id) => familyIn(group, id)?.name ?? ''))
  const seen = names(concerned.filter((id) => !unseen.includes(id)))
  const body =
    unseen.length === 0
      ? 'Every family has seen it.'
      : `${seen && `Seen by ${seen}. `}Not seen yet by ${names(unseen)}.`
  const toCall = viewer.welcomedFamilyIds.length > 0 ? adultsOf(group, unseen) : []
  return (
    <Notice
      tone={unseen.length > 0 ? 'attention' : 'done'}
      icon="show"
      title={`Changed at ${clockAt(notice.at, occurrence.zone)}`}
      body={body}
    >
      {toCall.length > MOST_CALL_BUTTONS ? (
        <CallOneOf item={item} familyIds={unseen} />
      ) : (
        toCall.length > 0 &&
        toCall.map(({ id, userId }) => (
          <CallButton key={id} prominent quiet group={group} viewer={viewer} userId={userId} />
        ))
      )}
    </Notice>
  )
}
