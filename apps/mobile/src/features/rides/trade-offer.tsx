import { type AgendaItem, adultName, agendaOf, idsOf, tripName } from '@carpool/domain'
import type { ReactElement } from 'react'
import { act, can } from '@/data/commands'
import { Button } from '@/ui/button'
import { choose } from '@/ui/dialogs'
import { shortDay, wallClock } from '@/ui/format'
import { Notice } from '@/ui/notice'
import { toast } from '@/ui/toast'

export function tradeableRides({ group, viewer }: AgendaItem): AgendaItem[] {
  return agendaOf([group], viewer.userId).filter(
    ({ occurrence, ride }) =>
      ride.crew[0]?.userId === viewer.userId && can('confirmRide', idsOf(occurrence, ride)),
  )
}

const whenIs = ({ occurrence }: Pick<AgendaItem, 'occurrence'>): string =>
  `${shortDay(occurrence.date)}, ${wallClock(occurrence.time)}`

export async function offerTrade(item: AgendaItem): Promise<void> {
  const choices = tradeableRides(item).map((it) => ({
    label: whenIs(it),
    detail: tripName(it.occurrence),
    value: idsOf(it.occurrence, it.ride),
  }))
  const mine = await choose('Which of yours would they take?', choices)
  if (mine && (await act('offerTrade', { ...idsOf(item.occurrence, item.ride), mine })))
    toast('Offered. Nothing changes until they accept.')
}

export function TradeOffer({ item }: { item: AgendaItem }): ReactElement | null {
  const { group, occurrence, ride } = item
  const ids = idsOf(occurrence, ride)
  const theirs = group.occurrences[ride.trade?.occurrenceId ?? '']
  if (!ride.trade || !theirs || !can('answerTrade', ids)) return null
  return (
    <Notice
      tone="action"
      icon="trade"
      title={`${adultName(group, ride.trade.userId)} would like to trade`}
      body={`They would take your ${whenIs(item)}, and you their ${whenIs({ occurrence: theirs })}.`}
    >
      <Button
        grow
        label="Accept trade"
        onPress={() => act('answerTrade', { ...ids, accept: true })}
      />
      <Button
        grow
        kind="quiet"
        label="No thanks"
        onPress={() => act('answerTrade', { ...ids, accept: false })}
      />
    </Notice>
  )
}
